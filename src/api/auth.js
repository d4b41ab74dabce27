import { useMemo } from 'react';
import { useAuth } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import { createApiClient } from '../services/http/apiClient';

export function useAnonymousApi() {
  const { apiUrl, fetch } = useServices();
  return useMemo(() => createApiClient({ apiUrl, fetch }), [apiUrl, fetch]);
}

export function useSendEmailCode() {
  const api = useAnonymousApi();
  return (email) => api.post('/auth/code', { body: { email } });
}

export function useSignInWithCode() {
  const api = useAnonymousApi();
  const { deviceName } = useServices();
  const { signIn } = useAuth();
  return async ({ email, code }) =>
    signIn(await api.post('/auth/verify', { body: { email, code, deviceName } }));
}
