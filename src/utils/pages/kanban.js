import { VARIANTS } from '../../constants/theme';
import { removeItem, spliceItems } from '../arrays';
import { createItemId } from './blocks';
import { flattenBlocks } from './blockTree';

export function createCard(columnId, title) {
  const details = { dueDate: null, labels: [], assigneeIds: [], notes: '' };
  return { id: createItemId(), column: columnId, title, ...details };
}

/** Returns the `board` that has a card, and the `card`. Both are undefined once it is deleted. */
export function findCard(blocks, cardId) {
  const isMatch = (card) => card.id === cardId;
  const board = flattenBlocks(blocks).find(({ block }) => block.cards?.some(isMatch))?.block;
  return { board, card: board?.cards.find(isMatch) };
}

export function listColumnCards(cards, columnId) {
  return cards.filter((card) => card.column === columnId);
}

/** Moves a card to `index` among the other cards of a column, or to its end without one. */
export function moveCard(cards, cardId, { columnId, index }) {
  const movedCards = cards
    .filter((card) => card.id === cardId)
    .map((card) => ({ ...card, column: columnId }));
  const otherCards = removeItem(cards, cardId);
  const nextCard = listColumnCards(otherCards, columnId)[index];
  const targetIndex = nextCard ? otherCards.indexOf(nextCard) : otherCards.length;
  return spliceItems(otherCards, targetIndex, 0, movedCards);
}

/** A label has the same colour on every board and device. */
export function getLabelTint(label) {
  const codeSum = [...label.toLowerCase()].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return VARIANTS[codeSum % VARIANTS.length].tint;
}
