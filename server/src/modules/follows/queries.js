import sql from 'sql-template-tag';
import { IS_PUBLIC_STUDIO } from '../../access/studios.js';
import { buildBlockedCondition } from '../../access/users.js';
import { buildContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

/** Builds the Relationship of the API between `userId` and the row of `users` in scope. */
export function buildRelationship(userId) {
  return sql`(
    SELECT json_build_object(
      'isFollower', incoming.follower_id IS NOT NULL,
      'isInnerCircleMember', incoming.is_inner IS TRUE,
      'isFollowed', outgoing.follower_id IS NOT NULL,
      'grantsEarlyAccess', outgoing.is_inner IS TRUE,
      'isBlocked',
      EXISTS (SELECT FROM user_blocks WHERE blocker_id = viewer.id AND blocked_id = users.id)
    )
    FROM (SELECT ${userId}::uuid AS id) AS viewer
    LEFT JOIN follows AS incoming
      ON incoming.follower_id = users.id AND incoming.followee_id = viewer.id
    LEFT JOIN follows AS outgoing
      ON outgoing.follower_id = viewer.id AND outgoing.followee_id = users.id
  )`;
}

export async function selectRelationship(executor, { userId = null, otherUserId }) {
  const { relationship } = await executor.queryRow(sql`
    SELECT ${buildRelationship(userId)} AS relationship FROM users WHERE id = ${otherUserId}
  `);
  return relationship;
}

/** Builds a SELECT of the `id` and `listed_at` of everyone in a group. */
function buildGroupSelection({ userId, group, query }) {
  const followers = sql`
    SELECT follower_id AS id, created_at AS listed_at FROM follows WHERE followee_id = ${userId}
  `;
  const publishedStudios = sql`
    SELECT owner_id AS id, published_at AS listed_at FROM studios WHERE ${IS_PUBLIC_STUDIO}
  `;
  const activeUsers = sql`SELECT id, activated_at AS listed_at FROM users WHERE deleted_at IS NULL`;
  return {
    followers,
    innerCircle: sql`${followers} AND is_inner`,
    following: sql`
      SELECT followee_id AS id, created_at AS listed_at FROM follows WHERE follower_id = ${userId}
    `,
    discover: sql`
      SELECT * FROM (${query ? activeUsers : publishedStudios}) AS candidates
      WHERE listed_at IS NOT NULL AND id <> ${userId}
        AND NOT ${buildBlockedCondition(userId, sql`candidates.id`)}
    `,
  }[group];
}

export function selectMembers(executor, { userId, group, query, cursor, limit }) {
  const statement = sql`
    SELECT members.id, listed_at, users.summary AS user, bio,
      ${buildRelationship(userId)} AS relationship
    FROM (${buildGroupSelection({ userId, group, query })}) AS members
    JOIN users ON users.id = members.id
    WHERE ${query ? buildContainsCondition("handle || ' ' || display_name", query) : sql`TRUE`}
  `;
  return queryList(executor, statement, { sortColumn: 'listed_at', cursor, limit });
}

export async function countFollowers(executor, userId) {
  const row = await executor.queryRow(sql`
    SELECT follower_count FROM follower_counts WHERE user_id = ${userId}
  `);
  return row?.followerCount ?? 0;
}

export async function countFollowees(executor, userId) {
  const { count } = await executor.queryRow(sql`
    SELECT count(*) FROM follows WHERE follower_id = ${userId}
  `);
  return count;
}

export async function countInnerCircleMembers(executor, userId) {
  const { count } = await executor.queryRow(sql`
    SELECT count(*) FROM follows WHERE followee_id = ${userId} AND is_inner
  `);
  return count;
}

/** Returns the followers inside the Inner Circle, or those outside it. */
/** Without `isInner`, returns every follower. */
export async function selectFollowerIds(executor, { followeeId, isInner }) {
  const circleCondition = isInner ? sql`is_inner` : sql`NOT is_inner`;
  const rows = await executor.queryRows(sql`
    SELECT follower_id FROM follows
    WHERE followee_id = ${followeeId} AND ${isInner === undefined ? sql`TRUE` : circleCondition}
  `);
  return rows.map((row) => row.followerId);
}

/** Returns those of `followerIds` who have signed in only on the web. */
export async function selectWebOnlyFollowerIds(executor, followerIds) {
  const rows = await executor.queryRows(sql`
    SELECT id FROM users WHERE id = ANY(${followerIds}) AND NOT has_completed_profile
  `);
  return rows.map((row) => row.id);
}

export function selectFollow(executor, { followerId, followeeId }) {
  return executor.queryRow(sql`
    SELECT follower_id, followee_id, is_inner AS inner FROM follows
    WHERE follower_id = ${followerId} AND followee_id = ${followeeId}
  `);
}

/** Resolves to false when the follow exists. */
export async function insertFollow(executor, { followerId, followeeId }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO follows (follower_id, followee_id) VALUES (${followerId}, ${followeeId})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export async function updateFollow(executor, { followerId, followeeId, isInner }) {
  await executor.execute(sql`
    UPDATE follows SET is_inner = ${isInner}
    WHERE follower_id = ${followerId} AND followee_id = ${followeeId}
  `);
}

export async function deleteFollow(executor, { followerId, followeeId }) {
  await executor.execute(sql`
    DELETE FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}
  `);
}

export async function deleteUserFollows(executor, userId) {
  await executor.execute(sql`DELETE FROM follower_counts WHERE user_id = ${userId}`);
  await executor.execute(sql`
    DELETE FROM follows WHERE follower_id = ${userId} OR followee_id = ${userId}
  `);
}
