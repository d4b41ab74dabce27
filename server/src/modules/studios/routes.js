import { sendPublishedMedia } from '../storedObjects/service.js';
import { addDesigner, listDesignedStudios, listDesigners, removeDesigner } from './designers.js';
import { discardDraft, publishDraft, saveDraft } from './drafts.js';
import { getStudioDraft, getStudioMedia, getStudioPage } from './service.js';

export default function registerStudioRoutes(router, context) {
  router.get('/studio-pages/:handle', async ({ userId, params }, response) => {
    response.json(await getStudioPage(context, { ...params, userId }));
  });

  router.get('/studios/:ownerId/media/:versionId', async (request, response) => {
    const media = await getStudioMedia(context, { ...request.params, userId: request.userId });
    await sendPublishedMedia(context, request, response, media);
  });

  router.get('/studios/:ownerId/draft', async ({ userId, params }, response) => {
    response.json(await getStudioDraft(context, { ...params, userId }));
  });

  router.put('/studios/:ownerId/draft', async ({ userId, params, body }, response) => {
    response.json(await saveDraft(context, { ...body, ...params, userId }));
  });

  router.post('/studios/:ownerId/publish', async ({ userId, params, body }, response) => {
    response.json(await publishDraft(context, { ...body, ...params, userId }));
  });

  router.post('/studios/:ownerId/discard', async ({ userId, params, body }, response) => {
    response.json(await discardDraft(context, { ...body, ...params, userId }));
  });

  router.get('/designed-studios', async ({ userId, query }, response) => {
    response.json(await listDesignedStudios(context, { ...query, userId }));
  });

  router.get('/studios/:ownerId/designers', async ({ userId, params, query }, response) => {
    response.json(await listDesigners(context, { ...query, ...params, userId }));
  });

  router.post('/studios/:ownerId/designers', async ({ userId, params, body }, response) => {
    await addDesigner(context, { ...body, ...params, userId });
    response.status(204).end();
  });

  router.put('/studios/:ownerId/designers/:userId', async ({ userId, params }, response) => {
    await addDesigner(context, { userId, ownerId: params.ownerId, designerId: params.userId });
    response.status(204).end();
  });

  router.delete('/studios/:ownerId/designers/:userId', async ({ userId, params }, response) => {
    await removeDesigner(context, { userId, ownerId: params.ownerId, designerId: params.userId });
    response.status(204).end();
  });
}
