import { UnprocessableError } from '../http/errors.js';

export function assertTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new UnprocessableError('invalid_time_zone', 'timeZone is not an IANA time zone');
  }
}
