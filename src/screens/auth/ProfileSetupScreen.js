import * as SplashScreen from 'expo-splash-screen';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateProfile } from '../../api/users';
import ProfileFields, { PROFILE_FIELDS_BY_ERROR_CODE } from '../../components/auth/ProfileFields';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import IconCircle from '../../components/ui/IconCircle';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { COLORS } from '../../constants/theme';
import { useAuth } from '../../contexts/AuthContext';
import { useApiForm } from '../../hooks/useApiForm';

export default function ProfileSetupScreen() {
  const { credentials, signIn, clearCredentials } = useAuth();
  const updateProfile = useUpdateProfile();
  const form = useApiForm({
    defaultValues: { displayName: '', handle: '' },
    fieldsByErrorCode: PROFILE_FIELDS_BY_ERROR_CODE,
    async onSubmit(profile) {
      await signIn({ token: credentials.token, user: await updateProfile.mutateAsync(profile) });
    },
  });
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen hasGlow>
      <ScrollContent contentStyle={styles.content}>
        <IconCircle icon={AudioLines} tint={COLORS.highlight} size={56} />
        <AppText role="heading" variant="title">
          Welcome. Who’s playing?
        </AppText>
        <AppText color={COLORS.textMuted}>
          Collaborators and fans see these. You can change both later.
        </AppText>
        <ProfileFields form={form} />
        <ErrorText message={form.errorMessage} />
        <Button
          label="Continue"
          requiresConnection
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button label="Use another email" variant="link" onPress={clearCredentials} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 68 },
});
