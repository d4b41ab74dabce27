import { finished } from 'node:stream/promises';
import busboy from 'busboy';
import { BadRequestError, HttpError, UnauthorizedError } from '../../http/errors.js';
import { sanitizeText } from '../../http/sanitizeText.js';
import { parseUploadFields } from './uploadFields.js';
import { storeFile } from './uploads.js';

const MULTIPART_LIMITS = { fields: 20, fieldSize: 4096, files: 1 };

function createMultipartError() {
  return new BadRequestError('The multipart body is malformed, incomplete or has no file part');
}

/** Resolves at the start of the file part, with the fields that came before it. */
function readUntilFilePart(request) {
  return new Promise((resolve, reject) => {
    const textsByName = new Map();
    const parser = busboy({ headers: request.headers, limits: MULTIPART_LIMITS });
    parser.on('field', (name, text = '') => textsByName.set(name, sanitizeText(text)));
    parser.on('file', (_name, fileStream) => {
      // An error before the stream is read needs a listener. Reading it throws the error again.
      fileStream.on('error', reject);
      resolve({ textsByName: new Map(textsByName), fileStream });
    });
    parser.on('error', reject).on('close', reject);
    finished(request).catch((error) => parser.destroy(error));
    request.pipe(parser);
  });
}

async function* readFileChunks(fileStream) {
  try {
    yield* fileStream;
  } catch {
    throw createMultipartError();
  }
}

/**
 * Phones read the response only after sending the whole body, so closing the connection early
 * would turn a 413 into a network error.
 */
async function discardRemainingBody(request, response) {
  request.unpipe().resume();
  if (!response.shouldKeepAlive) {
    await Promise.allSettled([finished(request)]);
  }
}

async function storeRequestFile(context, request) {
  const { userId } = request;
  if (!userId) {
    throw new UnauthorizedError('The Authorization header is required');
  }
  if (!request.is('multipart/form-data')) {
    throw new HttpError(415, 'unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const { textsByName, fileStream } = await readUntilFilePart(request).catch(() => {
    throw createMultipartError();
  });
  const fields = parseUploadFields(textsByName);
  return storeFile(context, { ...fields, userId, content: readFileChunks(fileStream) });
}

/** Returns the handler of `POST /files`, which streams and so precedes the OpenAPI validator. */
export function createUploadHandler(context) {
  return async (request, response) => {
    const file = await storeRequestFile(context, request).finally(() =>
      discardRemainingBody(request, response)
    );
    response.status(201).json(file);
  };
}
