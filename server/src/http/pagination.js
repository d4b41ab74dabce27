import sql, { raw } from 'sql-template-tag';
import { BadRequestError } from './errors.js';

const DEFAULT_LIMIT = 50;
// SQLSTATE class 22: a value cannot be converted to its column's type.
const DATA_EXCEPTION_CLASS = '22';

function createCursorError() {
  return new BadRequestError('cursor is not a nextCursor value of this list');
}

function decodeCursor(cursor) {
  try {
    const [sortValue, id] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return { sortValue, id };
  } catch {
    throw createCursorError();
  }
}

function buildCursorCondition(cursor, { sortColumn, isAscending }) {
  if (!cursor) {
    return sql`TRUE`;
  }
  const { sortValue, id } = decodeCursor(cursor);
  return sql`(${raw(sortColumn)}, id) ${raw(isAscending ? '>' : '<')} (${sortValue}, ${id})`;
}

/**
 * Runs `statement` with keyset pagination and returns `{ items, nextCursor }`.
 *
 * @param statement A SELECT with no ORDER BY or LIMIT, whose output has `id` and `sortColumn`.
 * @param {object} options
 * @param {string} options.sortColumn A non-null output column or expression, written in code.
 */
export async function queryList(executor, statement, options) {
  const { sortColumn, isAscending = false, cursor, limit = DEFAULT_LIMIT } = options;
  const direction = raw(isAscending ? 'ASC' : 'DESC');
  const listStatement = sql`
    SELECT *, (${raw(sortColumn)})::text AS sort_value FROM (${statement}) AS list
    WHERE ${buildCursorCondition(cursor, { sortColumn, isAscending })}
    ORDER BY ${raw(sortColumn)} ${direction}, id ${direction}
    LIMIT ${limit + 1}
  `;
  const rows = await executor.queryRows(listStatement).catch((error) => {
    throw cursor && error.code?.startsWith(DATA_EXCEPTION_CLASS) ? createCursorError() : error;
  });

  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(({ sortValue: _sortValue, ...item }) => item),
    nextCursor:
      lastRow && Buffer.from(JSON.stringify([lastRow.sortValue, lastRow.id])).toString('base64url'),
  };
}

/** Paginates a fixed array by `id`. Without `limit`, returns every item after `cursor`. */
export function paginateItems(allItems, { cursor, limit = allItems.length }) {
  const startIndex = allItems.findIndex((item) => item.id === cursor) + 1;
  if (cursor && startIndex === 0) {
    throw createCursorError();
  }
  const items = allItems.slice(startIndex, startIndex + limit);
  return { items, nextCursor: startIndex + limit < allItems.length ? items.at(-1).id : null };
}
