import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import EmailCodeScreen from '../screens/auth/EmailCodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import { NAVIGATION_THEME, STACK_SCREEN_OPTIONS } from './navigationTheme';

const Stack = createStackNavigator();

export default function SignInNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
