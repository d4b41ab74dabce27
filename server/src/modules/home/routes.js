import { getHome } from './service.js';

export default function registerHomeRoutes(router, context) {
  router.get('/home', async ({ userId, query }, response) => {
    response.json(await getHome(context, { ...query, userId }));
  });
}
