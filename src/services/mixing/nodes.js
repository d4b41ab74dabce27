import { SAMPLE_RATE } from '../../constants/mixing';

// Every function takes `audio`, the AudioOutput of device/audioContextFactory.js. The rules of the
// native library that they follow are listed in docs/internals/mixing.md.

const SMOOTHING_SECONDS = 0.01;
const valuesByParameter = new WeakMap();

/** The first value applies at once. Later ones are smoothed, so that a fader does not click. */
export function setParameter({ context }, parameter, value) {
  if (!valuesByParameter.has(parameter)) {
    parameter.value = value;
  } else if (valuesByParameter.get(parameter) !== value) {
    parameter.setTargetAtTime(value, context.currentTime, SMOOTHING_SECONDS);
  }
  valuesByParameter.set(parameter, value);
}

/** A stereo gain that copies its input. Other native nodes overwrite their input's buffer. */
export function createGain({ context, GainNode }, gain) {
  const node = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
  if (gain !== undefined) {
    node.gain.value = gain;
  }
  return node;
}

/** The only way to send one signal to several nodes: connect them to one of `branches` each. */
export function createSplit(audio, branchCount) {
  const input = createGain(audio);
  const branches = Array.from({ length: branchCount }, () => createGain(audio));
  branches.forEach((branch) => input.connect(branch));
  return { input, branches };
}

export function connectInSeries(...nodes) {
  nodes.slice(1).forEach((node, index) => nodes[index].connect(node));
}

/** Returns a function that makes `[source, destination]` pairs replace those of its last call. */
export function createConnectionSetter() {
  let currentPairs = [];
  const subtractPairs = (pairs, otherPairs) =>
    pairs.filter(
      (pair) => !otherPairs.some((other) => other[0] === pair[0] && other[1] === pair[1])
    );

  return function setConnections(pairs) {
    // Connecting comes first: a native delay or convolver stops for good once it has no input.
    subtractPairs(pairs, currentPairs).forEach(([source, target]) => source.connect(target));
    subtractPairs(currentPairs, pairs).forEach(([source, target]) => source.disconnect(target));
    currentPairs = pairs;
  };
}

export function createFilter({ context }, type) {
  const filter = context.createBiquadFilter();
  filter.type = type;
  return filter;
}

/** `mapSample` is sampled from -1 to 1. A native curve cannot be changed afterwards. */
export function createShaper({ context }, mapSample, pointCount = 4097) {
  const shaper = context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: pointCount }, (_, index) =>
    mapSample((2 * index) / (pointCount - 1) - 1)
  );
  return shaper;
}

export const getCurrentFrame = ({ context }) => Math.round(context.currentTime * SAMPLE_RATE);

/** The native library truncates a time to a frame, so a quotient that was rounded down is raised. */
function getFrameTime(frame) {
  const seconds = frame / SAMPLE_RATE;
  return seconds * SAMPLE_RATE < frame ? seconds * (1 + Number.EPSILON) : seconds;
}

/** Plays `buffer` into `destination` from exactly `contextFrame`, and returns the source node. */
export function startBuffer({ context }, { buffer, destination }, contextFrame) {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(destination);
  source.start(getFrameTime(contextFrame));
  return source;
}

/** Silences a source, and frees its native copy of the samples before garbage collection would. */
export function releaseSource(source) {
  source.disconnect();
  source.buffer = null;
}
