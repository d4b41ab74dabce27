import compression from 'compression';
import { listSessionTemplates, SESSION_ROLES } from './service.js';

export default function registerSessionTemplateRoutes(router) {
  router.get('/session-templates', compression(), (_request, response) => {
    response.json({ items: listSessionTemplates(), nextCursor: null });
  });

  router.get('/session-roles', (_request, response) => {
    response.json({ items: SESSION_ROLES, nextCursor: null });
  });
}
