import { listRowCells } from '../blocks.js';
import { isEquivalent } from '../merge/mergeItems.js';
import { normalizeRichText } from '../richText.js';
import { INLINE_RENDERERS } from './inline.js';
import { renderKanban } from './kanban.js';
import { parseBlocks } from './parseBlocks.js';
import { formatDirective } from './tokenizer.js';

const EMPTY_PARAGRAPH = '&nbsp;';
const PLAIN_LINE_PATTERN = /^\p{L}[^\\`*_~[\]<>&|#\r]*$/u;
const LIST_SYMBOLS = { bullet: '-', checklist: '-', numbered: '.' };
const ALIGNMENT_RULES = { left: ':---', center: ':---:', right: '---:' };

function prefixLines(source, firstPrefix, prefix) {
  return source
    .split('\n')
    .map((line, index) => {
      const linePrefix = index === 0 ? firstPrefix : prefix;
      return line ? linePrefix + line : linePrefix.trimEnd();
    })
    .join('\n');
}

/** Adds hard line breaks. An empty line needs a backslash, or it would end the paragraph. */
function breakLines(source) {
  return source
    .split('\n')
    .map((line) => (line ? `${line}  ` : '\\'))
    .join('\n')
    .slice(0, -2);
}

const joinLines = (source) => source.replaceAll('\n', '<br>');

/** Returns a block's rich texts: for a table or a graph, one array for each row. */
function listRichTexts(block) {
  if (block.type === 'table') {
    const titles = block.columns.map((column) => ({ text: column.title }));
    return [titles, ...block.rows.map((row) => listRowCells(row, block.columns))];
  }
  if (block.type === 'graph') {
    const rows = [['Label', 'Value'], ...block.points.map((point) => [point.label, point.value])];
    return rows.map((row) => row.map((value) => ({ text: String(value) })));
  }
  return [[{ text: block.text ?? '', marks: block.marks }]];
}

function renderTable(block, renderInline) {
  const [titles, ...rows] = listRichTexts(block).map((cells) =>
    cells.map((cell) => joinLines(renderInline(cell)).replaceAll('|', '\\|'))
  );
  const rules = titles.map((_, index) => ALIGNMENT_RULES[block.columns?.[index]?.align] ?? '---');
  return [titles, rules, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function renderCode({ text, language = '' }) {
  const symbol = language.includes('`') ? '~' : '`';
  const fenceLength = (text.match(/`+|~+/g) ?? []).reduce(
    (length, run) => Math.max(length, run.length + 1),
    3
  );
  const fence = symbol.repeat(fenceLength);
  return `${fence}${language}\n${text}\n${fence}`;
}

/** Returns null unless `source` is exactly one block. */
function parseSingleBlock(source) {
  try {
    // The divider reveals a source that would swallow the next block, such as an open comment.
    const blocks = parseBlocks(`${source}\n\n---`);
    return blocks.length === 2 && !blocks[0].children ? blocks[0] : null;
  } catch (error) {
    if (error.code !== 'too_many_blocks') {
      throw error;
    }
    return null;
  }
}

/** Most blocks hold nothing that Markdown could misread, and need no check by parsing. */
function isPlainText({ type, text, marks = [] }) {
  const isPlainLine = (line) => PLAIN_LINE_PATTERN.test(line);
  return type !== 'raw' && marks.length === 0 && text?.split('\n').every(isPlainLine);
}

/** Returns the first rendering of `block` that parses back to the same type, text and marks. */
function findLosslessSource(block, renderers) {
  if (isPlainText(block)) {
    return renderers[0]();
  }
  const describeBlock = (candidate) => [
    candidate.type,
    listRichTexts(candidate).map((row) => row.map(normalizeRichText)),
  ];
  const expected = describeBlock(block);
  let source;
  for (const render of renderers) {
    source = render();
    const parsed = parseSingleBlock(source);
    if (parsed && isEquivalent(describeBlock(parsed), expected)) {
      break;
    }
  }
  return source;
}

/** Renders a block without its children. `marker` starts a list item or a quote. */
function renderOwnContent(block, marker) {
  const renderWith = (render, preferredRenderers = []) =>
    findLosslessSource(block, [
      ...preferredRenderers,
      ...INLINE_RENDERERS.map((renderInline) => () => render(renderInline)),
    ]);
  const renderParagraph = (renderInline) => breakLines(renderInline(block)) || EMPTY_PARAGRAPH;
  const renderTypedParagraph = (renderInline) =>
    `${formatDirective(block.type)}\n${renderParagraph(renderInline)}`;

  if (marker) {
    const checkbox = block.type === 'checklist' ? `[${block.checked ? 'x' : ' '}] ` : '';
    if (!block.text.trim() && !block.children?.length) {
      return (marker.first + checkbox).trimEnd();
    }
    return renderWith((renderInline) =>
      prefixLines(checkbox + renderParagraph(renderInline), marker.first, marker.rest)
    );
  }
  switch (block.type) {
    case 'text':
      return renderWith(renderParagraph);
    case 'heading':
      return renderWith((renderInline) => {
        // Unescaped, a final # would be read as the heading's closing sequence.
        const text = joinLines(renderInline(block)).replace(/(?<=\s)#+$/, '\\$&');
        return `${'#'.repeat(block.level ?? 2)} ${text}`.trimEnd();
      });
    case 'code':
      return renderCode(block);
    case 'divider':
      return '---';
    case 'table':
      return renderWith((renderInline) => renderTable(block, renderInline));
    case 'graph':
      return renderWith(
        (renderInline) =>
          `${formatDirective('graph', block.chartType)}\n\n${renderTable(block, renderInline)}`
      );
    case 'kanban':
      return [formatDirective('kanban'), renderKanban(block), formatDirective('end')].join('\n\n');
    case 'audio':
      return `[Audio](roomtone://files/${block.fileId})`;
    case 'image':
      return `![Image](roomtone://files/${block.fileId})`;
    case 'raw':
      return renderWith(renderTypedParagraph, [() => block.text]);
    default:
      return renderWith(renderTypedParagraph);
  }
}

/** Returns the prefixes of a container's first line and of its other lines, or null. */
function getMarker({ type }, number) {
  if (type === 'quote') {
    return { first: '> ', rest: '> ' };
  }
  const first = type === 'numbered' ? `${number}. ` : '- ';
  return LIST_SYMBOLS[type] ? { first, rest: ' '.repeat(first.length) } : null;
}

function canInterruptParagraph({ type, text, startNumber }) {
  return LIST_SYMBOLS[type] && text.trim() !== '' && startNumber === undefined;
}

function renderBlock(block, number) {
  const marker = getMarker(block, number);
  const source = renderOwnContent(block, marker);
  if (!block.children?.length) {
    return source;
  }
  const childSource = renderBlocks(block.children, { isNested: true });
  if (!marker) {
    return [source, formatDirective('children'), childSource, formatDirective('end')].join('\n\n');
  }
  const gap = canInterruptParagraph(block.children[0]) ? '' : '\n';
  return `${source}\n${prefixLines(gap + childSource, marker.rest, marker.rest)}`;
}

/** In or after a list, a paragraph's indent would be read as nesting, so it is encoded. */
function protectIndent(source) {
  return source.replace(
    /^((?:<!-- roomtone:\w+ -->\n)?)([ \t])/,
    (_match, directive, space) => `${directive}&#${space.charCodeAt(0)};`
  );
}

/** Converts blocks to Markdown from which parseBlocks returns the same blocks. */
export function renderBlocks(blocks, { isNested } = {}) {
  let number = 0;
  return blocks
    .map((block, index) => {
      const previousSymbol = LIST_SYMBOLS[blocks[index - 1]?.type];
      number = block.type === 'numbered' ? (block.startNumber ?? number + 1) : 0;
      const source = renderBlock(block, number);
      const isSameList = previousSymbol && previousSymbol === LIST_SYMBOLS[block.type];
      const gap = index === 0 || isSameList ? '' : '\n';
      return gap + (isNested || previousSymbol ? protectIndent(source) : source);
    })
    .join('\n');
}
