import sql from 'sql-template-tag';
import { processStoredObject } from '../src/modules/storedObjects/service.js';

/** Transcodes this post's file only, without waiting for the job queue. */
export async function createPostStream({ context }, post) {
  const file = await context.database.queryRow(sql`
    SELECT stored_object_id FROM posts JOIN files ON files.id = file_id WHERE posts.id = ${post.id}
  `);
  await processStoredObject(context, file.storedObjectId);
}
