import { SAMPLE_RATE } from '../../src/constants/mixing';
import { createAudioBuffer } from './audioGraphRecorder';

const RENDER_QUANTUM_SIZE = 128;

// Required on first use, because most tests that launch the app render no audio.
export const loadWebAudio = () => require('node-web-audio-api');

export function copyAudioBuffer(buffer) {
  return createAudioBuffer(
    Array.from(
      { length: buffer.numberOfChannels },
      (_, index) => new Float32Array(buffer.getChannelData(index))
    )
  );
}

/** A native node overwrites its input's buffer, unless it is a gain in explicit mode. */
function assertSafeFanOuts(records) {
  const hasOwnBuffer = (record) =>
    record?.kind === 'GainNode' && record.options.channelCountMode === 'explicit';
  for (const record of records.values()) {
    const branchRecords = [...record.destinations].map((node) => records.get(node));
    if (branchRecords.length > 1 && ![record, ...branchRecords].every(hasOwnBuffer)) {
      throw new Error(`The native library would render the fan-out of kind=${record.kind} wrongly`);
    }
  }
}

function createRealNode(context, { kind, options: { buffer, ...options }, startFrame, stopFrame }) {
  const realBuffer =
    buffer && context.createBuffer(buffer.numberOfChannels, buffer.length, SAMPLE_RATE);
  for (let index = 0; index < (buffer?.numberOfChannels ?? 0); index += 1) {
    realBuffer.copyToChannel(buffer.getChannelData(index), index);
  }
  const node = new (loadWebAudio()[kind])(context, { ...options, buffer: realBuffer });
  if (startFrame < (stopFrame ?? Infinity)) {
    node.start(startFrame / SAMPLE_RATE);
    if (stopFrame < startFrame + buffer?.length) {
      node.stop(stopFrame / SAMPLE_RATE);
    }
  }
  return node;
}

/** The native destination scales down each render quantum whose peak exceeds 1. */
function normalizeQuanta(buffer) {
  for (let frame = 0; frame < buffer.length; frame += RENDER_QUANTUM_SIZE) {
    const quanta = [0, 1].map((index) =>
      buffer.getChannelData(index).subarray(frame, frame + RENDER_QUANTUM_SIZE)
    );
    if (quanta.some((quantum) => quantum.some((sample) => sample > 1 || sample < -1))) {
      const peak = Math.max(...quanta.flatMap((quantum) => [...quantum.map(Math.abs)]));
      quanta.forEach((quantum) => quantum.set(quantum.map((sample) => sample / peak)));
    }
  }
  return buffer;
}

/** Renders the graph of createGraphRecorder with node-web-audio-api. */
export async function renderAudioGraph({ audio, records }, frameCount) {
  assertSafeFanOuts(records);
  const context = new (loadWebAudio().OfflineAudioContext)(2, frameCount, SAMPLE_RATE);
  const realObjects = new Map([[audio.context.destination, context.destination]]);
  for (const [node, record] of records) {
    const realNode = createRealNode(context, record);
    realObjects.set(node, realNode);
    for (const name of record.parameterNames) {
      realNode[name].value = node[name].value ?? realNode[name].value;
      // A step, because node-web-audio-api extrapolates setTargetAtTime to before its start time.
      node[name].targets.forEach(([value, seconds]) =>
        realNode[name].setValueAtTime(value, seconds)
      );
      realObjects.set(node[name], realNode[name]);
    }
  }
  for (const [node, { destinations }] of records) {
    destinations.forEach((destination) =>
      realObjects.get(node).connect(realObjects.get(destination))
    );
  }
  return normalizeQuanta(copyAudioBuffer(await context.startRendering()));
}
