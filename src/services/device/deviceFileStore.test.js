import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileStore } from './deviceFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function createCachedFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'Lyrics.md');
  file.create({ intermediates: true });
  return file;
}

async function shareLyrics() {
  await deviceFileStore.shareFile({ name: 'Lyrics.md', bytes: Uint8Array.of(1) });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test.each(['DocumentPicker', 'ImagePicker', 'Print', 'uploads', 'transfers'])(
  'deleteTemporaryFiles deletes the copies in %s',
  async (directoryName) => {
    const file = createCachedFile(directoryName);

    await deviceFileStore.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  }
);

test('deleteTemporaryFiles keeps the decoded audio of an account', async () => {
  const file = createCachedFile('accounts');

  await deviceFileStore.deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});

test('shareFile deletes its copy once the iOS share sheet has closed', async () => {
  expect((await shareLyrics()).exists).toBe(false);
});

test('shareFile keeps its copy for the receiving app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect((await shareLyrics()).exists).toBe(true);
});
