import { buildClip, buildMixContent, buildTrack } from '../../server/dev/mixes';
import { SAMPLE_RATE } from '../../src/constants/mixing';

// Reading a global is slow inside Jest's sandbox, and these loops run for every sample.
const { abs, max, sin, PI } = Math;

export const convertToFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);

export function createSine({ frequencyHz = 440, amplitude = 0.25, seconds = 0.5 } = {}) {
  const angleStep = (2 * PI * frequencyHz) / SAMPLE_RATE;
  return new Float32Array(convertToFrames(seconds)).map(
    (_, frame) => amplitude * sin(angleStep * frame)
  );
}

export function createImpulse({ frame = 0, amplitude = 0.25, seconds = 0.1 } = {}) {
  return new Float32Array(convertToFrames(seconds)).fill(amplitude, frame, frame + 1);
}

export const measurePeak = (samples) => samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
export const measureGainDb = (output, input) =>
  20 * Math.log10(measurePeak(output) / measurePeak(input));
export const sliceSeconds = (samples, start, end) =>
  samples.subarray(convertToFrames(start), convertToFrames(end));

/** The largest difference at any frame of `expected`. */
export const measureError = (actual, expected) =>
  measurePeak(expected.map((sample, frame) => actual[frame] - sample));

export function measureAmplitudeAt(samples, frequencyHz) {
  const angleStep = (2 * PI * frequencyHz) / SAMPLE_RATE;
  const computeCorrelation = (phase) =>
    samples.reduce((sum, sample, frame) => sum + sample * sin(angleStep * frame + phase), 0);
  return (2 * Math.hypot(computeCorrelation(0), computeCorrelation(PI / 2))) / samples.length;
}

export function findSoundingFrames(samples, threshold = 0.01) {
  return [...samples.keys()].filter((frame) => abs(samples[frame]) > threshold);
}

/**
 * Returns the `content` and `sourcesByFileId` of a mix with one mono clip on each track.
 *
 * @param {{ samples: Float32Array, clip?: object }[]} trackFields Other fields go to the track.
 */
export function createSignalMix(trackFields, contentFields) {
  const sourcesByFileId = {};
  const tracks = trackFields.map(({ samples, clip: clipFields, ...fields }) => {
    const clip = buildClip({ frameCount: samples.length, ...clipFields });
    sourcesByFileId[clip.fileId] = {
      frameCount: samples.length,
      channelCount: 1,
      readSamples: (_channelIndex, startFrame, frameCount) =>
        samples.slice(startFrame, startFrame + frameCount),
    };
    return buildTrack({ ...fields, clips: [clip] });
  });
  return { content: buildMixContent({ tracks, ...contentFields }), sourcesByFileId };
}
