import { useToast } from '../../contexts/ToastContext';
import { useEditor } from './EditorContext';

/** Returns a function that announces the last edit, and offers Undo for as long as it is the last. */
export function useUndoToast() {
  const { editor } = useEditor();
  const { store: toastStore, showToast, hideToast } = useToast();

  return (message) => {
    const step = editor.getState().undoStack.at(-1);
    const undoAction = { label: 'Undo', onPress: editor.undo };
    showToast(message, undoAction);
    const unsubscribe = editor.store.subscribe(({ undoStack }) => {
      if (undoStack.at(-1) === step) {
        return;
      }
      unsubscribe();
      if (toastStore.getState().toast?.action === undoAction) {
        hideToast();
      }
    });
  };
}
