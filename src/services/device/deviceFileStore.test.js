import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileStore } from './deviceFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'Lyrics.md');
  file.create({ intermediates: true });
  return file;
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

test('shareFile keeps its copy for the receiving app', async () => {
  await deviceFileStore.shareFile({ name: 'Lyrics.md', bytes: Uint8Array.of(1) });

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(sharedUri).exists).toBe(true);
});
