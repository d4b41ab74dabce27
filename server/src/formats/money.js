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

/** Returns "10.50" for 1050 EUR, and "1050" for 1050 JPY. */
export function formatDecimalAmount(amountMinor, currency) {
  const exponent = getFormatter(currency).resolvedOptions().maximumFractionDigits;
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

export function formatMoney(amountMinor, currency) {
  return getFormatter(currency).format(formatDecimalAmount(amountMinor, currency));
}
