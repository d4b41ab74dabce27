import NetInfo from '@react-native-community/netinfo';

/**
 * @typedef {object} NetworkMonitor
 * @property {(listener: (hasNetwork: boolean) => void) => () => void} subscribe
 */

/** @returns {NetworkMonitor} */
export function createNetworkMonitor() {
  // The library's own reachability test would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
