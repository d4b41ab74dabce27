import { createShare, leavePage, listShares, revokeShare, updateShare } from './service.js';

export default function registerShareRoutes(router, context) {
  router.get('/shares', async ({ userId, query }, response) => {
    response.json(await listShares(context, { ...query, userId }));
  });

  router.post('/shares', async ({ userId, body }, response) => {
    response.status(201).json(await createShare(context, { ...body, ownerId: userId }));
  });

  router.patch('/shares/:id', async ({ userId, params, body }, response) => {
    response.json(await updateShare(context, { ...body, ownerId: userId, shareId: params.id }));
  });

  router.delete('/shares/:id', async ({ userId, params }, response) => {
    await revokeShare(context, { ownerId: userId, shareId: params.id });
    response.status(204).end();
  });

  router.post('/pages/:id/leave', async ({ userId, params }, response) => {
    await leavePage(context, { userId, pageId: params.id });
    response.status(204).end();
  });
}
