import { beforeEach, describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { eraseUserSessions } from '../../src/modules/sessions/service.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { openChangeStream } from '../support/eventStreams.js';
import { listNames } from '../support/files.js';
import { createPage, readPage, savePage } from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { buildSlot, createMember, createSession } from '../support/sessions.js';
import { createRecipient } from '../support/shares.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;
let session;
let member;

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Ines' });
  session = await createSession(owner, {
    ...buildSlot('10:00', '12:00'),
    timeZone: 'Europe/Berlin',
  });
  member = await createMember(server, owner, { session, role: 'Engineer' });
});

const updateMember = (changes) =>
  owner.patch(`${session.path}/members/${member.id}`, changes).expect(200);
const sendResponse = (user, status) => user.put(`${session.path}/response`, { status }).expect(204);

describe('access', () => {
  test.each([
    [{ role: 'guest' }, { canSeeFiles: false, canEditPlan: false }],
    [{ role: 'Musician' }, { canSeeFiles: true, canEditPlan: false }],
    [
      { role: 'Producer', canSeeFiles: false },
      { canSeeFiles: false, canEditPlan: true },
    ],
    [{ role: 'Caterer' }, { canSeeFiles: false, canEditPlan: false }],
  ])('turns %o into %o', async (changes, expectedFlags) => {
    expect((await updateMember(changes)).body).toMatchObject(expectedFlags);
  });

  test('refuses a file as soon as canSeeFiles is off', async () => {
    const file = await uploadFile(owner, { sessionId: session.id });
    await member.get(`/files/${file.id}`).expect(200);

    await updateMember({ canSeeFiles: false });

    expect((await member.get(`/files/${file.id}`)).status).toBe(403);
  });

  test('refuses a plan edit as soon as canEditPlan is off', async () => {
    await savePage(member, session.planPageId, { baseVersion: 1 }).expect(200);

    await updateMember({ canEditPlan: false });

    expect((await savePage(member, session.planPageId, { baseVersion: 2 })).status).toBe(403);
  });

  test('tells a removed member’s devices', async () => {
    const stream = await openChangeStream(server, member);

    await owner.delete(`${session.path}/members/${member.id}`).expect(204);

    await expect
      .poll(() => stream.changes)
      .toContainEqual({ resource: 'sessions', id: session.id });
  });

  test.each(['view', 'edit'])(
    'gives the plan to a share with permission=%s',
    async (permission) => {
      const share = { resourceType: 'session', resourceId: session.id, permission };
      const recipient = await createRecipient(server, owner, share);

      expect(await readPage(recipient, session.planPageId)).toMatchObject({ permission });
    }
  );

  test('does not let a share override canSeeFiles', async () => {
    const file = await uploadFile(owner, { sessionId: session.id });
    await updateMember({ canSeeFiles: false });

    const share = { resourceType: 'session', resourceId: session.id, permission: 'edit' };
    await owner.post('/shares', { ...share, userId: member.id }).expect(201);

    expect((await member.get(`/files/${file.id}`)).status).toBe(403);
  });

  test('leaves a hidden page out of a member’s attached pages', async () => {
    const pageId = await createPage(owner);
    await owner.put(`${session.path}/pages/${pageId}`).expect(204);

    await owner.patch(`/pages/${pageId}`, { hidden: true });

    expect(await listItems(member, `${session.path}/pages`)).toEqual([]);
  });
});

describe('invitations', () => {
  test('take effect when an invited address first signs in', async () => {
    const email = createEmailAddress();
    await owner.post(`${session.path}/members`, { email: ` ${email.toUpperCase()}` }).expect(201);

    expect(await listNames(await server.createUser({ email }), '/sessions')).toEqual(['Vocals']);
  });

  test('notify the owner of an acceptance', async () => {
    await sendResponse(member, 'accepted');

    expect(await listItems(owner, '/notifications')).toMatchObject([
      { text: `${member.displayName} is coming to “Vocals”` },
    ]);
  });

  test('end the access when declined', async () => {
    await sendResponse(member, 'declined');

    expect((await member.get(session.path)).status).toBe(403);
  });

  test('can be sent again after a refusal', async () => {
    await sendResponse(member, 'declined');

    await owner.post(`${session.path}/members`, { userId: member.id }).expect(201);

    expect((await member.get(session.path)).body.memberStatus).toBe('invited');
  });

  test('take a leaving member’s pages along', async () => {
    const pageId = await createPage(member);
    await member.put(`${session.path}/pages/${pageId}`).expect(204);
    await readPage(owner, pageId);

    await sendResponse(member, 'declined');

    expect((await owner.get(`/pages/${pageId}`)).status).toBe(403);
  });
});

describe('mail', () => {
  const readProperty = (mail, name) =>
    mail.icalEvent.content.match(new RegExp(`^${name}:(.*)`, 'm'))[1];

  test('attaches the event to an invitation', async () => {
    const [mail] = await server.listMails(member.email);

    expect(mail).toMatchObject({
      subject: 'Ines invited you to “Vocals”',
      icalEvent: { method: 'REQUEST' },
    });
    expect(readProperty(mail, 'DTSTART')).toBe('20310301T100000Z');
  });

  test('keeps the owner’s address private', async () => {
    expect(JSON.stringify(await server.listMails(member.email))).not.toContain(owner.email);
  });

  test('updates the same event after a reschedule', async () => {
    await owner.patch(session.path, buildSlot('14:00', '16:00')).expect(200);

    const [change, invitation] = await server.listMails(member.email);
    expect(readProperty(change, 'UID')).toBe(readProperty(invitation, 'UID'));
    expect(Number(readProperty(change, 'SEQUENCE'))).toBeGreaterThan(
      Number(readProperty(invitation, 'SEQUENCE'))
    );
  });

  test('states local times across a daylight-saving change', async () => {
    await owner.patch(session.path, { startAt: '2031-03-30T00:00Z', endAt: '2031-03-30T02:00Z' });

    const [mail] = await server.listMails(member.email);
    expect(mail.text).toContain('Sunday 30 March 2031, 01:00 to 04:00 (Europe/Berlin)');
  });

  test.each([
    ['a cancellation', () => owner.post(`${session.path}/cancel`)],
    ['a cleared time', () => owner.patch(session.path, { startAt: null, endAt: null })],
    ['a removal', () => owner.delete(`${session.path}/members/${member.id}`)],
  ])('withdraws the event after %s', async (_description, sendRequest) => {
    await sendRequest();

    const [mail] = await server.listMails(member.email);
    expect(readProperty(mail, 'METHOD')).toBe('CANCEL');
  });

  test('sends nothing for a save that changes nothing', async () => {
    await owner.patch(session.path, { name: 'Vocals', ...buildSlot('10:00', '12:00') }).expect(200);

    expect(await server.listMails(member.email)).toHaveLength(1);
  });
});

describe('deletion', () => {
  const eraseUser = ({ id }) =>
    server.context.database.runTransaction((transaction) =>
      eraseUserSessions(transaction, server.context, id)
    );

  test('removes the plan and keeps the files', async () => {
    const file = await uploadFile(member, { sessionId: session.id });
    await owner.post(`${session.path}/cancel`);

    await owner.delete(session.path).expect(204);

    expect((await owner.get(`/pages/${session.planPageId}`)).ok).toBe(false);
    expect((await member.get(`/files/${file.id}`)).status).toBe(200);
  });

  test('erases an owner’s sessions and rooms', async () => {
    await eraseUser(owner);

    expect(await listItems(member, '/sessions')).toEqual([]);
    expect(await listItems(owner, '/rooms')).toEqual([]);
  });

  test('erases a member from other people’s sessions', async () => {
    await eraseUser(member);

    expect((await owner.get(session.path)).body.members).toEqual([]);
  });
});
