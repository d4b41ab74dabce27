import { createBlock, createItemId, listRowCells, SCREENPLAY_TYPES } from '../blocks.js';
import { MAX_COLUMN_COUNT } from '../pageContent.js';
import { parseInline } from './inline.js';
import { parseKanban } from './kanban.js';
import { parseDirective, tokenizeBlocks } from './tokenizer.js';

const CHECKBOX_PATTERN = /^\[([ xX])\](?:[ \t]+|$)/;
const FILE_LINK_PATTERN =
  /^(\[Audio|!\[Image)\]\(roomtone:\/\/files\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\)$/i;
// Text copied from a web page has no-break spaces, after which Markdown sees no marker.
const COPIED_LINE_PATTERN = /^\s*(?:#{1,6}|[-*+>]|\d+[.)])\u00a0/;
const CHART_TYPES = ['bar', 'line', 'pie'];

const getInlineSource = (node) => node.nodes[0].token.content;
const parseSingleLine = (node) => parseInline(getInlineSource(node), { isSingleLine: true });

function convertParagraph(node) {
  const source = node.indent + getInlineSource(node);
  const [, label, fileId] = source.match(FILE_LINK_PATTERN) ?? [];
  return fileId
    ? createBlock(label.startsWith('!') ? 'image' : 'audio', { fileId })
    : createBlock('text', parseInline(source));
}

/** A list item's or quote's first paragraph is its text. The rest become its children. */
function convertContainer(type, { nodes }, lines) {
  const hasText = nodes[0]?.token.type === 'paragraph_open';
  const source = hasText ? nodes[0].indent + getInlineSource(nodes[0]) : '';
  const [checkbox, tick] = (type === 'bullet' && source.match(CHECKBOX_PATTERN)) || [''];
  const children = convertNodes(hasText ? nodes.slice(1) : nodes, lines);
  return createBlock(checkbox ? 'checklist' : type, {
    ...parseInline(source.slice(checkbox.length)),
    ...(checkbox && { checked: tick !== ' ' }),
    ...(children.length > 0 && { children }),
  });
}

/** An item keeps its number when counting would not give it. Repeating one number means "count". */
function convertNumberedList({ nodes }, lines) {
  const numbers = nodes.map((node) => Number(node.token.info));
  const isRepeatingOne = numbers.every((number) => number === 1);
  return nodes.map((node, index) => {
    const isCounted = isRepeatingOne || numbers[index] === (numbers[index - 1] ?? 0) + 1;
    const block = convertContainer('numbered', node, lines);
    return isCounted ? block : { ...block, startNumber: numbers[index] };
  });
}

function convertColumn(node) {
  const { text, marks = [] } = parseSingleLine(node);
  const align = node.token.attrGet('style')?.replace('text-align:', '');
  // A title has no marks, so a link stays in its source form to keep its address.
  const title = marks.some((mark) => mark.type === 'link') ? getInlineSource(node) : text;
  return { id: createItemId(), title, ...(align && { align }) };
}

function countCells(line) {
  const cellSources = line.replace(/^[\s>]*/, '').split(/(?<!\\)\|/);
  return cellSources.findLastIndex((source) => source.trim()) + (cellSources[0] ? 1 : 0);
}

function convertTable({ token, nodes: [head, body] }, lines) {
  const columns = head.nodes[0].nodes.map(convertColumn);
  const sourceLines = lines.slice(...token.map);
  // The tokenizer drops the cells of a row that is longer than the header.
  const hasExtraCells = sourceLines.slice(2).some((line) => countCells(line) > columns.length);
  if (hasExtraCells || columns.length > MAX_COLUMN_COUNT) {
    return createBlock('raw', { text: sourceLines.join('\n') });
  }
  const rows = (body?.nodes ?? []).map((row) => {
    const cells = row.nodes.map((cell, index) => [columns[index].id, parseSingleLine(cell)]);
    return { id: createItemId(), cells: Object.fromEntries(cells) };
  });
  return createBlock('table', { columns, rows });
}

/** Returns the board, followed by whatever else its source holds. */
export function parseKanbanBlocks(source) {
  const { block, remainingSource } = parseKanban(source);
  // A directive left in the remainder would start another board, without bound.
  const lines = remainingSource.split('\n').filter((line) => !line.includes('roomtone:kanban -->'));
  return [block, ...parseBlocks(lines.join('\n'))];
}

function convertNode(node, lines) {
  const { type, tag, info, content } = node.token;
  switch (type) {
    case 'paragraph_open':
      return [convertParagraph(node)];
    case 'heading_open':
      return [createBlock('heading', { level: Number(tag.slice(1)), ...parseSingleLine(node) })];
    case 'blockquote_open':
      return [convertContainer('quote', node, lines)];
    case 'bullet_list_open':
      return node.nodes.map((item) => convertContainer('bullet', item, lines));
    case 'ordered_list_open':
      return convertNumberedList(node, lines);
    case 'fence': {
      const language = info.trim();
      const text = content.replace(/\n$/, '');
      return [createBlock('code', { text, ...(language && { language }) })];
    }
    case 'hr':
      return [createBlock('divider')];
    case 'table_open':
      return [convertTable(node, lines)];
    case 'kanban':
      return parseKanbanBlocks(content);
    default:
      return [createBlock('raw', { text: content.trimEnd() })];
  }
}

/** Returns the table unchanged when it no longer holds one label and one number in each row. */
function convertToGraph(table, chartType) {
  if (table.columns.length !== 2) {
    return table;
  }
  const points = table.rows.map((row) => {
    const [label, value] = listRowCells(row, table.columns).map((cell) => cell.text);
    return { id: row.id, label, value: Number(value) };
  });
  const isNumeric = points.every((point) => Math.abs(point.value) <= Number.MAX_SAFE_INTEGER);
  return isNumeric ? createBlock('graph', { chartType, points }) : table;
}

function isTypeDirective({ name, argument }) {
  return name === 'graph'
    ? CHART_TYPES.includes(argument)
    : name === 'raw' || SCREENPLAY_TYPES.includes(name);
}

function applyTypeDirective(block, { name, argument }) {
  if (name === 'graph') {
    return block.type === 'table' ? convertToGraph(block, argument) : block;
  }
  return block.type === 'text' ? { ...block, type: name } : block;
}

function convertNodes(nodes, lines) {
  const siblingLists = [[]];
  let typeDirective = null;
  for (const node of nodes) {
    const siblings = siblingLists.at(-1);
    const directive = node.token.type === 'html_block' ? parseDirective(node.token.content) : {};
    if (directive.name === 'children' && siblings.length > 0) {
      siblings.at(-1).children ??= [];
      siblingLists.push(siblings.at(-1).children);
    } else if (directive.name === 'end' && siblingLists.length > 1) {
      siblingLists.pop();
    } else if (isTypeDirective(directive)) {
      typeDirective = directive;
    } else {
      for (const block of convertNode(node, lines)) {
        siblings.push(typeDirective ? applyTypeDirective(block, typeDirective) : block);
      }
      typeDirective = null;
    }
  }
  return siblingLists[0];
}

/** Converts Markdown without front matter to blocks with new ids. */
export function parseBlocks(source) {
  const lines = source
    .split(/\r\n?|\n/)
    .map((line) => (COPIED_LINE_PATTERN.test(line) ? line.replaceAll('\u00a0', ' ') : line));
  return convertNodes(tokenizeBlocks(lines.join('\n')), lines);
}
