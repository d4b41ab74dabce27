import { listCalendarEntries } from './calendarEntries';
import { filterTemplates } from './sessionTemplates';
import { formatTimeRange, getCountdown, getDefaultStart } from './sessionTimes';

const getLocalInstant = (text) => new Date(`2031-03-${text}`).toISOString();

describe('listCalendarEntries', () => {
  const listDays = (item) =>
    listCalendarEntries([item], { startDate: '2031-03-02', endDate: '2031-03-04' }).map(
      (entry) => entry.day
    );

  test.each([
    ['an overnight session on both days', '02T22:00', '03T02:00', ['2031-03-02', '2031-03-03']],
    ['a session that ends at midnight once', '02T22:00', '03T00:00', ['2031-03-02']],
    [
      'only the days inside the range',
      '01T10:00',
      '09T10:00',
      ['2031-03-02', '2031-03-03', '2031-03-04'],
    ],
  ])('lists %s', (_description, start, end, expectedDays) => {
    expect(listDays({ startAt: getLocalInstant(start), endAt: getLocalInstant(end) })).toEqual(
      expectedDays
    );
  });
});

test.each(['cowrite', 'co-write', ' WRITE co '])(
  'filterTemplates finds Co-write by "%s"',
  (query) => {
    const templates = [
      { name: 'Co-write', category: 'Writing', description: 'A song' },
      { name: 'Foley', category: 'Film', description: 'Footsteps' },
    ];

    expect(filterTemplates(templates, { category: 'All', query })).toEqual([templates[0]]);
  }
);

test('formatTimeRange names the day of an overnight end', () => {
  const range = { startAt: getLocalInstant('02T22:00'), endAt: getLocalInstant('03T02:00') };

  expect(formatTimeRange(range)).toBe('22:00–02:00 (3 Mar)');
});

test('getDefaultStart takes the next full hour once the morning has passed', () => {
  expect(getDefaultStart('2031-03-02', new Date('2031-03-02T14:20'))).toEqual(
    new Date('2031-03-02T15:00')
  );
});

test.each([
  [59_000, { isOvertime: false, displayMs: 1000 }],
  [60_000, { isOvertime: true, displayMs: 0 }],
  [63_000, { isOvertime: true, displayMs: 3000 }],
])('getCountdown at %i ms of a minute is %o', (serverTimeMs, expected) => {
  expect(getCountdown({ startAt: 0, endAt: 60_000 }, serverTimeMs)).toMatchObject(expected);
});
