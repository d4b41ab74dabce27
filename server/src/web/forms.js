import { isUuid } from '../formats/uuids.js';
import { NotFoundError } from '../http/errors.js';

/** Reads one text value from a form body or query, where it may be absent or repeated. */
export function readField(fields, name) {
  const value = fields?.[name];
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n').trim() : '';
}

/** Reads an id from route parameters. Web routes are not covered by the OpenAPI validator. */
export function readId(fields, name = 'id') {
  const id = readField(fields, name);
  if (!isUuid(id)) {
    throw new NotFoundError(`${name} is not a UUID`);
  }
  return id;
}

/** Returns the visitor's message for `error.code`. An error with no message is thrown on. */
export function getFormError(error, messagesByCode) {
  if (!Object.hasOwn(messagesByCode, error.code)) {
    throw error;
  }
  return messagesByCode[error.code];
}
