import { assertCanManageProduct } from '../../access/products.js';
import { addJob } from '../../database/jobs.js';
import { formatLaunchDate } from '../../formats/launchDates.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { listFollowerIds, notifyFollowers } from '../follows/service.js';
import { getProduct, runWithProductLock } from './availability.js';
import { buildLaunchPath } from './links.js';
import { markAnnounced } from './queries.js';

const ANNOUNCEMENT_LIMIT = { name: 'announcements', maxCount: 20, windowSeconds: 86_400 };

/** Mails and notifies everyone who has the product, after the transaction commits. */
export function queueBuyerNotice(executor, { productId, subject, text }) {
  return addJob(executor, 'notifyBuyers', { productId, subject, text });
}

/** Tells the seller's followers about a live launch, once. */
export function announceLaunch(context, { productId }) {
  const { settings } = context;
  return runWithProductLock(context, productId, async (transaction, { product }) => {
    const { seller, slug, title, status, isPublic } = product;
    if (status === 'live' && isPublic && (await markAnnounced(transaction, productId))) {
      await notifyFollowers(transaction, settings, {
        author: seller,
        userIds: await listFollowerIds(transaction, { followeeId: seller.id }),
        subject: `${seller.displayName} launched “${title}”`,
        linkPath: `/studios/${seller.handle}/${slug}`,
        linkText: `See it:\n${settings.publicUrl}${buildLaunchPath(product)}`,
      });
    }
  });
}

export async function announceScheduleChange(executor, { previousProduct, product }) {
  const changedFields = [
    product.date.getTime() !== previousProduct.date.getTime() && 'date',
    product.venue !== previousProduct.venue && 'venue',
  ].filter(Boolean);
  if (changedFields.length === 0 || product.soldCount === 0) {
    return;
  }
  const subject = `“${product.title}” has a new ${changedFields.join(' and ')}`;
  const text = `${subject}.\n\n${formatLaunchDate(product)}\n${product.venue}`.trim();
  await queueBuyerNotice(executor, { productId: product.id, subject, text });
}

export async function sendAnnouncement(context, { userId, productId, message }) {
  const { database, clock } = context;
  await assertCanManageProduct(database, { userId, productId });
  await consumeRateLimit(context, ANNOUNCEMENT_LIMIT, userId);
  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  await queueBuyerNotice(database, {
    productId,
    subject: `${product.seller.displayName} emailed you about “${product.title}”`,
    text: message.trim(),
  });
}
