import express from 'express';
import helmet from 'helmet';
import { createRequestLogger } from './http/logging.js';
import { createProblemHandler } from './http/problems.js';
import { sanitizeRequest } from './http/sanitizeText.js';
import { createValidator } from './http/validation.js';
import { createAuthentication } from './modules/auth/middleware.js';
import { createUploadHandler } from './modules/files/uploadRoute.js';
import { importModuleFiles } from './modules/importModuleFiles.js';
import { createWebPages } from './web/createWebPages.js';

// Above the 1.5 MB page limit, so that an oversized page gets its own error code.
const MAX_JSON_BODY_SIZE = '2mb';

function createSecurityHeaders() {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // Covers appear in link previews on other sites. Private media needs a signed path anyway.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // With no-referrer, browsers send "Origin: null" on form posts, which the CSRF check reads.
    referrerPolicy: { policy: 'same-origin' },
  });
}

/** A phone's HTTP cache would keep private responses after sign-out. Media routes set their own. */
function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** @param {import('./createContext.js').Context & { changeListener: object }} context */
export async function createApp(context) {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger), createSecurityHeaders());
  // The validator answers 404 for every path that it does not know, so web pages come first.
  app.use(await createWebPages(context));
  app.use(disableCaching, createAuthentication(context));
  app.post('/files', createUploadHandler(context));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }), sanitizeRequest);
  app.use(createValidator(settings));
  for (const registerRoutes of await importModuleFiles('routes.js')) {
    registerRoutes(app, context);
  }
  app.use(createProblemHandler(logger));
  return app;
}
