import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';

const WORKER_CONCURRENCY = 4;

/**
 * A job runs at least once and is retried with back-off when it throws, so `run` is idempotent.
 *
 * @typedef {object} Job
 * @property {string} name
 * @property {(context: object, payload: object) => Promise<unknown>} run
 * @property {string} [schedule] A cron expression in UTC.
 * @property {boolean} [isLongRunning] Such jobs have their own workers, so they never delay mail.
 */

/** Adds a job in the executor's transaction. A `jobKey` replaces the waiting job with that key. */
export async function addJob(executor, name, payload, { jobKey = null } = {}) {
  await executor.execute(sql`
    SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey})
  `);
}

// The library's messages can quote error text, so only the sanitized error is logged.
export function createWorkerLogger(logger) {
  return new Logger(() => (level, _message, metadata) => {
    if (level === 'error') {
      logger.error(
        { jobName: metadata?.job?.task_identifier, error: metadata?.error },
        'Job error'
      );
    }
  });
}

function createWorkerOptions(context, jobs) {
  return {
    pgPool: context.database.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload) => {
          await job.run(context, payload);
        },
      ])
    ),
  };
}

function startWorkers(context, jobs) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }));
  return run({
    ...createWorkerOptions(context, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

export async function startJobRunner(context, jobs) {
  const shortJobs = jobs.filter((job) => !job.isLongRunning);
  const longJobs = jobs.filter((job) => job.isLongRunning);
  const runners = [await startWorkers(context, shortJobs), await startWorkers(context, longJobs)];
  return { stop: () => Promise.all(runners.map((runner) => runner.stop())) };
}

/** Runs every job that is due, then resolves. */
export function runQueuedJobs(context, jobs) {
  return runOnce(createWorkerOptions(context, jobs));
}
