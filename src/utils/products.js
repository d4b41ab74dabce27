import { PRODUCT_TYPES } from '../constants/productTypes';
import { formatCount } from './text';

/** A preorder stays on sale after its date, as a release. */
export function getProductTypeLabel({ type, hasDatePassed }) {
  return type === 'preorder' && hasDatePassed ? 'Release' : PRODUCT_TYPES[type].label;
}

/** Returns "28 of 40 tickets" or "1 sale". */
export function formatSoldCount({ type, soldCount, seats }) {
  const { soldUnit } = PRODUCT_TYPES[type];
  return seats
    ? `${soldCount} of ${formatCount(seats, soldUnit)}`
    : formatCount(soldCount, soldUnit);
}

export function formatOrderTitle({ title, quantity }) {
  return quantity > 1 ? `${title} ×\u00A0${quantity}` : title;
}
