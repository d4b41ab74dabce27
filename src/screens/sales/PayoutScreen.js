import { usePayoutAccount, useWallet } from '../../api/wallet';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import BalanceCard from '../../components/wallet/BalanceCard';
import PayoutAccountCard from '../../components/wallet/PayoutAccountCard';
import PayoutForm from '../../components/wallet/PayoutForm';

export default function PayoutScreen({ navigation }) {
  const walletQuery = useWallet();
  const accountQuery = usePayoutAccount();

  const renderPayout = (wallet) => (
    <>
      <BalanceCard wallet={wallet} hasChart={false} />
      <QueryView query={accountQuery} skeleton={<Skeleton rowCount={1} />} isCompact>
        {({ account }) => <PayoutAccountCard account={account} />}
      </QueryView>
      {accountQuery.data?.account?.isVerified ? (
        <PayoutForm wallet={wallet} onRequested={() => navigation.goBack()} />
      ) : null}
    </>
  );

  return (
    <Screen header={<Header title="Pay out" />}>
      <ScrollContent>
        <QueryView query={walletQuery} skeleton={<Skeleton cardHeights={[106]} rowCount={1} />}>
          {renderPayout}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
