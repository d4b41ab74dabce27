import { parseFile } from 'music-metadata';
import { MediaProcessingError } from '../../adapters/ffmpegProcessor.js';
import * as queries from './queries.js';
import {
  deleteObjectBytes,
  runWithLocalCopy,
  storePreviewVariant,
  storeStreamVariant,
} from './variants.js';

const MAX_INTEGER = 2 ** 31 - 1;

/** Headers are user input, so a value that does not fit an integer column is dropped. */
function parseHeaderInteger(value) {
  return value > 0 && value < MAX_INTEGER ? Math.round(value) : undefined;
}

async function readHeaderProperties(inputPath) {
  const options = { duration: true, skipCovers: true };
  const { format } = await parseFile(inputPath, options).catch(() => ({ format: {} }));
  return {
    durationMs: parseHeaderInteger(format.duration * 1000),
    sampleRate: parseHeaderInteger(format.sampleRate),
    bitDepth: format.lossless ? parseHeaderInteger(format.bitsPerSample) : undefined,
  };
}

async function storePoster(context, { storageKey, inputPath }) {
  const imagePath = `${inputPath}.png`;
  await context.mediaProcessor.writePoster(inputPath, imagePath);
  return storePreviewVariant(context, { storageKey, imagePath });
}

async function deriveMedia(context, { storageKey, inputPath }) {
  const { mediaProcessor } = context;
  const streams = await mediaProcessor.probeStreams(inputPath);
  const { hasVideo, audioCodec, isMp4, durationSeconds } = streams;
  const mediaType = hasVideo ? 'video' : 'audio';
  const analysis = audioCodec ? await mediaProcessor.analyzeAudio(inputPath) : {};
  const poster = hasVideo ? await storePoster(context, { storageKey, inputPath }) : null;
  const streamPath = `${inputPath}.mp4`;
  await mediaProcessor.writeStreamingCopy(inputPath, streamPath, streams);
  const stream = await storeStreamVariant(context, { storageKey, streamPath, mediaType });
  // MP4 states the duration without codec padding. Other audio containers may only estimate it.
  const containerDurationMs = hasVideo || isMp4 ? parseHeaderInteger(durationSeconds * 1000) : null;
  return {
    ...analysis,
    durationMs: containerDurationMs ?? analysis.durationMs,
    mediaType,
    aspectRatio: poster?.aspectRatio,
    variants: { stream, preview: poster?.preview },
  };
}

async function deriveMediaIfPossible(context, paths) {
  try {
    return (await context.mediaProcessor.isAvailable()) ? await deriveMedia(context, paths) : {};
  } catch (error) {
    if (!(error instanceof MediaProcessingError)) {
      throw error;
    }
    context.logger.info({ error }, 'FFmpeg rejected the upload, so it gets no streaming copy');
    return { hasProcessingFailed: true };
  }
}

/**
 * Adds duration, waveform, loudness, poster and streaming copy to an audio or video object.
 *
 * @param {(transaction: object, properties: object) => Promise<void>} onStored Runs in the
 *   transaction that stores the result.
 */
export async function processStoredObject(context, storedObjectId, onStored) {
  const object = await queries.selectStoredObject(context.database, storedObjectId);
  if (!object || object.hasProcessingFailed) {
    return;
  }
  const { storageKey } = object;
  const properties = await runWithLocalCopy(context, storageKey, async (inputPath) => ({
    ...(await readHeaderProperties(inputPath)),
    ...(await deriveMediaIfPossible(context, { storageKey, inputPath })),
  }));
  const isStored = await context.database.runTransaction(async (transaction) => {
    await onStored(transaction, properties);
    return queries.updateMediaProperties(transaction, object.id, properties);
  });
  if (!isStored) {
    // The object was deleted while its variants were being written.
    await deleteObjectBytes(context, storageKey);
  }
}
