import { parseGraphValue } from './graphValues';
import { buildPrintOptions } from './pageHtml';
import { getPageFileName } from './pageLabels';
import { selectPrintedContent } from './printedContent';
import { parseLink } from './richText';

test.each([
  ['12,5', { value: 12.5 }],
  ['-1 200.50', { value: -1200.5 }],
  ['1,200', { errorMessage: 'Type 1200 or 1.200.' }],
  ['many', { errorMessage: 'Type a number.' }],
])('reads the graph value %j', (text, expected) => {
  expect(parseGraphValue(text)).toEqual(expected);
});

test.each([
  [' example.com/a ', 'https://example.com/a'],
  ['ada@example.com', 'mailto:ada@example.com'],
  ['javascript:alert(1)', null],
])('reads the link %j', (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});

test.each([
  ['Ночь 夜', 'Ночь 夜'],
  ['../A/B: take 2?', 'A B take 2'],
  ['', 'Untitled'],
])('names the file of the title %j', (title, expected) => {
  expect(getPageFileName({ title })).toBe(expected);
});

test('prints HTML in a page as text', () => {
  const blocks = [{ id: 'a', type: 'raw', text: '<script>' }];

  const { html } = buildPrintOptions({ title: '<img>', kind: 'blank', blocks });

  expect(html).not.toMatch(/<script|<img/);
});

test('prints a screenplay on US Letter with a margin of an inch and a half', () => {
  const options = buildPrintOptions({ title: 'Ferry', kind: 'screenplay', blocks: [] });

  expect(options).toMatchObject({ width: 612, height: 792, margins: { left: 108 } });
});

test.each([
  ['bar', /<rect/g],
  ['line', /<circle cx/g],
  ['pie', /stroke-dasharray="50 100"/g],
])('prints a mark for each point of a %s graph', (chartType, markPattern) => {
  const points = ['May', 'June'].map((label) => ({ id: label, label, value: 5 }));
  const blocks = [{ id: 'a', type: 'graph', chartType, points }];

  const { html } = buildPrintOptions({ title: 'Sales', kind: 'blank', blocks });

  expect(html.match(markPattern)).toHaveLength(2);
});

test('prints a picture from its URL', () => {
  const blocks = [{ id: 'a', type: 'image', fileId: 'cover' }];
  const imageUrlsByFileId = { cover: 'https://example.com/cover' };

  const { html } = buildPrintOptions(
    { title: 'Sleeve', kind: 'blank', blocks },
    { imageUrlsByFileId }
  );

  expect(html).toContain('<img src="https://example.com/cover"');
});

test('leaves imported front matter out of a print', () => {
  const blocks = [{ id: 'a', type: 'raw', text: '---\ntemplateKey: song\n---' }];

  const { html } = buildPrintOptions({ title: 'Ferry', kind: 'blank', blocks });

  expect(html).not.toContain('templateKey');
});

test('prints a screenplay’s credits on its title page', () => {
  const blocks = [{ id: 'a', type: 'raw', text: 'Credit: Written by\nAuthor: Ada' }];

  const { html } = buildPrintOptions({ title: 'Ferry', kind: 'screenplay', blocks });

  expect(html).toContain('<p>Written by</p><p>Ada</p></header></body>');
});

test.each(['[[Cut this]]', '= Cut this'])('leaves %j out of a printed screenplay', (text) => {
  const blocks = [{ id: 'a', type: 'raw', text }];

  const { html } = buildPrintOptions({ title: 'Ferry', kind: 'screenplay', blocks });

  expect(html).not.toContain('Cut this');
});

test('prints a screenplay’s centred line without its markers', () => {
  const blocks = [{ id: 'a', type: 'raw', text: '> THE END <' }];

  const { html } = buildPrintOptions({ title: 'Ferry', kind: 'screenplay', blocks });

  expect(html).toMatch(/class="centered"[^>]*><p>THE END</);
});

test.each([
  ['a note inside a line', ['She [[too slow?]] runs.'], ['She runs.']],
  ['a boneyard across blocks', ['Dawn./* Old', 'scene', 'ends */ Dusk.'], ['Dawn.', 'Dusk.']],
  ['nothing after an unclosed marker', ['5 /* 2', 'Dusk.'], ['5 /* 2', 'Dusk.']],
])('leaves %s out of a printed screenplay', (_description, texts, expectedTexts) => {
  const blocks = texts.map((text, index) => ({ id: `b${index}`, type: 'action', text }));

  const { entries } = selectPrintedContent({ kind: 'screenplay', blocks });

  expect(entries.map(({ block }) => block.text)).toEqual(expectedTexts);
});
