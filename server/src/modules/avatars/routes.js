import { buffer } from 'node:stream/consumers';
import express from 'express';
import { getAvatarStream, replaceAvatar, setAvatar } from './service.js';

export default function registerAvatarRoutes(router, context) {
  router.put('/me/avatar', express.raw({ limit: '20mb' }), async ({ userId, body }, response) => {
    await setAvatar(context, { userId, bytes: Buffer.isBuffer(body) ? body : Buffer.alloc(0) });
    response.status(204).end();
  });

  router.delete('/me/avatar', async ({ userId }, response) => {
    await replaceAvatar(context.database, { userId, avatarId: null });
    response.status(204).end();
  });

  router.get('/avatars/:id', async ({ params }, response) => {
    const bytes = await buffer(await getAvatarStream(context, params.id));
    response.type('jpeg').set('Cache-Control', 'private, max-age=31536000, immutable').send(bytes);
  });
}
