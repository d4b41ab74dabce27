import { listSessionTemplates } from '../../src/modules/sessionTemplates/service.js';

export function buildSessionBody(fields) {
  const template = listSessionTemplates().find(({ name }) => name === 'Lead vocals');
  return { templateId: template.id, name: 'Vocals', ...fields };
}

/** Returns a booking of Room A on 1 March 2031, between two HH:mm times in UTC. */
export function buildSlot(startTime, endTime) {
  return { room: 'Room A', startAt: `2031-03-01T${startTime}Z`, endAt: `2031-03-01T${endTime}Z` };
}

export function postSession(owner, fields) {
  return owner.post('/sessions', buildSessionBody(fields));
}

/** Returns the session, with its API `path`. */
export async function createSession(owner, fields) {
  const { body } = await postSession(owner, fields).expect(201);
  return { ...body, path: `/sessions/${body.id}` };
}

/** Invites a new user to the session and returns that user. */
export async function createMember(server, owner, { session, ...fields }) {
  const member = await server.createUser();
  await owner.post(`${session.path}/members`, { userId: member.id, ...fields }).expect(201);
  return member;
}
