import { STUDIO_ACCENTS } from '../constants/studio';
import { formatCount, getFirstName } from './text';
import { getVariant } from './variants';

export function getAccentTint(accent) {
  return getVariant(STUDIO_ACCENTS[accent].artworkId).tint;
}

export function listShownProducts(studio, block) {
  return studio.products.filter(({ id }) => !block.hiddenProductIds?.includes(id));
}

/** Returns the Track of a soundtrack block, or undefined when its file has been deleted. */
export function createSoundtrack(studio, block) {
  const media = studio.mediaByVersionId[block.versionId];
  return (
    media && {
      ...media,
      id: block.versionId,
      title: block.title || 'Soundtrack',
      streamPath: media.path,
    }
  );
}

export function listEditsByOthers(draft, userId) {
  return draft.unpublishedEdits.filter(({ editor }) => editor.id !== userId);
}

export function isDraftPublished(draft) {
  return draft.publishedAt !== null && draft.unpublishedEdits.length === 0;
}

/** Returns "Lea made 2 changes", or null when nobody but `userId` has changed the draft. */
export function describeEditsByOthers(draft, userId) {
  const edits = listEditsByOthers(draft, userId);
  if (edits.length === 0) {
    return null;
  }
  const subject = edits.length === 1 ? getFirstName(edits[0].editor) : `${edits.length} people`;
  const changeCount = edits.reduce((sum, edit) => sum + edit.changeCount, 0);
  return `${subject} made ${formatCount(changeCount, 'change')}`;
}
