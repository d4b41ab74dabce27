import {
  assertCanAttachPage,
  assertCanDetachPage,
  assertSessionPermission,
  listParticipantIds,
} from '../../access/sessions.js';
import { assertNotSessionPlan } from '../pages/service.js';
import { publishAccessChange, runSessionChange } from './changes.js';
import * as queries from './pageQueries.js';

function runAttachmentChange(database, { userId, sessionId, pageId }, applyChange) {
  const access = { userId, sessionId, permission: 'view' };
  return runSessionChange(database, access, async (transaction) => {
    await applyChange(transaction);
    const userIds = await listParticipantIds(transaction, sessionId);
    publishAccessChange(transaction, { userIds, pageId });
  });
}

export async function listAttachedPages({ database }, options) {
  await assertSessionPermission(database, { ...options, permission: 'view' });
  return queries.selectAttachedPages(database, options);
}

export function attachPage({ database }, attachment) {
  return runAttachmentChange(database, attachment, async (transaction) => {
    assertNotSessionPlan(await assertCanAttachPage(transaction, attachment));
    await queries.insertAttachment(transaction, attachment);
  });
}

export function detachPage({ database }, attachment) {
  return runAttachmentChange(database, attachment, async (transaction) => {
    await assertCanDetachPage(transaction, attachment);
    await queries.deleteAttachment(transaction, attachment);
  });
}
