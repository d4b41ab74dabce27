import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';
import { COLORS, HERO_GRADIENT, SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Stack from '../ui/Stack';

/** @param {boolean} [props.isSecondary] Smaller and without the subtitle, below another HeroCard. */
export default function HeroCard({
  overline,
  title,
  subtitle,
  trailing,
  isSecondary,
  ...cardProps
}) {
  const color = isSecondary ? COLORS.success : COLORS.text;
  const background = isSecondary ? { tint: color } : { gradient: HERO_GRADIENT };
  return (
    <Card {...background} {...cardProps} style={isSecondary ? styles.secondaryCard : styles.card}>
      <Stack isRow>
        <AppText variant="overline" color={color} numberOfLines={2} style={styles.overline}>
          {overline}
        </AppText>
        <ArrowRight size={18} color={color} />
      </Stack>
      <Stack isRow>
        <Stack gap="none" isFlexible>
          <AppText variant={isSecondary ? 'subheading' : 'heading'} numberOfLines={2}>
            {title}
          </AppText>
          {isSecondary ? null : (
            <AppText variant="caption" color={COLORS.text} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Stack>
        {trailing}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  secondaryCard: { gap: 2, paddingVertical: SPACING.md },
  overline: { flex: 1 },
});
