import sql from 'sql-template-tag';

// Each fragment lists the `type, id, title, link_path, details` of an ItemSummary.

export function buildPageColumns(excerpt = sql`NULL`) {
  return sql`
    'page' AS type, pages.id, pages.title, '/pages/' || pages.id AS link_path,
    json_build_object(
      'kind', pages.kind, 'date', pages.updated_at, 'isSessionPlan', pages.is_session_plan,
      'excerpt', ${excerpt}
    ) AS details
  `;
}

export const SESSION_COLUMNS = sql`
  'session' AS type, sessions.id, sessions.name AS title, '/sessions/' || sessions.id AS link_path,
  json_build_object('status', sessions.status, 'date', sessions.start_at) AS details
`;

export const FILE_COLUMNS = sql`
  'file' AS type, files.id, files.name AS title, '/files/' || files.id AS link_path,
  json_build_object(
    'kind', files.kind, 'date', files.updated_at, 'sizeBytes', files.current_size_bytes,
    'mediaType', (SELECT media_type FROM stored_objects WHERE id = files.stored_object_id)
  ) AS details
`;

export function buildProductColumns(userId) {
  return sql`
    'product' AS type, products.id, products.title,
    CASE WHEN products.owner_id = ${userId} THEN '/launches/' || products.id ELSE (
      SELECT '/studios/' || handle || '/' || products.slug FROM users WHERE id = products.owner_id
    ) END AS link_path,
    json_build_object(
      'kind', products.type, 'status', products.status, 'date', products.date,
      'priceMinor', products.price_minor, 'currency', products.currency,
      'user', (SELECT summary FROM users WHERE id = products.owner_id AND id <> ${userId})
    ) AS details
  `;
}

export const PROJECT_COLUMNS = sql`
  'project' AS type, projects.id, projects.name AS title, '/projects/' || projects.id AS link_path,
  json_build_object('date', projects.updated_at) AS details
`;
