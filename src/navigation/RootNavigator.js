import { AccountProvider } from '../contexts/AccountContext';
import { useAuth } from '../contexts/AuthContext';
import MediaProviders from '../contexts/MediaProviders';
import { PagesProvider } from '../contexts/PagesContext';
import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import AppNavigator from './AppNavigator';
import SignInNavigator from './SignInNavigator';

export default function RootNavigator() {
  const { credentials } = useAuth();
  if (!credentials) {
    return <SignInNavigator />;
  }
  return (
    <AccountProvider>
      {credentials.hasCompletedProfile ? (
        <PagesProvider>
          <MediaProviders>
            <AppNavigator />
          </MediaProviders>
        </PagesProvider>
      ) : (
        <ProfileSetupScreen />
      )}
    </AccountProvider>
  );
}
