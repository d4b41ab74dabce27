/** In Hz. Every position and length in a mix is a count of sample frames at this rate. */
export const SAMPLE_RATE = 48_000;
export const MAX_MIX_FRAME_COUNT = 600 * SAMPLE_RATE;
/** An overdub's take starts before the count-in, so its file is up to this much longer. */
export const MAX_LEAD_IN_FRAME_COUNT = 20 * SAMPLE_RATE;
export const MIN_CLIP_FRAME_COUNT = SAMPLE_RATE / 50;
/** The frames that one waveform peak covers. */
export const PEAK_FRAME_COUNT = 480;
export const MAX_TRACK_COUNT = 32;
/** For each track. */
export const MAX_CLIP_COUNT = 64;
/** Selects the master channel where a track id selects a track. */
export const MASTER_ID = 'master';

/**
 * @typedef {object} MixParameter
 * @property {string} name The field that holds the value.
 * @property {[number, number]} range
 * @property {boolean} [isAppliedOnRelease] Too costly to apply at every step of a drag.
 */

/** The minimum is silence. */
export const VOLUME_PARAMETER = {
  name: 'volumeDb',
  label: 'Volume',
  range: [-60, 6],
  step: 0.5,
  unit: 'dB',
};
export const PAN_PARAMETER = { name: 'pan', label: 'Pan', range: [-1, 1], step: 0.05, unit: 'pan' };
export const TEMPO_PARAMETER = { label: 'Tempo', range: [40, 240], step: 1, unit: 'BPM' };
export const LATENCY_PARAMETER = { label: 'Latency', range: [0, 500], step: 5, unit: 'ms' };
