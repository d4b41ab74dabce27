import { UnprocessableError } from '../http/errors.js';

/** Converts both instants to Dates. Either both are null, or `endAt` is after `startAt`. */
export function parseTimeRange({ startAt = null, endAt = null }) {
  if (startAt === null && endAt === null) {
    return { startAt, endAt };
  }
  if (startAt === null || endAt === null || new Date(endAt) <= new Date(startAt)) {
    throw new UnprocessableError('invalid_time_range', 'endAt must be after startAt');
  }
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}
