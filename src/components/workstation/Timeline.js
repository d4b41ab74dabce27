import AudioLines from 'lucide-react-native/icons/audio-lines';
import Magnet from 'lucide-react-native/icons/magnet';
import Metronome from 'lucide-react-native/icons/metronome';
import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { MAX_TRACK_COUNT } from '../../constants/mixing';
import { COLORS, SPACING } from '../../constants/theme';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Playhead from './Playhead';
import RecordingLane from './RecordingLane';
import Ruler from './Ruler';
import ToggleButton from './ToggleButton';
import TrackLane from './TrackLane';
import { TRACK_HEADER_WIDTH, TRACK_HEIGHT, useViewport, ViewportContext } from './useViewport';
import { useMixContent, usePreference, useWorkstation } from './WorkstationContext';

const getTrackLayout = (_tracks, index) => ({
  index,
  length: TRACK_HEIGHT,
  offset: index * TRACK_HEIGHT,
});
const containsId = (track, id) => track.id === id || track.clips.some((clip) => clip.id === id);

function GridToggles() {
  const [isMetronomeOn, setIsMetronomeOn] = usePreference('isMetronomeOn');
  const [isSnapOn, setIsSnapOn] = usePreference('isSnapOn');
  return (
    <Stack isRow gap="sm" style={styles.toggles}>
      <ToggleButton
        icon={Metronome}
        label="Metronome"
        size={36}
        value={isMetronomeOn}
        onChange={setIsMetronomeOn}
      />
      <ToggleButton
        icon={Magnet}
        label="Snap to beats"
        size={36}
        value={isSnapOn}
        onChange={setIsSnapOn}
      />
    </Stack>
  );
}

function TrackActions({ tracks, onAddTrack, zoomBy }) {
  const isFull = tracks.length >= MAX_TRACK_COUNT;
  const addAction = {
    icon: Plus,
    label: isFull ? `${MAX_TRACK_COUNT} tracks at most` : 'Add track',
    isDisabled: isFull,
    onPress: onAddTrack,
  };
  if (tracks.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={AudioLines}
        tint={COLORS.accent}
        title="No tracks yet"
        message="Add a take or a file, or press the red button to record."
        action={addAction}
      />
    );
  }
  return (
    <Stack isRow gap="sm" style={styles.footer}>
      <Button {...addAction} variant="secondary" isCompact isFlexible />
      <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomBy(0.5)} />
      <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(2)} />
    </Stack>
  );
}

/** @param {string | null} props.selectedId The id of a track or a clip. */
export default function Timeline({ selectedId, onSelect, onAddTrack }) {
  const tracks = useMixContent((content) => content.tracks);
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState(windowSize);
  const { viewport, gesture, zoomBy } = useViewport(Math.max(1, width - TRACK_HEADER_WIDTH));
  const listRef = useRef(null);
  const selectedIndex = tracks.findIndex((track) => containsId(track, selectedId));
  const { phase, startFrame } = useStore(useWorkstation().overdub.store);
  const isRecording = phase === 'recording';
  const laneCount = tracks.length + Number(isRecording);

  // The panel of the selection may cover the selected track.
  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 1 });
    }
  }, [selectedIndex, height]);
  useEffect(() => {
    if (isRecording) {
      listRef.current.scrollToEnd();
    }
  }, [isRecording]);

  return (
    <ViewportContext value={viewport}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={styles.timeline}
        >
          <View style={styles.rulerRow}>
            <GridToggles />
            <Ruler />
          </View>
          <FlatList
            ref={listRef}
            data={tracks}
            getItemLayout={getTrackLayout}
            windowSize={3}
            showsVerticalScrollIndicator={false}
            renderItem={({ item, index }) => (
              <TrackLane
                track={item}
                selectedId={index === selectedIndex ? selectedId : null}
                onSelect={onSelect}
              />
            )}
            ListFooterComponent={
              isRecording ? (
                <RecordingLane startFrame={startFrame} />
              ) : (
                <TrackActions tracks={tracks} onAddTrack={onAddTrack} zoomBy={zoomBy} />
              )
            }
            ListFooterComponentStyle={styles.listContent}
            contentContainerStyle={styles.listContent}
          />
          {laneCount > 0 ? <Playhead trackCount={laneCount} /> : null}
        </View>
      </GestureDetector>
    </ViewportContext>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, overflow: 'hidden' },
  rulerRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: COLORS.border },
  toggles: { width: TRACK_HEADER_WIDTH, paddingLeft: SPACING.lg },
  listContent: { flexGrow: 1 },
  footer: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.gutter },
});
