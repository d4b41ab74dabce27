import {
  formatLaunchDay,
  formatLaunchTime,
  formatShortLaunchDay,
} from '../../formats/launchDates.js';
import { formatMoney } from '../../formats/money.js';
import { buildLaunchPath } from '../../modules/products/links.js';
import { sendPage } from '../rendering.js';

const TYPE_LABELS = { preorder: 'Preorder', ticket: 'Ticket', service: 'Service', camp: 'Camp' };
const DATE_PREFIXES = { preorder: 'Out ', service: 'Book by ' };
const MAX_SHORT_TITLE_LENGTH = 28;

function getTitleClass(title) {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'long-title' : '';
}

export function formatProductDay(product) {
  return (DATE_PREFIXES[product.type] ?? '') + formatLaunchDay(product);
}

/** Returns "Ticket · 6 Feb 2031". */
function summarizeProduct(product) {
  const { type, hasDatePassed } = product;
  const day = formatShortLaunchDay(product);
  return type === 'preorder' && hasDatePassed
    ? `Released ${day}`
    : `${TYPE_LABELS[type]} · ${DATE_PREFIXES[type] ?? ''}${day}`;
}

/** Renders a launch, checkout or library page with the styles and helpers that they share. */
export function sendSalesPage(response, templatePath, data) {
  sendPage(response, templatePath, {
    ...data,
    stylesheets: ['assets/audioPlayer.css', 'assets/launches.css', ...(data.stylesheets ?? [])],
    buildLaunchPath,
    formatLaunchTime,
    formatMoney,
    formatProductDay,
    getTitleClass,
    summarizeProduct,
  });
}
