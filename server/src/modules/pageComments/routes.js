import { createComment, deleteComment, listComments, resolveComment } from './service.js';

export default function registerPageCommentRoutes(router, context) {
  router.get('/pages/:id/comments', async ({ userId, params, query }, response) => {
    response.json(await listComments(context, { ...query, userId, pageId: params.id }));
  });

  router.post('/pages/:id/comments', async ({ userId, params, body }, response) => {
    response.status(201).json(await createComment(context, { ...body, userId, pageId: params.id }));
  });

  router.patch('/page-comments/:id', async ({ userId, params, body }, response) => {
    response.json(await resolveComment(context, { ...body, userId, commentId: params.id }));
  });

  router.delete('/page-comments/:id', async ({ userId, params }, response) => {
    await deleteComment(context, { userId, commentId: params.id });
    response.status(204).end();
  });
}
