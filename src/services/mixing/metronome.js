import { SAMPLE_RATE } from '../../constants/mixing';
import { getBeatFrameCount } from '../../utils/mixing/units';

const CLICK_FRAME_COUNT = 1440;
const DOWNBEAT_HZ = 1600;
const BEAT_HZ = 1050;

function computeClickSample(frequencyHz, clickFrame) {
  const envelope = 0.5 * (1 - clickFrame / CLICK_FRAME_COUNT) ** 3;
  return envelope * Math.sin((2 * Math.PI * frequencyHz * clickFrame) / SAMPLE_RATE);
}

/** The clicks in a range of the mix. `startFrame` is negative for a count-in before its start. */
export function createClickBuffer({ context }, content, { startFrame, frameCount }) {
  const buffer = context.createBuffer(1, frameCount, SAMPLE_RATE);
  const samples = buffer.getChannelData(0);
  const beatFrameCount = getBeatFrameCount(content);
  const endBeat = (startFrame + frameCount) / beatFrameCount;
  for (let beat = Math.floor(startFrame / beatFrameCount); beat < endBeat; beat += 1) {
    const frequencyHz = beat % content.beatsPerBar === 0 ? DOWNBEAT_HZ : BEAT_HZ;
    const clickIndex = Math.round(beat * beatFrameCount) - startFrame;
    const endIndex = Math.min(clickIndex + CLICK_FRAME_COUNT, frameCount);
    for (let index = Math.max(clickIndex, 0); index < endIndex; index += 1) {
      samples[index] = computeClickSample(frequencyHz, index - clickIndex);
    }
  }
  return buffer;
}
