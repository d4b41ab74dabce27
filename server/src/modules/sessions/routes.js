import { attachPage, detachPage, listAttachedPages } from './attachedPages.js';
import { createSession } from './creation.js';
import { deleteSession } from './deletion.js';
import { inviteMember, removeMember, respondToInvitation, updateMember } from './members.js';
import {
  cancelSession,
  endSession,
  extendSession,
  startSession,
  updateSession,
} from './scheduling.js';
import { getSession, listSessions } from './service.js';

function readIds({ userId, params }) {
  return { userId, sessionId: params.id };
}

export default function registerSessionRoutes(router, context) {
  router.get('/time', (_request, response) => {
    response.json({ serverTime: context.clock.getCurrentTime() });
  });

  router.get('/sessions', async ({ userId, query }, response) => {
    response.json(await listSessions(context, { ...query, userId }));
  });

  router.post('/sessions', async ({ userId, body }, response) => {
    response.status(201).json(await createSession(context, { ...body, userId }));
  });

  router.get('/sessions/:id', async (request, response) => {
    response.json(await getSession(context.database, readIds(request)));
  });

  router.patch('/sessions/:id', async (request, response) => {
    response.json(await updateSession(context, { ...request.body, ...readIds(request) }));
  });

  router.delete('/sessions/:id', async (request, response) => {
    await deleteSession(context, readIds(request));
    response.status(204).end();
  });

  router.post('/sessions/:id/start', async (request, response) => {
    response.json(await startSession(context, readIds(request)));
  });

  router.post('/sessions/:id/extend', async (request, response) => {
    response.json(await extendSession(context, { ...request.body, ...readIds(request) }));
  });

  router.post('/sessions/:id/end', async (request, response) => {
    response.json(await endSession(context, readIds(request)));
  });

  router.post('/sessions/:id/cancel', async (request, response) => {
    response.json(await cancelSession(context, readIds(request)));
  });

  router.put('/sessions/:id/response', async (request, response) => {
    await respondToInvitation(context, { ...request.body, ...readIds(request) });
    response.status(204).end();
  });

  router.post('/sessions/:id/members', async (request, response) => {
    const member = await inviteMember(context, { ...readIds(request), invitee: request.body });
    response.status(201).json(member);
  });

  router.patch('/sessions/:id/members/:userId', async (request, response) => {
    const memberId = request.params.userId;
    response.json(await updateMember(context, { ...request.body, ...readIds(request), memberId }));
  });

  router.delete('/sessions/:id/members/:userId', async (request, response) => {
    await removeMember(context, { ...readIds(request), memberId: request.params.userId });
    response.status(204).end();
  });

  router.get('/sessions/:id/pages', async (request, response) => {
    response.json(await listAttachedPages(context, { ...request.query, ...readIds(request) }));
  });

  router.put('/sessions/:id/pages/:pageId', async (request, response) => {
    await attachPage(context, { ...readIds(request), pageId: request.params.pageId });
    response.status(204).end();
  });

  router.delete('/sessions/:id/pages/:pageId', async (request, response) => {
    await detachPage(context, { ...readIds(request), pageId: request.params.pageId });
    response.status(204).end();
  });
}
