import { getTemplateFields } from '../campTemplates/service.js';
import { sendAnnouncement } from './announcements.js';
import { addPreorderFile, removePreorderFile } from './preorders.js';
import * as service from './service.js';

export default function registerProductRoutes(router, context) {
  router.get('/products', async ({ userId, query }, response) => {
    response.json(await service.listManagedProducts(context, { ...query, userId }));
  });

  router.post('/products', async ({ userId, body: { templateId, ...fields } }, response) => {
    const templateFields = templateId && (await getTemplateFields(context, { userId, templateId }));
    const product = await service.createProduct(context, { ...fields, userId, templateFields });
    response.status(201).json(product);
  });

  router.get('/products/:id', async ({ userId, params }, response) => {
    response.json(await service.getManagedProduct(context, { userId, productId: params.id }));
  });

  router.patch('/products/:id', async ({ userId, params, body }, response) => {
    response.json(await service.updateProduct(context, { ...body, userId, productId: params.id }));
  });

  router.delete('/products/:id', async ({ userId, params }, response) => {
    await service.deleteProduct(context, { userId, productId: params.id });
    response.status(204).end();
  });

  router.post('/products/:id/cancel', async ({ userId, params }, response) => {
    response.json(await service.cancelProduct(context, { userId, productId: params.id }));
  });

  router.post('/products/:id/announcements', async ({ userId, params, body }, response) => {
    await sendAnnouncement(context, { ...body, userId, productId: params.id });
    response.status(204).end();
  });

  router.post('/products/:id/files', async ({ userId, params, body }, response) => {
    await addPreorderFile(context, { ...body, userId, productId: params.id });
    response.status(204).end();
  });

  router.delete('/products/:id/files/:productFileId', async ({ userId, params }, response) => {
    const { id: productId, productFileId } = params;
    await removePreorderFile(context, { userId, productId, productFileId });
    response.status(204).end();
  });
}
