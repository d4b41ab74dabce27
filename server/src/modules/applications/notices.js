import { formatLaunchDate } from '../../formats/launchDates.js';
import { formatMoney } from '../../formats/money.js';
import { publishChange } from '../events/service.js';
import { queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { buildLaunchPath } from '../products/links.js';

function describeStatus({ publicUrl }, product, { status, paymentDueAt }) {
  const { title, seller, slug, priceMinor, currency, timeZone } = product;
  if (status === 'accepted') {
    const deadline = formatLaunchDate({ date: paymentDueAt, timeZone });
    // To a visitor who is not signed in, the launch page offers no way to pay.
    const checkoutUrl = `${publicUrl}/web/checkout/${seller.handle}/${slug}`;
    return {
      subject: `You’re accepted to “${title}”`,
      text: `Your seat is reserved. To keep it, pay ${formatMoney(priceMinor, currency)} by ${deadline}.\n\nSign in with this address to pay:\n${checkoutUrl}`,
    };
  }
  if (status === 'rejected') {
    return {
      subject: `Your application to “${title}” wasn’t accepted`,
      text: `${seller.displayName} can’t offer you a seat this time. Thank you for applying.`,
    };
  }
  return {
    subject: `Your seat at “${title}” was released`,
    text: `The payment deadline has passed. You can apply again while there are seats:\n${publicUrl}${buildLaunchPath(product)}`,
  };
}

function publishApplicationChange(executor, { product, application }) {
  publishChange(executor, { userIds: [product.ownerId], resource: 'products', id: product.id });
  publishChange(executor, { userIds: [application.userId], resource: 'library', id: product.id });
}

/** Tells the applicant that the application was accepted, was rejected or has expired. */
export async function notifyApplicant(executor, settings, { product, application }) {
  const { userId } = application;
  const { subject, text } = describeStatus(settings, product, application);
  await queueMail(executor, { userId, subject, text: `${subject}.\n\n${text}` });
  const linkPath = `/studios/${product.seller.handle}/${product.slug}`;
  await notifyUsers(executor, { userIds: [userId], text: subject, linkPath });
  publishApplicationChange(executor, { product, application });
}

/** Tells the organiser that the application was sent or withdrawn. */
export async function notifyOrganiser(executor, { product, application }) {
  const action = application.status === 'withdrawn' ? 'withdrew from' : 'applied to';
  await notifyUsers(executor, {
    userIds: [product.ownerId],
    actorId: application.userId,
    text: `${application.applicant.displayName} ${action} “${product.title}”`,
    linkPath: `/launches/${product.id}/applications`,
  });
  publishApplicationChange(executor, { product, application });
}

export async function notifyOfCancellation(executor, { product, application }) {
  const subject = `“${product.title}” is cancelled`;
  const text = `${subject}, so your application is closed. You haven’t been charged.`;
  await queueMail(executor, { userId: application.userId, subject, text });
  publishApplicationChange(executor, { product, application });
}
