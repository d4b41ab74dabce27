import { createStore } from 'zustand';

/** The loading state of the sources of one open mix. A failure affects only its own file. */
export function createSourceLoader(sourceCache) {
  const store = createStore(() => ({ sourcesByFileId: {}, errorsByFileId: {} }));
  const abortController = new AbortController();
  const loadsByFileId = new Map();

  function setEntry(mapName, fileId, value) {
    store.setState((state) => ({ [mapName]: { ...state[mapName], [fileId]: value } }));
  }

  async function runLoad(fileId) {
    try {
      const source = await sourceCache.loadSource(fileId, abortController.signal);
      setEntry('sourcesByFileId', fileId, source);
    } catch (error) {
      setEntry('errorsByFileId', fileId, error);
    }
  }

  function loadFile(fileId) {
    if (!loadsByFileId.has(fileId)) {
      loadsByFileId.set(fileId, runLoad(fileId));
    }
    return loadsByFileId.get(fileId);
  }

  return {
    store,
    /** Resolves when each file has a source or an error. */
    loadFiles: (fileIds) => Promise.all(fileIds.map(loadFile)),

    /** Loads again the files whose error satisfies `shouldRetry`. */
    retryFiles(shouldRetry) {
      for (const [fileId, error] of Object.entries(store.getState().errorsByFileId)) {
        if (error && shouldRetry(error)) {
          setEntry('errorsByFileId', fileId, undefined);
          loadsByFileId.set(fileId, runLoad(fileId));
        }
      }
    },

    close: () => abortController.abort(),
  };
}
