import { getAccount, searchUsers, updateProfile } from './service.js';

export default function registerUserRoutes(router, context) {
  router.get('/me', async ({ userId }, response) => {
    response.json(await getAccount(context.database, userId));
  });

  router.patch('/me', async ({ userId, body }, response) => {
    response.json(await updateProfile(context, { ...body, userId }));
  });

  router.get('/users', async ({ userId, query }, response) => {
    response.json(await searchUsers(context, { ...query, userId }));
  });
}
