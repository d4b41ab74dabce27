import {
  addInnerCircleMember,
  followUser,
  getCircleCounts,
  listMembers,
  removeFollow,
  removeInnerCircleMember,
} from './service.js';

export default function registerFollowRoutes(router, context) {
  router.get('/circle', async ({ userId }, response) => {
    response.json(await getCircleCounts(context, { userId }));
  });

  router.get('/circle/members', async ({ userId, query }, response) => {
    response.json(await listMembers(context, { ...query, userId }));
  });

  router.post('/follows', async ({ userId, body }, response) => {
    response.status(201).json(await followUser(context, { ...body, userId }));
  });

  router.delete('/follows/:userId', async ({ userId, params }, response) => {
    await removeFollow(context.database, { followerId: userId, followeeId: params.userId });
    response.status(204).end();
  });

  router.delete('/followers/:userId', async ({ userId, params }, response) => {
    await removeFollow(context.database, { followerId: params.userId, followeeId: userId });
    response.status(204).end();
  });

  router.put('/inner-circle/:userId', async ({ userId, params }, response) => {
    await addInnerCircleMember(context, { userId, followerId: params.userId });
    response.status(204).end();
  });

  router.delete('/inner-circle/:userId', async ({ userId, params }, response) => {
    await removeInnerCircleMember(context, { userId, followerId: params.userId });
    response.status(204).end();
  });
}
