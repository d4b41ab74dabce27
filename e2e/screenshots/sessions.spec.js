import { addMinutes } from 'date-fns/addMinutes';
import { createUser } from '../../test/support/serverApi';
import { createSession, findTemplateId } from '../../test/support/sessions';
import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { openApp, stubRoute, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
  captureSheetStates,
  signInDemoUser,
} from '../support/screenshots';

const LIVE_SESSION_NAME = 'Last Ferry vocals';

function createPathFinder(sessionName, suffix = '') {
  return async (user) => {
    const { items } = await user.get('/sessions');
    return `/sessions/${items.find(({ name }) => name === sessionName).id}${suffix}`;
  };
}

/** Opens `path` and returns a function that presses a control, then captures the screen if named. */
async function openAsUser(page, user, path) {
  await openApp(page, user, typeof path === 'string' ? path : await path(user));
  return async (role, name, screenshotName) => {
    await page.getByRole(role, { name }).last().click();
    if (screenshotName) {
      await captureScreen(page, screenshotName);
    }
  };
}

async function openAsDemoUser(page, handle, path) {
  return openAsUser(page, await signInDemoUser(handle), path);
}

captureScreenStates('sessions', '/sessions');
captureScreenStates('sessions-past', '/sessions?segment=past');
captureScreenStates('sessions-room-day', '/sessions?segment=rooms', { handle: 'jonas' });
captureScreenStates('rooms', '/rooms', { handle: 'jonas' });
captureScreenStates('session-categories', '/sessions/new', { hasEmptyState: false });
captureScreenStates('session-templates', '/sessions/new/templates', { hasEmptyState: false });
captureScreenStates('session', createPathFinder(LIVE_SESSION_NAME));
captureScreenStates('session-reschedule', createPathFinder('Last Ferry harmonies', '/reschedule'));
captureScreenStates('session-duplicate', createPathFinder(LIVE_SESSION_NAME, '/duplicate'));
captureScreenStates(
  'session-new',
  async (user) => `/sessions/new/templates/${await findTemplateId(user)}`
);
captureScreenStates('calendar', '/my-studio?segment=calendar');
captureSheetStates('calendar-feed', '/my-studio?segment=calendar', {
  buttonNames: ['Add to your calendar app'],
});
captureSheetStates('session-attach-page', createPathFinder(LIVE_SESSION_NAME, '?segment=pages'), {
  buttonNames: ['Attach a page'],
});

for (const [state, sessionName] of Object.entries({
  draft: 'EP listening party',
  booked: 'Last Ferry harmonies',
  invited: 'Last Ferry video',
  done: 'EP pre-production',
})) {
  test(`session status ${state}`, async ({ page }) => {
    const pressControl = await openAsDemoUser(page, 'mira', createPathFinder(sessionName));
    await pressControl('tab', 'Plan', `session-${state}`);
  });
}

test('session segments and sheets', async ({ page }) => {
  const pressControl = await openAsDemoUser(page, 'mira', createPathFinder(LIVE_SESSION_NAME));
  await pressControl('tab', 'Files', 'session-files');
  await pressControl('tab', 'Pages', 'session-pages');
  await pressControl('button', 'Attach a page', 'session-attach-page');
  await pressControl('button', 'Close');
  await pressControl('tab', 'People', 'session-people');
  await pressControl('button', 'Aiko Tanaka', 'session-member');
  await pressControl('button', 'Close');
  await pressControl('button', 'Session actions', 'session-menu');
  await pressControl('button', 'Close');
  await pressControl('button', 'End session', 'session-end');
});

test('session form and sheets', async ({ page }) => {
  const pressControl = await openAsDemoUser(page, 'jonas', '/sessions?segment=rooms');
  await pressControl('button', 'Book Room A at');
  await pressControl('button', 'Recording');
  await page.getByLabel('Search templates').fill('Bagpipes');
  await captureScreen(page, 'session-templates-empty');
  await page.getByLabel('Search templates').fill('');
  await pressControl('button', 'Preview Bass tracking', 'session-template-preview');
  await pressControl('button', 'Use this template');
  await page.getByLabel('Session name').fill('Bass for Odile');
  await captureScreen(page, 'session-form');
  await pressControl('button', 'Start day', 'session-day-picker');
  await pressControl('button', 'Close');
  await pressControl('button', 'Start time');
  await pressControl('tab', 'Afternoon', 'session-time-picker');
  await pressControl('radio', /^\d\d:\d\d$/, 'session-form-overlap');
  await pressControl('button', 'Invite someone', 'session-invite');
});

test('session long names, overtime and recorder', async ({ page }) => {
  const owner = await createUser({ displayName: 'Rosa Lindqvist' });
  const client = await createUser({ displayName: 'Maximiliane Oyelaran-Featherstonehaugh' });
  const members = [{ userId: client.id, role: 'Musical director' }];
  const session = await createSession(owner, { name: LONG_TITLE, room: LONG_NAME, members });
  await owner.post(`${session.path}/start`);
  await owner.post('/rooms', { name: 'Booth' });
  const attic = await owner.post('/rooms', { name: 'Attic' });
  await owner.patch(`/rooms/${attic.id}`, { isArchived: true });
  await stubRoute(page, '/time', { json: { serverTime: addMinutes(Date.now(), 192) } });

  const pressControl = await openAsUser(page, owner, '/sessions');
  await pressControl('tab', 'Rooms', 'sessions-room-day-long');
  await pressControl('button', 'Manage rooms', 'rooms-long');
  await pressControl('button', 'Back');
  await pressControl('tab', 'Upcoming', 'sessions-long');
  await pressControl('button', LONG_TITLE);
  await pressControl('tab', 'People', 'session-long');
  await pressControl('tab', 'Pages', 'session-pages-empty');
  await pressControl('tab', 'Files', 'session-files-empty');
  await pressControl('button', 'Upload', 'session-upload');
  await pressControl('button', 'Close');
  await pressControl('button', 'Record a take');
  await page.getByRole('dialog').getByText('Recording', { exact: true }).waitFor();
  await captureScreen(page, 'session-recorder');
  await pressControl('button', 'Hide and keep recording', 'session-recorder-hidden');
});

test('session cancelled and without file access', async ({ page }) => {
  const owner = await createUser({ displayName: 'Rosa Lindqvist' });
  const client = await createUser({ displayName: 'Kemi Adeyemi' });
  const members = [{ userId: client.id, role: 'Client' }];
  const session = await createSession(owner, { startAt: '2031-03-01T10:00Z', members });
  await owner.post(`${session.path}/cancel`);

  const pressControl = await openAsUser(page, client, session.path);
  await pressControl('tab', 'Files', 'session-files-hidden');
  await pressControl('tab', 'People', 'session-cancelled');
});

test('calendar agenda and sheets', async ({ page }) => {
  const pressControl = await openAsDemoUser(page, 'mira', '/my-studio?segment=calendar');
  await pressControl('radio', 'Agenda', 'calendar-agenda');
  await pressControl('button', 'Add to your calendar app', 'calendar-feed-empty');
  await pressControl('button', 'Create a private link');
  await page.getByText('This link is shown only once.').waitFor();
  await captureScreen(page, 'calendar-feed');
  await pressControl('button', 'Turn off the link', 'calendar-feed-revoke');
});

captureSheets('session', createPathFinder(LIVE_SESSION_NAME), {
  extend: ['Session actions', 'Extend'],
  rename: ['Session actions', 'Rename'],
});
captureSheets('session-booked', createPathFinder('Last Ferry harmonies'), {
  start: [/^Start/],
  cancel: ['Session actions', 'Cancel session'],
});
captureSheets('session-done', createPathFinder('EP pre-production'), {
  delete: ['Session actions', 'Delete session'],
});
captureSheets('session-invited', createPathFinder('Last Ferry video'), { decline: [/^Decline/] });
captureSheets('session-joined', createPathFinder('Last Ferry mix'), {
  leave: ['Session actions', 'Leave session'],
});
captureSheets('rooms', '/rooms', {
  new: ['New room'],
  menu: ['Home studio'],
  rename: ['Home studio', 'Rename'],
});
