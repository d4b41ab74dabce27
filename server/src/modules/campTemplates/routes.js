import { createTemplate, deleteTemplate, listTemplates, renameTemplate } from './service.js';

export default function registerCampTemplateRoutes(router, context) {
  router.get('/camp-templates', async ({ userId, query }, response) => {
    response.json(await listTemplates(context, { ...query, userId }));
  });

  router.post('/camp-templates', async ({ userId, body }, response) => {
    response.status(201).json(await createTemplate(context, { ...body, userId }));
  });

  router.patch('/camp-templates/:id', async ({ userId, params, body }, response) => {
    await renameTemplate(context, { ...body, userId, templateId: params.id });
    response.status(204).end();
  });

  router.delete('/camp-templates/:id', async ({ userId, params }, response) => {
    await deleteTemplate(context, { userId, templateId: params.id });
    response.status(204).end();
  });
}
