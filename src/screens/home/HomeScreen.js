import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useHome } from '../../api/home';
import { useLibraryItems } from '../../api/library';
import AreaTiles from '../../components/home/AreaTiles';
import BalanceCards from '../../components/home/BalanceCards';
import HomeHeader from '../../components/home/HomeHeader';
import NextSessionCard from '../../components/home/NextSessionCard';
import NextStepHero from '../../components/home/NextStepHero';
import RejectedChanges from '../../components/home/RejectedChanges';
import MiniPlayer from '../../components/player/MiniPlayer';
import Card from '../../components/ui/Card';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { usePushMessages } from '../../hooks/usePushMessages';

export default function HomeScreen({ navigation }) {
  const homeQuery = useHome();
  const { data: home, refetch } = homeQuery;
  // The next step also depends on pages, which change too often to refetch on each save.
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch]
  );
  usePushMessages();
  // Cached in the background, so that a ticket bought on the web shows at a door with no signal.
  useLibraryItems({ enabled: homeQuery.isFetchedAfterMount });

  return (
    <Screen
      hasGlow
      header={<HomeHeader account={home?.account} unreadCount={home?.unreadNotificationCount} />}
    >
      <ScrollContent onRefresh={refetch}>
        <RejectedChanges />
        {homeQuery.isPending ? <Card style={styles.heroSkeleton} /> : null}
        {home?.nextSession ? <NextSessionCard session={home.nextSession} /> : null}
        {home?.nextStep ? (
          <NextStepHero step={home.nextStep} isSecondary={Boolean(home.nextSession)} />
        ) : null}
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

const styles = StyleSheet.create({
  // Keeps the tiles from moving under the user's thumb when the first response arrives.
  heroSkeleton: { height: 103, borderWidth: 0 },
});
