import ScanLine from 'lucide-react-native/icons/scan-line';
import { useProducts } from '../../api/products';
import LaunchRow from '../../components/sales/LaunchRow';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { COLORS } from '../../constants/theme';

export default function CheckInEventsScreen({ navigation }) {
  const eventsQuery = useProducts({ period: 'upcoming', isEventsOnly: true });
  return (
    <Screen header={<Header title="Scan tickets" />}>
      <PagedList
        query={eventsQuery}
        getSectionTitle={() => 'Which door are you at?'}
        renderItem={(event) => <LaunchRow product={event} routeName="CheckIn" />}
        emptyState={
          <EmptyState
            icon={ScanLine}
            tint={COLORS.accent}
            title="No events coming up"
            message="Sell tickets to a show or a screening, then scan them here at the door."
            action={{
              label: 'Sell tickets',
              onPress: () => navigation.navigate('NewLaunch', { type: 'ticket' }),
            }}
          />
        }
      />
    </Screen>
  );
}
