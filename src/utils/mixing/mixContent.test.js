import { readFileSync } from 'node:fs';
import { buildClip, buildMixContent, buildTrack } from '../../../server/dev/mixes';
import { MAX_MIX_FRAME_COUNT, MIN_CLIP_FRAME_COUNT, PAN_PARAMETER } from '../../constants/mixing';
import { PLUGINS } from '../../constants/mixPlugins';
import { moveClip, trimClipEnd, trimClipStart } from './clips';
import { addTrack, duplicateClip, listClips, splitClip } from './mixContent';
import { buildClipWaveform, createLoop, moveLoopEdge, snapToBeat } from './timeline';
import { roundToStep } from './units';

const clip = buildClip({ startFrame: 10_000, offsetFrame: 4000, frameCount: 20_000 });
const createContent = (...clips) => buildMixContent({ tracks: [buildTrack({ clips })] });
const matchErrorCode = (code) => expect.objectContaining({ code });

test('a clip cannot move outside the mix', () => {
  expect(moveClip(clip, -5).startFrame).toBe(0);
  expect(moveClip(clip, Infinity).startFrame).toBe(MAX_MIX_FRAME_COUNT - 20_000);
});

test('trimming the start reveals no more than the source has', () => {
  expect(trimClipStart(clip, 0)).toMatchObject({
    startFrame: 6000,
    offsetFrame: 0,
    frameCount: 24_000,
  });
});

test('trimming the end reveals no more than the source has', () => {
  expect(trimClipEnd(clip, 99_000, 30_000).frameCount).toBe(26_000);
});

test('trimming leaves a minimum length and shortens the fades to fit', () => {
  const fadedClip = { ...clip, fadeInFrameCount: 5000, fadeOutFrameCount: 5000 };

  expect(trimClipEnd(fadedClip, 0)).toMatchObject({
    frameCount: MIN_CLIP_FRAME_COUNT,
    fadeInFrameCount: MIN_CLIP_FRAME_COUNT,
    fadeOutFrameCount: 0,
  });
});

test('a split keeps only the outer fades', () => {
  const content = createContent({ ...clip, fadeInFrameCount: 100, fadeOutFrameCount: 200 });

  expect(listClips(splitClip(content, clip.id, 15_000))).toMatchObject([
    { fadeInFrameCount: 100, fadeOutFrameCount: 0 },
    { fadeInFrameCount: 0, fadeOutFrameCount: 200 },
  ]);
});

test('refuses a split outside the clip', () => {
  expect(() => splitClip(createContent(clip), clip.id, 500)).toThrow(
    matchErrorCode('playhead_outside_clip')
  );
});

test('refuses a 33rd track', () => {
  const content = buildMixContent({ tracks: Array.from({ length: 32 }, () => buildTrack()) });

  expect(() => addTrack(content, { name: 'Extra', frameCount: 1000 })).toThrow(
    matchErrorCode('too_many_tracks')
  );
});

test('refuses a 65th clip on a track', () => {
  const content = createContent(clip, ...Array.from({ length: 63 }, () => buildClip()));

  expect(() => duplicateClip(content, clip.id)).toThrow(matchErrorCode('too_many_clips'));
});

test('refuses a copy that would end after ten minutes', () => {
  const content = createContent(moveClip(clip, Infinity));

  expect(() => duplicateClip(content, clip.id)).toThrow(matchErrorCode('mix_too_long'));
});

test('snaps only to a beat that is close on screen', () => {
  expect(snapToBeat(25_000, { tempoBpm: 120, pointsPerFrame: 0.001 })).toBe(24_000);
  expect(snapToBeat(25_000, { tempoBpm: 120, pointsPerFrame: 0.01 })).toBe(25_000);
});

test('a new loop covers four bars from the bar of the playhead', () => {
  expect(createLoop(buildMixContent(), 100_000)).toEqual({ startFrame: 96_000, endFrame: 480_000 });
});

test('the edges of a loop cannot cross', () => {
  expect(moveLoopEdge({ startFrame: 0, endFrame: 48_000 }, 'startFrame', 90_000).startFrame).toBe(
    36_000
  );
});

test('a waveform shows the peaks of the trimmed part of its source', () => {
  const shortClip = buildClip({ offsetFrame: 480, frameCount: 960 });
  const view = { pointsPerFrame: 4 / 480, startX: 0, endX: 100, height: 104 };

  expect(buildClipWaveform(shortClip, [10, 255, 51, 10], view).pathData).toBe(
    'M2 2.0v100.0M6 42.0v20.0'
  );
});

test('rounds the 32-bit value of a native slider to its step', () => {
  expect(roundToStep(Math.fround(-0.3), PAN_PARAMETER)).toBe(-0.3);
});

test('every plugin parameter has the range that the API accepts', () => {
  const specification = readFileSync('server/openapi/modules/mixes.yaml', 'utf8');

  for (const { name, range } of PLUGINS.flatMap(({ parameters }) => parameters)) {
    expect(specification).toContain(
      `${name}: { type: number, minimum: ${range[0]}, maximum: ${range[1]} }`
    );
  }
});
