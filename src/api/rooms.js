import { useApiMutation } from './requests';
import { useCompleteList } from './useCompleteList';

export function useRooms() {
  return useCompleteList({
    queryKey: ['rooms'],
    meta: { resources: ['sessions'] },
    path: '/rooms',
  });
}

/** Lists what blocks the user's rooms in a range of Dates. A null range disables the query. */
export function useRoomBookings(range) {
  const query = { startAt: range?.startAt.toISOString(), endAt: range?.endAt.toISOString() };
  return useCompleteList({
    queryKey: ['sessions', 'roomBookings', query],
    path: '/room-bookings',
    params: { query },
    enabled: range !== null,
  });
}

export function useCreateRoom() {
  return useApiMutation((api, name) => api.post('/rooms', { body: { name } }), {
    invalidates: ['rooms'],
  });
}

export function useUpdateRoom() {
  return useApiMutation(
    (api, { id, ...body }) => api.patch('/rooms/{id}', { params: { path: { id } }, body }),
    { invalidates: ['rooms', 'sessions'] }
  );
}
