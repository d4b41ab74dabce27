import { useAccount } from '../contexts/AccountContext';
import { useAuth } from '../contexts/AuthContext';
import { useMedia } from '../contexts/MediaProviders';

const REVOCATION_TIMEOUT_MS = 3000;

/** Returns a function that erases everything of the account from this device and signs out. */
export function useSignOut() {
  const account = useAccount();
  const { eraseDeviceFiles } = useMedia();
  const { clearCredentials } = useAuth();

  return async () => {
    await eraseDeviceFiles();
    await account.storage.eraseAndClose();
    account.close();
    // Offline, the token is only deleted here. Another device can still revoke it.
    await Promise.allSettled([
      account.api.post('/auth/sign-out', { timeoutMs: REVOCATION_TIMEOUT_MS }),
    ]);
    await clearCredentials();
  };
}
