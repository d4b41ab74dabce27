import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { isAccessError, isPermanentError } from '../../utils/errors';
import { hasUnsentChange } from './mixRecords';

const SAVE_TIMEOUT_MS = 60_000;

/**
 * Exchanges MixRecords with the server. See docs/internals/mixing.md.
 *
 * @param {(mixId: string) => void} options.onConflict
 * @param {(mixId: string) => Promise<void>} options.onAccessLost Its edits can no longer be saved.
 */
export function createMixSync({ account, records, onConflict, onAccessLost }) {
  const { api, queryClient } = account;
  const { getRecord, updateRecord, writeRecord, removeRecord } = records;
  // A mix that is fetched while the device has unsent edits is adopted after they were saved.
  const newestMixesById = new Map();
  const getOptions = (id) => ({ params: { path: { id } } });

  function receiveMix(mix) {
    if (mix.version > (newestMixesById.get(mix.id)?.version ?? 0)) {
      newestMixesById.set(mix.id, mix);
    }
    const { id, sessionId, sessionName, permission } = mix;
    const { version, updatedAt, content: newestContent } = newestMixesById.get(id);
    const record = getRecord(id);
    const shouldAdopt = !record || (!hasUnsentChange(record) && version > record.version);
    const content = replaceEqualDeep(record?.content, newestContent);
    updateRecord(id, {
      sessionId,
      sessionName,
      permission,
      ...(shouldAdopt && { version, updatedAt, content, baseContent: content }),
    });
    return writeRecord(id);
  }

  async function submitRequest(id) {
    const { sentRequest, baseContent, sessionId } = getRecord(id);
    const body = { ...sentRequest, baseContent, sessionId: sessionId ?? undefined };
    const mix = await api.put('/mixes/{id}', {
      ...getOptions(id),
      body,
      timeoutMs: SAVE_TIMEOUT_MS,
    });
    // Newer edits were made from the submitted content, so that is their base.
    updateRecord(id, { sentRequest: null, baseContent: sentRequest.content });
    await receiveMix(mix);
    if (mix.hasConflict) {
      onConflict(id);
    }
  }

  async function sendContent(id) {
    if (getRecord(id).sentRequest) {
      await submitRequest(id);
    }
    const { hasUnsentEdit, content } = getRecord(id);
    if (hasUnsentEdit) {
      updateRecord(id, {
        sentRequest: { mutationId: randomUUID(), content },
        hasUnsentEdit: false,
      });
      await writeRecord(id);
      await submitRequest(id);
    }
  }

  async function sendRecord(id) {
    try {
      if (getRecord(id)?.isDeleted) {
        await api.delete('/mixes/{id}', getOptions(id));
        // The record hides the mix until the refetched lists leave it out.
        await queryClient.invalidateQueries({ queryKey: ['mixes', 'list'] });
        await removeRecord(id);
      } else if (getRecord(id)) {
        await sendContent(id);
      }
    } catch (error) {
      if (isAccessError(error)) {
        await (getRecord(id).isDeleted ? removeRecord(id) : onAccessLost(id));
        return;
      }
      if (isPermanentError(error)) {
        updateRecord(id, { sentRequest: null, hasUnsentEdit: true });
      }
      throw error;
    }
  }

  return {
    sendMix: coalesceCalls(sendRecord),

    /** Resolves to the server's version number. */
    async fetchMix(id) {
      const record = getRecord(id);
      try {
        const mix = await api.get('/mixes/{id}', getOptions(id));
        await receiveMix(mix);
        return mix.version;
      } catch (error) {
        // A 404 may predate a first save that was acknowledged while this request was under way.
        const isUnchanged = record && record === getRecord(id) && !hasUnsentChange(record);
        if (isAccessError(error) && isUnchanged) {
          await removeRecord(id);
        }
        throw error;
      }
    },
  };
}
