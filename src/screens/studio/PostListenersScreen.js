import Headphones from 'lucide-react-native/icons/headphones';
import { usePostListeners } from '../../api/posts';
import MessageButton from '../../components/messages/MessageButton';
import PersonRow from '../../components/people/PersonRow';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { COLORS } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';

export default function PostListenersScreen({ route }) {
  return (
    <Screen header={<Header title="Heard by" />}>
      <PagedList
        query={usePostListeners(route.params.postId)}
        renderItem={({ user, createdAt }) => (
          <PersonRow
            user={user}
            subtitle={formatDayAndTime(createdAt)}
            action={<MessageButton user={user} isIconOnly />}
          />
        )}
        emptyState={
          <EmptyState
            icon={Headphones}
            tint={COLORS.accent}
            title="Nobody yet"
            message="People show here once they press play."
          />
        }
      />
    </Screen>
  );
}
