import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatStorageUsage } from '../../utils/byteSizes';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';

export default function BalanceCards({ account, wallet }) {
  const navigation = useNavigation();
  const { usedText, quotaText } = formatStorageUsage(account);
  const { balanceMinor, todaySalesMinor, currency } = wallet;

  return (
    <Stack isRow>
      <Card onPress={() => navigation.navigate('Storage')} style={styles.card}>
        <AppText variant="overline">Storage</AppText>
        <AppText variant="heading">
          {usedText} <AppText variant="caption">of {quotaText}</AppText>
        </AppText>
        <Meter
          label="Storage used"
          fraction={account.storageUsedBytes / account.storageQuotaBytes}
          style={styles.meter}
        />
      </Card>
      <Card onPress={() => navigation.navigate('Wallet')} style={styles.card}>
        <AppText variant="overline">Wallet</AppText>
        <AppText variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(balanceMinor, currency)}
        </AppText>
        {todaySalesMinor > 0 ? (
          <AppText variant="caption" color={COLORS.success}>
            +{formatMoney(todaySalesMinor, currency)} today
          </AppText>
        ) : (
          <AppText variant="caption">No sales today</AppText>
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', gap: SPACING.xs, padding: 14 },
  meter: { marginTop: 6 },
});
