import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { formatDuration } from '../../utils/dates';
import MediaBar from '../player/MediaBar';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';

/** Keeps a take in view while the user is on another screen. */
export default function RecordingBar({ onOpenRecorder }) {
  const navigation = useNavigation();
  const { recorder } = useMedia();
  const timeText = useStore(recorder.store, (state) => formatDuration(state.elapsedMs));
  const isPaused = useStore(recorder.store, (state) => state.phase === 'paused');
  const openRecordSegment = () =>
    navigation.navigate('Areas', { screen: 'Make', params: { segment: 'record' } }, { pop: true });
  return (
    <MediaBar
      leading={<IconCircle icon={Mic} tint={COLORS.recording} size={42} />}
      title={isPaused ? 'Take paused' : 'Recording a take'}
      timeText={timeText}
      label="Open recorder"
      onPress={onOpenRecorder ?? openRecordSegment}
    >
      <IconButton
        variant="inverted"
        size={40}
        icon={Square}
        label="Stop and save"
        onPress={recorder.stopRecording}
      />
    </MediaBar>
  );
}
