import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import ToastHost from './src/components/ui/ToastHost';
import { INTERFACE_FONT_ASSETS } from './src/constants/fonts';
import { COLORS } from './src/constants/theme';
import { AuthProvider } from './src/contexts/AuthContext';
import { ConnectivityProvider } from './src/contexts/ConnectivityContext';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { ToastProvider } from './src/contexts/ToastContext';
import RootNavigator from './src/navigation/RootNavigator';
import { lockPortrait } from './src/services/device/orientation';

SplashScreen.preventAutoHideAsync();
// Only the workstation rotates. app.json sets the initial orientation for iOS alone.
lockPortrait();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONT_ASSETS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ConnectivityProvider>
              <ToastProvider>
                <ErrorBoundary>
                  <AuthProvider>
                    <RootNavigator />
                  </AuthProvider>
                </ErrorBoundary>
                <ToastHost />
              </ToastProvider>
            </ConnectivityProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
