const BAND_GAIN = { range: [-15, 15], step: 0.5, unit: 'dB' };
const PERCENTAGE = { range: [0, 100], step: 1, unit: '%' };
const WET_MIX = { name: 'mixPercent', label: 'Mix', ...PERCENTAGE };

/** In signal order. A new channel has each plugin switched off, with its first preset. */
export const PLUGINS = [
  {
    type: 'eq',
    title: 'EQ',
    parameters: [
      { name: 'lowDb', label: 'Low', ...BAND_GAIN },
      { name: 'midDb', label: 'Mid', ...BAND_GAIN },
      { name: 'highDb', label: 'High', ...BAND_GAIN },
      { name: 'midHz', label: 'Mid centre', range: [200, 5000], step: 50, unit: 'Hz' },
    ],
    presets: {
      Flat: { lowDb: 0, midDb: 0, midHz: 1000, highDb: 0 },
      Vocal: { lowDb: -4, midDb: 2.5, midHz: 3000, highDb: 3 },
      Warm: { lowDb: 3.5, midDb: -1, midHz: 2500, highDb: -3 },
      Telephone: { lowDb: -15, midDb: 8, midHz: 1400, highDb: -15 },
    },
  },
  {
    type: 'compressor',
    title: 'Compressor',
    tabLabel: 'Comp',
    parameters: [
      { name: 'thresholdDb', label: 'Threshold', range: [-40, 0], step: 1, unit: 'dB' },
      { name: 'ratio', label: 'Ratio', range: [1, 20], step: 0.5, unit: ':1' },
      {
        name: 'responseMs',
        label: 'Response',
        range: [5, 150],
        step: 5,
        unit: 'ms',
        isAppliedOnRelease: true,
      },
      { name: 'makeupDb', label: 'Make-up', range: [0, 18], step: 0.5, unit: 'dB' },
    ],
    presets: {
      Vocal: { thresholdDb: -18, ratio: 3, responseMs: 30, makeupDb: 3 },
      Glue: { thresholdDb: -14, ratio: 2, responseMs: 100, makeupDb: 1.5 },
      Drums: { thresholdDb: -22, ratio: 5, responseMs: 20, makeupDb: 4 },
      Squash: { thresholdDb: -32, ratio: 16, responseMs: 10, makeupDb: 10 },
    },
  },
  {
    type: 'drive',
    title: 'Drive',
    parameters: [
      { name: 'amountPercent', label: 'Amount', ...PERCENTAGE },
      { name: 'toneHz', label: 'Tone', range: [1000, 16_000], step: 100, unit: 'Hz' },
      { name: 'outputDb', label: 'Output', range: [-12, 12], step: 0.5, unit: 'dB' },
    ],
    presets: {
      Tape: { amountPercent: 20, toneHz: 9000, outputDb: 0 },
      Crunch: { amountPercent: 60, toneHz: 6000, outputDb: -1 },
      Fuzz: { amountPercent: 100, toneHz: 3500, outputDb: -3 },
    },
  },
  {
    type: 'delay',
    title: 'Delay',
    parameters: [
      WET_MIX,
      { name: 'timeMs', label: 'Time', range: [20, 750], step: 1, unit: 'ms' },
      { name: 'feedbackPercent', label: 'Feedback', ...PERCENTAGE, range: [0, 70] },
    ],
    presets: {
      Echo: { mixPercent: 25, timeMs: 325, feedbackPercent: 35 },
      Slapback: { mixPercent: 30, timeMs: 95, feedbackPercent: 5 },
      Dub: { mixPercent: 40, timeMs: 560, feedbackPercent: 65 },
    },
  },
  {
    type: 'reverb',
    title: 'Reverb',
    parameters: [
      WET_MIX,
      {
        name: 'decaySeconds',
        label: 'Decay',
        range: [0.2, 4],
        step: 0.1,
        unit: 's',
        isAppliedOnRelease: true,
      },
      { name: 'preDelayMs', label: 'Pre-delay', range: [0, 120], step: 5, unit: 'ms' },
    ],
    presets: {
      Plate: { mixPercent: 24, decaySeconds: 1.8, preDelayMs: 20 },
      Booth: { mixPercent: 12, decaySeconds: 0.3, preDelayMs: 0 },
      Room: { mixPercent: 18, decaySeconds: 0.8, preDelayMs: 10 },
      Hall: { mixPercent: 32, decaySeconds: 3.2, preDelayMs: 40 },
    },
  },
];
