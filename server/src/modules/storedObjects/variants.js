import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';

const VARIANTS = ['original', 'stream', 'preview'];
const MAX_PREVIEW_SIZE = 1600;

export function getVariantKey(storageKey, variant) {
  return variant === 'original' ? storageKey : `${storageKey}.${variant}`;
}

export async function deleteObjectBytes({ objectStore }, storageKey) {
  await Promise.all(
    VARIANTS.map((variant) => objectStore.deleteObject(getVariantKey(storageKey, variant)))
  );
}

/** Calls `callback` with the path of a copy in a temporary directory, which is then removed. */
export async function runWithLocalCopy({ objectStore }, storageKey, callback) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'roomtone-media-'));
  try {
    const inputPath = path.join(temporaryDirectory, 'input');
    await pipeline(await objectStore.getObjectStream(storageKey), createWriteStream(inputPath));
    return await callback(inputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** sharp writes no metadata unless asked to, so the result has no location. */
async function resizeImage(imagePath) {
  const image = sharp(imagePath, { autoOrient: true, failOn: 'error' });
  const { hasAlpha } = await image.metadata();
  return image
    .resize(MAX_PREVIEW_SIZE, MAX_PREVIEW_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toFormat(hasAlpha ? 'webp' : 'jpeg')
    .toBuffer({ resolveWithObject: true });
}

/** Resolves to `{ preview, aspectRatio }`, or to null when the image cannot be decoded. */
export async function storePreviewVariant({ objectStore }, { storageKey, imagePath }) {
  const image = await resizeImage(imagePath).catch(() => null);
  if (!image) {
    return null;
  }
  const { size, format, width, height } = image.info;
  await objectStore.putObject(getVariantKey(storageKey, 'preview'), Readable.from(image.data));
  return {
    preview: { sizeBytes: size, contentType: `image/${format}` },
    aspectRatio: width / height,
  };
}

export async function storeStreamVariant({ objectStore }, { storageKey, streamPath, mediaType }) {
  const { size } = await stat(streamPath);
  await objectStore.putObject(getVariantKey(storageKey, 'stream'), createReadStream(streamPath));
  return { sizeBytes: size, contentType: `${mediaType}/mp4` };
}
