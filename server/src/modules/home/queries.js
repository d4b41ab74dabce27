import sql from 'sql-template-tag';

export async function countTakes(executor, userId) {
  const { count } = await executor.queryRow(sql`
    SELECT count(*) FROM files WHERE owner_id = ${userId} AND kind = 'take'
  `);
  return count;
}
