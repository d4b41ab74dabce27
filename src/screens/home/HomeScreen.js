import { useHome } from '../../api/home';
import { useLibraryItems } from '../../api/library';
import AreaTiles from '../../components/home/AreaTiles';
import BalanceCards from '../../components/home/BalanceCards';
import HomeHeader from '../../components/home/HomeHeader';
import NextSessionCard from '../../components/home/NextSessionCard';
import RejectedChanges from '../../components/home/RejectedChanges';
import MiniPlayer from '../../components/player/MiniPlayer';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { usePushMessages } from '../../hooks/usePushMessages';

export default function HomeScreen() {
  const homeQuery = useHome();
  const home = homeQuery.data;
  usePushMessages();
  // Cached in the background, so that a ticket bought on the web shows at a door with no signal.
  useLibraryItems({ enabled: homeQuery.isFetchedAfterMount });

  return (
    <Screen
      hasGlow
      header={<HomeHeader account={home?.account} unreadCount={home?.unreadNotificationCount} />}
    >
      <ScrollContent onRefresh={homeQuery.refetch}>
        <RejectedChanges />
        {home?.nextSession ? <NextSessionCard session={home.nextSession} /> : null}
        <AreaTiles home={home} />
        <QueryView
          query={homeQuery}
          skeleton={<Skeleton cardHeights={[98]} rowCount={0} />}
          isCompact
        >
          {({ account, wallet }) => <BalanceCards account={account} wallet={wallet} />}
        </QueryView>
      </ScrollContent>
      <MiniPlayer />
    </Screen>
  );
}
