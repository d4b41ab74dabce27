import sql from 'sql-template-tag';

export function insertReport(executor, report) {
  const { userId, reportedUserId, subjectType, subjectId, reason, note = '' } = report;
  return executor.queryRow(sql`
    INSERT INTO reports (reporter_id, reported_user_id, subject_type, subject_id, reason, note)
    VALUES (${userId}, ${reportedUserId}, ${subjectType}, ${subjectId}, ${reason}, ${note.trim()})
    RETURNING id
  `);
}

export function selectOpenReports(executor) {
  return executor.queryRows(sql`
    SELECT reports.id, reports.created_at, subject_type, reason, note,
      '@' || reporters.handle AS reporter,
      concat_ws('/', '@' || reported_users.handle, products.slug) AS page,
      messages.body AS message
    FROM reports
    JOIN users AS reporters ON reporters.id = reporter_id
    JOIN users AS reported_users ON reported_users.id = reported_user_id
    LEFT JOIN products ON subject_type = 'product' AND products.id = subject_id
    LEFT JOIN messages ON subject_type = 'message' AND messages.id = subject_id
    WHERE resolved_at IS NULL ORDER BY reports.created_at
  `);
}

/** Resolves to false when no report has this id. */
export async function markReportResolved(executor, { reportId, currentTime }) {
  const rowCount = await executor.execute(sql`
    UPDATE reports SET resolved_at = ${currentTime} WHERE id = ${reportId}
  `);
  return rowCount > 0;
}
