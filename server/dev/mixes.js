import { randomUUID } from 'node:crypto';

const PLUGIN_SETTINGS = {
  eq: { lowDb: 0, midDb: 0, midHz: 1000, highDb: 0 },
  compressor: { thresholdDb: -18, ratio: 3, responseMs: 30, makeupDb: 3 },
  drive: { amountPercent: 20, toneHz: 9000, outputDb: 0 },
  delay: { mixPercent: 25, timeMs: 325, feedbackPercent: 35 },
  reverb: { mixPercent: 24, decaySeconds: 1.8, preDelayMs: 20 },
};

/** The plugins that `settingsByType` names are on, unless their settings say otherwise. */
export function buildPlugins(settingsByType = {}) {
  return Object.fromEntries(
    Object.entries(PLUGIN_SETTINGS).map(([type, settings]) => [
      type,
      { isEnabled: type in settingsByType, ...settings, ...settingsByType[type] },
    ])
  );
}

export function buildClip(fields) {
  return {
    id: randomUUID(),
    fileId: randomUUID(),
    startFrame: 0,
    offsetFrame: 0,
    frameCount: 48_000,
    fadeInFrameCount: 0,
    fadeOutFrameCount: 0,
    ...fields,
  };
}

export function buildTrack({ plugins, ...fields } = {}) {
  return {
    id: randomUUID(),
    name: 'Vocal',
    colorIndex: 0,
    clips: [buildClip()],
    isMuted: false,
    isSoloed: false,
    volumeDb: 0,
    pan: 0,
    plugins: buildPlugins(plugins),
    ...fields,
  };
}

export function buildMixContent(fields) {
  const master = { volumeDb: 0, plugins: buildPlugins() };
  return { name: 'Demo', tempoBpm: 120, beatsPerBar: 4, tracks: [buildTrack()], master, ...fields };
}

/** Returns the `path` and `body` of the PUT request that creates a mix. */
export function buildMixCreation({ sessionId, ...contentFields } = {}) {
  const id = randomUUID();
  const body = { mutationId: randomUUID(), sessionId, content: buildMixContent(contentFields) };
  return { path: `/mixes/${id}`, body };
}
