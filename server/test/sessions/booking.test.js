import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { countScheduledSessions, findNextSession } from '../../src/modules/sessions/service.js';
import { listNames } from '../support/files.js';
import { readPage, savePage } from '../support/pages.js';
import { listItems, runInParallel } from '../support/requests.js';
import { buildSlot, createSession, postSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const MORNING = buildSlot('10:00', '12:00');
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

function buildRelativeSlot(startMinutes, endMinutes) {
  const currentTime = server.clock.getCurrentTime();
  const [startAt, endAt] = [startMinutes, endMinutes].map((minutes) =>
    addMinutes(currentTime, minutes)
  );
  return { room: 'Room A', startAt, endAt };
}

describe('creating', () => {
  test('makes a draft from a template and a name', async () => {
    expect(await createSession(owner)).toMatchObject({ status: 'draft', startAt: null });
  });

  test('starts the plan from the template', async () => {
    const session = await createSession(owner);

    const templates = await listItems(owner, '/session-templates');
    const { defaultPlan } = templates.find((template) => template.id === session.templateId);
    expect((await readPage(owner, session.planPageId)).blocks).toEqual(defaultPlan);
  });

  test('takes the length of the template when endAt is omitted', async () => {
    const session = await createSession(owner, { startAt: '2031-03-01T10:00Z' });

    expect(session).toMatchObject({ status: 'booked', endAt: '2031-03-01T13:00:00.000Z' });
  });

  test.each([
    ['invalid_time_range', buildSlot('10:00', '10:00')],
    ['invalid_time_range', { endAt: '2031-03-01T10:00Z' }],
    ['invalid_time_zone', { timeZone: 'Berlin' }],
    ['unknown_template', { templateId: '00000000-0000-4000-8000-000000000000' }],
  ])('answers %s to %o', async (code, fields) => {
    expect((await postSession(owner, fields)).body).toMatchObject({ status: 422, code });
  });

  test('creates one session for a repeated id', async () => {
    const fields = { ...MORNING, id: randomUUID() };

    await Promise.all([createSession(owner, fields), createSession(owner, fields)]);

    expect(await listItems(owner, '/sessions')).toHaveLength(1);
  });

  test('gives a duplicate the edited plan without its ticks', async () => {
    const source = await createSession(owner);
    const step = { id: 'b1', type: 'checklist', text: 'Tune the snare', checked: true };
    await savePage(owner, source.planPageId, { blocks: [step], baseVersion: 1 }).expect(200);

    const copy = await createSession(owner, { sourceSessionId: source.id });

    expect((await readPage(owner, copy.planPageId)).blocks).toEqual([{ ...step, checked: false }]);
  });

  test('refuses to duplicate another owner’s session', async () => {
    const source = await createSession(await server.createUser());

    expect((await postSession(owner, { sourceSessionId: source.id })).status).toBe(403);
  });
});

describe('overlaps', () => {
  test('names the booking in the way, whatever the case and spacing of the room', async () => {
    await createSession(owner, { ...MORNING, name: 'Drums' });

    const { body } = await postSession(owner, {
      ...buildSlot('11:00', '13:00'),
      room: ' room  a ',
    });

    expect(body).toMatchObject({
      code: 'room_unavailable',
      booking: { name: 'Drums', room: 'Room A' },
    });
  });

  test('gives one session for 20 parallel bookings of one slot', async () => {
    const responses = await runInParallel(20, () => postSession(owner, MORNING));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  test.each([
    ['back to back', buildSlot('12:00', '14:00')],
    ['in another room', { ...MORNING, room: 'Room B' }],
    ['without a room', { ...MORNING, room: '' }],
  ])('allows a booking %s', async (_description, fields) => {
    await createSession(owner, MORNING);

    expect((await postSession(owner, fields)).status).toBe(201);
  });

  test('ignores another owner’s room of the same name', async () => {
    await createSession(await server.createUser(), MORNING);

    expect((await postSession(owner, MORNING)).status).toBe(201);
  });

  test('frees the slot of a cancelled session', async () => {
    const session = await createSession(owner, MORNING);
    await owner.post(`${session.path}/cancel`).expect(200);

    expect((await postSession(owner, MORNING)).status).toBe(201);
  });

  test('rejects rescheduling onto another booking', async () => {
    await createSession(owner, MORNING);
    const session = await createSession(owner, buildSlot('13:00', '15:00'));

    const { body } = await owner.patch(session.path, { startAt: '2031-03-01T11:30Z' });

    expect(body.code).toBe('room_unavailable');
  });

  test('lets a session move within its own slot', async () => {
    const session = await createSession(owner, MORNING);

    expect((await owner.patch(session.path, buildSlot('11:00', '13:00'))).status).toBe(200);
  });

  test('tells the two 02:30s of a daylight-saving change apart', async () => {
    const buildNightSlot = (offset) => ({
      room: 'Room A',
      timeZone: 'Europe/Berlin',
      startAt: `2031-10-26T02:00${offset}`,
      endAt: `2031-10-26T02:45${offset}`,
    });
    await createSession(owner, buildNightSlot('+02:00'));

    expect((await postSession(owner, buildNightSlot('+01:00'))).status).toBe(201);
  });

  test('is also refused by the database', async () => {
    await createSession(owner, MORNING);
    const { id } = await createSession(owner, buildSlot('12:00', '14:00'));

    const update = server.context.database.execute(sql`
      UPDATE sessions SET start_at = ${MORNING.startAt} WHERE id = ${id}
    `);

    await expect(update).rejects.toMatchObject({ constraint: 'sessions_room_overlap' });
  });
});

describe('the clock', () => {
  async function startSession(fields) {
    const session = await createSession(owner, fields);
    return { ...session, ...(await owner.post(`${session.path}/start`).expect(200)).body };
  }

  test('keeps the booked end after a late start', async () => {
    const slot = buildRelativeSlot(-20, 40);

    expect(await startSession(slot)).toMatchObject({
      status: 'live',
      endAt: slot.endAt.toISOString(),
    });
  });

  test('keeps the booked length after an early start', async () => {
    const { startedAt, endAt } = await startSession(buildRelativeSlot(600, 690));

    expect(differenceInMinutes(endAt, startedAt, { roundingMethod: 'round' })).toBe(90);
  });

  test('extends the end', async () => {
    const session = await startSession(buildRelativeSlot(-20, 40));

    const { body } = await owner.post(`${session.path}/extend`, { minutes: 30 });

    expect(differenceInMinutes(body.endAt, session.endAt)).toBe(30);
  });

  test('rejects an extension into the next booking', async () => {
    const session = await startSession(buildRelativeSlot(-20, 40));
    await createSession(owner, { ...buildRelativeSlot(50, 110), name: 'Podcast' });

    const { body } = await owner.post(`${session.path}/extend`, { minutes: 30 });

    expect(body).toMatchObject({ code: 'room_unavailable', booking: { name: 'Podcast' } });
  });

  test('frees the room after an early end', async () => {
    const session = await startSession(buildRelativeSlot(-20, 40));

    await owner.post(`${session.path}/end`).expect(200);

    expect((await postSession(owner, buildRelativeSlot(0, 30))).status).toBe(201);
  });

  test('records overtime that ran into the next booking', async () => {
    const session = await startSession(buildRelativeSlot(-20, 40));
    await createSession(owner, buildRelativeSlot(41, 100));
    server.clock.advanceTime({ minutes: 55 });

    const { body } = await owner.post(`${session.path}/end`).expect(200);

    expect(differenceInMinutes(body.endedAt, body.endAt)).toBe(15);
  });

  test('refuses to delete a live session', async () => {
    const session = await startSession();

    expect((await owner.delete(session.path)).body.code).toBe('invalid_session_status');
  });
});

describe('lists', () => {
  beforeEach(async () => {
    await createSession(owner, { name: 'Draft' });
    await createSession(owner, { name: 'Later', ...buildRelativeSlot(200, 260) });
    await createSession(owner, { name: 'Soon', ...buildRelativeSlot(60, 120) });
    await createSession(owner, { name: 'Over', ...buildRelativeSlot(-120, -60) });
  });

  test.each([
    ['upcoming', ['Soon', 'Later', 'Draft']],
    ['past', ['Over']],
  ])('lists scope=%s as %o', async (scope, expectedNames) => {
    expect(await listNames(owner, `/sessions?scope=${scope}`)).toEqual(expectedNames);
  });

  test('continues from a cursor', async () => {
    const { body } = await owner.get('/sessions?scope=upcoming&limit=2');

    expect(await listNames(owner, `/sessions?scope=upcoming&cursor=${body.nextCursor}`)).toEqual([
      'Draft',
    ]);
  });

  test('finds the next session', async () => {
    expect((await findNextSession(server.context, { userId: owner.id })).name).toBe('Soon');
  });

  test('counts the scheduled sessions in a range', async () => {
    const options = { userId: owner.id, ...buildRelativeSlot(-90, 90) };

    expect(await countScheduledSessions(server.context.database, options)).toBe(2);
  });
});

describe('rooms', () => {
  test('shows a new name on the room’s sessions', async () => {
    const session = await createSession(owner, MORNING);

    await owner.patch(`/rooms/${session.roomId}`, { name: 'Live room' }).expect(200);

    expect((await owner.get(session.path)).body.room).toBe('Live room');
  });

  test('rejects a rename to the name of another room', async () => {
    await owner.post('/rooms', { name: 'Booth' });
    const { body: room } = await owner.post('/rooms', { name: 'Hall' });

    expect((await owner.patch(`/rooms/${room.id}`, { name: 'BOOTH' })).body.code).toBe(
      'room_name_taken'
    );
  });

  test('keeps the bookings of an archived room', async () => {
    const session = await createSession(owner, MORNING);

    await owner.patch(`/rooms/${session.roomId}`, { isArchived: true }).expect(200);

    const path = `/room-bookings?startAt=${MORNING.startAt}&endAt=${MORNING.endAt}`;
    expect(await listNames(owner, path)).toEqual(['Vocals']);
  });

  test('restores an archived room that is added again', async () => {
    const { body: room } = await owner.post('/rooms', { name: 'Booth' });
    await owner.patch(`/rooms/${room.id}`, { isArchived: true });

    expect((await owner.post('/rooms', { name: 'booth' })).body).toEqual(room);
  });
});
