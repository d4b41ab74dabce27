import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { runOperatorCommand } from '../support/commands.js';
import { requestEmailCode } from '../support/emailCodes.js';
import { countStatuses, runInParallel } from '../support/requests.js';
import {
  addPayoutAccount,
  addVerifiedPayoutAccount,
  buyProduct,
  createLaunch,
  createOrder,
  createSale,
  getBalanceMinor,
  listLibraryItems,
  payOrder,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

function spyOnCreatePayout() {
  return vi.spyOn(server.context.paymentProvider, 'createPayout');
}

/** Returns a seller with a balance of 1000 and a verified payout account. */
async function createPayableSeller() {
  const { seller } = await createSale(server);
  await addVerifiedPayoutAccount(server, seller);
  return seller;
}

test('counts a sale in the last day of the chart', async () => {
  const { seller } = await createSale(server);

  const response = await seller.get('/wallet?timeZone=Pacific/Auckland');

  expect(response.body.dailySales.at(-1)).toMatchObject({ amountMinor: 1000, saleCount: 1 });
});

test.each([
  ['EUR', ',-10.00,'],
  ['JPY', ',-1000,'],
])('exports a refund in %s as the number %s', async (currency, expected) => {
  const { seller, order } = await createSale(server, { currency });
  await seller.post(`/orders/${order.id}/refund`);

  const response = await seller.get('/wallet/export');

  expect(response.text).toContain(expected);
});

describe('refunds', () => {
  test('adds one negative entry for parallel refunds', async () => {
    const { seller, order } = await createSale(server);

    await runInParallel(5, () => seller.post(`/orders/${order.id}/refund`));

    const response = await seller.get('/wallet/entries?type=refund');
    expect(response.body.items).toMatchObject([{ amountMinor: -1000 }]);
  });

  test('removes the purchase from the library', async () => {
    const { seller, buyer, order } = await createSale(server);

    await seller.post(`/orders/${order.id}/refund`);

    expect(await listLibraryItems(buyer)).toEqual([]);
  });

  test('keeps the tickets of the other order of the buyer', async () => {
    const { seller, buyer, product, order } = await createSale(server);
    await buyProduct(server, buyer, product, { quantity: 2 });

    await seller.post(`/orders/${order.id}/refund`);

    expect((await listLibraryItems(buyer))[0].tickets).toHaveLength(2);
  });
});

describe('payouts', () => {
  test('refuses a payout to an unverified account', async () => {
    const { seller } = await createSale(server);
    await addPayoutAccount(server, seller);

    const response = await seller.post('/payouts', { amountMinor: 1000 });

    expect(response.body.code).toBe('payout_account_unverified');
  });

  test('refuses a wrong verification code', async () => {
    const seller = await server.createUser();
    await addPayoutAccount(server, seller);

    const response = await seller.post('/payout-account/verify', { code: '000000' });

    expect(response.body.code).toBe('invalid_verification_code');
  });

  test('requires a new verification after the account changes', async () => {
    const seller = await createPayableSeller();
    const emailCode = await requestEmailCode(server, seller.email);

    await addPayoutAccount(server, seller, { emailCode });

    expect((await seller.get('/payout-account')).body.account.isVerified).toBe(false);
  });

  test('does not overdraw the wallet with parallel payouts', async () => {
    const seller = await createPayableSeller();

    const responses = await runInParallel(10, () => seller.post('/payouts', { amountMinor: 300 }));

    expect(countStatuses(responses, 201)).toBe(3);
    expect(await getBalanceMinor(seller)).toBe(100);
  });

  test('pays a repeated request once', async () => {
    const seller = await createPayableSeller();
    const payout = { id: randomUUID(), amountMinor: 300 };

    await seller.post('/payouts', payout).expect(201);
    await seller.post('/payouts', payout).expect(201);

    expect(await getBalanceMinor(seller)).toBe(700);
  });

  test('returns the money of a payout that fails after being pending', async () => {
    const seller = await createPayableSeller();
    const createPayout = spyOnCreatePayout().mockResolvedValue({ status: 'pending' });
    await seller.post('/payouts', { amountMinor: 1000 }).expect(201);
    await server.runQueuedJobs();

    createPayout.mockResolvedValue({ status: 'failed' });
    await server.runScheduledJob('pollPendingTransfers');
    await server.runQueuedJobs();

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('sends a payout once an unreachable provider is back', async () => {
    const seller = await createPayableSeller();
    server.silenceLogs();
    const createPayout = spyOnCreatePayout().mockRejectedValue(new Error('ECONNREFUSED'));
    await seller.post('/payouts', { amountMinor: 1000 }).expect(201);
    await server.runQueuedJobs();

    createPayout.mockRestore();
    await server.runScheduledJob('pollPendingTransfers');
    await server.runQueuedJobs();

    const response = await seller.get('/wallet/entries?type=payout');
    expect(response.body.items).toMatchObject([{ transferStatus: 'settled' }]);
  });
});

test('credits a payment that could not be confirmed while the provider was down', async () => {
  const { seller, buyer, product } = await createLaunch(server);
  const order = await createOrder(buyer, product);
  server.silenceLogs();
  vi.spyOn(server.context.paymentProvider, 'getPayment').mockRejectedValueOnce(
    new Error('ECONNREFUSED')
  );
  await buyer.post(`/orders/${order.id}/confirm`, payOrder(server, order));

  await server.runScheduledJob('pollRecentOrders');
  await server.runQueuedJobs();

  expect(await getBalanceMinor(seller)).toBe(order.amountMinor);
});

describe('reconciliation', () => {
  const operationArbitrary = fc.oneof(
    fc.record({ type: fc.constant('sale'), quantity: fc.integer({ min: 1, max: 4 }) }),
    fc.record({ type: fc.constant('refund'), orderIndex: fc.nat(3) }),
    fc.record({
      type: fc.constant('payout'),
      amountMinor: fc.integer({ min: 1, max: 4000 }),
      status: fc.constantFrom('settled', 'pending', 'failed'),
    })
  );

  // Each function performs an operation and returns the expected change of the balance.
  const OPERATION_RUNNERS = {
    async sale({ buyer, product, orders }, { quantity }) {
      orders.push(await buyProduct(server, buyer, product, { quantity }));
      return quantity * product.priceMinor;
    },
    async refund({ seller, orders }, { orderIndex }) {
      const order = orders[orderIndex];
      if (!order) {
        return 0;
      }
      orders[orderIndex] = (await seller.post(`/orders/${order.id}/refund`)).body;
      return order.status === 'paid' ? -order.amountMinor : 0;
    },
    async payout({ seller, balanceMinor }, { amountMinor, status }) {
      spyOnCreatePayout().mockResolvedValue({ status });
      await seller.post('/payouts', { amountMinor });
      await server.runQueuedJobs();
      return amountMinor > balanceMinor || status === 'failed' ? 0 : -amountMinor;
    },
  };

  async function checkOperations(operations) {
    const model = { ...(await createLaunch(server)), orders: [], balanceMinor: 0 };
    await addVerifiedPayoutAccount(server, model.seller);
    for (const operation of operations) {
      model.balanceMinor += await OPERATION_RUNNERS[operation.type](model, operation);
    }
    expect(await getBalanceMinor(model.seller)).toBe(model.balanceMinor);
    expect(await runOperatorCommand(server, 'reconcile')).toMatchObject({ exitCode: 0 });
  }

  test('reconciles after any sequence of sales, refunds and payouts', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 6, maxLength: 14 });

    await fc.assert(fc.asyncProperty(operationsArbitrary, checkOperations), {
      seed: 8,
      numRuns: 10,
    });
  });

  test('names an order whose amount differs from its wallet entry', async () => {
    const { order } = await createSale(server);
    const setAmount = (amountMinor) =>
      server.context.database.execute(
        sql`UPDATE orders SET amount_minor = ${amountMinor} WHERE id = ${order.id}`
      );
    await setAmount(1200);
    onTestFinished(() => setAmount(1000));

    expect(await runOperatorCommand(server, 'reconcile')).toEqual({
      exitCode: 1,
      output: `sale entry of order ${order.id}: expected=1200 actual=1000`,
    });
  });
});
