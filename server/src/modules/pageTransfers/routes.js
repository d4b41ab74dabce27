import express from 'express';
import { importDriveFile, savePageToDrive } from './driveFiles.js';
import {
  assertImportSize,
  exportFountain,
  exportMarkdown,
  importPage,
  MAX_IMPORT_BYTES,
} from './service.js';

function checkDeclaredSize({ headers }, _response, next) {
  assertImportSize(Number(headers['content-length'] ?? 0));
  next();
}

export default function registerPageTransferRoutes(router, context) {
  const readBytes = [checkDeclaredSize, express.raw({ limit: MAX_IMPORT_BYTES })];

  router.post('/pages/import', readBytes, async ({ userId, query, body }, response) => {
    // The body parser skips a request without a body.
    const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
    response.json(await importPage(context, { ...query, userId, bytes }));
  });

  router.post('/pages/import-from-drive', async ({ userId, body }, response) => {
    response.json(await importDriveFile(context, { ...body, userId }));
  });

  router.post('/pages/:id/save-to-drive', async ({ userId, params }, response) => {
    response.json(await savePageToDrive(context, { userId, pageId: params.id }));
  });

  router.get('/pages/:id/markdown', async ({ userId, params }, response) => {
    const markdown = await exportMarkdown(context, { userId, pageId: params.id });
    response.type('text/markdown').send(markdown);
  });

  router.get('/pages/:id/fountain', async ({ userId, params }, response) => {
    const fountain = await exportFountain(context, { userId, pageId: params.id });
    response.type('text/plain').send(fountain);
  });
}
