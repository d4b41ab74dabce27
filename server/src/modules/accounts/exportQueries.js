import sql from 'sql-template-tag';
import { HAS_UNREADABLE_SOURCE } from '../../access/projects.js';

/** Returns the statement behind each JSON file of an export. None selects a secret or its hash. */
export function buildRecordStatements(userId) {
  return {
    account: sql`
      SELECT id, email, handle, display_name, bio, storage_quota_bytes, ai_credits, created_at
      FROM users WHERE id = ${userId}
    `,
    handles: sql`SELECT handle, claimed_at FROM claimed_handles WHERE user_id = ${userId}`,
    devices: sql`SELECT device_name, created_at, last_used_at FROM auth_tokens WHERE user_id = ${userId}`,
    passkeys: sql`SELECT device_name, created_at, last_used_at FROM passkeys WHERE user_id = ${userId}`,
    notifications: sql`SELECT * FROM notifications WHERE user_id = ${userId}`,
    'shared-with-me': sql`SELECT * FROM shares WHERE user_id = ${userId}`,
    'page-comments': sql`SELECT * FROM page_comments WHERE author_id = ${userId}`,
    'font-looks': sql`SELECT * FROM font_looks WHERE user_id = ${userId}`,
    sessions: sql`SELECT * FROM sessions WHERE owner_id = ${userId}`,
    'session-members': sql`
      SELECT session_members.* FROM session_members JOIN sessions ON sessions.id = session_id
      WHERE ${userId} IN (user_id, owner_id)
    `,
    rooms: sql`SELECT * FROM rooms WHERE owner_id = ${userId}`,
    files: sql`SELECT * FROM files WHERE owner_id = ${userId}`,
    'file-comments': sql`
      SELECT file_comments.* FROM file_comments JOIN files ON files.id = file_id
      WHERE ${userId} IN (author_id, owner_id)
    `,
    'shared-space': sql`SELECT * FROM storage_allocations WHERE ${userId} IN (giver_id, recipient_id)`,
    mixes: sql`SELECT * FROM mixes WHERE owner_id = ${userId}`,
    launches: sql`SELECT * FROM products WHERE owner_id = ${userId}`,
    orders: sql`
      SELECT id, buyer_id, seller_id, product_id, title, quantity, amount_minor, currency, status,
        created_at, paid_at
      FROM orders WHERE ${userId} IN (buyer_id, seller_id)
    `,
    wallet: sql`SELECT * FROM wallet_entries WHERE user_id = ${userId}`,
    'payout-account': sql`
      SELECT holder_name, masked_number, is_verified FROM payout_accounts WHERE user_id = ${userId}
    `,
    applications: sql`SELECT * FROM applications WHERE user_id = ${userId}`,
    'camp-templates': sql`SELECT * FROM camp_templates WHERE owner_id = ${userId}`,
    studio: sql`SELECT * FROM studios WHERE owner_id = ${userId}`,
    follows: sql`
      SELECT follows.*, handle FROM follows JOIN users ON users.id IN (follower_id, followee_id)
      WHERE ${userId} IN (follower_id, followee_id) AND users.id <> ${userId}
    `,
    posts: sql`SELECT * FROM posts WHERE author_id = ${userId}`,
    'post-comments': sql`SELECT * FROM post_comments WHERE author_id = ${userId}`,
    listens: sql`SELECT * FROM post_listens WHERE user_id = ${userId}`,
    messages: sql`SELECT * FROM messages WHERE ${userId} IN (from_id, to_id) ORDER BY created_at`,
    projects: sql`SELECT * FROM projects WHERE owner_id = ${userId}`,
    'project-items': sql`
      SELECT project_items.* FROM project_items JOIN projects ON projects.id = project_id
      WHERE owner_id = ${userId}
    `,
    assistant: sql`
      SELECT * FROM assistant_messages WHERE user_id = ${userId} AND NOT ${HAS_UNREADABLE_SOURCE}
    `,
    'blocked-people': sql`SELECT * FROM user_blocks WHERE blocker_id = ${userId}`,
    reports: sql`SELECT * FROM reports WHERE reporter_id = ${userId}`,
  };
}

export function selectPages(executor, userId) {
  return executor.queryRows(sql`
    SELECT id, title, version FROM pages WHERE owner_id = ${userId} ORDER BY updated_at DESC
  `);
}

export function selectFileVersions(executor, userId) {
  return executor.queryRows(sql`
    SELECT name, uploaded_name, file_versions.version, storage_key,
      file_versions.version = files.version AS is_current, size_bytes,
      ARRAY(
        SELECT ancestors.name FROM folders JOIN folders AS ancestors ON ancestors.id = ANY(folders.path_ids)
        WHERE folders.id = files.folder_id AND folders.owner_id = ${userId}
        ORDER BY cardinality(ancestors.path_ids)
      ) AS folder_names
    FROM files
    JOIN file_versions ON file_id = files.id
    JOIN stored_objects ON stored_objects.id = file_versions.stored_object_id
    WHERE owner_id = ${userId} ORDER BY file_versions.created_at
  `);
}

export async function selectAvatarId(executor, userId) {
  return (await executor.queryRow(sql`SELECT avatar_id FROM users WHERE id = ${userId}`)).avatarId;
}
