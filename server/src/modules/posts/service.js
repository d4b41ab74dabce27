import { assertFilePermission } from '../../access/files.js';
import { assertPostPermission } from '../../access/posts.js';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { createSignedPath } from '../../http/signedPaths.js';
import { publishChange } from '../events/service.js';
import { listFollowerIds } from '../follows/service.js';
import { canSendVariant } from '../storedObjects/service.js';
import { announcePost } from './announcements.js';
import * as queries from './queries.js';

export { deleteUserPosts as erasePosts } from './queries.js';

async function addPostPaths(context, userId, { variants, ...post }) {
  const signPath = async (variant) =>
    (await canSendVariant(context, { ...post, variants }, variant))
      ? createSignedPath(context, { path: `/posts/${post.id}/media/${variant}`, userId })
      : null;
  return { ...post, streamPath: await signPath('stream'), previewPath: await signPath('preview') };
}

/** Reaches the author and the Inner Circle. Other followers, who may be many, refetch on opening. */
export async function publishPostChange(executor, authorId) {
  const memberIds = await listFollowerIds(executor, { followeeId: authorId, isInner: true });
  publishChange(executor, { userIds: [authorId, ...memberIds], resource: 'posts' });
}

export async function getPost(context, { userId, postId }) {
  await assertPostPermission(context, { userId, postId, permission: 'view' });
  const currentTime = context.clock.getCurrentTime();
  const post = await queries.selectPost(context.database, { userId, postId, currentTime });
  return addPostPaths(context, userId, post);
}

export async function listPosts(context, options) {
  const currentTime = context.clock.getCurrentTime();
  const list = await queries.selectPosts(context.database, { ...options, currentTime });
  const items = await Promise.all(
    list.items.map((post) => addPostPaths(context, options.userId, post))
  );
  return { ...list, items };
}

export async function createPost(context, { userId, fileId, title, note = '', opensAt = null }) {
  const { database } = context;
  const file = await assertFilePermission(database, { userId, fileId, permission: 'owner' });
  if (!['audio', 'video'].includes(file.mediaType)) {
    throw new UnprocessableError(
      'not_playable',
      `fileId=${fileId} has mediaType=${file.mediaType}`
    );
  }
  const fields = { authorId: userId, fileId, title: title ?? file.name, note, opensAt };
  const postId = await database.runTransaction(async (transaction) => {
    const post = await queries.insertPost(transaction, fields);
    await announcePost(transaction, context.settings, { post, isInner: true });
    return post.id;
  });
  return getPost(context, { userId, postId });
}

export async function updatePost(context, { userId, postId, ...changes }) {
  await assertPostPermission(context, { userId, postId, permission: 'owner' });
  await queries.updatePost(context.database, postId, changes);
  await publishPostChange(context.database, userId);
  return getPost(context, { userId, postId });
}

export async function deletePost(context, { userId, postId }) {
  await assertPostPermission(context, { userId, postId, permission: 'owner' });
  await queries.deletePost(context.database, postId);
  await publishPostChange(context.database, userId);
}

/** Returns what to send. A follower's first request for the stream is their listen. */
export async function openPostMedia(context, { userId, postId, variant }) {
  const { database } = context;
  const { authorId } = await assertPostPermission(context, { userId, postId, permission: 'view' });
  const file = await queries.selectPostFile(database, postId);
  if (!(await canSendVariant(context, file, variant))) {
    throw new NotFoundError(`postId=${postId} has no variant=${variant}`);
  }
  const isListen = variant === 'stream' && userId !== authorId;
  if (isListen && (await queries.insertListen(database, { postId, userId }))) {
    publishChange(database, { userIds: [authorId], resource: 'posts' });
  }
  return { storedObjectId: file.storedObjectId, variant };
}

export async function listListeners(context, options) {
  await assertPostPermission(context, { ...options, permission: 'owner' });
  return queries.selectListeners(context.database, options);
}
