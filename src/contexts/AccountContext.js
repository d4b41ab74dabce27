import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';
import { openAccount } from '../services/openAccount';
import { useAuth } from './AuthContext';
import { useConnectivityStore } from './ConnectivityContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useOpenedResource } from './useOpenedResource';

const AccountContext = createContext(null);

export function AccountProvider({ children }) {
  const services = useServices();
  const connectivity = useConnectivityStore();
  const { credentials, clearCredentials } = useAuth();
  const { showToast } = useToast();

  const openCurrentAccount = useCallback(() => {
    const onUnauthorized = () => {
      clearCredentials();
      showToast('You were signed out. Sign in again to send anything that’s waiting.');
    };
    return openAccount({ services, connectivity, credentials, onUnauthorized });
  }, [services, connectivity, credentials, clearCredentials, showToast]);
  const account = useOpenedResource(openCurrentAccount);

  return (
    account && (
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    )
  );
}

/** @returns {Awaited<ReturnType<typeof openAccount>>} */
export function useAccount() {
  return useContext(AccountContext);
}
