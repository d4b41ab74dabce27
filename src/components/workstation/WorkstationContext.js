import { createContext, useContext, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useMedia } from '../../contexts/MediaProviders';

export const WorkstationContext = createContext(null);

/** @returns {Awaited<ReturnType<typeof import('../../services/mixing/openWorkstation').openWorkstation>>} */
export function useWorkstation() {
  return useContext(WorkstationContext);
}

export function useMixContent(selectValue = (content) => content) {
  return useStore(useWorkstation().editor.store, ({ content }) => selectValue(content));
}

export function useMixSessionId() {
  const { mixId } = useWorkstation();
  return useStore(
    useMedia().mixStore.store,
    ({ records }) => records[mixId]?.sessionId ?? undefined
  );
}

/** Returns `[value, setValue]` for one of the device's workstation preferences. */
export function usePreference(name) {
  const { preferences } = useWorkstation();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (nextValue) => preferences.setState({ [name]: nextValue })];
}

/**
 * Mirrors a part of the transport's position store in a shared value, without a React render.
 *
 * @param {(position: object) => number} selectValue A memoized function.
 */
export function usePositionValue(selectValue) {
  const { positionStore } = useWorkstation().transport;
  const sharedValue = useSharedValue(selectValue(positionStore.getState()));
  useEffect(
    () =>
      positionStore.subscribe((position, previousPosition) => {
        if (selectValue(position) !== selectValue(previousPosition)) {
          sharedValue.set(selectValue(position));
        }
      }),
    [positionStore, selectValue, sharedValue]
  );
  return sharedValue;
}
