import { GIGABYTE } from '../../src/utils/byteSizes';
import { uploadFile } from '../../test/support/files';
import { createUser } from '../../test/support/serverApi';
import { LONG_TITLE } from '../support/longNames';
import {
  clickButton,
  clickButtons,
  openApp,
  openWebPage,
  stubRoute,
  test,
} from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  captureView,
  captureWebPage,
  signInDemoUser,
} from '../support/screenshots';

async function findPath(user, resource, name) {
  const { items } = await user.get(`/${resource}?query=${encodeURIComponent(name)}`);
  return `/${resource}/${items[0].id}`;
}

const findMixPath = (user) => findPath(user, 'files', 'Last Ferry mix.wav');
const findVersionsPath = async (user) => `${await findMixPath(user)}/versions`;

async function openReviewPage(page, owner, filePath) {
  const link = await owner.post(`${filePath}/review-links`, { allowsDownload: true });
  await openWebPage(page, new URL(link.url).pathname);
}

captureScreenStates('record', '/make');
captureScreenStates('drive', '/make?segment=drive');
captureScreenStates('drive-search', '/drive/search');
captureScreenStates('drive-shared', '/drive/shared');
captureScreenStates('storage', '/storage');
captureScreenStates('folder', (user) => findPath(user, 'folders', 'Last Ferry EP'));
captureScreenStates('file', findMixPath);
captureScreenStates('file-versions', findVersionsPath);
captureView('drive-kept-offline-empty', '/drive/offline');
captureSheetStates('file-review-links', findMixPath, { buttonNames: ['Review links'] });
captureSheetStates('drive-move', findMixPath, { buttonNames: ['File options', 'Move'] });

test('record sheets and pending take', async ({ page }) => {
  await page.route('**/files', (route) => route.abort());
  await openApp(page, await createUser(), '/make');
  await clickButton(page, 'Record a take');
  await clickButton(page, 'Add marker');
  await page
    .getByRole('timer')
    .getByText(/0:0[3-9]/)
    .waitFor();
  await captureScreen(page, 'record-active');
  await clickButton(page, 'Pause recording');
  await captureScreen(page, 'record-paused');
  await clickButton(page, 'Stop recording');
  await clickButton(page, 'Play Take 1');
  await captureScreen(page, 'record-pending');
  await page.getByRole('tab', { name: 'Drive' }).click();
  await captureScreen(page, 'drive-uploading');
  await clickButton(page, /^Cancel upload/);
  await captureScreen(page, 'drive-cancel-upload');
  await clickButtons(page, ['Keep', 'Open player']);
  await captureScreen(page, 'file-pending');
  await clickButton(page, 'File options');
  await captureScreen(page, 'file-pending-menu');
});

test('record without the microphone', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, await createUser(), '/make');
  await clickButton(page, 'Record a take');
  await page.getByText('The microphone is off').waitFor();
  await captureScreen(page, 'record-denied');
});

test('drive sheets', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/make?segment=drive');
  await clickButton(page, 'Add to Drive');
  await captureScreen(page, 'drive-add');
  await clickButton(page, 'Close');
  await clickButton(page, 'Options for Take 3.wav');
  await captureScreen(page, 'drive-file-menu');
  await clickButton(page, 'Keep offline');
  await page.getByText(/is available offline/).waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await clickButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Take 3.wav' }).click();
  await captureScreen(page, 'drive-selection');
  await clickButton(page, 'Move selected');
  await captureScreen(page, 'drive-move');
  await clickButton(page, 'Close');
  await clickButton(page, 'Delete selected');
  await captureScreen(page, 'drive-delete');
  await clickButton(page, 'Keep');
  await clickButton(page, 'On phone');
  await captureScreen(page, 'drive-kept-offline');
});

test('file sheets', async ({ page }) => {
  const mira = await signInDemoUser('mira');
  await openApp(page, mira, await findPath(mira, 'folders', 'Last Ferry EP'));
  await clickButton(page, /^Teaser/);
  await captureScreen(page, 'file-video');
  await clickButtons(page, ['Back', /^Last Ferry mix/, 'Jonas Weber at 0:09']);
  await captureScreen(page, 'file-playing');
  await clickButton(page, 'Review links');
  await captureScreen(page, 'file-review-links');
  await clickButton(page, 'Another link');
  await captureScreen(page, 'file-new-review-link');
  await clickButtons(page, ['Close', 'Back', /^Cover art/]);
  await captureScreen(page, 'file-picture');
});

test('drive long names and odd files', async ({ page }) => {
  const user = await createUser({ displayName: 'Maximiliane Oyelaran-Featherstonehaugh' });
  const content = 'RIFF0000WAVE and no chunks';
  const damagedFile = await uploadFile(user, { name: 'Bounce.wav', content });
  await uploadFile(user, { name: 'Rider.pdf', kind: 'other', content: 'Two microphones' });
  await user.post('/folders', { name: LONG_TITLE });
  const { id } = await uploadFile(user, { name: `${LONG_TITLE}.wav`, kind: 'take' });
  const comment = { text: `I like this better than “${LONG_TITLE}” from Tuesday.`, timeMs: 500 };
  await user.put(`/files/${id}/comments/${crypto.randomUUID()}`, comment);

  await openApp(page, user, '/make');
  await clickButton(page, `Play ${LONG_TITLE}`);
  await captureScreen(page, 'record-long');
  await page.getByRole('tab', { name: 'Drive' }).click();
  await captureScreen(page, 'drive-long');
  for (const [rowName, name] of [
    [/Empty$/, 'folder-empty'],
    [new RegExp(`^${LONG_TITLE}.wav`), 'file-long'],
    [/^Rider/, 'file-document'],
    [/^Bounce/, 'file-damaged'],
  ]) {
    await clickButton(page, rowName);
    await captureScreen(page, name);
    await clickButton(page, 'Back');
  }
  await openApp(page, user, await findMixPath(await signInDemoUser('mira')));
  await page.getByText('Not allowed').waitFor();
  await captureScreen(page, 'file-forbidden');
  await openReviewPage(page, user, `/files/${id}`);
  await captureWebPage(page, 'review-long');
  await openReviewPage(page, user, `/files/${damagedFile.id}`);
  await captureWebPage(page, 'review-damaged');
});

async function overrideStorage(page, fields) {
  const kinds = [{ kind: 'roll', sizeBytes: fields.storageUsedBytes, fileCount: 4 }];
  for (const path of ['/me', '/storage']) {
    await page.route(process.env.TEST_API_URL + path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields, kinds } });
    });
  }
}

test('full drive', async ({ page }) => {
  await overrideStorage(page, { storageUsedBytes: 500 * 1024 ** 2 });
  await openApp(page, await createUser(), '/make?segment=drive');
  await clickButton(page, 'Add to Drive');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Upload from Files');
  await (
    await fileChooser
  ).setFiles({ name: 'Rooftop.mov', mimeType: 'video/quicktime', buffer: Buffer.alloc(90_000) });
  await page.getByRole('button', { name: 'Drive full – buy space' }).waitFor();
  await captureScreen(page, 'drive-full');
});

test('shared storage', async ({ page }) => {
  const user = await signInDemoUser('aiko');
  await overrideStorage(page, {
    storageUsedBytes: 9 * GIGABYTE,
    storageQuotaBytes: 24.5 * GIGABYTE,
    allocatableBytes: 15 * GIGABYTE,
  });
  await stubRoute(page, '/storage/allocations', {
    json: { items: [{ id: '1', user, sizeBytes: GIGABYTE, isGiven: true }], nextCursor: null },
  });
  await openApp(page, await createUser(), '/storage');
  await page.getByRole('button', { name: 'Give space' }).waitFor();
  await captureScreen(page, 'storage-shared');
  await clickButton(page, 'Give space');
  await captureScreen(page, 'storage-give');
});

test('web review', async ({ page }) => {
  const mira = await signInDemoUser('mira');
  const { items } = await mira.get(`${await findMixPath(mira)}/review-links`);
  await openWebPage(page, new URL(items[0].url).pathname);
  await captureWebPage(page, 'review');
  await openReviewPage(page, mira, await findPath(mira, 'files', 'Teaser'));
  await captureWebPage(page, 'review-video');
  await openWebPage(page, '/web/reviews/expired');
  await captureWebPage(page, 'review-expired');
});

captureSheets('drive', '/make?segment=drive', {
  sort: [/^Sort:/],
  'new-folder': ['Add to Drive', 'New folder'],
  'folder-menu': ['Options for Last Ferry EP'],
  rename: ['Options for Take 3.wav', 'Rename'],
  kind: ['Options for Take 3.wav', 'File under…'],
});
captureSheets('file', findMixPath, {
  'comment-menu': ['Options for the comment by Sam'],
  'comment-reply': ['Options for the comment by Sam', 'Reply on the review link'],
  'comment-delete': ['Options for the comment by Sam', 'Delete'],
  'revoke-link': ['Review links', /^Revoke/],
});
captureSheets('file-versions', findVersionsPath, {
  add: ['Add a version'],
  menu: ['Options for version 1'],
  delete: ['Options for version 1', /^Delete/],
});
