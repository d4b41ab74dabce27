import { getDeviceTimeZone } from '../utils/dates';
import { useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['wallet'] };

export function useWallet() {
  return useApiQuery({
    queryKey: ['wallet'],
    path: '/wallet',
    params: { query: { timeZone: getDeviceTimeZone() } },
    meta: { resources: ['products'] },
  });
}

/** @param {{ type?: 'sale' | 'refund' | 'payout', limit?: number }} query */
export function useWalletEntries(query) {
  return useApiList({
    queryKey: ['wallet', 'entries', query],
    path: '/wallet/entries',
    params: { query },
  });
}

export function usePayoutAccount() {
  return useApiQuery({ queryKey: ['wallet', 'payoutAccount'], path: '/payout-account' });
}

export function useSetPayoutAccount() {
  return useApiMutation((api, body) => api.put('/payout-account', { body }), MUTATION_OPTIONS);
}

export function useVerifyPayoutAccount() {
  return useApiMutation(
    (api, body) => api.post('/payout-account/verify', { body }),
    MUTATION_OPTIONS
  );
}

export function useRequestPayout() {
  return useApiMutation((api, body) => api.post('/payouts', { body }), MUTATION_OPTIONS);
}
