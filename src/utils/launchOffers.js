import { MAX_TICKET_QUANTITY, PRODUCT_TYPES } from '../constants/productTypes';
import { formatLongDay, formatTime } from './dates';

const UNAVAILABLE_LABELS = { sold_out: 'Sold out', closed: 'Sales closed', ended: 'Sales ended' };

function describeCampOffer({ availability, application }) {
  const { status, paymentDueAt } = application ?? {};
  if (paymentDueAt) {
    return {
      step: 'checkout',
      label: PRODUCT_TYPES.camp.buyLabel,
      note: `You’re accepted. Pay by ${formatLongDay(paymentDueAt)}, ${formatTime(paymentDueAt)} to keep your seat.`,
      canWithdraw: true,
    };
  }
  if (status === 'pending') {
    return { label: 'Application sent', note: 'We’ll email you the answer.', canWithdraw: true };
  }
  if (status === 'rejected') {
    return { label: 'Not accepted this time' };
  }
  const note = status === 'expired' ? 'Your payment deadline has passed.' : null;
  return availability === 'available'
    ? { step: 'apply', label: 'Apply', note }
    : { label: availability === 'sold_out' ? 'All seats taken' : 'Applications closed', note };
}

/**
 * Returns what the user can do on a launch page. Without a `step`, `label` is a status.
 *
 * @returns {{ label: string, step?: 'checkout' | 'apply' | 'manage' | 'open' | 'transfer',
 *   note?: string, canWithdraw?: boolean, maxQuantity?: number }}
 */
export function describeOffer(page) {
  if (page.isSeller) {
    return { step: 'manage', label: 'Manage this launch' };
  }
  if (page.availability === 'cancelled') {
    return { label: 'Cancelled' };
  }
  if (page.transferOrderId) {
    return {
      step: 'transfer',
      label: 'Show payment details',
      note: 'Your order is awaiting payment.',
    };
  }
  const canBuyAgain =
    ['ticket', 'service'].includes(page.type) && page.availability === 'available';
  if (page.isOwned && !canBuyAgain) {
    return { step: 'open', label: 'Open in your library' };
  }
  if (page.type === 'camp') {
    return describeCampOffer(page);
  }
  if (page.availability !== 'available') {
    return { label: UNAVAILABLE_LABELS[page.availability] };
  }
  const hasTicket = page.type === 'ticket' && page.isOwned;
  const buyLabel = hasTicket ? 'Get more tickets' : PRODUCT_TYPES[page.type].buyLabel;
  const maxTicketCount = Math.min(page.seatsLeft ?? Infinity, MAX_TICKET_QUANTITY);
  return {
    step: 'checkout',
    label: page.hasDatePassed ? 'Buy' : buyLabel,
    maxQuantity: page.type === 'ticket' ? maxTicketCount : 1,
  };
}
