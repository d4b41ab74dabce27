import path from 'node:path';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { UnprocessableError } from '../http/errors.js';
import { parseFountainPage } from './fountain.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { parseMarkdownPage } from './markdown/pages.js';
import { assertValidBlocks } from './pageContent.js';

const NOTION_ID_PATTERN = / [\da-f]{32}$/;
// Android and Windows editors add .txt to a text file whose extension they do not know.
const ADDED_EXTENSION_PATTERN = /(?<=\.(?:fountain|md|markdown))\.txt$/i;

function createUnreadableError(reason, detail) {
  return new UnprocessableError('unreadable_file', detail, { reason });
}

export function decodeText(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    const reason = bytes.includes(0) ? 'binary' : 'encoding';
    throw createUnreadableError(reason, 'The file is not UTF-8, or UTF-16 with a byte order mark');
  }
}

/** Converts the bytes of a Markdown, plain text or Fountain file to page content. */
export function parseTextFile({ bytes, fileName }) {
  const text = decodeText(bytes);
  if (text.includes('\0')) {
    throw createUnreadableError('binary', 'The file is binary: it contains a NUL character');
  }
  if (text.trim() === '') {
    throw createUnreadableError('empty', 'The file is empty');
  }
  const { name, ext } = path.posix.parse(fileName.replace(ADDED_EXTENSION_PATTERN, ''));
  const defaultTitle = name
    .replace(NOTION_ID_PATTERN, '')
    .normalize('NFC')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .toWellFormed();
  const parsePage = ext.toLowerCase() === '.fountain' ? parseFountainPage : parseMarkdownPage;
  const content = parsePage(text, { defaultTitle });
  assertValidBlocks(content.blocks);
  return content;
}
