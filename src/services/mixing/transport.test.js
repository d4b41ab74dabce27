import { renderAudioGraph } from '../../../test/support/renderAudioGraph';
import {
  createImpulse,
  createSignalMix,
  createSine,
  findSoundingFrames,
  measureError,
  measurePeak,
  sliceSeconds,
  convertToFrames,
} from '../../../test/support/signals';
import { createTestTransport } from '../../../test/support/testTransport';
import {
  listClips,
  removeTrack,
  updateChannel,
  updateClip,
  updatePlugin,
} from '../../utils/mixing/mixContent';

// The scheduler starts this long after the context's current time.
const START_DELAY_SECONDS = 0.1;

beforeEach(() => jest.useFakeTimers());

async function startPlaying(tracks, { playOptions, ...inputs } = {}) {
  const player = createTestTransport({ ...createSignalMix(tracks), ...inputs });
  await player.transport.playMix(playOptions);
  return player;
}

/** Resolves to the left channel of everything that was heard, from the start of playback. */
async function renderOutput({ liveRecorders: [recorder] }) {
  const buffer = await renderAudioGraph(recorder, recorder.currentFrame);
  return buffer.getChannelData(0).subarray(convertToFrames(START_DELAY_SECONDS));
}

const getFirstTrackId = (player) => player.getContent().tracks[0].id;

test('segment joins have no gap or click', async () => {
  const samples = createSine({ frequencyHz: 437, seconds: 3 });
  const player = await startPlaying([{ samples }]);

  player.advanceSeconds(3.1);

  expect(measureError(await renderOutput(player), samples)).toBeLessThan(1e-5);
});

test('two inverted tracks cancel to the sample across a seek and a stall', async () => {
  const player = await startPlaying(
    [0.25, -0.25].map((amplitude) => ({ samples: createSine({ amplitude, seconds: 8 }) }))
  );

  player.advanceSeconds(0.7);
  player.transport.seekTo(12_347);
  player.advanceSeconds(3, { isStalled: true });
  player.advanceSeconds(2);

  expect(measurePeak(await renderOutput(player))).toBe(0);
});

test('keeps to the clock after JavaScript has stalled', async () => {
  const player = await startPlaying([{ samples: createImpulse({ frame: 240_001, seconds: 6 }) }]);

  player.advanceSeconds(3, { isStalled: true });
  player.advanceSeconds(2.5);

  expect(findSoundingFrames(await renderOutput(player))).toEqual([240_001]);
});

test('a loop repeats after exactly its length', async () => {
  const loop = { startFrame: 1000, endFrame: 31_007 };
  const player = await startPlaying([{ samples: createImpulse({ frame: 2000 }) }], { loop });

  player.advanceSeconds(2.2);

  expect(findSoundingFrames(await renderOutput(player))).toEqual([2000, 32_007, 62_014, 92_021]);
});

test('pausing keeps the position, silences the mix and closes the context', async () => {
  const player = await startPlaying([{ samples: createSine({ seconds: 3 }) }]);
  player.advanceSeconds(1 + START_DELAY_SECONDS);

  player.transport.pausePlayback();
  player.advanceSeconds(1);

  expect(player.transport.positionStore.getState().frame).toBe(convertToFrames(1));
  expect(measurePeak(sliceSeconds(await renderOutput(player), 1.001, 2))).toBe(0);
  expect(player.liveRecorders[0].audio.context.state).toBe('closed');
});

test('cancelling while audio loads never opens an output', async () => {
  let finishLoading;
  const prepareOutput = () => new Promise((resolve) => (finishLoading = resolve));
  const { transport, liveRecorders } = createTestTransport(createSignalMix([]), { prepareOutput });
  const playPromise = transport.playMix();

  transport.pausePlayback();
  finishLoading();
  await playPromise;

  expect(liveRecorders).toEqual([]);
  expect(transport.store.getState().status).toBe('stopped');
});

test('starts 32 tracks with plugins without overrunning the native command queue', async () => {
  const track = { samples: createImpulse(), plugins: { eq: {}, delay: {} } };

  const { transport } = await startPlaying(Array(32).fill(track));

  expect(transport.store.getState().status).toBe('playing');
});

test('stops and rewinds at the end of the mix', async () => {
  const { transport, advanceSeconds } = await startPlaying([{ samples: createSine() }]);

  advanceSeconds(1);

  expect(transport.store.getState().status).toBe('stopped');
  expect(transport.positionStore.getState().frame).toBe(0);
});

test('pauses when a call suspends the context', async () => {
  const player = await startPlaying([{ samples: createSine({ seconds: 3 }) }]);

  player.liveRecorders[0].audio.context.state = 'suspended';
  player.advanceSeconds(0.1);

  expect(player.transport.store.getState().status).toBe('stopped');
});

test('muting during playback applies at once', async () => {
  const player = await startPlaying([{ samples: createSine({ seconds: 3 }) }]);
  player.advanceSeconds(1);

  player.applyEdit(updateChannel, getFirstTrackId(player), { isMuted: true });
  player.advanceSeconds(1);

  const output = await renderOutput(player);
  expect(measurePeak(sliceSeconds(output, 0.8, 0.9))).toBeCloseTo(0.25, 2);
  expect(measurePeak(sliceSeconds(output, 1, 1.5))).toBeLessThan(1e-4);
});

test('a clip that is moved during playback sounds only at its new position', async () => {
  const player = await startPlaying([{ samples: createImpulse(), clip: { startFrame: 60_001 } }]);
  player.advanceSeconds(0.3);

  player.applyEdit(updateClip, listClips(player.getContent())[0].id, { startFrame: 70_001 });
  player.advanceSeconds(1.5);

  expect(findSoundingFrames(await renderOutput(player))).toEqual([70_001]);
});

test('the other tracks play on when one is deleted', async () => {
  const player = await startPlaying(
    [30_001, 40_001].map((frame) => ({ samples: createImpulse({ frame, seconds: 1 }) }))
  );

  player.applyEdit(removeTrack, getFirstTrackId(player));
  player.advanceSeconds(1);

  expect(findSoundingFrames(await renderOutput(player))).toEqual([40_001]);
});

test('a plugin applies the settings that it was given while off', async () => {
  const player = await startPlaying([{ samples: createImpulse({ frame: 100, seconds: 1 }) }]);
  const delay = { channelId: getFirstTrackId(player), type: 'delay' };
  player.applyEdit(updatePlugin, delay, { timeMs: 100, feedbackPercent: 0 });

  player.applyEdit(updatePlugin, delay, { isEnabled: true });
  player.advanceSeconds(1);

  expect(findSoundingFrames(await renderOutput(player))).toEqual([100, 4900]);
});

describe('clicks', () => {
  async function findOnsetSeconds(player) {
    const frames = findSoundingFrames(await renderOutput(player));
    return frames
      .filter((frame, index) => index === 0 || frame - frames[index - 1] > convertToFrames(0.05))
      .map((frame) => Number((frame / convertToFrames(1)).toFixed(3)));
  }
  const tracks = [{ samples: createImpulse({ frame: convertToFrames(0.25), seconds: 2 }) }];

  test('the metronome sounds on each beat', async () => {
    const player = await startPlaying(tracks, { isMetronomeOn: true });

    player.advanceSeconds(1.5);

    expect(await findOnsetSeconds(player)).toEqual([0, 0.25, 0.5, 1]);
  });

  test('a count-in delays the mix by one bar', async () => {
    const player = await startPlaying(tracks, {
      playOptions: { isOverdub: true, hasCountIn: true },
    });

    player.advanceSeconds(3);

    expect(await findOnsetSeconds(player)).toEqual([0, 0.5, 1, 1.5, 2.25]);
  });
});
