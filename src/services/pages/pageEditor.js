import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { findBlock, locateBlock } from '../../utils/pages/blockTree';
import { isSameField, readField } from '../../utils/pages/fields';
import { buildRows } from '../../utils/pages/outline';
import { findTextEdit } from '../../utils/pages/richText';
import { removeConflictingSteps, revertStep } from '../../utils/pages/undoSteps';

const MAX_UNDO_COUNT = 200;
const UNDO_GROUP_GAP_MS = 1000;

/**
 * @typedef {{ field: import('../../utils/pages/fields').Field, start: number, end: number }} Selection
 */

const pickEditedContent = ({ title, titleMarks, blocks }) => ({ title, titleMarks, blocks });

export function createCursor(field, index) {
  return { field, start: index, end: index };
}

/** Returns `nextRows` with the identity of whatever is unchanged, so that it does not re-render. */
function reuseRows(rows, nextRows) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const reusedRows = nextRows.map((row) =>
    shallow(row, rowsById.get(row.id)) ? rowsById.get(row.id) : row
  );
  return shallow(rows, reusedRows) ? rows : reusedRows;
}

/** Keeps a selection on the same words when someone else changes the text around it. */
function mapSelection(selection, content, nextContent) {
  const nextRichText = selection && readField(nextContent, selection.field);
  if (!nextRichText) {
    return null;
  }
  const { text } = readField(content, selection.field);
  if (text === nextRichText.text) {
    return selection;
  }
  const { start, end, insertedText } = findTextEdit(text, nextRichText.text);
  const mapIndex = (index) =>
    index <= start ? index : Math.max(index - end, 0) + start + insertedText.length;
  return { ...selection, start: mapIndex(selection.start), end: mapIndex(selection.end) };
}

/** The state of one open page: its visible rows, the selection and the undo history. */
export function createPageEditor(pageStore, pageId) {
  const record = pageStore.getRecord(pageId);
  const store = createStore(() => ({
    content: pickEditedContent(record.content),
    foldState: record.foldState,
    rows: buildRows(record.content.blocks, record.foldState),
    /** @type {Selection | null} It outlives the focus, so that a sheet can act on it. */
    selection: null,
    isFocused: false,
    /** @type {Selection | null} For its field to apply once it is mounted. */
    focusRequest: null,
    scrollRequest: null,
    /** The marks for the next typed text, after one was toggled at a cursor. */
    typingMarks: undefined,
    /** UndoSteps, each with the `selection` from before it. */
    undoStack: [],
    redoStack: [],
  }));
  const { getState, setState } = store;
  let lastEdit = {};

  const deriveRows = (blocks, foldState) =>
    reuseRows(getState().rows, buildRows(blocks, foldState));
  const setFolded = (blockId, isFolded) => pageStore.setFolded(pageId, blockId, isFolded);

  function adoptRecord({ content: recordContent, foldState }) {
    const state = getState();
    const content = pickEditedContent(recordContent);
    if (!shallow(content, state.content)) {
      const selection = mapSelection(state.selection, state.content, content);
      const focusRequest = state.isFocused && selection !== state.selection ? selection : null;
      const rows = deriveRows(content.blocks, foldState);
      lastEdit = {};
      const remoteEdit = { before: state.content, after: content };
      const undoStack = removeConflictingSteps(state.undoStack, remoteEdit);
      const redoStack = removeConflictingSteps(state.redoStack, remoteEdit);
      setState({ content, foldState, rows, selection, focusRequest, undoStack, redoStack });
    } else if (foldState !== state.foldState) {
      setState({ foldState, rows: deriveRows(content.blocks, foldState) });
    }
  }

  /** Unfolds whatever hides a block, and asks the list to scroll to it. */
  function revealBlock(blockId) {
    const { content, rows } = getState();
    const visibleIds = new Set(rows.map((row) => row.id));
    if (visibleIds.has(blockId)) {
      setState({ scrollRequest: { blockId } });
    } else if (findBlock(content.blocks, blockId)) {
      const { entries, index } = locateBlock(content.blocks, blockId);
      const foldedEntry = entries.slice(0, index).findLast(({ block }) => visibleIds.has(block.id));
      setFolded(foldedEntry.block.id, false);
      adoptRecord(pageStore.getRecord(pageId));
      revealBlock(blockId);
    }
  }

  /** @param {Selection} selection */
  function requestFocus(selection) {
    if (selection.field.blockId) {
      revealBlock(selection.field.blockId);
    }
    setState({ selection, focusRequest: selection });
  }

  function writeContent(content, { keepsRows, ...history }) {
    const { rows, foldState, selection } = getState();
    setState({
      ...history,
      content,
      rows: keepsRows ? rows : deriveRows(content.blocks, foldState),
      selection: selection && readField(content, selection.field) ? selection : null,
    });
    pageStore.editPage(pageId, content);
  }

  /** Reverts the last step of the stack `sourceName`, and adds that change to `targetName`. */
  function revertLastStep(sourceName, targetName) {
    const { content, selection, isFocused, ...stacks } = getState();
    const step = stacks[sourceName].at(-1);
    if (!step) {
      return;
    }
    lastEdit = {};
    const nextContent = revertStep(content, step);
    writeContent(nextContent, {
      [sourceName]: stacks[sourceName].slice(0, -1),
      [targetName]: [...stacks[targetName], { before: content, after: nextContent, selection }],
    });
    const nextSelection = mapSelection(step.selection, step.before, nextContent);
    if (isFocused && nextSelection) {
      requestFocus(nextSelection);
    }
  }

  return {
    store,
    getState,
    requestFocus,
    revealBlock,
    setFolded,
    undo: () => revertLastStep('undoStack', 'redoStack'),
    redo: () => revertLastStep('redoStack', 'undoStack'),
    completeFocusRequest: () =>
      setState(({ selection, focusRequest }) => ({
        selection: focusRequest ?? selection,
        focusRequest: null,
      })),
    clearSelection: () => setState({ selection: null, isFocused: false }),
    setTypingMarks: (typingMarks) => setState({ typingMarks }),

    /**
     * @param {object} changes Any of `title`, `titleMarks` and `blocks`.
     * @param {string} [options.undoKey] Edits with one key and no pause are undone together.
     * @param {boolean} [options.keepsRows] True when only the text of a visible block changed.
     */
    applyEdit(changes, { undoKey, keepsRows } = {}) {
      const { content, selection, undoStack } = getState();
      const nextContent = { ...content, ...changes };
      if (shallow(content, nextContent)) {
        return;
      }
      const continuesStep =
        undoKey && undoKey === lastEdit.undoKey && Date.now() - lastEdit.time < UNDO_GROUP_GAP_MS;
      lastEdit = { undoKey, time: Date.now() };
      const steps = continuesStep
        ? [...undoStack.slice(0, -1), { ...undoStack.at(-1), after: nextContent }]
        : [...undoStack, { before: content, after: nextContent, selection }];
      const history = { undoStack: steps.slice(-MAX_UNDO_COUNT), redoStack: [] };
      writeContent(nextContent, { ...history, keepsRows });
    },

    /** Records where a focused input reports its selection to be. */
    setSelection(nextSelection) {
      const { content, selection, typingMarks } = getState();
      const isUnmoved =
        isSameField(selection?.field, nextSelection.field) &&
        selection.start === nextSelection.start;
      setState({
        selection: readField(content, nextSelection.field) ? nextSelection : selection,
        isFocused: true,
        typingMarks: isUnmoved ? typingMarks : undefined,
      });
    },

    blurField(field) {
      if (isSameField(getState().selection?.field, field)) {
        setState({ isFocused: false });
      }
    },

    /** Follows the page store. The returned function stops that and writes any waiting edit. */
    connect() {
      function adoptCurrentRecord() {
        const currentRecord = pageStore.getRecord(pageId);
        if (currentRecord?.content) {
          adoptRecord(currentRecord);
        }
      }
      adoptCurrentRecord();
      const unsubscribe = pageStore.store.subscribe(adoptCurrentRecord);
      return () => {
        unsubscribe();
        lastEdit = {};
        // A toast's Undo can outlive the editor, whose steps are stale from here on.
        setState({ undoStack: [], redoStack: [] });
        pageStore.flushPage(pageId);
      };
    },
  };
}
