import { createUser } from '../../test/support/serverApi';
import { clickButton, openApp, openWebPage, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureWebPage,
  signInDemoUser,
} from '../support/screenshots';

async function findPath(user, resource, name) {
  const { items } = await user.get(`/${resource}?query=${encodeURIComponent(name)}`);
  return `/${resource}/${items[0].id}`;
}

const findMixPath = (user) => findPath(user, 'files', 'Last Ferry mix.wav');
const findVersionsPath = async (user) => `${await findMixPath(user)}/versions`;

captureScreenStates('record', '/make');
captureScreenStates('drive', '/make?segment=drive');
captureScreenStates('drive-search', '/drive/search');
captureScreenStates('drive-shared', '/drive/shared');
captureScreenStates('storage', '/storage');
captureScreenStates('folder', (user) => findPath(user, 'folders', 'Last Ferry EP'));
captureScreenStates('file', findMixPath);
captureScreenStates('file-versions', findVersionsPath);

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
  await clickButton(page, 'Stop recording');
  await clickButton(page, 'Play Take 1');
  await captureScreen(page, 'record-pending');
  await page.getByRole('tab', { name: 'Drive' }).click();
  await captureScreen(page, 'drive-uploading');
});

test('drive sheets', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/make?segment=drive');
  await clickButton(page, 'Add to Drive');
  await captureScreen(page, 'drive-add');
  await clickButton(page, 'Close');
  await clickButton(page, 'Options for Take 3.wav');
  await captureScreen(page, 'drive-file-menu');
  await clickButton(page, 'Keep offline');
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
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'drive-kept-offline');
});

test('file sheets', async ({ page }) => {
  const mira = await signInDemoUser('mira');
  await openApp(page, mira, await findMixPath(mira));
  await clickButton(page, 'Jonas Weber at 0:09');
  await captureScreen(page, 'file-playing');
  await clickButton(page, 'Review links');
  await captureScreen(page, 'file-review-links');
  await openApp(page, mira, await findPath(mira, 'files', 'Cover art'));
  await page.getByText('No comments yet.').waitFor();
  await captureScreen(page, 'file-picture');
});

test('storage sheets and full drive', async ({ page }) => {
  const overrideResponse = (path, fields) =>
    page.route(process.env.TEST_API_URL + path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
  await overrideResponse('/me', { storageQuotaBytes: 0 });
  await overrideResponse('/storage', { allocatableBytes: 25 * 1024 ** 3 });
  await openApp(page, await createUser(), '/make?segment=drive');
  await clickButton(page, 'Add to Drive');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Upload from Files');
  await (
    await fileChooser
  ).setFiles({ name: 'Rooftop.mov', mimeType: 'video/quicktime', buffer: Buffer.alloc(90_000) });
  await page.getByRole('button', { name: 'Drive full – buy space' }).waitFor();
  await captureScreen(page, 'drive-full');
  await page
    .getByRole('button', { name: /of 500 MB/ })
    .last()
    .click();
  await clickButton(page, 'Give space');
  await captureScreen(page, 'storage-give');
});

test('web review', async ({ page }) => {
  const mira = await signInDemoUser('mira');
  const { items } = await mira.get(`${await findMixPath(mira)}/review-links`);
  await openWebPage(page, new URL(items[0].url).pathname);
  await captureWebPage(page, 'review');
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
