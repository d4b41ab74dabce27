import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { createApiClient, createUserClient } from '../../dev/apiClients.js';
import { createDevAdapters } from '../../dev/createDevAdapters.js';
import { readDevSettings } from '../../dev/devSettings.js';
import { createTemporaryEnvironment } from '../../dev/temporaryEnvironment.js';
import { createContext } from '../../src/createContext.js';
import { runQueuedJobs } from '../../src/database/jobs.js';
import { importJobs, startServer } from '../../src/startServer.js';
import { createMemoryMailer, createTestClock } from './fakes.js';

/** graphile-worker records a failure after its run has resolved, and reschedules no locked job. */
async function waitUntilJobsUnlocked(database) {
  const statement = sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`;
  while (await database.queryRow(statement)) {
    await setImmediate();
  }
}

/** Returns a server that has its own database between `start` and `stop`. Jobs run on request. */
export function createTestServer() {
  const clock = createTestClock();
  const mailer = createMemoryMailer();
  let runningServer;

  const server = {
    clock,
    mailer,
    createUser: (fields) => createUserClient(server, fields),
    runQueuedJobs: async () => runQueuedJobs(server.context, await importJobs()),
    /** Runs failed jobs now instead of after their back-off. */
    async retryFailedJobs() {
      await waitUntilJobsUnlocked(server.context.database);
      await server.context.database.execute(sql`
        SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())
      `);
      await server.runQueuedJobs();
    },
    async runScheduledJob(name) {
      const jobs = await importJobs();
      await jobs.find((job) => job.name === name).run(server.context, {});
    },
    /** Delivers queued mail, then returns what `to` has received, newest first. */
    async listMails(to) {
      await server.runQueuedJobs();
      return mailer.listMails(to);
    },
    /** For a test that provokes a logged failure. Logging resumes after it. */
    silenceLogs() {
      server.context.logger.level = 'silent';
    },

    async start({
      templateDatabaseUrl,
      variables,
      overrideAdapters,
      shouldValidateResponses,
    } = {}) {
      server.environment = await createTemporaryEnvironment(templateDatabaseUrl);
      const settings = {
        ...readDevSettings({ ...server.environment.variables, ...variables }),
        shouldValidateResponses,
      };
      const adapters = {
        ...createDevAdapters(settings),
        clock,
        mailer,
        ...(await overrideAdapters?.(settings)),
      };
      server.context = await createContext({ settings, adapters });
      runningServer = await startServer(server.context, { shouldRunJobs: false });
      server.url = settings.publicUrl;
      server.anonymous = createApiClient(server.url);
    },

    async stop() {
      // After an aborted stream, fetch opens a connection that the shutdown would wait 20 s for.
      runningServer?.httpServer.closeAllConnections();
      await runningServer?.stop();
      await server.environment?.remove();
    },
  };
  return server;
}
