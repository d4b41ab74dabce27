import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

// In a shorter window, full-size rings would push the action out of view.
const MIN_TALL_WINDOW_HEIGHT = 740;

/**
 * @param {object} [props.action] The props of its one button.
 * @param {boolean} [props.isCompact] Without the rings, for a sheet or a section.
 */
export default function EmptyState({
  icon,
  tint = COLORS.primaryText,
  title,
  message,
  action,
  isCompact,
}) {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const ringStyle = [
    styles.ring,
    { padding: isTall ? SPACING.xl : SPACING.md, borderColor: applyOpacity(tint, 0.14) },
  ];
  return (
    <View style={[styles.container, { paddingVertical: isTall ? SPACING.xl : SPACING.sm }]}>
      {isCompact ? (
        <IconCircle icon={icon} tint={tint} size={56} />
      ) : (
        <View style={ringStyle}>
          <View style={ringStyle}>
            <IconCircle icon={icon} tint={tint} size={isTall ? 92 : 64} />
          </View>
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color={COLORS.textMuted} isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action ? <Button isCompact={isCompact} {...action} style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  ring: { borderWidth: 1, borderRadius: RADII.pill },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 290 },
  action: { minWidth: 140, marginTop: SPACING.md },
});
