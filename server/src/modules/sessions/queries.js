import sql from 'sql-template-tag';
import { buildReadableSessions, buildSessionPermission } from '../../access/sessions.js';
import { queryList } from '../../http/pagination.js';

const MEMBERS_JSON = sql`to_json(ARRAY(
  SELECT json_build_object(
    'userId', user_id, 'user', users.summary, 'role', role, 'status', status,
    'canSeeFiles', can_see_files, 'canEditPlan', can_edit_plan
  )
  FROM session_members JOIN users ON users.id = user_id
  WHERE session_id = sessions.id ORDER BY session_members.created_at
))`;

function buildSessionColumns(userId) {
  const isUserRow = sql`session_id = sessions.id AND user_id = ${userId}`;
  return sql`
    id, owner_id, template_id, name, plan_page_id, room_id, status, start_at, end_at, time_zone,
    started_at, ended_at, revision, created_at,
    (SELECT name FROM rooms WHERE id = room_id) AS room,
    (SELECT summary FROM users WHERE id = owner_id) AS owner,
    ${MEMBERS_JSON} AS members,
    ${buildSessionPermission(userId)} AS permission,
    (SELECT can_see_files FROM session_participants WHERE ${isUserRow}) AS can_see_files,
    (SELECT status FROM session_members WHERE ${isUserRow}) AS member_status
  `;
}

function buildScopeCondition({ scope, currentTime }) {
  const isUpcoming = sql`(
    status IN ('draft', 'booked', 'live') AND (status <> 'booked' OR end_at > ${currentTime})
  )`;
  return { upcoming: isUpcoming, past: sql`NOT ${isUpcoming}` }[scope] ?? sql`TRUE`;
}

export function selectSession(executor, { userId, sessionId }) {
  return executor.queryRow(sql`
    SELECT ${buildSessionColumns(userId)} FROM sessions WHERE id = ${sessionId}
  `);
}

export function selectSessions(executor, { userId, scope, currentTime, cursor, limit }) {
  const statement = sql`
    SELECT ${buildSessionColumns(userId)} FROM ${buildReadableSessions(userId)}
    WHERE ${buildScopeCondition({ scope, currentTime })}
  `;
  const order =
    scope === 'upcoming'
      ? { sortColumn: "coalesce(start_at, 'infinity')", isAscending: true }
      : { sortColumn: 'coalesce(start_at, created_at)' };
  return queryList(executor, statement, { ...order, cursor, limit });
}

/** Counts the user's booked, live and done sessions that overlap the half-open range. */
export async function countScheduledSessions(executor, { userId, startAt, endAt }) {
  const { sessionCount } = await executor.queryRow(sql`
    SELECT count(*) AS session_count FROM ${buildReadableSessions(userId)}
    WHERE is_scheduled AND tstzrange(start_at, end_at) && tstzrange(${startAt}, ${endAt})
  `);
  return sessionCount;
}

export function selectOverlappingBooking(executor, { id, roomId, startAt, endAt }) {
  return executor.queryRow(sql`
    SELECT sessions.id, sessions.name, rooms.name AS room, start_at, end_at
    FROM sessions JOIN rooms ON rooms.id = room_id
    WHERE room_id = ${roomId} AND sessions.id <> ${id} AND is_scheduled
      AND tstzrange(start_at, end_at) && tstzrange(${startAt}, ${endAt})
    ORDER BY start_at LIMIT 1
  `);
}

export async function insertSession(executor, session) {
  const { id, ownerId, templateId, name, planPageId, roomId, status, startAt, endAt } = session;
  await executor.execute(sql`
    INSERT INTO sessions (
      id, owner_id, template_id, name, plan_page_id, room_id, status, start_at, end_at, time_zone
    ) VALUES (
      ${id}, ${ownerId}, ${templateId}, ${name}, ${planPageId}, ${roomId}, ${status}, ${startAt},
      ${endAt}, ${session.timeZone}
    )
  `);
}

export async function updateSession(executor, session) {
  const { id, name, roomId, status, startAt, endAt, timeZone, startedAt, endedAt } = session;
  await executor.execute(sql`
    UPDATE sessions SET
      name = ${name}, room_id = ${roomId}, status = ${status}, start_at = ${startAt},
      end_at = ${endAt}, time_zone = ${timeZone}, started_at = ${startedAt}, ended_at = ${endedAt}
    WHERE id = ${id}
  `);
}

export async function incrementRevision(executor, sessionId) {
  await executor.execute(sql`UPDATE sessions SET revision = revision + 1 WHERE id = ${sessionId}`);
}

/** Returns the `id` of each deleted session and the `participantIds` that it had. */
export function deleteSessions(executor, sessionIds) {
  return executor.queryRows(sql`
    DELETE FROM sessions WHERE id = ANY(${sessionIds})
    RETURNING id,
      ARRAY(SELECT user_id FROM session_participants WHERE session_id = sessions.id) AS participant_ids
  `);
}

export function selectOwnedSessions(executor, ownerId) {
  return executor.queryRows(sql`
    SELECT ${buildSessionColumns(ownerId)} FROM sessions WHERE owner_id = ${ownerId}
  `);
}
