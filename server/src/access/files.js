import sql from 'sql-template-tag';
import {
  assertFolderPermission,
  buildFolderPermission,
  buildReadableFolderIds,
  buildSharedIds,
} from './folders.js';
import { buildPagePermission, buildReadablePageIds, PAGE_READER_IDS } from './pages.js';
import { assertPermission, buildReadableRows, buildSharePermission } from './permissions.js';

// The pages in which the row of `files` in scope was placed by its owner.
const FROM_EMBEDDING_PAGES = sql`
  FROM page_files JOIN pages ON pages.id = page_files.page_id
  WHERE page_files.file_id = files.id AND placed_by = files.owner_id
`;

/** Like buildFilePermission, but a page grants nothing. Older versions and comments need this. */
export function buildDrivePermission(userId) {
  return sql`CASE WHEN files.owner_id = ${userId} THEN 'owner'::permission ELSE greatest(
    ${buildSharePermission({ resourceType: 'file', resourceId: sql`files.id`, userId })},
    (
      -- Owning a folder does not make a collaborator's file in it one's own.
      SELECT CASE WHEN folders.owner_id = ${userId} THEN 'edit'
        ELSE ${buildFolderPermission(userId)} END
      FROM folders WHERE folders.id = files.folder_id
    ),
    (
      SELECT 'comment'::permission FROM session_participants
      WHERE session_id = files.session_id AND user_id = ${userId} AND can_see_files LIMIT 1
    )
  ) END`;
}

/** Builds the user's permission on the row of `files` in scope, or null. */
export function buildFilePermission(userId) {
  return sql`coalesce(
    ${buildDrivePermission(userId)},
    (
      SELECT 'view'::permission ${FROM_EMBEDDING_PAGES}
        AND ${buildPagePermission(userId)} IS NOT NULL LIMIT 1
    )
  )`;
}

/** Builds a FROM item named `files` with the rows that the user can read. */
export function buildReadableFiles(userId) {
  const isOtherUsersFile = sql`files.owner_id <> ${userId}`;
  const sharedIds = sql`
    ${buildSharedIds('file', userId)}
    UNION ALL
    SELECT id FROM files
    WHERE folder_id = ANY(ARRAY(${buildReadableFolderIds(userId)})) AND ${isOtherUsersFile}
    UNION ALL
    SELECT id FROM files WHERE ${isOtherUsersFile} AND session_id = ANY(ARRAY(
      SELECT session_id FROM session_participants WHERE user_id = ${userId} AND can_see_files
    ))
    UNION ALL
    SELECT file_id FROM page_files JOIN files ON files.id = file_id AND owner_id = placed_by
    WHERE page_id IN ${buildReadablePageIds(userId)} AND ${isOtherUsersFile}
  `;
  return buildReadableRows('files', { userId, sharedIds });
}

/** Builds a condition that the user takes part in the row of `sessions` in scope. */
export function buildParticipantCondition(userId) {
  return sql`EXISTS (
    SELECT FROM session_participants WHERE session_id = sessions.id AND user_id = ${userId}
  )`;
}

/**
 * Returns the file's `id`, `ownerId`, `name`, `kind`, `storedObjectId`, `mediaType` and the user's
 * `permission`.
 */
export async function assertFilePermission(executor, { userId, fileId, permission }) {
  const file = await executor.queryRow(sql`
    SELECT files.id, owner_id, name, kind, stored_object_id, media_type,
      ${buildFilePermission(userId)} AS permission
    FROM files JOIN stored_objects ON stored_objects.id = stored_object_id
    WHERE files.id = ${fileId}
  `);
  return assertPermission(file, permission, `fileId=${fileId}`);
}

export async function assertCanSeeFileHistory(executor, { userId, fileId }) {
  const file = await executor.queryRow(sql`
    SELECT ${buildDrivePermission(userId)} AS permission FROM files WHERE id = ${fileId}
  `);
  assertPermission(file, 'view', `The history of fileId=${fileId}`);
}

/** Every participant may record in a session and list the files that they can read there. */
export async function assertFileContainerAccess(executor, options) {
  const { userId, folderId, sessionId, permission } = options;
  if (folderId) {
    await assertFolderPermission(executor, { userId, folderId, permission });
  }
  if (sessionId) {
    const session = await executor.queryRow(sql`
      SELECT CASE WHEN ${buildParticipantCondition(userId)} THEN 'edit' END AS permission
      FROM sessions WHERE id = ${sessionId}
    `);
    assertPermission(session, permission, `sessionId=${sessionId}`);
  }
}

/** A comment is deleted by its author or by the file's owner. */
export function assertCanDeleteFileComment(executor, { userId, fileId, authorId }) {
  const permission = authorId === userId ? 'view' : 'owner';
  return assertFilePermission(executor, { userId, fileId, permission });
}

/** Returns the ids of the users who can read one of the files. */
export async function listFileReaderIds(executor, fileIds) {
  const rows = await executor.queryRows(sql`
    SELECT DISTINCT readers.user_id
    FROM files LEFT JOIN folders ON folders.id = folder_id, LATERAL (
      SELECT files.owner_id AS user_id
      UNION ALL SELECT folders.owner_id
      UNION ALL SELECT user_id FROM shares WHERE resource_type = 'file' AND resource_id = files.id
      UNION ALL
      SELECT user_id FROM shares WHERE resource_type = 'folder' AND resource_id = ANY(path_ids)
      UNION ALL
      SELECT user_id FROM session_participants WHERE session_id = files.session_id AND can_see_files
      UNION ALL SELECT unnest(${PAGE_READER_IDS}) ${FROM_EMBEDDING_PAGES}
    ) AS readers
    WHERE files.id = ANY(${fileIds}) AND readers.user_id IS NOT NULL
  `);
  return rows.map((row) => row.userId);
}
