import { SAMPLE_RATE } from '../../src/constants/mixing';

// The capacity of the queue between JavaScript and the native audio thread.
const MAX_PENDING_CHANGE_COUNT = 1023;

export function createAudioBuffer(channels) {
  return {
    length: channels[0].length,
    numberOfChannels: channels.length,
    getChannelData: (channelIndex) => channels[channelIndex],
  };
}

function createParameter() {
  const targets = [];
  return {
    value: undefined,
    targets,
    setTargetAtTime: (...targetArguments) => targets.push(targetArguments),
  };
}

/**
 * Records an audio graph. `audio` is an AudioOutput with a subset of react-native-audio-api's native
 * interface, so a call that only browsers have throws. `records` maps each node to its description.
 */
export function createGraphRecorder() {
  const records = new Map();
  let pendingChangeCount = 0;

  function countGraphChange() {
    pendingChangeCount += 1;
    if (pendingChangeCount > MAX_PENDING_CHANGE_COUNT) {
      throw new Error(`The native library would block at pendingChangeCount=${pendingChangeCount}`);
    }
  }

  /** The `createMembers(record)` of a node kind may add to the node or override its methods. */
  function createNode(kind, { parameterNames = [], options = {}, createMembers } = {}) {
    const record = { kind, options, parameterNames, destinations: new Set() };
    const node = {
      ...Object.fromEntries(parameterNames.map((name) => [name, createParameter()])),
      connect(destination) {
        countGraphChange();
        record.destinations.add(destination);
      },
      disconnect: (destination) =>
        destination ? record.destinations.delete(destination) : record.destinations.clear(),
    };
    countGraphChange();
    records.set(node, record);
    Object.defineProperties(node, Object.getOwnPropertyDescriptors(createMembers?.(record) ?? {}));
    return Object.seal(node);
  }

  const createSourceMembers = (record) => ({
    start(seconds = 0) {
      record.startFrame = Math.max(Math.floor(seconds * SAMPLE_RATE), recorder.currentFrame);
    },
    disconnect() {
      record.stopFrame = recorder.currentFrame;
    },
    set buffer(buffer) {
      record.options.buffer ??= buffer;
      record.isReleased = buffer === null;
    },
  });

  const context = Object.seal({
    state: 'suspended',
    destination: {},
    get currentTime() {
      return recorder.currentFrame / SAMPLE_RATE;
    },
    async resume() {
      context.state = 'running';
    },
    async close() {
      context.state = 'closed';
    },
    createBuffer: (channelCount, frameCount) =>
      createAudioBuffer(Array.from({ length: channelCount }, () => new Float32Array(frameCount))),
    createBufferSource: () =>
      createNode('AudioBufferSourceNode', { createMembers: createSourceMembers }),
    createConstantSource: () =>
      createNode('ConstantSourceNode', {
        parameterNames: ['offset'],
        createMembers: createSourceMembers,
      }),
    createStereoPanner: () => createNode('StereoPannerNode', { parameterNames: ['pan'] }),
    createDelay: (maxDelayTime) =>
      createNode('DelayNode', { parameterNames: ['delayTime'], options: { maxDelayTime } }),
    createIIRFilter: (feedforward, feedback) =>
      createNode('IIRFilterNode', { options: { feedforward, feedback } }),
    // Nothing is rendered during a live playback, so its meters read silence.
    createAnalyser: () =>
      createNode('AnalyserNode', {
        createMembers: () => ({ fftSize: 2048, getFloatTimeDomainData() {} }),
      }),
    createBiquadFilter: () =>
      createNode('BiquadFilterNode', {
        parameterNames: ['frequency', 'gain', 'Q'],
        createMembers: ({ options }) => ({
          set type(type) {
            options.type = type;
          },
        }),
      }),
    createWaveShaper: () =>
      createNode('WaveShaperNode', {
        createMembers: ({ options }) => ({
          set curve(curve) {
            if (options.curve) {
              throw new Error('A native curve can be set only once');
            }
            options.curve = [...curve];
          },
        }),
      }),
    createConvolver: () =>
      createNode('ConvolverNode', {
        createMembers: ({ options }) => ({
          set buffer(buffer) {
            options.buffer = buffer;
          },
          set normalize(shouldNormalize) {
            options.disableNormalization = !shouldNormalize;
          },
        }),
      }),
  });

  function GainNode(_context, options) {
    return createNode('GainNode', { parameterNames: ['gain'], options });
  }

  function advanceClock(frameCount) {
    recorder.currentFrame += frameCount;
    pendingChangeCount = 0;
  }

  const audio = { context, GainNode, waitForRender: async () => advanceClock(0) };
  const recorder = { audio, records, currentFrame: 0, advanceClock };
  return recorder;
}
