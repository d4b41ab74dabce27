import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import Chip from './Chip';
import Glow from './Glow';
import Stack from './Stack';

/**
 * The frame of every screen. It keeps its content and `footer` clear of the system bars and the
 * keyboard. Its child is a ScrollContent or a PagedList, which add the side gutters.
 *
 * @param {import('react').ReactNode} [props.controls] Fixed below the header, such as Segments.
 * @param {boolean} [props.hasOfflineNotice] False for a screen that words its own.
 */
export default function Screen({
  header,
  controls,
  footer,
  hasGlow,
  hasOfflineNotice = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {hasGlow ? <Glow /> : null}
      <View style={[styles.content, safeAreaStyle]}>
        {header ?? <View style={styles.topMargin} />}
        {hasOfflineNotice && !isOnline ? (
          <Chip icon={CloudOff} label="Offline" tint={COLORS.highlight} style={styles.notice} />
        ) : null}
        {controls ? <Stack style={styles.controls}>{controls}</Stack> : null}
        <View style={styles.content}>{children}</View>
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flex: 1 },
  topMargin: { height: SPACING.md },
  notice: { flexShrink: 0, marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
