import { SAMPLE_RATE } from '../../constants/mixing';
import { getCurrentFrame, releaseSource, startBuffer } from './nodes';

const SEGMENT_FRAME_COUNT = SAMPLE_RATE / 2;
// JavaScript may stall for this long without a dropout.
const LOOKAHEAD_FRAME_COUNT = 2 * SAMPLE_RATE;
// The time that starting the sources of one segment may take. A late source would be misaligned.
const START_MARGIN_FRAME_COUNT = SAMPLE_RATE / 10;

/**
 * Keeps short segments of the mix scheduled ahead of the context's clock. All sources of a segment
 * start on one context frame, and each segment starts on the frame after the last one.
 *
 * @param {(range: object) => { buffer: AudioBuffer, destination: AudioNode }[]} options.readBuffers
 * @param {() => { startFrame: number, endFrame: number } | null} options.getLoop
 */
export function createSegmentScheduler(audio, { readBuffers, getLoop }) {
  /** @type {{ contextFrame: number, startFrame: number, frameCount: number, sources: object[] }[]} */
  let segments = [];

  const getEarliestStartFrame = () => getCurrentFrame(audio) + START_MARGIN_FRAME_COUNT;

  function getRange(mixFrame) {
    const loop = getLoop();
    const startFrame = loop && mixFrame >= loop.endFrame ? loop.startFrame : mixFrame;
    const remainingFrameCount = loop ? loop.endFrame - startFrame : Infinity;
    return { startFrame, frameCount: Math.min(SEGMENT_FRAME_COUNT, remainingFrameCount) };
  }

  function addSegment(range, buffers, contextFrame) {
    const sources = buffers.map((buffer) => startBuffer(audio, buffer, contextFrame));
    segments.push({ ...range, contextFrame, sources });
  }

  function removeSegments(shouldRemove) {
    const removedSegments = segments.filter(shouldRemove);
    removedSegments.forEach(({ sources }) => sources.forEach(releaseSource));
    segments = segments.filter((segment) => !removedSegments.includes(segment));
  }

  function scheduleAhead() {
    const currentFrame = getCurrentFrame(audio);
    // The last segment stays, because the next one is positioned after it.
    removeSegments((_segment, index) => segments[index + 1]?.contextFrame <= currentFrame);
    const lastSegment = segments.at(-1);
    const contextFrame = lastSegment.contextFrame + lastSegment.frameCount;
    if (contextFrame < currentFrame + LOOKAHEAD_FRAME_COUNT) {
      const range = getRange(lastSegment.startFrame + lastSegment.frameCount);
      const buffers = contextFrame < getEarliestStartFrame() ? [] : readBuffers(range);
      // A late segment is left out on every track, so that the tracks and the clock stay aligned.
      addSegment(range, contextFrame < getEarliestStartFrame() ? [] : buffers, contextFrame);
    }
  }

  return {
    /** Frees what has been played and schedules at most one segment. Call it many times a second. */
    scheduleAhead,

    /** Plays from `mixFrame` after `delayFrameCount`. Returns the context frame of `mixFrame`. */
    startAt(mixFrame, delayFrameCount = 0) {
      const range = getRange(mixFrame);
      const buffers = readBuffers(range);
      removeSegments(() => true);
      const contextFrame = getEarliestStartFrame() + delayFrameCount;
      addSegment(range, buffers, contextFrame);
      return contextFrame;
    },

    /** Discards the segments that there is still time to read again. */
    discardUpcoming() {
      const firstFrame = getEarliestStartFrame() + 2 * START_MARGIN_FRAME_COUNT;
      removeSegments(({ contextFrame }, index) => index > 0 && contextFrame >= firstFrame);
      scheduleAhead();
    },

    getMixFrame() {
      const currentFrame = getCurrentFrame(audio);
      const segment = segments.findLast(({ contextFrame }) => contextFrame <= currentFrame);
      return segment
        ? segment.startFrame + currentFrame - segment.contextFrame
        : segments[0].startFrame;
    },

    clear: () => removeSegments(() => true),
  };
}
