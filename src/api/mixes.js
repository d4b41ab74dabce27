import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useMedia } from '../contexts/MediaProviders';
import { hasUnsentChange } from '../services/mixing/mixRecords';
import { getMixEndFrame } from '../utils/mixing/mixContent';
import { compareText } from '../utils/text';
import { useApiList } from './requests';

// Access to a mix follows its session.
const ACCESS_META = { resources: ['sessions'] };

function summarizeRecord({ content, ...record }) {
  const { name, tracks } = content;
  return { ...record, name, trackCount: tracks.length, frameCount: getMixEndFrame(content) };
}

/**
 * Returns the list's `query`, and its `mixes` with this device's unsent changes applied.
 *
 * @param {boolean} options.isVisible False stops the list from rendering at each edit of a mix.
 */
export function useMixes({ sessionId, isVisible }) {
  const { store } = useMedia().mixStore;
  const recordsById =
    useStore(store, (state) => isVisible && state.records) || store.getState().records;
  const query = useApiList({
    queryKey: ['mixes', 'list', { sessionId }],
    path: '/mixes',
    params: { query: { sessionId } },
    meta: ACCESS_META,
  });
  const listedMixes = query.data ?? [];
  const isListed = (record) =>
    listedMixes.some(({ id, version }) => id === record.id && version >= record.version);
  // Offline, the cached list may lack a mix that is on the device.
  const records = Object.values(recordsById)
    .filter((record) => hasUnsentChange(record) || (query.isError && !isListed(record)))
    .filter((record) => record.isDeleted || !sessionId || record.sessionId === sessionId);
  const mixes = [
    ...records.filter((record) => !record.isDeleted).map(summarizeRecord),
    ...listedMixes.filter((mix) => !records.some(({ id }) => id === mix.id)),
  ];
  return {
    query,
    mixes: mixes.sort((first, second) => compareText(second.updatedAt, first.updatedAt)),
  };
}

/** Keeps the device's record of a mix current. `data` is true once there is one. */
export function useMixQuery(mixId) {
  const { mixStore } = useMedia();
  const hasRecord = useStore(
    mixStore.store,
    ({ records }) => mixId in records && !records[mixId].isDeleted
  );
  const { error, refetch } = useQuery({
    queryKey: ['mixes', mixId],
    queryFn: () => mixStore.fetchMix(mixId),
    meta: { ...ACCESS_META, isTransient: true },
    gcTime: 0,
  });
  return hasRecord ? { data: true } : { error, refetch };
}
