import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const SELECT_SHARES = sql`
  SELECT shares.id, resource_type, resource_id, user_id, permission, shares.created_at,
    users.summary AS user
  FROM shares JOIN users ON users.id = user_id
`;

export function selectShare(executor, shareId) {
  return executor.queryRow(sql`${SELECT_SHARES} WHERE shares.id = ${shareId}`);
}

export function selectShares(executor, { resourceType, resourceId, cursor, limit }) {
  const statement = sql`
    ${SELECT_SHARES} WHERE resource_type = ${resourceType} AND resource_id = ${resourceId}
  `;
  const options = { sortColumn: 'created_at', isAscending: true, cursor, limit };
  return queryList(executor, statement, options);
}

export function upsertShare(executor, { resourceType, resourceId, userId, permission }) {
  // xmax is 0 on a row that was inserted, not updated.
  return executor.queryRow(sql`
    INSERT INTO shares (resource_type, resource_id, user_id, permission)
    VALUES (${resourceType}, ${resourceId}, ${userId}, ${permission})
    ON CONFLICT (resource_type, resource_id, user_id) DO UPDATE SET permission = excluded.permission
    RETURNING id, xmax = 0 AS is_new
  `);
}

export async function deleteShare(executor, shareId) {
  await executor.execute(sql`DELETE FROM shares WHERE id = ${shareId}`);
}

export async function updatePermission(executor, { shareId, permission }) {
  await executor.execute(sql`UPDATE shares SET permission = ${permission} WHERE id = ${shareId}`);
}

/** Returns the deleted share, or undefined when the user had none. */
export function deletePageShare(executor, { pageId, userId }) {
  return executor.queryRow(sql`
    DELETE FROM shares
    WHERE resource_type = 'page' AND resource_id = ${pageId} AND user_id = ${userId}
    RETURNING id, resource_type, resource_id, user_id
  `);
}
