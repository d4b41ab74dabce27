import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import { usePosts } from '../../api/posts';
import PostCard from '../../components/circle/PostCard';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import Skeleton from '../../components/ui/Skeleton';
import { AREA_TINTS } from '../../constants/theme';

const SEGMENTS = [
  { value: 'following', label: 'For you' },
  { value: 'own', label: 'Yours' },
];

export default function PostsScreen({ navigation, route }) {
  const scope = route.params?.segment === 'own' ? 'own' : 'following';
  const postsQuery = usePosts(scope);
  const newPostAction = {
    label: 'Share a first listen',
    onPress: () => navigation.navigate('NewPost'),
  };
  const emptyStates = {
    own: {
      message: 'Let your Inner Circle hear a track or see a cut before anyone else.',
      action: newPostAction,
    },
    following: {
      message: 'Early tracks and videos from people you follow show here.',
      action: {
        label: 'Discover people',
        onPress: () => navigation.navigate('CircleMembers', { group: 'discover' }),
      },
    },
  };
  return (
    <Screen
      header={
        <Header title="First listens">
          <IconButton icon={Plus} {...newPostAction} />
        </Header>
      }
      controls={
        <Segments
          options={SEGMENTS}
          value={scope}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    >
      <PagedList
        query={postsQuery}
        isGrouped={false}
        skeleton={<Skeleton cardHeights={[118, 118]} rowCount={0} />}
        renderItem={(post) => <PostCard post={post} />}
        emptyState={
          <EmptyState
            icon={Headphones}
            tint={AREA_TINTS.studio}
            title="Nothing to hear yet"
            {...emptyStates[scope]}
          />
        }
      />
    </Screen>
  );
}
