import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, Text, TextInput } from 'react-native';

/**
 * The RichTextInput service. It takes TextInput's props, the plain `text`, and the same text as
 * styled Text `children`. A native input shows the children and must not also be given a value.
 */
export default function NativeRichTextInput({ ref, text, children, onChangeText, ...inputProps }) {
  const [lastChange, setLastChange] = useState(null);
  const inputRef = useRef(null);
  const selectionFrameRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => inputRef.current?.focus(),
      setSelection(start, end) {
        const applySelection = () => inputRef.current?.setSelection?.(start, end);
        applySelection();
        // Android runs a view command before the text update of the same frame, which then moves
        // the cursor.
        if (Platform.OS === 'android') {
          cancelAnimationFrame(selectionFrameRef.current);
          selectionFrameRef.current = requestAnimationFrame(applySelection);
        }
      },
    }),
    []
  );

  function handleChangeText(inputText) {
    cancelAnimationFrame(selectionFrameRef.current);
    setLastChange({ previousText: text, inputText });
    requestAnimationFrame(() => setLastChange(null));
    onChangeText(inputText);
  }

  // The native text is rewritten only when the children change. Input that left `text` as it was,
  // such as a Tab in a cell, is therefore rendered for one frame so that it can be taken back.
  const isInputDeclined = lastChange?.previousText === text;
  return (
    <TextInput ref={inputRef} {...inputProps} onChangeText={handleChangeText}>
      {isInputDeclined ? <Text>{lastChange.inputText}</Text> : children}
    </TextInput>
  );
}
