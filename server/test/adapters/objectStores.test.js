import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { createDiskObjectStore } from '../../src/adapters/diskObjectStore.js';
import { createS3ObjectStore } from '../../src/adapters/s3ObjectStore.js';

const { TEST_S3_ENDPOINT, TEST_S3_BUCKET, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
const MULTIPART_SIZE_BYTES = 9 * 2 ** 20;

const storageDirectory = await mkdtemp(path.join(tmpdir(), 'roomtone-'));
afterAll(() => rm(storageDirectory, { recursive: true }));

const stores = [['disk', createDiskObjectStore(storageDirectory)]];
if (TEST_S3_ENDPOINT) {
  const settings = {
    endpoint: TEST_S3_ENDPOINT,
    region: 'eu-central-1',
    bucket: TEST_S3_BUCKET,
    accessKey: TEST_S3_ACCESS_KEY,
    secretKey: TEST_S3_SECRET_KEY,
  };
  stores.push(['S3', createS3ObjectStore(settings)]);
}

async function* generateInterruptedUpload() {
  yield randomBytes(MULTIPART_SIZE_BYTES);
  throw new Error('Connection lost');
}

describe.each(stores)('the %s store', (_name, store) => {
  async function storeBytes(bytes) {
    const key = `tests/${randomUUID()}`;
    await store.putObject(key, Readable.from(Buffer.from(bytes)));
    return key;
  }

  test('returns the bytes of an object larger than one part', async () => {
    const bytes = randomBytes(MULTIPART_SIZE_BYTES);

    const storedBytes = await buffer(await store.getObjectStream(await storeBytes(bytes)));

    expect(storedBytes.equals(bytes)).toBe(true);
  });

  test.each([
    [{ start: 0, end: 1 }, 'ch'],
    [{ start: 2, end: 5 }, 'orus'],
  ])('returns the range %j', async (range, expected) => {
    const key = await storeBytes('chorus');

    expect(await text(await store.getObjectStream(key, range))).toBe(expected);
  });

  test('rejects with the error of a failing source', async () => {
    const upload = store.putObject(randomUUID(), Readable.from(generateInterruptedUpload()));

    await expect(upload).rejects.toThrow('Connection lost');
  });

  test('stores nothing from a failing source', async () => {
    const key = randomUUID();

    await Promise.allSettled([store.putObject(key, Readable.from(generateInterruptedUpload()))]);

    await expect(store.getObjectStream(key)).rejects.toThrow();
  });

  test('cannot read a deleted object', async () => {
    const key = await storeBytes('chorus');

    await store.deleteObject(key);

    await expect(store.getObjectStream(key)).rejects.toThrow();
  });

  test('accepts the deletion of a missing object', async () => {
    await expect(store.deleteObject(randomUUID())).resolves.toBeUndefined();
  });
});
