import { convertDbToGain } from '../../../utils/mixing/units';
import { connectInSeries, createFilter, createGain, createShaper, setParameter } from '../nodes';

// The curve covers tanh up to this argument, beyond which it is flat.
const CURVE_RANGE = 6;
const MAX_DRIVE_DB = 30;
// A signal of this amplitude keeps its peak at every amount.
const REFERENCE_AMPLITUDE = 0.3;

export function createDrive(audio) {
  const input = createGain(audio);
  const shaper = createShaper(audio, (sample) => Math.tanh(sample * CURVE_RANGE));
  const toneFilter = createFilter(audio, 'lowpass');
  const output = createGain(audio);
  // In dB: a Butterworth response, with no resonance.
  toneFilter.Q.value = -3;
  connectInSeries(input, shaper, toneFilter, output);

  function applySettings({ amountPercent, toneHz, outputDb }) {
    const driveGain = convertDbToGain((MAX_DRIVE_DB * amountPercent) / 100);
    const compensation = REFERENCE_AMPLITUDE / Math.tanh(REFERENCE_AMPLITUDE * driveGain);
    setParameter(audio, input.gain, driveGain / CURVE_RANGE);
    setParameter(audio, toneFilter.frequency, toneHz);
    setParameter(audio, output.gain, compensation * convertDbToGain(outputDb));
  }

  return { input, output, applySettings };
}
