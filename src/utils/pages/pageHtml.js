import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { PAGE_FONTS } from '../../constants/pageFonts';
import { getBlockLabel, hasText } from './blocks';
import { EMPTY_CELL } from './fields';
import { renderGraph } from './graphHtml';
import { escapeHtml, renderTable } from './html';
import { listColumnCards } from './kanban';
import { getHeadingLevel, listItemNumbers } from './outline';
import { selectPrintedContent } from './printedContent';
import { isSafeLink, splitIntoRuns } from './richText';
import { resolveFontLook } from './typography';

const TAGS_BY_MARK_TYPE = { bold: 'b', italic: 'i', strikethrough: 's', code: 'code', link: 'a' };

// In points. A screenplay is US Letter with a binding margin of an inch and a half; the rest is A4.
const SCREENPLAY_PAPER = {
  width: 612,
  height: 792,
  margins: { top: 72, right: 72, bottom: 72, left: 108 },
};
const DEFAULT_PAPER = {
  width: 595,
  height: 842,
  margins: { top: 56, right: 56, bottom: 56, left: 56 },
};

const BASE_STYLES = `
  body { margin: 0; overflow-wrap: anywhere; }
  p, td { white-space: pre-wrap; }
  p { margin: 0 0 0.8em; }
  .heading, .sceneHeading, .character, .parenthetical { break-after: avoid; }
  .checklist p, .bullet p, .numbered p { margin-bottom: 0.2em; }
  .quote { padding-left: 1em; border-left: 2pt solid gray; }
  .code, .raw, code { font-family: Courier, monospace; }
  table { width: 100%; margin-bottom: 1em; border-collapse: collapse; table-layout: fixed; }
  td { padding: 4pt 6pt; border: 0.5pt solid gray; vertical-align: top; }
  .table tr:first-child, .kanban tr:first-child { font-weight: bold; }
  img { max-width: 100%; max-height: 6in; margin-bottom: 1em; }
  svg { width: 100%; }
  .graph { break-inside: avoid; }
  .graph td { padding: 2pt 0; border: 0; font-size: 9pt; text-align: center; }
`;
const SCREENPLAY_STYLES = `
  body { font-size: 12pt; line-height: 1; }
  header { padding-top: 3in; text-align: center; break-after: page; }
  h1 { margin-bottom: 3em; }
  h1, h2, h3, h4 { font-size: 12pt; }
  .centered p { margin: 1em 0 0; text-align: center; }
  .divider { visibility: hidden; break-after: page; }
`;

function wrapInMark(html, { type, href }) {
  const tag = TAGS_BY_MARK_TYPE[type];
  return `<${tag}${isSafeLink(href) ? ` href="${escapeHtml(href)}"` : ''}>${html}</${tag}>`;
}

function renderRichText(richText) {
  return splitIntoRuns(richText)
    .map((run) => Object.values(run.marksByType).reduce(wrapInMark, escapeHtml(run.text)))
    .join('');
}

function renderCard({ title, dueDate, labels = [], notes }) {
  const details = [dueDate, ...labels, notes].filter(Boolean).join(' · ');
  return `<p>${escapeHtml(title)}\n<small>${escapeHtml(details)}</small></p>`;
}

function renderBlock(block, { number, imageUrl }) {
  if (imageUrl) {
    return `<img src="${escapeHtml(imageUrl)}" alt="[${getBlockLabel(block)}]">`;
  }
  const { type, columns, rows, cards } = block;
  const titles = columns?.map((column) => escapeHtml(column.title));
  switch (type) {
    case 'heading': {
      const tag = `h${Math.min(getHeadingLevel(block) + 1, 4)}`;
      return `<${tag}>${renderRichText(block)}</${tag}>`;
    }
    case 'divider':
      return '<hr>';
    case 'table':
      return renderTable([
        titles,
        ...rows.map(({ cells }) =>
          columns.map(({ id }) => renderRichText(cells[id] ?? EMPTY_CELL))
        ),
      ]);
    case 'kanban':
      return renderTable([
        titles,
        columns.map(({ id }) => listColumnCards(cards, id).map(renderCard).join('')),
      ]);
    case 'graph':
      return renderGraph(block);
    default: {
      const checkbox = block.checked ? '☑ ' : '☐ ';
      const marker = { bullet: '• ', numbered: `${number}. `, checklist: checkbox }[type] ?? '';
      return `<p>${marker}${hasText(block) ? renderRichText(block) : `[${getBlockLabel(block)}]`}</p>`;
    }
  }
}

function renderElementStyle([type, element]) {
  return `.${type} p {
    margin: ${element.continuesSpeech ? 0 : 1}em ${element.rightInset ?? 0}% 0 ${element.leftInset ?? 0}%;
    text-align: ${element.textAlign ?? 'left'};
    text-transform: ${element.isUppercase ? 'uppercase' : 'none'};
  }`;
}

/** Returns the options with which expo-print turns a page into a PDF. */
export function buildPrintOptions(content, { hasNativeMargins, imageUrlsByFileId = {} } = {}) {
  const isScreenplay = content.kind === 'screenplay';
  const paper = isScreenplay ? SCREENPLAY_PAPER : DEFAULT_PAPER;
  const { top, right, bottom, left } = paper.margins;
  const look = resolveFontLook(isScreenplay ? { kind: content.kind } : content);
  const { credits, entries } = selectPrintedContent(content);
  const numbers = listItemNumbers(entries);
  const styles = [
    hasNativeMargins ? '' : `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`,
    `body {
      font: ${look.weight === 'bold' ? 700 : 400} ${look.size}px/${look.lineSpacing} ${PAGE_FONTS[look.font].printFamily};
      letter-spacing: ${look.letterSpacing}px;
      word-spacing: ${look.wordSpacing}px;
    }`,
    BASE_STYLES,
    ...Object.entries(SCREENPLAY_ELEMENTS).map(renderElementStyle),
    isScreenplay ? SCREENPLAY_STYLES : '',
  ];
  const body = entries.map(({ block, depth }, index) => {
    const blockHtml = renderBlock(block, {
      number: numbers[index],
      imageUrl: imageUrlsByFileId[block.fileId],
    });
    return `<div class="${block.type}" style="margin-left: ${depth * 1.5}em">${blockHtml}</div>`;
  });
  const title = renderRichText({ text: content.title, marks: content.titleMarks });
  const creditsHtml = credits.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  const html = `<!DOCTYPE html>
    <html><head><meta charset="utf-8"><style>${styles.join('\n')}</style></head>
    <body><header><h1>${title}</h1>${creditsHtml}</header>${body.join('')}</body></html>`;
  return { ...paper, html };
}
