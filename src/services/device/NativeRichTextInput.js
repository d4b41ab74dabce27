import { useState } from 'react';
import { Text, TextInput } from 'react-native';

/**
 * The RichTextInput service. It takes TextInput's props, the plain `text`, and the same text as
 * styled Text `children`. A native input shows the children and must not also be given a value.
 */
export default function NativeRichTextInput({ text, children, onChangeText, ...inputProps }) {
  const [lastChange, setLastChange] = useState(null);

  function handleChangeText(inputText) {
    setLastChange({ previousText: text, inputText });
    requestAnimationFrame(() => setLastChange(null));
    onChangeText(inputText);
  }

  // The native text is rewritten only when the children change. Input that left `text` as it was,
  // such as a Tab in a cell, is therefore rendered for one frame so that it can be taken back.
  const isInputDeclined = lastChange?.previousText === text;
  return (
    <TextInput {...inputProps} onChangeText={handleChangeText}>
      {isInputDeclined ? <Text>{lastChange.inputText}</Text> : children}
    </TextInput>
  );
}
