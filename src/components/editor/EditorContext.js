import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isCommentOn } from '../../utils/pages/comments';

export const EditorContext = createContext(null);
export const CommentsContext = createContext(null);
/** Holds the result of usePageViewport, for the blocks in the list. */
export const PageViewportContext = createContext(null);

/**
 * @returns {{ editor: object, pageId: string, look: object, isScreenplay: boolean, canEdit: boolean,
 *   canComment: boolean, openBlockMenu: Function, openCard: Function, openComments: Function,
 *   openGraph: Function, openAssistant: (blockId?: string) => void }}
 */
export function useEditor() {
  return useContext(EditorContext);
}

/** Selects from the editor's state. The result is compared shallowly. */
export function useEditorState(selectValue) {
  return useStore(useEditor().editor.store, useShallow(selectValue));
}

/** Counts the unresolved comments on a card, or on a block when `cardId` is undefined. */
export function useOpenCommentCount(target) {
  return useContext(CommentsContext).filter(
    (comment) => !comment.isResolved && isCommentOn(comment, target)
  ).length;
}
