import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const BATCH_SIZE = 1000;

async function* generateRows({ fetchList, convertItem }) {
  let cursor;
  do {
    const list = await fetchList({ cursor, limit: BATCH_SIZE });
    yield* list.items.map(convertItem);
    cursor = list.nextCursor;
  } while (cursor);
}

/**
 * Streams a whole paginated list as a CSV download. Text that a spreadsheet would run as a formula
 * is escaped. A `{ decimal }` cell is a number written by the server, and keeps its minus sign.
 *
 * @param {object} table
 * @param {(pagination: { cursor?: string, limit: number }) => Promise<object>} table.fetchList
 * @param {(item: object) => unknown[]} table.convertItem Returns one cell for each of `columns`.
 */
export async function sendCsv(response, { fileName, columns, ...table }) {
  const stringifier = stringify({
    columns,
    header: true,
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    quoted_string: true,
    escape_formulas: true,
    cast: {
      date: (date) => date.toISOString(),
      object: ({ decimal }) => ({ value: decimal, escape_formulas: false }),
    },
  });
  await pipeline(generateRows(table), stringifier, response.attachment(fileName));
}
