import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/temporaryEnvironment.js';

const readOutput = (program, ...options) => execFileSync(program, options).toString().trim();

/** Starts a PostgreSQL server of the current test's own, which the test may crash. */
export async function startPostgresCluster() {
  const programDirectory = readOutput('pg_config', '--bindir');
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'roomtone-postgres-'));
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const uid = process.getuid() || Number(readOutput('id', '-u', 'postgres'));
  chownSync(dataDirectory, uid, process.getgid());

  const runProgram = (name, ...options) =>
    promisify(execFile)(path.join(programDirectory, name), ['-D', dataDirectory, ...options], {
      uid,
      cwd: dataDirectory,
    });
  const startCluster = () =>
    runProgram('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${dataDirectory}`);
  // An immediate stop skips the checkpoint, so the next start runs crash recovery.
  const crashCluster = () => runProgram('pg_ctl', 'stop', '-m', 'immediate');

  await runProgram('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await startCluster();
  onTestFinished(async () => {
    await crashCluster();
    rmSync(dataDirectory, { recursive: true });
  });
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    startCluster,
    crashCluster,
  };
}
