export const COLUMN_WIDTH = 224;
export const COLUMN_GAP = 12;
export const COLUMN_PITCH = COLUMN_WIDTH + COLUMN_GAP;
export const COLUMN_PADDING = 10;
export const COLUMN_HEADER_HEIGHT = 46;
export const CARD_GAP = 8;

/** Returns the frame of a card that follows cards of `heightsAbove` in a column. */
export function getCardFrame(columnIndex, heightsAbove) {
  return {
    left: columnIndex * COLUMN_PITCH + COLUMN_PADDING,
    top: heightsAbove.reduce((top, height) => top + height + CARD_GAP, COLUMN_HEADER_HEIGHT),
    width: COLUMN_WIDTH - 2 * COLUMN_PADDING,
  };
}

/** Counts the cards of a column whose middle is above `y`. */
export function countCardsAbove(heights, y) {
  let top = COLUMN_HEADER_HEIGHT;
  let count = 0;
  while (top + heights[count] / 2 < y) {
    top += heights[count] + CARD_GAP;
    count += 1;
  }
  return count;
}
