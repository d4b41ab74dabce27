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

function describeTake({ phase, isInputSilent }) {
  if (phase === 'paused') {
    return 'Take paused';
  }
  return isInputSilent ? 'No sound is coming in' : 'Recording a take';
}

/** Keeps a take in view while the user is on another screen. */
export default function RecordingBar({ onOpenRecorder }) {
  const navigation = useNavigation();
  const { recorder } = useMedia();
  const timeText = useStore(recorder.store, (state) => formatDuration(state.elapsedMs));
  const title = useStore(recorder.store, describeTake);
  const openRecordSegment = () =>
    navigation.navigate('Areas', { screen: 'Make', params: { segment: 'record' } }, { pop: true });
  return (
    <MediaBar
      leading={<IconCircle icon={Mic} tint={COLORS.recording} size={42} />}
      title={title}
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
