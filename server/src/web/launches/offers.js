import { formatLaunchDate } from '../../formats/launchDates.js';
import { MAX_TICKET_QUANTITY } from '../../modules/orders/eligibility.js';

const BUY_LABELS = { preorder: 'Preorder', ticket: 'Get ticket', service: 'Book' };
const UNAVAILABLE_LABELS = {
  draft: 'Not published yet',
  sold_out: 'Sold out',
  closed: 'Sales closed',
  ended: 'Sales ended',
  cancelled: 'Cancelled',
};

function describeApplication({ application, timeZone }) {
  const { status, paymentDueAt } = application ?? {};
  if (paymentDueAt) {
    const deadline = formatLaunchDate({ date: paymentDueAt, timeZone });
    const note = `You’re accepted. Pay by ${deadline} to keep your seat.`;
    return { step: 'checkout', label: 'Pay for my seat', note, canWithdraw: true };
  }
  if (status === 'pending') {
    return { label: 'Application sent', note: 'We’ll email you the answer.', canWithdraw: true };
  }
  return status === 'rejected' ? { label: 'Not accepted this time' } : null;
}

function describeCampOffer({ availability, application }) {
  const note = application?.status === 'expired' ? 'Your payment deadline has passed.' : null;
  if (availability === 'available') {
    return { step: 'apply', label: 'Apply', note };
  }
  return { label: availability === 'sold_out' ? 'All seats taken' : 'Applications closed', note };
}

/**
 * Returns what the visitor can do on a launch page. Without a `step` or a `url`, the button is
 * disabled.
 *
 * @returns {{ label: string, step?: 'checkout' | 'apply', url?: string, note?: string,
 *   canWithdraw?: boolean, maxQuantity?: number }}
 */
export function describeOffer(page) {
  const { type, availability, seatsLeft } = page;
  if (['draft', 'cancelled'].includes(availability)) {
    return { label: UNAVAILABLE_LABELS[availability] };
  }
  if (page.isSeller) {
    return { label: 'This is your launch' };
  }
  if (page.transferOrderId) {
    const url = `/web/orders/${page.transferOrderId}`;
    return { label: 'Show payment details', url, note: 'Your order is awaiting payment.' };
  }
  if (page.isOwned && ['preorder', 'camp'].includes(type)) {
    return { label: 'Open in your library', url: `/web/library/${page.id}` };
  }
  if (type === 'camp') {
    return describeApplication(page) ?? describeCampOffer(page);
  }
  if (availability !== 'available') {
    return { label: UNAVAILABLE_LABELS[availability] };
  }
  const buyLabel = type === 'ticket' && page.isOwned ? 'Get more tickets' : BUY_LABELS[type];
  return {
    step: 'checkout',
    label: page.hasDatePassed ? 'Buy' : buyLabel,
    maxQuantity: type === 'ticket' ? Math.min(seatsLeft ?? Infinity, MAX_TICKET_QUANTITY) : 1,
  };
}
