import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Returns the variables of a loopback server with its own database and storage directory. */
export async function createTemporaryEnvironment(templateDatabaseUrl) {
  const variables = {
    DATABASE_URL: await createTemporaryDatabase(templateDatabaseUrl),
    DATABASE_POOL_SIZE: '12',
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'roomtone-')),
    HOST: '127.0.0.1',
    PORT: String(await findFreePort()),
  };
  return {
    variables,
    async remove() {
      await dropDatabase(variables.DATABASE_URL);
      await rm(variables.STORAGE_DIRECTORY, { recursive: true, force: true });
    },
  };
}
