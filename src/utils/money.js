const formattersByCurrency = new Map();

// Digits, or groups of three with one separator throughout. Then an optional fraction.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}|[-–]+))?$/;
// Either a thousand and two hundred, or one and a fifth with a digit too many.
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;

function getFormatter(currency) {
  if (!formattersByCurrency.has(currency)) {
    formattersByCurrency.set(
      currency,
      new Intl.NumberFormat('en', { style: 'currency', currency })
    );
  }
  return formattersByCurrency.get(currency);
}

/** Returns the number of digits of the currency's minor unit: 2 for EUR, 0 for JPY. */
function getExponent(currency) {
  return (
    getFormatter(currency)
      .format(0)
      .match(/\.(0+)/)?.[1].length ?? 0
  );
}

/** Returns "€1,240.00" or "−€300.00". */
export function formatMoney(amountMinor, currency) {
  const text = getFormatter(currency).format(Math.abs(amountMinor) / 10 ** getExponent(currency));
  return amountMinor < 0 ? `−${text}` : text;
}

/** Returns "10.50", which parseMoney reads back. */
export function formatMoneyInput(amountMinor, currency) {
  const exponent = getExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

function removeCurrency(text, currency) {
  const symbol = getFormatter(currency)
    .format(0)
    .replace(/[\d.\s]/g, '');
  const normalizedText = text.normalize('NFKC').toUpperCase().replaceAll('’', "'");
  return normalizedText.replace(currency, '').replace(symbol, '').trim();
}

/**
 * Reads an amount as people type it: "10,50", "€ 10.50" or "1.200,00".
 *
 * @returns {{ amountMinor: number } | { errorMessage: string }}
 */
export function parseMoney(text, currency) {
  const exponent = getExponent(currency);
  const amountText = removeCurrency(text, currency);
  const [, head, tail] = amountText.match(AMBIGUOUS_PATTERN) ?? [];
  if (head && exponent > 0) {
    return { errorMessage: `Do you mean ${head}${tail} or ${head}.${tail.slice(0, exponent)}?` };
  }

  const [, whole, groupSeparator, decimalSeparator, fraction = ''] =
    amountText.match(AMOUNT_PATTERN) ?? [];
  const hasSeparatorConflict = groupSeparator && groupSeparator === decimalSeparator;
  if (whole === undefined || hasSeparatorConflict || !/\d/.test(amountText)) {
    const example = formatMoneyInput(1250, currency);
    return { errorMessage: `Enter an amount in ${currency}, like ${example}.` };
  }
  const fractionDigits = fraction.replace(/[-–0]+$/, '');
  if (fractionDigits.length > exponent) {
    return { errorMessage: `${currency} has no decimals.` };
  }
  return { amountMinor: Number(whole.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0')) };
}
