import { LAUNCH_BLOCK_TYPES } from '../constants/launchBlocks';
import { removeExtension } from './files';

export const EMPTY_LAUNCH_BLOCK_ITEM = { label: '', detail: '' };

export function createLaunchBlock({ id, type }) {
  const { label, itemFields } = LAUNCH_BLOCK_TYPES[type];
  return itemFields ? { id, type, title: label, items: [EMPTY_LAUNCH_BLOCK_ITEM] } : { id, type };
}

export function createMediaLaunchBlock({ id, type, file }) {
  const { name } = file;
  const title = type === 'audio' ? removeExtension(name) : '';
  return { id, type, title, fileId: file.id, media: { name } };
}

/** Leaves out empty items and blocks, and the `media` that the server adds. */
export function prepareLaunchBlocks(blocks) {
  return blocks
    .map(({ media: _media, items, ...block }) => ({
      ...block,
      items: items?.filter(({ label, detail }) => `${label}${detail}`.trim() !== ''),
    }))
    .filter(({ title, text, fileId, items }) =>
      items ? items.length > 0 : title || text || fileId
    );
}

export function summarizeLaunchBlock({ text, items, fileId, media }) {
  if (fileId) {
    return media?.name ?? 'This file was deleted';
  }
  return (
    (items
      ?.map((item) => item.label)
      .filter(Boolean)
      .join(' · ') ??
      text) ||
    'Empty'
  );
}
