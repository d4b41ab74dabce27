import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { addJob } from '../../database/jobs.js';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

const AVATAR_SIZE = 384;

const getStorageKey = (avatarId) => `avatars/${avatarId}`;

/** sharp writes no metadata by default, which removes the location. */
async function convertToAvatar(bytes) {
  try {
    return await sharp(bytes).autoOrient().resize(AVATAR_SIZE, AVATAR_SIZE).jpeg().toBuffer();
  } catch {
    throw new UnprocessableError('unreadable_picture', 'The body is not a supported image');
  }
}

/** Points the user at another stored picture, or at none, and deletes the previous one. */
export function replaceAvatar(executor, { userId, avatarId }) {
  return executor.runTransaction(async (transaction) => {
    const previousAvatarId = await queries.replaceAvatarId(transaction, { userId, avatarId });
    if (previousAvatarId) {
      await addJob(transaction, 'deleteAvatarObject', { avatarId: previousAvatarId });
    }
    publishChange(transaction, { userIds: [userId], resource: 'me' });
  });
}

export async function setAvatar({ database, objectStore }, { userId, bytes }) {
  const avatarId = randomUUID();
  await objectStore.putObject(getStorageKey(avatarId), Readable.from(await convertToAvatar(bytes)));
  await replaceAvatar(database, { userId, avatarId });
}

export async function getAvatarStream({ database, objectStore }, avatarId) {
  if (!(await queries.isAvatarInUse(database, avatarId))) {
    throw new NotFoundError(`avatarId=${avatarId} does not exist`);
  }
  return objectStore.getObjectStream(getStorageKey(avatarId.toLowerCase()));
}

export function deleteAvatarObject({ objectStore }, { avatarId }) {
  return objectStore.deleteObject(getStorageKey(avatarId));
}
