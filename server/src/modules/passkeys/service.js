import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { consumeIpRateLimit } from '../../http/rateLimits.js';
import { hashToken } from '../../http/secrets.js';
import { DEFAULT_DEVICE_NAME, issueAuthToken } from '../auth/authTokens.js';
import { getAccount } from '../users/service.js';
import * as queries from './queries.js';

const CEREMONY_TIMEOUT_MS = 300_000;
// ES256 and RS256, which between them cover every platform authenticator.
const ALGORITHM_IDS = [-7, -257];

function getRelyingPartyId({ publicUrl }) {
  return new URL(publicUrl).hostname;
}

/** iOS reports the web origin. Android reports the hash of the app's signing certificate. */
function listExpectedOrigins({ publicUrl, passkeyOrigins, androidFingerprints }) {
  const androidOrigins = androidFingerprints.map((fingerprint) => {
    const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
  });
  return [publicUrl, ...passkeyOrigins, ...androidOrigins];
}

function createRejectionError() {
  return new UnprocessableError('passkey_rejected', 'credential could not be verified');
}

async function storeChallenge({ database, clock }, { options, userId }) {
  await queries.insertChallenge(database, {
    challengeHash: hashToken(options.challenge),
    userId,
    expiresAt: new Date(clock.getCurrentTime().getTime() + CEREMONY_TIMEOUT_MS),
  });
}

/** Runs one of the library's verifiers. The challenge is used up whether or not it succeeds. */
async function verifyCeremony(
  { database, settings, clock },
  verifyResponse,
  { userId, ...options }
) {
  const consumeChallenge = (challenge) =>
    queries.deleteValidChallenge(database, {
      challengeHash: hashToken(challenge),
      userId,
      currentTime: clock.getCurrentTime(),
    });
  const result = await verifyResponse({
    ...options,
    expectedChallenge: consumeChallenge,
    expectedOrigin: listExpectedOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
  }).catch(() => ({ verified: false }));
  if (!result.verified) {
    throw createRejectionError();
  }
  return result;
}

export async function beginRegistration(context, { userId }) {
  const { email, displayName } = await getAccount(context.database, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Roomtone',
    rpID: getRelyingPartyId(context.settings),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: displayName,
    timeout: CEREMONY_TIMEOUT_MS,
    supportedAlgorithmIDs: ALGORITHM_IDS,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, { options, userId });
  return options;
}

export async function finishRegistration(
  context,
  { userId, credential, deviceName = DEFAULT_DEVICE_NAME }
) {
  const { registrationInfo } = await verifyCeremony(context, verifyRegistrationResponse, {
    userId,
    response: credential,
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  const passkey = await queries.insertPasskey(context.database, {
    userId,
    credential: registrationInfo.credential,
    deviceName,
  });
  if (!passkey) {
    throw createRejectionError();
  }
  return passkey;
}

export async function beginSignIn(context, { ipAddress }) {
  await consumeIpRateLimit(context, { name: 'passkey_challenges_per_ip', ipAddress });
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    timeout: CEREMONY_TIMEOUT_MS,
    userVerification: 'required',
  });
  await storeChallenge(context, { options, userId: null });
  return options;
}

export async function finishSignIn(context, { credential, deviceName }) {
  const { database } = context;
  const storedCredential = await queries.selectCredential(database, credential.id);
  if (!storedCredential) {
    throw createRejectionError();
  }
  const { authenticationInfo } = await verifyCeremony(context, verifyAuthenticationResponse, {
    userId: null,
    response: credential,
    credential: storedCredential,
  });
  await queries.updateCredentialUse(database, {
    credentialId: credential.id,
    signatureCount: authenticationInfo.newCounter,
  });

  const { userId } = storedCredential;
  return {
    token: await issueAuthToken(context, { userId, deviceName }),
    user: await getAccount(database, userId),
  };
}

export function listPasskeys({ database }, options) {
  return queries.selectPasskeys(database, options);
}

export async function deletePasskey({ database }, { userId, passkeyId }) {
  if ((await queries.deletePasskey(database, { userId, passkeyId })) === 0) {
    throw new NotFoundError(`userId=${userId} has no passkeyId=${passkeyId}`);
  }
}

export function deleteExpiredChallenges({ database, clock }) {
  return queries.deleteChallengesExpiredBefore(database, clock.getCurrentTime());
}
