import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';
import { COLORS, HERO_GRADIENT } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Stack from '../ui/Stack';

export default function HeroCard({ overline, title, subtitle, trailing, onPress }) {
  return (
    <Card gradient={HERO_GRADIENT} onPress={onPress} style={styles.card}>
      <Stack isRow>
        <AppText variant="overline" color={COLORS.text} style={styles.overline}>
          {overline}
        </AppText>
        <ArrowRight size={18} color={COLORS.text} />
      </Stack>
      <Stack isRow>
        <Stack gap="none" isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={COLORS.text} numberOfLines={2}>
            {subtitle}
          </AppText>
        </Stack>
        {trailing}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  overline: { flex: 1 },
});
