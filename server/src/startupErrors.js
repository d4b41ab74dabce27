/** A failure that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

export function createDatabaseUrlError(cause) {
  const reason = cause.message || cause.code;
  return new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`);
}

export function exitWithError(error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
