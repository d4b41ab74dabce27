import { getDeviceTimeZone } from './dates';
import { formatLaunchTime } from './launchDates';

const date = '2031-02-06T19:00:00Z';

test('shows a launch in its own time zone', () => {
  expect(formatLaunchTime({ date, timeZone: 'Europe/Berlin' })).toBe('20:00, Berlin time');
});

test('shows a launch in the device time zone when its own is unknown to the device', () => {
  const expectedText = formatLaunchTime({ date, timeZone: getDeviceTimeZone() });

  expect(formatLaunchTime({ date, timeZone: 'Europe/Unknown' })).toBe(expectedText);
});
