import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../../../test/support/devices';
import { fakeAudio } from '../../../test/support/fakeExpoAudio';
import { fakeFileSystem } from '../../../test/support/fakeFileSystem';
import { setUsedStorage, uploadFile } from '../../../test/support/files';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { recordTake, startTake } from '../../../test/support/recording';
import { createUser } from '../../../test/support/serverApi';

const QUOTA_BYTES = 500 * 1024 ** 2;
const ONE_SECOND_TAKE_BYTES = 16_044;
let user;
let device;

beforeEach(async () => {
  fakeAudio.isMicrophoneGranted = true;
  user = await createUser();
  device = await launchApp(user, '/make');
  await screen.findByText('No takes yet');
});

function waitForStoredTake() {
  return waitFor(async () => {
    const { items } = await user.get('/files?kind=take');
    expect(items).toHaveLength(1);
    return items[0];
  });
}

async function recordOffline() {
  await device.setIsOnline(false);
  await recordTake(1000);
  await screen.findByText('pending upload');
}

test('uploads a take while a video is still being sent', async () => {
  const { deviceFileStore } = device.services;
  const stalledUpload = jest
    .spyOn(deviceFileStore, 'uploadFile')
    .mockReturnValueOnce(new Promise(() => {}));
  deviceFileStore.addPickedFile({
    name: 'Roll.mov',
    mimeType: 'video/quicktime',
    content: 'video',
  });
  await pressButton('Add to Drive');
  await pressButton('Upload from Files');
  await waitFor(() => expect(stalledUpload).toHaveBeenCalled());
  await pressControl('tab', 'Record');

  await recordTake(1000);

  expect(await waitForStoredTake()).toMatchObject({ name: 'Take 1.wav' });
});

test('uploads a take with its markers on stop', async () => {
  await startTake(1000);
  await screen.findByText('0:01.0');

  await pressButton('Add marker');
  await pressButton('Stop recording');

  expect(await waitForStoredTake()).toMatchObject({
    name: 'Take 1.wav',
    durationMs: 1000,
    markersMs: [1000],
  });
});

test('numbers a take after the pending ones', async () => {
  await recordOffline();

  await recordTake(1000);

  expect(await screen.findByText('Take 2')).toBeVisible();
});

test('plays a pending take from the device through the speaker', async () => {
  await recordOffline();

  await pressButton('Play Take 1');

  await waitFor(() =>
    expect(fakeAudio.players).toMatchObject([{ uri: fakeAudio.recorder.uri, playing: true }])
  );
  expect(fakeAudio.mode).toMatchObject({
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('uploads a pending take after the cache is purged and the container moves', async () => {
  await recordOffline();
  await device.quitApp();
  fakeFileSystem.moveContainer();
  await device.setIsOnline(true);

  await device.launchApp('/make');

  expect((await waitForStoredTake()).sizeBytes).toBe(ONE_SECOND_TAKE_BYTES);
});

test('keeps a take through a 401 and uploads it after the next sign-in', async () => {
  const removeStub = device.network.stubProblem('POST /files', {
    status: 401,
    code: 'unauthorized',
  });
  await recordTake(1000);
  await screen.findByLabelText('Email');
  await device.quitApp();
  removeStub();

  await device.services.tokenStore.writeCredentials(user.credentials);
  await device.launchApp('/make');

  expect((await waitForStoredTake()).name).toBe('Take 1.wav');
});

test('keeps a take that a captive portal answered with 200', async () => {
  const removeStub = device.network.stubRoute('POST /files', () => {
    removeStub();
    return new Response('<h1>Hotel Wi-Fi</h1>');
  });

  await recordTake(1000);

  expect((await waitForStoredTake()).name).toBe('Take 1.wav');
});

test('completes a take whose response was lost after it filled the drive', async () => {
  await setUsedStorage(user, QUOTA_BYTES - ONE_SECOND_TAKE_BYTES);
  device.network.stubRoute('POST /files', async (request) => {
    await fetch(request);
    throw new TypeError('The response was lost');
  });

  await recordTake(1000);

  await waitFor(() => expect(fakeFileSystem.bytesByUri.has(fakeAudio.recorder.uri)).toBe(false));
  expect((await waitForStoredTake()).versionCount).toBe(1);
});

test('holds a take while the drive is full and sends it when there is room', async () => {
  const file = await uploadFile(user, { content: Buffer.alloc(ONE_SECOND_TAKE_BYTES) });
  await setUsedStorage(user, QUOTA_BYTES);
  await recordTake(1000);
  await screen.findByRole('button', { name: 'Drive full – buy space' });
  expect(device.network.requestLog).not.toContain('POST /files');

  await user.delete(`/files/${file.id}`);

  expect((await waitForStoredTake()).name).toBe('Take 1.wav');
});

test('recovers a take that a crash cut short, with a repaired header', async () => {
  await startTake(1000);
  await device.quitApp();

  await device.launchApp('/make');

  const response = await fetch(device.services.apiUrl + (await waitForStoredTake()).downloadPath);
  const dataChunkSize = Buffer.from(await response.arrayBuffer()).readUInt32LE(40);
  expect(dataChunkSize).toBe(16_000);
});

test('saves an interrupted take and says so', async () => {
  await startTake(1000);

  fakeAudio.recorder.pause();

  expect(await screen.findByText('Interrupted · Take 1 is saved')).toBeVisible();
  expect((await waitForStoredTake()).durationMs).toBe(1000);
});

test('warns while the system silences the microphone', async () => {
  await startTake(1000);

  fakeAudio.recorder.metering = -160;
  fakeAudio.recorder.captureAudio(3000);

  expect(await screen.findByText(/^No sound is coming in/)).toBeVisible();
});

test('continues the same take after a pause', async () => {
  await startTake(1000);
  await pressButton('Pause recording');

  await pressButton('Resume recording');
  fakeAudio.recorder.captureAudio(1000);
  await pressButton('Stop recording');

  expect((await waitForStoredTake()).durationMs).toBe(2000);
});

test('records in a mode that continues with the screen locked', async () => {
  await startTake(1000);

  expect(fakeAudio.mode.allowsBackgroundRecording).toBe(true);
});

test('stops a take from another screen', async () => {
  await startTake(1000);
  await pressControl('tab', 'Drive');

  await pressButton('Stop and save');

  expect(await screen.findByRole('button', { name: 'Options for Take 1.wav' })).toBeVisible();
});

test('reports an empty recording and keeps no take', async () => {
  await recordTake(0);

  expect(await screen.findByText(/Nothing was recorded/)).toBeVisible();
  expect(screen.getByText('No takes yet')).toBeVisible();
});

test('disables recording and links to Settings when the microphone is denied', async () => {
  fakeAudio.isMicrophoneGranted = false;
  await pressButton('Record a take');

  await pressButton('Open Settings');

  expect(screen.getByRole('button', { name: 'Record a take' })).toBeDisabled();
  expect(Linking.openSettings).toHaveBeenCalled();
});
