import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useServices } from './ServicesContext';

const AuthContext = createContext(null);

/** Holds the credentials. Renders nothing until the token store has been read. */
export function AuthProvider({ children }) {
  const { tokenStore } = useServices();
  const [credentials, setCredentials] = useState(undefined);

  useEffect(() => {
    // A keychain entry is unreadable after a restore onto another phone; the user signs in again.
    tokenStore.readCredentials().then(setCredentials, () => setCredentials(null));
  }, [tokenStore]);

  const signIn = useCallback(
    async ({ token, user }) => {
      const nextCredentials = {
        token,
        userId: user.id,
        hasCompletedProfile: user.hasCompletedProfile,
      };
      await tokenStore.writeCredentials(nextCredentials);
      setCredentials(nextCredentials);
    },
    [tokenStore]
  );

  // Queues and drafts stay on the device and are sent when the same account signs in again.
  const clearCredentials = useCallback(async () => {
    setCredentials(null);
    await tokenStore.deleteCredentials();
  }, [tokenStore]);

  const value = useMemo(
    () => ({ credentials, signIn, clearCredentials }),
    [credentials, signIn, clearCredentials]
  );
  return credentials === undefined ? null : <AuthContext value={value}>{children}</AuthContext>;
}

export function useAuth() {
  return useContext(AuthContext);
}
