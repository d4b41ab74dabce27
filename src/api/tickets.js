import { SEARCH_QUERY_OPTIONS, useApiList, useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['products'] };

export function useTickets(id, query) {
  return useApiList({
    ...(query !== '' && SEARCH_QUERY_OPTIONS),
    queryKey: ['products', id, 'tickets', query],
    path: '/products/{id}/tickets',
    params: { path: { id }, query: { query } },
  });
}

export function useAddGuest(id) {
  return useApiMutation(
    (api, body) => api.post('/products/{id}/tickets', { params: { path: { id } }, body }),
    MUTATION_OPTIONS
  );
}

/** It waits for no refetch, so the door gets its answer at once. The change event updates the lists. */
export function useCheckInTicket(id) {
  return useApiMutation((api, code) =>
    api.post('/products/{id}/check-ins', { params: { path: { id } }, body: { code } })
  );
}

export function useUndoCheckIn(id) {
  return useApiMutation(
    (api, ticketId) =>
      api.delete('/products/{id}/check-ins/{ticketId}', { params: { path: { id, ticketId } } }),
    MUTATION_OPTIONS
  );
}
