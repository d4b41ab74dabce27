import { deleteMix, getMix, listMixes, saveMix } from './service.js';

export default function registerMixRoutes(router, context) {
  router.get('/mixes', async ({ userId, query }, response) => {
    response.json(await listMixes(context, { ...query, userId }));
  });

  router.get('/mixes/:id', async ({ userId, params }, response) => {
    response.json(await getMix(context, { userId, mixId: params.id }));
  });

  router.put('/mixes/:id', async ({ userId, params, body }, response) => {
    response.json(await saveMix(context, { ...body, userId, mixId: params.id }));
  });

  router.delete('/mixes/:id', async ({ userId, params }, response) => {
    await deleteMix(context, { userId, mixId: params.id });
    response.status(204).end();
  });
}
