import { useMemo } from 'react';
import { convertToViewportY } from '../ui/ReorderableList';

/** Lets a block find itself in the page's viewport, and scroll the page. */
export function usePageViewport(editor, listRef) {
  return useMemo(
    () => ({
      /** Returns the block's `top` and `bottom` in the viewport, and the `viewportHeight`. */
      measureBlock(blockId) {
        const list = listRef.current;
        const index = editor.getState().rows.findIndex((row) => row.id === blockId);
        // A block that someone else has just deleted has no layout.
        const { y = 0, height = 0 } = list.getLayout(index) ?? {};
        const top = convertToViewportY(list, y);
        return { top, bottom: top + height, viewportHeight: list.getWindowSize().height };
      },
      scrollBy(distance) {
        const offset = listRef.current.getAbsoluteLastScrollOffset() + distance;
        listRef.current.scrollToOffset({ offset, animated: false });
      },
    }),
    [editor, listRef]
  );
}
