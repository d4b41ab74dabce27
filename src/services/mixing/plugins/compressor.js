import { SAMPLE_RATE } from '../../../constants/mixing';
import { convertDbToGain } from '../../../utils/mixing/units';
import {
  createConnectionSetter,
  createGain,
  createShaper,
  createSplit,
  setParameter,
} from '../nodes';

// Makes the detected level of a sine wave equal its peak. The mean of a rectified sine is 2/π.
const DETECTOR_CALIBRATION = Math.PI / 2;
// A shaper clamps its input to ±1, and a signal may be this many times louder before the fader.
const DETECTOR_HEADROOM = 2;

/** One pole. The native biquad has 32-bit coefficients, which are too coarse for a few hertz. */
function createEnvelopeFilter({ context }, responseMs) {
  const feedback = Math.exp(-1000 / (responseMs * SAMPLE_RATE));
  return context.createIIRFilter([1 - feedback, 0], [1, -feedback]);
}

/** Maps the envelope to a value from -1 to 0, which is added to a gain of 1. */
function createReductionCurve(audio, { thresholdDb, ratio }) {
  const scale = (DETECTOR_HEADROOM * DETECTOR_CALIBRATION) / convertDbToGain(thresholdDb);
  return createShaper(audio, (envelope) => Math.max(envelope * scale, 1) ** (1 / ratio - 1) - 1);
}

/** The native library has no DynamicsCompressorNode. */
export function createCompressor(audio) {
  const { input, branches } = createSplit(audio, 2);
  const [amplifier, detector] = branches;
  const rectifier = createShaper(audio, Math.abs, 3);
  const output = createGain(audio);
  detector.gain.value = 1 / DETECTOR_HEADROOM;
  detector.connect(rectifier);
  amplifier.connect(output);
  const setSidechain = createConnectionSetter();
  let appliedSettings = {};
  let envelopeFilter;
  let reductionCurve;

  function applySettings(settings) {
    const hasChanged = (name) => settings[name] !== appliedSettings[name];
    if (hasChanged('responseMs')) {
      envelopeFilter = createEnvelopeFilter(audio, settings.responseMs);
    }
    if (hasChanged('thresholdDb') || hasChanged('ratio')) {
      reductionCurve = createReductionCurve(audio, settings);
    }
    setSidechain([
      [rectifier, envelopeFilter],
      [envelopeFilter, reductionCurve],
      [reductionCurve, amplifier.gain],
    ]);
    setParameter(audio, output.gain, convertDbToGain(settings.makeupDb));
    appliedSettings = settings;
  }

  return { input, output, applySettings };
}
