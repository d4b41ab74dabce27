import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildStatement,
  TEST_BANK_VARIABLES,
  TEST_PAYER_IBAN,
} from '../../dev/payments/statements.js';
import { formatIdentifier } from '../../src/formats/sepa/identifiers.js';
import { importStatement } from '../../src/modules/bankTransfers/statements.js';
import { createOperator, createTransferOrder } from '../support/bankTransfers.js';
import { listItems } from '../support/requests.js';
import { createOrder, getBalanceMinor, getFutureDate, TEST_IBAN } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer({ variables: TEST_BANK_VARIABLES });
const { importEntries, importOpenEntry, exportTransfers, runCommand } = createOperator(server);

// Leaves no earlier test's transfer for the next export.
beforeEach(async () => {
  await exportTransfers();
});

describe('checkout', () => {
  test('gives an EPC QR code with the account, the amount and the reference', async () => {
    const { order, reference } = await createTransferOrder(server);

    expect(order.checkout.bankTransfer.qrCodeText).toBe(
      `BCD\n002\n1\nSCT\nTESTDEB0XXX\nRoomtone Test GmbH\nDE36000000000000000000\nEUR10.00\n\n${reference}`
    );
  });

  test('mails the instructions once when the order is repeated', async () => {
    const { buyer, product, reference } = await createTransferOrder(server);

    await createOrder(buyer, product);

    expect(await server.listMails(buyer.email)).toMatchObject([
      {
        text: expect.stringContaining(`Reference: ${formatIdentifier(reference)}`),
        attachments: [{ filename: 'bank-transfer.png' }],
      },
    ]);
  });

  test('reserves the seats for three days', async () => {
    const { order } = await createTransferOrder(server);

    expect(Date.parse(order.expiresAt) - Date.parse(order.createdAt)).toBe(3 * 86_400_000);
  });

  test('ends the reservation when the event starts', async () => {
    const { order, product } = await createTransferOrder(server, { date: getFutureDate(1) });

    expect(order.expiresAt).toBe(product.date);
  });

  test('offers only EUR for a launch', async () => {
    const seller = await server.createUser();

    expect((await seller.get('/wallet')).body.launchCurrencies).toEqual(['EUR']);
  });

  test('links the launch page to the order that awaits payment', async () => {
    const { buyer, product, order } = await createTransferOrder(server);

    const page = await createWebVisitor(server, buyer).get(new URL(product.publicUrl).pathname);

    expect(page.text).toContain(`href="/web/orders/${order.id}"`);
  });

  test('does not accept the reference as proof of payment', async () => {
    const { buyer, order, reference } = await createTransferOrder(server);

    const response = await buyer.post(`/orders/${order.id}/confirm`, { paymentRef: reference });

    expect(response.body.code).toBe('payment_not_confirmed');
  });
});

describe('an unpaid order', () => {
  async function listMailTexts(user) {
    return (await server.listMails(user.email)).map((mail) => mail.text);
  }

  test('tells its buyer when it expires', async () => {
    const { buyer } = await createTransferOrder(server);
    server.clock.advanceTime({ days: 4 });

    await server.runScheduledJob('expireOrders');

    expect(await listMailTexts(buyer)).toContainEqual(expect.stringContaining('no longer held'));
  });

  test.each([
    ['cancelled', (seller, { id }) => seller.post(`/products/${id}/cancel`)],
    ['deleted', (seller, { id }) => seller.delete(`/products/${id}`)],
  ])('tells its buyer not to pay when the launch is %s', async (_name, endLaunch) => {
    const { seller, buyer, product } = await createTransferOrder(server);

    await endLaunch(seller, product);

    expect(await listMailTexts(buyer)).toContainEqual(expect.stringContaining('don’t send'));
  });
});

describe('importing a statement', () => {
  test('credits the seller for a reference inside other text', async () => {
    const { seller, credit, reference } = await createTransferOrder(server);
    const remittanceText = `Show ${formatIdentifier(reference).toLowerCase()} 1 ticket`;

    await importEntries([{ ...credit, remittanceText }]);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('notifies the buyer', async () => {
    const { buyer, credit } = await createTransferOrder(server);

    await importEntries([credit]);

    expect((await listItems(buyer, '/notifications'))[0].text).toMatch('Your payment arrived');
  });

  test('grants a pack', async () => {
    const buyer = await server.createUser();
    const { checkout } = await createOrder(buyer, { id: 'credits-100' });

    await importEntries([{ amountMinor: 300, endToEndId: checkout.bankTransfer.reference }]);

    expect((await buyer.get('/me')).body.aiCredits).toBe(120);
  });

  test.each(['B-1', 'NONREF'])(
    'skips the overlap of two statements with bankReference=%s',
    async (bankReference) => {
      const firstCredit = { ...(await createTransferOrder(server)).credit, bankReference };
      const secondCredit = { ...(await createTransferOrder(server)).credit, bankReference };
      await importEntries([firstCredit]);

      expect(await importEntries([secondCredit, firstCredit])).toEqual(['paid', 'duplicate']);
    }
  );

  test('keeps two identical payments of one day apart', async () => {
    const credit = { ...(await createTransferOrder(server)).credit, bankReference: 'NONREF' };

    expect(await importEntries([credit, credit])).toEqual(['paid', 'open']);
  });

  test('records a payment once when operators import in parallel', async () => {
    const bytes = buildStatement([(await createTransferOrder(server)).credit]);

    const outcomes = await Promise.all([1, 2, 3].map(() => importStatement(server.context, bytes)));

    expect(outcomes.flat().sort()).toEqual(['duplicate', 'duplicate', 'paid']);
  });

  test('confirms the order by a job when the command fails after its commit', async () => {
    const { seller, credit } = await createTransferOrder(server);
    const failingContext = { ...server.context, paymentProvider: null };
    await expect(importStatement(failingContext, buildStatement([credit]))).rejects.toThrow();

    await server.runQueuedJobs();

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('rejects the statement of another account', async () => {
    const importPromise = importEntries([{ amountMinor: 1000 }], { iban: TEST_IBAN });

    await expect(importPromise).rejects.toThrow('expected BANK_IBAN');
  });

  test('refunds a payment that arrives after an event that was brought forward', async () => {
    const { seller, product, credit } = await createTransferOrder(server);
    await seller.patch(`/products/${product.id}`, { date: getFutureDate(1) }).expect(200);
    server.clock.advanceTime({ days: 2 });

    expect(await importEntries([credit])).toEqual(['refunded']);
  });

  test('refunds a payment that arrives after its seat has gone', async () => {
    const { product, credit } = await createTransferOrder(server, { seats: 1 });
    server.clock.advanceTime({ days: 4 });
    await createOrder(await server.createUser(), product);

    await importEntries([credit]);

    expect(await exportTransfers()).toMatchObject([{ amountMinor: 1000, iban: TEST_PAYER_IBAN }]);
  });

  test.each([
    ['short', { amountMinor: 999 }],
    ['excess', { amountMinor: 1001 }],
    ['wrong_currency', { currency: 'CHF' }],
    ['unknown', { remittanceText: 'Concert' }],
    ['reversal', { isReturn: true }],
    ['reversal', { amountMinor: -1000 }],
  ])('lists an entry as %s and credits nothing for %j', async (reason, overrides) => {
    const { seller, credit } = await createTransferOrder(server);

    const entry = await importOpenEntry({ ...credit, ...overrides });

    expect(entry.reason).toBe(reason);
    expect(await getBalanceMinor(seller)).toBe(0);
  });

  test('lists a second payment as repeated', async () => {
    const { credit } = await createTransferOrder(server);
    await importEntries([credit]);

    expect((await importOpenEntry(credit)).reason).toBe('repeated');
  });

  test('lists a payment that names two orders as ambiguous', async () => {
    const sales = [await createTransferOrder(server), await createTransferOrder(server)];
    const remittanceText = sales.map((sale) => sale.reference).join(', ');

    expect((await importOpenEntry({ amountMinor: 1000, remittanceText })).reason).toBe('ambiguous');
  });

  test('reports a missing statement through the closing balances', async () => {
    await importEntries([], { balance: { date: '2020-03-02', amountMinor: 5000 } });
    await importEntries([{ amountMinor: 700, bookingDate: '2020-03-04' }], {
      balance: { date: '2020-03-04', amountMinor: 6000 },
    });

    expect(await runCommand('reconcile')).toContain(
      '2020-03-02 and 2020-03-04: expected=1000 actual=700'
    );
  });
});
