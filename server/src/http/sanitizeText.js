import { BadRequestError } from './errors.js';

const MAX_BODY_DEPTH = 64;

/**
 * Replaces what PostgreSQL cannot store (NUL and lone surrogates) with U+FFFD. The UTF-16 length
 * is unchanged, so mark indexes stay valid.
 */
export function sanitizeText(text) {
  return text.toWellFormed().replaceAll('\0', '\uFFFD');
}

function sanitizeInPlace(container, depth) {
  if (depth > MAX_BODY_DEPTH) {
    throw new BadRequestError(`The body nests deeper than ${MAX_BODY_DEPTH} levels`);
  }
  for (const key of Object.keys(container)) {
    const value = container[key];
    if (typeof value === 'string') {
      container[key] = sanitizeText(value);
    } else if (typeof value === 'object' && value !== null) {
      sanitizeInPlace(value, depth + 1);
    }
  }
}

export function sanitizeRequest(request, _response, next) {
  if (request.url.includes('%00')) {
    throw new BadRequestError('The URL contains a NUL character');
  }
  if (request.body) {
    sanitizeInPlace(request.body, 0);
  }
  next();
}
