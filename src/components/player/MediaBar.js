import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

/** The floating bar of the mini player. Its children are the controls. */
export default function MediaBar({ leading, title, timeText, label, onPress, children }) {
  const Summary = onPress ? Touchable : View;
  return (
    <Stack isRow gap="xs" style={styles.bar}>
      <Summary {...(onPress && { label, onPress })} style={styles.summary}>
        {leading}
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" isTabular>
            {timeText}
          </AppText>
        </Stack>
      </Summary>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: 10,
    marginBottom: 10,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceRaised,
  },
  summary: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
