import { COLORS } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import AppText from './AppText';
import Button from './Button';
import ErrorText from './ErrorText';
import Sheet from './Sheet';

/**
 * Asks before an action; `message` names what is lost. It closes when `onConfirm` resolves, and
 * shows the error when it rejects.
 */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = true,
  children,
  ...sheetProps
}) {
  const form = useApiForm({
    async onSubmit() {
      await onConfirm();
      sheetProps.onClose();
    },
  });

  function handleDismissed() {
    form.clearErrors();
    sheetProps.onDismissed?.();
  }

  return (
    <Sheet {...sheetProps} onDismissed={handleDismissed}>
      <AppText color={COLORS.textMuted}>{message}</AppText>
      {children}
      <ErrorText message={form.errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => sheetProps.onClose()} />
    </Sheet>
  );
}
