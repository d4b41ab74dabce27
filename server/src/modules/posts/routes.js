import { sendStoredObject } from '../storedObjects/service.js';
import { addPostComment, deletePostComment, listPostComments } from './comments.js';
import {
  createPost,
  deletePost,
  getPost,
  listListeners,
  listPosts,
  openPostMedia,
  updatePost,
} from './service.js';

export default function registerPostRoutes(router, context) {
  router.get('/posts', async ({ userId, query }, response) => {
    response.json(await listPosts(context, { ...query, userId }));
  });

  router.post('/posts', async ({ userId, body }, response) => {
    response.status(201).json(await createPost(context, { ...body, userId }));
  });

  router.get('/posts/:postId', async ({ userId, params }, response) => {
    response.json(await getPost(context, { ...params, userId }));
  });

  router.patch('/posts/:postId', async ({ userId, params, body }, response) => {
    response.json(await updatePost(context, { ...body, ...params, userId }));
  });

  router.delete('/posts/:postId', async ({ userId, params }, response) => {
    await deletePost(context, { ...params, userId });
    response.status(204).end();
  });

  router.get('/posts/:postId/media/:variant', async (request, response) => {
    const media = await openPostMedia(context, { ...request.params, userId: request.userId });
    await sendStoredObject(context, request, response, media);
  });

  router.get('/posts/:postId/listeners', async ({ userId, params, query }, response) => {
    response.json(await listListeners(context, { ...query, ...params, userId }));
  });

  router.get('/posts/:postId/comments', async ({ userId, params, query }, response) => {
    response.json(await listPostComments(context, { ...query, ...params, userId }));
  });

  router.put('/posts/:postId/comments/:commentId', async ({ userId, params, body }, response) => {
    await addPostComment(context, { ...body, ...params, userId });
    response.status(204).end();
  });

  router.delete('/posts/:postId/comments/:commentId', async ({ userId, params }, response) => {
    await deletePostComment(context, { ...params, userId });
    response.status(204).end();
  });
}
