import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform, Text, TextInput } from 'react-native';

/**
 * The RichTextInput service. It takes TextInput's props, the plain `text`, and the same text as
 * styled Text `children`. A native input shows the children and must not also be given a value.
 */
export default function NativeRichTextInput({ ref, text, children, onChangeText, ...inputProps }) {
  const [lastChange, setLastChange] = useState(null);
  const inputRef = useRef(null);
  const selectionFrameRef = useRef(null);

  // Android runs view commands before the view updates of the same frame.
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        const applyFocus = () => inputRef.current?.focus();
        // An input that is not attached yet takes over an open keyboard, but cannot open one.
        if (Platform.OS === 'android' && !Keyboard.isVisible()) {
          requestAnimationFrame(applyFocus);
        } else {
          applyFocus();
        }
      },
      setSelection(start, end) {
        const applySelection = () => inputRef.current?.setSelection?.(start, end);
        applySelection();
        // A text update that follows the command moves the cursor.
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
