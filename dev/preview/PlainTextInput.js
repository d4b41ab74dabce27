import { TextInput } from 'react-native';

/** The RichTextInput of the browser preview, whose inputs cannot hold styled children. */
export default function PlainTextInput({ text, children: _children, ...inputProps }) {
  return <TextInput {...inputProps} value={text} />;
}
