import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { createBlock, createItemId, listColumnsWithCards } from '../blocks.js';
import { decodeCharacters, encodeCharacters } from './inline.js';

// The syntax of Obsidian's Kanban plugin, plus `#[[two words]]` labels and an assignee comment.
const COLUMN_PATTERN = /^#{1,6}(?: (.*))?$/s;
const CARD_PATTERN = /^[-*+] (?:\[([ xX])\](?: |$))?(.*)$/s;
const NOTE_PATTERN = /^(?:\t| {4}| {2}|$)(.*)$/s;
const DUE_DATE_PATTERN = / ?@(?:\{|\[\[)([12]\d{3})[-/](\d\d?)[-/](\d\d?)(?:\}|\]\])/;
const LABEL_PATTERN = /(?:^| )#(?:\[\[([^[\]]*)\]\]|(\p{L}[\p{L}\p{M}\p{N}_/-]*))/gu;
const SIMPLE_LABEL_PATTERN = /^\p{L}[\p{L}\p{N}_/-]*$/u;
const ASSIGNEE_PATTERN = / ?<!-- assignee:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}) -->/gi;

function parseDueDate(source) {
  const [, year, month, day] = source.match(DUE_DATE_PATTERN) ?? [];
  const dueDate = year && `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dueDate && isValid(parseISO(dueDate)) ? dueDate : null;
}

function parseCard({ columnId, line, noteLines }) {
  const [, tick = ' ', source] = line.match(CARD_PATTERN);
  const dueDate = parseDueDate(source);
  const title = (dueDate ? source.replace(DUE_DATE_PATTERN, '') : source)
    .replace(ASSIGNEE_PATTERN, '')
    .replace(LABEL_PATTERN, '');
  return {
    id: createItemId(),
    column: columnId,
    title: decodeCharacters(title.trim()),
    dueDate,
    labels: [...source.matchAll(LABEL_PATTERN)].map(([, bracketedLabel, simpleLabel]) =>
      decodeCharacters(bracketedLabel ?? simpleLabel)
    ),
    assigneeIds: [...source.matchAll(ASSIGNEE_PATTERN)].map(([, userId]) => userId),
    notes: noteLines.join('\n').trimEnd(),
    ...(tick !== ' ' && { checked: true }),
  };
}

/** Returns the board as `block`, and the lines that are no part of it as `remainingSource`. */
export function parseKanban(source) {
  const columns = [];
  const cardSources = [];
  const remainingLines = [];
  let noteLines = null;
  for (const sourceLine of source.split('\n')) {
    // Text copied from a web page has no-break spaces between its markers.
    const line = sourceLine.replaceAll('\u00a0', ' ');
    if (noteLines && NOTE_PATTERN.test(sourceLine)) {
      noteLines.push(sourceLine.match(NOTE_PATTERN)[1]);
    } else if (columns.length > 0 && CARD_PATTERN.test(line)) {
      noteLines = [];
      cardSources.push({ columnId: columns.at(-1).id, line, noteLines });
    } else if (COLUMN_PATTERN.test(line)) {
      const [, title = ''] = line.match(COLUMN_PATTERN);
      noteLines = null;
      columns.push({ id: createItemId(), title: decodeCharacters(title.trim()) });
    } else {
      noteLines = null;
      remainingLines.push(sourceLine);
    }
  }
  return {
    block: createBlock('kanban', { columns, cards: cardSources.map(parseCard) }),
    remainingSource: remainingLines.join('\n'),
  };
}

function encodeTitle(title) {
  const syntaxPattern = /&(?=#)|(?<=^| )#(?=[\p{L}[])|@(?=[{[])|<(?=!--)|[\r\n\u00a0]/gu;
  return encodeCharacters(title.trim(), syntaxPattern);
}

function renderLabel(label) {
  return SIMPLE_LABEL_PATTERN.test(label)
    ? `#${label}`
    : `#[[${encodeCharacters(label, /&(?=#)|[[\]@<\r\n\u00a0]/g)}]]`;
}

function renderCard({ title, checked, dueDate, labels = [], assigneeIds = [], notes = '' }) {
  const parts = [
    checked ? '- [x]' : '- [ ]',
    encodeTitle(title),
    ...labels.map(renderLabel),
    dueDate && `@{${dueDate}}`,
    ...assigneeIds.map((userId) => `<!-- assignee:${userId} -->`),
  ];
  const noteLines = notes.trim() ? notes.trimEnd().split(/\r\n?|\n/) : [];
  return [parts.filter(Boolean).join(' '), ...noteLines.map((line) => line && `    ${line}`)];
}

export function renderKanban(block) {
  return listColumnsWithCards(block)
    .map(({ title, cards }) =>
      [`## ${encodeTitle(title)}`, '', ...cards.flatMap(renderCard)].join('\n').trimEnd()
    )
    .join('\n\n');
}
