import { deleteFontLook, listFontLooks, saveFontLook } from './service.js';

export default function registerFontLookRoutes(router, context) {
  router.get('/font-looks', async ({ userId, query }, response) => {
    response.json(await listFontLooks(context, { ...query, userId }));
  });

  router.post('/font-looks', async ({ userId, body }, response) => {
    response.status(201).json(await saveFontLook(context, { ...body, userId }));
  });

  router.delete('/font-looks/:id', async ({ userId, params }, response) => {
    await deleteFontLook(context, { userId, fontLookId: params.id });
    response.status(204).end();
  });
}
