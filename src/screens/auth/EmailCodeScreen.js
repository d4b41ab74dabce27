import MailCheck from 'lucide-react-native/icons/mail-check';
import { useSendEmailCode, useSignInWithCode } from '../../api/auth';
import EmailCodeField from '../../components/auth/EmailCodeField';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import Header from '../../components/ui/Header';
import IconCircle from '../../components/ui/IconCircle';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useApiForm } from '../../hooks/useApiForm';

export default function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const signInWithCode = useSignInWithCode();
  const sendEmailCode = useSendEmailCode();
  const { showToast } = useToast();
  const form = useApiForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signInWithCode({ email, code }),
  });
  const resendForm = useApiForm({
    async onSubmit() {
      await sendEmailCode(email);
      form.reset();
      showToast('A new code is on its way');
    },
  });

  return (
    <Screen hasGlow header={<Header />}>
      <ScrollContent>
        <IconCircle icon={MailCheck} size={56} />
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <AppText color={COLORS.textMuted}>
          We sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for ten
          minutes.
        </AppText>
        <EmailCodeField form={form} />
        <ErrorText message={form.errorMessage} />
        <Button
          label="Sign in"
          requiresConnection
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button
          label="Send a new code"
          variant="link"
          requiresConnection
          isLoading={resendForm.isSubmitting}
          onPress={resendForm.submit}
        />
        <ErrorText message={resendForm.errorMessage} />
      </ScrollContent>
    </Screen>
  );
}
