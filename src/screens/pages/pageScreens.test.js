import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { createDevice, launchApp } from '../../../test/support/devices';
import { uploadFile } from '../../../test/support/files';
import { pressButton, pressControl, typeText } from '../../../test/support/interactions';
import {
  createPage,
  createTextBlocks,
  readBlocks,
  readStoredText,
  savePage,
  sharePage,
} from '../../../test/support/pages';
import { captureAudio } from '../../../test/support/recording';
import { createUser } from '../../../test/support/serverApi';
import NativeRichTextInput from '../../services/device/NativeRichTextInput';

const VERSE = createTextBlocks({ a: 'Salt air' });
const BOARD = {
  id: 'board',
  type: 'kanban',
  columns: ['Doing', 'Done'].map((title) => ({ id: title, title })),
  cards: [{ id: 'k', column: 'Doing', title: 'Master' }],
};

async function openOwnPage(blocks, { path = '', serviceOverrides } = {}) {
  const user = await createUser();
  const pageId = await createPage(user, { blocks });
  const device = createDevice(user, serviceOverrides);
  await device.launchApp(`/pages/${pageId}${path}`);
  await screen.findByText('Saved');
  const waitForBlocks = (expected) =>
    waitFor(async () => expect(await readBlocks(user, pageId)).toMatchObject(expected));
  return { user, pageId, device, waitForBlocks };
}

async function createSharedPage(permission, blocks = VERSE) {
  const [owner, user] = [await createUser(), await createUser({ displayName: 'Lea Marin' })];
  const pageId = await createPage(owner, { blocks });
  await sharePage(owner, pageId, { user, permission });
  return { owner, user, pageId };
}

describe('while the stored pages are being read', () => {
  /** Launches with an unsent edit on the device. Page reads wait for the returned `finishReading`. */
  async function relaunchWithSlowStorage() {
    const fixture = await openOwnPage(VERSE);
    const { device } = fixture;
    await device.setIsOnline(false);
    await typeText('Text', 'Unsent');
    await screen.findByText('Offline – saved on device');
    await device.quitApp();

    const { keyValueStore } = device.services;
    const { getItem } = keyValueStore;
    let finishReading;
    const readPromise = new Promise((resolve) => {
      finishReading = resolve;
    });
    keyValueStore.getItem = (key) =>
      key.includes(':page:') ? readPromise.then(() => getItem(key)) : getItem(key);
    await device.setIsOnline(true);
    await device.launchApp();
    return { ...fixture, finishReading };
  }

  test('Home shows', async () => {
    await relaunchWithSlowStorage();

    expect(await screen.findByText('0 of 500 MB')).toBeVisible();
  });

  test('the server’s copy does not replace an unsent edit', async () => {
    const { finishReading, waitForBlocks } = await relaunchWithSlowStorage();
    await screen.findByText('0 of 500 MB');

    finishReading();

    await waitForBlocks([{ text: 'Unsent' }]);
  });
});

test('erases the stored versions of a deleted page', async () => {
  const { owner, user, pageId } = await createSharedPage('view');
  const device = await launchApp(user, `/pages/${pageId}/history/1`);
  await screen.findByText('Salt air');

  await owner.delete(`/pages/${pageId}`);

  await waitFor(async () => expect(await readStoredText(device)).not.toContain('Salt air'));
});

describe('the pages list', () => {
  test('clears the updated mark once the page has been opened', async () => {
    const { user } = await createSharedPage('view');
    await launchApp(user, '/draft');
    await screen.findByText('Updated');

    await pressButton(/^Ferry/);

    await waitFor(async () =>
      expect((await user.get('/pages')).items).toMatchObject([{ isUpdated: false }])
    );
  });

  test('drops a new page that was left untouched', async () => {
    await launchApp(await createUser(), '/draft');
    await pressButton('New page');
    await pressButton('Lyrics');
    await screen.findByText('Saved');

    await pressButton('Back');

    expect(await screen.findByText('Start with a line')).toBeOnTheScreen();
  });

  test('names an untitled page after its first line', async () => {
    await launchApp(await createUser(), '/draft');
    await pressButton('New page');
    await pressButton('Lyrics');
    await typeText('Text', 'Salt air\nand rope');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Actions for Salt air' })).toBeOnTheScreen();
  });

  test('drops a shared page that the user leaves', async () => {
    await launchApp((await createSharedPage('view')).user, '/draft');

    await pressButton('Actions for Ferry');
    await pressButton('Leave');
    await pressButton('Leave page');

    expect(await screen.findByText('Start with a line')).toBeOnTheScreen();
  });

  test('names who a hidden page is shared with', async () => {
    const { owner } = await createSharedPage('view');
    await launchApp(owner, '/draft');

    await pressButton('Actions for Ferry');
    await pressButton('Hide');

    expect(await screen.findByText('Hidden · shared with Lea')).toBeVisible();
  });

  test('exports pages with one title as two files of a zip', async () => {
    const user = await createUser();
    await Promise.all([1, 2].map(() => createPage(user, { title: 'Паром' })));
    const { sharedFiles } = (await launchApp(user, '/draft')).services.deviceFileStore;

    await pressButton('Import');
    await pressButton('Export all pages');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const zip = await JSZip.loadAsync(sharedFiles[0].bytes);
    expect(Object.keys(zip.files)).toEqual(['Паром.md', 'Паром 2.md']);
  });
});

describe('the editor', () => {
  const MANY_BLOCKS = createTextBlocks(Array.from({ length: 2000 }, (_, index) => `Line ${index}`));

  test('mounts only a part of 2,000 blocks', async () => {
    await openOwnPage(MANY_BLOCKS);

    expect((await screen.findAllByLabelText('Text')).length).toBeLessThan(40);
  });

  test('renders one of 2,000 blocks for a keystroke', async () => {
    const RichTextInput = jest.fn((props) => <NativeRichTextInput {...props} />);
    await openOwnPage(MANY_BLOCKS, { serviceOverrides: { RichTextInput } });
    await typeText('Text', 'Typed');
    RichTextInput.mockClear();

    await typeText('Text', 'Typed!');

    expect(RichTextInput.mock.calls.map(([props]) => props.text)).toEqual(['Typed!']);
  });

  test('shows an edit from another device in the open page', async () => {
    const { user, pageId } = await openOwnPage(VERSE);

    await savePage(user, pageId, { baseVersion: 1, blocks: createTextBlocks({ a: 'Sea air' }) });

    expect(await screen.findByText('Sea air')).toBeVisible();
  });

  test('offers the other copy after a conflict, and restores it', async () => {
    const { user, pageId, device, waitForBlocks } = await openOwnPage(VERSE);
    await device.setIsOnline(false);
    await typeText('Text', 'Mine');
    await savePage(user, pageId, { baseVersion: 1, blocks: createTextBlocks({ a: 'Theirs' }) });
    await device.setIsOnline(true);

    await pressButton('See the other copy');
    await pressButton('Restore this version');

    await waitForBlocks([{ text: 'Theirs' }]);
  });

  test('moves a block with the accessibility action', async () => {
    const { waitForBlocks } = await openOwnPage(createTextBlocks({ a: 'One', b: 'Two' }));
    const [input] = await screen.findAllByLabelText('Text');

    await fireEventAsync(input, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

    await waitForBlocks([{ id: 'b' }, { id: 'a' }]);
  });

  test('withdraws a toast’s Undo when another edit follows', async () => {
    await openOwnPage([BOARD, ...VERSE], { path: '?cardId=k' });
    await pressButton('Delete card');
    await screen.findByText('Card deleted');

    await typeText('Text', 'Sea air');

    expect(screen.queryByText('Card deleted')).toBeNull();
  });

  test('opens the comments from a comment’s notification', async () => {
    const { owner, user, pageId } = await createSharedPage('comment');
    await user.post(`/pages/${pageId}/comments`, { body: 'Too simple?' });
    await launchApp(owner, '/notifications');

    await pressButton(/commented on/);

    expect(await screen.findByText('Too simple?')).toBeOnTheScreen();
  });

  test('applies a saved look, with its word spacing', async () => {
    const { user } = await openOwnPage(VERSE);
    const fontLook = { font: 'lora', weight: 'bold', size: 24, wordSpacing: 6 };
    await user.post('/font-looks', { name: 'Stage', fontLook });

    await pressButton('Font');
    await pressButton('Use Stage');

    const input = screen.getByLabelText('Text');
    expect(input).toHaveStyle({ fontFamily: 'Lora_700Bold', fontSize: 24 });
    expect(input.findByProps({ children: ' ' }).props.style).toEqual({ letterSpacing: 6 });
  });

  test('adds a drive file as an audio block', async () => {
    const { user, waitForBlocks } = await openOwnPage([]);
    const file = await uploadFile(user);

    await pressButton('Add a block');
    await pressButton('Audio');
    await pressButton(file.name);

    await waitForBlocks([{ type: 'audio', fileId: file.id }]);
  });

  test('records a take into the page, which a reader can then play', async () => {
    const { owner, user, pageId } = await createSharedPage('view');
    await launchApp(owner, `/pages/${pageId}`);

    await pressButton('Record in this page');
    await captureAudio(1000);
    await pressButton('Stop recording');

    await waitFor(async () => {
      const { fileId } = (await readBlocks(user, pageId)).at(-1);
      expect(await user.get(`/files/${fileId}`)).toMatch(/^RIFF/);
    });
  });

  test('edits the card that a link opens', async () => {
    const { user, waitForBlocks } = await openOwnPage([BOARD], { path: '?cardId=k' });

    await pressControl('radio', 'Done');
    await pressControl('checkbox', user.displayName);

    await waitForBlocks([{ cards: [{ column: 'Done', assigneeIds: [user.id] }] }]);
  });

  test('lets a commenter comment on a card', async () => {
    const { owner, user, pageId } = await createSharedPage('comment', [BOARD]);
    await launchApp(user, `/pages/${pageId}?cardId=k`);

    await typeText('Add a comment', 'Friday?');
    await pressButton('Send');

    await screen.findByText('just now');
    const { items } = await owner.get(`/pages/${pageId}/comments`);
    expect(items).toMatchObject([{ cardId: 'k', body: 'Friday?', authorId: user.id }]);
  });

  test('gives a viewer no input', async () => {
    const { user, pageId } = await createSharedPage('view');

    await launchApp(user, `/pages/${pageId}`);

    await screen.findByText('Salt air');
    expect(screen.queryByLabelText('Text')).toBeNull();
  });
});
