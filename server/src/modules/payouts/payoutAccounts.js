import { randomUUID } from 'node:crypto';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

const CHANGE_LIMIT = { name: 'payout_account_changes', maxCount: 10, windowSeconds: 86_400 };
const VERIFICATION_LIMIT = { name: 'payout_verifications', maxCount: 10, windowSeconds: 86_400 };

/** Returns `{ account }`, which is null until the user has added one. */
export async function getPayoutAccount({ database }, { userId }) {
  return { account: (await queries.selectPayoutAccount(database, userId)) ?? null };
}

/** Replaces the payout account with an unverified one. */
export async function setPayoutAccount(context, { userId, holderName, accountNumber }) {
  const provider = requirePaymentProvider(context);
  await consumeRateLimit(context, CHANGE_LIMIT, userId);
  const account = { accountRef: randomUUID(), holderName: holderName.trim() };
  const state = await provider.createPayoutAccount({ ...account, accountNumber });
  await queries.upsertPayoutAccount(context.database, { ...account, ...state, userId });
  publishChange(context.database, { userIds: [userId], resource: 'wallet' });
  return getPayoutAccount(context, { userId });
}

export async function verifyPayoutAccount(context, { userId, code }) {
  const provider = requirePaymentProvider(context);
  const account = await queries.selectPayoutAccount(context.database, userId);
  if (!account) {
    throw new NotFoundError(`userId=${userId} has no payout account`);
  }
  await consumeRateLimit(context, VERIFICATION_LIMIT, userId);
  const { accountRef } = account;
  if (!(await provider.verifyPayoutAccount({ accountRef, code: code.replace(/[\s-]/g, '') }))) {
    throw new UnprocessableError('invalid_verification_code', 'code does not match');
  }
  await queries.markAccountVerified(context.database, { userId, accountRef });
  publishChange(context.database, { userIds: [userId], resource: 'wallet' });
  return getPayoutAccount(context, { userId });
}
