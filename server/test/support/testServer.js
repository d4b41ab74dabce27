import sql from 'sql-template-tag';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createApiClient, createUserClient } from '../../dev/apiClients.js';
import { createDevAdapters } from '../../dev/createDevAdapters.js';
import { readDevSettings } from '../../dev/devSettings.js';
import { createTemporaryEnvironment } from '../../dev/temporaryEnvironment.js';
import { createContext } from '../../src/createContext.js';
import { runQueuedJobs } from '../../src/database/jobs.js';
import { importJobs, startServer } from '../../src/startServer.js';
import { createMemoryMailer, createTestClock } from './fakes.js';

/**
 * Runs a server with its own database for the tests of the calling file. Responses are validated
 * against the OpenAPI file. Jobs run only when a test asks for them.
 *
 * @param {object} [options]
 * @param {Record<string, string>} [options.variables] Settings, by environment variable name.
 * @param {(settings: object) => object} [options.overrideAdapters]
 */
export function setUpTestServer({ variables, overrideAdapters } = {}) {
  const clock = createTestClock();
  const mailer = createMemoryMailer();
  let environment;
  let httpServer;

  const server = {
    clock,
    mailer,
    createUser: (fields) => createUserClient(server, fields),
    runQueuedJobs: async () => runQueuedJobs(server.context, await importJobs()),
    /** Runs failed jobs now instead of after their back-off. */
    async retryFailedJobs() {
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
  };

  beforeAll(async () => {
    environment = await createTemporaryEnvironment(inject('templateDatabaseUrl'));
    const settings = {
      ...readDevSettings({ ...environment.variables, ...variables }),
      shouldValidateResponses: true,
    };
    const adapters = {
      ...createDevAdapters(settings),
      clock,
      mailer,
      ...(await overrideAdapters?.(settings)),
    };
    server.context = await createContext({ settings, adapters });
    httpServer = await startServer(server.context, { shouldRunJobs: false });
    server.url = settings.publicUrl;
    server.anonymous = createApiClient(server.url);
  });

  afterEach(() => {
    clock.resetTime();
    mailer.isFailing = false;
    server.context.objectStore.isFailing = false;
    server.context.logger.level = server.context.settings.logLevel;
  });

  afterAll(async () => {
    await httpServer?.stop();
    await environment?.remove();
  });

  return server;
}
