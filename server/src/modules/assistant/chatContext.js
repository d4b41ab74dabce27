import { formatMoney } from '../../formats/money.js';
import { extractRelevantText, listKeywords } from '../../formats/passages.js';
import { getPage } from '../pages/service.js';
import {
  getProject,
  listProjectItems,
  listRelatedPageIds,
  MAX_PROJECT_ITEM_COUNT,
} from '../projects/service.js';
import { rankPages } from '../search/service.js';
import { listMessages } from './threads.js';

const MAX_PAGE_COUNT = 6;
const MAX_HISTORY_MESSAGE_COUNT = 10;
// Fractions of the budget. Pages get whatever these two leave.
const HISTORY_FRACTION = 0.25;
const PROJECT_FRACTION = 0.1;
// Room for a title and one passage.
const MIN_PAGE_LENGTH = 620;

const getMessageLength = ({ requestText, replyText }) => requestText.length + replyText.length;

/** Returns the latest chat messages, oldest first. The oldest reply may be cut to fit. */
async function readHistory(executor, thread, maxLength) {
  const { items } = await listMessages(executor, { ...thread, limit: MAX_HISTORY_MESSAGE_COUNT });
  const history = [];
  let remainingLength = maxLength;
  for (const message of items.filter((item) => !item.refinement)) {
    const maxReplyLength = remainingLength - message.requestText.length;
    if (maxReplyLength < 1) {
      break;
    }
    history.unshift({
      ...message,
      replyText: message.replyText.slice(0, maxReplyLength).toWellFormed(),
    });
    remainingLength -= getMessageLength(history[0]);
  }
  return history;
}

function describeItem({ type, title, details: { kind, status, date, priceMinor, currency } }) {
  const facts = [kind, status, date, currency && formatMoney(priceMinor, currency)];
  return `${type}: ${title} (${facts.filter(Boolean).join(', ')})`;
}

/** Names no page: a page reaches the prompt only as a recorded source. */
async function describeProject(executor, thread, maxLength) {
  const { name, completedStages, nextStep } = await getProject(executor, thread);
  const { items } = await listProjectItems(executor, { ...thread, limit: MAX_PROJECT_ITEM_COUNT });
  const lines = [
    `name: ${name}`,
    `completed stages: ${completedStages.join(', ') || 'none'}`,
    `next stage: ${nextStep.stage ?? 'none'}`,
    ...['product', 'session', 'file'].flatMap((type) =>
      items.filter((item) => item.type === type).map(describeItem)
    ),
  ];
  return lines.join('\n').slice(0, maxLength).toWellFormed();
}

async function listPageIds(executor, { userId, projectId, pageId }, keywords) {
  if (pageId) {
    return [pageId];
  }
  const pageIds = projectId && (await listRelatedPageIds(executor, projectId));
  return rankPages(executor, { userId, pageIds, words: keywords, limit: MAX_PAGE_COUNT });
}

async function readPages(executor, thread, { keywords, maxLength }) {
  const pageIds = await listPageIds(executor, thread, keywords);
  const pages = [];
  let remainingLength = maxLength;
  for (const pageId of pageIds) {
    if (remainingLength < MIN_PAGE_LENGTH) {
      break;
    }
    const { id, title, blocks } = await getPage(executor, { userId: thread.userId, pageId });
    // A long page leaves half of what remains to the pages after it.
    const pageLength =
      pageId === pageIds.at(-1) ? remainingLength : Math.max(remainingLength / 2, MIN_PAGE_LENGTH);
    const text = extractRelevantText(blocks, { keywords, maxLength: pageLength - title.length });
    pages.push({ id, title, text });
    remainingLength -= title.length + text.length;
  }
  return pages;
}

/**
 * Reads what goes into a chat prompt, at most `aiContextLength` characters in all.
 *
 * @param {import('./threads.js').Thread} thread
 */
export async function readChatContext(
  { database, settings: { aiContextLength } },
  thread,
  question
) {
  const history = await readHistory(database, thread, aiContextLength * HISTORY_FRACTION);
  const projectText = thread.projectId
    ? await describeProject(database, thread, aiContextLength * PROJECT_FRACTION)
    : '';
  const historyLength = history.reduce((sum, message) => sum + getMessageLength(message), 0);
  const pages = await readPages(database, thread, {
    keywords: listKeywords(question),
    maxLength: aiContextLength - historyLength - projectText.length,
  });
  return { history, projectText, pages };
}
