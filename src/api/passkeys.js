import { useServices } from '../contexts/ServicesContext';
import { useApiList, useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['passkeys'] };

/** Registers when `api` has a token, and signs in otherwise. Resolves to null when cancelled. */
export async function runPasskeyCeremony(api, { requestCredential, deviceName }) {
  const credential = await requestCredential(await api.post('/auth/passkey/begin', { body: {} }));
  return credential && api.post('/auth/passkey/finish', { body: { credential, deviceName } });
}

export function usePasskeys() {
  return useApiList({ queryKey: ['passkeys'], path: '/auth/passkeys' });
}

export function useRegisterPasskey() {
  const { passkeyClient, deviceName } = useServices();
  return useApiMutation(
    (api) =>
      runPasskeyCeremony(api, { requestCredential: passkeyClient.createCredential, deviceName }),
    MUTATION_OPTIONS
  );
}

export function useDeletePasskey() {
  return useApiMutation(
    (api, id) => api.delete('/auth/passkeys/{id}', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}
