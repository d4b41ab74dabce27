import { randomUUID } from 'node:crypto';
import { assertReviewAccess } from '../../access/reviewLinks.js';
import { ConflictError } from '../../http/errors.js';
import { consumeIpRateLimit } from '../../http/rateLimits.js';
import { announceFeedback, listReviewComments, saveComment } from '../fileComments/service.js';
import { getVersion } from '../files/versions.js';
import { canSendVariant } from '../storedObjects/service.js';
import { getUserSummary } from '../users/service.js';
import * as queries from './queries.js';

// Visitors have no account, so these bound what a leaked link can add.
const MAX_COMMENT_COUNT = 1000;
const MAX_APPROVAL_COUNT = 50;

/** Returns what a link's visitors see: the current version, and the feedback of that link only. */
export async function getReview(context, { token }) {
  const { database } = context;
  const link = await assertReviewAccess(context, { token });
  const [owner, version, comments] = await Promise.all([
    getUserSummary(database, link.file.ownerId),
    getVersion(database, { fileId: link.file.id }),
    listReviewComments(database, link.id),
  ]);
  const canStream = await canSendVariant(context, version, 'stream');
  const approverNames = await queries.selectApproverNames(database, {
    versionId: version.id,
    linkId: link.id,
  });
  return { ...link, owner, version, comments, approverNames, canStream };
}

export async function getReviewContent(context, { token, isDownload }) {
  const { file } = await assertReviewAccess(context, { token, isDownload });
  const { storedObjectId } = await getVersion(context.database, { fileId: file.id });
  return { storedObjectId, fileName: file.name, isDownload };
}

async function consumeFeedbackLimits(context, { ipAddress, count, maxCount }) {
  await consumeIpRateLimit(context, { name: 'review_feedback', ipAddress });
  if (count >= maxCount) {
    throw new ConflictError('review_full', `The review has reached maxCount=${maxCount}`);
  }
}

export async function addGuestComment(context, { review, ipAddress, ...comment }) {
  const count = review.comments.length;
  await consumeFeedbackLimits(context, { ipAddress, count, maxCount: MAX_COMMENT_COUNT });
  await saveComment(context.database, {
    ...comment,
    commentId: randomUUID(),
    file: review.file,
    reviewLinkId: review.id,
    authorName: comment.guestName,
  });
}

/** `versionId` is the version that the guest heard, so a newer one is never approved unheard. */
export async function approveVersion(context, { review, ipAddress, versionId, guestName }) {
  const { file, version } = review;
  const count = version.approverNames.length;
  await consumeFeedbackLimits(context, { ipAddress, count, maxCount: MAX_APPROVAL_COUNT });
  if (versionId !== version.id) {
    throw new ConflictError(
      'version_replaced',
      `versionId=${versionId} is not the current version`
    );
  }
  await context.database.runTransaction(async (transaction) => {
    if (await queries.upsertApproval(transaction, { versionId, linkId: review.id, guestName })) {
      await announceFeedback(transaction, { file, subject: `${guestName} approved` });
    }
  });
}
