import { describe, expect, test } from 'vitest';
import { renderFountainPage } from '../../src/formats/fountain.js';
import { renderMarkdownPage } from '../../src/formats/markdown/pages.js';
import { reuseBlockIds } from '../../src/formats/reuseIds.js';
import { parseTextFile } from '../../src/formats/textFiles.js';

const parseFile = (content, fileName = 'Song.md') =>
  parseTextFile({ bytes: Buffer.from(content), fileName });

describe('Markdown', () => {
  test.each([
    ['front matter', '---\ntitle: 1.10\n---\n# Verse', 'Song.md', '1.10'],
    ['a leading heading', '# 夜の歌\n\nText', 'Song.md', '夜の歌'],
    ['a Notion file name', 'Text', `Set list ${'a1'.repeat(16)}.md`, 'Set list'],
  ])('takes the title from %s', (_source, content, fileName, expectedTitle) => {
    expect(parseFile(content, fileName).title).toBe(expectedTitle);
  });

  const CLEAN_FILE = '---\ntitle: Café\nkey: G\n---\n\nOne  \nTwo\n';
  test.each([
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
    ['trailing blank lines', `${CLEAN_FILE}\n \n\n`],
  ])('reads a file with %s like the clean file', (_variant, content) => {
    expect(renderMarkdownPage(parseFile(content))).toBe(CLEAN_FILE);
  });

  test('reads headings and lists with no-break spaces like the clean ones', () => {
    const source = '# Low tide\n\n- [x] Two takes\n  - One more\n\n1. First verse\n';

    expect(renderMarkdownPage(parseFile(source.replaceAll(' ', '\u00a0')))).toBe(source);
  });

  test('keeps line breaks, stanzas and the spaces that align chords', () => {
    const stanzas = ['      G       D/F#\nDown by the ferry\n  Em\nwe wait', 'Second\nstanza'];

    const { blocks } = parseFile(stanzas.join('\n\n'));

    expect(blocks.map((block) => block.text)).toEqual(stanzas);
  });

  test.each([
    ['a nested checklist', '- [x] Drums\n  - [ ] Snare\n    - [x] Tune\n- [ ] Bass'],
    ['HTML', '<details>\n<script>alert(1)</script>\n</details>\n\nA <b>loud</b> end'],
    ['footnotes', 'A line[^1]\n\n[^1]: source'],
    ['images and titled links', '![](cover(1).png) [site](https://example.com "Home") [[Ideas]]'],
    ['verse numbers', '1. Verse\n\nChorus\n\n2. Verse'],
    ['a table with a long row', '| a | b |\n| --- | --- |\n| 1 | 2 | extra |'],
    ['an aligned table', '| a | b |\n| :---: | ---: |\n| **1** | 2<br>3 |'],
    ['code', '```chordpro\n[G]La  *la*\n```'],
  ])('exports %s as it came', (_name, body) => {
    const source = `# Song\n\n${body}\n`;

    expect(renderMarkdownPage(parseFile(source))).toBe(source);
  });

  test('writes a new title into the front matter', () => {
    const page = { ...parseFile(CLEAN_FILE), title: 'Bar: late' };

    expect(parseFile(renderMarkdownPage(page)).title).toBe('Bar: late');
  });

  test.each([
    { kind: 'lyrics', fontLook: null },
    { kind: 'blank', fontLook: { font: 'caveat', size: 24, weight: 'bold', letterSpacing: -0.5 } },
  ])('imports an exported page with %j', (appearance) => {
    const page = { ...parseFile('A line'), ...appearance };

    expect(parseFile(renderMarkdownPage(page))).toMatchObject({
      ...appearance,
      blocks: [{ text: 'A line' }],
    });
  });

  test.each(['size=99', 'font=comic', 'colour=red', 'size'])(
    'keeps a page directive with %s as text',
    (entry) => {
      const text = `<!-- roomtone:page ${entry} -->`;

      expect(parseFile(text)).toMatchObject({ fontLook: null, blocks: [{ text }] });
    }
  );

  test('refuses a list that nests past the limit', () => {
    const lines = Array.from({ length: 60 }, (_, depth) => `${'  '.repeat(depth)}- item`);

    expect(() => parseFile(lines.join('\n'))).toThrow('12 levels');
  });
});

describe('an Obsidian board', () => {
  const BOARD = [
    '---\nkanban-plugin: board\n---',
    '## Doing\n\n- [ ] Master #audio @{2031/3/2}\n\tAsk for less treble',
    '## Done\n\n- [x] Cover @[[2031-02-31]]',
    '%% kanban:settings\n```\n{}\n```\n%%',
  ].join('\n\n');

  test('becomes a Kanban block, in which an impossible date stays text', () => {
    expect(parseFile(BOARD).blocks.slice(1)).toMatchObject([
      {
        columns: [{ title: 'Doing' }, { title: 'Done' }],
        cards: [
          {
            title: 'Master',
            labels: ['audio'],
            dueDate: '2031-03-02',
            notes: 'Ask for less treble',
          },
          { title: 'Cover @[[2031-02-31]]', dueDate: null, checked: true },
        ],
      },
    ]);
  });

  test('reads a card with no-break spaces like the clean one', () => {
    const source = BOARD.replace('- [ ] Master #', '-\u00a0[\u00a0]\u00a0Master\u00a0#');

    expect(renderMarkdownPage(parseFile(source))).toBe(renderMarkdownPage(parseFile(BOARD)));
  });

  test('keeps its column and card ids when imported again', () => {
    const { blocks } = parseFile(BOARD);

    expect(reuseBlockIds(blocks, parseFile(BOARD).blocks)).toEqual(blocks);
  });
});

describe('Fountain', () => {
  const SCENE = 'INT. FERRY - NIGHT\n\nRain.\n\nADA\n(quietly)\nWe *left*.\nTwice.\n\nCUT TO:\n';

  test('recognizes each screenplay element', () => {
    expect(parseFile(SCENE, 'Ferry.fountain').blocks).toMatchObject([
      { type: 'sceneHeading', text: 'INT. FERRY - NIGHT' },
      { type: 'action', text: 'Rain.' },
      { type: 'character', text: 'ADA' },
      { type: 'parenthetical', text: '(quietly)' },
      { type: 'dialogue', text: 'We left.\nTwice.', marks: [{ type: 'italic' }] },
      { type: 'transition', text: 'CUT TO:' },
    ]);
  });

  test('is recognized when .txt has been added to its name', () => {
    expect(parseFile(SCENE, 'Ferry.fountain.txt')).toMatchObject({
      title: 'Ferry',
      kind: 'screenplay',
    });
  });

  test('exports the title page, notes, boneyard and forced elements as they came', () => {
    const source = [
      'Title: Ferry\nAuthor: Ada',
      '# Act one',
      '= They leave.',
      '.ON DECK',
      '[[Check the tide]]',
      '/* An old ending */',
      '@McKay\n~Row, row',
      '!BANG\nA door.',
      '> Slow fade',
      SCENE,
    ].join('\n\n');

    expect(renderFountainPage(parseFile(source, 'Draft.fountain'))).toBe(source);
  });
});
