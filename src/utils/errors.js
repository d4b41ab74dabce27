import assistant from '../constants/errorMessages/assistant';
import drive from '../constants/errorMessages/drive';
import general from '../constants/errorMessages/general';
import mixes from '../constants/errorMessages/mixes';
import pages from '../constants/errorMessages/pages';
import sales from '../constants/errorMessages/sales';
import sessions from '../constants/errorMessages/sessions';
import studio from '../constants/errorMessages/studio';

// A message is a string, or a function of the problem JSON.
const MESSAGES_BY_CODE = {
  ...general,
  ...pages,
  ...sessions,
  ...drive,
  ...mixes,
  ...sales,
  ...studio,
  ...assistant,
};

/** An error with a stable `code`: from the server's problem JSON, or raised on the device. */
export class AppError extends Error {
  /** @param {{ code: string, detail: string, status?: number }} problem */
  constructor(problem, options) {
    super(problem.detail, options);
    this.code = problem.code;
    this.status = problem.status;
    this.problem = problem;
  }
}

/** Returns the user's words for any error. */
export function getErrorMessage(error) {
  const message = MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Try again.';
  return typeof message === 'function' ? message(error.problem ?? error) : message;
}

/** True when the server refused the request and would refuse it again. */
export function isPermanentError({ status }) {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** True when the resource is deleted or no longer shared, so a cached copy must not be shown. */
export function isAccessError(error) {
  return [403, 404, 410].includes(error?.status);
}

/** Returns the data of a query, or undefined while it has none or once access to it is lost. */
export function getAccessibleData({ data, error }) {
  return isAccessError(error) ? undefined : data;
}
