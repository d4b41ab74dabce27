import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { ForbiddenError, NotFoundError } from '../http/errors.js';
import { normalizeError } from '../http/problems.js';
import { sanitizeRequest } from '../http/sanitizeText.js';
import { importModuleFiles } from '../modules/importModuleFiles.js';
import { createCookieAuthentication } from './authCookie.js';
import { sendErrorPage } from './errorPages.js';

const WEB_PATH_PATTERN = /^\/(@|web\/|\.well-known\/|$)/;
const FONT_NAMES = ['inter', 'montserrat', 'lora', 'courier-prime', 'caveat'];

function mountAssets(router) {
  const assetDirectory = fileURLToPath(new URL('assets', import.meta.url));
  router.use('/web/assets', express.static(assetDirectory, { maxAge: '10m' }));
  for (const fontName of FONT_NAMES) {
    const stylesheetPath = createRequire(import.meta.url).resolve(`@fontsource/${fontName}`);
    const fontDirectory = path.dirname(stylesheetPath);
    router.use(`/web/fonts/${fontName}`, express.static(fontDirectory, { maxAge: '30d' }));
  }
}

/** Browsers label every cross-site form post with one of these headers, so no token is needed. */
function rejectCrossSiteWrites(request, _response, next) {
  const { 'sec-fetch-site': fetchSite, origin } = request.headers;
  const isCrossSite = fetchSite
    ? fetchSite !== 'same-origin'
    : origin !== undefined && URL.parse(origin)?.host !== request.host;
  if (isCrossSite && !['GET', 'HEAD'].includes(request.method)) {
    throw new ForbiddenError('The form was posted from another origin');
  }
  next();
}

/** Returns middleware that serves the public pages and passes every other path on. */
export async function createWebPages(context) {
  const router = express.Router();
  router.use(compression());
  mountAssets(router);
  router.use(rejectCrossSiteWrites, express.urlencoded({ limit: '100kb' }), sanitizeRequest);
  router.use(createCookieAuthentication(context));
  for (const registerRoutes of await importModuleFiles(
    'routes.js',
    new URL('.', import.meta.url)
  )) {
    registerRoutes(router, context);
  }
  router.use(() => {
    throw new NotFoundError('No web page has this path');
  });
  router.use((error, _request, response, _next) => {
    sendErrorPage(response, normalizeError(error, context.logger));
  });

  return (request, response, next) =>
    WEB_PATH_PATTERN.test(request.path) ? router(request, response, next) : next();
}
