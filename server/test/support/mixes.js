import { randomUUID } from 'node:crypto';
import { buildMixCreation } from '../../dev/mixes.js';
import { createMember, createSession } from './sessions.js';

/** Returns the mix, with its API `path`. */
export async function createMix(user, fields) {
  const { path, body } = buildMixCreation(fields);
  return { ...(await user.put(path, body).expect(200)).body, path };
}

/** Returns a `mix` in a new `session`, and a `member` who may see its files. */
export async function createSessionMix(server, owner, fields) {
  const session = await createSession(owner);
  const member = await createMember(server, owner, { session, role: 'Guest', canSeeFiles: true });
  return { session, member, mix: await createMix(owner, { sessionId: session.id, ...fields }) };
}

/** Returns the body of a save. `changeContent` mutates a copy of the mix's content. */
export function buildMixEdit(mix, changeContent) {
  const content = structuredClone(mix.content);
  changeContent?.(content);
  return { mutationId: randomUUID(), baseContent: mix.content, content };
}
