import { SAMPLE_RATE, VOLUME_PARAMETER } from '../../constants/mixing';
import { formatDuration } from '../dates';

export const clampValue = (value, min, max) => Math.max(min, Math.min(value, max));
export const convertMsToFrames = (durationMs) => Math.round((durationMs * SAMPLE_RATE) / 1000);
export const convertFramesToMs = (frameCount) => (frameCount * 1000) / SAMPLE_RATE;
export const convertDbToGain = (decibels) => 10 ** (decibels / 20);

/** Not rounded, so that multiples of it do not drift. */
export const getBeatFrameCount = ({ tempoBpm }) => (60 * SAMPLE_RATE) / tempoBpm;
export const getBarFrameCount = (content) => getBeatFrameCount(content) * content.beatsPerBar;

/** Returns "0:42.6". */
export function formatPosition(frame, decimalCount = 1) {
  const positionMs = convertFramesToMs(frame);
  const decimals = String(Math.floor(positionMs) % 1000).padStart(3, '0');
  return `${formatDuration(positionMs)}.${decimals.slice(0, decimalCount)}`;
}

/** A native slider reports 32-bit floats, which can lie between steps or outside the range. */
export function roundToStep(value, { range, step }) {
  return clampValue(Number((Math.round(value / step) * step).toFixed(3)), ...range);
}

function formatDecibels(value) {
  const sign = { [-1]: '−', 0: '', 1: '+' }[Math.sign(value)];
  return `${sign}${value === VOLUME_PARAMETER.range[0] ? '∞' : Math.abs(value)} dB`;
}

function formatPan(value) {
  const side = value < 0 ? 'L' : 'R';
  return value === 0 ? 'Centre' : `${side} ${Math.round(Math.abs(value) * 100)}`;
}

const FORMATTERS_BY_UNIT = {
  dB: formatDecibels,
  pan: formatPan,
  Hz: (value) => (value < 1000 ? `${value} Hz` : `${value / 1000} kHz`),
  '%': (value) => `${value}%`,
  ':1': (value) => `${value}:1`,
};

export function formatParameterValue(value, { unit }) {
  return FORMATTERS_BY_UNIT[unit]?.(value) ?? `${value} ${unit}`;
}
