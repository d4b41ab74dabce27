import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { useKeepAwake } from 'expo-keep-awake';
import { createDevice, launchApp } from '../../../test/support/devices';
import { fakeAudio } from '../../../test/support/fakeExpoAudio';
import { pressButton, pressControl, typeText } from '../../../test/support/interactions';
import { startTake } from '../../../test/support/recording';
import { anonymous, createEmailAddress, createUser } from '../../../test/support/serverApi';
import { createKanbanCard, createSession, findTemplateId } from '../../../test/support/sessions';

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  useKeepAwake: jest.fn(),
}));

const getLocalInstant = (time) => new Date(`2031-03-01T${time}`).toISOString();
const DRUM_BOOKING = {
  name: 'Drums',
  room: 'Room A',
  startAt: getLocalInstant('14:00'),
  endAt: getLocalInstant('16:00'),
};
let owner;

beforeEach(async () => {
  owner = await createUser({ displayName: 'Ines' });
});

describe('booking', () => {
  async function openForm(startTime) {
    const query = new URLSearchParams({ name: 'Choruses', startAt: getLocalInstant(startTime) });
    await launchApp(owner, `/sessions/new/templates/${await findTemplateId(owner)}?${query}`);
  }

  test('disables the times that are taken in the room', async () => {
    await createSession(owner, DRUM_BOOKING);
    await openForm('17:00');

    await pressControl('radio', 'Room A');
    await pressButton('Start time');

    expect(await screen.findByRole('radio', { name: '15:45, taken by Drums' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '16:00' })).toBeEnabled();
  });

  test('names a booking that overlaps the picked time', async () => {
    await createSession(owner, DRUM_BOOKING);
    await openForm('12:00');

    await pressControl('radio', 'Room A');

    expect(
      await screen.findByText('Room A is taken by “Drums”, Sat 1 Mar 14:00 to 16:00.')
    ).toBeVisible();
  });

  test('says when the end is not after the start', async () => {
    await openForm('13:00');

    await pressButton('End time');
    await pressControl('radio', '12:30');

    expect(await screen.findByText('The end must be after the start.')).toBeVisible();
  });

  test('books a new room with an invitee', async () => {
    await openForm('13:00');
    await pressButton('New room');
    await typeText('Room name', 'Booth');
    await pressButton('Add room');
    await screen.findByRole('radio', { name: 'Booth', checked: true });
    const email = createEmailAddress();
    await pressButton('Invite someone');
    await pressControl('radio', 'Engineer');
    await typeText('Name, @handle or email', email);
    await pressButton(`Invite ${email}`);

    await pressButton('Book session');

    await screen.findByText('Booked · Booth');
    expect((await owner.get('/sessions')).items).toMatchObject([
      { name: 'Choruses', endAt: getLocalInstant('16:00'), members: [{ role: 'Engineer' }] },
    ]);
  });

  test('keeps the length when a session is rescheduled', async () => {
    await launchApp(owner, `${(await createSession(owner, DRUM_BOOKING)).path}?segment=people`);
    await pressButton('Reschedule');
    await pressButton('Start time');
    await pressControl('radio', '15:00');

    await pressButton('Save changes');

    expect(await screen.findByText('15:00–17:00 · 2 h')).toBeVisible();
  });
});

describe('the clock', () => {
  async function openLiveSession({ serverMinutesAhead }) {
    const startAt = addMinutes(Date.now(), -30);
    const session = await createSession(owner, { startAt, endAt: addMinutes(startAt, 60) });
    await owner.post(`${session.path}/start`);
    const device = createDevice(owner);
    device.network.stubRoute('GET /time', () =>
      Response.json({ serverTime: addMinutes(Date.now(), serverMinutesAhead) })
    );
    await device.launchApp(`${session.path}?segment=people`);
  }

  test('follows the server when the phone is five minutes slow', async () => {
    await openLiveSession({ serverMinutesAhead: 5 });

    expect(await screen.findByText(/^24:\d\d$/)).toBeVisible();
  });

  test('shows overtime', async () => {
    await openLiveSession({ serverMinutesAhead: 42 });

    expect(await screen.findByText(/^\+12:\d\d$/)).toBeVisible();
  });

  test('gains the extension', async () => {
    await openLiveSession({ serverMinutesAhead: 0 });

    await pressButton('Extend by 30 minutes');

    expect(await screen.findByText(/^59:\d\d$/)).toBeVisible();
  });

  test('keeps the screen awake only once the session is live', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await launchApp(owner, `${(await createSession(owner)).path}?segment=people`);
    await pressButton('Start session');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressButton('Start now');

    await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
  });
});

describe('people', () => {
  let member;
  let session;

  beforeEach(async () => {
    member = await createUser({ displayName: 'Pavel' });
    session = await createSession(owner, { members: [{ userId: member.id, role: 'Musician' }] });
  });

  function waitForMember(expectedFields) {
    return waitFor(async () =>
      expect((await owner.get(session.path)).members).toMatchObject([expectedFields])
    );
  }

  test('an invitee accepts', async () => {
    await launchApp(member, `${session.path}?segment=people`);

    await pressButton('Accept');

    await waitForMember({ status: 'accepted' });
  });

  test('a member leaves', async () => {
    await launchApp(member, `${session.path}?segment=people`);
    await pressButton('Session actions');
    await pressButton('Leave session');
    await screen.findByText('Leave the session?');

    await pressButton('Leave session');

    await waitForMember({ status: 'declined' });
  });

  test('the owner turns off a member’s access to files', async () => {
    await launchApp(owner, `${session.path}?segment=people`);
    await pressButton(/Pavel/);

    await pressControl('switch', 'Can see files');

    await waitForMember({ canSeeFiles: false });
  });
});

test('goes on recording while the recorder is hidden', async () => {
  await launchApp(owner, `${(await createSession(owner)).path}?segment=files`);
  await startTake(1000);

  await pressButton('Hide and keep recording');

  await screen.findByText('Recording a take');
  expect(fakeAudio.recorder.isRecording).toBe(true);
});

test('opens a listed session offline', async () => {
  await createSession(owner, DRUM_BOOKING);
  const device = await launchApp(owner, '/sessions');
  await screen.findByText('Drums');
  await device.setIsOnline(false);

  await pressButton(/Drums/);

  expect(await screen.findByText('Booked · Room A')).toBeVisible();
});

test('duplicates a session with its room', async () => {
  await launchApp(owner, `${(await createSession(owner, DRUM_BOOKING)).path}/duplicate`);

  await pressButton('Save as draft');

  expect(await screen.findByText('Draft · Room A')).toBeVisible();
});

test('attaches a page', async () => {
  await createKanbanCard(owner);
  await launchApp(owner, `${(await createSession(owner)).path}?segment=pages`);

  await pressButton('Attach a page');
  await pressButton(/Release plan/);

  expect(await screen.findByRole('button', { name: 'Detach Release plan' })).toBeVisible();
});

test('archives a room', async () => {
  await owner.post('/rooms', { name: 'Booth' });
  await launchApp(owner, '/rooms');

  await pressButton('Booth');
  await pressButton('Archive');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeVisible();
});

test('shows a calendar link that serves the user’s sessions', async () => {
  await createSession(owner, DRUM_BOOKING);
  await launchApp(owner, '/my-studio?segment=calendar');

  await pressButton('Add to your calendar app');
  await pressButton('Create a private link');

  const link = await screen.findByText(/\.ics$/);
  const { pathname } = new URL(`http://${link.props.children}`);
  expect(await anonymous.get(pathname)).toContain('SUMMARY:Drums');
});
