import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMe } from '../../api/users';
import AccountSummary from '../../components/account/AccountSummary';
import SignOutSheet from '../../components/account/SignOutSheet';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';

const ROWS_BY_ROUTE_NAME = {
  Passkeys: { title: 'Passkeys', subtitle: 'Sign in without a code', icon: KeyRound },
  Devices: { title: 'Signed-in devices', icon: Smartphone, tint: COLORS.blue },
  BlockedPeople: { title: 'Blocked people', icon: Ban, tint: COLORS.pink },
  AccountData: {
    title: 'Your work and data',
    subtitle: 'Rights, export and deletion',
    icon: ShieldCheck,
    tint: COLORS.success,
  },
};

export default function AccountScreen({ navigation }) {
  const meQuery = useMe();
  const signOutSheet = useSheet();

  return (
    <Screen header={<Header title="Account" />}>
      <ScrollContent onRefresh={meQuery.refetch}>
        <QueryView
          query={meQuery}
          skeleton={<Skeleton cardHeights={[130, 76]} rowCount={0} />}
          isCompact
        >
          {(account) => <AccountSummary account={account} />}
        </QueryView>
        <RowGroup>
          {Object.entries(ROWS_BY_ROUTE_NAME).map(([routeName, rowProps]) => (
            <Row
              key={routeName}
              {...rowProps}
              hasChevron
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
        <Button icon={LogOut} label="Sign out" variant="secondary" onPress={signOutSheet.open} />
      </ScrollContent>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
