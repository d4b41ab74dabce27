import { once } from 'node:events';
import { createApp } from './app.js';
import { startJobRunner } from './database/jobs.js';
import { startChangeListener } from './modules/events/changeListener.js';
import { importModuleFiles } from './modules/importModuleFiles.js';
import { StartupError } from './startupErrors.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
// Above the 60 s that load balancers keep an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function importJobs() {
  return (await importModuleFiles('jobs.js')).flat();
}

/** Lets requests in progress finish, then closes every connection. */
async function closeHttpServer(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Serves HTTP and runs jobs until `stop` is called, which also closes the database.
 *
 * @param {import('./createContext.js').Context} context
 * @param {object} [options]
 * @param {Function} [options.wrapApp] Returns the Express app to listen with, given the product's.
 */
export async function startServer(context, { wrapApp = (app) => app, shouldRunJobs = true } = {}) {
  const { settings, logger, database } = context;
  const changeListener = await startChangeListener({ databaseUrl: settings.databaseUrl, logger });
  const app = wrapApp(await createApp({ ...context, changeListener }));

  const httpServer = app.listen(settings.port, settings.host);
  // A large upload may take hours, so only inactivity ends a request.
  httpServer.requestTimeout = 0;
  httpServer.timeout = SOCKET_IDLE_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening').catch((error) => {
    throw new StartupError(`Cannot listen on PORT=${settings.port}: ${error.code}`);
  });
  const jobRunner = shouldRunJobs ? await startJobRunner(context, await importJobs()) : null;

  return {
    httpServer,
    port: httpServer.address().port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), changeListener.stop(), jobRunner?.stop()]);
      await database.close();
    },
  };
}

export function stopOnSignals(server) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= server.stop().then(() => process.exit(0));
    });
  }
}
