import { useMemo } from 'react';
import { useAuth } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import { createApiClient } from '../services/http/apiClient';
import { runPasskeyCeremony } from './passkeys';
import { useApiList, useApiMutation } from './requests';

export function useAnonymousApi() {
  const { apiUrl, fetch } = useServices();
  return useMemo(() => createApiClient({ apiUrl, fetch }), [apiUrl, fetch]);
}

export function useSendEmailCode() {
  const api = useAnonymousApi();
  return (email) => api.post('/auth/code', { body: { email } });
}

export function useSignInWithPasskey() {
  const api = useAnonymousApi();
  const { passkeyClient, deviceName } = useServices();
  const { signIn } = useAuth();
  return async () => {
    const result = await runPasskeyCeremony(api, {
      requestCredential: passkeyClient.getCredential,
      deviceName,
    });
    if (result) {
      await signIn(result);
    }
  };
}

export function useSignInWithCode() {
  const api = useAnonymousApi();
  const { deviceName } = useServices();
  const { signIn } = useAuth();
  return async ({ email, code }) =>
    signIn(await api.post('/auth/verify', { body: { email, code, deviceName } }));
}

export function useAuthTokens() {
  return useApiList({ queryKey: ['authTokens'], path: '/auth/tokens' });
}

export function useRevokeAuthToken() {
  return useApiMutation(
    (api, id) => api.delete('/auth/tokens/{id}', { params: { path: { id } } }),
    { invalidates: ['authTokens'] }
  );
}
