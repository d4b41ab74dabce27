import { sendStoredObject } from '../storedObjects/service.js';
import { getLibraryItem, getPurchasedFile, listLibraryItems } from './service.js';

export default function registerLibraryRoutes(router, context) {
  router.get('/library', async ({ userId, query }, response) => {
    response.json(await listLibraryItems(context, { ...query, userId }));
  });

  router.get('/library/:id', async ({ userId, params }, response) => {
    response.json(await getLibraryItem(context, { userId, productId: params.id }));
  });

  router.get('/purchased-files/:id', async (request, response) => {
    const { userId, params, query } = request;
    const file = await getPurchasedFile(context, { userId, productFileId: params.id });
    await sendStoredObject(context, request, response, { ...file, variant: query.variant });
  });
}
