import { SAMPLE_RATE } from '../../../constants/mixing';
import { connectInSeries, createGain, createSplit, setParameter } from '../nodes';
import { getDelayTime, getMixGains } from './wetSignal';

const MAX_PRE_DELAY_SECONDS = 0.15;
// The feedback of a one-pole low-pass at the start and at the end: treble dies away first.
const START_DAMPING = 0.45;
const END_DAMPING = 0.92;
// Below 1, because the damping concentrates the energy where music has most of its own.
const RESPONSE_ENERGY = 0.35;

export const getReverbTailMs = ({ decaySeconds, preDelayMs }) => decaySeconds * 1000 + preDelayMs;

/** Noise that falls by 60 dB. It is seeded, so that playback and every export sound the same. */
function fillImpulseResponse(samples, seed) {
  const decayFactor = 0.001 ** (1 / samples.length);
  let randomState = seed;
  let envelope = 1;
  let noise = 0;
  let energy = 0;
  for (let frame = 0; frame < samples.length; frame += 1) {
    randomState = (Math.imul(randomState, 1_664_525) + 1_013_904_223) | 0;
    const damping = START_DAMPING + ((END_DAMPING - START_DAMPING) * frame) / samples.length;
    noise = damping * noise + (1 - damping) * (randomState / 2 ** 31);
    samples[frame] = noise * envelope;
    energy += samples[frame] * samples[frame];
    envelope *= decayFactor;
  }
  const scale = Math.sqrt(RESPONSE_ENERGY / energy);
  for (let frame = 0; frame < samples.length; frame += 1) {
    samples[frame] *= scale;
  }
}

function createImpulseResponse({ context }, decaySeconds) {
  const buffer = context.createBuffer(2, Math.round(decaySeconds * SAMPLE_RATE), SAMPLE_RATE);
  fillImpulseResponse(buffer.getChannelData(0), 1);
  fillImpulseResponse(buffer.getChannelData(1), 987_654_321);
  return buffer;
}

export function createReverb(audio) {
  const { input, branches } = createSplit(audio, 2);
  const [dryBranch, wetBranch] = branches;
  const preDelay = audio.context.createDelay(MAX_PRE_DELAY_SECONDS);
  const convolver = audio.context.createConvolver();
  const output = createGain(audio);
  convolver.normalize = false;
  dryBranch.connect(output);
  let appliedDecaySeconds;

  function applySettings({ mixPercent, decaySeconds, preDelayMs }) {
    if (decaySeconds !== appliedDecaySeconds) {
      convolver.buffer = createImpulseResponse(audio, decaySeconds);
      appliedDecaySeconds = decaySeconds;
    }
    const { dryGain, wetGain } = getMixGains(mixPercent);
    setParameter(audio, dryBranch.gain, dryGain);
    setParameter(audio, wetBranch.gain, wetGain);
    setParameter(audio, preDelay.delayTime, getDelayTime(preDelayMs));
  }

  connectInSeries(wetBranch, preDelay, convolver, output);
  return { input, output, applySettings };
}
