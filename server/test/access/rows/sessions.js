import { defineSignedInRow } from '../../support/accessRows.js';
import { createEmailAddress } from '../../support/emailCodes.js';
import { createPage } from '../../support/pages.js';
import { buildSessionBody, buildSlot, createSession } from '../../support/sessions.js';

const SLOT = buildSlot('10:00', '12:00');

/** The member may see files and edit the plan, the most that anyone but the owner gets. */
function defineSessionRow(statuses, buildRequest) {
  return {
    expected: { member: 403, stranger: 403, anonymous: 401, ...statuses },
    async prepareRequest({ server, owner }) {
      const member = await server.createUser();
      const members = [{ userId: member.id, role: 'Producer' }];
      const session = await createSession(owner, { members });
      const request = await buildRequest?.({ owner, member, session });
      return { ...request, users: { member }, params: { id: session.id, ...request?.params } };
    },
  };
}

function defineLiveSessionRow(body) {
  return defineSessionRow({ owner: 200 }, async ({ owner, session }) => {
    await owner.post(`${session.path}/start`).expect(200);
    return { body };
  });
}

const attachmentRow = defineSessionRow({ owner: 204 }, async ({ owner }) => ({
  params: { pageId: await createPage(owner) },
}));

export default {
  getServerTime: defineSignedInRow(200),
  listSessionTemplates: defineSignedInRow(200),
  listSessionRoles: defineSignedInRow(200),
  listSessions: defineSignedInRow(200, () => ({ query: { scope: 'upcoming' } })),
  createSession: defineSignedInRow(201, () => ({
    body: buildSessionBody({
      ...SLOT,
      timeZone: 'Europe/Berlin',
      members: [{ email: createEmailAddress(), role: 'Guest', canSeeFiles: true }],
    }),
  })),
  getSession: defineSessionRow({ owner: 200, member: 200 }),
  updateSession: defineSessionRow({ owner: 200 }, () => ({
    body: { ...SLOT, name: 'Drums', timeZone: 'Europe/Berlin' },
  })),
  deleteSession: defineSessionRow({ owner: 204 }),
  startSession: defineSessionRow({ owner: 200 }),
  extendSession: defineLiveSessionRow({ minutes: 30 }),
  endSession: defineLiveSessionRow(),
  cancelSession: defineSessionRow({ owner: 200 }),
  respondToSession: defineSessionRow({ owner: 409, member: 204 }, () => ({
    body: { status: 'accepted' },
  })),
  inviteSessionMember: defineSessionRow({ owner: 201 }, () => ({
    body: { email: createEmailAddress(), role: 'Guest' },
  })),
  updateSessionMember: defineSessionRow({ owner: 200 }, ({ member }) => ({
    params: { userId: member.id },
    body: { role: 'Guest', canSeeFiles: true },
  })),
  removeSessionMember: defineSessionRow({ owner: 204 }, ({ member }) => ({
    params: { userId: member.id },
  })),
  listSessionPages: defineSessionRow({ owner: 200, member: 200 }),
  attachSessionPage: attachmentRow,
  detachSessionPage: attachmentRow,
  listRooms: defineSignedInRow(200),
  createRoom: defineSignedInRow(201, () => ({ body: { name: 'Booth' } })),
  updateRoom: {
    expected: { owner: 200, stranger: 403, anonymous: 401 },
    async prepareRequest({ owner }) {
      const { body: room } = await owner.post('/rooms', { name: 'Booth' });
      return { params: { id: room.id }, body: { name: 'Cabin', isArchived: true } };
    },
  },
  listRoomBookings: defineSignedInRow(200, () => ({
    query: { startAt: SLOT.startAt, endAt: SLOT.endAt },
  })),
  listCalendarItems: defineSignedInRow(200, () => ({
    query: { startDate: '2031-03-01', endDate: '2031-03-31', timeZone: 'Europe/Berlin' },
  })),
  getCalendarFeed: defineSignedInRow(200),
  createCalendarFeed: defineSignedInRow(201),
  revokeCalendarFeed: defineSignedInRow(204),
};
