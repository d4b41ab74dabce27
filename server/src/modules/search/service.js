import { searchUsers } from '../users/service.js';
import * as queries from './queries.js';

export {
  buildPageColumns,
  buildProductColumns,
  FILE_COLUMNS,
  SESSION_COLUMNS,
} from './itemQueries.js';

const ITEM_TYPES = ['project', 'page', 'file', 'session', 'product', 'user'];
const OVERVIEW_LIMIT_PER_TYPE = 5;

function convertToUserItem(user) {
  const linkPath = `/studios/${user.handle}`;
  return { type: 'user', id: user.id, title: user.displayName, linkPath, details: { user } };
}

async function searchType(context, { query, ...options }) {
  if (options.type === 'user') {
    const { items, nextCursor } = await searchUsers(context, { ...options, query });
    return { items: items.map(convertToUserItem), nextCursor };
  }
  const words = query.match(/\S+/g) ?? [];
  if (options.type === 'page' && words.length > 0) {
    await queries.refreshPageTexts(context.database, options.userId);
  }
  return queries.selectMatchingItems(context.database, {
    ...options,
    phrase: words.join(' '),
    // The longest word is usually the most selective one.
    words: words.toSorted((first, second) => second.length - first.length),
  });
}

/** Lists the items of `type` that contain every word, or without a type the first few of each. */
export async function searchItems(context, { userId, query, type, ...options }) {
  if (type) {
    return searchType(context, { ...options, userId, query, type });
  }
  // An empty query lists the user's recent work, not everybody's names and launches.
  const isEmpty = query.trim() === '';
  const overview = { userId, query, limit: OVERVIEW_LIMIT_PER_TYPE, isOwnLaunchesOnly: isEmpty };
  const types = ITEM_TYPES.filter((itemType) => !isEmpty || itemType !== 'user');
  const lists = await Promise.all(
    types.map((itemType) => searchType(context, { ...overview, type: itemType }))
  );
  return {
    items: lists.flatMap((list) => list.items),
    nextCursor: null,
    truncatedTypes: types.filter((_type, index) => lists[index].nextCursor),
  };
}

/**
 * Returns the ids of the readable pages that match `words` best, the most recent ones on a tie.
 *
 * @param {string[]} [options.pageIds] The candidates. By default, every readable page is one.
 */
export async function rankPages(executor, options) {
  await queries.refreshPageTexts(executor, options.userId);
  return (await queries.selectRankedPages(executor, options)).map((page) => page.id);
}
