import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMessageCounts } from '../../api/messages';
import StudioCalendar from '../../components/calendar/StudioCalendar';
import CircleSegment from '../../components/circle/CircleSegment';
import PageSegment from '../../components/studio/PageSegment';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';

const SEGMENTS = [
  { value: 'page', label: 'Page', Content: PageSegment },
  { value: 'circle', label: 'Circle', Content: CircleSegment },
  { value: 'calendar', label: 'Calendar', Content: StudioCalendar },
];

export default function MyStudioScreen({ navigation, route }) {
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  const { unreadCount = 0, requestCount = 0 } = useMessageCounts().data ?? {};
  const newCount = unreadCount + requestCount;
  return (
    <Screen
      header={
        <Header isArea title="My Studio">
          <IconButton
            icon={MessageCircle}
            label={newCount > 0 ? `Messages, ${newCount} new` : 'Messages'}
            hasBadge={newCount > 0}
            onPress={() => navigation.navigate('Conversations')}
          />
        </Header>
      }
      controls={
        <Segments
          options={SEGMENTS}
          value={segment.value}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      <segment.Content />
    </Screen>
  );
}
