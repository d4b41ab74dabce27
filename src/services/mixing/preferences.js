import { createStore } from 'zustand';

const STORAGE_KEY = 'workstationPreferences';
const DEFAULT_PREFERENCES = {
  isMetronomeOn: false,
  hasCountIn: true,
  isSnapOn: true,
  latencyMs: 40,
};

/** A zustand store of the settings that belong to this device and not to a mix. */
export async function loadPreferences(storage, onError) {
  const storedPreferences = await storage.read(STORAGE_KEY);
  const store = createStore(() => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));
  store.subscribe((preferences) => storage.write(STORAGE_KEY, preferences).catch(onError));
  return store;
}
