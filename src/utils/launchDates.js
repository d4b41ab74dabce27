import { PRODUCT_TYPES } from '../constants/productTypes';
import { getDeviceTimeZone, parseDate } from './dates';

const formattersByOptions = new Map();

/** On Android, Hermes takes milliseconds to create a formatter, which is too slow for list rows. */
function getFormatter(options) {
  const key = JSON.stringify(options);
  if (!formattersByOptions.has(key)) {
    formattersByOptions.set(key, new Intl.DateTimeFormat('en-GB', options));
  }
  return formattersByOptions.get(key);
}

/** Returns "Berlin time" for Europe/Berlin. */
export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

/** A launch is shown in its own time zone, unless the phone's zone database lacks that name. */
function getDisplayTimeZone({ timeZone }) {
  try {
    getFormatter({ timeZone });
    return timeZone;
  } catch {
    return getDeviceTimeZone();
  }
}

function formatInLaunchZone(product, options) {
  const timeZone = getDisplayTimeZone(product);
  return getFormatter({ ...options, timeZone }).format(parseDate(product.date));
}

function formatLaunchDay(product, options) {
  const isThisYear = parseDate(product.date).getFullYear() === new Date().getFullYear();
  const year = isThisYear ? undefined : 'numeric';
  const day = formatInLaunchZone(product, { ...options, day: 'numeric', year });
  return PRODUCT_TYPES[product.type].datePrefix + day;
}

/** Returns "6 Feb" or "Out 6 Feb". */
export function formatShortLaunchDay(product) {
  return formatLaunchDay(product, { month: 'short' });
}

export function formatLongLaunchDay(product) {
  return formatLaunchDay(product, { weekday: 'long', month: 'long' });
}

/** Returns "20:00, Berlin time". */
export function formatLaunchTime(product) {
  const time = formatInLaunchZone(product, { hour: '2-digit', minute: '2-digit' });
  return `${time}, ${formatTimeZone(getDisplayTimeZone(product))}`;
}
