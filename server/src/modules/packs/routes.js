import { PACKS } from './service.js';

export default function registerPackRoutes(router) {
  router.get('/packs', (_request, response) => {
    response.json({ items: PACKS, nextCursor: null });
  });
}
