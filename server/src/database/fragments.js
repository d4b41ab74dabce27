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

/** Builds a condition that `column` contains `query`, ignoring case and accents. */
export function buildContainsCondition(column, query) {
  return sql`fold_text(${raw(column)}) LIKE build_contains_pattern(${query.trim()})`;
}
