import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Rocket from 'lucide-react-native/icons/rocket';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useProducts } from '../../api/products';
import { useWallet, useWalletEntries } from '../../api/wallet';
import LaunchRow from '../../components/sales/LaunchRow';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionHeader from '../../components/ui/SectionHeader';
import Skeleton from '../../components/ui/Skeleton';
import BalanceCard from '../../components/wallet/BalanceCard';
import OrderMenu from '../../components/wallet/OrderMenu';
import WalletEntryRow from '../../components/wallet/WalletEntryRow';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';
import { formatRelativeTime } from '../../utils/dates';

const PREVIEW_ROW_COUNT = 3;

function PreviewRows({ query, renderItem, emptyRow }) {
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={2} />} isCompact>
      {(items) => <RowGroup>{items.length > 0 ? items.map(renderItem) : emptyRow}</RowGroup>}
    </QueryView>
  );
}

export default function GetPaidScreen({ navigation }) {
  const { invalidateResources } = useAccount();
  const walletQuery = useWallet();
  const productsQuery = useProducts({ period: 'upcoming', limit: PREVIEW_ROW_COUNT });
  const entriesQuery = useWalletEntries({ limit: PREVIEW_ROW_COUNT });
  const menu = useSheet();
  const startLaunch = () => navigation.navigate('NewLaunch');

  const renderOverview = (wallet) => (
    <>
      <BalanceCard wallet={wallet}>
        <Button label="Launch" icon={Rocket} isCompact isFlexible onPress={startLaunch} />
        <Button
          label="Pay out"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => navigation.navigate('Payout')}
        />
      </BalanceCard>
      <SectionHeader
        title="Launches"
        action={{ label: 'Event manager', onPress: () => navigation.navigate('EventManager') }}
      />
      <PreviewRows
        query={productsQuery}
        renderItem={(product) => <LaunchRow key={product.id} product={product} />}
        emptyRow={
          <Row
            icon={Rocket}
            title="Nothing coming up"
            subtitle="Sell a preorder, a ticket or a service, or run a Camp."
            hasChevron
            onPress={startLaunch}
          />
        }
      />
      <SectionHeader
        title="Sales"
        action={{ label: 'See all', onPress: () => navigation.navigate('Wallet') }}
      />
      <PreviewRows
        query={entriesQuery}
        renderItem={(entry) => (
          <WalletEntryRow
            key={entry.id}
            entry={entry}
            timeText={formatRelativeTime(entry.createdAt)}
            onSelectOrder={menu.openWith}
          />
        )}
        emptyRow={
          <Row
            icon={ReceiptText}
            tint={COLORS.highlight}
            title="No sales yet"
            subtitle="Every sale lands here in full."
          />
        }
      />
    </>
  );

  return (
    <Screen
      header={
        <Header isArea title="Get Paid">
          <IconButton
            icon={ScanLine}
            label="Scan tickets"
            onPress={() => navigation.navigate('CheckInEvents')}
          />
        </Header>
      }
    >
      <ScrollContent onRefresh={() => invalidateResources(['wallet', 'products'])}>
        <QueryView query={walletQuery} skeleton={<Skeleton cardHeights={[230]} />}>
          {renderOverview}
        </QueryView>
      </ScrollContent>
      <OrderMenu {...menu.props} order={menu.value} />
    </Screen>
  );
}
