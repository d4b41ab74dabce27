import { formatLongDay } from '../dates';
import { createBlock, createColumn } from './blocks';

const starterContents = new WeakSet();

const createSection = (text, ...blocks) => [{ type: 'heading', level: 2, text }, ...blocks];
const createTask = (text) => ({ type: 'checklist', text });

function listStarterFields(kind) {
  switch (kind) {
    case 'lyrics':
      return ['Verse 1', 'Chorus', 'Verse 2', 'Bridge'].flatMap((title) =>
        createSection(title, { type: 'text' })
      );
    case 'titles':
      return ['Shortlist', 'Ideas'].flatMap((title) => createSection(title, { type: 'bullet' }));
    case 'screenplay':
      return [{ type: 'sceneHeading' }];
    case 'releasePlan':
      return [
        ...createSection('Tasks', { type: 'kanban' }),
        ...createSection('Tracks', {
          type: 'table',
          columns: ['Song', 'Status'].map(createColumn),
        }),
        ...createSection(
          'Before release day',
          ...['Agree the splits', 'Approve the masters', 'Open the preorder'].map(createTask)
        ),
      ];
    case 'checklist':
      return [createTask('')];
    default:
      return [{ type: 'text' }];
  }
}

export function createStarterContent(
  kind,
  title = kind === 'checklist' ? formatLongDay(new Date()) : ''
) {
  const blocks = listStarterFields(kind).map(createBlock);
  const content = { title, titleMarks: [], kind, fontLook: null, blocks };
  starterContents.add(content);
  return content;
}

/** True for a page that was started in this launch and has not been edited. */
export function isStarterContent(content) {
  return starterContents.has(content);
}
