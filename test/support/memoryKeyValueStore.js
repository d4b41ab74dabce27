/** The part of AsyncStorage that the app uses. `capacity` limits the total length of values. */
export function createMemoryKeyValueStore({ capacity = Infinity } = {}) {
  const values = new Map();
  const store = {
    capacity,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    removeItem: (key) => store.multiRemove([key]),
    async setItem(key, value) {
      const nextValues = [...new Map(values).set(key, value).values()];
      if (nextValues.reduce((sum, text) => sum + text.length, 0) > store.capacity) {
        throw new Error(`The store exceeds capacity=${store.capacity}`);
      }
      values.set(key, value);
    },
  };
  return store;
}
