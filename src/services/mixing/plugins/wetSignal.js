import { SAMPLE_RATE } from '../../../constants/mixing';
import { convertMsToFrames } from '../../../utils/mixing/units';

/** An equal-power crossfade. */
export function getMixGains(mixPercent) {
  const angle = (mixPercent / 100) * (Math.PI / 2);
  return { dryGain: Math.cos(angle), wetGain: Math.sin(angle) };
}

/** The native delay truncates a 32-bit frame index, so the time lies a little past its frame. */
export function getDelayTime(delayMs) {
  return (convertMsToFrames(delayMs) + 0.05) / SAMPLE_RATE;
}
