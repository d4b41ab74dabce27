import { randomUUID } from 'expo-crypto';
import {
  EMBED_CHOICES,
  SCREENPLAY_CHOICES,
  SCREENPLAY_ELEMENTS,
  TEXT_CHOICES,
} from '../../constants/blockTypes';

const LABELS_BY_TYPE = {
  ...Object.fromEntries(
    [...TEXT_CHOICES, ...SCREENPLAY_CHOICES, ...EMBED_CHOICES].map((choice) => [
      choice.fields.type,
      choice.label,
    ])
  ),
  heading: 'Heading',
  raw: 'Source text',
  audio: 'Audio',
  image: 'Image',
};

/** Returns an id for a block, column, card, row or point. */
export function createItemId() {
  return randomUUID().slice(-12);
}

export const createColumn = (title = '') => ({ id: createItemId(), title });
export const createRow = () => ({ id: createItemId(), cells: {} });
export const createPoint = () => ({ id: createItemId(), label: '', value: 0 });

function createDefaultFields(type) {
  switch (type) {
    case 'table':
      return { columns: [createColumn(), createColumn()], rows: [createRow(), createRow()] };
    case 'kanban':
      return { columns: ['To do', 'Doing', 'Done'].map(createColumn), cards: [] };
    case 'graph':
      return { chartType: 'bar', points: [createPoint(), createPoint()] };
    case 'checklist':
      return { text: '', checked: false };
    case 'divider':
    case 'audio':
    case 'image':
      return {};
    default:
      return { text: '' };
  }
}

export function createBlock(fields) {
  return { id: createItemId(), ...createDefaultFields(fields.type), ...fields };
}

export function hasText(block) {
  return block?.text !== undefined;
}

/** True for the YAML header of an imported Markdown file. */
export function isFrontMatter({ type, text }) {
  return type === 'raw' && text.startsWith('---');
}

/** Returns a text block as another type, keeping its id, text and children. */
export function convertBlock({ id, text, marks, children }, fields) {
  // Some letters grow in upper case (ß to SS), which would shift the marks.
  const shouldUppercase =
    SCREENPLAY_ELEMENTS[fields.type]?.isUppercase && text.toUpperCase().length === text.length;
  const richText = { text: shouldUppercase ? text.toUpperCase() : text, marks };
  return createBlock({ id, ...richText, ...(children && { children }), ...fields });
}

export function getBlockLabel({ type }) {
  return LABELS_BY_TYPE[type];
}

/** Returns the words of one block, without those of its children. */
export function getBlockText({ text, columns = [], cards = [], rows = [], points = [] }) {
  return (
    text ??
    [
      ...columns.map((column) => column.title),
      ...cards.flatMap((card) => [card.title, ...(card.labels ?? []), card.notes]),
      ...rows.flatMap((row) => Object.values(row.cells).map((cell) => cell.text)),
      ...points.map((point) => point.label),
    ]
      .filter(Boolean)
      .join('\n')
  );
}
