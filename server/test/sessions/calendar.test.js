import { beforeEach, describe, expect, test } from 'vitest';
import { createCollaborator, createPage } from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { launchProduct } from '../support/sales.js';
import { buildSlot, createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

function createDueCard(fields) {
  const card = { id: 'k1', column: 'c1', title: 'Send stems', dueDate: '2031-03-02', ...fields };
  const board = {
    id: 'b1',
    type: 'kanban',
    columns: [{ id: 'c1', title: 'Doing' }],
    cards: [card],
  };
  return createPage(owner, { blocks: [board] });
}

function listDayItems(user, date, timeZone = 'UTC') {
  return listItems(user, `/calendar?startDate=${date}&endDate=${date}&timeZone=${timeZone}`);
}

describe('items', () => {
  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a due date on its day in %s',
    async (timeZone) => {
      const pageId = await createDueCard();

      const days = await Promise.all(
        ['2031-03-01', '2031-03-02', '2031-03-03'].map((date) =>
          listDayItems(owner, date, timeZone)
        )
      );

      const card = { dueDate: '2031-03-02', linkPath: `/pages/${pageId}?cardId=k1` };
      expect(days).toMatchObject([[], [card], []]);
    }
  );

  test.each([
    ['America/Los_Angeles', '2031-02-28', ['Early']],
    ['America/Los_Angeles', '2031-03-01', ['Late']],
    ['Pacific/Auckland', '2031-03-01', ['Early']],
    ['Pacific/Auckland', '2031-03-02', ['Late']],
  ])('in %s on %s lists the sessions %o', async (timeZone, date, expectedTitles) => {
    await createSession(owner, { name: 'Early', ...buildSlot('05:00', '08:00') });
    await createSession(owner, { name: 'Late', ...buildSlot('11:00', '13:00') });

    const items = await listDayItems(owner, date, timeZone);

    expect(items.map((item) => item.title)).toEqual(expectedTitles);
  });

  test('includes the last hour of a 25-hour day', async () => {
    await createSession(owner, {
      startAt: '2031-10-26T23:15+01:00',
      endAt: '2031-10-26T23:45+01:00',
    });

    expect(await listDayItems(owner, '2031-10-26', 'Europe/Berlin')).toHaveLength(1);
  });

  test('lists a launch on its date', async () => {
    const product = await launchProduct(owner, { title: 'Show', date: '2031-03-01T20:00Z' });

    expect(await listDayItems(owner, '2031-03-01')).toMatchObject([
      { title: 'Show', linkPath: `/launches/${product.id}` },
    ]);
  });

  test('leaves out a cancelled session', async () => {
    const session = await createSession(owner, buildSlot('10:00', '12:00'));

    await owner.post(`${session.path}/cancel`);

    expect(await listDayItems(owner, '2031-03-01')).toEqual([]);
  });

  test('shows a shared page’s card until the share is revoked', async () => {
    const pageId = await createDueCard();
    const reader = await createCollaborator(server, owner, { pageId, permission: 'view' });
    expect(await listDayItems(reader, '2031-03-02')).toHaveLength(1);

    await owner.delete(`/shares/${reader.share.id}`);

    expect(await listDayItems(reader, '2031-03-02')).toEqual([]);
  });

  test('rejects an endDate before the startDate', async () => {
    const { body } = await owner.get('/calendar?startDate=2031-03-02&endDate=2031-03-01');

    expect(body.code).toBe('invalid_time_range');
  });
});

describe('the feed', () => {
  async function createFeedPath() {
    const { body } = await owner.post('/calendar/feed').expect(201);
    return new URL(body.url).pathname;
  }

  async function readFeedLines() {
    const response = await server.anonymous
      .get(await createFeedPath())
      .expect('Content-Type', /text\/calendar/);
    return response.text.split('\r\n');
  }

  test('holds a session with its room', async () => {
    await createSession(owner, buildSlot('10:00', '12:00'));

    expect(await readFeedLines()).toEqual(
      expect.arrayContaining(['SUMMARY:Vocals', 'LOCATION:Room A', 'DTEND:20310301T120000Z'])
    );
  });

  test('holds a due card as an all-day event', async () => {
    await createDueCard();

    expect(await readFeedLines()).toContain('DTSTART;VALUE=DATE:20310302');
  });

  test('keeps line breaks in a card from starting a property', async () => {
    await createDueCard({ id: 'k\r\nSTATUS:CANCELLED\r\nX', title: 'Mix\r\nSTATUS:CANCELLED' });

    expect(await readFeedLines()).not.toContain('STATUS:CANCELLED');
  });

  test.each([
    ['revoked', 'delete'],
    ['replaced', 'post'],
  ])('answers 404 once %s', async (_description, method) => {
    const feedPath = await createFeedPath();

    await owner[method]('/calendar/feed');

    expect((await server.anonymous.get(feedPath)).status).toBe(404);
  });
});
