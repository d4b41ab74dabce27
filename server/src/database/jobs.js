import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { startHeartbeats } from './workerHeartbeats.js';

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

function startWorkers(context, jobs, events) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }));
  return run({
    ...createWorkerOptions(context, jobs),
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

export async function startJobRunner(context, jobs) {
  const shortJobs = jobs.filter((job) => !job.isLongRunning);
  const longJobs = jobs.filter((job) => job.isLongRunning);
  const poolIds = [];
  const events = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  const runners = [
    await startWorkers(context, shortJobs, events),
    await startWorkers(context, longJobs, events),
  ];
  const heartbeats = await startHeartbeats(context, poolIds);
  return {
    // The heartbeats go on while the running jobs finish.
    stop: () => Promise.all(runners.map((runner) => runner.stop())).finally(heartbeats.stop),
  };
}

/** Runs every job that is due, then resolves. */
export function runQueuedJobs(context, jobs) {
  return runOnce(createWorkerOptions(context, jobs));
}
