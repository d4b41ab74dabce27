import { rules } from 'fountain-js';
import { createBlock, flattenBlocks, getBlockText } from './blocks.js';
import { createContent, isUsableTitle } from './pageContent.js';
import { normalizeRichText, renderRichText } from './richText.js';

// Paragraphs are classified with fountain-js's grammar. Its lexer is not used, because it drops
// boneyard text and takes quadratic time.

// Two spaces on an otherwise empty line continue a paragraph.
const PARAGRAPH_BREAK_PATTERN = /\n(?:(?! {2}\n)[ \t]*\n)+/;
const TITLE_PATTERN = /^title:[ \t]*(?:\n[ \t]+)?(\S.*)(?:\n(?![ \t])|$(?!\n))/im;
const EMPHASIS_PATTERN = /(?<![\\*])(\*{1,3})([^*\s](?:[^*\n]*[^*\s\\])?)\1(?!\*)/g;
const MARK_TYPES_BY_DELIMITER = { '*': ['italic'], '**': ['bold'], '***': ['italic', 'bold'] };
const DELIMITERS = { italic: '*', bold: '**' };
const VERBATIM_RULES = [rules.centered, rules.synopsis, rules.note];
const SPEECH_TYPES = ['parenthetical', 'dialogue'];
// Some of the grammar's patterns backtrack, so they see only a bounded form of each line.
const MAX_CUE_LENGTH = 200;

function matchesRule(rule, line, suffix = '') {
  return line.length <= MAX_CUE_LENGTH && rule.test(line.trim().replace(/\s+/g, ' ') + suffix);
}

const isCharacterCue = (line) => matchesRule(rules.dialogue, line, '\nspeech');

function parseEmphasis(source) {
  const marks = [];
  let removedLength = 0;
  const text = source.replace(EMPHASIS_PATTERN, (_match, delimiter, content, index) => {
    const startIndex = index - removedLength;
    for (const type of MARK_TYPES_BY_DELIMITER[delimiter]) {
      marks.push({ type, startIndex, endIndex: startIndex + content.length });
    }
    removedLength += 2 * delimiter.length;
    return content;
  });
  return normalizeRichText({ text, marks });
}

const createElement = (type, source) => createBlock(type, parseEmphasis(source));

function parseDialogue([cue, ...lines]) {
  const parts = [{ type: 'character', lines: [cue.replace(/^@/, '')] }];
  for (const line of lines) {
    const type = matchesRule(rules.parenthetical, line) ? 'parenthetical' : 'dialogue';
    if (type === 'dialogue' && parts.at(-1).type === type) {
      parts.at(-1).lines.push(line);
    } else {
      parts.push({ type, lines: [line] });
    }
  }
  return parts.map((part) => createElement(part.type, part.lines.join('\n')));
}

function parseSingleLine(line) {
  if (matchesRule(rules.page_break, line)) {
    return createBlock('divider');
  }
  if (VERBATIM_RULES.some((rule) => matchesRule(rule, line))) {
    return createBlock('raw', { text: line });
  }
  if (matchesRule(rules.section, line)) {
    const [, hashes, text] = line.match(/^(#+)\s*(.*)$/s);
    return createBlock('heading', { level: Math.min(hashes.length, 6), ...parseEmphasis(text) });
  }
  if (matchesRule(rules.scene_heading, line)) {
    return createElement('sceneHeading', line.replace(/^\./, ''));
  }
  const isTransition = !line.startsWith('!') && matchesRule(rules.transition, line);
  return isTransition ? createElement('transition', line.replace(/^> */, '')) : null;
}

function parseParagraph(paragraph) {
  const lines = paragraph.split('\n').map((line) => line.trim());
  if (lines.length > 1 ? isCharacterCue(lines[0]) : lines[0].startsWith('@')) {
    return parseDialogue(lines);
  }
  const block = lines.length === 1 ? parseSingleLine(lines[0]) : null;
  return [block ?? createElement('action', paragraph.replace(/^!/, ''))];
}

/** Converts a Fountain file to page content. Title page keys besides the title stay verbatim. */
export function parseFountainPage(fileText, { defaultTitle }) {
  const paragraphs = `\n\n${fileText.replace(/\r\n?/g, '\n').trimEnd()}`
    .split(PARAGRAPH_BREAK_PATTERN)
    .filter((paragraph) => paragraph.trim() !== '');
  const titlePage = rules.title_page.test(paragraphs[0]) ? paragraphs.shift() : '';
  const [titleEntry, titleSource = ''] = titlePage.match(TITLE_PATTERN) ?? [];
  const title = parseEmphasis(titleSource.trim().replace(/^_(.*)_$/, '$1'));
  const hasTitle = isUsableTitle(title.text);
  const otherEntries = (hasTitle ? titlePage.replace(titleEntry, '') : titlePage).trim();
  return createContent({
    ...(hasTitle ? { title: title.text, titleMarks: title.marks } : { title: defaultTitle }),
    kind: 'screenplay',
    blocks: [
      ...(otherEntries ? [createBlock('raw', { text: otherEntries })] : []),
      ...paragraphs.flatMap(parseParagraph),
    ],
  });
}

function renderEmphasis(richText) {
  const getDelimiters = ({ type }) => [DELIMITERS[type] ?? '', DELIMITERS[type] ?? ''];
  return renderRichText(richText, { getDelimiters }).replace(/\n(?=\n)/g, '\n  ');
}

function renderElement(block, nextBlock) {
  const source = renderEmphasis({ text: getBlockText(block), marks: block.marks });
  const forceType = (type, symbol) =>
    parseParagraph(source)[0].type === type && !source.startsWith(symbol)
      ? source
      : symbol + source;
  switch (block.type) {
    case 'sceneHeading':
      return forceType('sceneHeading', '.');
    case 'transition':
      return forceType('transition', '> ');
    case 'character':
      return isCharacterCue(source) && SPEECH_TYPES.includes(nextBlock?.type)
        ? source
        : `@${source}`;
    case 'parenthetical':
      return matchesRule(rules.parenthetical, source) ? source : `(${source})`;
    case 'heading':
      return `${'#'.repeat(block.level ?? 2)} ${source}`;
    case 'divider':
      return '===';
    case 'dialogue':
    case 'raw':
      return source;
    default:
      return forceType('action', '!');
  }
}

export function renderFountainPage({ title, titleMarks, blocks }) {
  const elements = flattenBlocks(blocks)
    .map((entry) => entry.block)
    .filter((block) => block.type === 'divider' || getBlockText(block).trim() !== '');
  const hasTitlePage = elements[0]?.type === 'raw' && /^[\w ]+:/.test(elements[0].text);
  const otherEntries = hasTitlePage ? elements.shift().text : '';
  const titleEntry =
    title && !/^title:/im.test(otherEntries)
      ? `Title: ${renderEmphasis({ text: title, marks: titleMarks })}`
      : '';
  const body = elements.map((block, index) => {
    const continuesSpeech =
      SPEECH_TYPES.includes(block.type) &&
      ['character', ...SPEECH_TYPES].includes(elements[index - 1]?.type);
    return (continuesSpeech ? '\n' : '\n\n') + renderElement(block, elements[index + 1]);
  });
  const titlePage = [titleEntry, otherEntries].filter(Boolean).join('\n');
  return `${titlePage}${body.join('')}\n`.replace(/^\n+/, '');
}
