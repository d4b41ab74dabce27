import { NotFoundError } from '../../http/errors.js';
import { generateToken, hashToken } from '../../http/secrets.js';
import { publishChange } from '../events/service.js';
import { activateAccount } from '../users/service.js';
import { consumeEmailCode } from './emailCodes.js';
import * as queries from './queries.js';

export const DEFAULT_DEVICE_NAME = 'Unknown device';
const DAY_MS = 86_400_000;
export const AUTH_TOKEN_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export async function issueAuthToken({ database, clock }, { userId, deviceName }) {
  const token = generateToken();
  await queries.insertAuthToken(database, {
    userId,
    tokenHash: hashToken(token),
    deviceName: deviceName ?? DEFAULT_DEVICE_NAME,
    currentTime: clock.getCurrentTime(),
  });
  publishChange(database, { userIds: [userId], resource: 'authTokens' });
  return token;
}

export async function signInWithCode(context, { email, code, deviceName }) {
  const verifiedEmail = await consumeEmailCode(context, { email, code });
  const user = await activateAccount(context.database, verifiedEmail);
  return { token: await issueAuthToken(context, { userId: user.id, deviceName }), user };
}

/** Returns `{ userId, authTokenId }`, or undefined for an unknown, revoked or expired token. */
export async function authenticateToken({ database, clock }, token) {
  const authToken = await queries.selectAuthToken(database, hashToken(token));
  const currentTime = clock.getCurrentTime();
  if (!authToken || currentTime - authToken.lastUsedAt > AUTH_TOKEN_IDLE_TIMEOUT_MS) {
    return undefined;
  }
  // Updated once a day, so that reads do not become writes.
  if (currentTime - authToken.lastUsedAt > DAY_MS) {
    await queries.updateLastUsedTime(database, { authTokenId: authToken.id, currentTime });
  }
  return { userId: authToken.userId, authTokenId: authToken.id };
}

export function listAuthTokens({ database }, options) {
  return queries.selectAuthTokens(database, options);
}

export async function revokeAuthToken({ database }, { userId, authTokenId }) {
  if ((await queries.deleteAuthToken(database, { userId, authTokenId })) === 0) {
    throw new NotFoundError(`userId=${userId} has no authTokenId=${authTokenId}`);
  }
  publishChange(database, { userIds: [userId], resource: 'authTokens', id: authTokenId });
}

export function deleteExpiredAuthTokens({ database, clock }) {
  const cutoffTime = new Date(clock.getCurrentTime() - AUTH_TOKEN_IDLE_TIMEOUT_MS);
  return queries.deleteAuthTokensUnusedSince(database, cutoffTime);
}
