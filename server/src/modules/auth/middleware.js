import { UnauthorizedError } from '../../http/errors.js';
import { verifySignedPath } from '../../http/signedPaths.js';
import { authenticateToken } from './authTokens.js';

/**
 * Returns middleware that sets `request.userId` from a bearer token or a signed path. Which
 * operations require either is declared in the OpenAPI file and enforced by the validator.
 */
export function createAuthentication(context) {
  return async (request, _response, next) => {
    const { authorization } = request.headers;
    if (authorization) {
      const identity = await authenticateToken(context, authorization.replace(/^Bearer /i, ''));
      if (!identity) {
        throw new UnauthorizedError('The bearer token is unknown, revoked or expired');
      }
      Object.assign(request, identity);
    } else if (['GET', 'HEAD'].includes(request.method) && request.query.signature) {
      const { path, query } = request;
      request.userId = verifySignedPath(context, { path, signature: query.signature });
    }
    next();
  };
}
