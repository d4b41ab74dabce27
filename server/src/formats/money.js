const formatsByCurrency = new Map();

/** Returns the currency's `formatter`, and the `exponent` of its minor unit. */
function getFormat(currency) {
  if (!formatsByCurrency.has(currency)) {
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    const exponent = formatter.resolvedOptions().maximumFractionDigits;
    formatsByCurrency.set(currency, { formatter, exponent });
  }
  return formatsByCurrency.get(currency);
}

/** Returns "10.50" for 1050 EUR, and "1050" for 1050 JPY. */
export function formatDecimalAmount(amountMinor, currency) {
  const { exponent } = getFormat(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

export function formatMoney(amountMinor, currency) {
  return getFormat(currency).formatter.format(formatDecimalAmount(amountMinor, currency));
}

/** Returns 1050 for "10.5" EUR, and undefined unless `text` is a whole number of minor units. */
export function parseDecimalAmount(text, currency) {
  if (!/^\+?(\d+\.?\d*|\.\d+)$/.test(text)) {
    return undefined;
  }
  // Shifting the exponent in the text avoids the rounding error of a multiplication.
  const amountMinor = Number(`${text}e${getFormat(currency).exponent}`);
  return Number.isSafeInteger(amountMinor) ? amountMinor : undefined;
}

export function sumAmounts(items) {
  return items.reduce((totalMinor, item) => totalMinor + item.amountMinor, 0);
}
