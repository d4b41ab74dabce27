import sql, { join, raw } from 'sql-template-tag';

/**
 * Builds the body of a SET clause, leaving out undefined values.
 *
 * @param {Record<string, unknown>} valuesByColumn Keys are column names written in code.
 */
export function buildAssignments(valuesByColumn) {
  return join(
    Object.entries(valuesByColumn)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => sql`${raw(column)} = ${value}`)
  );
}

/** Like buildContainsCondition, for a column that stores the result of fold_text. */
export function buildFoldedContainsCondition(foldedColumn, query) {
  // As a subquery, the pattern is computed once instead of for every row.
  return sql`${raw(foldedColumn)} LIKE (SELECT build_contains_pattern(${query.trim()}))`;
}

/** Builds a condition that `column` contains `query`, ignoring case and accents. */
export function buildContainsCondition(column, query) {
  return buildFoldedContainsCondition(`fold_text(${column})`, query);
}
