import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { startStreamedUpload } from '../../dev/streamedUploads.js';
import { buildSaveBody, createTextBlocks } from '../support/pages.js';

export const RETRY_OPTIONS = { timeout: 45_000, interval: 50 };
const WRITER_COUNT = 8;

/** Saves one version after another, repeating a failed request unchanged as the app does. */
async function writeVersions(user, page, isStopped) {
  while (!isStopped()) {
    const blocks = createTextBlocks({ b1: `Line ${page.saveCount + 1}` });
    const body = buildSaveBody({ blocks, baseVersion: page.saveCount });
    await vi.waitFor(async () => user.put(`/pages/${page.id}`, body).expect(200), RETRY_OPTIONS);
    page.saveCount += 1;
  }
}

async function readHistory(user, pageId) {
  const { body: page } = await user.get(`/pages/${pageId}`).expect(200);
  const texts = [];
  for (let version = 1; version <= page.version; version += 1) {
    texts.push((await user.get(`/pages/${pageId}/versions/${version}`)).body.blocks[0].text);
  }
  return texts;
}

/** Runs `injectFault` while pages are being saved. Returns the acknowledged and stored histories. */
export async function saveThroughFault(user, injectFault) {
  const pages = Array.from({ length: WRITER_COUNT }, () => ({ id: randomUUID(), saveCount: 0 }));
  let isStopped = false;
  const writers = pages.map((page) => writeVersions(user, page, () => isStopped));
  async function waitForMoreSaves() {
    const saveCount = pages[0].saveCount + 10;
    await expect.poll(() => pages[0].saveCount, RETRY_OPTIONS).toBeGreaterThan(saveCount);
  }

  try {
    await waitForMoreSaves();
    await injectFault();
    await waitForMoreSaves();
  } finally {
    isStopped = true;
    await Promise.all(writers);
  }
  return {
    acknowledged: pages.map(({ saveCount }) =>
      Array.from({ length: saveCount }, (_, index) => `Line ${index + 1}`)
    ),
    stored: await Promise.all(pages.map((page) => readHistory(user, page.id))),
  };
}

/** Sends the first half of an upload. Returns a function that sends the rest and gets the status. */
export async function startPartialUpload({ deployment, server, user, uploadId, content }) {
  const { request, finishUpload } = startStreamedUpload({
    serverUrl: server.url,
    token: user.token,
    uploadId,
    sizeBytes: content.length,
  });
  request.write(content.subarray(0, content.length / 2));
  await expect.poll(deployment.listStoredFiles).toHaveLength(1);

  return () => {
    request.write(content.subarray(content.length / 2));
    return finishUpload();
  };
}
