import MarkdownIt from 'markdown-it';

// Images, links without text and links with a title have no equivalent among marks.
const LITERAL_LINK_PATTERN =
  /(?:!\[[^[\]\n]*\]|\[\s*\])\([^()\n]*\)|\[[^[\]\n]*\]\([^()\s]* +["'][^()\n]*\)/y;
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

function tokenizeLiteralLink(state, isSilent) {
  LITERAL_LINK_PATTERN.lastIndex = state.pos;
  const [source] = LITERAL_LINK_PATTERN.exec(state.src) ?? [];
  if (!source || state.pos + source.length > state.posMax) {
    return false;
  }
  if (!isSilent) {
    state.pending += source;
  }
  state.pos += source.length;
  return true;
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

/** The paragraph rule trims its first line, which would shift a line of chords. */
function recordIndent(state, startLine) {
  if (state.blkIndent === 0) {
    state.env.indentsByLine.set(startLine, getLine(state, startLine).match(/^\s*/)[0]);
  }
  return false;
}

// Without these rules, indented lines and reference definitions stay text, with their spaces.
const markdown = new MarkdownIt({ html: true }).disable(['code', 'reference', 'newline']);
markdown.normalizeLink = (url) => url;
markdown.normalizeLinkText = (text) => text;
markdown.inline.ruler.before('link', 'literal_link', tokenizeLiteralLink);
markdown.block.ruler.before('table', 'kanban', tokenizeKanban);
markdown.block.ruler.before('paragraph', 'record_indent', recordIndent);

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
  markdown.block.parse(source, markdown, { indentsByLine }, tokens);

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
