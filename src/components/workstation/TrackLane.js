import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errors';
import { getClipEndFrame } from '../../utils/mixing/clips';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import ClipView from './ClipView';
import ScrolledLayer from './ScrolledLayer';
import TrackHeader from './TrackHeader';
import { TRACK_HEIGHT, ViewportContext } from './useViewport';
import { useWorkstation } from './WorkstationContext';

const TRACK_COLORS = [
  COLORS.primaryText,
  COLORS.pink,
  COLORS.accent,
  COLORS.highlight,
  COLORS.blue,
  COLORS.success,
];

/** Shows that a source of the track is loading, or why it cannot be played. */
function SourceStatus({ track: { name, clips } }) {
  const { sourceLoader } = useWorkstation();
  const error = useStore(sourceLoader.store, ({ errorsByFileId }) =>
    clips.map(({ fileId }) => errorsByFileId[fileId]).find(Boolean)
  );
  const isLoaded = useStore(sourceLoader.store, ({ sourcesByFileId }) =>
    clips.every(({ fileId }) => sourcesByFileId[fileId])
  );
  if (isLoaded) {
    return null;
  }
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={`Loading ${name}`}
        color={COLORS.text}
        style={styles.spinner}
      />
    );
  }
  return (
    <Stack isRow gap="sm" style={styles.problem}>
      <TriangleAlert size={16} color={COLORS.danger} />
      <AppText
        role="alert"
        variant="label"
        numberOfLines={3}
        maxFontSizeMultiplier={1.2}
        style={styles.problemText}
      >
        {getErrorMessage(error)}
      </AppText>
      <Button
        variant="link"
        label="Retry"
        accessibilityLabel={`Retry ${name}`}
        onPress={() => sourceLoader.retryFiles((fileError) => fileError === error)}
      />
    </Stack>
  );
}

function TrackLane({ track, selectedId, onSelect }) {
  const { pointsPerFrame, startX, endX } = useContext(ViewportContext);
  const color = TRACK_COLORS[track.colorIndex % TRACK_COLORS.length];
  const visibleClips = track.clips.filter(
    (clip) =>
      getClipEndFrame(clip) * pointsPerFrame > startX && clip.startFrame * pointsPerFrame < endX
  );
  const getSelectionProps = ({ id }) => ({
    isSelected: id === selectedId,
    onPress: () => onSelect(id),
  });

  return (
    <View style={styles.row}>
      <TrackHeader track={track} color={color} {...getSelectionProps(track)} />
      <View style={styles.lane}>
        <ScrolledLayer>
          {visibleClips.map((clip) => (
            <ClipView
              key={clip.id}
              clip={clip}
              trackName={track.name}
              color={track.isMuted ? COLORS.textMuted : color}
              {...getSelectionProps(clip)}
            />
          ))}
        </ScrolledLayer>
        <SourceStatus track={track} />
      </View>
    </View>
  );
}

export default memo(TrackLane);

const styles = StyleSheet.create({
  row: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  lane: { flex: 1, overflow: 'hidden' },
  spinner: { flex: 1, pointerEvents: 'none' },
  problem: {
    flex: 1,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: applyOpacity(COLORS.background, 0.7),
    pointerEvents: 'box-none',
  },
  problemText: { flex: 1 },
});
