import { COLORS } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import SalesChart from './SalesChart';

/** The balance and the sales chart, above the buttons in `children`. */
export default function BalanceCard({ wallet, hasChart = true, children }) {
  const { balanceMinor, currency, dailySales, canAcceptPayments } = wallet;
  return (
    <Card tint={COLORS.highlight}>
      <AppText variant="overline">Wallet balance</AppText>
      <AppText
        variant="display"
        color={balanceMinor < 0 ? COLORS.danger : COLORS.highlight}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(balanceMinor, currency)}
      </AppText>
      {hasChart ? <SalesChart dailySales={dailySales} currency={currency} /> : null}
      {canAcceptPayments ? null : (
        <AppText variant="caption" color={COLORS.highlight}>
          Payments aren’t set up here yet, so nobody can buy or be paid out.
        </AppText>
      )}
      {children ? (
        <Stack isRow gap="sm">
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}
