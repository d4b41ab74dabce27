import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';

const CHART_HEIGHT = 48;
const MIN_BAR_HEIGHT = 4;

/** One bar a day. The last one is today's. */
export default function SalesChart({ dailySales, currency }) {
  const amounts = dailySales.map((day) => day.amountMinor);
  const maxAmount = Math.max(...amounts, 1);
  const totalAmount = amounts.reduce((sum, amount) => sum + amount, 0);
  return (
    <Stack gap="xs">
      <View aria-hidden style={styles.bars}>
        {dailySales.map(({ date, amountMinor }, index) => (
          <View
            key={date}
            style={[
              styles.bar,
              index === dailySales.length - 1 && styles.todayBar,
              { height: Math.max((amountMinor / maxAmount) * CHART_HEIGHT, MIN_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <Stack isRow isWrapping gap="xs" style={styles.legend}>
        <AppText variant="caption" isTabular>
          {formatMoney(totalAmount, currency)} last {dailySales.length} days
        </AppText>
        <AppText variant="caption" isTabular>
          {formatMoney(amounts.at(-1), currency)} today
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { flex: 1, borderRadius: 4, backgroundColor: applyOpacity(COLORS.highlight, 0.28) },
  todayBar: { backgroundColor: COLORS.highlight },
  legend: { justifyContent: 'space-between' },
});
