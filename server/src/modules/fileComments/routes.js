import { addComment, deleteComment, listComments } from './service.js';

export default function registerFileCommentRoutes(router, context) {
  router.get('/files/:id/comments', async ({ userId, params, query }, response) => {
    response.json(await listComments(context, { ...query, userId, fileId: params.id }));
  });

  router.put('/files/:id/comments/:commentId', async ({ userId, params, body }, response) => {
    await addComment(context, { ...body, userId, fileId: params.id, commentId: params.commentId });
    response.status(204).end();
  });

  router.delete('/files/:id/comments/:commentId', async ({ userId, params }, response) => {
    await deleteComment(context, { userId, fileId: params.id, commentId: params.commentId });
    response.status(204).end();
  });
}
