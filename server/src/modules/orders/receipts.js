import { formatLaunchDate, formatLaunchDay } from '../../formats/launchDates.js';
import { formatMoney } from '../../formats/money.js';
import { buildLibraryUrl, renderCalendarFile } from '../library/service.js';
import { queueMail } from '../mail/service.js';
import { getProduct } from '../products/availability.js';
import { listOrderTickets } from '../tickets/service.js';
import { createAttachment, createQrCodeAttachment } from './attachments.js';
import { getOrder } from './orderState.js';

function formatReceipt(order, { sellerName, timeZone }) {
  const { id, title, quantity, amountMinor, currency, paidAt } = order;
  return [
    'Receipt',
    `${title} × ${quantity}`,
    `Total: ${formatMoney(amountMinor, currency)}, including any tax`,
    `Sold by: ${sellerName}`,
    `Paid on: ${formatLaunchDay({ date: paidAt, timeZone })}`,
    `Order: ${id}`,
  ].join('\n');
}

function formatDelivery(product, { quantity }) {
  const { title, seller, venue } = product;
  if (product.isEvent) {
    const admissionText =
      quantity > 1
        ? `Show the ${quantity} attached QR codes at the door. Each admits one person.`
        : 'Show the attached QR code at the door.';
    const scheduleText = `${formatLaunchDate(product)}\n${venue}`.trim();
    return `You’re going to “${title}”.\n\n${scheduleText}\n\n${admissionText}`;
  }
  if (product.type === 'service') {
    return `You’ve booked “${title}”. ${seller.displayName} will be in touch to arrange it.`;
  }
  return product.hasDatePassed
    ? `“${title}” is yours to play and download.`
    : `“${title}” unlocks on ${formatLaunchDate(product)}. We’ll email you then.`;
}

async function createEventAttachments({ database, settings }, { order, product }) {
  const tickets = await listOrderTickets(database, order.id);
  return Promise.all([
    ...tickets.map(({ id, number }) => createQrCodeAttachment(`ticket-${number}.png`, id)),
    createAttachment('event.ics', renderCalendarFile(settings, product)),
  ]);
}

export async function sendReceipt(context, { orderId }) {
  const { database, clock, settings } = context;
  const order = await getOrder(database, orderId);
  const { buyerId: userId, productId, title } = order;
  const subject = `Your receipt for “${title}”`;
  if (order.packId) {
    const text = formatReceipt(order, { sellerName: 'Roomtone', timeZone: 'UTC' });
    await queueMail(database, { userId, subject, text });
    return;
  }

  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  const sellerName = product.seller.displayName;
  const isComplimentary = order.amountMinor === 0;
  const paragraphs = [
    formatDelivery(product, order),
    `Open it in your library:\n${buildLibraryUrl(settings, productId)}`,
    !isComplimentary && formatReceipt(order, { sellerName, timeZone: product.timeZone }),
  ];
  await queueMail(database, {
    userId,
    subject: isComplimentary ? `${sellerName} put you on the list for “${title}”` : subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: product.isEvent ? await createEventAttachments(context, { order, product }) : [],
  });
}
