import { MAX_MIX_FRAME_COUNT, PEAK_FRAME_COUNT, SAMPLE_RATE } from '../../constants/mixing';
import { getFadeGain } from './clips';
import { clampValue, getBarFrameCount, getBeatFrameCount } from './units';

const DEFAULT_LOOP_BAR_COUNT = 4;
const MIN_LOOP_FRAME_COUNT = SAMPLE_RATE / 4;
// These three are in points.
const SNAP_DISTANCE = 8;
const MIN_LABEL_SPACING = 44;
const WAVEFORM_BAR_PITCH = 4;

/** Starts at the bar that holds `frame`. */
export function createLoop(content, frame) {
  const barFrameCount = getBarFrameCount(content);
  const firstBar = Math.floor(
    Math.min(frame + 1, MAX_MIX_FRAME_COUNT - MIN_LOOP_FRAME_COUNT) / barFrameCount
  );
  const loop = { startFrame: Math.round(firstBar * barFrameCount) };
  return moveLoopEdge(
    loop,
    'endFrame',
    Math.round((firstBar + DEFAULT_LOOP_BAR_COUNT) * barFrameCount)
  );
}

/** @param {'startFrame' | 'endFrame'} edgeName */
export function moveLoopEdge(loop, edgeName, frame) {
  const range =
    edgeName === 'startFrame'
      ? [0, loop.endFrame - MIN_LOOP_FRAME_COUNT]
      : [loop.startFrame + MIN_LOOP_FRAME_COUNT, MAX_MIX_FRAME_COUNT];
  return { ...loop, [edgeName]: clampValue(frame, ...range) };
}

/** Returns the nearest beat when it is close on screen, and otherwise `frame`. */
export function snapToBeat(frame, { tempoBpm, pointsPerFrame }) {
  const beatFrameCount = getBeatFrameCount({ tempoBpm });
  const beatFrame = Math.round(Math.round(frame / beatFrameCount) * beatFrameCount);
  return Math.abs(beatFrame - frame) * pointsPerFrame <= SNAP_DISTANCE ? beatFrame : frame;
}

/** Returns the `{ barNumber, x }` of the labelled bars between `startX` and `endX`. */
export function listBarLabels(barFrameCount, { pointsPerFrame, startX, endX }) {
  const barWidth = barFrameCount * pointsPerFrame;
  const barStep = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_LABEL_SPACING / barWidth)));
  const firstIndex = Math.floor(startX / (barWidth * barStep));
  const labelCount = Math.ceil(endX / (barWidth * barStep)) - firstIndex;
  return Array.from({ length: labelCount }, (_, index) => {
    const barIndex = (firstIndex + index) * barStep;
    return { barNumber: barIndex + 1, x: barIndex * barWidth };
  });
}

function getClipPeak(clip, peaks, { clipFrame, frameCount }) {
  const sourceFrame = clip.offsetFrame + clipFrame;
  const endIndex = Math.min(Math.ceil((sourceFrame + frameCount) / PEAK_FRAME_COUNT), peaks.length);
  let peak = 0;
  for (let index = Math.floor(sourceFrame / PEAK_FRAME_COUNT); index < endIndex; index += 1) {
    peak = Math.max(peak, peaks[index]);
  }
  return (peak / 255) * getFadeGain(clip, Math.min(clipFrame + frameCount / 2, clip.frameCount));
}

/**
 * Returns the SVG `pathData` of the part of a clip between `startX` and `endX` of the timeline,
 * with that part's `left` and `width` within the clip.
 */
export function buildClipWaveform(clip, peaks, { pointsPerFrame, startX, endX, height }) {
  const clipX = clip.startFrame * pointsPerFrame;
  const left = Math.max(0, Math.floor((startX - clipX) / WAVEFORM_BAR_PITCH) * WAVEFORM_BAR_PITCH);
  const width = Math.max(0, Math.min(clip.frameCount * pointsPerFrame, endX - clipX) - left);
  const bars = Array.from({ length: Math.floor(width / WAVEFORM_BAR_PITCH) }, (_, index) => {
    const x = index * WAVEFORM_BAR_PITCH;
    const range = {
      clipFrame: (left + x) / pointsPerFrame,
      frameCount: WAVEFORM_BAR_PITCH / pointsPerFrame,
    };
    const barHeight = Math.max(
      0.1,
      getClipPeak(clip, peaks, range) * (height - WAVEFORM_BAR_PITCH)
    );
    return `M${x + WAVEFORM_BAR_PITCH / 2} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
  });
  return { left, width, pathData: bars.join('') };
}
