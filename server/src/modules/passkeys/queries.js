import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const PASSKEY_COLUMNS = sql`id, device_name, created_at, last_used_at`;

export async function insertChallenge(executor, { challengeHash, userId, expiresAt }) {
  await executor.execute(sql`
    INSERT INTO passkey_challenges (challenge_hash, user_id, expires_at)
    VALUES (${challengeHash}, ${userId}, ${expiresAt})
  `);
}

export async function deleteValidChallenge(executor, { challengeHash, userId, currentTime }) {
  const rowCount = await executor.execute(sql`
    DELETE FROM passkey_challenges
    WHERE challenge_hash = ${challengeHash} AND user_id IS NOT DISTINCT FROM ${userId}
      AND expires_at > ${currentTime}
  `);
  return rowCount === 1;
}

export async function deleteChallengesExpiredBefore(executor, time) {
  await executor.execute(sql`DELETE FROM passkey_challenges WHERE expires_at < ${time}`);
}

/** Returns undefined when the credential is already registered. */
export function insertPasskey(executor, { userId, credential, deviceName }) {
  return executor.queryRow(sql`
    INSERT INTO passkeys (user_id, credential_id, public_key, signature_count, device_name)
    VALUES (${userId}, ${credential.id}, ${credential.publicKey}, ${credential.counter}, ${deviceName})
    ON CONFLICT (credential_id) DO NOTHING
    RETURNING ${PASSKEY_COLUMNS}
  `);
}

export function selectCredential(executor, credentialId) {
  return executor.queryRow(sql`
    SELECT credential_id AS id, public_key, signature_count AS counter, user_id
    FROM passkeys WHERE credential_id = ${credentialId}
  `);
}

export async function updateCredentialUse(executor, { credentialId, signatureCount }) {
  await executor.execute(sql`
    UPDATE passkeys SET signature_count = ${signatureCount}, last_used_at = now()
    WHERE credential_id = ${credentialId}
  `);
}

export function selectPasskeys(executor, { userId, cursor, limit }) {
  const statement = sql`SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE user_id = ${userId}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function deletePasskey(executor, { userId, passkeyId }) {
  return executor.execute(
    sql`DELETE FROM passkeys WHERE id = ${passkeyId} AND user_id = ${userId}`
  );
}
