import { buildClip, buildMixCreation, buildTrack } from '../mixes.js';

const TEMPO_BPM = 92;
const BAR_FRAME_COUNT = Math.round((4 * 60 * 48_000) / TEMPO_BPM);
const TRACKS = [
  { name: 'Lead line', barRange: [2, 8], volumeDb: -4, plugins: { delay: {} } },
  { name: 'Bass DI', barRange: [4, 8], volumeDb: -9, plugins: { compressor: {} } },
  { name: 'Piano', barRange: [0, 8], volumeDb: -8, pan: -0.3, plugins: { reverb: {} } },
  { name: 'Drums', barRange: [0, 7], volumeDb: -10, plugins: { eq: { highDb: -2 } } },
];

async function buildStemTrack(user, { barRange: [startBar, endBar], ...track }) {
  const { body } = await user.get('/files').query({ kind: 'stem', query: track.name }).expect(200);
  const clip = buildClip({
    fileId: body.items[0].id,
    startFrame: startBar * BAR_FRAME_COUNT,
    offsetFrame: startBar * BAR_FRAME_COUNT,
    frameCount: (endBar - startBar) * BAR_FRAME_COUNT,
    fadeOutFrameCount: 2400,
  });
  return buildTrack({ ...track, clips: [clip] });
}

export default async function seedMixes({ mira }) {
  const tracks = await Promise.all(
    TRACKS.map((track, colorIndex) => buildStemTrack(mira, { ...track, colorIndex }))
  );
  const { path, body } = buildMixCreation({ name: 'Last Ferry', tempoBpm: TEMPO_BPM, tracks });
  const { body: takes } = await mira.get('/files?kind=take').expect(200);
  const sessionId = takes.items.find((take) => take.sessionId)?.sessionId;
  await mira.put(path, { ...body, sessionId }).expect(200);
}
