import { Eta } from 'eta';
import express from 'express';
import { formatMoney } from '../../src/formats/money.js';

const eta = new Eta({ views: import.meta.dirname });

/** The fake provider's own side: its payment API, its hosted checkout page and its bank. */
export function createPaymentRouter(provider) {
  const router = express.Router();

  router.post('/payments', async ({ body }, response) => {
    response.status(201).json(await provider.recordPayment(body?.orderId));
  });

  router.get('/checkout/:orderId', ({ params }, response) => {
    const { title, amountMinor, currency } = provider.getCheckout(params.orderId);
    response.send(eta.render('checkout', { title, amount: formatMoney(amountMinor, currency) }));
  });

  router.post('/checkout/:orderId', express.urlencoded(), ({ params, body }, response) => {
    if (['paid', 'failed'].includes(body?.status)) {
      provider.recordPayment(params.orderId, { status: body.status });
    }
    // Only the path, because a phone reaches this server under another host name.
    response.redirect(303, new URL(provider.getCheckout(params.orderId).returnUrl).pathname);
  });

  router.get('/bank', async (_request, response) => {
    response.json({ items: await provider.listVerifications() });
  });

  return router;
}
