import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfToday } from 'date-fns/startOfToday';
import sql from 'sql-template-tag';

// [days from today, start hour, template, name, room, role by handle]
const MIRA_BOOKINGS = [
  [-16, 11, 'Co-write', 'Writing day with Aiko', 'Home studio', { aiko: 'Writer' }],
  [-9, 14, 'Pre-production', 'EP pre-production', 'Home studio', { jonas: 'Producer' }],
  [-3, 18, 'Band rehearsal', 'First run of the set', null, { tomas: 'Musician' }],
  [1, 14, 'Backing vocals', 'Last Ferry harmonies', 'Home studio', { aiko: 'Arranger' }],
  [4, 10, 'Release planning', 'EP release meeting', null, { lea: 'Designer' }],
];
const JONAS_BOOKINGS = [
  [-2, 10, 'Band live in the room', 'Harbour Club, day one', 'Room A'],
  [-1, 10, 'Electric guitar overdubs', 'Harbour Club, guitars', 'Room A'],
  [-1, 15, 'Single mastering', 'Master for Odile', 'Room B'],
  [0, 9, 'Drum tracking', 'Drums with Tomas', 'Room A', { tomas: 'Musician' }],
  [0, 10, 'Interview episode', 'Canal Stories, episode 31', 'Room B', { noor: 'Guest' }],
  [0, 13, 'Mix revisions', 'Odile, second round', 'Room B'],
  [0, 17, 'Band rehearsal', 'Evening rehearsal hire', 'Room A'],
  [1, 9, 'Piano recording', 'Aiko’s preludes', 'Room A', { aiko: 'Artist' }],
  [1, 11, 'Commercial voice-over', 'Bakery radio spot', 'Room B'],
  [2, 10, 'Song mix', 'Last Ferry mix', 'Room B', { mira: 'Artist' }],
  [2, 13, 'ADR', 'ADR for Salt Roads', 'Room A', { lea: 'Director' }],
  [3, 9, 'Dry hire', 'Dry hire: Studio Nord', 'Room A'],
  [4, 9, 'Audiobook narration', 'Audiobook, chapters 4 to 7', 'Room B'],
  [4, 15, 'String section', 'Quartet for the EP', 'Room A', { aiko: 'Arranger' }],
  [5, 10, 'Studio maintenance', 'Patchbay and backups', 'Room A'],
];
const LEA_BOOKINGS = [
  [8, 9, 'Music video shoot', 'Last Ferry video', 'Ferry pier', { mira: 'Artist' }],
];
// Invitations to anything later stay unanswered.
const LAST_ACCEPTED_DAY_OFFSET = 4;

export default async function seedSessions(users, { context }) {
  const { mira, jonas, lea } = users;
  const templates = (await mira.get('/session-templates').expect(200)).body.items;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  async function createSession(owner, { templateName, roles = {}, isAccepted = true, ...fields }) {
    const templateId = templates.find(({ name }) => name === templateName).id;
    const members = Object.entries(roles).map(([handle, role]) => ({
      userId: users[handle].id,
      role,
    }));
    const { body } = await owner
      .post('/sessions', { ...fields, templateId, members, timeZone })
      .expect(201);
    for (const handle of isAccepted ? Object.keys(roles) : []) {
      await users[handle].put(`/sessions/${body.id}/response`, { status: 'accepted' }).expect(204);
    }
    return body;
  }

  async function createBookings(owner, bookings) {
    for (const [dayOffset, hours, templateName, name, room, roles] of bookings) {
      const startAt = set(addDays(startOfToday(), dayOffset), { hours });
      const isAccepted = dayOffset <= LAST_ACCEPTED_DAY_OFFSET;
      await createSession(owner, { templateName, name, room, roles, startAt, isAccepted });
    }
  }

  await createBookings(mira, MIRA_BOOKINGS);
  await createBookings(jonas, JONAS_BOOKINGS);
  await createBookings(lea, LEA_BOOKINGS);
  await createSession(mira, { templateName: 'Listening party', name: 'EP listening party' });
  // The API starts and ends a session only at the current time.
  await context.database.execute(sql`
    UPDATE sessions SET status = 'done', started_at = start_at, ended_at = end_at
    WHERE owner_id = ANY(${[mira.id, jonas.id]}) AND end_at < now()
  `);

  const liveSession = await createSession(mira, {
    templateName: 'Lead vocals',
    name: 'Last Ferry vocals',
    room: 'Home studio',
    roles: { jonas: 'Engineer', aiko: 'Musician', lea: 'Guest' },
    startAt: addHours(startOfHour(new Date()), -1),
  });
  await mira.post(`/sessions/${liveSession.id}/start`).expect(200);
  const pages = (await mira.get('/pages').expect(200)).body.items;
  const lyrics = pages.find((page) => page.title === 'Last Ferry');
  await mira.put(`/sessions/${liveSession.id}/pages/${lyrics.id}`).expect(204);
}
