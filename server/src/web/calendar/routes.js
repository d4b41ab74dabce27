import { renderCalendarFeed } from '../../modules/calendar/service.js';

export default function registerCalendarFeedRoutes(router, context) {
  router.get('/web/calendar/:token.ics', async ({ params }, response) => {
    const feed = await renderCalendarFeed(context, { token: params.token });
    response.set('Cache-Control', 'private, no-store').type('text/calendar').send(feed);
  });
}
