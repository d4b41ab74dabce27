import { UnprocessableError } from '../http/errors.js';

const CANONICAL_TIME_ZONES = new Set(['UTC', ...Intl.supportedValuesOf('timeZone')]);

export function assertTimeZone(timeZone) {
  if (CANONICAL_TIME_ZONES.has(timeZone)) {
    return;
  }
  // Only a formatter knows the aliases, and it is slow to construct.
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new UnprocessableError('invalid_time_zone', 'timeZone is not an IANA time zone');
  }
}
