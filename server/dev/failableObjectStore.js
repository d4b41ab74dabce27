/** Wraps an object store so that every call fails while `isFailing` is true. */
export function createFailableObjectStore(objectStore) {
  const failableStore = { isFailing: false };
  for (const [name, method] of Object.entries(objectStore)) {
    failableStore[name] = async (...parameters) => {
      if (failableStore.isFailing) {
        throw new Error(`${name} failed because isFailing=true`);
      }
      return method(...parameters);
    };
  }
  return failableStore;
}
