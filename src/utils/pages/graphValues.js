/** Returns `{ value }` for a typed number, or `{ errorMessage }`. A comma is a decimal mark. */
export function parseGraphValue(text) {
  const digits = text.replace(/\s/g, '').replace('−', '-');
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(digits)) {
    return { errorMessage: `Type ${digits.replace(',', '')} or ${digits.replace(',', '.')}.` };
  }
  if (!/^-?\d{0,15}([.,]\d*)?$/.test(digits)) {
    return { errorMessage: 'Type a number.' };
  }
  // A sign or a decimal mark on its own is the start of a number.
  return { value: Number(digits.replace(',', '.')) || 0 };
}

/** Returns "950", "12.5" or "1.2k". */
export function formatGraphValue(value) {
  const [divisor, suffix] = [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ].find(([threshold]) => Math.abs(value) >= threshold) ?? [1, ''];
  return `${Number((value / divisor).toFixed(suffix ? 1 : 2))}${suffix}`;
}
