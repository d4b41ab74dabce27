import sql from 'sql-template-tag';

export async function addToAllowances(executor, { userId, storageBytes, creditCount }) {
  await executor.execute(sql`
    UPDATE users
    SET storage_quota_bytes = storage_quota_bytes + ${storageBytes},
      ai_credits = ai_credits + ${creditCount}
    WHERE id = ${userId}
  `);
}
