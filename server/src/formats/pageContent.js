import { HttpError, UnprocessableError } from '../http/errors.js';
import { flattenBlocks, getBlockText } from './blocks.js';
import { MAX_NAME_LENGTH } from './limits.js';

export const MAX_BLOCK_DEPTH = 12;
export const MAX_COLUMN_COUNT = 50;
const MAX_BLOCK_COUNT = 10_000;
const MAX_CONTENT_BYTES = 1.5 * 1024 * 1024;

const REQUIRED_FIELDS_BY_TYPE = {
  kanban: ['columns', 'cards'],
  table: ['columns', 'rows'],
  graph: ['chartType', 'points'],
  audio: ['fileId'],
  image: ['fileId'],
  divider: [],
};

/**
 * What a version holds, and what a client submits.
 *
 * @typedef {{ title: string, titleMarks: object[], kind: string, fontLook: object | null,
 *   blocks: object[] }} PageContent
 */

/** @returns {PageContent} The content fields of the argument, with defaults, in a fixed order. */
export function createContent({
  title = '',
  titleMarks = [],
  kind = 'blank',
  fontLook = null,
  blocks = [],
}) {
  return { title, titleMarks, kind, fontLook, blocks };
}

function assertUniqueIds(items) {
  if (new Set(items.map((item) => item.id)).size < items.length) {
    throw new UnprocessableError('invalid_page', 'blocks contains a duplicate id');
  }
}

function assertValidBlock(block) {
  const { id, type, columns = [] } = block;
  for (const field of REQUIRED_FIELDS_BY_TYPE[type] ?? ['text']) {
    if (block[field] === undefined) {
      throw new UnprocessableError('invalid_page', `blockId=${id} of type=${type} lacks ${field}`);
    }
    if (Array.isArray(block[field])) {
      assertUniqueIds(block[field]);
    }
  }
  if (columns.length > MAX_COLUMN_COUNT) {
    const detail = `blockId=${id} has more than ${MAX_COLUMN_COUNT} columns`;
    throw new UnprocessableError('too_many_columns', detail);
  }
  if (block.cards?.some((card) => !columns.some((column) => column.id === card.column))) {
    throw new UnprocessableError('invalid_page', `blockId=${id} has a card in an unknown column`);
  }
}

export function assertBlockCount(blockCount) {
  if (blockCount > MAX_BLOCK_COUNT) {
    throw new HttpError(413, 'too_many_blocks', `The page exceeds ${MAX_BLOCK_COUNT} blocks`);
  }
}

const getChildren = (block) => block.children ?? [];

/** Throws for the rules and limits that the OpenAPI schema cannot express. */
export function assertValidBlocks(blocks) {
  const levels = [];
  for (let level = blocks; level.length > 0; level = level.flatMap(getChildren)) {
    levels.push(level);
    if (levels.length > MAX_BLOCK_DEPTH) {
      const detail = `blocks nests deeper than ${MAX_BLOCK_DEPTH} levels`;
      throw new UnprocessableError('page_too_deep', detail);
    }
  }
  const allBlocks = levels.flat();
  assertBlockCount(allBlocks.length);
  assertUniqueIds(allBlocks);
  allBlocks.forEach(assertValidBlock);
}

/** Returns the JSON to store, or throws when `content` is invalid or past a limit. */
export function serializeContent(content) {
  assertValidBlocks(content.blocks);
  const json = JSON.stringify(content);
  if (Buffer.byteLength(json) > MAX_CONTENT_BYTES) {
    throw new HttpError(413, 'page_too_large', `The page exceeds ${MAX_CONTENT_BYTES} bytes`);
  }
  return json;
}

export function isUsableTitle(title) {
  return typeof title === 'string' && title.trim() !== '' && title.length <= MAX_NAME_LENGTH;
}

export function getTitleKey(title) {
  return title.trim().toLowerCase().normalize('NFC');
}

/** Returns the page's `plainText`, and the due cards and files in it as `references`. */
export function indexContent(content) {
  const blocks = flattenBlocks(content.blocks).map((entry) => entry.block);
  const dueCards = blocks
    .flatMap((block) => (block.type === 'kanban' ? block.cards : []))
    .filter((card) => card.dueDate)
    .map(({ id, title, dueDate }) => ({ id, title, dueDate }));
  const fileIds = [...new Set(blocks.flatMap((block) => block.fileId?.toLowerCase() ?? []))];
  return { plainText: blocks.map(getBlockText).join('\n'), references: { dueCards, fileIds } };
}
