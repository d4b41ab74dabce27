import { createPage, createTextBlocks, savePage } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import {
  clickButton,
  clickButtons,
  clickControl,
  openApp,
  stubRoute,
  test,
} from '../support/preview';
import {
  captureLoadingAndFailed,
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
  await page.getByLabel('Search titles and lines').fill('zither');
  await captureScreen(page, 'pages-search-empty');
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
  test.slow();
  await openDemoPage(page, 'EP release plan');
  await page.getByText('Sign off the master').waitFor();
  await captureScreen(page, 'page-kanban');
  await clickButton(page, /Sign off the master/);
  await captureScreen(page, 'page-card');
  await captureSheet(page, 'Due date', 'page-card-date');
  await page.getByLabel('Add a comment').click();
  await captureScreen(page, 'page-card-end');
  await clickButton(page, 'Close');
  await captureSheet(page, 'Edit values', 'page-graph-values');
  await page.getByRole('button', { name: 'Write at the end' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-graph');
});

test('screenplay page', async ({ page }) => {
  await openDemoPage(page, 'Video, opening scene');
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'page-screenplay');
  await page.getByRole('textbox', { name: 'Dialogue' }).first().click();
  await captureScreen(page, 'page-screenplay-typing');
});

test('import results', async ({ page }) => {
  const user = await createUser();
  await createPage(user, { title: 'Last Ferry' });
  for (const line of ['Capo on two', 'Slower, in D']) {
    await createPage(user, { title: 'Demo', blocks: createTextBlocks({ line }) });
  }
  const textsByName = { 'Last Ferry.md': 'New verse', 'Demo.txt': 'Opener', 'Scan.md': '\0' };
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

test('a new page', async ({ page }) => {
  await openApp(page, await createUser(), '/draft?segment=shared');
  await page.getByText('Nothing shared yet').waitFor();
  await captureScreen(page, 'pages-shared-empty');
  await clickButtons(page, ['New page', 'Lyrics']);
  await page.getByText('Saved').waitFor();
  await captureScreen(page, 'page-empty');
  await clickButton(page, 'Share');
  await clickControl(page, 'tab', 'Edit');
  await captureScreen(page, 'page-share-empty');
  await page.getByLabel('Name, @handle or email').fill('jonas');
  await page.getByText('Jonas Weber').waitFor();
  await captureScreen(page, 'page-share-search');
  await clickButton(page, 'Close');

  await stubRoute(page, '/pages/*', { status: 413, json: { status: 413, code: 'page_too_large' } });
  await page.getByLabel('Title', { exact: true }).fill('Slack Water');
  await page.getByText('Not saved').waitFor();
  await captureScreen(page, 'page-not-saved');
});

test('an imported page with a lifted block', async ({ page }) => {
  const user = await createUser();
  const blocks = [
    { type: 'raw', text: '---\nkey: G\ntempo: 84\n---' },
    { type: 'heading', level: 1, text: 'Arrangement' },
    {
      type: 'numbered',
      text: 'Guitar alone',
      children: [{ id: 'child', type: 'bullet', text: 'Capo on two' }],
    },
    { type: 'numbered', text: 'Strings from the chorus' },
    { type: 'quote', text: 'Play it like the last bus has gone.' },
    { type: 'divider' },
    { type: 'code', text: 'G       Em\nKettle on, dial low' },
  ].map((block, index) => ({ id: `b${index}`, ...block }));
  await openApp(page, user, `/pages/${await createPage(user, { title: 'Kitchen Radio', blocks })}`);
  await page.getByText('File details').waitFor();
  await captureScreen(page, 'page-imported');
  await page.getByRole('textbox', { name: 'Numbers' }).first().hover();
  await page.mouse.down();
  await page.getByText('Capo on two').nth(2).waitFor();
  await page.mouse.move(200, 400, { steps: 4 });
  await captureScreen(page, 'page-dragging');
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

test('page comments loading, failed and offline', async ({ page }) => {
  const user = await createUser();
  const pageId = await createPage(user);
  const pendingRoutes = [];
  await page.route('**/comments?*', (route) => pendingRoutes.push(route));
  await openApp(page, user, `/pages/${pageId}?panel=comments`);
  await page.getByRole('dialog').waitFor();
  await captureLoadingAndFailed(page, 'page-comments', pendingRoutes);
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());
  await page.getByLabel('Add a comment').fill('Try it a tone lower');
  await clickButton(page, 'Send');
  await captureScreen(page, 'page-comments-offline');
});
