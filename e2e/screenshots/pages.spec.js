import { createPage, createTextBlocks, savePage } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import { clickButton, openApp, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  signInDemoUser,
} from '../support/screenshots';

async function findPagePath(user, title) {
  const { items } = await user.get('/pages');
  return `/pages/${items.find((item) => item.title === title).id}`;
}

async function openDemoPage(page, title) {
  const user = await signInDemoUser('mira');
  await openApp(page, user, await findPagePath(user, title));
}

async function captureSheet(page, buttonName, screenshotName) {
  await clickButton(page, buttonName);
  await captureScreen(page, screenshotName);
  await clickButton(page, 'Close');
}

const getSongPath = (suffix) => async (user) => (await findPagePath(user, 'Last Ferry')) + suffix;

captureScreenStates('pages', '/draft');
captureScreenStates('page', getSongPath(''));
captureScreenStates('page-history', getSongPath('/history'));
captureScreenStates('page-version', getSongPath('/history/2'));
captureSheetStates('page-share', getSongPath(''), { buttonNames: ['Share'] });

test('pages sheets', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/draft');
  await captureSheet(page, 'New page', 'pages-new');
  await captureSheet(page, 'Import', 'pages-import');
  await clickButton(page, 'Actions for Video, opening scene');
  await captureScreen(page, 'pages-menu');
  await captureSheet(page, 'Export', 'pages-export');
  await clickButton(page, 'Search pages');
  await page.getByLabel('Search titles and lines').fill('porch');
  await captureScreen(page, 'pages-search');
});

test('editor sheets', async ({ page }) => {
  await openDemoPage(page, 'Last Ferry');
  await captureSheet(page, 'Font', 'page-font');
  await captureSheet(page, 'Comments', 'page-comments');
  await captureSheet(page, 'Add a block', 'page-add-block');
  await page.getByRole('textbox', { name: 'Text' }).first().click();
  await captureScreen(page, 'page-typing');
  await captureSheet(page, 'Block actions', 'page-block-menu');
  await captureSheet(page, 'Share', 'page-share');
});

test('release plan sheets', async ({ page }) => {
  await openDemoPage(page, 'EP release plan');
  await page.getByText('Sign off the master').waitFor();
  await captureScreen(page, 'page-kanban');
  await captureSheet(page, /Sign off the master/, 'page-card');
  await captureSheet(page, 'Edit values', 'page-graph-values');
  await page.getByRole('button', { name: 'Write at the end' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-graph');
});

test('screenplay page', async ({ page }) => {
  await openDemoPage(page, 'Video, opening scene');
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'page-screenplay');
});

test('import results', async ({ page }) => {
  const user = await createUser();
  await createPage(user, { title: 'Last Ferry' });
  const textsByName = { 'Last Ferry.md': 'New verse', 'Set list.txt': 'Opener', 'Scan.md': '\0' };
  await openApp(page, user, '/draft');
  await clickButton(page, 'Import');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'From this phone');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(
    Object.entries(textsByName).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    }))
  );
  await page.getByText("Couldn't read this file").waitFor();
  await captureScreen(page, 'pages-import-results');
});

test('conflict on a page with charts', async ({ page }) => {
  const user = await createUser();
  const points = Object.entries({ Vinyl: 42, Tickets: 65, Downloads: 28 }).map(
    ([label, value]) => ({ id: label, label, value })
  );
  const blocks = ['line', 'pie'].map((id) => ({ id, type: 'graph', chartType: id, points }));
  const pageId = await createPage(user, { blocks });
  await page.route(`${process.env.TEST_API_URL}/pages/${pageId}`, async (route) => {
    if (route.request().method() === 'PUT') {
      await savePage(user, pageId, { baseVersion: 1, title: 'Takings', blocks });
    }
    await route.continue();
  });
  await openApp(page, user, `/pages/${pageId}`);
  await page.getByLabel('Title').fill('Sales so far');
  await page.getByText('See the other copy').waitFor();
  await captureScreen(page, 'page-conflict');
});

captureSheets('page', getSongPath(''), {
  menu: ['Page actions'],
  delete: ['Page actions', 'Delete'],
  'save-look': ['Font', 'Save look'],
  permission: ['Share', /^Jonas Weber can edit/],
  'comment-delete': ['Comments', 'Delete comment'],
  'file-picker': ['Add a block', 'Audio'],
});
captureSheets('page-kanban', (user) => findPagePath(user, 'EP release plan'), {
  'column-menu': ['Doing column actions'],
  'column-rename': ['Doing column actions', 'Rename'],
  'new-card': ['Add a card to Doing'],
  'new-label': [/Sign off the master/, 'New label'],
  'new-column': ['Add a column'],
});

test('editor field menus and prompts', async ({ page }) => {
  await openDemoPage(page, 'EP release plan');
  await page.getByText('Mixing', { exact: true }).last().click();
  await clickButton(page, 'Rows and columns');
  await captureScreen(page, 'page-table-menu');
  await clickButton(page, 'Close');
  await page.getByLabel('Title', { exact: true }).selectText();
  await clickButton(page, 'Link');
  await captureScreen(page, 'page-link');
});

test('editor block type and link menus', async ({ page }) => {
  const user = await createUser();
  const pageId = await createPage(user, { blocks: createTextBlocks({ line: 'Tour diary' }) });
  await openApp(page, user, `/pages/${pageId}`);
  const textField = page.getByRole('textbox', { name: 'Text' }).first();
  await textField.click();
  await captureSheet(page, 'Turn into', 'page-turn-into');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await textField.press('ControlOrMeta+a');
  await clickButton(page, 'Link');
  await page.getByLabel('Address').fill('example.com/mira');
  await clickButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await textField.press('ControlOrMeta+a');
  await clickButton(page, 'Link');
  await page.getByText('Remove link').waitFor();
  await captureScreen(page, 'page-link-menu');
});

test('editor recorder sheet', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, `/pages/${await createPage(user)}`);
  await clickButton(page, 'Record in this page');
  await page
    .getByRole('timer')
    .getByText(/0:0[1-9]/)
    .waitFor();
  await captureScreen(page, 'page-recorder');
});

test('page history version group', async ({ page }) => {
  const user = await createUser({ displayName: 'Ines Duarte' });
  const pageId = await createPage(user);
  for (const [index, line] of ['Salt', 'Salt on the rail', 'Salt on the railing'].entries()) {
    await savePage(user, pageId, { baseVersion: index + 1, blocks: createTextBlocks({ line }) });
  }
  await openApp(page, user, `/pages/${pageId}/history`);
  await clickButton(page, /^\d+ versions$/);
  await page.getByText('Version 4').waitFor();
  await captureScreen(page, 'page-history-versions');
});
