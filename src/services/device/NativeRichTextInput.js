import { TextInput } from 'react-native';

/**
 * The RichTextInput service. It takes TextInput's props, the plain `text`, and the same text as
 * styled Text `children`. A native input shows the children and must not also be given a value.
 */
export default function NativeRichTextInput({ text: _text, ...inputProps }) {
  return <TextInput {...inputProps} />;
}
