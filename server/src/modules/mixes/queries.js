import sql from 'sql-template-tag';
import { buildMixPermission, buildReadableMixes } from '../../access/mixes.js';
import { queryList } from '../../http/pagination.js';

function buildSummaryColumns(userId) {
  return sql`
    id, session_id, name, track_count, frame_count, version, updated_at,
    ${buildMixPermission(userId)} AS permission,
    (SELECT name FROM sessions WHERE sessions.id = mixes.session_id) AS session_name
  `;
}

export function selectMixes(executor, { userId, sessionId, cursor, limit }) {
  const statement = sql`
    SELECT ${buildSummaryColumns(userId)} FROM ${buildReadableMixes(userId)}
    WHERE ${sessionId ? sql`session_id = ${sessionId}` : sql`TRUE`}
  `;
  return queryList(executor, statement, { sortColumn: 'updated_at', cursor, limit });
}

export function selectMix(executor, { userId, mixId }) {
  return executor.queryRow(sql`
    SELECT ${buildSummaryColumns(userId)}, owner_id, content FROM mixes WHERE id = ${mixId}
  `);
}

export function selectOwnedMixes(executor, ownerId) {
  return executor.queryRows(sql`SELECT id FROM mixes WHERE owner_id = ${ownerId} ORDER BY id`);
}

/** An advisory lock, because the first save of a mix has no row to lock. */
export async function lockMix(transaction, mixId) {
  await transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended('mix:' || ${mixId}::uuid, 0))
  `);
}

/** An existing mix keeps its owner and session. */
export async function upsertMix(executor, { mixId, ownerId, sessionId, content, updatedAt }) {
  const endFrames = content.tracks.flatMap(({ clips }) =>
    clips.map((clip) => clip.startFrame + clip.frameCount)
  );
  await executor.execute(sql`
    INSERT INTO mixes (id, owner_id, session_id, content, name, track_count, frame_count, updated_at)
    VALUES (${mixId}, ${ownerId}, ${sessionId}, ${JSON.stringify(content)}, ${content.name},
      ${content.tracks.length}, ${Math.max(0, ...endFrames)}, ${updatedAt})
    ON CONFLICT (id) DO UPDATE SET content = excluded.content, name = excluded.name,
      track_count = excluded.track_count, frame_count = excluded.frame_count,
      updated_at = excluded.updated_at, version = mixes.version + 1
  `);
}

export function selectSave(executor, { mixId, mutationId }) {
  return executor.queryRow(sql`
    SELECT has_conflict FROM mix_saves WHERE mix_id = ${mixId} AND mutation_id = ${mutationId}
  `);
}

export function insertSave(executor, { mixId, mutationId, hasConflict }) {
  return executor.queryRow(sql`
    INSERT INTO mix_saves (mix_id, mutation_id, has_conflict)
    VALUES (${mixId}, ${mutationId}, ${hasConflict}) RETURNING has_conflict
  `);
}

export async function deleteMix(executor, mixId) {
  await executor.execute(sql`DELETE FROM mixes WHERE id = ${mixId}`);
}
