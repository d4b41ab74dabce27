import { randomUUID } from 'node:crypto';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { consumeEmailCode } from '../auth/emailCodes.js';
import { publishChange } from '../events/service.js';
import { queueMail } from '../mail/service.js';
import { findEmailAddress } from '../users/service.js';
import * as queries from './queries.js';

const CHANGE_LIMIT = { name: 'payout_account_changes', maxCount: 10, windowSeconds: 86_400 };
const VERIFICATION_LIMIT = { name: 'payout_verifications', maxCount: 10, windowSeconds: 86_400 };

/** Returns `{ account }`, which is null until the user has added one. */
export async function getPayoutAccount({ database }, { userId }) {
  return { account: (await queries.selectPayoutAccount(database, userId)) ?? null };
}

async function authorizeReplacement(context, { userId, emailCode }) {
  if (!emailCode) {
    const detail = 'emailCode is required to replace a payout account';
    throw new UnprocessableError('email_code_required', detail);
  }
  const email = await findEmailAddress(context.database, userId);
  await consumeEmailCode(context, { email, code: emailCode });
}

function savePayoutAccount({ database }, account) {
  const { userId, maskedNumber } = account;
  return database.runTransaction(async (transaction) => {
    await queries.upsertPayoutAccount(transaction, account);
    await queueMail(transaction, {
      userId,
      subject: 'You have a new payout account',
      text:
        `Once it’s verified, your payouts go to ${maskedNumber}.\n\n` +
        'If this wasn’t you, open Roomtone, sign out your other devices and change the account.',
    });
    publishChange(transaction, { userIds: [userId], resource: 'wallet' });
  });
}

/** Sets an unverified payout account. Replacing an earlier one needs a fresh `emailCode`. */
export async function setPayoutAccount(context, { userId, holderName, accountNumber, emailCode }) {
  const provider = requirePaymentProvider(context);
  // Checked first, so that a typing error does not use up the code.
  provider.validatePayoutAccount({ holderName, accountNumber });
  if (await queries.selectPayoutAccount(context.database, userId)) {
    await authorizeReplacement(context, { userId, emailCode });
  }
  await consumeRateLimit(context, CHANGE_LIMIT, userId);
  const account = { accountRef: randomUUID(), userId, holderName: holderName.trim() };
  const state = await provider.createPayoutAccount({ ...account, accountNumber });
  await savePayoutAccount(context, { ...account, ...state });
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
