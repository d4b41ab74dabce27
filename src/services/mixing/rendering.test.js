import JSZip from 'jszip';
import { createMemoryScratchFiles } from '../../../dev/preview/memoryScratchFiles';
import { buildPlugins } from '../../../server/dev/mixes';
import {
  createImpulse,
  createSignalMix,
  createSine,
  findSoundingFrames,
  measureAmplitudeAt,
  measureError,
  measureGainDb,
  measurePeak,
  sliceSeconds,
  convertToFrames,
} from '../../../test/support/signals';
import { createTestAudioContextFactory } from '../../../test/support/testAudioContextFactory';
import { PLUGINS } from '../../constants/mixPlugins';
import { duplicateClip, listClips, splitClip, updateClip } from '../../utils/mixing/mixContent';
import { EXPORT_FORMATS, writeExportFile } from './exportFiles';
import { getSoundingFrameCount } from './mixGraph';
import { renderMix } from './offlineRendering';

const audioContextFactory = createTestAudioContextFactory();
const ALL_PLUGINS = {
  eq: {},
  compressor: {},
  drive: {},
  delay: { timeMs: 20 },
  reverb: { decaySeconds: 0.2 },
};

/** Resolves to the `left` and `right` samples of a mix, including its tails. */
async function renderSamples({ content, sourcesByFileId }) {
  const frameCount = getSoundingFrameCount(content);
  const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
  let frame = 0;
  function onWindow(channels) {
    left.set(channels[0], frame);
    right.set(channels[1], frame);
    frame += channels[0].length;
  }
  await renderMix(content, { audioContextFactory, sourcesByFileId, frameCount, onWindow });
  return { left, right };
}

const renderTracks = async (...tracks) => (await renderSamples(createSignalMix(tracks))).left;

describe('the test context', () => {
  test('has no DynamicsCompressorNode, like the native library', () => {
    const { context } = audioContextFactory.createOfflineOutput(128);

    expect(() => context.createDynamicsCompressor()).toThrow('not a function');
  });

  test('rejects a fan-out to nodes that process in place', async () => {
    const { context, GainNode } = audioContextFactory.createOfflineOutput(128);
    const splitter = new GainNode(context, { channelCountMode: 'explicit' });
    splitter.connect(context.createBiquadFilter());
    splitter.connect(new GainNode(context));

    await expect(context.startRendering()).rejects.toThrow('fan-out');
  });
});

describe('clips', () => {
  test('two tracks align to the sample', async () => {
    const output = await renderTracks(
      { samples: createImpulse({ frame: 1001 }), clip: { startFrame: 11_344 } },
      { samples: createImpulse({ frame: 777 }), clip: { startFrame: 12_001, offsetFrame: 433 } }
    );

    expect(findSoundingFrames(output, 1e-6)).toEqual([12_345]);
    expect(output[12_345]).toBeCloseTo(0.5, 6);
  });

  test('fades are linear ramps at both ends', async () => {
    const clip = { fadeInFrameCount: 1000, fadeOutFrameCount: 2000 };

    const output = await renderTracks({ samples: new Float32Array(4000).fill(0.5), clip });

    expect([0, 500, 1500, 3000].map((frame) => output[frame].toFixed(3))).toEqual([
      '0.000',
      '0.250',
      '0.500',
      '0.250',
    ]);
  });

  test('a split changes no sample', async () => {
    const mix = createSignalMix([{ samples: createSine() }]);
    const content = splitClip(mix.content, listClips(mix.content)[0].id, 10_007);

    const { left } = await renderSamples({ ...mix, content });

    expect(measureError(left, (await renderSamples(mix)).left)).toBe(0);
  });

  test('clips that overlap on one track are summed', async () => {
    const mix = createSignalMix([{ samples: createImpulse() }]);
    const doubledContent = duplicateClip(mix.content, listClips(mix.content)[0].id);
    const content = updateClip(doubledContent, listClips(doubledContent)[1].id, { startFrame: 0 });

    expect((await renderSamples({ ...mix, content })).left[0]).toBeCloseTo(0.5, 6);
  });
});

describe('channels', () => {
  test.each([
    ['nothing is muted', [{}, {}, {}], [0, 1, 2]],
    ['one is muted', [{ isMuted: true }, {}, {}], [1, 2]],
    ['two are soloed', [{ isSoloed: true }, {}, { isSoloed: true }], [0, 2]],
    ['the soloed one is muted', [{ isSoloed: true, isMuted: true }, {}, {}], []],
    ['one fader is at its minimum', [{}, { volumeDb: -60 }, {}], [0, 2]],
  ])('plays the right tracks when %s', async (_name, tracks, expectedIndexes) => {
    const output = await renderTracks(
      ...tracks.map((track, frame) => ({ ...track, samples: createImpulse({ frame }) }))
    );

    expect(findSoundingFrames(output, 0)).toEqual(expectedIndexes);
  });

  test('the track and master faders add up', async () => {
    const samples = createSine();
    const master = { volumeDb: -3, plugins: buildPlugins() };

    const { left } = await renderSamples(createSignalMix([{ samples, volumeDb: -6 }], { master }));

    expect(measureGainDb(left, samples)).toBeCloseTo(-9, 2);
  });

  test('panning hard left silences the right and keeps the power', async () => {
    const samples = createSine();

    const { left, right } = await renderSamples(createSignalMix([{ samples, pan: -1 }]));

    expect(measurePeak(right)).toBeLessThan(1e-6);
    expect(measureGainDb(left, samples)).toBeCloseTo(3.01, 1);
  });

  test('32 tracks with every plugin sum like one, within the limits of a native context', async () => {
    const track = { samples: createSine({ seconds: 0.1 }), plugins: ALL_PLUGINS };
    const expected = (await renderTracks(track)).map((sample) => sample * 32);

    expect(measureError(await renderTracks(...Array(32).fill(track)), expected)).toBeLessThan(1e-4);
  });
});

describe('plugins', () => {
  test('reverb adds a decaying tail', async () => {
    const plugins = { reverb: { mixPercent: 50, decaySeconds: 1 } };

    const output = await renderTracks({ samples: createSine({ seconds: 0.1 }), plugins });

    const earlyTail = sliceSeconds(output, 0.2, 0.3);
    expect(measurePeak(earlyTail)).toBeGreaterThan(0.01);
    expect(measureGainDb(sliceSeconds(output, 0.8, 0.9), earlyTail)).toBeLessThan(-25);
  });

  test.each([
    [{ lowDb: 9 }, 40, 9],
    [{ lowDb: 9 }, 5000, 0],
    [{ midDb: -12, midHz: 1500 }, 1500, -12],
    [{ highDb: 6 }, 15_100, 6],
    [{ highDb: 6 }, 200, 0],
  ])('EQ %j changes %i Hz by %i dB', async (eq, frequencyHz, expectedDb) => {
    const samples = createSine({ frequencyHz });

    const output = await renderTracks({ samples, plugins: { eq } });

    expect(measureGainDb(sliceSeconds(output, 0.3, 0.5), samples)).toBeCloseTo(expectedDb, 0);
  });

  test.each([
    [-30, -30],
    [-12, -21],
    [0, -18],
  ])('a 4:1 compressor at -24 dB turns %i dB into %i dB', async (inputDb, expectedDb) => {
    const plugins = { compressor: { thresholdDb: -24, ratio: 4, makeupDb: 0 } };

    const output = await renderTracks({
      samples: createSine({ amplitude: 10 ** (inputDb / 20) }),
      plugins,
    });

    expect(measureGainDb(sliceSeconds(output, 0.3, 0.5), [1])).toBeCloseTo(expectedDb, 0);
  });

  test('delay repeats at its time, each echo quieter by the feedback', async () => {
    const plugins = { delay: { mixPercent: 50, timeMs: 250, feedbackPercent: 50 } };

    const output = await renderTracks({ samples: createImpulse(), plugins });

    expect(findSoundingFrames(output)).toEqual([0, 12_000, 24_000, 36_000, 48_000]);
    expect(output[24_000] / output[12_000]).toBeCloseTo(0.5, 2);
  });

  test('drive adds harmonics', async () => {
    const plugins = { drive: { amountPercent: 80 } };

    const output = await renderTracks({ samples: createSine({ frequencyHz: 400 }), plugins });

    expect(measureAmplitudeAt(output, 1200) / measureAmplitudeAt(output, 400)).toBeGreaterThan(0.2);
  });

  test('a plugin on the master processes every track once', async () => {
    const samples = createSine({ frequencyHz: 1000, amplitude: 0.01 });
    const master = { volumeDb: 0, plugins: buildPlugins({ eq: { midDb: -6 } }) };

    const { left } = await renderSamples(createSignalMix(Array(10).fill({ samples }), { master }));

    expect(measureGainDb(sliceSeconds(left, 0.3, 0.5), samples)).toBeCloseTo(20 - 6, 1);
  });

  test.each(PLUGINS)(
    '$title leaves the samples identical while it is off',
    async ({ type, parameters }) => {
      const samples = createSine();
      const settings = Object.fromEntries(parameters.map(({ name, range }) => [name, range[1]]));

      const output = await renderTracks({
        samples,
        plugins: { [type]: { ...settings, isEnabled: false } },
      });

      expect(output).toHaveLength(samples.length);
      expect(measureError(output, await renderTracks({ samples }))).toBe(0);
    }
  );
});

describe('export', () => {
  async function exportBytes({ content, sourcesByFileId }, options) {
    const files = createMemoryScratchFiles();
    const result = await writeExportFile(content, {
      audioContextFactory,
      sourcesByFileId,
      format: EXPORT_FORMATS.mixdown,
      signal: new AbortController().signal,
      writeBytes: (byteOffset, bytes) => files.writeBytes('export', byteOffset, bytes),
      onProgress() {},
      ...options,
    });
    return { ...result, bytes: Buffer.from(files.readBytes('export', 0, Infinity)) };
  }

  test('a sound and its tails cross a window boundary without a gap or click', async () => {
    const track = { samples: createSine({ seconds: 0.2 }), plugins: ALL_PLUGINS };
    const startFrame = convertToFrames(14.88);

    const output = await renderTracks({ ...track, clip: { startFrame } });

    expect(measureError(output.subarray(startFrame), await renderTracks(track))).toBeLessThan(1e-4);
  });

  test('limits and reports samples above full scale', async () => {
    const mix = createSignalMix([{ samples: createImpulse({ amplitude: -0.9 }), volumeDb: 6 }]);

    const { bytes, hasClipped } = await exportBytes(mix);

    expect(bytes.readInt16LE(44)).toBe(-32_767);
    expect(hasClipped).toBe(true);
  });

  test('zips one WAV for each track, as long as the mix and ignoring mute', async () => {
    const keys = { name: 'Клавиши/Rhodes', samples: createSine() };
    const mix = createSignalMix([
      { name: 'Click', samples: createImpulse() },
      { ...keys, isMuted: true },
    ]);

    const { bytes } = await exportBytes(mix, { format: EXPORT_FORMATS.stems });

    const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
    const expected = (await exportBytes(createSignalMix([keys]))).bytes;
    expect(await files['01 Click.wav'].async('nodebuffer')).toHaveLength(expected.length);
    expect(expected.equals(await files['02 Клавиши_Rhodes.wav'].async('nodebuffer'))).toBe(true);
  });

  test('reports progress and stops when it is cancelled', async () => {
    const mix = createSignalMix([
      { samples: createImpulse(), clip: { startFrame: convertToFrames(59.9) } },
    ]);
    const abortController = new AbortController();
    const onProgress = jest.fn(() => abortController.abort());

    await exportBytes(mix, { signal: abortController.signal, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});
