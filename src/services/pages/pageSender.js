import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { isAccessError, isPermanentError } from '../../utils/errors';

// A page can be 1.5 MB, which a weak connection does not upload within the default timeout.
const SAVE_TIMEOUT_MS = 60_000;

function ignoreAccessError(error) {
  if (!isAccessError(error)) {
    throw error;
  }
}

/**
 * Returns a function that sends whatever is unsent for a page. See docs/internals/page-sync.md.
 *
 * @param {(pageId: string) => Promise<void>} options.onAccessLost The page can no longer be saved.
 */
export function createPageSender({ api, records, fetcher, onAccessLost }) {
  const { getRecord, updateRecord, writeRecord } = records;
  const getParams = (pageId) => ({ path: { id: pageId } });

  function applyAcknowledgement(pageId, { version, submittedVersion, hasConflict, content }) {
    const record = getRecord(pageId);
    // Newer edits were made from the submitted content, so that is their base.
    const base = record.hasUnsentEdit
      ? { baseVersion: submittedVersion }
      : {
          baseVersion: version,
          content: replaceEqualDeep(record.content, content ?? record.content),
        };
    updateRecord(pageId, {
      ...base,
      sentRequest: null,
      problem: undefined,
      ...(hasConflict && { conflictVersion: submittedVersion - 1 }),
    });
  }

  async function submitRequest(pageId) {
    const { sentRequest, baseVersion } = getRecord(pageId);
    const body = { ...sentRequest.content, mutationId: sentRequest.mutationId, baseVersion };
    try {
      const options = { params: getParams(pageId), body, timeoutMs: SAVE_TIMEOUT_MS };
      applyAcknowledgement(pageId, await api.put('/pages/{id}', options));
    } catch (error) {
      if (isAccessError(error) || error.code === 'unknown_base_version') {
        await onAccessLost(pageId);
        return;
      }
      if (isPermanentError(error)) {
        updateRecord(pageId, { sentRequest: null, hasUnsentEdit: true, problem: error.problem });
        await writeRecord(pageId);
      }
      throw error;
    }
    await writeRecord(pageId);
  }

  async function sendContent(pageId) {
    if (getRecord(pageId)?.sentRequest) {
      await submitRequest(pageId);
    }
    const record = getRecord(pageId);
    if (record?.hasUnsentEdit && !records.isClosed()) {
      const sentRequest = { content: record.content, mutationId: randomUUID() };
      updateRecord(pageId, { sentRequest, hasUnsentEdit: false });
      await writeRecord(pageId);
      await submitRequest(pageId);
    }
  }

  async function sendView(pageId) {
    const body = getRecord(pageId)?.unsentView;
    if (!body) {
      return;
    }
    const options = { params: getParams(pageId), body };
    await api.patch('/pages/{id}/view', options).catch(ignoreAccessError);
    if (getRecord(pageId)?.unsentView === body) {
      updateRecord(pageId, { unsentView: null });
      await writeRecord(pageId);
    }
  }

  return coalesceCalls(async (pageId) => {
    await records.waitUntilLoaded();
    if (getRecord(pageId)?.isDeleted) {
      await api.delete('/pages/{id}', { params: getParams(pageId) }).catch(ignoreAccessError);
      await records.removeRecord(pageId);
      return;
    }
    await sendContent(pageId);
    await sendView(pageId);
    fetcher.resumeRefresh(pageId);
  });
}
