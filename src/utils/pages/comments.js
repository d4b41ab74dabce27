import { getBlockLabel } from './blocks';
import { findBlock } from './blockTree';
import { findCard } from './kanban';

/** A target without ids stands for the whole page, and matches every comment. */
export function isCommentOn(comment, { blockId, cardId }) {
  if (cardId) {
    return comment.cardId === cardId;
  }
  return !blockId || (comment.blockId === blockId && !comment.cardId);
}

/** Returns the text that a comment is about, or null for a comment on the page itself. */
export function getCommentSubject(blocks, { blockId, cardId }) {
  if (cardId) {
    return findCard(blocks, cardId).card?.title ?? 'A deleted card';
  }
  if (!blockId) {
    return null;
  }
  const block = findBlock(blocks, blockId);
  return block ? block.text || getBlockLabel(block) : 'A deleted block';
}
