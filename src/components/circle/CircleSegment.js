import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Headphones from 'lucide-react-native/icons/headphones';
import Users from 'lucide-react-native/icons/users';
import { useCircleCounts, useCircleMembers } from '../../api/circle';
import { usePosts } from '../../api/posts';
import { AREA_TINTS, COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';
import { formatInteger } from '../../utils/text';
import Button from '../ui/Button';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import ScrollContent from '../ui/ScrollContent';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';
import Stack from '../ui/Stack';
import StatCard from '../ui/StatCard';
import FollowerRow from './FollowerRow';
import FollowingRow from './FollowingRow';
import MemberMenu from './MemberMenu';
import PostCard from './PostCard';

const SHOWN_FOLLOWER_COUNT = 5;

function CountTiles({ counts, onOpenGroup }) {
  const { followerCount, followingCount, innerCircleCount, innerCircleLimit } = counts;
  return (
    <Stack isRow gap="sm">
      <StatCard
        value={formatInteger(followerCount)}
        label={followerCount === 1 ? 'Follower' : 'Followers'}
        onPress={() => onOpenGroup('followers')}
      />
      <StatCard
        value={formatInteger(followingCount)}
        label="Following"
        onPress={() => onOpenGroup('following')}
      />
      <StatCard
        value={`${innerCircleCount}/${innerCircleLimit}`}
        label="Inner Circle"
        color={COLORS.highlight}
        onPress={() => onOpenGroup('innerCircle')}
      />
    </Stack>
  );
}

function LatestPosts() {
  const navigation = useNavigation();
  const ownPost = usePosts('own').data?.[0];
  const followedPost = usePosts('following').data?.[0];
  return (
    <>
      {ownPost ? <PostCard post={ownPost} /> : null}
      {followedPost ? <PostCard post={followedPost} /> : null}
      <Stack isRow gap="lg">
        <Button
          icon={Headphones}
          label="Share a first listen"
          variant={ownPost ? 'secondary' : 'primary'}
          isCompact
          isFlexible
          onPress={() => navigation.navigate('NewPost')}
        />
        {ownPost || followedPost ? (
          <Button
            variant="link"
            label="See all"
            accessibilityLabel="See all first listens"
            onPress={() =>
              navigation.navigate('Posts', { segment: followedPost ? 'following' : 'own' })
            }
          />
        ) : null}
      </Stack>
    </>
  );
}

function RecentFollowers({ onSeeAll }) {
  const navigation = useNavigation();
  const followersQuery = useCircleMembers('followers');
  const menu = useSheet();
  const renderFollowers = (members) =>
    members.length === 0 ? (
      <RowGroup>
        <Row
          icon={Users}
          tint={AREA_TINTS.studio}
          title="Share your link"
          subtitle="Then pick who joins your Inner Circle."
          hasChevron
          onPress={() => navigation.setParams({ segment: 'page' })}
        />
      </RowGroup>
    ) : (
      <RowGroup>
        {members.slice(0, SHOWN_FOLLOWER_COUNT).map((member) => (
          <FollowerRow key={member.id} member={member} onOpenMenu={() => menu.openWith(member)} />
        ))}
      </RowGroup>
    );
  return (
    <>
      <SectionHeader
        title="Followers"
        action={{ label: 'See all', accessibilityLabel: 'See all followers', onPress: onSeeAll }}
      />
      <QueryView query={followersQuery} skeleton={<Skeleton rowCount={2} />} isCompact>
        {renderFollowers}
      </QueryView>
      <MemberMenu {...menu.props} member={menu.value} />
    </>
  );
}

export default function CircleSegment() {
  const navigation = useNavigation();
  const { invalidateResources } = useAccount();
  const countsQuery = useCircleCounts();
  const openGroup = (group) => navigation.navigate('CircleMembers', { group });
  return (
    <ScrollContent onRefresh={() => invalidateResources(['follows'])}>
      <QueryView query={countsQuery} skeleton={<Skeleton cardHeights={[76, 130]} rowCount={3} />}>
        {(counts) => (
          <>
            <CountTiles counts={counts} onOpenGroup={openGroup} />
            <LatestPosts />
            <FollowingRow
              action={{ label: 'Discover', onPress: () => openGroup('discover') }}
              emptyState={
                <RowGroup>
                  <Row
                    icon={Compass}
                    tint={COLORS.accent}
                    title="Find people to follow"
                    subtitle="Hear what they’re working on."
                    hasChevron
                    onPress={() => openGroup('discover')}
                  />
                </RowGroup>
              }
            />
            <RecentFollowers onSeeAll={() => openGroup('followers')} />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
