import { randomBytes } from 'node:crypto';
import { assertNotBlocked } from '../../access/users.js';
import { ConflictError, NotFoundError, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { publishChange } from '../events/service.js';
import { parseEmailAddress } from './emailAddresses.js';
import { deleteSurplusHandles, upsertClaimedHandle } from './handleQueries.js';
import * as queries from './queries.js';

export { buildHandleOwnerId } from './handleQueries.js';
export { lockUser } from './queries.js';

const HANDLE_PATTERN = /^[a-z0-9][a-z0-9_-]{1,29}$/;
const EMAIL_INVITATION_LIMIT = { name: 'email_invitations', maxCount: 200, windowSeconds: 86_400 };

function normalizeHandle(text) {
  return text.trim().replace(/^@/, '').toLowerCase();
}

function findOrCreateUser(executor, email) {
  return queries.upsertUser(executor, {
    email,
    handle: `member-${randomBytes(6).toString('hex')}`,
    displayName: email.split('@')[0],
  });
}

export function getAccount(executor, userId) {
  return queries.selectAccount(executor, userId);
}

export async function findEmailAddress(executor, userId) {
  return (await queries.selectAccount(executor, userId))?.email;
}

export async function getUserSummary(executor, userId) {
  const user = await queries.selectUserSummary(executor, userId);
  if (!user) {
    throw new NotFoundError(`userId=${userId} does not exist`);
  }
  return user;
}

/** Returns the user's summary with `bio`. */
export async function getProfileByHandle(executor, handle) {
  const profile = await queries.selectProfileByHandle(executor, normalizeHandle(handle));
  if (!profile) {
    throw new NotFoundError('No user has this handle');
  }
  return profile;
}

/** Returns the account of a verified address, creating it on first use. */
export async function activateAccount(executor, email) {
  const { id: userId } = await findOrCreateUser(executor, email);
  await queries.updateActivation(executor, userId);
  return queries.selectAccount(executor, userId);
}

/**
 * Returns the summary of the person whom `inviterId` names by `userId` or by `email`. An unknown
 * address gets an inactive user row, so whatever is granted to it takes effect at its first sign-in.
 * Call it before opening a transaction.
 */
export async function resolveInvitee(context, { inviterId, userId, email }) {
  const { database } = context;
  if (!userId) {
    await consumeRateLimit(context, EMAIL_INVITATION_LIMIT, inviterId);
  }
  const invitee = userId
    ? await getUserSummary(database, userId)
    : await findOrCreateUser(database, parseEmailAddress(email ?? ''));
  if (invitee.id === inviterId) {
    throw new UnprocessableError('self_invitation', `userId=${inviterId} is the inviter`);
  }
  await assertNotBlocked(database, { userId: inviterId, otherUserId: invitee.id });
  return invitee;
}

function parseHandle(text) {
  const handle = normalizeHandle(text);
  if (!HANDLE_PATTERN.test(handle)) {
    throw new UnprocessableError('invalid_handle', `handle must match ${HANDLE_PATTERN}`);
  }
  return handle;
}

function createHandleTakenError() {
  return new ConflictError('handle_taken', 'Another user has this handle');
}

async function claimHandle(transaction, { userId, handle }) {
  if (!(await upsertClaimedHandle(transaction, { userId, handle }))) {
    throw createHandleTakenError();
  }
  await deleteSurplusHandles(transaction, userId);
}

export function updateProfile({ database }, { userId, displayName, handle, bio }) {
  const changes = {
    displayName: displayName?.trim(),
    bio: bio?.trim(),
    ...(handle !== undefined && { handle: parseHandle(handle), hasCompletedProfile: true }),
  };
  return database.runTransaction(async (transaction) => {
    const account = await queries.updateUser(transaction, userId, changes).catch((error) => {
      throw error.constraint === 'users_handle_unique' ? createHandleTakenError() : error;
    });
    if (changes.handle) {
      await claimHandle(transaction, { userId, handle: changes.handle });
    }
    publishChange(transaction, { userIds: [userId], resource: 'me' });
    return account;
  });
}

export function searchUsers({ database }, { query, ...options }) {
  return queries.selectMatchingUsers(database, { ...options, query: normalizeHandle(query) });
}
