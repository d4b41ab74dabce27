import { DarkTheme } from '@react-navigation/native';
import { COLORS } from '../constants/theme';

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.primary },
};

export const STACK_SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
