import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import Stack from '../ui/Stack';

export default function BottomBar({ children }) {
  return (
    <Stack isRow gap="sm" style={styles.bar}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    margin: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceRaised,
  },
});
