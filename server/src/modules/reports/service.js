import { assertCanReportMessage } from '../../access/messages.js';
import { assertCanViewProductMedia } from '../../access/products.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { notifyUsers } from '../notifications/service.js';
import { getProduct } from '../products/availability.js';
import { setProductTakedown } from '../products/takedowns.js';
import { setStudioTakedown } from '../studios/service.js';
import { getProfileByHandle, getUserSummary } from '../users/service.js';
import * as queries from './queries.js';

const REPORT_LIMIT = { name: 'reports', maxCount: 50, windowSeconds: 86_400 };

/** Returns the id of the user who answers for a subject that `userId` can see. */
async function getReportedUserId({ database, clock }, { userId, subjectType, subjectId }) {
  if (subjectType === 'message') {
    return (await assertCanReportMessage(database, { userId, messageId: subjectId })).fromId;
  }
  if (subjectType === 'product') {
    const lookup = { userId, productId: subjectId, currentTime: clock.getCurrentTime() };
    await assertCanViewProductMedia(database, lookup);
    return (await getProduct(database, lookup)).ownerId;
  }
  return (await getUserSummary(database, subjectId)).id;
}

export async function createReport(context, report) {
  const reportedUserId = await getReportedUserId(context, report);
  await consumeRateLimit(context, REPORT_LIMIT, report.userId);
  return queries.insertReport(context.database, { ...report, reportedUserId });
}

/** Takes down or restores a studio page, or with `slug` a launch page, and tells its owner. */
export async function setPageTakedown({ database, clock }, { handle, slug, isTakenDown }) {
  const { id: ownerId } = await getProfileByHandle(database, handle);
  const takenDownAt = isTakenDown ? clock.getCurrentTime() : null;
  const outcome = isTakenDown ? 'was taken down after a report' : 'is public again';
  await database.runTransaction(async (transaction) => {
    const notifyOwner = (subject, linkPath) =>
      notifyUsers(transaction, { userIds: [ownerId], text: `${subject} ${outcome}`, linkPath });
    if (slug) {
      const product = await setProductTakedown(transaction, { ownerId, slug, takenDownAt });
      await notifyOwner(`The page of “${product.title}”`, `/launches/${product.id}`);
    } else {
      await setStudioTakedown(transaction, { ownerId, takenDownAt });
      await notifyOwner('Your studio page', '/my-studio?segment=page');
    }
  });
}
