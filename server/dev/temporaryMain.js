// The dev server on a temporary database, forked by the app's acceptance and browser tests.
// It stops and removes its data when the parent process disconnects.
import { exitWithError } from '../src/startupErrors.js';
import { TEST_BANK_VARIABLES } from './payments/statements.js';
import { seedDemoData } from './seedDemoData.js';
import { startDevServer } from './startDevServer.js';
import { createTemporaryEnvironment } from './temporaryEnvironment.js';

try {
  const environment = await createTemporaryEnvironment();
  const { PASSKEY_ORIGINS } = process.env;
  const server = await startDevServer({
    ...environment.variables,
    ...(process.argv.includes('--bank-transfer') && TEST_BANK_VARIABLES),
    PASSKEY_ORIGINS,
  });
  process.once('disconnect', async () => {
    await server.stop();
    await environment.remove();
    process.exit(0);
  });
  if (process.argv.includes('--seed')) {
    await seedDemoData(server);
  }
  if (process.connected) {
    process.send({ url: server.url });
  } else {
    process.emit('disconnect');
  }
} catch (error) {
  exitWithError(error);
}
