import { useContext, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { applyOpacity, COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { CLIP_ADJUSTMENTS } from '../../utils/mixing/clips';
import { updateClip } from '../../utils/mixing/mixContent';
import { buildClipWaveform } from '../../utils/mixing/timeline';
import { formatPosition } from '../../utils/mixing/units';
import FrameDragArea from './FrameDragArea';
import { TRACK_HEIGHT, ViewportContext } from './useViewport';
import { useWorkstation } from './WorkstationContext';

const WAVEFORM_HEIGHT = TRACK_HEIGHT - 16;
const GRIP_WIDTH = 8;
// Most of a trim handle lies outside the clip, so that a short clip can still be moved.
const HANDLE_OVERLAP = 16;

function ClipWaveform({ clip, peaks, color }) {
  const viewport = useContext(ViewportContext);
  const { left, width, pathData } = useMemo(
    () => buildClipWaveform(clip, peaks, { ...viewport, height: WAVEFORM_HEIGHT }),
    [clip, peaks, viewport]
  );
  return pathData ? (
    <Svg width={width} height={WAVEFORM_HEIGHT} style={[styles.waveform, { left }]}>
      <Path d={pathData} stroke={color} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  ) : null;
}

/** A selected clip moves by its body and is trimmed by its edges. */
export default function ClipView({ clip, trackName, color, isSelected, onPress }) {
  const { editor, sourceLoader } = useWorkstation();
  const { pointsPerFrame } = useContext(ViewportContext);
  const source = useStore(sourceLoader.store, (state) => state.sourcesByFileId[clip.fileId]);
  const [draggedClip, setDraggedClip] = useState(null);
  const shownClip = draggedClip ?? clip;
  const left = shownClip.startFrame * pointsPerFrame;
  const width = Math.max(shownClip.frameCount * pointsPerFrame, SPACING.xs);

  function getDragProps({ getFrame, setFrame }) {
    const adjustClip = (frame) => setFrame(clip, frame, source?.frameCount);
    return {
      frame: getFrame(clip),
      onPreview: (frame) => setDraggedClip(frame === null ? null : adjustClip(frame)),
      onCommit: (frame) => editor.applyEdit(updateClip, clip.id, adjustClip(frame)),
    };
  }

  function renderHandle(adjustment, edgeOffset) {
    const handleLeft = adjustment.getFrame(shownClip) * pointsPerFrame - edgeOffset;
    return (
      <FrameDragArea {...getDragProps(adjustment)} style={[styles.handle, { left: handleLeft }]}>
        <View style={[styles.grip, { left: edgeOffset - GRIP_WIDTH / 2 }]} />
      </FrameDragArea>
    );
  }

  const getClipStyle = ({ pressed }) => [
    styles.clip,
    {
      borderColor: isSelected ? COLORS.text : applyOpacity(color, 0.45),
      backgroundColor: applyOpacity(color, pressed || isSelected ? 0.3 : 0.17),
    },
  ];

  const body = (
    <Pressable
      role="button"
      aria-label={`${trackName} clip at ${formatPosition(clip.startFrame)}`}
      onPress={onPress}
      style={getClipStyle}
    >
      {source ? <ClipWaveform clip={shownClip} peaks={source.peaks} color={color} /> : null}
    </Pressable>
  );

  // A drag that starts on any other clip scrolls the timeline.
  if (!isSelected) {
    return <View style={[styles.frame, { left, width }]}>{body}</View>;
  }
  return (
    <>
      <FrameDragArea
        {...getDragProps(CLIP_ADJUSTMENTS.position)}
        style={[styles.frame, styles.selectedFrame, { left, width }]}
      >
        {body}
      </FrameDragArea>
      {renderHandle(CLIP_ADJUSTMENTS.start, TOUCH_TARGET_SIZE - HANDLE_OVERLAP)}
      {renderHandle(CLIP_ADJUSTMENTS.end, HANDLE_OVERLAP)}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: SPACING.xs, bottom: SPACING.xs },
  selectedFrame: { zIndex: 1 },
  clip: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.sm,
    overflow: 'hidden',
  },
  waveform: { position: 'relative', pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    zIndex: 2,
  },
  grip: {
    width: GRIP_WIDTH,
    height: 32,
    borderRadius: GRIP_WIDTH / 2,
    backgroundColor: COLORS.text,
  },
});
