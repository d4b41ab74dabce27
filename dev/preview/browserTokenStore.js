const STORAGE_KEY = 'credentials';

/** @type {import('../../src/services/device/tokenStore').TokenStore} */
export const browserTokenStore = {
  readCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  writeCredentials: async (credentials) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
