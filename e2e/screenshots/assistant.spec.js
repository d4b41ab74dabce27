import { createProjectOwner, formatEvents, setCreditCount } from '../../test/support/assistant';
import { createUser } from '../../test/support/serverApi';
import { clickButtons, clickControl, openApp, stubRoute, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  captureView,
  signInDemoUser,
} from '../support/screenshots';

async function findProjectPath(user) {
  return `/projects/${(await user.get('/projects')).items[0].id}`;
}

async function askQuestion(page) {
  await page.getByLabel('Ask about this project').fill('Does the second line land?');
  await clickButtons(page, ['Send']);
}

async function captureOnText(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

captureScreenStates('assistant', '/assistant');
captureScreenStates('projects', '/draft?segment=projects');
captureScreenStates('project', findProjectPath);
captureScreenStates('search', '/search?query=ferry', { hasEmptyState: false });
captureView('search-empty', '/search?query=zither');
captureSheetStates('project-item-picker', findProjectPath, { buttonNames: ['Add'] });
captureSheetStates('project-add-to', '/draft', {
  buttonNames: ['Actions for Studio day', 'Add to project'],
});
captureSheetStates(
  'assistant-panel',
  async (user) => `/pages/${(await user.get('/pages')).items[0].id}`,
  { buttonNames: ['Ask the assistant'] }
);

test('search before typing', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/search');
  await captureOnText(page, 'Recent Pages', 'search-recent');
  await clickControl(page, 'radio', 'Sessions');
  await captureScreen(page, 'search-one-type');
});

test('project sheets', async ({ page }) => {
  const user = await signInDemoUser('mira');
  await openApp(page, user, await findProjectPath(user));
  await clickButtons(page, ['Add']);
  await captureScreen(page, 'project-item-picker');
  await clickButtons(page, ['Done', 'Project actions', 'Delete']);
  await captureOnText(page, 'Delete project', 'project-delete');
});

test('project with nothing in it', async ({ page }) => {
  const user = await createUser();
  const name = 'Winter EP';
  await openApp(page, user, `/projects/${(await user.post('/projects', { name })).id}`);
  await captureOnText(page, 'Nothing in it yet', 'project-empty');
});

test('add to project', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/draft');
  await clickButtons(page, ['Actions for Studio day', 'Add to project']);
  await captureOnText(page, 'New project', 'project-add-to');
});

test('assistant sheets', async ({ page }) => {
  await openApp(page, await signInDemoUser('mira'), '/assistant');
  await clickButtons(page, ['Warm']);
  await captureScreen(page, 'assistant-page-choice');
  await clickButtons(page, ['Close', 'Project: Last Ferry EP']);
  await captureScreen(page, 'assistant-project-choice');
});

test('assistant panel', async ({ page }) => {
  const { user, pageId } = await createProjectOwner();
  await openApp(page, user, `/pages/${pageId}?panel=assistant`);
  await captureOnText(page, '20 credits', 'assistant-panel');
  await clickButtons(page, ['More visual']);
  await captureOnText(page, /^Applied/, 'assistant-panel-refined');
});

test('assistant draft', async ({ page }) => {
  await openApp(page, await createUser(), '/assistant/draft');
  await captureOnText(page, '20 credits', 'assistant-draft');
  const routePromise = new Promise((resolve) => page.route('**/assistant/drafts', resolve));
  await page.getByLabel('What is it about?').fill('A lighthouse keeper’s last night');
  await clickButtons(page, ['Write a first draft']);
  await captureOnText(page, 'Working on it', 'assistant-draft-running');
  await (
    await routePromise
  ).fulfill({
    body: formatEvents({ error: { code: 'assistant_busy' } }),
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'assistant-draft-failed');
  await page.context().setOffline(true);
  await captureOnText(page, 'needs a connection', 'assistant-draft-offline');
});

test('assistant at work', async ({ page }) => {
  await page.route(`${process.env.TEST_API_URL}/assistant/messages`, () => {});
  await openApp(page, (await createProjectOwner()).user, '/assistant');
  await askQuestion(page);
  await captureOnText(page, 'Working on it', 'assistant-running');
});

test('assistant after a failed request', async ({ page }) => {
  await stubRoute(page, '/assistant/messages', {
    body: formatEvents({ error: { code: 'assistant_failed' } }),
  });
  await openApp(page, (await createProjectOwner()).user, '/assistant');
  await askQuestion(page);
  await captureOnText(page, 'Try again', 'assistant-request-failed');
});

test('assistant without credits', async ({ page }) => {
  const { user } = await createProjectOwner();
  await setCreditCount(user, 0);
  await openApp(page, user, '/assistant');
  await captureOnText(page, 'Buy AI credits', 'assistant-no-credits');
});

test('assistant without a model', async ({ page }) => {
  await stubRoute(page, '/assistant', { json: { modelName: null, contextLength: 16_000 } });
  await openApp(page, (await createProjectOwner()).user, '/assistant');
  await captureOnText(page, 'No AI model is connected', 'assistant-no-model');
});

captureSheets('assistant', '/assistant', { clear: ['Clear this chat'] });
captureSheets('projects', '/draft?segment=projects', { new: ['New project'] });
captureSheets('project', findProjectPath, {
  menu: ['Project actions'],
  rename: ['Project actions', 'Rename'],
});
