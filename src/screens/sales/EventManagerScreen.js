import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Rocket from 'lucide-react-native/icons/rocket';
import { useProducts } from '../../api/products';
import { useWallet } from '../../api/wallet';
import CampTemplateList from '../../components/sales/CampTemplateList';
import LaunchCard from '../../components/sales/LaunchCard';
import PublishedSheet from '../../components/sales/PublishedSheet';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'templates', label: 'Templates' },
];
const EMPTY_STATES = {
  upcoming: {
    icon: Rocket,
    title: 'Nothing coming up',
    message: 'A title, a price and a date are all it takes.',
  },
  past: {
    icon: CalendarCheck,
    title: 'No past launches',
    message: 'Launches move here after their date, with their figures.',
  },
};

function LaunchList({ period, onLaunch }) {
  return (
    <PagedList
      query={useProducts({ period })}
      isGrouped={false}
      renderItem={(product) => <LaunchCard product={product} />}
      skeleton={<Skeleton cardHeights={[130, 130, 130]} rowCount={0} />}
      emptyState={
        <EmptyState
          {...EMPTY_STATES[period]}
          tint={COLORS.highlight}
          action={{ label: 'Launch something', onPress: onLaunch }}
        />
      }
    />
  );
}

export default function EventManagerScreen({ navigation, route }) {
  const { segment = 'upcoming', publishedProductId } = route.params ?? {};
  const { data: wallet } = useWallet();
  const startLaunch = () => navigation.navigate('NewLaunch');
  return (
    <Screen
      header={
        <Header title="Event manager" subtitle={wallet && `${wallet.liveLaunchCount} live`}>
          <IconButton icon={Plus} label="New launch" onPress={startLaunch} />
        </Header>
      }
      controls={
        <Segments
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'templates' ? (
        <CampTemplateList />
      ) : (
        <LaunchList key={segment} period={segment} onLaunch={startLaunch} />
      )}
      {publishedProductId ? <PublishedSheet productId={publishedProductId} /> : null}
    </Screen>
  );
}
