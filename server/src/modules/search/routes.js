import { searchItems } from './service.js';

export default function registerSearchRoutes(router, context) {
  router.get('/search', async ({ userId, query }, response) => {
    response.json(await searchItems(context, { ...query, userId }));
  });
}
