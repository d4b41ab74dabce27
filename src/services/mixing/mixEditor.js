import { createStore } from 'zustand';

const MAX_UNDO_COUNT = 100;

/** Applies edits to one mix of the mix store, with undo and redo. */
export function createMixEditor({ mixStore, mixId, onError }) {
  const store = createStore(() => ({
    content: mixStore.getRecord(mixId).content,
    undoStack: [],
    redoStack: [],
  }));
  // 'edited' means that the current drag already has its entry on the undo stack.
  /** @type {'idle' | 'started' | 'edited'} */
  let dragPhase = 'idle';

  function commitState(state) {
    store.setState(state);
    if (mixStore.getRecord(mixId)) {
      mixStore.setContent(mixId, state.content);
    }
  }

  /** Restores the top of one stack, and pushes the current content on the other. */
  function restoreContent(sourceStackName, targetStackName) {
    const state = store.getState();
    if (state[sourceStackName].length > 0) {
      commitState({
        content: state[sourceStackName].at(-1),
        [sourceStackName]: state[sourceStackName].slice(0, -1),
        [targetStackName]: [...state[targetStackName], state.content],
      });
    }
  }

  // Undoing past an edit from another device would silently revert it, so the history ends there.
  const unsubscribe = mixStore.store.subscribe(({ records }) => {
    const record = records[mixId];
    if (record && !record.isDeleted && record.content !== store.getState().content) {
      store.setState({ content: record.content, undoStack: [], redoStack: [] });
    }
  });

  return {
    store,
    undo: () => restoreContent('undoStack', 'redoStack'),
    redo: () => restoreContent('redoStack', 'undoStack'),

    /** Runs an edit of utils/mixing/mixContent.js. A refusal goes to `onError`. */
    applyEdit(editContent, ...editArguments) {
      const { content, undoStack } = store.getState();
      try {
        commitState({
          content: editContent(content, ...editArguments),
          undoStack:
            dragPhase === 'edited' ? undoStack : [...undoStack, content].slice(-MAX_UNDO_COUNT),
          redoStack: [],
        });
        dragPhase = dragPhase === 'idle' ? 'idle' : 'edited';
      } catch (error) {
        onError(error);
      }
    },

    /** The edits of one drag are undone together. */
    setIsDragging(isDragging) {
      dragPhase = isDragging ? 'started' : 'idle';
    },

    close: unsubscribe,
  };
}
