import { AppState } from 'react-native';
import { createApiClient } from './http/apiClient';
import { createAccountStorage } from './storage/accountStorage';
import { createPersistedQueryClient } from './storage/queryCache';
import { createChangeStream } from './sync/changeStream';
import { createPersistentQueue } from './sync/persistentQueue';

/** Starts everything that belongs to one signed-in account. `close` stops it and erases nothing. */
export async function openAccount({ services, connectivity, credentials, onUnauthorized }) {
  const { userId, token } = credentials;
  let isClosed = false;
  const api = createApiClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    token,
    // A late response to a closed account must not affect the next one.
    onUnauthorized: () => !isClosed && onUnauthorized(),
    onReachabilityChange: (isServerReachable) =>
      !isClosed && connectivity.setState({ isServerReachable }),
  });
  const storage = createAccountStorage(services.keyValueStore, userId);
  const [{ queryClient, stopPersisting }, mutationQueue] = await Promise.all([
    createPersistedQueryClient(storage),
    createPersistentQueue({ name: 'mutationQueue', storage }),
  ]);
  const changeStream = createChangeStream(api);

  /** Refetches queries whose key starts with one of `resources`, or whose `meta.resources` has one. */
  function invalidateResources(resources) {
    return queryClient.invalidateQueries({
      predicate: ({ queryKey, meta }) =>
        [queryKey[0], ...(meta?.resources ?? [])].some((resource) => resources.includes(resource)),
    });
  }

  mutationQueue.registerHandler(
    'request',
    async ({ method, path, params, body, invalidates = [] }) => {
      await api.sendRequest(method, path, { params, body });
      // The entry stays visible as pending until the refetched data includes it.
      await invalidateResources(invalidates);
    }
  );

  changeStream.subscribe({
    onChange: ({ resource }) => invalidateResources([resource]),
    onOpen({ isReconnect }) {
      mutationQueue.resumeSending();
      if (isReconnect) {
        queryClient.invalidateQueries();
      }
    },
  });
  const stopWatchingConnectivity = connectivity.subscribe((state, previousState) => {
    const hasNetworkReturned = state.hasNetwork && !previousState.hasNetwork;
    // The stream's reconnect loop is what notices that the server is back.
    const hasRequestFailed = !state.isServerReachable && previousState.isServerReachable;
    if (hasNetworkReturned) {
      changeStream.openConnection();
    } else if (hasRequestFailed) {
      changeStream.dropConnection();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      changeStream.openConnection();
    }
  });
  changeStream.openConnection();

  return {
    userId,
    api,
    storage,
    queryClient,
    mutationQueue,
    changeStream,
    invalidateResources,
    close() {
      isClosed = true;
      stopWatchingConnectivity();
      appStateSubscription.remove();
      changeStream.closeConnection();
      mutationQueue.stop();
      stopPersisting();
      queryClient.clear();
      connectivity.setState({ isServerReachable: true });
    },
  };
}
