import { getDeviceTimeZone } from '../utils/dates';
import { useApiMutation, useApiQuery } from './requests';
import { useCompleteList } from './useCompleteList';

const FEED_MUTATION_OPTIONS = { invalidates: ['calendarFeed'] };

export function useCalendarItems({ startDate, endDate }) {
  const query = { startDate, endDate, timeZone: getDeviceTimeZone() };
  return useCompleteList({
    queryKey: ['calendar', query],
    meta: { resources: ['sessions', 'pages', 'products'] },
    path: '/calendar',
    params: { query },
  });
}

export function useCalendarFeed() {
  return useApiQuery({ queryKey: ['calendarFeed'], path: '/calendar/feed' });
}

export function useCreateCalendarFeed() {
  return useApiMutation((api) => api.post('/calendar/feed'), FEED_MUTATION_OPTIONS);
}

export function useRevokeCalendarFeed() {
  return useApiMutation((api) => api.delete('/calendar/feed'), FEED_MUTATION_OPTIONS);
}
