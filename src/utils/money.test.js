import { formatMoney, parseMoney } from './money';

test.each([
  ['10', 1000],
  ['10,50', 1050],
  ['10.50', 1050],
  ['10.5', 1050],
  [',99', 99],
  ['10,-', 1000],
  ['€ 10,50', 1050],
  [' 10,50 eur ', 1050],
  ['１０.５０', 1050],
  ['1.200,00', 120_000],
  ['1,200.00', 120_000],
  ['1\u202f200', 120_000],
  ['1’200.50', 120_050],
  ['1.200.000', 120_000_000],
  ['19.99', 1999],
])('reads "%s" as %i cents', (text, amountMinor) => {
  expect(parseMoney(text, 'EUR')).toEqual({ amountMinor });
});

test.each(['1.200', '1,200'])('asks what "%s" means', (text) => {
  expect(parseMoney(text, 'EUR')).toEqual({ errorMessage: 'Do you mean 1200 or 1.20?' });
});

test.each(['', '.', 'ten', '-5', '$10', '1e3', '10 50', '1.200.00', '0.999'])(
  'rejects "%s"',
  (text) => {
    expect(parseMoney(text, 'EUR')).toEqual({
      errorMessage: 'Enter an amount in EUR, like 12.50.',
    });
  }
);

test('reads a currency with no minor unit', () => {
  expect(parseMoney('¥1,200', 'JPY')).toEqual({ amountMinor: 1200 });
});

test('rejects decimals in a currency with no minor unit', () => {
  expect(parseMoney('10.50', 'JPY')).toEqual({ errorMessage: 'JPY has no decimals.' });
});

test.each([
  [124_000, 'EUR', '€1,240.00'],
  [-30_000, 'EUR', '−€300.00'],
  [1200, 'JPY', '¥1,200'],
])('formats %i %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});
