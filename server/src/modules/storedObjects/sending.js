import { pipeline } from 'node:stream/promises';
import { HttpError, NotFoundError } from '../../http/errors.js';
import * as queries from './queries.js';
import { getVariantKey } from './variants.js';

const UNSATISFIABLE_RANGE = -1;

async function getRepresentation(executor, { storedObjectId, variant = 'original' }) {
  const object = await queries.selectStoredObject(executor, storedObjectId);
  if (object?.variants[variant]) {
    const storageKey = getVariantKey(object.storageKey, variant);
    return { ...object, ...object.variants[variant], storageKey, variant };
  }
  // The original of a picture holds its location, so it never stands in for a derived copy.
  const isPlayable = ['audio', 'video'].includes(object?.mediaType);
  if (object && (variant === 'original' || (variant === 'stream' && isPlayable))) {
    return { ...object, variant: 'original' };
  }
  throw new NotFoundError(`storedObjectId=${storedObjectId} has no variant=${variant}`);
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
export async function openStoredObject({ database, objectStore }, storedObjectId) {
  const { storageKey } = await getRepresentation(database, { storedObjectId });
  return objectStore.getObjectStream(storageKey);
}

/**
 * Streams an object as the response, honouring Range and ETag. The caller has checked access.
 *
 * @param {object} options
 * @param {'original' | 'stream' | 'preview'} [options.variant] `stream` is the streaming copy of
 *   audio or video, or the original while there is none. `preview` is a video's poster or a
 *   resized picture without metadata.
 * @param {string} [options.fileName] The name under which a download is saved.
 * @param {boolean} [options.isDownload] Sends even audio, video and pictures as an attachment.
 */
export async function sendStoredObject({ database, objectStore }, request, response, options) {
  const { fileName, isDownload, cacheControl = 'private, no-cache' } = options;
  const object = await getRepresentation(database, options);
  const { sizeBytes } = object;
  const entityTag = `"${object.id}-${object.variant}"`;
  const cacheHeaders = { ETag: entityTag, 'Cache-Control': `${cacheControl}, no-transform` };
  if (request.get('If-None-Match') === entityTag) {
    response.status(304).set(cacheHeaders).end();
    return;
  }

  const range = readRange(request, response, { sizeBytes, entityTag });
  const body =
    request.method === 'HEAD' ? [] : await objectStore.getObjectStream(object.storageKey, range);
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
