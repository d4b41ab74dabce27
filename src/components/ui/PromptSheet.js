import { requireText, useApiForm } from '../../hooks/useApiForm';
import Button from './Button';
import ErrorText from './ErrorText';
import FormTextField from './FormTextField';
import Sheet from './Sheet';

function PromptForm({ initialValue = '', submitLabel = 'Save', onSubmit, onClose, ...fieldProps }) {
  const form = useApiForm({
    defaultValues: { text: initialValue },
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onClose();
    },
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        rules={requireText('This can’t be empty.')}
        autoFocus
        onSubmitEditing={form.submit}
        {...fieldProps}
      />
      <ErrorText message={form.errorMessage} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

/**
 * Asks for one text, such as a name. It closes when `onSubmit(text)` resolves. Takes
 * `initialValue`, `submitLabel` and FormTextField's props.
 */
export default function PromptSheet({ isOpen, onClose, onDismissed, title, ...formProps }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onDismissed={onDismissed} title={title}>
      <PromptForm onClose={onClose} {...formProps} />
    </Sheet>
  );
}
