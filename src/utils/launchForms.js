import { PRODUCT_TYPES } from '../constants/productTypes';
import { formatIsoDate, formatTime, getDeviceTimeZone, parseDate } from './dates';
import { formatMoneyInput, parseMoney } from './money';

const DEFAULT_PAYMENT_WINDOW_DAYS = 7;

/** Returns the form values for a product, a Camp template's fields, or only a type and a title. */
export function convertToLaunchValues(fields) {
  const {
    type,
    currency,
    title = '',
    venue = '',
    description = '',
    priceMinor,
    date,
    seats,
  } = fields;
  return {
    title,
    currency,
    venue,
    description,
    price: priceMinor ? formatMoneyInput(priceMinor, currency) : '',
    day: date ? formatIsoDate(date) : null,
    time: date ? formatTime(date) : PRODUCT_TYPES[type].defaultTime,
    seats: seats ? String(seats) : '',
    paymentWindowDays: fields.paymentWindowDays ?? DEFAULT_PAYMENT_WINDOW_DAYS,
  };
}

/** Returns null for no limit, and NaN for text that is not a count. */
export function parseSeatCount(text) {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[.,\s](?=\d{3}\b)/g, '');
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** An untouched date is left out, so that an edit made abroad keeps the launch's time zone. */
export function convertToProductFields(values, initialValues) {
  const { title, price, currency, day, time, venue, description, seats, paymentWindowDays } =
    values;
  const isDateChanged = day !== initialValues.day || time !== initialValues.time;
  return {
    title,
    venue,
    description,
    paymentWindowDays,
    priceMinor: parseMoney(price, currency).amountMinor,
    seats: parseSeatCount(seats),
    ...(isDateChanged && {
      date: parseDate(`${day}T${time}`).toISOString(),
      timeZone: getDeviceTimeZone(),
    }),
  };
}
