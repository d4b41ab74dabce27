import {
  createCalendarFeed,
  getCalendarFeed,
  listCalendarItems,
  revokeCalendarFeed,
} from './service.js';

export default function registerCalendarRoutes(router, context) {
  router.get('/calendar', async ({ userId, query }, response) => {
    response.json(await listCalendarItems(context, { ...query, userId }));
  });

  router.get('/calendar/feed', async ({ userId }, response) => {
    response.json(await getCalendarFeed(context, { userId }));
  });

  router.post('/calendar/feed', async ({ userId }, response) => {
    response.status(201).json(await createCalendarFeed(context, { userId }));
  });

  router.delete('/calendar/feed', async ({ userId }, response) => {
    await revokeCalendarFeed(context.database, userId);
    response.status(204).end();
  });
}
