import { finished } from 'node:stream/promises';
import { Client } from 'minio';

// The client buffers a part at a time. With 10,000 parts this allows objects of 80 GB.
const PART_SIZE_BYTES = 8 * 2 ** 20;

/** @returns {import('./diskObjectStore.js').ObjectStore} */
export function createS3ObjectStore({ endpoint, region, bucket, accessKey, secretKey }) {
  const { hostname, port, protocol } = new URL(endpoint);
  const client = new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === 'https:',
    region,
    accessKey,
    secretKey,
    partSize: PART_SIZE_BYTES,
  });

  return {
    async putObject(key, stream) {
      try {
        // The client does not notice a failing source and would wait for it forever.
        await Promise.all([client.putObject(bucket, key, stream), finished(stream)]);
      } catch (error) {
        await Promise.allSettled([client.removeIncompleteUpload(bucket, key)]);
        throw error;
      }
    },

    getObjectStream: (key, range) =>
      range
        ? client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
        : client.getObject(bucket, key),

    deleteObject: (key) => client.removeObject(bucket, key),
  };
}
