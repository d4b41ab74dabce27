import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import ScrollContent from '../ui/ScrollContent';
import Stack from '../ui/Stack';

/** Unlike a Sheet, it leaves the timeline and the transport usable. */
export default function DockedPanel({ title, headerAction, isLandscape, onClose, children }) {
  useBackButton(onClose);

  return (
    <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
      <Stack isRow gap="xs" style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {headerAction}
        <IconButton icon={X} label="Close panel" variant="plain" onPress={onClose} />
      </Stack>
      <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.sheet, backgroundColor: COLORS.surfaceRaised, overflow: 'hidden' },
  bottomPanel: { maxHeight: '62%', margin: SPACING.xs },
  sidePanel: { width: 340, marginHorizontal: SPACING.sm, marginBottom: SPACING.xs },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  content: { gap: 0, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
