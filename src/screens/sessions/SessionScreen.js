import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useSession } from '../../api/sessions';
import MiniPlayer from '../../components/player/MiniPlayer';
import RecordButton from '../../components/recorder/RecordButton';
import RecorderSheet from '../../components/recorder/RecorderSheet';
import SessionCaption from '../../components/sessions/SessionCaption';
import SessionCard from '../../components/sessions/SessionCard';
import SessionConfirmSheet from '../../components/sessions/SessionConfirmSheet';
import SessionFiles from '../../components/sessions/SessionFiles';
import SessionMenu from '../../components/sessions/SessionMenu';
import SessionPages from '../../components/sessions/SessionPages';
import SessionPeople from '../../components/sessions/SessionPeople';
import SessionPlan from '../../components/sessions/SessionPlan';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryScreen from '../../components/ui/QueryScreen';
import RefreshFailure from '../../components/ui/RefreshFailure';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useSheet } from '../../hooks/useSheet';

const SEGMENTS = [
  { value: 'plan', label: 'Plan', Content: SessionPlan },
  { value: 'pages', label: 'Pages', Content: SessionPages },
  { value: 'files', label: 'Files', Content: SessionFiles },
  { value: 'people', label: 'People', Content: SessionPeople },
];

export default function SessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  const menu = useSheet();
  const confirmSheet = useSheet();
  const recorderSheet = useSheet();
  const isRecording = useIsRecording();
  const segment = SEGMENTS.find(({ value }) => value === route.params.segment) ?? SEGMENTS[0];
  const isPlan = segment.value === 'plan';
  const selectSegment = (value) => navigation.setParams({ segment: value });

  function renderSession(session) {
    const recordButton =
      isRecording || session.status === 'cancelled' ? null : (
        <RecordButton isCompact onPress={recorderSheet.open} />
      );
    const summary = (
      <Stack>
        <RefreshFailure query={sessionQuery} />
        <SessionCard session={session} onConfirmAction={confirmSheet.openWith} />
        <Segments options={SEGMENTS} value={segment.value} onChange={selectSegment} />
      </Stack>
    );
    return (
      <Screen
        hasOfflineNotice={false}
        header={
          <Header title={session.name}>
            {session.canSeeFiles ? (
              <IconButton
                icon={SlidersHorizontal}
                label="Workstation"
                onPress={() => navigation.navigate('SessionMixes', { sessionId })}
              />
            ) : null}
            <IconButton icon={Ellipsis} label="Session actions" onPress={menu.open} />
          </Header>
        }
      >
        {isPlan ? null : <SessionCaption session={session} />}
        <segment.Content
          session={session}
          header={summary}
          mainAction={recordButton}
          onRefresh={sessionQuery.refetch}
        />
        {isPlan ? null : recordButton}
        <MiniPlayer onOpenRecorder={recorderSheet.open} />
        <SessionMenu {...menu.props} session={session} onConfirmAction={confirmSheet.openWith} />
      </Screen>
    );
  }

  // These two sheets stay mounted when access to the session ends, so a running take is kept.
  return (
    <>
      <QueryScreen
        query={sessionQuery}
        title="Session"
        skeleton={<Skeleton cardHeights={[170, 44]} />}
      >
        {renderSession}
      </QueryScreen>
      <SessionConfirmSheet
        {...confirmSheet.props}
        session={sessionQuery.data}
        actionName={confirmSheet.value}
      />
      <RecorderSheet
        {...recorderSheet.props}
        sessionId={sessionId}
        canHide
        onRecorded={() => selectSegment('files')}
      />
    </>
  );
}
