import { isDeepStrictEqual } from 'node:util';
import { assertStudioPermission } from '../../access/studios.js';
import { ConflictError } from '../../http/errors.js';
import { notifyUsers } from '../notifications/service.js';
import { getUserSummary } from '../users/service.js';
import { getDraftContent, getLiveContent, normalizeBlocks } from './content.js';
import { publishStudioChange } from './designers.js';
import * as queries from './queries.js';

/** Runs `callback(transaction, studio)` under the row lock, if the draft is still at `version`. */
function changeDraft({ database }, { version, ...access }, callback) {
  return database.runTransaction(async (transaction) => {
    await assertStudioPermission(transaction, access);
    const studio = await queries.lockStudio(transaction, access.ownerId);
    if (studio.version !== version) {
      const detail = `The draft is at version=${studio.version}, not version=${version}`;
      throw new ConflictError('studio_draft_changed', detail);
    }
    await publishStudioChange(transaction, studio.owner.id);
    return callback(transaction, studio);
  });
}

/** A designer earns a credit by saving. Only the owner removes one or gives one to a designer. */
async function resolveCredits(executor, { userId, studio, requestedIds }) {
  const currentIds = getDraftContent(studio).creditedDesignerIds;
  if (userId !== studio.owner.id) {
    return [...new Set([...currentIds, userId])];
  }
  const designerIds = await queries.selectDesignerIds(executor, studio.owner.id);
  const eligibleIds = [...new Set([...currentIds, ...designerIds])];
  return eligibleIds.filter((id) => (requestedIds ?? currentIds).includes(id));
}

async function recordEdit(transaction, { ownerId, editorId }) {
  const changeCount = await queries.incrementChangeCount(transaction, { ownerId, editorId });
  if (changeCount === 1 && editorId !== ownerId) {
    const editor = await getUserSummary(transaction, editorId);
    await notifyUsers(transaction, {
      userIds: [ownerId],
      actorId: editorId,
      text: `${editor.displayName} changed your studio page. It goes live when you publish.`,
      linkPath: `/studio-drafts/${ownerId}/preview`,
    });
  }
}

export function saveDraft(context, { userId, ownerId, baseVersion, ...fields }) {
  const { blocks, creditedDesignerIds: requestedIds, ...style } = fields;
  const options = { userId, ownerId, version: baseVersion, permission: 'edit' };
  return changeDraft(context, options, async (transaction, studio) => {
    const draftContent = {
      ...getDraftContent(studio),
      ...style,
      blocks: await normalizeBlocks(transaction, { userId, studio, blocks }),
      creditedDesignerIds: await resolveCredits(transaction, { userId, studio, requestedIds }),
    };
    const version = baseVersion + 1;
    await queries.updateStudio(transaction, ownerId, { draftContent, version });
    if (isDeepStrictEqual(draftContent, getLiveContent(studio))) {
      await queries.deleteEdits(transaction, ownerId);
    } else {
      await recordEdit(transaction, { ownerId: studio.owner.id, editorId: userId });
    }
    return { version };
  });
}

export function publishDraft(context, { userId, ownerId, version }) {
  const options = { userId, ownerId, version, permission: 'owner' };
  return changeDraft(context, options, async (transaction, studio) => {
    if (studio.isTakenDown) {
      throw new ConflictError('studio_taken_down', `The operator took down ownerId=${ownerId}`);
    }
    await queries.updateStudio(transaction, ownerId, {
      liveContent: getDraftContent(studio),
      publishedAt: context.clock.getCurrentTime(),
    });
    await queries.deleteEdits(transaction, ownerId);
    return { version };
  });
}

/** Makes the draft equal to the live page again, as a new version. */
export function discardDraft(context, { userId, ownerId, version }) {
  const options = { userId, ownerId, version, permission: 'owner' };
  return changeDraft(context, options, async (transaction, studio) => {
    const changes = { draftContent: getLiveContent(studio), version: version + 1 };
    await queries.updateStudio(transaction, ownerId, changes);
    await queries.deleteEdits(transaction, ownerId);
    return { version: changes.version };
  });
}
