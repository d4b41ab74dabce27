import { normalizeRichText, renderRichText, trimLineEnds } from '../richText.js';
import { tokenizeInline } from './tokenizer.js';

const DELIMITERS = { bold: '**', italic: '*', strikethrough: '~~', code: '`' };
const TAGS = { bold: 'strong', italic: 'em', strikethrough: 's', code: 'code', link: 'a' };
const MARK_TYPES_BY_TAG = new Map(Object.entries(TAGS).map(([type, tag]) => [tag, type]));
// Only tags with the data-mark attribute become marks. Any other HTML stays text.
const OPENING_TAG_PATTERN = /^<(strong|em|s|code|a) data-mark(?: href="([^"]*)")?>$/;
const LINE_START_SYNTAX_PATTERN = /^([ \t]*)(?:([-+#=:])|(\d+)([.)]))/gm;

/** Replaces the characters that `pattern` matches with numeric character references. */
export function encodeCharacters(text, pattern) {
  return text.replace(pattern, (character) => `&#${character.charCodeAt(0)};`);
}

export function decodeCharacters(text) {
  return text.replace(/&#([1-9]\d{0,3});/g, (_match, code) => String.fromCharCode(code));
}

/**
 * @param {boolean} [options.isSingleLine] For headings and cells, where `<br>` is a line break.
 * @returns {import('../richText.js').RichText}
 */
export function parseInline(source, { isSingleLine } = {}) {
  let text = '';
  let linkTitle = null;
  const marks = [];
  const openMarks = [];
  const openTags = [];

  function openMark(tag, href) {
    const type = MARK_TYPES_BY_TAG.get(tag);
    openMarks.push({ type, startIndex: text.length, ...(type === 'link' && { href }) });
  }

  function closeMark() {
    marks.push({ ...openMarks.pop(), endIndex: text.length });
  }

  /** A mark can hold neither a title nor an address without text, so those become text. */
  function closeLink() {
    const { startIndex, href = '' } = openMarks.at(-1);
    text += startIndex === text.length ? href : '';
    closeMark();
    text += linkTitle ? ` (${linkTitle})` : '';
  }

  function addHtml(html) {
    const [, tag, href = ''] = html.match(OPENING_TAG_PATTERN) ?? [];
    if (tag) {
      openMark(tag, decodeCharacters(href));
      openTags.push(tag);
    } else if (html === `</${openTags.at(-1)}>` && openTags.length > 0) {
      closeMark();
      openTags.pop();
    } else {
      text += isSingleLine && html === '<br>' ? '\n' : html;
    }
  }

  // A backslash line break is removed first, because its rule skips the next line's indent.
  const lines = trimLineEnds(source).replace(/\\[\\\n]/g, (pair) => pair.replace('\\\n', '\n'));
  for (const token of tokenizeInline(lines)) {
    if (token.type === 'link_open') {
      linkTitle = token.attrGet('title');
      openMark('a', token.attrGet('href'));
    } else if (token.type === 'link_close') {
      closeLink();
    } else if (token.nesting > 0) {
      openMark(token.tag);
    } else if (token.nesting < 0) {
      closeMark();
    } else if (token.type === 'code_inline') {
      openMark('code');
      text += token.content;
      closeMark();
    } else if (token.type === 'html_inline') {
      addHtml(token.content);
    } else {
      text += token.content;
    }
  }
  return normalizeRichText({ text, marks });
}

function getMarkdownDelimiters({ type, href = '' }) {
  return type === 'link' ? ['[', `](${href})`] : [DELIMITERS[type], DELIMITERS[type]];
}

function getTagDelimiters({ type, href = '' }) {
  const attribute = type === 'link' ? ` href="${encodeCharacters(href, /["&<>|\\\r\n]/g)}"` : '';
  return [`<${TAGS[type]} data-mark${attribute}>`, `</${TAGS[type]}>`];
}

function escapeSyntax(text) {
  return encodeCharacters(text.replace(/[\\`*_~[\]<>&]/g, '\\$&'), /\r/g);
}

function escapeLineStarts(source) {
  const escapedSource = source.replace(
    LINE_START_SYNTAX_PATTERN,
    (_match, indent, symbol, digits = '', separator) => `${indent}${digits}\\${symbol ?? separator}`
  );
  return encodeCharacters(escapedSource, /^[ \t]|\|/g);
}

/** Ways to write rich text, from the most readable to the one that can hold anything. */
export const INLINE_RENDERERS = [
  (richText) => renderRichText(richText, { getDelimiters: getMarkdownDelimiters }),
  (richText) =>
    escapeLineStarts(
      renderRichText(richText, {
        getDelimiters: getMarkdownDelimiters,
        escapeText: (text, marks) =>
          marks.some((mark) => mark.type === 'code') ? text : escapeSyntax(text),
      })
    ),
  (richText) =>
    escapeLineStarts(
      renderRichText(richText, { getDelimiters: getTagDelimiters, escapeText: escapeSyntax })
    ),
];
