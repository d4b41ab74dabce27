import { createPage, sharePage } from '../../test/support/pages';
import { createUser } from '../../test/support/serverApi';
import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { clickButton, clickButtons, clickControl, openApp, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

// Each is 60 characters long.

function createLongBlocks(assigneeId) {
  const columns = [LONG_TITLE, 'Done'].map((title, index) => ({ id: `c${index}`, title }));
  const card = {
    id: 'k',
    column: 'c0',
    title: `Mix: ${LONG_TITLE}`,
    dueDate: '2020-03-02',
    labels: [LONG_TITLE, 'Audio'],
    assigneeIds: [assigneeId],
    notes: 'Leave the fridge hum in.',
  };
  const points = [LONG_TITLE, 'Tickets'].map((label, index) => ({
    id: `p${index}`,
    label,
    value: 1200 + index * 900,
  }));
  return [
    { id: 'verse', type: 'text', text: 'The kettle keeps the tempo' },
    { id: 'board', type: 'kanban', columns, cards: [card] },
    ...['pie', 'bar'].map((chartType) => ({ id: chartType, type: 'graph', chartType, points })),
  ];
}

/** Returns a page in which every name is long, with a comment, shared by `owner` with `guest`. */
async function createSharedPage(permission) {
  const owner = await createUser({ displayName: LONG_NAME });
  const guest = await createUser({ displayName: LONG_NAME });
  const pageId = await createPage(owner, { title: LONG_TITLE, blocks: createLongBlocks(guest.id) });
  const share = await sharePage(owner, pageId, { user: guest, permission });
  await owner.post(`/pages/${pageId}/comments`, { cardId: 'k', body: 'Can we have it by Friday?' });
  return { owner, guest, pageId, share };
}

test('a page with long names, for its owner', async ({ page }) => {
  test.slow();
  const { owner, pageId } = await createSharedPage('comment');
  await owner.post('/font-looks', { name: LONG_TITLE, fontLook: { font: 'caveat', size: 24 } });
  await openApp(page, owner, `/pages/${pageId}`);
  await page.getByText(/^Mix: /).waitFor();
  await captureScreen(page, 'page-long');
  const buttonNamesBySheet = {
    card: /Mix: /,
    comments: 'Comments',
    share: 'Share',
    menu: 'Page actions',
  };
  for (const [sheetName, buttonName] of Object.entries(buttonNamesBySheet)) {
    await clickButton(page, buttonName);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, `page-${sheetName}-long`);
    await clickButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await page.getByRole('button', { name: 'Write at the end' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-graph-long');
  await clickButtons(page, ['Font', `Use ${LONG_TITLE}`, 'Close']);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await clickButton(page, 'Font');
  await captureScreen(page, 'page-font-long');
  await clickButtons(page, ['Close', 'Version history']);
  await page.getByText(/Current$/).waitFor();
  await captureScreen(page, 'page-history-long');
  await clickButton(page, /Current/);
  await page.getByText('Kanban').waitFor();
  await captureScreen(page, 'page-version-long');
});

test('a page with long names, for a guest whose access shrinks', async ({ page }) => {
  test.slow();
  const { owner, guest, share } = await createSharedPage('comment');
  await openApp(page, guest, '/draft');
  await page.getByText('Updated', { exact: true }).waitFor();
  await captureScreen(page, 'pages-long');
  await clickButtons(page, [/^Actions for/, 'Leave']);
  await page.getByText('Leave page').waitFor();
  await captureScreen(page, 'pages-leave');
  await clickButton(page, 'Cancel');
  await clickButton(page, new RegExp(`^${LONG_TITLE}`));
  await page.getByText('Tap to comment').waitFor();
  await captureScreen(page, 'page-commenter');
  await page.getByText('The kettle keeps the tempo').click();
  await captureScreen(page, 'page-comments-empty');
  await clickButtons(page, ['Close', /Mix: /]);
  await captureScreen(page, 'page-card-commenter');
  await clickButton(page, 'Close');

  await owner.patch(`/shares/${share.id}`, { permission: 'view' });
  await page.getByText('View only').waitFor();
  await captureScreen(page, 'page-viewer');
  await owner.delete(`/shares/${share.id}`);
  await page.getByText('Not allowed').waitFor();
  await captureScreen(page, 'page-not-allowed');
});

test('a film project with long names', async ({ page }) => {
  test.slow();
  const user = await createUser({ displayName: LONG_NAME });
  const pageId = await createPage(user, { title: LONG_TITLE, kind: 'screenplay' });
  const { id: projectId } = await user.post('/projects', { name: LONG_TITLE, pageIds: [pageId] });
  await user.post('/assistant/messages', { text: `Is “${LONG_TITLE}” too long?`, projectId });
  await openApp(page, user, '/search?query=northern+lights');
  await page.getByRole('heading', { name: 'Pages' }).waitFor();
  await captureScreen(page, 'search-long');
  await clickButtons(page, ['Back', /^Draft/]);
  await clickControl(page, 'tab', 'Projects');
  await captureScreen(page, 'projects-long');
  await clickButton(page, new RegExp(`^${LONG_TITLE}`));
  await page.getByText('In this project').waitFor();
  await captureScreen(page, 'project-long');
  await clickButton(page, 'Ask about this project');
  await page.getByText(/scripted reply/).waitFor();
  await captureScreen(page, 'assistant-long');
});
