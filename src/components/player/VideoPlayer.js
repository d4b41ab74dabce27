import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useToast } from '../../contexts/ToastContext';
import IconButton from '../ui/IconButton';
import ServerImage from '../ui/ServerImage';

const DEFAULT_ASPECT_RATIO = 16 / 9;
// A portrait video gets side bars, so that it does not fill the screen.
const MIN_ASPECT_RATIO = 1;

// On iOS, seekBy adds to the current time, which can be invalid until the source has loaded.
function seekVideo(videoPlayer, positionMs) {
  videoPlayer.currentTime = positionMs / 1000;
}

function ActiveVideo({ request, onPositionChange, onError }) {
  const { player } = useMedia();
  const isFocused = useIsFocused();
  const videoPlayer = useVideoPlayer(request.uri, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = 0.5;
  });

  useEventListener(videoPlayer, 'timeUpdate', ({ currentTime }) =>
    onPositionChange?.(Math.floor(currentTime) * 1000)
  );
  useEventListener(
    videoPlayer,
    'playingChange',
    ({ isPlaying }) => isPlaying && player.pausePlayback()
  );
  useEventListener(videoPlayer, 'statusChange', ({ status }) => status === 'error' && onError());
  // iOS loads the source asynchronously, and drops a seek that comes before it.
  useEventListener(videoPlayer, 'sourceLoad', () => seekVideo(videoPlayer, request.positionMs));

  useEffect(() => {
    seekVideo(videoPlayer, request.positionMs);
    videoPlayer.play();
  }, [videoPlayer, request]);
  useEffect(() => {
    if (!isFocused) {
      videoPlayer.pause();
    }
  }, [videoPlayer, isFocused]);

  return (
    <VideoView player={videoPlayer} nativeControls contentFit="contain" style={styles.video} />
  );
}

/**
 * A poster that becomes the system's video player when pressed. `ref` gets `playFrom(positionMs)`.
 *
 * @param {{ streamPath: string, previewPath?: string, aspectRatio?: number }} props.video
 */
export default function VideoPlayer({ ref, video, title, startMs = 0, onPositionChange }) {
  const { getMediaUri, recorder } = useMedia();
  const { showError } = useToast();
  const [request, setRequest] = useState(null);
  const aspectRatio = Math.max(video.aspectRatio ?? DEFAULT_ASPECT_RATIO, MIN_ASPECT_RATIO);

  async function playFrom(positionMs) {
    // expo-video takes over the iOS audio session, which would end a recording unsaved.
    await recorder.stopRecording();
    // The URI is fixed here, so that a renewed signature does not restart playback.
    setRequest({ uri: getMediaUri(video), positionMs });
  }
  useImperativeHandle(ref, () => ({ playFrom }));

  function handleError() {
    setRequest(null);
    showError({ code: 'playback_failed' });
  }

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {request ? (
        <ActiveVideo request={request} onPositionChange={onPositionChange} onError={handleError} />
      ) : (
        <>
          {video.previewPath ? (
            <ServerImage
              path={video.previewPath}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
          <IconButton
            variant="inverted"
            size={56}
            icon={Play}
            label={`Play ${title}`}
            onPress={() => playFrom(startMs)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  video: { width: '100%', height: '100%' },
});
