import { createReport } from './service.js';

export default function registerReportRoutes(router, context) {
  router.post('/reports', async ({ userId, body }, response) => {
    response.status(201).json(await createReport(context, { ...body, userId }));
  });
}
