import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../../formats/limits.js';
import { UnprocessableError } from '../../http/errors.js';

const TIME_PATTERN = /^\d{1,3}([:.,][0-5]\d){0,2}$/;
const MAX_TIME_SECONDS = 100 * 3600;

export const ERROR_MESSAGES = {
  invalid_name: `Enter your name, in up to ${MAX_NAME_LENGTH} characters.`,
  invalid_comment: 'Write a comment of up to 5,000 characters.',
  invalid_time: 'Write the time like 1:12, or leave it empty.',
  time_past_end: 'That time is after the end of the recording.',
  version_replaced: 'There’s a newer version. Reload the page and listen before you approve.',
  review_full: 'This link can’t take more feedback. Ask for a new one.',
  rate_limited: 'That’s a lot of feedback at once. Try again later.',
};

function assertLength(text, { code, maxLength }) {
  if (text === '' || text.length > maxLength) {
    throw new UnprocessableError(code, `length=${text.length} is outside 1 to ${maxLength}`);
  }
}

/** Accepts "72", "1:12", "1.12" and "1:01:12". An empty text is a comment on the whole file. */
function parseTimeMs(text, durationMs) {
  if (text === '') {
    return null;
  }
  const seconds = text.split(/[:.,]/).reduce((total, part) => total * 60 + Number(part), 0);
  if (!TIME_PATTERN.test(text) || seconds > MAX_TIME_SECONDS) {
    throw new UnprocessableError('invalid_time', `time must match ${TIME_PATTERN}`);
  }
  if (durationMs !== null && seconds * 1000 > durationMs) {
    throw new UnprocessableError('time_past_end', `time exceeds durationMs=${durationMs}`);
  }
  return seconds * 1000;
}

export function parseApproval({ name }) {
  assertLength(name, { code: 'invalid_name', maxLength: MAX_NAME_LENGTH });
  return { guestName: name };
}

export function parseComment({ name, text, time }, { durationMs }) {
  assertLength(text, { code: 'invalid_comment', maxLength: MAX_MESSAGE_LENGTH });
  return { ...parseApproval({ name }), text, timeMs: parseTimeMs(time, durationMs) };
}
