import sql from 'sql-template-tag';

/** Inserts `followerCount` new accounts that follow `followeeId`, and returns their ids. */
export async function insertFollowers(
  { database },
  { followeeId, followerCount, isInner = false }
) {
  const rows = await database.queryRows(sql`
    WITH followers AS (
      INSERT INTO users (handle, display_name, activated_at)
      SELECT 'fan-' || left(md5(gen_random_uuid()::text), 16), 'Fan ' || number, now()
      FROM generate_series(1, ${followerCount}::integer) AS number
      RETURNING id
    )
    INSERT INTO follows (follower_id, followee_id, is_inner)
    SELECT id, ${followeeId}, ${isInner} FROM followers
    RETURNING follower_id
  `);
  return rows.map((row) => row.followerId);
}
