import { createStore } from 'zustand';
import { AppError } from '../../utils/errors';

const KEY_PREFIX = 'page:';
// Android cannot read back a value of 2 MB.
const MAX_RECORD_BYTES = 2_000_000;
// Rendering and other storage reads get their turn between batches.
const LOAD_BATCH_SIZE = 20;

/**
 * Everything that the device knows about a page. It is stored under one key, so that one write
 * keeps the content, its base version and the sent request consistent.
 *
 * @typedef {object} PageRecord
 * @property {string} id
 * @property {import('../../api/schema').components['schemas']['PageSummary']} summary
 * @property {object | null} content Null until it has been fetched.
 * @property {number} baseVersion The version that `content` was made from. 0 for a new page.
 * @property {boolean} hasUnsentEdit `content` has changed since the last request was made.
 * @property {{ content: object, mutationId: string } | null} sentRequest Not yet acknowledged.
 * @property {Record<string, boolean>} foldState
 * @property {{ foldState?: object, lastSeenVersion?: number } | null} unsentView
 * @property {number} [conflictVersion] The other copy of a conflict that the user has not dismissed.
 * @property {object} [problem] Why the server refused the last save.
 * @property {boolean} [isDeleted] Deleted here; the server has yet to confirm.
 * @property {'pending' | 'failed'} [writeState] Set while the content is only in memory.
 */

const DEFAULT_FIELDS = {
  content: null,
  baseVersion: 0,
  hasUnsentEdit: false,
  sentRequest: null,
  foldState: {},
  unsentView: null,
};

export function hasUnsentContent(record) {
  return Boolean(record?.hasUnsentEdit || record?.sentRequest);
}

export function hasUnsentChange(record) {
  return hasUnsentContent(record) || Boolean(record.unsentView || record.isDeleted);
}

function mapSentBlocks(record, convertBlock) {
  const { sentRequest } = record;
  const content = { ...sentRequest.content, blocks: sentRequest.content.blocks.map(convertBlock) };
  return { ...record, sentRequest: { ...sentRequest, content } };
}

/** A sent block that the content still has is stored as its index, which halves a large record. */
function packRecord({ writeState: _writeState, ...record }) {
  if (!record.sentRequest) {
    return record;
  }
  const { blocks } = record.content;
  const indexesById = new Map(blocks.map((block, index) => [block.id, index]));
  return mapSentBlocks(record, (block) => {
    const index = indexesById.get(block.id);
    const isSame =
      block === blocks[index] || JSON.stringify(block) === JSON.stringify(blocks[index]);
    return isSame ? index : block;
  });
}

function unpackRecord(record) {
  const getBlock = (item) => (typeof item === 'number' ? record.content.blocks[item] : item);
  return record.sentRequest ? mapSentBlocks(record, getBlock) : record;
}

function assertStorableSize(packedRecord) {
  const json = JSON.stringify(packedRecord);
  // A UTF-16 unit takes at most three bytes, so most records need no encoding.
  const mayBeTooLarge = json.length * 3 > MAX_RECORD_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(json).length > MAX_RECORD_BYTES) {
    const detail = `pageId=${packedRecord.id} exceeds ${MAX_RECORD_BYTES} bytes`;
    throw new AppError({ code: 'page_too_large', detail });
  }
}

async function readStoredRecords(storage) {
  const keys = await storage.listKeys(KEY_PREFIX);
  const recordsById = {};
  while (keys.length > 0) {
    const batch = await Promise.all(
      keys.splice(0, LOAD_BATCH_SIZE).map((key) => storage.read(key))
    );
    for (const record of batch.filter(Boolean)) {
      recordsById[record.id] = unpackRecord(record);
    }
  }
  return recordsById;
}

/**
 * Returns the account's page records in a zustand store, and loads the stored ones in the
 * background. Only a new page's record may be used before `waitUntilLoaded` resolves.
 *
 * @param {(pageId: string) => void} options.onRemove
 */
export function createPageRecords({ storage, onRemove }) {
  const store = createStore(() => ({
    records: {},
    isLoaded: false,
    loadError: null,
    // By page id: why its last fetch failed, and the private copy that has replaced it.
    fetchErrors: {},
    copyIds: {},
  }));
  const loadPromise = readStoredRecords(storage).then((storedRecords) =>
    store.setState(({ records }) => ({ records: { ...storedRecords, ...records }, isLoaded: true }))
  );
  loadPromise.catch((loadError) => store.setState({ loadError }));
  let lastWrite = Promise.resolve();
  let isClosed = false;

  const getRecord = (pageId) => store.getState().records[pageId];
  const listRecords = () => Object.values(store.getState().records);

  function setEntry(mapName, pageId, value) {
    store.setState((state) => ({ [mapName]: { ...state[mapName], [pageId]: value } }));
  }

  function updateRecord(pageId, changes) {
    setEntry('records', pageId, {
      ...DEFAULT_FIELDS,
      ...getRecord(pageId),
      ...changes,
      id: pageId,
    });
  }

  /** On a full device, copies of pages that the server has make room for unsent work. */
  async function writeEvictingCopies(record) {
    const packedRecord = packRecord(record);
    assertStorableSize(packedRecord);
    try {
      await storage.write(KEY_PREFIX + record.id, packedRecord);
    } catch (error) {
      if (!hasUnsentContent(record)) {
        throw error;
      }
      const copies = listRecords().filter((candidate) => !hasUnsentChange(candidate));
      await Promise.all(copies.map(({ id }) => storage.remove(KEY_PREFIX + id)));
      await storage.write(KEY_PREFIX + record.id, packedRecord);
    }
  }

  async function writeCurrentRecord(pageId) {
    const record = getRecord(pageId);
    const write = record ? writeEvictingCopies(record) : storage.remove(KEY_PREFIX + pageId);
    const [{ status }] = await Promise.allSettled([write]);
    const writeState = status === 'rejected' ? 'failed' : undefined;
    const isContentCurrent = record && getRecord(pageId)?.content === record.content;
    if (isContentCurrent && getRecord(pageId).writeState !== writeState) {
      updateRecord(pageId, { writeState });
    }
  }

  /** Stores the record as it is then. Never rejects: a failure shows in its `writeState`. */
  function writeRecord(pageId) {
    if (!isClosed) {
      lastWrite = lastWrite.then(() => writeCurrentRecord(pageId));
    }
    return lastWrite;
  }

  return {
    store,
    waitUntilLoaded: () => loadPromise,
    getRecord,
    listRecords,
    updateRecord,
    writeRecord,
    setFetchError: (pageId, error) => setEntry('fetchErrors', pageId, error),
    setCopyId: (pageId, copyId) => setEntry('copyIds', pageId, copyId),
    removeRecord(pageId) {
      onRemove(pageId);
      store.setState(({ records: { [pageId]: _removed, ...records } }) => ({ records }));
      return writeRecord(pageId);
    },
    isClosed: () => isClosed,
    /** Later writes are skipped, so that a late response cannot overwrite the next launch's. */
    close() {
      isClosed = true;
    },
  };
}
