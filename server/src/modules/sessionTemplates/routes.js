import compression from 'compression';
import { paginateItems } from '../../http/pagination.js';
import { listSessionTemplates, SESSION_ROLES } from './service.js';

export default function registerSessionTemplateRoutes(router) {
  router.get('/session-templates', compression(), ({ query }, response) => {
    response.json(paginateItems(listSessionTemplates(), query));
  });

  router.get('/session-roles', (_request, response) => {
    response.json({ items: SESSION_ROLES, nextCursor: null });
  });
}
