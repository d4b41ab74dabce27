import { useState } from 'react';
import { requireText, useApiForm } from '../../hooks/useApiForm';
import Button from './Button';
import ErrorText from './ErrorText';
import FormTextField from './FormTextField';
import Sheet from './Sheet';

function PromptForm({
  initialValue,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  onDraftChange,
  ...fieldProps
}) {
  const form = useApiForm({
    defaultValues: { text: initialValue },
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onDraftChange(undefined);
      onClose();
    },
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        rules={{
          ...requireText('This can’t be empty.'),
          onChange: ({ target }) => onDraftChange(target.value),
        }}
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
export default function PromptSheet({
  isOpen,
  onClose,
  onDismissed,
  title,
  initialValue = '',
  ...formProps
}) {
  // A message of several lines comes back if the sheet is closed before it is sent.
  const [draftsByTitle, setDraftsByTitle] = useState({});
  const draft = formProps.multiline ? draftsByTitle[title] : undefined;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onDismissed={onDismissed} title={title}>
      <PromptForm
        initialValue={draft ?? initialValue}
        onDraftChange={(text) => setDraftsByTitle({ [title]: text })}
        onClose={onClose}
        {...formProps}
      />
    </Sheet>
  );
}
