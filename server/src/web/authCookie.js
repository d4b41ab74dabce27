import { parse as parseCookies } from 'cookie';
import { AUTH_TOKEN_IDLE_TIMEOUT_MS, authenticateToken } from '../modules/auth/authTokens.js';

const COOKIE_NAME = 'roomtone_token';

/** Returns middleware that sets `request.userId` for a visitor who has signed in on the web. */
export function createCookieAuthentication(context) {
  return async (request, _response, next) => {
    const token = parseCookies(request.headers.cookie ?? '')[COOKIE_NAME];
    if (token) {
      Object.assign(request, await authenticateToken(context, token));
    }
    next();
  };
}

export function setAuthCookie(response, { publicUrl }, token) {
  response.cookie(COOKIE_NAME, token, {
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: AUTH_TOKEN_IDLE_TIMEOUT_MS,
  });
}

export function clearAuthCookie(response) {
  response.clearCookie(COOKIE_NAME);
}

export function buildSignInPath(request) {
  return `/web/sign-in?next=${encodeURIComponent(request.originalUrl)}`;
}

/** Route middleware. After signing in, the visitor returns to this URL with a GET. */
export function requireSignIn(request, response, next) {
  if (request.userId) {
    next();
    return;
  }
  response.redirect(303, buildSignInPath(request));
}
