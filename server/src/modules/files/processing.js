import { addJob } from '../../database/jobs.js';
import { notifyUsers } from '../notifications/service.js';
import { listUnprocessedObjectIds, processStoredObject } from '../storedObjects/service.js';
import { publishFileChanges } from './changes.js';
import { selectFilesByObject } from './versionQueries.js';

export function queueMediaProcessing(executor, storedObjectId) {
  const jobKey = `processMedia:${storedObjectId}`;
  return addJob(executor, 'processMedia', { storedObjectId }, { jobKey });
}

async function announceProcessingFailure(transaction, files) {
  for (const { id, ownerId, name } of files) {
    await notifyUsers(transaction, {
      userIds: [ownerId],
      text: `“${name}” couldn’t be prepared for playback, so others may not hear it`,
      linkPath: `/files/${id}`,
    });
  }
}

export function processMedia(context, { storedObjectId }) {
  return processStoredObject(context, storedObjectId, async (transaction, properties) => {
    const files = await selectFilesByObject(transaction, storedObjectId);
    const fileIds = files.map((file) => file.id);
    await publishFileChanges(transaction, fileIds);
    if (properties.hasProcessingFailed) {
      await announceProcessingFailure(transaction, files);
    }
  });
}

/** Catches up on audio and video that was uploaded while the server had no FFmpeg. */
export async function queueUnprocessedMedia({ database, mediaProcessor }) {
  if (await mediaProcessor.isAvailable()) {
    for (const storedObjectId of await listUnprocessedObjectIds(database)) {
      await queueMediaProcessing(database, storedObjectId);
    }
  }
}
