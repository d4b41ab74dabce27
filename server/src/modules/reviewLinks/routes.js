import { createReviewLink, listReviewLinks, revokeReviewLink } from './service.js';

export default function registerReviewLinkRoutes(router, context) {
  router.get('/files/:id/review-links', async ({ userId, params, query }, response) => {
    response.json(await listReviewLinks(context, { ...query, userId, fileId: params.id }));
  });

  router.post('/files/:id/review-links', async ({ userId, params, body }, response) => {
    const link = await createReviewLink(context, { ...body, userId, fileId: params.id });
    response.status(201).json(link);
  });

  router.delete('/files/:id/review-links/:linkId', async ({ userId, params }, response) => {
    await revokeReviewLink(context, { userId, fileId: params.id, linkId: params.linkId });
    response.status(204).end();
  });
}
