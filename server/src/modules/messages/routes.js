import {
  approveSender,
  declineSender,
  getConversation,
  getMessageCounts,
  listConversations,
  listMessages,
  markConversationRead,
  sendMessage,
} from './service.js';

function readUserPair({ userId, params }) {
  return { userId, otherUserId: params.userId };
}

export default function registerMessageRoutes(router, context) {
  router.post('/messages', async ({ userId, body }, response) => {
    response.status(201).json(await sendMessage(context, { ...body, userId }));
  });

  router.get('/messages/counts', async ({ userId }, response) => {
    response.json(await getMessageCounts(context.database, userId));
  });

  router.get('/conversations', async ({ userId, query }, response) => {
    response.json(await listConversations(context, { ...query, userId }));
  });

  router.get('/conversations/:userId', async (request, response) => {
    response.json(await getConversation(context, readUserPair(request)));
  });

  router.get('/conversations/:userId/messages', async (request, response) => {
    response.json(await listMessages(context, { ...request.query, ...readUserPair(request) }));
  });

  router.post('/conversations/:userId/read', async (request, response) => {
    await markConversationRead(context, readUserPair(request));
    response.status(204).end();
  });

  router.post('/conversations/:userId/approve', async (request, response) => {
    await approveSender(context, readUserPair(request));
    response.status(204).end();
  });

  router.post('/conversations/:userId/decline', async (request, response) => {
    await declineSender(context.database, readUserPair(request));
    response.status(204).end();
  });
}
