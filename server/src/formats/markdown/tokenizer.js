import MarkdownIt from 'markdown-it';
import { assertBlockCount } from '../pageContent.js';

// Images, links without text and links with a title have no equivalent among marks.
const LINK_LABEL = String.raw`\[[^[\]\n]*\]`;
const LINK_TAIL = String.raw`(?:[^()\n]|\([^()\n]*\)){0,2000}\)`;
const LITERAL_LINK_PATTERN = new RegExp(
  String.raw`(?:!${LINK_LABEL}\(|\[\s*\]\(|${LINK_LABEL}\([^()\s]* +["'])${LINK_TAIL}`,
  'y'
);
// Replaces markdown-it's rule, which takes quadratic time on unclosed comments.
const HTML_TAG_PATTERN = /<\/?[a-z][a-z\d-]*(?:\s[^<>]*)?>/iy;
// Above the page's depth limit, at two for each list level, so a deeper file is refused, not cut.
const MAX_NESTING = 30;
const DIRECTIVE_PATTERN = /^<!-- roomtone:(\w+)(?: (\w+))? -->$/;

/** A directive is an HTML comment, invisible in other editors, for what Markdown cannot express. */
export function formatDirective(...words) {
  return `<!-- roomtone:${words.join(' ')} -->`;
}

export function parseDirective(source) {
  const [, name, argument] = source.trim().match(DIRECTIVE_PATTERN) ?? [];
  return { name, argument };
}

function getLine(state, lineIndex) {
  return state.getLines(lineIndex, lineIndex + 1, state.blkIndent, false);
}

/** Returns an inline rule that turns a match of the sticky `pattern` into one token. */
function createPatternRule(tokenType, pattern) {
  return (state, isSilent) => {
    pattern.lastIndex = state.pos;
    const [source] = pattern.exec(state.src) ?? [];
    if (!source || state.pos + source.length > state.posMax) {
      return false;
    }
    if (!isSilent) {
      state.push(tokenType, '', 0).content = source;
    }
    state.pos += source.length;
    return true;
  };
}

function tokenizeKanban(state, startLine, endLine) {
  if (getLine(state, startLine) !== formatDirective('kanban')) {
    return false;
  }
  let lineIndex = startLine + 1;
  while (lineIndex < endLine && getLine(state, lineIndex) !== formatDirective('end')) {
    lineIndex += 1;
  }
  const token = state.push('kanban', '', 0);
  token.content = state.getLines(startLine + 1, lineIndex, state.blkIndent, false);
  state.line = Math.min(lineIndex + 1, endLine);
  return true;
}

/** Each paragraph becomes a block, so a file with too many is refused without parsing the rest. */
function countParagraph({ env }) {
  env.paragraphCount += 1;
  assertBlockCount(env.paragraphCount);
  return false;
}

/** The paragraph rule trims its first line, which would shift a line of chords. */
function recordIndent(state, startLine) {
  if (state.blkIndent === 0) {
    state.env.indentsByLine.set(startLine, getLine(state, startLine).match(/^\s*/)[0]);
  }
  return false;
}

const markdown = new MarkdownIt({ html: true, maxNesting: MAX_NESTING });
// Without these rules, indented lines, definitions and images stay text, with their spaces.
markdown.disable(['code', 'reference', 'newline', 'image']);
markdown.normalizeLink = (url) => url;
markdown.normalizeLinkText = (text) => text;
markdown.inline.ruler.before(
  'link',
  'literal_link',
  createPatternRule('text', LITERAL_LINK_PATTERN)
);
markdown.inline.ruler.at('html_inline', createPatternRule('html_inline', HTML_TAG_PATTERN));
markdown.block.ruler.before('table', 'kanban', tokenizeKanban);
markdown.block.ruler.before('paragraph', 'record_indent', recordIndent);
markdown.block.ruler.before('paragraph', 'count_paragraph', countParagraph);

export function tokenizeInline(source) {
  return markdown.parseInline(source, {})[0].children;
}

/**
 * Returns the block structure as a tree of `{ token, nodes }`. A paragraph's node also has the
 * `indent` of its first line. Inline content is left unparsed.
 */
export function tokenizeBlocks(source) {
  const tokens = [];
  const indentsByLine = new Map();
  markdown.block.parse(source, markdown, { indentsByLine, paragraphCount: 0 }, tokens);

  const openNodes = [{ nodes: [] }];
  for (const token of tokens) {
    if (token.nesting < 0) {
      openNodes.pop();
      continue;
    }
    const node = { token, nodes: [], indent: indentsByLine.get(token.map?.[0]) ?? '' };
    openNodes.at(-1).nodes.push(node);
    if (token.nesting > 0) {
      openNodes.push(node);
    }
  }
  return openNodes[0].nodes;
}
