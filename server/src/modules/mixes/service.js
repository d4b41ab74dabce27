import { randomUUID } from 'node:crypto';
import {
  assertCanMixInSession,
  assertMixPermission,
  listMixReaderIds,
} from '../../access/mixes.js';
import { MAX_NAME_LENGTH } from '../../formats/limits.js';
import { mergeMix } from '../../formats/merge/mergeMix.js';
import { UnprocessableError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

// Ten minutes at 48 kHz.
const MAX_FRAME_COUNT = 28_800_000;
const CONFLICT_COPY_SUFFIX = ' (other edit)';

function assertValidContent({ tracks }) {
  const clips = tracks.flatMap((track) => track.clips);
  const ids = [...tracks, ...clips].map(({ id }) => id);
  if (new Set(ids).size < ids.length) {
    throw new UnprocessableError('invalid_mix', 'A track or clip id is repeated in content');
  }
  if (clips.some((clip) => clip.startFrame + clip.frameCount > MAX_FRAME_COUNT)) {
    throw new UnprocessableError('mix_too_long', `A clip ends after frame ${MAX_FRAME_COUNT}`);
  }
}

async function publishMixChange(executor, mixId) {
  const userIds = await listMixReaderIds(executor, mixId);
  publishChange(executor, { userIds, resource: 'mixes', id: mixId });
}

function insertConflictCopy(transaction, { ownerId, sessionId, content, updatedAt }) {
  const baseName = [...content.name].slice(0, MAX_NAME_LENGTH - CONFLICT_COPY_SUFFIX.length);
  return queries.upsertMix(transaction, {
    mixId: randomUUID(),
    ownerId,
    sessionId,
    content: { ...content, name: baseName.join('') + CONFLICT_COPY_SUFFIX },
    updatedAt,
  });
}

async function createMix(transaction, save) {
  if (save.sessionId) {
    await assertCanMixInSession(transaction, save);
  }
  await queries.upsertMix(transaction, { ...save, ownerId: save.userId });
  return queries.insertSave(transaction, { ...save, hasConflict: false });
}

async function updateMix(transaction, save, mix) {
  await assertMixPermission(transaction, { ...save, permission: 'edit' });
  const appliedSave = await queries.selectSave(transaction, save);
  if (appliedSave) {
    return appliedSave;
  }
  const { content, hasConflict } = save.baseContent
    ? mergeMix({ base: save.baseContent, current: mix.content, submitted: save.content })
    : { content: save.content, hasConflict: true };
  if (hasConflict) {
    await insertConflictCopy(transaction, mix);
  }
  await queries.upsertMix(transaction, { ...save, ownerId: mix.ownerId, content });
  return queries.insertSave(transaction, { ...save, hasConflict });
}

/** Creates a mix, or merges an edit into it. See docs/internals/mixing.md. */
export function saveMix({ database, clock }, request) {
  assertValidContent(request.content);
  return database.runTransaction(async (transaction) => {
    await queries.lockMix(transaction, request.mixId);
    const save = { ...request, updatedAt: clock.getCurrentTime() };
    const mix = await queries.selectMix(transaction, save);
    const isNew = !mix && !save.baseContent;
    const { hasConflict } = await (isNew
      ? createMix(transaction, save)
      : updateMix(transaction, save, mix));
    await publishMixChange(transaction, save.mixId);
    return { ...(await queries.selectMix(transaction, save)), hasConflict };
  });
}

export async function listMixes({ database }, options) {
  if (options.sessionId) {
    await assertCanMixInSession(database, options);
  }
  return queries.selectMixes(database, options);
}

export async function getMix({ database }, { userId, mixId }) {
  await assertMixPermission(database, { userId, mixId, permission: 'view' });
  return queries.selectMix(database, { userId, mixId });
}

async function eraseMix(transaction, mixId) {
  await queries.lockMix(transaction, mixId);
  await publishMixChange(transaction, mixId);
  await queries.deleteMix(transaction, mixId);
}

export function deleteMix({ database }, { userId, mixId }) {
  return database.runTransaction(async (transaction) => {
    await assertMixPermission(transaction, { userId, mixId, permission: 'owner' });
    await eraseMix(transaction, mixId);
  });
}

/** Erases every mix that the user created, including those in other people's sessions. */
export async function eraseUserMixes(transaction, userId) {
  for (const { id } of await queries.selectOwnedMixes(transaction, userId)) {
    await eraseMix(transaction, id);
  }
}
