import { createStore } from 'zustand';

/** The app is online when the device has a network and the last request reached the server. */
export function createConnectivityStore() {
  return createStore(() => ({ hasNetwork: true, isServerReachable: true }));
}

export function selectIsOnline({ hasNetwork, isServerReachable }) {
  return hasNetwork && isServerReachable;
}
