import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addJob, startJobRunner } from '../../src/database/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('runs a short job while long jobs occupy all of their workers', async () => {
  const events = new EventEmitter();
  const releasePromise = once(events, 'release');
  const longJob = { name: 'transcode', isLongRunning: true, run: () => releasePromise };
  const shortJob = { name: 'sendMail', run: vi.fn() };
  for (const { name } of [...Array(10).fill(longJob), shortJob]) {
    await addJob(server.context.database, name, {});
  }

  const runner = await startJobRunner(server.context, [longJob, shortJob]);
  onTestFinished(() => {
    events.emit('release');
    return runner.stop();
  });

  await expect.poll(() => shortJob.run).toHaveBeenCalledOnce();
});
