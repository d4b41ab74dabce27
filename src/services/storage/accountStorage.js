import { AppError } from '../../utils/errors';

/** Values under this prefix can be fetched again, so they are evicted when the device is full. */
export const CACHE_PREFIX = 'cache:';

/**
 * JSON storage for one account. Keep each value under 2 MB, the most that Android reads back.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStore
 */
export function createAccountStorage(keyValueStore, userId) {
  const getFullKey = (key) => `account:${userId}:${key}`;
  let isClosed = false;

  async function listFullKeys(prefix) {
    const fullKeys = await keyValueStore.getAllKeys();
    return fullKeys.filter((fullKey) => fullKey.startsWith(getFullKey(prefix)));
  }

  async function removeAll(prefix) {
    const fullKeys = await listFullKeys(prefix);
    if (fullKeys.length > 0) {
      await keyValueStore.multiRemove(fullKeys);
    }
  }

  async function writeEvictingCache(fullKey, json) {
    try {
      await keyValueStore.setItem(fullKey, json);
    } catch {
      await removeAll(CACHE_PREFIX);
      await keyValueStore.setItem(fullKey, json);
    }
  }

  return {
    remove: (key) => keyValueStore.removeItem(getFullKey(key)),

    /** Resolves to null for a missing key. */
    async read(key) {
      return JSON.parse(await keyValueStore.getItem(getFullKey(key)));
    },

    async listKeys(prefix) {
      const fullKeys = await listFullKeys(prefix);
      return fullKeys.map((fullKey) => fullKey.slice(getFullKey('').length));
    },

    async readAll(prefix) {
      const fullKeys = await listFullKeys(prefix);
      const pairs = fullKeys.length > 0 ? await keyValueStore.multiGet(fullKeys) : [];
      return pairs.map(([, json]) => JSON.parse(json)).filter((value) => value !== null);
    },

    /** For signing out. Later writes, such as a final flush, are dropped. */
    eraseAndClose() {
      isClosed = true;
      return removeAll('');
    },

    async write(key, value) {
      if (isClosed) {
        return;
      }
      try {
        await writeEvictingCache(getFullKey(key), JSON.stringify(value));
      } catch (cause) {
        throw new AppError(
          { code: 'device_storage_failed', detail: `Writing key=${key} failed` },
          { cause }
        );
      }
    },
  };
}
