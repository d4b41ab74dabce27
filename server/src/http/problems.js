import { STATUS_CODES } from 'node:http';
import { HttpError } from './errors.js';

const LIBRARY_ERROR_CODES = {
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};
const MAX_DETAIL_LENGTH = 500;

/** Converts any thrown value to an HttpError, logging those that were not expected. */
export function normalizeError(error, logger) {
  if (error instanceof HttpError) {
    return error;
  }
  // Express, its body parsers and the validator mark client errors with a status.
  if (error.status >= 400 && error.status < 500) {
    const code = LIBRARY_ERROR_CODES[error.status] ?? 'invalid_request';
    return new HttpError(error.status, code, error.message.slice(0, MAX_DETAIL_LENGTH));
  }
  logger.error({ error }, 'Request failed');
  return new HttpError(500, 'internal_error', 'The server could not complete the request');
}

/** Returns Express error middleware that answers with RFC 9457 problem JSON. */
export function createProblemHandler(logger) {
  return (error, _request, response, _next) => {
    const { status, code, message, extensions } = normalizeError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (extensions.retryAfterSeconds) {
      response.set('Retry-After', String(extensions.retryAfterSeconds));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
