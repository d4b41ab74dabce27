import { sendCsv } from '../../http/csv.js';
import { createComplimentaryOrder } from '../orders/complimentaryOrders.js';
import { buildAttendeeTable, checkInTicket, listTickets, undoCheckIn } from './service.js';

export default function registerTicketRoutes(router, context) {
  router.get('/products/:id/tickets', async ({ userId, params, query }, response) => {
    response.json(await listTickets(context, { ...query, userId, productId: params.id }));
  });

  router.post('/products/:id/tickets', async ({ userId, params, body }, response) => {
    const options = { ...body, sellerId: userId, productId: params.id };
    response.status(201).json(await createComplimentaryOrder(context, options));
  });

  router.get('/products/:id/tickets/export', async ({ userId, params }, response) => {
    await sendCsv(response, await buildAttendeeTable(context, { userId, productId: params.id }));
  });

  router.post('/products/:id/check-ins', async ({ userId, params, body }, response) => {
    const ticket = await checkInTicket(context, { ...body, userId, productId: params.id });
    response.status(201).json(ticket);
  });

  router.delete('/products/:id/check-ins/:ticketId', async ({ userId, params }, response) => {
    await undoCheckIn(context, { userId, productId: params.id, ticketId: params.ticketId });
    response.status(204).end();
  });
}
