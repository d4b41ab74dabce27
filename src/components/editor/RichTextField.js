import { useEffect, useRef } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { changeText, pressBackspaceAtStart, pressReturn } from '../../services/pages/textCommands';
import { isSameField } from '../../utils/pages/fields';
import { getTextStyle } from '../../utils/pages/typography';
import { TEXT_INPUT_PROPS } from '../ui/textInputProps';
import { useEditor, useEditorState } from './EditorContext';
import TextRuns from './TextRuns';

// Android keyboards may report Backspace after the deletion that it caused. Key repeat is slower.
const KEY_ECHO_MS = 30;

function EditableText({ field, richText, look, label, acceptsLineBreaks, ...inputProps }) {
  const { RichTextInput } = useServices();
  const { editor } = useEditor();
  const inputRef = useRef(null);
  const rangeRef = useRef(null);
  const lastDeletionTimeRef = useRef(0);
  const focusRequest = useEditorState((state) =>
    isSameField(state.focusRequest?.field, field) ? state.focusRequest : null
  );

  // Focusing before React unmounts the previous input keeps the keyboard open.
  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        const isNewRequest = state.focusRequest !== previousState.focusRequest;
        if (isNewRequest && isSameField(state.focusRequest?.field, field)) {
          inputRef.current?.focus();
        }
      }),
    [editor, field]
  );
  useEffect(() => {
    if (focusRequest) {
      const { start, end } = focusRequest;
      rangeRef.current = { start, end };
      inputRef.current.focus();
      inputRef.current.setSelection(start, end);
      editor.completeFocusRequest();
    }
  }, [editor, focusRequest]);

  const getRange = () =>
    rangeRef.current ?? { start: richText.text.length, end: richText.text.length };

  function handleSelectionChange({ nativeEvent }) {
    rangeRef.current = nativeEvent.selection;
    // An input without the focus also reports a selection when its text changes.
    const { selection, isFocused } = editor.getState();
    if (isFocused && isSameField(selection?.field, field)) {
      editor.setSelection({ field, ...nativeEvent.selection });
    }
  }

  function handleChangeText(text) {
    lastDeletionTimeRef.current = text.length < richText.text.length ? Date.now() : 0;
    changeText(editor, field, text);
  }

  function handleKeyPress({ nativeEvent }) {
    const isEcho = Date.now() - lastDeletionTimeRef.current < KEY_ECHO_MS;
    if (nativeEvent.key === 'Backspace' && getRange().end === 0 && !isEcho) {
      pressBackspaceAtStart(editor, field);
    }
  }

  return (
    <RichTextInput
      ref={inputRef}
      aria-label={label}
      text={richText.text}
      multiline
      scrollEnabled={false}
      submitBehavior={acceptsLineBreaks ? 'newline' : 'submit'}
      {...TEXT_INPUT_PROPS}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      onKeyPress={handleKeyPress}
      onSubmitEditing={() => pressReturn(editor, field, getRange())}
      onFocus={() => editor.setSelection({ field, ...getRange() })}
      onBlur={() => editor.blurField(field)}
      {...inputProps}
    >
      <TextRuns richText={richText} look={look} />
    </RichTextInput>
  );
}

/** One text of the page: an input for an editor, and selectable text for anyone else. */
export default function RichTextField({ style, ...fieldProps }) {
  const { canEdit, canComment, openComments } = useEditor();
  const { field, richText, look } = fieldProps;
  const textStyle = [styles.text, getTextStyle(look), style];
  if (canEdit) {
    return <EditableText {...fieldProps} style={textStyle} />;
  }
  const commentOnBlock = () => openComments(field.blockId);
  // A space keeps the height of an empty line.
  const emptyText = { text: field.blockId ? ' ' : fieldProps.placeholder };
  return (
    <Text selectable onPress={canComment ? commentOnBlock : undefined} style={textStyle}>
      <TextRuns richText={richText.text ? richText : emptyText} look={look} canOpenLinks />
    </Text>
  );
}

const styles = StyleSheet.create({
  // iOS gives a multiline input a top padding unless that side is set.
  text: {
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    color: COLORS.text,
    textAlignVertical: 'top',
  },
});
