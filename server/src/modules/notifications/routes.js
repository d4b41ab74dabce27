import { listNotifications, markNotificationsRead } from './service.js';

export default function registerNotificationRoutes(router, context) {
  router.get('/notifications', async ({ userId, query }, response) => {
    response.json(await listNotifications(context, { ...query, userId }));
  });

  router.post('/notifications/read', async ({ userId, body }, response) => {
    await markNotificationsRead(context, { userId, ids: body.ids });
    response.status(204).end();
  });
}
