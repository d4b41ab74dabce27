import { pipeline } from 'node:stream/promises';
import { deleteAccount, previewAccountDeletion } from './deletion.js';
import { createExportArchive } from './exportArchive.js';

export default function registerAccountRoutes(router, context) {
  router.get('/me/export', async ({ userId }, response) => {
    const archiveStream = await createExportArchive(context, { userId });
    await pipeline(archiveStream, response.attachment('Roomtone export.zip')).catch((error) => {
      // A premature close means that the user cancelled the download.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    });
  });

  router.get('/me/deletion', async ({ userId }, response) => {
    response.json(await previewAccountDeletion(context, { userId }));
  });

  router.post('/me/deletion', async ({ userId, body }, response) => {
    await deleteAccount(context, { userId, code: body.code });
    response.status(204).end();
  });
}
