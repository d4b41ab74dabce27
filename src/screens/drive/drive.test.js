import { screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { launchApp } from '../../../test/support/devices';
import { fakeAudio } from '../../../test/support/fakeExpoAudio';
import { uploadFile } from '../../../test/support/files';
import { pressButton, pressControl, typeText } from '../../../test/support/interactions';
import { createUser } from '../../../test/support/serverApi';

const DRIVE_PATH = '/make?segment=drive';
let user;

beforeEach(async () => {
  user = await createUser();
});

const uploadText = (name) => uploadFile(user, { name, kind: 'draft', content: 'La la la' });

function waitForItems(path, expectedItems) {
  return waitFor(async () => expect((await user.get(path)).items).toMatchObject(expectedItems));
}

async function pickFiles({ services }, pickedFiles) {
  pickedFiles.forEach((file) =>
    services.deviceFileStore.addPickedFile({ content: 'Bytes', ...file })
  );
  await pressButton('Add to Drive');
  await pressButton('Upload from Files');
  await screen.findByText(pickedFiles[0].name);
}

describe('Drive', () => {
  test('uploads several picked files into the open folder', async () => {
    const folder = await user.post('/folders', { name: 'Demos' });
    const device = await launchApp(user, `/folders/${folder.id}`);

    await pickFiles(device, [
      { name: 'Première prise.m4a', mimeType: 'audio/mp4' },
      { name: 'Roof.mov', mimeType: 'video/quicktime' },
    ]);

    await waitForItems(`/files?folderId=${folder.id}&sort=name`, [
      { name: 'Première prise.m4a', kind: 'stem' },
      { name: 'Roof.mov', kind: 'roll' },
    ]);
  });

  test('puts an upload at the top level when its folder was deleted meanwhile', async () => {
    const folder = await user.post('/folders', { name: 'Demos' });
    const device = await launchApp(user, `/folders/${folder.id}`);
    await screen.findByText('Demos');
    await device.setIsOnline(false);
    await pickFiles(device, [{ name: 'Notes.txt' }]);
    await user.delete(`/folders/${folder.id}`);

    await device.setIsOnline(true);

    await waitForItems('/files', [{ name: 'Notes.txt', folderId: null }]);
  });

  test('sends nothing of a cancelled upload', async () => {
    const device = await launchApp(user, DRIVE_PATH);
    await device.setIsOnline(false);
    await pickFiles(device, [{ name: 'Wrong.txt' }, { name: 'Right.txt' }]);

    await pressButton('Cancel upload of Wrong.txt');
    await pressButton('Cancel upload');
    await device.setIsOnline(true);

    await waitForItems('/files', [{ name: 'Right.txt' }]);
  });

  test('keeps the extension when renaming', async () => {
    await uploadText('Notes.txt');
    await launchApp(user, DRIVE_PATH);

    await pressButton('Options for Notes.txt');
    await pressButton('Rename');
    await typeText('Name', 'Lyrics');
    await pressButton('Save');

    await waitForItems('/files', [{ name: 'Lyrics.txt' }]);
  });

  test('moves the selected files into a folder', async () => {
    const [folder] = await Promise.all([
      user.post('/folders', { name: 'Demos' }),
      uploadText('A.txt'),
      uploadText('B.txt'),
    ]);
    await launchApp(user, DRIVE_PATH);

    await pressButton('Select');
    await pressControl('checkbox', 'A.txt');
    await pressControl('checkbox', 'B.txt');
    await pressButton('Move selected');
    await pressButton('Demos');
    await pressButton('Move to Demos');

    await waitForItems('/files', [{ folderId: folder.id }, { folderId: folder.id }]);
  });

  test('deletes the selected files and folders after asking', async () => {
    await Promise.all([user.post('/folders', { name: 'Demos' }), uploadText('A.txt')]);
    await launchApp(user, DRIVE_PATH);

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Delete selected');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your Drive is empty')).toBeVisible();
  });

  test('adds a version from the screen of a file', async () => {
    const file = await uploadText('Notes.txt');
    const { services } = await launchApp(user, `/files/${file.id}`);
    services.deviceFileStore.addPickedFile({ name: 'Edited.txt', content: 'La la' });

    await pressButton('Add a version');
    await pressButton('Upload from Files');

    expect(await screen.findByRole('tab', { name: 'v2 · latest' })).toBeSelected();
  });

  test('hands a file to another app under its name', async () => {
    const file = await uploadText('Notes.txt');
    const { services } = await launchApp(user, `/files/${file.id}`);

    await pressButton('Open in another app');

    await waitFor(() =>
      expect(services.deviceFileStore.sharedFiles).toEqual([
        { name: 'Notes.txt', bytes: Buffer.from('La la la') },
      ])
    );
  });

  test('plays a pending video from the device', async () => {
    const device = await launchApp(user, DRIVE_PATH);
    await device.setIsOnline(false);
    await pickFiles(device, [{ name: 'Roof.mov', mimeType: 'video/quicktime' }]);

    await pressButton(/^Roof\.mov/);
    await pressButton('Play Roof.mov');

    expect(useVideoPlayer).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\.mov$/),
      expect.any(Function)
    );
  });
});

describe('player', () => {
  async function playUntil(currentTime) {
    await pressButton('Play Demo');
    await waitFor(() => expect(fakeAudio.players.at(-1).playing).toBe(true));
    fakeAudio.players.at(-1).emitStatus({ currentTime });
  }

  test('switches versions at the same position and releases the previous player', async () => {
    const first = await uploadFile(user);
    await uploadFile(user, { fileId: first.id });
    await launchApp(user, `/files/${first.id}`);
    await playUntil(0.5);

    await pressControl('tab', 'v1');

    await waitFor(() =>
      expect(fakeAudio.players).toMatchObject([
        { isReleased: true },
        { uri: expect.stringContaining(first.versionId), currentTime: 0.5, playing: true },
      ])
    );
  });

  test('sends a comment written offline with its time', async () => {
    const file = await uploadFile(user);
    const device = await launchApp(user, `/files/${file.id}`);
    await playUntil(72);
    await screen.findByPlaceholderText('Comment at 1:12');
    await device.setIsOnline(false);

    await typeText('Comment', 'More bass');
    await pressButton('Send');
    await screen.findByText('You · not sent yet');
    await device.setIsOnline(true);

    await waitForItems(`/files/${file.id}/comments`, [{ text: 'More bass', timeMs: 72_000 }]);
  });

  test('plays a kept file after an offline relaunch', async () => {
    const file = await uploadFile(user);
    const device = await launchApp(user, DRIVE_PATH);
    await pressButton('Options for Demo.wav');
    await pressButton('Keep offline');
    await screen.findByText(/On this phone/);
    await device.quitApp();
    await device.setIsOnline(false);
    await device.launchApp(`/files/${file.id}`);

    await playUntil(0);

    expect(fakeAudio.players[0].uri).toMatch(/^file:/);
  });

  test('reports a playback failure', async () => {
    await launchApp(user, `/files/${(await uploadFile(user)).id}`);
    await playUntil(0);

    fakeAudio.players[0].emitStatus({ error: 'Source error' });

    expect(await screen.findByText(/Couldn’t play that/)).toBeVisible();
  });
});
