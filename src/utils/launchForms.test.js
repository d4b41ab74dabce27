import { convertToLaunchValues, convertToProductFields, parseSeatCount } from './launchForms';

test.each([
  ['', null],
  [' 80 ', 80],
  ['1.200', 1200],
  ['1.5', NaN],
])('reads the seats "%s" as %s', (text, expected) => {
  expect(parseSeatCount(text)).toBe(expected);
});

test('keeps the time zone of a launch whose date was not edited', () => {
  const product = { type: 'ticket', currency: 'EUR', priceMinor: 1000, date: '2031-03-01T19:00Z' };
  const values = convertToLaunchValues(product);

  const fields = convertToProductFields({ ...values, venue: 'Hall 2' }, values);

  expect(fields).not.toHaveProperty('timeZone');
});
