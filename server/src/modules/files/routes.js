import { sendStoredObject } from '../storedObjects/service.js';
import { deleteFile, getFile, getFileContent, listFiles, updateFile } from './service.js';
import { copyFile } from './uploads.js';
import { deleteVersion, listVersions, restoreVersion } from './versions.js';

export default function registerFileRoutes(router, context) {
  router.get('/files', async ({ userId, query }, response) => {
    response.json(await listFiles(context, { ...query, userId }));
  });

  router.get('/files/:id', async (request, response) => {
    const { userId, params, query } = request;
    const { versionId, variant } = query;
    const content = await getFileContent(context, { userId, fileId: params.id, versionId });
    await sendStoredObject(context, request, response, { ...content, variant });
  });

  router.get('/files/:id/details', async ({ userId, params }, response) => {
    response.json(await getFile(context, { userId, fileId: params.id }));
  });

  router.patch('/files/:id', async ({ userId, params, body }, response) => {
    response.json(await updateFile(context, { ...body, userId, fileId: params.id }));
  });

  router.delete('/files/:id', async ({ userId, params }, response) => {
    await deleteFile(context, { userId, fileId: params.id });
    response.status(204).end();
  });

  router.post('/files/:id/copies', async ({ userId, params }, response) => {
    response.status(201).json(await copyFile(context, { userId, fileId: params.id }));
  });

  router.get('/files/:id/versions', async ({ userId, params, query }, response) => {
    response.json(await listVersions(context, { ...query, userId, fileId: params.id }));
  });

  router.post('/files/:id/versions/:versionId/restore', async ({ userId, params }, response) => {
    await restoreVersion(context, { userId, fileId: params.id, versionId: params.versionId });
    response.status(204).end();
  });

  router.delete('/files/:id/versions/:versionId', async ({ userId, params }, response) => {
    await deleteVersion(context, { userId, fileId: params.id, versionId: params.versionId });
    response.status(204).end();
  });
}
