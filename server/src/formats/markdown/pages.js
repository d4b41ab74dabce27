import { isMap, parseDocument } from 'yaml';
import { sanitizeText } from '../../http/sanitizeText.js';
import { createBlock, SCREENPLAY_TYPES } from '../blocks.js';
import { createContent, isUsableTitle } from '../pageContent.js';
import { parseAppearance, renderAppearance } from './appearance.js';
import { parseBlocks, parseKanbanBlocks } from './parseBlocks.js';
import { renderBlocks } from './renderBlocks.js';
import { formatDirective } from './tokenizer.js';

const FRONT_MATTER_PATTERN = /^---[ \t]*\n(.{0,65536}?)\n---[ \t]*(?=\n|$)/s;
const KANBAN_SETTINGS_PATTERN = /^%% kanban:settings.*?^%%/ms;

/** Returns null unless `source` starts with a YAML mapping between two `---` lines. */
function parseFrontMatter(source) {
  const [text, yamlSource] = source.match(FRONT_MATTER_PATTERN) ?? [];
  // The failsafe schema reads every scalar as a string, so a title such as 1.10 stays as written.
  const document = text && parseDocument(yamlSource, { schema: 'failsafe', uniqueKeys: false });
  if (!isMap(document?.contents)) {
    return null;
  }
  const title = document.get('title');
  const hasTitle = document.errors.length === 0 && isUsableTitle(title);
  return { text, document, title: hasTitle ? sanitizeText(title.trim()) : null };
}

function inferKind(blocks) {
  if (blocks.some((block) => SCREENPLAY_TYPES.includes(block.type))) {
    return 'screenplay';
  }
  return blocks.some((block) => block.type === 'kanban') ? 'releasePlan' : 'blank';
}

/**
 * Converts a Markdown file to page content. Front matter that holds more than the title becomes a
 * first block of type `raw`.
 */
export function parseMarkdownPage(fileText, { defaultTitle = '' } = {}) {
  const source = fileText.replace(/\r\n?/g, '\n').replace(/^\n+/, '').trimEnd();
  const frontMatter = parseFrontMatter(source);
  const body = source.slice(frontMatter?.text.length ?? 0);
  const isObsidianBoard =
    frontMatter?.document.has('kanban-plugin') && !body.includes(formatDirective('kanban'));
  const bodyBlocks = isObsidianBoard
    ? parseKanbanBlocks(body.replace(KANBAN_SETTINGS_PATTERN, ''))
    : parseBlocks(body);
  const appearanceBlock = bodyBlocks.findLast(parseAppearance);
  const blocks = bodyBlocks.filter((block) => block !== appearanceBlock);

  const hasTitleHeading =
    !frontMatter?.title &&
    blocks[0]?.level === 1 &&
    (blocks[0].text === '' || isUsableTitle(blocks[0].text)) &&
    !blocks[0].children;
  const heading = hasTitleHeading ? blocks.shift() : null;
  const isTitleOnly = frontMatter?.title && frontMatter.text.split(/\n+/).length === 3;
  if (frontMatter && !isTitleOnly) {
    blocks.unshift(createBlock('raw', { text: frontMatter.text }));
  }
  return createContent({
    title: frontMatter?.title || heading?.text || defaultTitle,
    titleMarks: heading?.marks,
    kind: inferKind(blocks),
    ...(appearanceBlock && parseAppearance(appearanceBlock)),
    blocks,
  });
}

function renderFrontMatter({ text, document, title: storedTitle }, title) {
  if (!storedTitle || storedTitle === title) {
    return text;
  }
  document.set('title', title);
  return `---\n${document.toString({ verifyAliasOrder: false })}---`;
}

export function renderMarkdownPage(content) {
  const { title, titleMarks, kind, fontLook, blocks } = createContent(content);
  const [firstBlock] = blocks;
  const candidate =
    firstBlock?.type === 'raw' && !firstBlock.children?.length && parseFrontMatter(firstBlock.text);
  const frontMatter = candidate && candidate.text === firstBlock.text ? candidate : null;
  const endIndex =
    blocks.findLastIndex(
      (block) => block.type !== 'text' || block.text.trim() !== '' || block.children?.length
    ) + 1;

  const sections = [
    frontMatter && renderFrontMatter(frontMatter, title),
    !frontMatter?.title &&
      renderBlocks([{ type: 'heading', level: 1, text: title, marks: titleMarks }]),
    renderBlocks(blocks.slice(frontMatter ? 1 : 0, endIndex)),
    (fontLook || kind !== inferKind(blocks)) && renderAppearance({ kind, fontLook }),
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
