import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { encodeWav, synthesizeAudio } from '../../dev/synthesizeAudio.js';
import { uploadFile } from '../../dev/uploads.js';
import { createFfmpegProcessor, MediaProcessingError } from '../../src/adapters/ffmpegProcessor.js';
import { queueUnprocessedMedia } from '../../src/modules/files/processing.js';
import { setUpTestServer } from '../support/testServer.js';

const IS_FFMPEG_MISSING = Boolean(spawnSync('ffmpeg', ['-version']).error);
const UNDECODABLE_AUDIO = Buffer.from('RIFF0000WAVE and no chunks');

const server = setUpTestServer();

function createTemporaryPath(extension) {
  return path.join(server.context.settings.storageDirectory, `${randomUUID()}.${extension}`);
}

/** Encodes two seconds of an FFmpeg test source and returns the file's path. */
function encodeMedia(source, extension) {
  const outputPath = createTemporaryPath(extension);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, '-t', '2', outputPath]);
  return outputPath;
}

async function uploadAndProcess(content) {
  const user = await server.createUser();
  const { id } = await uploadFile(user, { content });
  await server.runQueuedJobs();
  return (await user.get(`/files/${id}/details`).expect(200)).body;
}

async function createReviewPath(content) {
  const user = await server.createUser();
  const { id } = await uploadFile(user, { content });
  const { body: link } = await user.post(`/files/${id}/review-links`, {}).expect(201);
  return new URL(link.url).pathname;
}

function disableFfmpeg() {
  const spy = vi.spyOn(server.context.mediaProcessor, 'isAvailable').mockResolvedValue(false);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

const fetchMedia = (mediaPath) => server.anonymous.get(mediaPath).expect(200);

describe.skipIf(IS_FFMPEG_MISSING && !process.env.CI)('with FFmpeg', () => {
  test.each(['wav', 'aiff', 'flac', 'mp3', 'm4a', 'aac', 'ogg', 'opus'])(
    'gives %s audio its duration and an MP4 streaming copy',
    async (extension) => {
      const file = await uploadAndProcess(readFileSync(encodeMedia('sine', extension)));

      expect(file.durationMs / 1000).toBeCloseTo(2, 1);
      expect((await fetchMedia(file.streamPath)).type).toBe('audio/mp4');
    }
  );

  test('draws the waveform from the audio', async () => {
    const content = encodeWav({ durationSeconds: 2 }, (seconds) =>
      seconds < 1 ? 0 : 0.5 * Math.sin(seconds * 6000)
    );

    const { peaks } = await uploadAndProcess(content);

    expect([peaks[40], peaks[120]]).toEqual([0, 1]);
  });

  test('measures a 997 Hz mono tone at -20 dBFS as -23 LUFS', async () => {
    const content = encodeWav(
      { durationSeconds: 2 },
      (seconds) => 0.1 * Math.sin(2 * Math.PI * 997 * seconds)
    );

    expect((await uploadAndProcess(content)).loudnessLufs).toBeCloseTo(-23, 0);
  });

  test('gives a video a poster and an MP4 streaming copy', async () => {
    const file = await uploadAndProcess(readFileSync(encodeMedia('testsrc=s=161x91:r=5', 'mov')));

    expect((await fetchMedia(file.previewPath)).type).toBe('image/jpeg');
    expect((await fetchMedia(file.streamPath)).type).toBe('video/mp4');
  });

  test('marks undecodable audio and serves it unchanged', async () => {
    const file = await uploadAndProcess(UNDECODABLE_AUDIO);

    expect(file).toMatchObject({ hasProcessingFailed: true, streamPath: file.downloadPath });
  });

  test('notifies the owner of undecodable audio once', async () => {
    const user = await server.createUser();
    const { id } = await uploadFile(user, { content: UNDECODABLE_AUDIO });
    await server.runQueuedJobs();

    await queueUnprocessedMedia(server.context);
    await server.runQueuedJobs();

    const { body } = await user.get('/notifications');
    expect(body.items).toMatchObject([{ linkPath: `/files/${id}` }]);
  });

  test('says on a review page that undecodable audio will not play', async () => {
    const reviewPath = await createReviewPath(UNDECODABLE_AUDIO);

    await server.runQueuedJobs();

    expect((await server.anonymous.get(reviewPath)).text).toContain('can’t be played');
  });

  test('marks a post of undecodable audio', async () => {
    const user = await server.createUser();
    const { id: fileId } = await uploadFile(user, { content: UNDECODABLE_AUDIO });
    await server.runQueuedJobs();

    const { body } = await user.post('/posts', { fileId });

    expect(body).toMatchObject({ hasProcessingFailed: true, streamPath: null });
  });

  test('says on a studio page that an undecodable soundtrack will not play', async () => {
    const user = await server.createUser();
    const { id: fileId } = await uploadFile(user, { content: UNDECODABLE_AUDIO });
    const blocks = [{ id: 's1', type: 'soundtrack', fileId }];
    await user.put(`/studios/${user.id}/draft`, { blocks, baseVersion: 0 });
    await user.post(`/studios/${user.id}/publish`, { version: 1 });

    await server.runQueuedJobs();

    expect((await server.anonymous.get(`/@${user.handle}`)).text).toContain('can’t be played');
  });

  test('catches up on audio that was uploaded without FFmpeg', async () => {
    const availabilitySpy = disableFfmpeg();
    const reviewPath = await createReviewPath(synthesizeAudio());
    await server.runQueuedJobs();
    availabilitySpy.mockRestore();

    await queueUnprocessedMedia(server.context);
    await server.runQueuedJobs();

    expect((await fetchMedia(`${reviewPath}/stream`)).type).toBe('audio/mp4');
  });

  test('streams through a review link only once there is a copy', async () => {
    const streamPath = `${await createReviewPath(synthesizeAudio())}/stream`;

    const earlyResponse = await server.anonymous.get(streamPath);
    await server.runQueuedJobs();

    expect([earlyResponse.status, (await fetchMedia(streamPath)).type]).toEqual([404, 'audio/mp4']);
  });

  test('says on a review page that there is no copy yet', async () => {
    const { text } = await server.anonymous.get(await createReviewPath(synthesizeAudio()));

    expect(text).toContain('isn’t ready to play yet');
  });

  test('refuses a playlist that names another file', async () => {
    const playlistPath = createTemporaryPath('txt');
    writeFileSync(
      playlistPath,
      `ffconcat version 1.0\nfile ${path.basename(encodeMedia('sine', 'wav'))}\n`
    );

    await expect(server.context.mediaProcessor.analyzeAudio(playlistPath)).rejects.toThrow(
      MediaProcessingError
    );
  });

  test('ends a process at its timeout', async () => {
    const processor = createFfmpegProcessor(server.context.logger, { timeoutMs: 1 });

    await expect(processor.analyzeAudio(encodeMedia('sine', 'wav'))).rejects.toThrow(
      'signal=SIGKILL'
    );
  });
});

describe('without FFmpeg', () => {
  test('warns once', async () => {
    const logger = { warn: vi.fn() };
    const processor = createFfmpegProcessor(logger, {
      environment: { PATH: createTemporaryPath('missing') },
    });

    expect([await processor.isAvailable(), await processor.isAvailable()]).toEqual([false, false]);
    expect(logger.warn).toHaveBeenCalledOnce();
  });

  test('streams the original through a review link', async () => {
    disableFfmpeg();

    const reviewPath = await createReviewPath(synthesizeAudio());

    expect((await fetchMedia(`${reviewPath}/stream`)).type).toBe('audio/wav');
  });

  test('reads the duration from the header and streams the original', async () => {
    disableFfmpeg();

    const file = await uploadAndProcess(synthesizeAudio({ durationSeconds: 1 }));

    expect(file).toMatchObject({
      durationMs: 1000,
      sampleRate: 48_000,
      streamPath: file.downloadPath,
    });
  });
});

test('does not blame the input when FFmpeg is interrupted', async () => {
  const programDirectory = createTemporaryPath('bin');
  mkdirSync(programDirectory, { recursive: true });
  writeFileSync(path.join(programDirectory, 'ffmpeg'), '#!/bin/sh\nexit 255\n', { mode: 0o755 });
  const processor = createFfmpegProcessor(server.context.logger, {
    environment: { PATH: programDirectory },
  });

  const error = await processor.analyzeAudio('input').catch((cause) => cause);

  expect(error).toEqual(new Error('ffmpeg ended with exitCode=255 signal=null'));
  expect(error).not.toBeInstanceOf(MediaProcessingError);
});

test('resizes a picture and removes its location', async () => {
  const content = await sharp({
    create: { width: 2000, height: 100, channels: 3, background: 'red' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { body } = await fetchMedia((await uploadAndProcess(content)).previewPath);

  const { width, exif } = await sharp(body).metadata();
  expect({ width, exif }).toEqual({ width: 1600, exif: undefined });
});
