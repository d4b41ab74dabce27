import { addJob } from '../../database/jobs.js';
import * as queries from './queries.js';
import { deleteObjectBytes } from './variants.js';

export { processStoredObject } from './processing.js';
export {
  insertStoredObject as createStoredObject,
  selectUnprocessedIds as listUnprocessedObjectIds,
} from './queries.js';
export {
  canSendVariant,
  openStoredObject,
  sendPublishedMedia,
  sendStoredObject,
} from './sending.js';
export { writeObjectBytes } from './writing.js';
export { deleteObjectBytes };

// SQLSTATE foreign_key_violation and restrict_violation.
const STILL_REFERENCED_CODES = ['23503', '23001'];

/** Call it after removing references. Each object that no foreign key refers to is then deleted. */
export async function releaseStoredObjects(executor, storedObjectIds) {
  if (storedObjectIds.length > 0) {
    await addJob(executor, 'deleteReleasedObjects', { storedObjectIds });
  }
}

export async function deleteReleasedObjects(context, { storedObjectIds }) {
  for (const storedObjectId of storedObjectIds) {
    try {
      // The row stays if the store fails, so no bytes are left without a record.
      await context.database.runTransaction(async (transaction) => {
        const object = await queries.deleteStoredObject(transaction, storedObjectId);
        if (object) {
          await deleteObjectBytes(context, object.storageKey);
        }
      });
    } catch (error) {
      if (!STILL_REFERENCED_CODES.includes(error.code)) {
        throw error;
      }
    }
  }
}

/** Deletes objects whose last reference went without a release, as in a cascading delete. */
export async function deleteOrphanedObjects(context) {
  const storedObjectIds = await queries.selectIdsWithoutVersion(context.database);
  await deleteReleasedObjects(context, { storedObjectIds });
}
