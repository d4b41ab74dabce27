import { createAdapters } from './createAdapters.js';
import { createContext } from './createContext.js';
import { readSettings } from './settings.js';
import { startServer, stopOnSignals } from './startServer.js';
import { exitWithError } from './startupErrors.js';

try {
  const settings = readSettings(process.env);
  const context = await createContext({ settings, adapters: createAdapters(settings) });
  const server = await startServer(context);
  stopOnSignals(server);
  context.logger.info({ port: server.port }, 'Listening');
} catch (error) {
  exitWithError(error);
}
