import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { COLORS } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errors';
import { formatLengthLimit } from '../../utils/text';
import IconButton from './IconButton';
import TextField from './TextField';

/**
 * The field for a message or comment. It empties on sending and gets the text back if that fails.
 *
 * @param {(text: string) => Promise<unknown>} props.onSend
 */
export default function Composer({
  placeholder,
  accessibilityLabel = placeholder,
  onSend,
  isDisabled,
  ...fieldProps
}) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  async function sendText() {
    setText('');
    setErrorMessage(null);
    try {
      await onSend(text.trim());
    } catch (error) {
      setText((newerText) => [text, newerText].filter(Boolean).join('\n'));
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <TextField
      accessibilityLabel={accessibilityLabel}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      multiline
      inputStyle={[styles.input, text === '' && styles.emptyInput]}
      error={isTooLong ? formatLengthLimit(MAX_MESSAGE_LENGTH) : errorMessage}
      action={
        <IconButton
          icon={Send}
          label="Send"
          variant="plain"
          color={COLORS.primaryText}
          isDisabled={isDisabled || isTooLong || text.trim() === ''}
          onPress={sendText}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, maxHeight: 130, paddingVertical: 15 },
  // A multiline input does not shrink back by itself when its text is cleared.
  emptyInput: { height: 50, paddingBottom: 0 },
});
