import { randomUUID } from 'node:crypto';
import { publishChange } from '../events/service.js';
import { createPage, restrictCopiedPageFiles } from '../pages/service.js';
import { getSessionTemplate } from '../sessionTemplates/service.js';
import { lockUser } from '../users/service.js';
import { addMembers, resolveMembers } from './members.js';
import { copyAttachments } from './pageQueries.js';
import { copyPlanContent } from './plans.js';
import * as queries from './queries.js';
import { getSession } from './reading.js';
import { assertRoomAvailable, resolveRequestedChanges } from './scheduling.js';

const DRAFT_FIELDS = { status: 'draft', roomId: null, startAt: null, endAt: null, timeZone: 'UTC' };

async function getInitialPlan(executor, { userId, template, sourceSessionId }) {
  if (!sourceSessionId) {
    return { content: { blocks: template.defaultPlan } };
  }
  const access = { userId, sessionId: sourceSessionId, permission: 'owner' };
  const source = await getSession(executor, access);
  return { content: await copyPlanContent(executor, source), sourcePageId: source.planPageId };
}

async function insertSessionWithPlan(transaction, { values, plan, savedAt }) {
  await assertRoomAvailable(transaction, values);
  const planPageId = await createPage(transaction, {
    userId: values.ownerId,
    content: { ...plan.content, title: values.name },
    isSessionPlan: true,
    savedAt,
  });
  if (plan.sourcePageId) {
    await restrictCopiedPageFiles(transaction, {
      pageId: planPageId,
      sourcePageId: plan.sourcePageId,
    });
  }
  await queries.insertSession(transaction, {
    ...values,
    templateId: values.template.id,
    planPageId,
  });
}

/**
 * Creates a draft, or a booked session when `request` has a time. A repeated `id` returns the
 * existing session. With `sourceSessionId` the plan and attached pages come from that session.
 */
export async function createSession(context, request) {
  const { database, settings, clock } = context;
  const { userId, id: sessionId = randomUUID(), members: invitees = [], sourceSessionId } = request;
  const template = getSessionTemplate(request.templateId);
  const plan = await getInitialPlan(database, { userId, template, sourceSessionId });
  const members = await resolveMembers(context, { ownerId: userId, invitees });

  await database.runTransaction(async (transaction) => {
    // The lock serializes the owner's bookings, so the overlap check cannot be stale.
    await lockUser(transaction, userId);
    if (await queries.selectSession(transaction, { userId, sessionId })) {
      return;
    }
    const draft = { ...DRAFT_FIELDS, id: sessionId, ownerId: userId, template };
    const values = { ...draft, ...(await resolveRequestedChanges(transaction, draft, request)) };
    await insertSessionWithPlan(transaction, { values, plan, savedAt: clock.getCurrentTime() });
    if (sourceSessionId) {
      await copyAttachments(transaction, { ownerId: userId, sourceSessionId, sessionId });
    }
    if (members.length > 0) {
      const session = await getSession(transaction, { userId, sessionId });
      await addMembers(transaction, settings, { session, members });
    }
    const userIds = [userId, ...members.map((member) => member.userId)];
    publishChange(transaction, { userIds, resource: 'sessions', id: sessionId });
  });
  return getSession(database, { userId, sessionId, permission: 'owner' });
}
