import QRCode from 'qrcode';
import { formatLaunchDate } from '../../formats/launchDates.js';
import { formatMoney } from '../../formats/money.js';
import { buildLibraryUrl } from '../library/service.js';
import { queueMail } from '../mail/service.js';
import { getProduct } from '../products/availability.js';
import { listOrderTickets } from '../tickets/service.js';
import { getOrder } from './orderState.js';

const PIXELS_PER_MODULE = 8;

export async function createQrCodeAttachment(filename, text) {
  const png = await QRCode.toBuffer(text, { scale: PIXELS_PER_MODULE });
  return { filename, content: png.toString('base64'), encoding: 'base64' };
}

function createTicketAttachment({ id, number }) {
  return createQrCodeAttachment(`ticket-${number}.png`, id);
}

function formatOrderSummary({ id, title, quantity, amountMinor, currency, paidAt }, sellerName) {
  return [
    `${title} × ${quantity}`,
    `Total: ${formatMoney(amountMinor, currency)}, including any tax`,
    `Sold by: ${sellerName}`,
    `Date: ${formatLaunchDate({ date: paidAt, timeZone: 'UTC' })}`,
    `Order: ${id}`,
  ].join('\n');
}

function formatDelivery(product) {
  if (product.isEvent) {
    const lines = [
      formatLaunchDate(product),
      product.venue,
      'Show the attached QR code at the door.',
    ];
    return lines.filter(Boolean).join('\n');
  }
  if (product.type === 'service') {
    return `${product.seller.displayName} will be in touch to arrange it.`;
  }
  return product.hasDatePassed
    ? 'It’s yours to play and download.'
    : `It unlocks on ${formatLaunchDate(product)}. We’ll email you then.`;
}

export async function sendReceipt({ database, clock, settings }, { orderId }) {
  const order = await getOrder(database, orderId);
  const { buyerId: userId, productId, title } = order;
  const subject = `Your receipt for “${title}”`;
  if (order.packId) {
    await queueMail(database, { userId, subject, text: formatOrderSummary(order, 'Roomtone') });
    return;
  }
  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  const sellerName = product.seller.displayName;
  const tickets = await listOrderTickets(database, orderId);
  await queueMail(database, {
    userId,
    subject: order.amountMinor > 0 ? subject : `${sellerName} put you on the list for “${title}”`,
    text: [
      formatOrderSummary(order, sellerName),
      formatDelivery(product),
      `Open it in your library:\n${buildLibraryUrl(settings, productId)}`,
    ].join('\n\n'),
    attachments: await Promise.all(tickets.map(createTicketAttachment)),
  });
}
