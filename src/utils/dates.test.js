import { formatDay, formatDuration, formatRelativeTime } from './dates';

const FRIDAY_NOON = new Date(2031, 2, 7, 12);

test.each([
  ['2031-03-08', 'Tomorrow'],
  ['2031-06-01', '1 Jun'],
  ['2032-06-01', '1 Jun 2032'],
])('names the day %s as %s', (date, expected) => {
  expect(formatDay(date, FRIDAY_NOON)).toBe(expected);
});

test.each([
  [new Date(2031, 2, 7, 11, 48), '12 min ago'],
  [new Date(2031, 2, 7, 9, 30), '2 h ago'],
  [new Date(2031, 2, 4), 'Tuesday'],
  [new Date(2031, 1, 4), '4 Feb'],
])('describes %s as %s', (date, expected) => {
  expect(formatRelativeTime(date, FRIDAY_NOON)).toBe(expected);
});

test.each([
  [42_900, '0:42'],
  [3_848_000, '1:04:08'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
