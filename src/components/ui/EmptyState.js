import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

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
  const ringStyle = [styles.ring, { borderColor: applyOpacity(tint, 0.14) }];
  return (
    <View style={styles.container}>
      {isCompact ? (
        <IconCircle icon={icon} tint={tint} size={56} />
      ) : (
        <View style={ringStyle}>
          <View style={ringStyle}>
            <IconCircle icon={icon} tint={tint} size={92} />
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
    paddingVertical: SPACING.xl,
  },
  ring: { padding: SPACING.xl, borderWidth: 1, borderRadius: RADII.pill },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 290 },
  action: { marginTop: SPACING.md },
});
