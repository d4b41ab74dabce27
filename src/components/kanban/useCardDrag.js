import { useCallback, useContext, useRef } from 'react';
import { getAutoScrollStep, useDrag } from '../../hooks/useDrag';
import { listColumnCards } from '../../utils/pages/kanban';
import { PageViewportContext } from '../editor/EditorContext';
import { CARD_GAP, COLUMN_PITCH, countCardsAbove, getCardFrame } from './boardLayout';

/**
 * Dragging cards within and between the columns of a board. Frames are relative to its viewport.
 *
 * @param {(cardId: string, position: { columnId: string, index: number }) => void} onMoveCard
 */
export function useCardDrag({ id: boardId, columns, cards }, onMoveCard) {
  const pageViewport = useContext(PageViewportContext);
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, width: 0 });
  const cardHeightsRef = useRef(new Map());

  const listHeights = useCallback(
    (columnCards) => columnCards.map((card) => cardHeightsRef.current.get(card.id) ?? 0),
    []
  );
  const measureSource = useCallback(
    (cardId, pointer) => {
      const card = cards.find(({ id }) => id === cardId);
      const siblings = listColumnCards(cards, card.column);
      const columnIndex = columns.findIndex(({ id }) => id === card.column);
      const heightsAbove = listHeights(siblings.slice(0, siblings.indexOf(card)));
      const frame = getCardFrame(columnIndex, heightsAbove);
      const left = frame.left - viewportRef.current.offset;
      return {
        card,
        frame: { ...frame, left },
        x: left + pointer.x,
        y: frame.top + pointer.y,
        boardTop: pageViewport.measureBlock(boardId).top,
      };
    },
    [boardId, cards, columns, listHeights, pageViewport]
  );

  /** The page scrolls only as far as the board goes, so the list never unmounts the board. */
  function scrollPage(pointerY) {
    const { top, bottom, viewportHeight } = pageViewport.measureBlock(boardId);
    const step = getAutoScrollStep(pointerY, viewportHeight);
    if ((step < 0 && top < 0) || (step > 0 && bottom > viewportHeight)) {
      pageViewport.scrollBy(step);
    }
  }

  const drag = useDrag({
    measureSource,
    findTarget(source, translation) {
      const { offset } = viewportRef.current;
      const pointerIndex = Math.floor((source.x + translation.x + offset) / COLUMN_PITCH);
      const columnIndex = Math.max(0, Math.min(pointerIndex, columns.length - 1));
      const columnId = columns[columnIndex]?.id;
      const columnCards = listColumnCards(cards, columnId);
      const scrolledDistance = source.boardTop - pageViewport.measureBlock(boardId).top;
      const pointerY = source.y + translation.y + scrolledDistance;
      const count = countCardsAbove(listHeights(columnCards), pointerY);
      const cardsAbove = columnCards.slice(0, count);
      const { left, top } = getCardFrame(columnIndex, listHeights(cardsAbove));
      const index = cardsAbove.filter((card) => card.id !== source.card.id).length;
      return {
        columnId,
        index,
        left: left - offset,
        top: top - CARD_GAP / 2,
        previewTop: source.frame.top + scrolledDistance,
      };
    },
    autoScroll(source, translation) {
      const { offset, width } = viewportRef.current;
      const step = getAutoScrollStep(source.x + translation.x, width);
      scrollViewRef.current.scrollTo({ x: offset + step, animated: false });
      scrollPage(source.boardTop + source.y + translation.y);
    },
    onDrop: (source, target) => onMoveCard(source.card.id, target),
  });

  return {
    ...drag,
    recordCardHeight: (cardId, height) => cardHeightsRef.current.set(cardId, height),
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.x;
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.width = nativeEvent.layout.width;
      },
    },
  };
}
