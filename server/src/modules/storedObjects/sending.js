import { pipeline } from 'node:stream/promises';
import { HttpError, NotFoundError } from '../../http/errors.js';
import * as queries from './queries.js';
import { getVariantKey } from './variants.js';

const UNSATISFIABLE_RANGE = -1;

/**
 * The original holds its metadata, such as a location, so it stands in for a derived copy in one
 * case only: the `stream` of audio or video on a server without FFmpeg.
 */
export async function canSendVariant({ mediaProcessor }, { mediaType, variants }, variant) {
  if (variant === 'original' || variants[variant]) {
    return true;
  }
  const isPlayable = ['audio', 'video'].includes(mediaType);
  return variant === 'stream' && isPlayable && !(await mediaProcessor.isAvailable());
}

async function getRepresentation(context, { storedObjectId, variant = 'original' }) {
  const object = await queries.selectStoredObject(context.database, storedObjectId);
  if (!object || !(await canSendVariant(context, object, variant))) {
    throw new NotFoundError(`storedObjectId=${storedObjectId} has no variant=${variant}`);
  }
  if (!object.variants[variant]) {
    return { ...object, variant: 'original' };
  }
  const storageKey = getVariantKey(object.storageKey, variant);
  return { ...object, ...object.variants[variant], storageKey, variant };
}

/** Returns the one requested byte range, or undefined when the whole object is to be sent. */
function readRange(request, response, { sizeBytes, entityTag }) {
  if ((request.get('If-Range') ?? entityTag) !== entityTag) {
    return undefined;
  }
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'range_not_satisfiable', `Range is outside sizeBytes=${sizeBytes}`);
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Returns a readable stream of the original bytes. The caller has checked access. */
export async function openStoredObject(context, storedObjectId) {
  const { storageKey } = await getRepresentation(context, { storedObjectId });
  return context.objectStore.getObjectStream(storageKey);
}

/**
 * Streams an object as the response, honouring Range and ETag. The caller has checked access.
 *
 * @param {object} options
 * @param {'original' | 'stream' | 'preview'} [options.variant] `stream` is the streaming copy of
 *   audio or video. `preview` is a video's poster or a resized picture. Neither has metadata.
 * @param {string} [options.fileName] The name under which a download is saved.
 * @param {boolean} [options.isDownload] Sends even audio, video and pictures as an attachment.
 */
export async function sendStoredObject(context, request, response, options) {
  const { fileName, isDownload } = options;
  const object = await getRepresentation(context, options);
  const { sizeBytes } = object;
  const entityTag = `"${object.id}-${object.variant}"`;
  const cacheHeaders = { ETag: entityTag, 'Cache-Control': 'private, no-cache, no-transform' };
  if (request.get('If-None-Match') === entityTag) {
    response.status(304).set(cacheHeaders).end();
    return;
  }

  const range = readRange(request, response, { sizeBytes, entityTag });
  const body =
    request.method === 'HEAD'
      ? []
      : await context.objectStore.getObjectStream(object.storageKey, range);
  if (isDownload || object.mediaType === 'other') {
    response.attachment(fileName?.replace(/[/\\]/g, '-'));
  }
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  response.set({
    ...cacheHeaders,
    'Accept-Ranges': 'bytes',
    'Content-Type': object.contentType,
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
  });
  await pipeline(body, response).catch((error) => {
    // Players close the connection whenever they seek.
    if (!['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'].includes(error.code)) {
      throw error;
    }
  });
}

/** Sends a public page's picture or audio as its derived copy. The caller has checked access. */
export function sendPublishedMedia(context, request, response, { storedObjectId, mediaType }) {
  const variant = mediaType === 'image' ? 'preview' : 'stream';
  return sendStoredObject(context, request, response, { storedObjectId, variant });
}
