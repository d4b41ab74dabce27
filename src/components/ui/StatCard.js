import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** One figure above its label. Put two or three in a row. */
export default function StatCard({ value, label, color, onPress }) {
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <AppText variant="heading" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
  },
});
