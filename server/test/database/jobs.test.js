import { EventEmitter, once } from 'node:events';
import sql from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';
import { addJob, runQueuedJobs, startJobRunner } from '../../src/database/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const events = new EventEmitter();
const runners = [];
const longJob = { name: 'transcode', isLongRunning: true, run: vi.fn(() => once(events, 'end')) };
const shortJob = { name: 'sendMail', run: vi.fn() };

afterEach(async () => {
  longJob.run.mockResolvedValue();
  events.emit('end');
  await Promise.all(runners.splice(0).map((runner) => runner.stop()));
  await runQueuedJobs(server.context, [longJob]);
  vi.resetAllMocks();
});

async function addJobs(jobs) {
  for (const { name } of jobs) {
    await addJob(server.context.database, name, {});
  }
}

async function startRunner() {
  runners.push(await startJobRunner(server.context, [longJob, shortJob]));
}

async function startLongJob() {
  await addJobs([longJob]);
  await startRunner();
  await expect.poll(() => longJob.run).toHaveBeenCalledOnce();
}

function listJobLocks() {
  return server.context.database.queryRows(sql`SELECT locked_at FROM graphile_worker.jobs`);
}

test('runs a short job while long jobs occupy all of their workers', async () => {
  await addJobs([...Array(10).fill(longJob), shortJob]);

  await startRunner();

  await expect.poll(() => shortJob.run).toHaveBeenCalledOnce();
});

test('runs a job again once the heartbeat of its runner has expired', async () => {
  await startLongJob();
  await server.context.database.execute(
    sql`UPDATE worker_heartbeats SET renewed_at = now() - interval '61 seconds'`
  );

  await startRunner();

  await expect.poll(() => longJob.run).toHaveBeenCalledTimes(2);
});

test('leaves a job locked while the heartbeat of its runner is current', async () => {
  await startLongJob();
  const expectedLocks = await listJobLocks();

  await startRunner();

  expect(await listJobLocks()).toEqual(expectedLocks);
});
