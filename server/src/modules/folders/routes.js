import { createFolder, deleteFolder, getFolder, listFolders, updateFolder } from './service.js';

export default function registerFolderRoutes(router, context) {
  router.get('/folders', async ({ userId, query }, response) => {
    response.json(await listFolders(context, { ...query, userId }));
  });

  router.post('/folders', async ({ userId, body }, response) => {
    response.status(201).json(await createFolder(context, { ...body, userId }));
  });

  router.get('/folders/:id', async ({ userId, params }, response) => {
    response.json(await getFolder(context, { userId, folderId: params.id }));
  });

  router.patch('/folders/:id', async ({ userId, params, body }, response) => {
    response.json(await updateFolder(context, { ...body, userId, folderId: params.id }));
  });

  router.delete('/folders/:id', async ({ userId, params }, response) => {
    await deleteFolder(context, { userId, folderId: params.id });
    response.status(204).end();
  });
}
