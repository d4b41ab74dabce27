import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { removeCachedPageData } from './cachedPageData';
import { createPageFetcher } from './pageFetcher';
import { createPageRecords, hasUnsentChange } from './pageRecords';
import { searchPages } from './pageSearch';
import { createPageSender } from './pageSender';

const DEBOUNCE_MS = 500;
const MAX_WRITE_DELAY_MS = 2000;

/**
 * Holds every page that the account can read, on the device, and syncs them.
 *
 * @param {(content: object) => void} options.onPageCopied Unsent edits have become a new page.
 */
export function openPageStore({ account, onPageCopied }) {
  const { userId, api, storage, queryClient, mutationQueue, changeStream } = account;
  const records = createPageRecords({
    storage,
    onRemove: (pageId) => removeCachedPageData(queryClient, pageId),
  });
  const { store, getRecord, listRecords, updateRecord } = records;
  const fetcher = createPageFetcher({ api, records });
  const sendPage = createPageSender({ api, records, fetcher, onAccessLost: replaceWithCopy });
  const scheduledWrites = new Map();

  async function queuePage(pageId) {
    const record = getRecord(pageId);
    if (!record || records.isClosed()) {
      return;
    }
    const label = `changes to “${getPageTitle(record.summary)}”`;
    try {
      const entry = { type: 'page', key: `page:${pageId}`, label, payload: { pageId } };
      await mutationQueue.addEntry(entry);
    } catch {
      // The device is full, which the editor shows. The server may still take the page.
      await Promise.allSettled([sendPage(pageId)]);
    }
  }

  async function saveRecord(pageId, changes) {
    updateRecord(pageId, changes);
    await records.writeRecord(pageId);
    await queuePage(pageId);
  }

  /** Writes and queues an edit that is waiting for its debounce. */
  async function flushPage(pageId) {
    clearTimeout(scheduledWrites.get(pageId)?.timer);
    const record = getRecord(pageId);
    if (scheduledWrites.delete(pageId) && record) {
      const changes = { title: record.content.title, updatedAt: new Date().toISOString() };
      await saveRecord(pageId, { summary: { ...record.summary, ...changes } });
    }
  }

  const flushAllPages = () => Promise.all([...scheduledWrites.keys()].map(flushPage));

  function editPage(pageId, changes) {
    const content = { ...getRecord(pageId).content, ...changes };
    updateRecord(pageId, { content, hasUnsentEdit: true, writeState: 'pending' });
    const { timer, deadline = Date.now() + MAX_WRITE_DELAY_MS } = scheduledWrites.get(pageId) ?? {};
    clearTimeout(timer);
    const delayMs = Math.min(DEBOUNCE_MS, deadline - Date.now());
    scheduledWrites.set(pageId, { deadline, timer: setTimeout(() => flushPage(pageId), delayMs) });
  }

  /** Adds a private page and returns its id. */
  function createPage(content) {
    const id = randomUUID();
    const summary = {
      id,
      ownerId: userId,
      title: content.title,
      kind: content.kind,
      version: 0,
      permission: 'owner',
      sharedWith: [],
      updatedAt: new Date().toISOString(),
    };
    saveRecord(id, { summary, content, hasUnsentEdit: true, writeState: 'pending' });
    return id;
  }

  async function replaceWithCopy(pageId) {
    const { content, isDeleted } = getRecord(pageId);
    if (!isDeleted) {
      records.setCopyId(pageId, createPage(content));
      onPageCopied(content);
    }
    await records.removeRecord(pageId);
    // The user may still be allowed to read the original.
    await fetcher.refreshPage(pageId);
  }

  mutationQueue.registerHandler('page', ({ pageId }) => sendPage(pageId));
  store.subscribe(({ isLoaded }, previousState) => {
    if (isLoaded && !previousState.isLoaded) {
      listRecords()
        .filter(hasUnsentChange)
        .forEach((record) => queuePage(record.id));
    }
  });

  // A failure is retried when the event stream next opens.
  const refreshInBackground = () => Promise.allSettled([fetcher.refreshPageList()]);
  const unsubscribeFromChanges = changeStream.subscribe({
    onOpen: refreshInBackground,
    onChange({ resource, id }) {
      if (resource === 'pages' && id) {
        fetcher.refreshPage(id);
      } else if (resource === 'pages') {
        // The set of readable pages has changed, such as on joining or leaving a session.
        refreshInBackground();
      }
    },
  });
  const appStateSubscription = AppState.addEventListener('change', flushAllPages);
  refreshInBackground();

  return {
    /** The zustand store of createPageRecords. */
    store,
    getRecord,
    createPage,
    editPage,
    flushPage,
    receivePage: fetcher.receivePage,
    refreshPage: fetcher.refreshPage,
    refreshPageList: fetcher.refreshPageList,
    searchPages: (query) => searchPages(store.getState(), query),
    dismissConflict: (pageId) => saveRecord(pageId, { conflictVersion: undefined }),

    /** Resolves once the server has the page as it is now. Call it before the server reads it. */
    async sendPage(pageId) {
      await flushPage(pageId);
      await sendPage(pageId);
    },

    /** Like sendPage for every page, except that a failure is left to the queue. */
    async sendAllPages() {
      await records.waitUntilLoaded();
      await flushAllPages();
      const unsentRecords = listRecords().filter(hasUnsentChange);
      await Promise.allSettled(unsentRecords.map((record) => sendPage(record.id)));
    },

    /** Like refreshPage, but the last failure stops showing meanwhile. */
    retryFetch(pageId) {
      records.setFetchError(pageId, undefined);
      fetcher.refreshPage(pageId);
    },

    deletePage(pageId) {
      removeCachedPageData(queryClient, pageId);
      return saveRecord(pageId, { isDeleted: true });
    },

    setFolded(pageId, blockId, isFolded) {
      const { foldState, unsentView } = getRecord(pageId);
      saveRecord(pageId, {
        foldState: { ...foldState, [blockId]: isFolded },
        unsentView: { ...unsentView, foldState: { ...unsentView?.foldState, [blockId]: isFolded } },
      });
    },

    markSeen(pageId) {
      const { summary, baseVersion, unsentView } = getRecord(pageId);
      saveRecord(pageId, {
        summary: { ...summary, isUpdated: false },
        unsentView: { ...unsentView, lastSeenVersion: baseVersion },
      });
    },

    close() {
      unsubscribeFromChanges();
      appStateSubscription.remove();
      flushAllPages();
      records.close();
    },
  };
}
