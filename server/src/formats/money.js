const formattersByCurrency = new Map();

function getFormatter(currency) {
  if (!formattersByCurrency.has(currency)) {
    formattersByCurrency.set(
      currency,
      new Intl.NumberFormat('en', { style: 'currency', currency })
    );
  }
  return formattersByCurrency.get(currency);
}

function getExponent(currency) {
  return getFormatter(currency).resolvedOptions().maximumFractionDigits;
}

/** Returns "10.50" for 1050 EUR, and "1050" for 1050 JPY. */
export function formatDecimalAmount(amountMinor, currency) {
  const exponent = getExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

export function formatMoney(amountMinor, currency) {
  return getFormatter(currency).format(formatDecimalAmount(amountMinor, currency));
}

/** Returns 1050 for "10.5" EUR, and undefined unless `text` is a whole number of minor units. */
export function parseDecimalAmount(text, currency) {
  if (!/^\+?(\d+\.?\d*|\.\d+)$/.test(text)) {
    return undefined;
  }
  // Shifting the exponent in the text avoids the rounding error of a multiplication.
  const amountMinor = Number(`${text}e${getExponent(currency)}`);
  return Number.isSafeInteger(amountMinor) ? amountMinor : undefined;
}

export function sumAmounts(items) {
  return items.reduce((totalMinor, item) => totalMinor + item.amountMinor, 0);
}
