import * as service from './service.js';

export default function registerApplicationRoutes(router, context) {
  router.get('/products/:id/applications', async ({ userId, params, query }, response) => {
    const options = { ...query, userId, productId: params.id };
    response.json(await service.listCampApplications(context, options));
  });

  router.post('/products/:id/applications', async ({ userId, params, body }, response) => {
    const options = { ...body, userId, productId: params.id };
    response.status(201).json(await service.submitApplication(context, options));
  });

  router.get('/applications', async ({ userId, query }, response) => {
    response.json(await service.listOwnApplications(context, { ...query, userId }));
  });

  router.patch('/applications/:id', async ({ userId, params, body }, response) => {
    const options = { ...body, userId, applicationId: params.id };
    response.json(await service.setApplicationStatus(context, options));
  });
}
