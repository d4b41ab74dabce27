import * as service from './service.js';

export default function registerProjectRoutes(router, context) {
  const { database } = context;

  router.get('/projects', async ({ userId, query }, response) => {
    response.json(await service.listProjects(context, { ...query, userId }));
  });

  router.post('/projects', async ({ userId, body }, response) => {
    response.status(201).json(await service.createProject(context, { ...body, userId }));
  });

  router.get('/projects/:id', async ({ userId, params }, response) => {
    response.json(await service.getProject(database, { userId, projectId: params.id }));
  });

  router.patch('/projects/:id', async ({ userId, params, body }, response) => {
    response.json(await service.renameProject(context, { ...body, userId, projectId: params.id }));
  });

  router.delete('/projects/:id', async ({ userId, params }, response) => {
    await service.deleteProject(context, { userId, projectId: params.id });
    response.status(204).end();
  });

  router.get('/projects/:id/items', async ({ userId, params, query }, response) => {
    response.json(
      await service.listProjectItems(database, { ...query, userId, projectId: params.id })
    );
  });

  router.put('/projects/:id/items/:type/:itemId', async ({ userId, params }, response) => {
    const { id: projectId, ...item } = params;
    await service.addProjectItems(database, { userId, projectId, items: [item] });
    response.status(204).end();
  });

  router.delete('/projects/:id/items/:type/:itemId', async ({ userId, params }, response) => {
    const { id: projectId, ...item } = params;
    await service.removeProjectItem(context, { ...item, userId, projectId });
    response.status(204).end();
  });
}
