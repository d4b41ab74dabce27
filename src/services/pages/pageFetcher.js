import { replaceEqualDeep } from '@tanstack/react-query';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { isAccessError } from '../../utils/errors';
import { hasUnsentContent } from './pageRecords';

const LIST_QUERY = { includePlans: true, limit: 100 };
const DOWNLOAD_BATCH_SIZE = 4;

/** Keeps the records current with the server. It never replaces content that is unsent. */
export function createPageFetcher({ api, records }) {
  const deferredPageIds = new Set();

  function applyChanges(pageId, changes) {
    const record = records.getRecord(pageId);
    const nextRecord = replaceEqualDeep(record, { ...record, ...changes });
    if (nextRecord !== record) {
      records.updateRecord(pageId, nextRecord);
      records.writeRecord(pageId);
    }
  }

  /** Overlays what this device knows and the server did not when it sent `summary`. */
  function reconcileSummary(summary) {
    const record = records.getRecord(summary.id);
    const isBehind = hasUnsentContent(record) || summary.version < record?.baseVersion;
    const isSeen = record?.unsentView?.lastSeenVersion >= summary.version;
    return {
      ...summary,
      ...(isBehind && { title: record.summary.title, updatedAt: record.summary.updatedAt }),
      ...(isSeen && { isUpdated: false }),
    };
  }

  /** Takes in a page from any response, with or without its content. */
  function receivePage({ blocks, titleMarks, fontLook, foldState, ...summary }) {
    const { id, title, kind, version } = summary;
    const record = records.getRecord(id);
    const isNewer = blocks && version > (record?.baseVersion ?? 0);
    if (isNewer && hasUnsentContent(record)) {
      deferredPageIds.add(id);
    }
    const content = { title, titleMarks, kind, fontLook, blocks };
    applyChanges(id, {
      summary: reconcileSummary(summary),
      foldState: { ...foldState, ...record?.unsentView?.foldState },
      ...(isNewer && !hasUnsentContent(record) && { content, baseVersion: version }),
    });
  }

  async function fetchPage(pageId) {
    await records.waitUntilLoaded();
    const record = records.getRecord(pageId);
    if (hasUnsentContent(record)) {
      deferredPageIds.add(pageId);
      return;
    }
    deferredPageIds.delete(pageId);
    const params = { path: { id: pageId }, query: { knownVersion: record?.baseVersion } };
    receivePage(await api.get('/pages/{id}', { params }));
  }

  /** Never rejects: a failure shows in the store's `fetchErrors`. */
  const refreshPage = coalesceCalls(async (pageId) => {
    try {
      await fetchPage(pageId);
    } catch (error) {
      records.setFetchError(pageId, error);
      if (isAccessError(error) && !hasUnsentContent(records.getRecord(pageId))) {
        await records.removeRecord(pageId);
      }
    }
  });

  const downloadStalePages = coalesceCalls(async () => {
    const staleRecords = records
      .listRecords()
      .filter(({ summary, baseVersion }) => summary.version > baseVersion);
    while (staleRecords.length > 0 && !records.isClosed()) {
      const batch = staleRecords.splice(0, DOWNLOAD_BATCH_SIZE);
      await Promise.all(batch.map((record) => refreshPage(record.id)));
    }
  });

  /** Resolves once the list is current. Content goes on downloading in the background. */
  const refreshPageList = coalesceCalls(async () => {
    await records.waitUntilLoaded();
    const unlistedIds = new Set(records.listRecords().map((record) => record.id));
    let cursor;
    do {
      const list = await api.get('/pages', { params: { query: { ...LIST_QUERY, cursor } } });
      for (const summary of list.items) {
        unlistedIds.delete(summary.id);
        applyChanges(summary.id, { summary: reconcileSummary(summary) });
      }
      cursor = list.nextCursor;
    } while (cursor);
    // An edit during paging also leaves a page out, so each is checked before it is removed.
    await Promise.all([...unlistedIds].map((pageId) => refreshPage(pageId)));
    downloadStalePages();
  });

  return {
    receivePage,
    refreshPage,
    refreshPageList: () => refreshPageList(),
    /** Runs the refresh that was put off while the page had unsent content. */
    resumeRefresh(pageId) {
      if (deferredPageIds.has(pageId)) {
        refreshPage(pageId);
      }
    },
  };
}
