import { getVersion, listVersionGroups, listVersions, restoreVersion } from './history.js';
import {
  deletePage,
  getPageJson,
  listPageReaders,
  listPages,
  savePage,
  setPageHidden,
  updatePageView,
} from './service.js';

export default function registerPageRoutes(router, context) {
  const { database, clock } = context;

  router.get('/pages', async ({ userId, query }, response) => {
    response.json(await listPages(context, { ...query, userId }));
  });

  router.get('/pages/:id', async ({ userId, params, query }, response) => {
    const json = await getPageJson(database, { ...query, userId, pageId: params.id });
    response.type('json').send(json);
  });

  router.put('/pages/:id', async ({ userId, params, body }, response) => {
    const { baseVersion, mutationId, ...content } = body;
    const save = { userId, pageId: params.id, content, baseVersion, mutationId };
    response.json(await savePage(database, { ...save, savedAt: clock.getCurrentTime() }));
  });

  router.patch('/pages/:id', async ({ userId, params, body }, response) => {
    await setPageHidden(context, { ...body, userId, pageId: params.id });
    response.status(204).end();
  });

  router.delete('/pages/:id', async ({ userId, params }, response) => {
    await deletePage(context, { userId, pageId: params.id });
    response.status(204).end();
  });

  router.patch('/pages/:id/view', async ({ userId, params, body }, response) => {
    await updatePageView(context, { ...body, userId, pageId: params.id });
    response.status(204).end();
  });

  router.get('/pages/:id/readers', async ({ userId, params, query }, response) => {
    response.json(await listPageReaders(context, { ...query, userId, pageId: params.id }));
  });

  router.get('/pages/:id/version-groups', async ({ userId, params, query }, response) => {
    response.json(await listVersionGroups(context, { ...query, userId, pageId: params.id }));
  });

  router.get('/pages/:id/versions', async ({ userId, params, query }, response) => {
    response.json(await listVersions(context, { ...query, userId, pageId: params.id }));
  });

  router.get('/pages/:id/versions/:version', async ({ userId, params, query }, response) => {
    const version = Number(params.version);
    response.json(await getVersion(context, { ...query, userId, pageId: params.id, version }));
  });

  router.post('/pages/:id/restore', async ({ userId, params, body }, response) => {
    response.json(await restoreVersion(context, { ...body, userId, pageId: params.id }));
  });
}
