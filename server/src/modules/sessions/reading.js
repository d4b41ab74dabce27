import { assertPermission } from '../../access/permissions.js';
import { getSessionTemplate } from '../sessionTemplates/service.js';
import * as queries from './queries.js';

function addTemplateSummary(session) {
  const { defaultPlan: _defaultPlan, ...template } = getSessionTemplate(session.templateId);
  return { ...session, template };
}

export async function getSession(executor, { userId, sessionId, permission = 'view' }) {
  const session = await queries.selectSession(executor, { userId, sessionId });
  return addTemplateSummary(assertPermission(session, permission, `sessionId=${sessionId}`));
}

export async function listSessions({ database, clock }, options) {
  const currentTime = clock.getCurrentTime();
  const { items, nextCursor } = await queries.selectSessions(database, { ...options, currentTime });
  return { items: items.map(addTemplateSummary), nextCursor };
}

/** Returns the user's earliest session that is live or still ahead, with its members, or null. */
export async function findNextSession(context, { userId }) {
  const { items } = await listSessions(context, { userId, scope: 'upcoming', limit: 1 });
  return items.find((session) => session.status !== 'draft') ?? null;
}
