import sql from 'sql-template-tag';
import { buildBlockedCondition } from '../../access/users.js';
import { buildAssignments, buildContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';
import { buildHandleOwnerId } from './handleQueries.js';

// An active account is searchable, so its name must not be derived from its address.
const DEFAULT_DISPLAY_NAME = 'New member';
const ACCOUNT_COLUMNS = sql`
  id, email, handle, display_name, bio, summary->>'avatarPath' AS avatar_path,
  has_completed_profile, storage_quota_bytes, storage_used_bytes, ai_credits, created_at,
  display_name <> ${DEFAULT_DISPLAY_NAME} AS has_display_name
`;
const IS_ACTIVE = sql`activated_at IS NOT NULL AND deleted_at IS NULL`;

export function selectAccount(executor, userId) {
  return executor.queryRow(sql`SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = ${userId}`);
}

export async function selectUserSummary(executor, userId) {
  const row = await executor.queryRow(sql`
    SELECT summary FROM users WHERE id = ${userId} AND deleted_at IS NULL
  `);
  return row?.summary;
}

export async function selectProfileByHandle(executor, handle) {
  const row = await executor.queryRow(sql`
    SELECT summary, bio FROM users WHERE id = ${buildHandleOwnerId(handle)} AND ${IS_ACTIVE}
  `);
  return row && { ...row.summary, bio: row.bio };
}

/** Returns the summary of the user with `email`, inserting the row when there is none. */
export async function upsertUser(executor, { email, handle, displayName }) {
  const row = await executor.queryRow(sql`
    INSERT INTO users (email, handle, display_name) VALUES (${email}, ${handle}, ${displayName})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING summary
  `);
  return row.summary;
}

export async function updateActivation(executor, userId) {
  await executor.execute(sql`
    UPDATE users SET activated_at = now(), display_name = ${DEFAULT_DISPLAY_NAME}
    WHERE id = ${userId} AND activated_at IS NULL
  `);
}

export function updateUser(executor, userId, { displayName, handle, bio, hasCompletedProfile }) {
  const assignments = buildAssignments({
    display_name: displayName,
    handle,
    bio,
    has_completed_profile: hasCompletedProfile,
  });
  return executor.queryRow(sql`
    UPDATE users SET ${assignments} WHERE id = ${userId} RETURNING ${ACCOUNT_COLUMNS}
  `);
}

/** Serializes transactions that count or sum one user's rows before writing. */
export async function lockUser(transaction, userId) {
  await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

export async function selectMatchingUsers(executor, { userId, query, cursor, limit }) {
  const statement = sql`
    SELECT id, summary, (handle <> lower(${query}))::text || handle AS sort_key FROM users
    WHERE ${buildContainsCondition("handle || ' ' || display_name", query)}
      AND id <> ${userId} AND ${IS_ACTIVE} AND NOT ${buildBlockedCondition(userId, sql`users.id`)}
  `;
  // sort_key starts with "false" for the exact handle, which puts it first.
  const options = { sortColumn: 'sort_key', isAscending: true, cursor, limit };
  const { items, nextCursor } = await queryList(executor, statement, options);
  return { items: items.map((item) => item.summary), nextCursor };
}
