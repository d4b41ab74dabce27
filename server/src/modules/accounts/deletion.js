import { ConflictError } from '../../http/errors.js';
import { eraseProjectsAndThreads } from '../assistant/service.js';
import { consumeEmailCode } from '../auth/emailCodes.js';
import { replaceAvatar } from '../avatars/service.js';
import { publishChange } from '../events/service.js';
import { deleteDrive } from '../folders/service.js';
import { eraseUserMixes } from '../mixes/service.js';
import { refundOrder } from '../orders/refunds.js';
import { cancelOrder } from '../orders/service.js';
import { erasePages } from '../pages/service.js';
import { getPayoutAccount } from '../payouts/payoutAccounts.js';
import { requestPayout } from '../payouts/service.js';
import { deleteProduct } from '../products/service.js';
import { eraseUserSessions } from '../sessions/service.js';
import { reclaimAllocation } from '../storage/service.js';
import { eraseStudioAndCircle } from '../studios/erasure.js';
import { findEmailAddress, lockUser } from '../users/service.js';
import { getBalance } from '../wallet/service.js';
import * as queries from './deletionQueries.js';

async function findBlockerCode(context, { userId, refundMinor, balanceMinor }) {
  if (refundMinor > 0 && refundMinor > balanceMinor) {
    return 'refunds_exceed_balance';
  }
  const { account } = await getPayoutAccount(context, { userId });
  return balanceMinor > refundMinor && !account?.isVerified ? 'payout_account_unverified' : null;
}

async function planSettlement(context, userId) {
  const { database, clock } = context;
  const currentTime = clock.getCurrentTime();
  const orders = await queries.selectUndeliveredOrders(database, { userId, currentTime });
  const refundMinor = orders.reduce((sum, order) => sum + order.amountMinor, 0);
  const { balanceMinor, currency } = await getBalance(database, userId);
  return {
    orders,
    refundMinor,
    payoutMinor: Math.max(balanceMinor - refundMinor, 0),
    currency,
    blockerCode: await findBlockerCode(context, { userId, refundMinor, balanceMinor }),
  };
}

/** Returns what a deletion would refund and pay out, and the error code that prevents it, if any. */
export async function previewAccountDeletion(context, { userId }) {
  const { orders, ...settlement } = await planSettlement(context, userId);
  return { ...settlement, refundCount: orders.length };
}

async function settleSales(context, userId) {
  const { orders, payoutMinor, blockerCode } = await planSettlement(context, userId);
  if (blockerCode) {
    throw new ConflictError(blockerCode, `The wallet of userId=${userId} cannot be settled`);
  }
  for (const order of orders) {
    await refundOrder(context, { userId, orderId: order.id });
  }
  for (const order of await queries.selectPendingOrders(context.database, userId)) {
    await cancelOrder(context, { userId: order.buyerId, orderId: order.id });
  }
  const products = await queries.clearProductPages(context.database, userId);
  for (const product of products.filter(({ deletedAt }) => !deletedAt)) {
    await deleteProduct(context, { userId, productId: product.id });
  }
  if (payoutMinor > 0) {
    await requestPayout(context, { userId, amountMinor: payoutMinor });
  }
}

async function eraseContent(context, userId) {
  const transaction = context.database;
  await eraseProjectsAndThreads(transaction, userId);
  await eraseUserMixes(transaction, userId);
  await eraseUserSessions(transaction, context, userId);
  await eraseStudioAndCircle(transaction, userId);
  await erasePages(transaction, await queries.selectOwnedPageIds(transaction, userId));
  await deleteDrive(transaction, userId);
  // Space that the user was given goes back. Space that they gave away stays with its recipients.
  for (const { id, giverId } of await queries.selectReceivedAllocations(transaction, userId)) {
    await reclaimAllocation(context, { userId: giverId, allocationId: id });
  }
  await replaceAvatar(transaction, { userId, avatarId: null });
  await queries.deletePersonalRows(transaction, userId);
}

/** Settles the user's sales, erases their content and keeps an anonymous row for accounting. */
export async function deleteAccount(context, { userId, code }) {
  const { database, clock } = context;
  await consumeEmailCode(context, { email: await findEmailAddress(database, userId), code });

  await database.runTransaction(async (transaction) => {
    // Products before the user, as in a sale. From here on nothing can change the balance.
    await queries.lockSellerProducts(transaction, userId);
    await lockUser(transaction, userId);
    // The services' own transactions join this one, so the deletion happens whole or not at all.
    const transactionContext = { ...context, database: transaction };
    await settleSales(transactionContext, userId);
    await eraseContent(transactionContext, userId);
    await queries.anonymizeUser(transaction, { userId, currentTime: clock.getCurrentTime() });
    for (const { id } of await queries.deleteAuthTokens(transaction, userId)) {
      publishChange(transaction, { userIds: [userId], resource: 'authTokens', id });
    }
  });
}
