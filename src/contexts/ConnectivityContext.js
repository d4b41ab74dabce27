import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createConnectivityStore, selectIsOnline } from '../services/sync/connectivity';
import { useServices } from './ServicesContext';

const ConnectivityContext = createContext(null);

export function ConnectivityProvider({ children }) {
  const { networkMonitor } = useServices();
  const [store] = useState(createConnectivityStore);
  useEffect(
    () => networkMonitor.subscribe((hasNetwork) => store.setState({ hasNetwork })),
    [networkMonitor, store]
  );
  return <ConnectivityContext value={store}>{children}</ConnectivityContext>;
}

export function useConnectivityStore() {
  return useContext(ConnectivityContext);
}

export function useIsOnline() {
  return useStore(useConnectivityStore(), selectIsOnline);
}
