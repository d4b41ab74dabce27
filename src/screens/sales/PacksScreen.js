import HardDrive from 'lucide-react-native/icons/hard-drive';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { usePacks } from '../../api/orders';
import { useMe } from '../../api/users';
import RestorePurchasesButton from '../../components/library/RestorePurchasesButton';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ErrorText from '../../components/ui/ErrorText';
import Header from '../../components/ui/Header';
import IconCircle from '../../components/ui/IconCircle';
import Meter from '../../components/ui/Meter';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { AREA_TINTS, COLORS, SPACING } from '../../constants/theme';
import { useCheckout } from '../../hooks/useCheckout';
import { formatStorageUsage, GIGABYTE } from '../../utils/byteSizes';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

const PACK_KINDS = {
  storage: {
    title: 'Buy space',
    icon: HardDrive,
    tint: AREA_TINTS.make,
    description: 'Pay once and keep it for good. No subscription.',
  },
  credits: {
    title: 'Buy AI credits',
    icon: Sparkles,
    tint: AREA_TINTS.assistant,
    description: 'One request costs one credit, and a failed one costs none. Credits never expire.',
  },
};

const CREDIT_UNIT_COUNT = 10;

function formatUnitPrice({ kind, priceMinor, currency, storageBytes, creditCount }) {
  const [unitCount, unit] =
    kind === 'storage'
      ? [storageBytes / GIGABYTE, 'GB']
      : [creditCount / CREDIT_UNIT_COUNT, `${CREDIT_UNIT_COUNT} credits`];
  return `${formatMoney(Math.round(priceMinor / unitCount), currency)} per ${unit}`;
}

function Allowance({ kind, account }) {
  if (kind === 'credits') {
    return <AppText variant="title">{formatCount(account.aiCredits, 'credit')} left</AppText>;
  }
  const { usedText, quotaText } = formatStorageUsage(account);
  return (
    <>
      <AppText variant="title">
        {usedText} of {quotaText}
      </AppText>
      <Meter label="Space used" fraction={account.storageUsedBytes / account.storageQuotaBytes} />
    </>
  );
}

export default function PacksScreen({ route }) {
  const kind = route.params.kind === 'credits' ? 'credits' : 'storage';
  const { title, icon, tint, description } = PACK_KINDS[kind];
  const { data: account } = useMe();
  const packsQuery = usePacks();
  const checkout = useCheckout();

  function renderPack(pack) {
    const price = formatMoney(pack.priceMinor, pack.currency);
    return (
      <Row
        key={pack.id}
        title={pack.title}
        subtitle={formatUnitPrice(pack)}
        action={
          <Button
            label={price}
            accessibilityLabel={`Buy ${pack.title} for ${price}`}
            isCompact
            requiresConnection
            isLoading={checkout.activeItemId === pack.id}
            isDisabled={checkout.isBusy || checkout.isInterrupted}
            onPress={() => checkout.buyItem(pack)}
            style={styles.priceButton}
          />
        }
      />
    );
  }

  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <Card tint={tint} style={styles.allowance}>
          <IconCircle icon={icon} tint={tint} size={52} />
          {account ? <Allowance kind={kind} account={account} /> : null}
          <AppText color={COLORS.textMuted}>{description}</AppText>
        </Card>
        <QueryView query={packsQuery} skeleton={<Skeleton rowCount={3} />} isCompact>
          {(packs) => (
            <RowGroup>{packs.filter((pack) => pack.kind === kind).map(renderPack)}</RowGroup>
          )}
        </QueryView>
        <ErrorText message={checkout.errorMessage} />
        <RestorePurchasesButton checkout={checkout} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  allowance: { gap: SPACING.md },
  priceButton: { minWidth: 96 },
});
