import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { isThisMonth } from 'date-fns/isThisMonth';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { formatIsoDate } from '../../src/utils/dates';
import { launchApp } from '../support/devices';
import { uploadFile } from '../support/files';
import { pressButton, typeText } from '../support/interactions';
import { recordTake } from '../support/recording';
import { createUser } from '../support/serverApi';
import { createKanbanCard, createSession } from '../support/sessions';

async function pickTomorrow() {
  const tomorrow = startOfTomorrow();
  if (!isThisMonth(tomorrow)) {
    await fireEventAsync.press(
      await screen.findByTestId(/rightArrow$/, { includeHiddenElements: true })
    );
  }
  await fireEventAsync.press(
    await screen.findByTestId(new RegExp(`day_${formatIsoDate(tomorrow)}$`))
  );
}

test('check 4, session creation: a category, one of 69 templates and a name make a session', async () => {
  await launchApp(await createUser(), '/sessions');

  await pressButton('New session');
  await pressButton('All, 69 templates');
  await screen.findByLabelText('Search templates');
  expect(screen.getByText('69 templates')).toBeOnTheScreen();
  await pressButton('Preview Co-write');
  await pressButton('Use this template');
  await typeText('Session name', 'Writing day');
  await pressButton('Save as draft');
  await screen.findByText('No date yet');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Writing day/ })).toBeOnTheScreen();
});

test('check 5, take upload: five seconds recorded in a session reach the drive, linked to it', async () => {
  const user = await createUser();
  const session = await createSession(user);
  const device = await launchApp(user, session.path);

  await recordTake(5000);

  await waitFor(async () =>
    expect((await user.get('/files')).items).toMatchObject([
      { kind: 'take', sessionId: session.id },
    ])
  );
  await device.quitApp();
  await device.launchApp('/make?segment=drive');
  expect(await screen.findByText(/^Take 1/)).toBeOnTheScreen();
});

test('check 7, hidden file: a member without canSeeFiles is refused a session file', async () => {
  const [owner, member] = [await createUser(), await createUser()];
  const members = [{ userId: member.id, role: 'Musician', canSeeFiles: false }];
  const session = await createSession(owner, { members });
  const file = await uploadFile(owner, { sessionId: session.id });

  await launchApp(member, `/files/${file.id}`);

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  await expect(member.get(`/files/${file.id}`)).rejects.toMatchObject({ status: 403 });
});

test('check 12, due Kanban card: a card due tomorrow is on the calendar for that date', async () => {
  const user = await createUser();
  const device = await launchApp(user, await createKanbanCard(user));
  await pressButton('Due date');
  await pickTomorrow();
  await waitFor(async () => expect((await user.get('/pages')).items[0].version).toBe(2));
  await device.quitApp();

  await device.launchApp('/my-studio?segment=calendar');
  await screen.findByText('Today is free');
  await pickTomorrow();

  expect(await screen.findByText('Send stems')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});
