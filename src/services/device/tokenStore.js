import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'credentials';
// Readable with the screen locked, because recording and uploads continue then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * @typedef {{ userId: string, token: string, hasCompletedProfile: boolean }} Credentials
 *
 * @typedef {object} TokenStore
 * @property {() => Promise<Credentials | null>} readCredentials
 * @property {(credentials: Credentials) => Promise<void>} writeCredentials
 * @property {() => Promise<void>} deleteCredentials
 */

/** @type {TokenStore} */
export const secureTokenStore = {
  readCredentials: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)),
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
