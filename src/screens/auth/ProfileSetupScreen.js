import * as SplashScreen from 'expo-splash-screen';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/users';
import ProfileSetupForm from '../../components/auth/ProfileSetupForm';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconCircle from '../../components/ui/IconCircle';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';
import { useAuth } from '../../contexts/AuthContext';

export default function ProfileSetupScreen() {
  const { clearCredentials } = useAuth();
  const meQuery = useMe();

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
        <QueryView
          query={meQuery}
          skeleton={<Skeleton cardHeights={[72, 72]} rowCount={0} />}
          isCompact
        >
          {(account) => <ProfileSetupForm account={account} />}
        </QueryView>
        <Button label="Use another email" variant="link" onPress={clearCredentials} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 68 },
});
