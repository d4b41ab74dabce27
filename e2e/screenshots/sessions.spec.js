import { openApp, test } from '../support/preview';
import {
  captureScreen,
  captureScreenStates,
  captureSheets,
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
async function openAsDemoUser(page, handle, path) {
  const user = await signInDemoUser(handle);
  await openApp(page, user, typeof path === 'string' ? path : await path(user));
  return async (role, name, screenshotName) => {
    await page.getByRole(role, { name }).last().click();
    if (screenshotName) {
      await captureScreen(page, screenshotName);
    }
  };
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
captureScreenStates('calendar', '/my-studio?segment=calendar');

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
  await pressControl('button', 'Preview Bass tracking', 'session-template-preview');
  await pressControl('button', 'Use this template');
  await page.getByLabel('Session name').fill('Bass for Odile');
  await captureScreen(page, 'session-form');
  await pressControl('button', 'Start time');
  await pressControl('tab', 'Afternoon', 'session-time-picker');
  await pressControl('radio', /^\d\d:\d\d$/, 'session-form-overlap');
  await pressControl('button', 'Invite someone', 'session-invite');
});

test('calendar agenda and sheets', async ({ page }) => {
  const pressControl = await openAsDemoUser(page, 'mira', '/my-studio?segment=calendar');
  await pressControl('radio', 'Agenda', 'calendar-agenda');
  await pressControl('button', 'Add to your calendar app');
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
