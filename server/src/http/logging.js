import pino from 'pino';

// Messages from PostgreSQL, SMTP and parsers can quote user text, so the message is left out.
function serializeError(error) {
  return {
    type: error?.constructor?.name,
    code: error?.code,
    constraint: error?.constraint,
    stackFrames: error?.stack?.match(/^ {4}at .*$/gm)?.map((frame) => frame.trim()),
  };
}

// Lines are written in batches instead of with one system call for each request, and on exit.
const DESTINATION_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 250 };

export function createLogger(level, destination = pino.destination(DESTINATION_OPTIONS)) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Logs the route pattern, never the URL: paths and queries hold tokens and search text. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: request.userId,
      });
    });
    next();
  };
}
