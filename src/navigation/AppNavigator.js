import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { createLinkingOptions } from './linking';
import { NAVIGATION_THEME, STACK_SCREEN_OPTIONS } from './navigationTheme';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import TabBar from './TabBar';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

function AreaTabs() {
  // With no tab history, Android's back button leaves the tabs and returns to Home.
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

export default function AppNavigator() {
  const services = useServices();
  const linking = useMemo(() => createLinkingOptions(services), [services]);

  // Otherwise the last link would open again for the next account, or after a crash that it caused.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationContainer theme={NAVIGATION_THEME} linking={linking} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {STACK_ROUTES.map(({ name, getComponent, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
        <Stack.Screen name="Areas" component={AreaTabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
