import sql from 'sql-template-tag';
import { UnavailableError } from '../../http/errors.js';

export default function registerHealthRoutes(router, { database }) {
  router.get('/health', async (_request, response) => {
    try {
      await database.execute(sql`SELECT 1`);
    } catch {
      throw new UnavailableError('database_unavailable', 'The database did not answer');
    }
    response.json({ status: 'ok' });
  });
}
