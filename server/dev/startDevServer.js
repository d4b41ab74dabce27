import { createContext } from '../src/createContext.js';
import { startServer } from '../src/startServer.js';
import { createDevAdapters } from './createDevAdapters.js';
import { createDevApp } from './createDevApp.js';
import { createDatabaseIfMissing } from './databases.js';
import { readDevSettings } from './devSettings.js';
import { startMailSink } from './mailSink.js';

export async function startDevServer(environment) {
  const mailSink = await startMailSink();
  const settings = readDevSettings({ SMTP_URL: mailSink.smtpUrl, ...environment });
  await createDatabaseIfMissing(settings.databaseUrl);
  const context = await createContext({ settings, adapters: createDevAdapters(settings) });
  const server = await startServer(context, {
    wrapApp: (app) => createDevApp(app, { context, mailSink }),
  });
  // A client that is paused in a debugger, or compiling under Jest, keeps its connection.
  Object.assign(server.httpServer, { headersTimeout: 0, timeout: 0, keepAliveTimeout: 0 });

  return {
    context,
    url: `http://localhost:${server.port}`,
    async stop() {
      await server.stop();
      await mailSink.stop();
    },
  };
}
