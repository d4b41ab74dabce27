import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getAutoScrollStep, useDrag } from '../../hooks/useDrag';
import Draggable from './Draggable';
import DragOverlay from './DragOverlay';

const MAX_PREVIEW_ITEM_COUNT = 6;
const DRAG_HIT_SLOP = { left: SPACING.gutter };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const FIXED_SCROLL_POSITION = { disabled: true };
const getItemId = (item) => item.id;

const ListContext = createContext(null);

function ReorderableItem({ item, renderItem }) {
  const { controller, liftedItems, isDisabled, lockedItemId, stepItem } = useContext(ListContext);
  const content = useMemo(() => {
    const accessibilityProps = {
      accessibilityActions: MOVE_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        stepItem(item.id, nativeEvent.actionName === 'moveUp' ? -1 : 1),
    };
    return renderItem(item, isDisabled ? undefined : accessibilityProps);
  }, [item, renderItem, isDisabled, stepItem]);

  // A touch is lost when its view unmounts. When auto-scrolling recycles the lifted item's cell,
  // Draggable therefore stays, and so does that item's content, hidden.
  const [touchedItem, setTouchedItem] = useState();
  const nextTouchedItem = liftedItems?.[0] === item ? item : liftedItems && touchedItem;
  if (nextTouchedItem !== touchedItem) {
    setTouchedItem(nextTouchedItem);
  }

  return (
    <Draggable
      itemId={item.id}
      controller={controller}
      hitSlop={DRAG_HIT_SLOP}
      isDisabled={isDisabled || item.id === lockedItemId}
      isLifted={liftedItems?.includes(item)}
    >
      {[
        touchedItem && touchedItem.id !== item.id ? (
          <View key={touchedItem.id} collapsable={false} style={styles.hidden}>
            {renderItem(touchedItem)}
          </View>
        ) : null,
        // The key remounts a recycled cell's inputs, so text and focus never reach another item.
        <View key={item.id} collapsable={false}>
          {content}
        </View>,
      ]}
    </Draggable>
  );
}

/** Converts a y coordinate of the list's items to one of its viewport. */
export function convertToViewportY(list, y) {
  return y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

/** Returns the gap between items that is nearest to `pointerY`. Gap 0 is above the first item. */
function findNearestGap(list, pointerY) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let top = 0;
  for (let index = Math.max(startIndex, 0); index <= endIndex; index += 1) {
    const { y, height } = list.getLayout(index);
    top = convertToViewportY(list, y);
    if (pointerY < top + height / 2) {
      return { index, top };
    }
    top += height;
  }
  return { index: endIndex + 1, top };
}

/**
 * A virtualized list whose items are reordered by a long-press drag. It fills a Screen and adds the
 * side gutters. Other props, such as ListHeaderComponent, and `ref` go to FlashList.
 *
 * @typedef {{ fromIndex: number, toIndex: number, offsetX: number }} Move `toIndex` is the item's
 *   index afterwards, as `moveItem` expects. `offsetX` is the sideways distance of the drag.
 *
 * @param {{ id: string, groupSize?: number }[]} props.items An item moves together with the
 *   `groupSize - 1` items after it.
 * @param {(item: object, accessibilityProps?: object) => import('react').ReactNode} props.renderItem
 *   Spread `accessibilityProps` on the item's main control, to give it the move actions.
 * @param {(move: Move) => void} props.onMove
 * @param {(itemId: string, step: -1 | 1) => void} [props.onStep] Replaces `onMove` for those actions.
 * @param {(move: Move) => number} [props.getDropIndent] The left inset of the drop line.
 * @param {string} [props.lockedItemId] An item that cannot be lifted, such as one being typed in.
 */
export default function ReorderableList({
  ref,
  items,
  renderItem,
  onMove,
  onStep,
  getDropIndent,
  isDisabled,
  lockedItemId,
  ...listProps
}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);

  const measureSource = useCallback(
    (itemId, pointer) => {
      const index = items.findIndex((item) => item.id === itemId);
      const top = convertToViewportY(listRef.current, listRef.current.getLayout(index).y);
      const groupItems = items.slice(index, index + (items[index].groupSize ?? 1));
      return { index, top, pointerY: top + pointer.y, items: groupItems };
    },
    [items]
  );

  const { controller, previewStyle, source, target } = useDrag({
    measureSource,
    findTarget({ index: fromIndex, pointerY, items: groupItems }, translation) {
      const gap = findNearestGap(listRef.current, pointerY + translation.y);
      const toIndex =
        gap.index > fromIndex ? Math.max(gap.index - groupItems.length, fromIndex) : gap.index;
      return { fromIndex, toIndex, offsetX: translation.x, top: gap.top };
    },
    autoScroll({ pointerY }, translation) {
      const list = listRef.current;
      const step = getAutoScrollStep(pointerY + translation.y, list.getWindowSize().height);
      if (step !== 0) {
        list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + step, animated: false });
      }
    },
    onDrop({ items: [liftedItem] }, { fromIndex, toIndex, offsetX }) {
      // The indexes are stale when another device reordered `items` during the drag.
      if (items[fromIndex]?.id === liftedItem.id) {
        onMove({ fromIndex, toIndex, offsetX });
      }
    },
  });

  const swapWithNeighbor = useCallback(
    (itemId, step) => {
      const fromIndex = items.findIndex((item) => item.id === itemId);
      if (items[fromIndex + step]) {
        onMove({ fromIndex, toIndex: fromIndex + step, offsetX: 0 });
      }
    },
    [items, onMove]
  );
  const stepItem = onStep ?? swapWithNeighbor;
  const liftedItems = source?.items;
  const context = useMemo(
    () => ({ controller, liftedItems, isDisabled, lockedItemId, stepItem }),
    [controller, liftedItems, isDisabled, lockedItemId, stepItem]
  );
  const renderCell = useCallback(
    ({ item }) => <ReorderableItem item={item} renderItem={renderItem} />,
    [renderItem]
  );

  return (
    <View style={styles.container}>
      <ListContext value={context}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderCell}
          keyExtractor={getItemId}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          {...listProps}
        />
      </ListContext>
      {source ? (
        <DragOverlay
          previewStyle={[styles.inset, { top: source.top }, previewStyle]}
          dropLineStyle={
            target && [styles.inset, { top: target.top, marginLeft: getDropIndent?.(target) }]
          }
        >
          {source.items.slice(0, MAX_PREVIEW_ITEM_COUNT).map((item) => (
            <View key={item.id}>{renderItem(item)}</View>
          ))}
        </DragOverlay>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  hidden: { height: 0, overflow: 'hidden' },
  inset: { left: SPACING.gutter, right: SPACING.gutter },
});
