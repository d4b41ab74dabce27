import sql from 'sql-template-tag';
import { processMedia } from '../src/modules/files/processing.js';

/** Transcodes the current version of one file, without waiting for the job queue. */
export async function createFileStream({ context }, file) {
  const { storedObjectId } = await context.database.queryRow(sql`
    SELECT stored_object_id FROM files WHERE id = ${file.id}
  `);
  await processMedia(context, { storedObjectId });
}

export async function createPostStream(server, post) {
  const statement = sql`SELECT file_id AS id FROM posts WHERE id = ${post.id}`;
  await createFileStream(server, await server.context.database.queryRow(statement));
}
