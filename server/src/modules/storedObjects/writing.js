import { Readable } from 'node:stream';
import { fileTypeFromBuffer } from 'file-type';
import { UnprocessableError } from '../../http/errors.js';
import { runWithLocalCopy, storePreviewVariant } from './variants.js';

const SIGNATURE_BYTE_COUNT = 4100;
const RASTER_IMAGE_PATTERN = /^image\/(jpeg|a?png|gif|webp|avif|tiff)$/;

/** Stores exactly `sizeBytes` bytes or nothing, and returns the first of them. */
async function putExactBytes({ objectStore }, { storageKey, chunks, sizeBytes }) {
  const leadingChunks = [];
  async function* countChunks() {
    let byteCount = 0;
    for await (const chunk of chunks) {
      if (byteCount < SIGNATURE_BYTE_COUNT) {
        leadingChunks.push(chunk.subarray(0, SIGNATURE_BYTE_COUNT));
      }
      byteCount += chunk.length;
      if (byteCount > sizeBytes) {
        break;
      }
      yield chunk;
    }
    if (byteCount !== sizeBytes) {
      throw new UnprocessableError('size_mismatch', `file does not have sizeBytes=${sizeBytes}`);
    }
  }
  await objectStore.putObject(storageKey, Readable.from(countChunks(), { objectMode: false }));
  return Buffer.concat(leadingChunks);
}

async function describeImage(context, storageKey) {
  const image = await runWithLocalCopy(context, storageKey, (imagePath) =>
    storePreviewVariant(context, { storageKey, imagePath })
  );
  return image
    ? { mediaType: 'image', aspectRatio: image.aspectRatio, variants: { preview: image.preview } }
    : { mediaType: 'other' };
}

/**
 * Streams `chunks` to the object store and returns the values for createStoredObject. The content
 * type comes from the bytes, never from the client.
 */
export async function writeObjectBytes(context, { storageKey, chunks, sizeBytes }) {
  const signature = await putExactBytes(context, { storageKey, chunks, sizeBytes });
  const fileType = await fileTypeFromBuffer(signature).catch(() => undefined);
  const contentType = fileType?.mime ?? 'application/octet-stream';
  const properties = RASTER_IMAGE_PATTERN.test(contentType)
    ? await describeImage(context, storageKey)
    : { mediaType: contentType.match(/^(audio|video)\/(?!midi)/)?.[1] ?? 'other' };
  return { storageKey, sizeBytes, contentType, ...properties };
}
