import { getPageMediaFile } from '../products/pageMedia.js';
import { sendPublishedMedia } from '../storedObjects/service.js';
import { getLaunchPage } from './service.js';

export default function registerLaunchPageRoutes(router, context) {
  router.get('/launch-pages/:handle/:slug', async ({ userId, params }, response) => {
    response.json(await getLaunchPage(context, { ...params, userId }));
  });

  router.get('/products/:id/media/:fileId', async (request, response) => {
    const { id: productId, fileId } = request.params;
    const lookup = { userId: request.userId, productId, fileId };
    await sendPublishedMedia(context, request, response, await getPageMediaFile(context, lookup));
  });
}
