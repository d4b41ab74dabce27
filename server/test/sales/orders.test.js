import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { countStatuses, listItems, runInParallel } from '../support/requests.js';
import {
  buyProduct,
  createLaunch,
  createOrder,
  createSale,
  getBalanceMinor,
  launchProduct,
  listLibraryItems,
  payOrder,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';

const server = setUpTestServer();

async function createPendingOrder(overrides) {
  const launch = await createLaunch(server, overrides);
  const order = await createOrder(launch.buyer, launch.product);
  const confirmOrder = (payment) => launch.buyer.post(`/orders/${order.id}/confirm`, payment);
  return { ...launch, order, confirmOrder };
}

async function listRefundedPaymentRefs() {
  const createRefund = vi.spyOn(server.context.paymentProvider, 'createRefund');
  onTestFinished(() => createRefund.mockRestore());
  await server.runQueuedJobs();
  return createRefund.mock.calls.map(([request]) => request.paymentRef);
}

describe('ordering', () => {
  test('fixes the amount from the price and the quantity', async () => {
    const { buyer, product } = await createLaunch(server);

    const order = await createOrder(buyer, product, { quantity: 3 });

    expect(order).toMatchObject({ status: 'pending', amountMinor: 3000, currency: 'EUR' });
  });

  test('returns the open order when the buyer orders again', async () => {
    const { buyer, product, order } = await createPendingOrder({ seats: 1 });

    expect((await createOrder(buyer, product)).id).toBe(order.id);
  });

  test('replaces the open order when the quantity changes', async () => {
    const { buyer, product } = await createPendingOrder({ seats: 2 });

    await createOrder(buyer, product, { quantity: 2 });

    expect(await listItems(buyer, '/orders')).toMatchObject([{ quantity: 2 }]);
  });

  test('refuses an order at a price that the buyer has not seen', async () => {
    const { buyer, product } = await createLaunch(server);

    const response = await buyer.post('/orders', {
      productId: product.id,
      expectedAmountMinor: 800,
    });

    expect(response.body.code).toBe('price_changed');
  });

  test('refuses an order for a closed launch', async () => {
    const { buyer, product } = await createLaunch(server, { status: 'closed' });

    const response = await buyer.post('/orders', { productId: product.id });

    expect(response.body.code).toBe('sales_closed');
  });

  test('refuses a second copy of a preorder', async () => {
    const { buyer, product } = await createSale(server, { type: 'preorder' });

    const response = await buyer.post('/orders', { productId: product.id });

    expect(response.body.code).toBe('already_owned');
  });
});

describe('seats', () => {
  test('sells 5 seats to 30 parallel buyers exactly 5 times', async () => {
    const { seller, product } = await createLaunch(server, { seats: 5 });
    const buyers = await createUsers(server, 30);

    const outcomes = await Promise.all(
      buyers.map(async (buyer) => {
        const { body } = await buyer.post('/orders', { productId: product.id });
        const path = `/orders/${body.id}/confirm`;
        return body.code ?? (await buyer.post(path, payOrder(server, body))).body.status;
      })
    );

    expect(outcomes.sort()).toEqual([...Array(5).fill('paid'), ...Array(25).fill('sold_out')]);
    expect(await getBalanceMinor(seller)).toBe(5000);
  });

  test('frees the seat of a cancelled order', async () => {
    const { seller, buyer, product, order } = await createPendingOrder({ seats: 1 });

    await buyer.post(`/orders/${order.id}/cancel`);

    expect((await seller.get(`/products/${product.id}`)).body.seatsLeft).toBe(1);
  });

  test('still offers the last seat to the buyer who reserved it', async () => {
    const { seller, buyer, product } = await createPendingOrder({ seats: 1 });

    const response = await buyer.get(`/launch-pages/${seller.handle}/${product.slug}`);

    expect(response.body.availability).toBe('available');
  });

  test('marks an expired order as failed', async () => {
    const { order, confirmOrder } = await createPendingOrder();
    const payment = payOrder(server, order, { status: 'pending' });
    server.clock.advanceTime({ minutes: 16 });

    await server.runScheduledJob('expireOrders');

    expect((await confirmOrder(payment)).body.status).toBe('failed');
  });

  test('honours a late payment while its seat is free', async () => {
    const { order, confirmOrder } = await createPendingOrder({ seats: 1 });
    server.clock.advanceTime({ minutes: 16 });

    const response = await confirmOrder(payOrder(server, order));

    expect(response.body.status).toBe('paid');
  });

  test('refunds a payment that arrives after its seat has gone', async () => {
    const { seller, product, order, confirmOrder } = await createPendingOrder({ seats: 1 });
    server.clock.advanceTime({ minutes: 16 });
    await buyProduct(server, await server.createUser(), product);
    const payment = payOrder(server, order);

    await confirmOrder(payment);

    expect(await listRefundedPaymentRefs()).toContain(payment.paymentRef);
    expect(await getBalanceMinor(seller)).toBe(1000);
  });
});

describe('confirming', () => {
  test('credits the seller in full and adds the product to the library', async () => {
    const { seller, buyer, product } = await createSale(server);

    expect(await getBalanceMinor(seller)).toBe(1000);
    expect(await listLibraryItems(buyer)).toMatchObject([{ productId: product.id }]);
  });

  test('writes one wallet entry for 20 parallel confirmations', async () => {
    const { seller, order, confirmOrder } = await createPendingOrder();
    const payment = payOrder(server, order);

    const responses = await runInParallel(20, () => confirmOrder(payment));

    expect(countStatuses(responses, 200)).toBe(20);
    expect(await listItems(seller, '/wallet/entries')).toHaveLength(1);
  });

  test('credits nothing for an invented payment reference', async () => {
    const { seller, confirmOrder } = await createPendingOrder();

    await confirmOrder({ paymentRef: 'invented' }).expect(422);

    expect(await getBalanceMinor(seller)).toBe(0);
  });

  test('credits nothing for the payment of another order', async () => {
    const { seller, buyer, confirmOrder } = await createPendingOrder();
    const otherOrder = await createOrder(buyer, await launchProduct(seller));

    await confirmOrder(payOrder(server, otherOrder)).expect(422);

    expect(await getBalanceMinor(seller)).toBe(0);
  });

  test.each([
    { amountMinor: 999 },
    { currency: 'SEK' },
    { status: 'failed' },
    { status: 'pending' },
  ])('credits nothing for a payment with %o', async (overrides) => {
    const { seller, order, confirmOrder } = await createPendingOrder();

    await confirmOrder(payOrder(server, order, overrides));

    expect(await getBalanceMinor(seller)).toBe(0);
  });

  test('refunds a second payment for a paid order', async () => {
    const { buyer, order } = await createSale(server);
    const payment = payOrder(server, order);

    await buyer.post(`/orders/${order.id}/confirm`, payment);

    expect(await listRefundedPaymentRefs()).toContain(payment.paymentRef);
  });

  test('finds a payment that the buyer never reported', async () => {
    const { seller, order } = await createPendingOrder();
    payOrder(server, order);

    await server.runScheduledJob('pollRecentOrders');
    await server.runQueuedJobs();

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('mails a receipt with one QR code for each seat and a calendar file', async () => {
    const { buyer, product } = await createLaunch(server);

    await buyProduct(server, buyer, product, { quantity: 2 });

    expect(await server.listMails(buyer.email)).toMatchObject([
      {
        text: expect.stringContaining('Total: €20.00'),
        attachments: [
          { filename: 'ticket-1.png' },
          { filename: 'ticket-2.png' },
          { filename: 'event.ics' },
        ],
      },
    ]);
  });
});

describe('packs', () => {
  test('adds a storage pack to the quota', async () => {
    const buyer = await server.createUser();

    await buyProduct(server, buyer, { id: 'storage-5' });

    const { storageQuotaBytes } = (await buyer.get('/me')).body;
    expect(storageQuotaBytes - buyer.storageQuotaBytes).toBe(5 * 1024 ** 3);
  });

  test('adds a credit pack once for parallel confirmations', async () => {
    const buyer = await server.createUser();
    const payment = payOrder(server, await createOrder(buyer, { id: 'credits-100' }));

    await runInParallel(5, () => buyer.post('/orders/restore', payment));

    expect((await buyer.get('/me')).body.aiCredits).toBe(120);
  });
});
