import { useRef } from 'react';

/**
 * For a sheet whose choice must wait until the sheet has left the screen, as when it opens another
 * sheet or takes the focus. `selectChoice` closes the sheet, and `onDismissed`, which is for the
 * Sheet, then calls `onChoose` with the choice.
 */
export function useDeferredChoice({ onClose, onChoose }) {
  const choiceRef = useRef(null);

  function selectChoice(choice) {
    choiceRef.current = choice;
    onClose();
  }

  function reportChoice() {
    const choice = choiceRef.current;
    choiceRef.current = null;
    if (choice) {
      onChoose(choice);
    }
  }

  return { selectChoice, onDismissed: reportChoice };
}
