import { assertStudioPermission } from '../../access/studios.js';
import { NotFoundError } from '../../http/errors.js';
import { createSignedPath } from '../../http/signedPaths.js';
import { countFollowers, getRelationship } from '../follows/service.js';
import { listLiveProducts } from '../products/catalogue.js';
import { getProfileByHandle } from '../users/service.js';
import { getDraftContent, getLiveContent, listVersionIds } from './content.js';
import { publishStudioChange } from './designers.js';
import * as queries from './queries.js';

/** Adds what the blocks refer to. The media paths of a draft are signed for `editorId`. */
async function buildStudioPage(context, { studio, content, editorId }) {
  const { database, settings } = context;
  const { owner, bio, publishedAt } = studio;
  const [versions, products, creditedDesigners, followerCount] = await Promise.all([
    queries.selectMediaVersions(database, listVersionIds(content)),
    listLiveProducts(context, { sellerId: owner.id }),
    queries.selectCreditedDesigners(database, content.creditedDesignerIds),
    countFollowers(database, owner.id),
  ]);
  const mediaEntries = versions.map(({ versionId, durationMs, peaks, hasProcessingFailed }) => {
    const path = `/studios/${owner.id}/media/${versionId}`;
    const signedPath = editorId && createSignedPath(context, { path, userId: editorId });
    return [versionId, { path: signedPath ?? path, durationMs, peaks, hasProcessingFailed }];
  });
  return {
    ...content,
    owner,
    bio,
    publishedAt,
    publicUrl: `${settings.publicUrl}/@${owner.handle}`,
    mediaByVersionId: Object.fromEntries(mediaEntries),
    products: products.items,
    creditedDesigners,
    followerCount,
  };
}

/** Returns the live page. `userId` is undefined for an anonymous visitor. */
export async function getStudioPage(context, { userId, handle }) {
  const { database } = context;
  const { id: ownerId } = await getProfileByHandle(database, handle);
  await assertStudioPermission(database, { ownerId, permission: 'view' });
  const studio = await queries.selectStudio(database, ownerId);
  return {
    ...(await buildStudioPage(context, { studio, content: getLiveContent(studio) })),
    relationship: await getRelationship(database, { userId, otherUserId: ownerId }),
  };
}

export async function getStudioDraft(context, { userId, ownerId }) {
  const { database } = context;
  await assertStudioPermission(database, { userId, ownerId, permission: 'edit' });
  const studio = await queries.selectStudio(database, ownerId);
  const content = getDraftContent(studio);
  return {
    ...(await buildStudioPage(context, { studio, content, editorId: userId })),
    version: studio.version,
    isTakenDown: studio.isTakenDown,
    unpublishedEdits: await queries.selectEdits(database, ownerId),
  };
}

/** Anyone gets a file version that is on the live page; editors also get those in the draft. */
export async function getStudioMedia({ database }, { userId, ownerId, versionId }) {
  const studio = await queries.selectStudio(database, ownerId);
  const isLive = studio && listVersionIds(getLiveContent(studio)).includes(versionId);
  await assertStudioPermission(database, { userId, ownerId, permission: isLive ? 'view' : 'edit' });
  const isPlaced = isLive || listVersionIds(getDraftContent(studio)).includes(versionId);
  const [version] = await queries.selectMediaVersions(database, [versionId]);
  if (!isPlaced || !version) {
    throw new NotFoundError(`The studio of ownerId=${ownerId} has no versionId=${versionId}`);
  }
  return version;
}

/** A null `takenDownAt` restores the page. */
export async function setStudioTakedown(transaction, { ownerId, takenDownAt }) {
  await queries.lockStudio(transaction, ownerId);
  await queries.updateStudio(transaction, ownerId, { takenDownAt });
  await publishStudioChange(transaction, ownerId);
}
