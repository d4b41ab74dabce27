import { readFile, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_BANK_VARIABLES, TEST_PAYER_IBAN } from '../../dev/payments/statements.js';
import { convertToUuid } from '../../src/formats/sepa/identifiers.js';
import {
  buildDebit,
  buildReturn,
  createAccountHolder,
  createOperator,
  createTransferOrder,
  createXmlPath,
  exportPayout,
  OTHER_ACCOUNT,
  requestPayout,
} from '../support/bankTransfers.js';
import { listItems } from '../support/requests.js';
import { getBalanceMinor } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ variables: TEST_BANK_VARIABLES });
const { importEntries, importOpenEntry, exportTransfers, runCommand } = createOperator(server);

// Leaves no earlier test's transfer for the next export.
beforeEach(async () => {
  await exportTransfers();
});

async function refundSale(creditOverrides) {
  const sale = await createTransferOrder(server);
  await importEntries([{ ...sale.credit, ...creditOverrides }]);
  await sale.seller.post(`/orders/${sale.order.id}/refund`).expect(200);
  return sale;
}

async function getPayoutStatus(seller) {
  return (await listItems(seller, '/wallet/entries?type=payout'))[0].transferStatus;
}

describe('exporting', () => {
  test('puts a transfer into one file when operators export in parallel', async () => {
    await requestPayout(server);

    const files = await Promise.all([1, 2, 3].map(() => exportTransfers()));

    expect(files.flat()).toHaveLength(1);
  });

  test('does not export a transfer again after polling it', async () => {
    await exportPayout(server);

    await server.runScheduledJob('pollPendingTransfers');
    await server.runQueuedJobs();

    expect(await exportTransfers()).toEqual([]);
  });

  test('claims no transfer when outputPath exists', async () => {
    await createAccountHolder(server);
    const outputPath = createXmlPath(server);
    await writeFile(outputPath, 'An earlier export');

    await expect(runCommand('export-transfers', outputPath)).rejects.toThrow('EEXIST');

    expect(await exportTransfers()).toHaveLength(1);
  });

  test('rewrites a lost file with the same content', async () => {
    await createAccountHolder(server);
    const [firstPath, secondPath] = [createXmlPath(server), createXmlPath(server)];
    const [, fileId] = (await runCommand('export-transfers', firstPath)).match(/File: (.+)/);

    await runCommand('rewrite-file', fileId, secondPath);

    expect(await readFile(secondPath, 'utf8')).toBe(await readFile(firstPath, 'utf8'));
  });

  test('refuses to rewrite a file that the bank has executed', async () => {
    const { payout } = await exportPayout(server);
    await importEntries([buildDebit(payout)]);

    await expect(runCommand('rewrite-file', payout.batchId, createXmlPath(server))).rejects.toThrow(
      'already executed'
    );
  });
});

describe('payouts', () => {
  test('settles every transfer of a file that is debited as one sum', async () => {
    const seller = await requestPayout(server);
    await createAccountHolder(server);
    const [{ batchId }] = await exportTransfers();

    await importEntries([{ batchId, amountMinor: -1001 }]);

    expect(await getPayoutStatus(seller)).toBe('settled');
  });

  test.each([
    ['after its debit', [buildDebit, buildReturn]],
    ['before its debit', [buildReturn, buildDebit]],
    ['twice', [buildDebit, buildReturn, buildReturn]],
  ])('credits the wallet once for a return that is imported %s', async (_name, entryBuilders) => {
    const { seller, payout } = await exportPayout(server);

    for (const buildEntry of entryBuilders) {
      await importEntries([buildEntry(payout)]);
    }

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('lists a second debit of the same transfer', async () => {
    const { payout } = await exportPayout(server);
    await importEntries([buildDebit(payout)]);

    expect((await importOpenEntry(buildDebit(payout))).reason).toBe('transfer_mismatch');
  });

  test('credits the full payout for an assigned return from which the bank took a fee', async () => {
    const { seller, payout } = await exportPayout(server);
    const entry = await importOpenEntry({ ...buildReturn(payout), amountMinor: 700 });

    await runCommand('assign-transfer', entry.id, entry.messageId);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('credits the wallet for a payout that the bank refused', async () => {
    const { seller, payout } = await exportPayout(server);

    await runCommand('reject-transfer', payout.endToEndId);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('refuses to reject a settled payout', async () => {
    const { payout } = await exportPayout(server);
    await importEntries([buildDebit(payout)]);

    await expect(runCommand('reject-transfer', payout.endToEndId)).rejects.toThrow(
      'status=settled'
    );
  });
});

describe('refunds', () => {
  async function importReturnedRefund() {
    await refundSale();
    const [refund] = await exportTransfers();
    await importEntries([buildDebit(refund), buildReturn(refund)]);
    return convertToUuid(refund.endToEndId);
  }

  function resendTransfer(transferId) {
    return runCommand('resend-transfer', transferId, 'Ada Lind', OTHER_ACCOUNT.accountNumber);
  }

  test('go to the account that paid', async () => {
    await refundSale({ payerName: 'Ida Berg' });

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1000, name: 'Ida Berg', iban: TEST_PAYER_IBAN },
    ]);
  });

  test('are listed as owed when the statement named no IBAN', async () => {
    const { buyer } = await refundSale({ payerIban: '' });

    await exportTransfers();

    expect(await runCommand('list-transfers')).toMatch(new RegExp(`owed.*\n.*${buyer.email}`));
  });

  test('are reported by reconcile after a return', async () => {
    const transferId = await importReturnedRefund();

    expect(await runCommand('reconcile')).toContain(transferId);
  });

  test('are sent to another account once after a return', async () => {
    const transferId = await importReturnedRefund();

    await Promise.allSettled([resendTransfer(transferId), resendTransfer(transferId)]);

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1000, iban: OTHER_ACCOUNT.accountNumber },
    ]);
  });
});
