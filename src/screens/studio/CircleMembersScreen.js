import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useCircleCounts, useCircleMembers } from '../../api/circle';
import CreatorRow from '../../components/circle/CreatorRow';
import FollowerRow from '../../components/circle/FollowerRow';
import FollowingRow from '../../components/circle/FollowingRow';
import MemberMenu from '../../components/circle/MemberMenu';
import AppText from '../../components/ui/AppText';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import SectionHeader from '../../components/ui/SectionHeader';
import { AREA_TINTS } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSheet } from '../../hooks/useSheet';

// `nextGroup` is where the empty state's button leads. Without one, it leads to the studio's link.
const GROUPS = {
  followers: {
    title: 'Followers',
    MemberRow: FollowerRow,
    emptyMessage: 'People follow you from your studio page. Share its link.',
  },
  innerCircle: {
    title: 'Inner Circle',
    MemberRow: FollowerRow,
    emptyMessage: 'Pick up to 40 followers who hear your work first.',
    nextGroup: 'followers',
    nextLabel: 'Choose from followers',
  },
  following: {
    title: 'Following',
    MemberRow: CreatorRow,
    emptyMessage: 'Follow people to hear what they’re working on.',
    nextGroup: 'discover',
    nextLabel: 'Discover people',
  },
  discover: {
    title: 'Discover',
    MemberRow: CreatorRow,
    emptyMessage: 'Newly published studios show here. Search to find anyone.',
  },
};

export default function CircleMembersScreen({ navigation, route }) {
  const { group } = route.params;
  const { title, MemberRow, emptyMessage, nextGroup, nextLabel } = GROUPS[group];
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const membersQuery = useCircleMembers(group, query);
  const { data: counts } = useCircleCounts();
  const seatsText =
    counts && `${counts.innerCircleCount} of ${counts.innerCircleLimit} in your Inner Circle`;
  const menu = useSheet();
  const createGroupAction = (label, targetGroup) => ({
    label,
    onPress: () => navigation.push('CircleMembers', { group: targetGroup }),
  });
  const linkAction = {
    label: 'Go to your page',
    onPress: () => navigation.popTo('Areas', { screen: 'MyStudio', params: { segment: 'page' } }),
  };

  return (
    <Screen
      header={<Header title={title} subtitle={MemberRow === FollowerRow ? seatsText : null} />}
      controls={
        <SearchField
          placeholder="Name or @handle"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        query={membersQuery}
        header={
          group === 'discover' && query === '' && membersQuery.data ? (
            <>
              <FollowingRow
                action={createGroupAction('See all', 'following')}
                emptyState={<AppText variant="caption">People you follow show here.</AppText>}
              />
              <SectionHeader title="Recently published" />
            </>
          ) : null
        }
        renderItem={(member) => (
          <MemberRow member={member} onOpenMenu={() => menu.openWith(member)} />
        )}
        emptyState={
          query ? (
            <EmptyState icon={SearchX} title="No matches" message="Try another name or handle." />
          ) : (
            <EmptyState
              icon={Users}
              tint={AREA_TINTS.studio}
              title="Nobody yet"
              message={emptyMessage}
              action={nextGroup ? createGroupAction(nextLabel, nextGroup) : linkAction}
            />
          )
        }
      />
      <MemberMenu {...menu.props} member={menu.value} />
    </Screen>
  );
}
