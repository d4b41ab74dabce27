import { fileURLToPath } from 'node:url';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import OpenApiValidator from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi/openapi.yaml', import.meta.url));

// Seconds are optional, as in ISO 8601. Years and offsets are limited to what PostgreSQL accepts.
const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function createDateFormat(pattern) {
  return { type: 'string', validate: (text) => pattern.test(text) && isValid(parseISO(text)) };
}

/** Returns middleware that enforces the OpenAPI file: routes, schemas and required sign-in. */
export function createValidator({ shouldValidateResponses = false }) {
  const isIdentified = (request) => request.userId !== undefined;
  return OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    // `npm run lint` checks the file itself, which saves that time at every start.
    validateApiSpec: false,
    ajvFormats: ['uri', 'uuid'],
    formats: {
      date: createDateFormat(DATE_PATTERN),
      'date-time': createDateFormat(INSTANT_PATTERN),
    },
    fileUploader: false,
    validateSecurity: { handlers: { bearerAuth: isIdentified, signedPath: isIdentified } },
    validateResponses: shouldValidateResponses,
  });
}
