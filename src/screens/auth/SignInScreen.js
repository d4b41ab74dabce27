import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';
import { useSendEmailCode } from '../../api/auth';
import BrandWaveform from '../../components/auth/BrandWaveform';
import PasskeySignInButton from '../../components/auth/PasskeySignInButton';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import FormTextField from '../../components/ui/FormTextField';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Stack from '../../components/ui/Stack';
import { COLORS, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { requireText, useApiForm } from '../../hooks/useApiForm';

export default function SignInScreen({ navigation }) {
  const { passkeyClient, SignInFooter } = useServices();
  const sendEmailCode = useSendEmailCode();
  const form = useApiForm({
    defaultValues: { email: '' },
    fieldsByErrorCode: { invalid_email: 'email' },
    async onSubmit({ email }) {
      await sendEmailCode(email);
      navigation.navigate('EmailCode', { email: email.trim() });
    },
  });

  return (
    <Screen hasGlow>
      <ScrollContent>
        <Stack gap="xxl" style={styles.brand}>
          <BrandWaveform />
          <Stack gap="sm">
            <AppText role="heading" variant="display" color={COLORS.highlight}>
              Roomtone
            </AppText>
            <AppText color={COLORS.textMuted} style={styles.tagline}>
              {'From the first line to the first sale.\nYour work stays yours.'}
            </AppText>
          </Stack>
        </Stack>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          icon={Mail}
          placeholder="you@example.com"
          rules={requireText('Enter your email address.')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <ErrorText message={form.errorMessage} />
        <Button
          label="Send me a code"
          requiresConnection
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        {passkeyClient ? <PasskeySignInButton /> : null}
        <AppText variant="caption" isCentered>
          500 MB free. No card, no subscription.
        </AppText>
        {SignInFooter ? <SignInFooter /> : null}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xl },
  tagline: { fontSize: 17, lineHeight: 26 },
});
