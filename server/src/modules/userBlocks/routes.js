import { blockUser, listBlockedUsers, unblockUser } from './service.js';

export default function registerUserBlockRoutes(router, context) {
  router.get('/blocked-users', async ({ userId, query }, response) => {
    response.json(await listBlockedUsers(context, { ...query, userId }));
  });

  router.put('/blocked-users/:userId', async ({ userId, params }, response) => {
    await blockUser(context, { userId, blockedId: params.userId });
    response.status(204).end();
  });

  router.delete('/blocked-users/:userId', async ({ userId, params }, response) => {
    await unblockUser(context, { userId, blockedId: params.userId });
    response.status(204).end();
  });
}
