import { MAX_MIX_FRAME_COUNT, MIN_CLIP_FRAME_COUNT } from '../../constants/mixing';
import { clampValue } from './units';

export const getClipEndFrame = (clip) => clip.startFrame + clip.frameCount;

/** Shortens the fades until they fit in the clip without overlapping. */
export function fitFades(clip) {
  const fadeInFrameCount = Math.min(clip.fadeInFrameCount, clip.frameCount);
  const fadeOutFrameCount = Math.min(clip.fadeOutFrameCount, clip.frameCount - fadeInFrameCount);
  return { ...clip, fadeInFrameCount, fadeOutFrameCount };
}

/** Returns the gain of the fades at `clipFrame`, counted from the start of the clip. */
export function getFadeGain({ frameCount, fadeInFrameCount, fadeOutFrameCount }, clipFrame) {
  if (clipFrame < fadeInFrameCount) {
    return clipFrame / fadeInFrameCount;
  }
  const remainingFrameCount = frameCount - clipFrame;
  return remainingFrameCount < fadeOutFrameCount ? remainingFrameCount / fadeOutFrameCount : 1;
}

export function moveClip(clip, startFrame) {
  return { ...clip, startFrame: clampValue(startFrame, 0, MAX_MIX_FRAME_COUNT - clip.frameCount) };
}

/** The remaining audio keeps its position in the mix. */
export function trimClipStart(clip, startFrame) {
  const trimmedFrameCount = clampValue(
    startFrame - clip.startFrame,
    -Math.min(clip.offsetFrame, clip.startFrame),
    clip.frameCount - MIN_CLIP_FRAME_COUNT
  );
  return fitFades({
    ...clip,
    startFrame: clip.startFrame + trimmedFrameCount,
    offsetFrame: clip.offsetFrame + trimmedFrameCount,
    frameCount: clip.frameCount - trimmedFrameCount,
  });
}

/** Without `sourceFrameCount`, the clip can only get shorter. */
export function trimClipEnd(clip, endFrame, sourceFrameCount = clip.offsetFrame + clip.frameCount) {
  const frameCount = clampValue(
    endFrame - clip.startFrame,
    MIN_CLIP_FRAME_COUNT,
    sourceFrameCount - clip.offsetFrame
  );
  return fitFades({
    ...clip,
    frameCount: Math.min(frameCount, MAX_MIX_FRAME_COUNT - clip.startFrame),
  });
}

const getClipStartFrame = (clip) => clip.startFrame;

/** What a drag or a nudge can change. `setFrame` takes `(clip, frame, sourceFrameCount)`. */
export const CLIP_ADJUSTMENTS = {
  position: { getFrame: getClipStartFrame, setFrame: moveClip },
  start: { getFrame: getClipStartFrame, setFrame: trimClipStart },
  end: { getFrame: getClipEndFrame, setFrame: trimClipEnd },
};
