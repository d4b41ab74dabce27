import { randomUUID } from 'node:crypto';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function readLatestCode(server, email) {
  return server.mailer.listMails(email)[0].text.match(/\d{6}/)[0];
}

export async function requestEmailCode(server, email) {
  await server.anonymous.post('/auth/code', { email }).expect(204);
  return readLatestCode(server, email);
}
