import { screen, waitFor } from '@testing-library/react-native';
import { synthesizeAudio } from '../../../server/dev/synthesizeAudio';
import { createDevice, launchApp } from '../../../test/support/devices';
import { fakeAudio } from '../../../test/support/fakeExpoAudio';
import { fakeFileSystem } from '../../../test/support/fakeFileSystem';
import { uploadFile } from '../../../test/support/files';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { createMix } from '../../../test/support/mixes';
import { createUser } from '../../../test/support/serverApi';
import { createSession } from '../../../test/support/sessions';
import { convertToFrames } from '../../../test/support/signals';
import {
  openNewMix,
  openSessionMixAsMember,
  expectSavedContent,
  saveTrackChanges,
  dragSlider,
  playAndMeasure,
  startOverdub,
  relaunchOffline,
  moveOneBeatLater,
} from '../../../test/support/workstation';

describe('editing', () => {
  test('a mix that is started from a session takes one of its files', async () => {
    const user = await createUser();
    const session = await createSession(user);
    await uploadFile(user, { name: 'Guide.wav', sessionId: session.id });
    await launchApp(user, session.path);

    for (const label of ['Workstation', 'New mix', 'Create mix', 'Add track']) {
      await pressButton(label);
    }
    await pressControl('checkbox', 'Guide.wav');
    await pressButton('Add 1 track');

    const expected = [{ name: 'Vocals', sessionId: session.id, frameCount: convertToFrames(1) }];
    await waitFor(async () => expect((await user.get('/mixes')).items).toMatchObject(expected));
  });

  test('adds a track for each of several uploaded stems', async () => {
    const opened = await openNewMix({ filesByTrackName: {} });
    for (const name of ['Bass.wav', 'Drums.wav']) {
      const pickedFile = { name, mimeType: 'audio/wav', content: synthesizeAudio() };
      opened.device.services.deviceFileStore.addPickedFile(pickedFile);
    }

    await pressButton('Add track');
    await pressButton('Upload');

    await expectSavedContent(opened, { tracks: [{ name: 'Bass' }, { name: 'Drums' }] });
  });

  test('a plugin that is off is edited and saved, and stays off', async () => {
    const opened = await openNewMix();
    await pressButton('Piano controls');
    await pressControl('tab', 'Plugins');
    await pressControl('tab', 'Reverb');

    await pressControl('radio', 'Hall');
    await dragSlider('Mix', 55);

    const reverb = { isEnabled: false, mixPercent: 55, decaySeconds: 3.2 };
    await expectSavedContent(opened, { tracks: [{ plugins: { reverb } }] });
  });

  test('one drag of a fader is undone and redone as a whole', async () => {
    await openNewMix();
    await dragSlider('Master volume', -2, -4, -6);

    await pressButton('Undo');
    expect(screen.getByText('0 dB')).toBeOnTheScreen();
    await pressButton('Redo');
    expect(screen.getByText('−6 dB')).toBeOnTheScreen();
  });

  test('splits a clip at the playhead', async () => {
    const opened = await openNewMix();
    await moveOneBeatLater();

    await pressButton('Piano clip at 0:00.0');
    await pressButton('Split at playhead');

    const clips = [{ frameCount: 24_000 }, { startFrame: 24_000, offsetFrame: 24_000 }];
    await expectSavedContent(opened, { tracks: [{ clips }] });
  });

  test('deletes a mix from the list in Make', async () => {
    const user = await createUser();
    await createMix(user);
    await launchApp(user, '/make?segment=mixes');

    await pressButton('Delete Demo');
    await pressButton('Delete mix');

    await waitFor(async () => expect((await user.get('/mixes')).items).toEqual([]));
  });
});

describe('sources', () => {
  test('a file that cannot be decoded marks its track while the rest play', async () => {
    const { device } = await openNewMix({
      filesByTrackName: { Broken: { content: 'not audio' }, Piano: {} },
    });

    expect(screen.getByText('Couldn’t read this audio.')).toBeOnTheScreen();
    expect(await playAndMeasure(device)).toBeGreaterThan(0.1);
  });

  test('plays offline after the system has purged the decoded audio', async () => {
    const opened = await openNewMix();
    opened.device.services.scratchFiles.deleteDirectory('accounts');

    await relaunchOffline(opened);

    expect(await playAndMeasure(opened.device)).toBeGreaterThan(0.1);
  });

  test('adds a kept file as a track while offline', async () => {
    const opened = await openNewMix({ filesByTrackName: {} });
    await uploadFile(opened.user, { name: 'Guide.wav' });
    await opened.device.quitApp();
    await opened.device.launchApp('/make?segment=drive');
    await pressButton('Options for Guide.wav');
    await pressButton('Keep offline');
    await screen.findByText(/On this phone/);
    await relaunchOffline(opened);

    await pressButton('Add track');
    await pressControl('checkbox', 'Guide.wav');
    await pressButton('Add 1 track');

    expect(await screen.findByRole('button', { name: 'Guide controls' })).toBeVisible();
  });

  test('erases its copy of a file that was deleted', async () => {
    const { user, mix, device } = await openNewMix();
    await device.quitApp();
    await user.delete(`/files/${mix.content.tracks[0].clips[0].fileId}`);

    await device.launchApp(mix.path);

    await screen.findByText('Deleted, or not uploaded yet.');
    expect(device.services.scratchFiles.listPaths()).toEqual([]);
  });

  test('signing out erases the audio of every mix', async () => {
    const { user, device } = await openNewMix();
    await device.quitApp();
    await device.launchApp('/account');

    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Stay signed in' });
    await pressButton('Sign out');

    await waitFor(async () =>
      expect(await device.services.tokenStore.readCredentials()).toBeNull()
    );
    expect(device.services.scratchFiles.listPaths()).toEqual([]);
    expect([...fakeFileSystem.bytesByUri.keys()].join()).not.toContain(user.id);
  });

  test('explains itself where the native audio module is missing', async () => {
    const user = await createUser();
    const device = createDevice(user, { audioContextFactory: { isAvailable: () => false } });

    await device.launchApp((await createMix(user)).path);

    expect(await screen.findByText('Mixing needs the full app')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('an offline edit survives a relaunch and merges with another person’s', async () => {
    const opened = await openSessionMixAsMember();
    await opened.device.setIsOnline(false);
    await pressControl('switch', 'Mute Piano');
    await relaunchOffline(opened);
    await saveTrackChanges(opened.owner, opened.mix, { name: 'Rhodes' });

    await opened.device.setIsOnline(true);

    expect(await screen.findByRole('switch', { name: 'Mute Rhodes' })).toBeChecked();
    await expectSavedContent(opened, { tracks: [{ name: 'Rhodes', isMuted: true }] });
  });

  test('an edit after a lost response causes no conflict with itself', async () => {
    const opened = await openNewMix();
    const { user, mix, device } = opened;
    const removeStub = device.network.stubRoute(`PUT ${mix.path}`, async (request) => {
      await fetch(request);
      return new Response('Gateway timeout', { status: 504 });
    });
    await dragSlider('Master volume', -3);
    await expectSavedContent(opened, { master: { volumeDb: -3 } });

    await dragSlider('Master volume', -9);
    removeStub();

    await expectSavedContent(opened, { master: { volumeDb: -9 } });
    expect((await user.get('/mixes')).items).toHaveLength(1);
  });

  test('says so when a save overrides another person’s edit', async () => {
    const { owner, mix, device } = await openSessionMixAsMember();
    await device.setIsOnline(false);
    await pressButton('Piano controls');
    await dragSlider('Volume', -9);
    await saveTrackChanges(owner, mix, { volumeDb: -3 });

    await device.setIsOnline(true);

    expect(await screen.findByText(/That version is kept in Mixes/)).toBeOnTheScreen();
  });

  test('keeps offline edits as a private mix when access has ended', async () => {
    const { owner, user, session, device } = await openSessionMixAsMember();
    await device.setIsOnline(false);
    await pressControl('switch', 'Solo Piano');
    await owner.patch(`${session.path}/members/${user.id}`, { canSeeFiles: false });

    await device.setIsOnline(true);

    await screen.findByText('Not allowed');
    const expected = [{ name: 'Demo', sessionId: null }];
    await waitFor(async () => expect((await user.get('/mixes')).items).toMatchObject(expected));
  });
});

describe('overdub', () => {
  test('places the take at the playhead, without its count-in and latency', async () => {
    const opened = await openNewMix();
    await moveOneBeatLater();
    await pressButton('Tempo and settings');
    await dragSlider('Latency', 150);
    await pressButton('Close');

    await startOverdub(5000);
    await pressButton('Stop recording');

    // The scheduler's 0.1 s start delay, one bar at 120 BPM, and the latency.
    const offsetFrame = convertToFrames(0.1 + 2 + 0.15);
    const clip = {
      startFrame: convertToFrames(0.5),
      offsetFrame,
      frameCount: convertToFrames(5) - offsetFrame,
    };
    await expectSavedContent(opened, { tracks: [{}, { name: 'Take 1', clips: [clip] }] });
  });

  test('a take that was recorded offline plays before its upload', async () => {
    const { device } = await openNewMix({ filesByTrackName: {} });
    await device.setIsOnline(false);

    await startOverdub(4000);
    await pressButton('Stop recording');

    await screen.findByRole('button', { name: 'Take 1 controls' });
    expect(await playAndMeasure(device)).toBeGreaterThan(0.05);
  });

  test('a call ends the playback and keeps the take in the mix', async () => {
    await openNewMix();
    await startOverdub(4000);

    fakeAudio.recorder.isRecording = false;

    await screen.findByRole('button', { name: 'Take 1 controls' });
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('saves a WAV of the mix to the drive', async () => {
    const { user } = await openNewMix();

    await pressButton('Export');
    await pressButton('Save to Drive');

    const expected = [{ name: 'Demo.wav', durationMs: 1000, sampleRate: 48_000, bitDepth: 16 }];
    await waitFor(async () =>
      expect((await user.get('/files?query=Demo')).items).toMatchObject(expected)
    );
  });

  test('adds a version to the drive file that has the name of the mix', async () => {
    const { user } = await openNewMix();
    const file = await uploadFile(user, { name: 'Demo.wav' });
    await pressButton('Export');

    await pressControl('switch', 'Save as version 2');
    await pressButton('Save to Drive');

    await waitFor(async () =>
      expect((await user.get(`/files/${file.id}/details`)).version).toBe(2)
    );
  });

  test('shares the stems as a zip', async () => {
    const { device } = await openNewMix();

    await pressButton('Export');
    await pressControl('tab', 'Stems');
    await pressButton('Share');

    const { sharedFiles } = device.services.deviceFileStore;
    await waitFor(() => expect(sharedFiles.map(({ name }) => name)).toEqual(['Demo stems.zip']));
  });
});
