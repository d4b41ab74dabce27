import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_ENTRY_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

/** Runs the production entry in its own process, with only `variables` in its environment. */
export async function startProductionProcess(variables) {
  const url = `http://127.0.0.1:${variables.PORT}`;
  const child = spawn(process.execPath, [PRODUCTION_ENTRY_PATH], {
    env: {
      PATH: process.env.PATH,
      PUBLIC_URL: url,
      SECRET_KEY: 'production-entry-test-secret-0123456789',
      MAIL_FROM: 'roomtone@example.com',
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit').then(([exitCode]) => exitCode);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => chunk.includes('Listening') && resolve());
    exitPromise.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  return {
    url,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitPromise;
    },
  };
}
