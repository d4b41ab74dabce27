import { COLORS } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import Stack from '../ui/Stack';
import StatCard from '../ui/StatCard';

export default function LaunchFigures({ product }) {
  const { seats, soldCount, reservedCount, checkedInCount, revenueMinor, currency } = product;
  return (
    <>
      <Stack isRow gap="sm">
        <StatCard
          value={formatMoney(revenueMinor, currency)}
          label="Earned"
          color={COLORS.highlight}
        />
        <StatCard
          value={(seats ? [soldCount, seats] : [soldCount]).map(formatInteger).join('/')}
          label="Sold"
        />
      </Stack>
      {product.isEvent ? (
        <Stack isRow gap="sm">
          <StatCard value={reservedCount} label="Awaiting payment" />
          <StatCard value={checkedInCount} label="Checked in" color={COLORS.accent} />
        </Stack>
      ) : null}
    </>
  );
}
