import sql from 'sql-template-tag';
import { buildFilePermission } from '../../access/files.js';
import { buildPagePermission } from '../../access/pages.js';
import { buildManagedProductCondition } from '../../access/products.js';
import { buildSessionPermission } from '../../access/sessions.js';
import { queryList } from '../../http/pagination.js';
import {
  buildPageColumns,
  buildProductColumns,
  FILE_COLUMNS,
  SESSION_COLUMNS,
} from '../search/service.js';

// The fragments below select what the owner of the `projects` row in scope can still read in it.
const OWNER_ID = sql`projects.owner_id`;
// IS TRUE keeps the planner from scanning all of the owner's rows instead of the project's few.
const IS_OWN_ROW = sql`(owner_id = ${OWNER_ID}) IS TRUE`;

function buildItemIds(type) {
  return sql`ARRAY(
    SELECT item_id FROM project_items WHERE project_id = projects.id AND item_type = ${type}
  )`;
}

const FROM_PAGES = sql`
  FROM pages WHERE id = ANY(${buildItemIds('page')}) AND ${buildPagePermission(OWNER_ID)} IS NOT NULL
`;
const FROM_SESSIONS = sql`
  FROM sessions
  WHERE id = ANY(${buildItemIds('session')}) AND ${buildSessionPermission(OWNER_ID)} IS NOT NULL
`;
const FROM_FILES = sql`
  FROM files WHERE id = ANY(${buildItemIds('file')}) AND ${buildFilePermission(OWNER_ID)} IS NOT NULL
`;
const FROM_PRODUCTS = sql`
  FROM products
  WHERE id = ANY(${buildItemIds('product')}) AND ${buildManagedProductCondition(OWNER_ID)} IS TRUE
`;
// A take counts from its upload, before processing has found its media type.
const FROM_RECORDINGS = sql`
  FROM files JOIN stored_objects ON stored_objects.id = stored_object_id
  WHERE (files.id = ANY(${buildItemIds('file')}) OR session_id = ANY(${buildItemIds('session')}))
    AND (media_type IN ('audio', 'video') OR kind IN ('take', 'stem', 'roll'))
    AND ${buildFilePermission(OWNER_ID)} IS NOT NULL
`;
const FROM_OPEN_PRODUCTS = sql`${FROM_PRODUCTS} AND cancelled_at IS NULL AND taken_down_at IS NULL`;

const PROJECT_STATE = sql`json_build_object(
  'isFilm', (
    SELECT bool_or(kind = 'screenplay') AND NOT bool_or(kind = 'lyrics') ${FROM_PAGES}
  ) IS TRUE,
  'bookedSessionId', (
    SELECT id ${FROM_SESSIONS} AND is_scheduled ORDER BY status = 'done', start_at LIMIT 1
  ),
  'draftSessionId', (
    SELECT id ${FROM_SESSIONS} AND status = 'draft' AND ${IS_OWN_ROW}
    ORDER BY created_at DESC LIMIT 1
  ),
  'hasRecording', EXISTS (SELECT ${FROM_RECORDINGS}),
  'shareableFileId', (
    SELECT files.id ${FROM_RECORDINGS} AND ${IS_OWN_ROW}
    ORDER BY kind = 'stem', updated_at DESC LIMIT 1
  ),
  'hasSharedRecording', EXISTS (
    SELECT ${FROM_RECORDINGS} AND (
      EXISTS (SELECT FROM posts WHERE file_id = files.id)
      OR EXISTS (SELECT FROM review_links WHERE file_id = files.id)
      OR EXISTS (
        SELECT FROM shares
        WHERE resource_type = 'file' AND resource_id = files.id AND user_id <> ${OWNER_ID}
      )
    )
  ),
  'draftProductId', (
    SELECT id ${FROM_OPEN_PRODUCTS} AND status = 'draft' ORDER BY created_at DESC LIMIT 1
  ),
  'publishedProductId', (
    SELECT id ${FROM_OPEN_PRODUCTS} AND status <> 'draft'
    ORDER BY status = 'closed', created_at DESC LIMIT 1
  ),
  'hasSale', EXISTS (
    SELECT FROM orders
    WHERE product_id = ANY(${buildItemIds('product')}) AND status = 'paid' AND amount_minor > 0
  )
)`;

const SELECT_PROJECTS = sql`
  SELECT id, owner_id, name, created_at, updated_at, ${PROJECT_STATE} AS state,
    ARRAY(SELECT id ${FROM_PAGES} ORDER BY updated_at DESC) AS page_ids
  FROM projects
`;

export function selectProject(executor, projectId) {
  return executor.queryRow(sql`${SELECT_PROJECTS} WHERE id = ${projectId}`);
}

export function selectProjects(executor, { userId, cursor, limit }) {
  const statement = sql`${SELECT_PROJECTS} WHERE owner_id = ${userId}`;
  return queryList(executor, statement, { sortColumn: 'updated_at', cursor, limit });
}

export async function selectItems(executor, { projectId, cursor, limit }) {
  const statement = sql`
    SELECT type, items.id, title, link_path, details, type_index || title AS sort_key
    FROM projects, LATERAL (
      SELECT 0 AS type_index, ${buildPageColumns()} ${FROM_PAGES}
      UNION ALL SELECT 1, ${SESSION_COLUMNS} ${FROM_SESSIONS}
      UNION ALL SELECT 2, ${FILE_COLUMNS} ${FROM_FILES}
      UNION ALL SELECT 3, ${buildProductColumns(OWNER_ID)} ${FROM_PRODUCTS}
    ) AS items
    WHERE projects.id = ${projectId}
  `;
  const options = { sortColumn: 'sort_key', isAscending: true, cursor, limit };
  const { items, nextCursor } = await queryList(executor, statement, options);
  return { items: items.map(({ sortKey: _sortKey, ...item }) => item), nextCursor };
}

/** Returns the project's page ids, with its sessions' plans and pages. Some may be unreadable. */
export async function selectRelatedPageIds(executor, projectId) {
  const { pageIds } = await executor.queryRow(sql`
    SELECT ${buildItemIds('page')} || ARRAY(
      SELECT plan_page_id FROM sessions WHERE id = ANY(${buildItemIds('session')})
      UNION SELECT page_id FROM session_pages WHERE session_id = ANY(${buildItemIds('session')})
    ) AS page_ids
    FROM (SELECT ${projectId}::uuid AS id) AS projects
  `);
  return pageIds;
}

export async function hasOwnPage(executor, userId) {
  const statement = sql`SELECT id FROM pages WHERE owner_id = ${userId} AND NOT is_session_plan LIMIT 1`;
  return Boolean(await executor.queryRow(statement));
}

export function insertProject(executor, { userId, name }) {
  return executor.queryRow(sql`
    INSERT INTO projects (owner_id, name) VALUES (${userId}, ${name}) RETURNING id
  `);
}

/** Also locks the row and makes it the most recent project. False when it does not exist. */
export async function updateProject(executor, { projectId, name = null }) {
  const rowCount = await executor.execute(sql`
    UPDATE projects SET name = coalesce(${name}, name), updated_at = now() WHERE id = ${projectId}
  `);
  return rowCount > 0;
}

export async function deleteProject(executor, projectId) {
  await executor.execute(sql`DELETE FROM projects WHERE id = ${projectId}`);
}

export async function deleteUserProjects(executor, userId) {
  await executor.execute(sql`DELETE FROM projects WHERE owner_id = ${userId}`);
}

export async function countItems(executor, projectId) {
  const statement = sql`SELECT count(*) FROM project_items WHERE project_id = ${projectId}`;
  return (await executor.queryRow(statement)).count;
}

export async function insertItem(executor, { projectId, type, itemId }) {
  await executor.execute(sql`
    INSERT INTO project_items (project_id, item_type, item_id)
    VALUES (${projectId}, ${type}, ${itemId}) ON CONFLICT DO NOTHING
  `);
}

export async function deleteItem(executor, { projectId, type, itemId }) {
  await executor.execute(sql`
    DELETE FROM project_items
    WHERE project_id = ${projectId} AND item_type = ${type} AND item_id = ${itemId}
  `);
}
