import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme';
import FormTextField from '../ui/FormTextField';

const CODE_LENGTH = 6;

const isCodeComplete = (text) => text.replace(/[\s-]/g, '').length === CODE_LENGTH;

/** The `code` field of a useApiForm. It submits the form once six digits are in. */
export default function EmailCodeField({ form, shouldAutoSubmit = true }) {
  return (
    <FormTextField
      control={form.control}
      name="code"
      label="Code"
      rules={{
        validate: (text) => isCodeComplete(text) || 'Enter the six digits from the email.',
        onChange: ({ target }) => shouldAutoSubmit && isCodeComplete(target.value) && form.submit(),
      }}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.display, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
