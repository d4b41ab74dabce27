import sql from 'sql-template-tag';
import { batchCalls } from '../../database/batches.js';
import { queryList } from '../../http/pagination.js';

export async function upsertCode(executor, { email, codeHash, expiresAt }) {
  await executor.execute(sql`
    INSERT INTO auth_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
  `);
}

export function incrementAttemptCount(executor, email) {
  return executor.queryRow(sql`
    UPDATE auth_codes SET attempt_count = attempt_count + 1 WHERE email = ${email}
    RETURNING attempt_count, expires_at
  `);
}

export async function deleteMatchingCode(executor, { email, codeHash }) {
  const rowCount = await executor.execute(sql`
    DELETE FROM auth_codes WHERE email = ${email} AND code_hash = ${codeHash}
  `);
  return rowCount === 1;
}

export async function deleteCodesExpiredBefore(executor, time) {
  await executor.execute(sql`DELETE FROM auth_codes WHERE expires_at < ${time}`);
}

export async function insertAuthToken(executor, { userId, tokenHash, deviceName, currentTime }) {
  await executor.execute(sql`
    INSERT INTO auth_tokens (user_id, token_hash, device_name, last_used_at)
    VALUES (${userId}, ${tokenHash}, ${deviceName}, ${currentTime})
  `);
}

const selectAuthTokenBatch = batchCalls((database, tokenHashes) =>
  database.queryRows(sql`
    SELECT id, user_id, token_hash, last_used_at FROM auth_tokens
    WHERE token_hash = ANY(${tokenHashes})
  `)
);

export async function selectAuthToken(database, tokenHash) {
  const authTokens = await selectAuthTokenBatch(database, tokenHash);
  return authTokens.find((authToken) => authToken.tokenHash === tokenHash);
}

export function selectAuthTokens(executor, { userId, authTokenId, cursor, limit }) {
  const statement = sql`
    SELECT id, device_name, created_at, last_used_at, id = ${authTokenId} AS is_current
    FROM auth_tokens WHERE user_id = ${userId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export async function updateLastUsedTime(executor, { authTokenId, currentTime }) {
  await executor.execute(sql`
    UPDATE auth_tokens SET last_used_at = ${currentTime} WHERE id = ${authTokenId}
  `);
}

export function deleteAuthToken(executor, { userId, authTokenId }) {
  return executor.execute(sql`
    DELETE FROM auth_tokens WHERE id = ${authTokenId} AND user_id = ${userId}
  `);
}

export async function deleteAuthTokensUnusedSince(executor, time) {
  await executor.execute(sql`DELETE FROM auth_tokens WHERE last_used_at < ${time}`);
}
