import { useEffect, useEffectEvent } from 'react';
import { useSendEmailCode } from '../../api/auth';
import { useMe } from '../../api/users';
import { COLORS } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import QueryView from '../ui/QueryView';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';
import EmailCodeField from './EmailCodeField';

function CodeForm({ email, confirmLabel, isDestructive, onConfirm }) {
  const sendEmailCode = useSendEmailCode();
  const form = useApiForm({ defaultValues: { code: '' }, onSubmit: ({ code }) => onConfirm(code) });
  const sendForm = useApiForm({
    async onSubmit() {
      form.reset();
      await sendEmailCode(email);
    },
  });

  const sendFirstCode = useEffectEvent(sendForm.submit);
  useEffect(() => {
    sendFirstCode();
  }, []);

  return (
    <>
      <AppText color={COLORS.textMuted}>
        To confirm, enter the code we’re sending to <AppText variant="bodyStrong">{email}</AppText>.
      </AppText>
      <EmailCodeField form={form} shouldAutoSubmit={!isDestructive} />
      <ErrorText message={form.errorMessage ?? sendForm.errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        label="Send a new code"
        variant="link"
        requiresConnection
        isLoading={sendForm.isSubmitting}
        onPress={sendForm.submit}
      />
    </>
  );
}

/**
 * Mails a code to the signed-in address when it opens, and asks for it. It closes when
 * `onConfirm(code)` resolves, and shows the error when it rejects.
 *
 * @param {boolean} [props.isDestructive] Also waits for the button instead of the sixth digit.
 */
export default function ConfirmWithCodeSheet({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}) {
  const accountQuery = useMe();

  async function confirmAndClose(code) {
    await onConfirm(code);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText color={COLORS.textMuted}>{message}</AppText>
      <QueryView query={accountQuery} skeleton={<Skeleton rowCount={1} />} isCompact>
        {({ email }) => (
          <CodeForm
            email={email}
            confirmLabel={confirmLabel}
            isDestructive={isDestructive}
            onConfirm={confirmAndClose}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
