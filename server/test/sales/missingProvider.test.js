import { expect, test } from 'vitest';
import { createLaunch } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ overrideAdapters: () => ({ paymentProvider: null }) });

test('answers an order with 503 when no payment provider is configured', async () => {
  const { buyer, product } = await createLaunch(server);

  const response = await buyer.post('/orders', { productId: product.id });

  expect(response.body).toMatchObject({ status: 503, code: 'payments_unavailable' });
});
