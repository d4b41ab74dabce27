import { writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildStatement,
  TEST_BANK_VARIABLES,
  TEST_PAYER_IBAN,
} from '../../dev/payments/statements.js';
import { createOperator, createTransferOrder, createXmlPath } from '../support/bankTransfers.js';
import { getBalanceMinor, TEST_IBAN } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ variables: TEST_BANK_VARIABLES });
const { importEntries, importOpenEntry, exportTransfers, runCommand } = createOperator(server);

// Leaves no earlier test's transfer for the next export.
beforeEach(async () => {
  await exportTransfers();
});

describe('resolving an open entry', () => {
  test('lists an entry with its IBANs masked', async () => {
    await importOpenEntry({ amountMinor: 450, payerName: 'Ida', remittanceText: TEST_PAYER_IBAN });

    expect(await runCommand('list-entries')).toMatch(/Ida +NL •••• 4300\s+Text: NL •••• 4300/);
  });

  test('finds the unpaid orders with the same amount', async () => {
    const { reference } = await createTransferOrder(server, { priceMinor: 1234 });
    const entry = await importOpenEntry({ amountMinor: 1234 });

    expect(await runCommand('find-orders', entry.id)).toContain(reference);
  });

  test('credits the seller for an assigned payment', async () => {
    const { seller, reference } = await createTransferOrder(server);
    const entry = await importOpenEntry({ amountMinor: 1000 });

    await runCommand('assign-payment', entry.id, reference);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('names the amount that a short payment leaves missing', async () => {
    const { reference } = await createTransferOrder(server);
    const entry = await importOpenEntry({ amountMinor: 600 });
    await runCommand('assign-payment', entry.id, reference);

    const repeatedOutput = await runCommand('assign-payment', entry.id, reference);

    expect(repeatedOutput).toContain('€4.00 is still missing');
  });

  test.each([[[1250]], [[600, 650]]])(
    'sends back the surplus of the payments %j',
    async (amounts) => {
      const { order, reference } = await createTransferOrder(server);

      for (const amountMinor of amounts) {
        await runCommand('assign-payment', (await importOpenEntry({ amountMinor })).id, reference);
      }

      expect(await exportTransfers()).toMatchObject([{ amountMinor: 250, iban: TEST_PAYER_IBAN }]);
      expect(await runCommand('reconcile')).not.toContain(order.id);
    }
  );

  test('refuses to combine payments from two accounts', async () => {
    const { reference } = await createTransferOrder(server);
    await runCommand('assign-payment', (await importOpenEntry({ amountMinor: 600 })).id, reference);
    const entry = await importOpenEntry({ amountMinor: 400, payerIban: TEST_IBAN });

    await expect(runCommand('assign-payment', entry.id, reference)).rejects.toThrow(
      'another account'
    );
  });

  test('refuses to assign a payment to a paid order', async () => {
    const { credit, reference } = await createTransferOrder(server);
    await importEntries([credit]);
    const entry = await importOpenEntry(credit);

    await expect(runCommand('assign-payment', entry.id, reference)).rejects.toThrow('already paid');
  });

  test('returns a payment to its payer', async () => {
    const entry = await importOpenEntry({ amountMinor: 777 });

    await runCommand('return-payment', entry.id);

    expect(await exportTransfers()).toMatchObject([{ amountMinor: 777, iban: TEST_PAYER_IBAN }]);
  });

  test('refuses to return a debit', async () => {
    const entry = await importOpenEntry({ amountMinor: -490 });

    await expect(runCommand('return-payment', entry.id)).rejects.toThrow('not a credit');
  });

  test('lets only one of two parallel operators resolve an entry', async () => {
    const { reference } = await createTransferOrder(server);
    const entry = await importOpenEntry({ amountMinor: 1000 });

    const results = await Promise.allSettled([
      runCommand('assign-payment', entry.id, reference),
      runCommand('return-payment', entry.id),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('no longer lists a dismissed entry', async () => {
    const entry = await importOpenEntry({ amountMinor: -490 });

    await runCommand('dismiss-entry', entry.id);

    expect(await runCommand('list-entries')).not.toContain(entry.id);
  });
});

describe('equal payments without a bank reference in separate statements', () => {
  /** Imports two payments of 10.00 on one day of `year`, which no other test may use. */
  async function importEqualPayments(year) {
    const date = `${year}-03-02`;
    const { credit } = await createTransferOrder(server);
    const entry = { ...credit, bookingDate: date, bankReference: 'NONREF' };
    const inputPath = createXmlPath(server);
    await importEntries([], { balance: { date: `${year}-03-01`, amountMinor: 0 } });
    await importEntries([entry], { balance: { date, amountMinor: 1000 } });
    await writeFile(inputPath, buildStatement([entry], { balance: { date, amountMinor: 2000 } }));
    await runCommand('import-statement', inputPath);
    const [, entryId] = (await runCommand('list-repeats')).match(`(\\S+)  ${date}`);
    return { date, entry, addRepeat: () => runCommand('add-repeat', entryId, inputPath) };
  }

  test('returns the second payment once it is added', async () => {
    const { addRepeat } = await importEqualPayments(2011);
    const [entryId] = (await addRepeat()).split(' ');

    await runCommand('return-payment', entryId);

    expect(await exportTransfers()).toMatchObject([{ amountMinor: 1000, iban: TEST_PAYER_IBAN }]);
  });

  test('reconciles the day once the second payment is added', async () => {
    const { date, addRepeat } = await importEqualPayments(2012);

    await addRepeat();

    expect(await runCommand('reconcile')).not.toContain(`and ${date}`);
  });

  test('adds no payment that the closing balance does not show', async () => {
    const { addRepeat } = await importEqualPayments(2013);
    await addRepeat();

    await expect(addRepeat()).rejects.toThrow('no second booking');
  });

  test('skips the added payment in a later statement that has both', async () => {
    const { entry, addRepeat } = await importEqualPayments(2014);
    await addRepeat();

    expect(await importEntries([entry, entry])).toEqual(['duplicate', 'duplicate']);
  });
});
