import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useWallet, useWalletEntries } from '../../api/wallet';
import CsvExportButton from '../../components/sales/CsvExportButton';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import BalanceCard from '../../components/wallet/BalanceCard';
import OrderMenu from '../../components/wallet/OrderMenu';
import WalletEntryRow from '../../components/wallet/WalletEntryRow';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatDay, formatTime } from '../../utils/dates';

const SEGMENTS = [
  { value: undefined, label: 'All' },
  { value: 'sale', label: 'Sales' },
  { value: 'refund', label: 'Refunds' },
  { value: 'payout', label: 'Payouts' },
];

export default function WalletScreen({ navigation }) {
  const [type, setType] = useState(undefined);
  const { data: wallet } = useWallet();
  const entriesQuery = useWalletEntries({ type });
  const menu = useSheet();

  const header = (
    <>
      {wallet ? (
        <BalanceCard wallet={wallet}>
          <Button
            label="Pay out"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('Payout')}
          />
        </BalanceCard>
      ) : null}
      <Segments options={SEGMENTS} value={type} onChange={setType} />
    </>
  );

  return (
    <Screen
      header={
        <Header title="Wallet">
          <CsvExportButton name="Wallet" path="/wallet/export" />
        </Header>
      }
    >
      <PagedList
        query={entriesQuery}
        header={header}
        getSectionTitle={(entry) => formatDay(entry.createdAt)}
        renderItem={(entry) => (
          <WalletEntryRow
            entry={entry}
            timeText={formatTime(entry.createdAt)}
            onSelectOrder={menu.openWith}
          />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={ReceiptText}
            tint={COLORS.highlight}
            title={`No ${type ?? 'sale'}s yet`}
            message="Every cent that comes in or goes out is listed here."
          />
        }
      />
      <OrderMenu {...menu.props} order={menu.value} />
    </Screen>
  );
}
