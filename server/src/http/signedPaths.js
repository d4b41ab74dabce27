import { ForbiddenError } from './errors.js';
import { areSecretsEqual, signValue } from './secrets.js';

const HOUR_MS = 3_600_000;
const VALIDITY_HOURS = 6;

function computeDigest(settings, { path, userId, expiryHour }) {
  return signValue(settings, 'signed-path', `${path}\n${userId}\n${expiryHour}`);
}

/**
 * Returns `path` with a `signature` parameter that identifies `userId` on a GET of that path, for
 * players and image views that send no header. It grants nothing: the route still checks access.
 * The expiry is a whole hour, so the URL stays the same long enough for caches to use it.
 */
export function createSignedPath({ settings, clock }, { path, userId }) {
  const expiryHour = Math.ceil(clock.getCurrentTime() / HOUR_MS) + VALIDITY_HOURS;
  const digest = computeDigest(settings, { path, userId, expiryHour });
  return `${path}?signature=${userId}.${expiryHour}.${digest}`;
}

/** Returns the id of the user for whom `path` was signed. */
export function verifySignedPath({ settings, clock }, { path, signature }) {
  const [userId, expiryHour, digest = ''] = String(signature).split('.');
  const isAuthentic = areSecretsEqual(
    digest,
    computeDigest(settings, { path, userId, expiryHour })
  );
  if (!isAuthentic || expiryHour * HOUR_MS <= clock.getCurrentTime()) {
    throw new ForbiddenError('signature is invalid or has expired');
  }
  return userId;
}
