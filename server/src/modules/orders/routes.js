import { confirmOwnOrder, restorePurchase } from './payments.js';
import { refundOrder } from './refunds.js';
import { cancelOrder, createOrder, getOwnOrder, listPendingOrders, listSales } from './service.js';

export default function registerOrderRoutes(router, context) {
  router.get('/orders', async ({ userId, query }, response) => {
    response.json(await listPendingOrders(context, { ...query, userId }));
  });

  router.post('/orders', async ({ userId, body }, response) => {
    response.status(201).json(await createOrder(context, { ...body, userId }));
  });

  router.post('/orders/restore', async ({ userId, body }, response) => {
    response.json(await restorePurchase(context, { ...body, userId }));
  });

  router.get('/orders/:id', async ({ userId, params }, response) => {
    response.json(await getOwnOrder(context, { userId, orderId: params.id }));
  });

  router.post('/orders/:id/confirm', async ({ userId, params, body }, response) => {
    response.json(await confirmOwnOrder(context, { ...body, userId, orderId: params.id }));
  });

  router.post('/orders/:id/cancel', async ({ userId, params }, response) => {
    response.json(await cancelOrder(context, { userId, orderId: params.id }));
  });

  router.post('/orders/:id/refund', async ({ userId, params }, response) => {
    response.json(await refundOrder(context, { userId, orderId: params.id }));
  });

  router.get('/products/:id/sales', async ({ userId, params, query }, response) => {
    response.json(await listSales(context, { ...query, userId, productId: params.id }));
  });
}
