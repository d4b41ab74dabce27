import { stopOnSignals } from '../src/startServer.js';
import { exitWithError } from '../src/startupErrors.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { seedDemoData } from './seedDemoData.js';
import { startDevServer } from './startDevServer.js';

try {
  const server = await startDevServer(process.env);
  stopOnSignals(server);
  await seedDemoData(server);
  console.log(`Server:          ${server.url}`);
  console.log(`Dev inbox:       ${server.url}/dev/mail`);
  console.log(`Demo logins:     ${DEMO_ACCOUNTS.map((account) => account.email).join(', ')}`);
  // Tells `npm run dev`, when that is the parent process, to start Expo.
  process.send?.({ url: server.url });
} catch (error) {
  exitWithError(error);
}
