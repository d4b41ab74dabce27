import { MASTER_ID } from '../../constants/mixing';
import { connectInSeries, createGain, createShaper, createSplit } from './nodes';

// In frames. Both are longer than the interval between two readings.
const LEVEL_WINDOW_SIZE = 2048;
const OVERLOAD_WINDOW_SIZE = 8192;
// A level bar needs no exact peak, and 33 meters are read 30 times a second.
const LEVEL_SAMPLE_STRIDE = 7;

function createPeakReader({ context }, windowSize, stride) {
  const analyser = context.createAnalyser();
  analyser.fftSize = windowSize;
  const samples = new Float32Array(windowSize);

  function readPeak() {
    analyser.getFloatTimeDomainData(samples);
    let peak = 0;
    for (let index = 0; index < windowSize; index += stride) {
      if (samples[index] > peak || -samples[index] > peak) {
        peak = Math.abs(samples[index]);
      }
    }
    return peak;
  }

  return { analyser, readPeak };
}

/** The level meters of one playback, and the master's clip detector. */
export function createMeters(audio) {
  const readersByChannelId = new Map();
  const overloadReader = createPeakReader(audio, OVERLOAD_WINDOW_SIZE, 1);

  // An analyser averages the two sides, so a shaper first marks the overloads of each side.
  function addOverloadDetector(levelAnalyser) {
    const { input, branches } = createSplit(audio, 2);
    const marker = createShaper(audio, (sample) => (Math.abs(sample) === 1 ? 1 : 0));
    branches[0].connect(levelAnalyser);
    // A native node is processed only on a path to the destination.
    const mute = createGain(audio, 0);
    connectInSeries(branches[1], marker, overloadReader.analyser, mute, audio.context.destination);
    return input;
  }

  return {
    createMeter(channelId) {
      const reader = createPeakReader(audio, LEVEL_WINDOW_SIZE, LEVEL_SAMPLE_STRIDE);
      readersByChannelId.set(channelId, reader);
      const output = reader.analyser;
      return { input: channelId === MASTER_ID ? addOverloadDetector(output) : output, output };
    },

    /** Returns the recent peak amplitude of each channel, by id. */
    readLevels: () =>
      Object.fromEntries([...readersByChannelId].map(([id, reader]) => [id, reader.readPeak()])),

    isOverloaded: () => overloadReader.readPeak() > 0,
  };
}
