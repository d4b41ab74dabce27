import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_BANK_VARIABLES, TEST_PAYER_IBAN } from '../../dev/payments/statements.js';
import { convertToUuid } from '../../src/formats/sepa/identifiers.js';
import {
  buildDebit,
  buildReturn,
  createOperator,
  createTransferOrder,
} from '../support/bankTransfers.js';
import { requestEmailCode } from '../support/emailCodes.js';
import { addPayoutAccount, addVerifiedPayoutAccount, getBalanceMinor } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const OTHER_ACCOUNT = { holderName: 'Ada Lind', accountNumber: 'AT611904300234573201' };

const server = setUpTestServer({ variables: TEST_BANK_VARIABLES });
const { importEntries, importOpenEntry, exportTransfers, runCommand } = createOperator(server);

// Leaves no earlier test's transfer for the next export.
beforeEach(async () => {
  await exportTransfers();
});

async function createAccountHolder() {
  const user = await server.createUser();
  await addPayoutAccount(server, user);
  return user;
}

/** Returns a seller whose payout of 10.00 is the only unsent transfer. */
async function requestPayout() {
  const { seller, credit } = await createTransferOrder(server);
  await importEntries([credit]);
  await addVerifiedPayoutAccount(server, seller);
  await importEntries((await exportTransfers()).map(buildDebit));
  await seller.post('/payouts', { amountMinor: 1000 }).expect(201);
  return seller;
}

async function exportPayout() {
  const seller = await requestPayout();
  const [payout] = await exportTransfers();
  return { seller, payout };
}

async function refundSale(creditOverrides) {
  const sale = await createTransferOrder(server);
  await importEntries([{ ...sale.credit, ...creditOverrides }]);
  await sale.seller.post(`/orders/${sale.order.id}/refund`).expect(200);
  return sale;
}

async function getPayoutStatus(seller) {
  return (await seller.get('/wallet/entries?type=payout')).body.items[0].transferStatus;
}

function createOutputPath() {
  return path.join(server.context.settings.storageDirectory, `${crypto.randomUUID()}.xml`);
}

describe('payout accounts', () => {
  test('shows only a masked IBAN', async () => {
    const response = await (await server.createUser()).put('/payout-account', OTHER_ACCOUNT);

    expect(response.body.account.maskedNumber).toBe('AT •••• 3201');
    expect(response.text).not.toContain(OTHER_ACCOUNT.accountNumber);
  });

  test('rejects the code of another account', async () => {
    const code = await addPayoutAccount(server, await server.createUser());

    const response = await (await createAccountHolder()).post('/payout-account/verify', { code });

    expect(response.body.code).toBe('invalid_verification_code');
  });

  test.each([
    ['email_code_required', {}],
    ['code_expired', { emailCode: '123456' }],
    ['invalid_holder_name', { holderName: 'Ελένη' }],
  ])('refuses a change with %s', async (code, overrides) => {
    const user = await createAccountHolder();

    const response = await user.put('/payout-account', { ...OTHER_ACCOUNT, ...overrides });

    expect(response.body.code).toBe(code);
  });

  test('keeps the email code valid after a mistyped IBAN', async () => {
    const user = await createAccountHolder();
    const account = { ...OTHER_ACCOUNT, emailCode: await requestEmailCode(server, user.email) };
    await user.put('/payout-account', { ...account, accountNumber: 'AT61' }).expect(422);

    expect((await user.put('/payout-account', account)).status).toBe(200);
  });

  test('sends no cent to an account that was replaced before the export', async () => {
    const user = await createAccountHolder();
    const emailCode = await requestEmailCode(server, user.email);

    await user.put('/payout-account', { ...OTHER_ACCOUNT, emailCode });

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1, iban: OTHER_ACCOUNT.accountNumber },
    ]);
  });

  test('tells the user when the cent comes back', async () => {
    const user = await createAccountHolder();

    await importEntries((await exportTransfers()).map(buildReturn));

    expect((await user.get('/notifications')).body.items[0].linkPath).toBe('/wallet/payout');
  });
});

describe('exporting', () => {
  test('puts a transfer into one file when operators export in parallel', async () => {
    await requestPayout();

    const files = await Promise.all([1, 2, 3].map(() => exportTransfers()));

    expect(files.flat()).toHaveLength(1);
  });

  test('does not export a transfer again after polling it', async () => {
    await exportPayout();

    await server.runScheduledJob('pollPendingTransfers');
    await server.runQueuedJobs();

    expect(await exportTransfers()).toEqual([]);
  });

  test('claims no transfer when outputPath exists', async () => {
    await createAccountHolder();
    const outputPath = createOutputPath();
    await writeFile(outputPath, 'An earlier export');

    await expect(runCommand('export-transfers', outputPath)).rejects.toThrow('EEXIST');

    expect(await exportTransfers()).toHaveLength(1);
  });

  test('rewrites a lost file with the same content', async () => {
    await createAccountHolder();
    const [firstPath, secondPath] = [createOutputPath(), createOutputPath()];
    const [, fileId] = (await runCommand('export-transfers', firstPath)).match(/File: (.+)/);

    await runCommand('rewrite-file', fileId, secondPath);

    expect(await readFile(secondPath, 'utf8')).toBe(await readFile(firstPath, 'utf8'));
  });

  test('refuses to rewrite a file that the bank has executed', async () => {
    const { payout } = await exportPayout();
    await importEntries([buildDebit(payout)]);

    await expect(runCommand('rewrite-file', payout.batchId, createOutputPath())).rejects.toThrow(
      'already executed'
    );
  });
});

describe('payouts', () => {
  test('settles every transfer of a file that is debited as one sum', async () => {
    const seller = await requestPayout();
    await createAccountHolder();
    const [{ batchId }] = await exportTransfers();

    await importEntries([{ batchId, amountMinor: -1001 }]);

    expect(await getPayoutStatus(seller)).toBe('settled');
  });

  test.each([
    ['after its debit', [buildDebit, buildReturn]],
    ['before its debit', [buildReturn, buildDebit]],
    ['twice', [buildDebit, buildReturn, buildReturn]],
  ])('credits the wallet once for a return that is imported %s', async (_name, entryBuilders) => {
    const { seller, payout } = await exportPayout();

    for (const buildEntry of entryBuilders) {
      await importEntries([buildEntry(payout)]);
    }

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('lists a second debit of the same transfer', async () => {
    const { payout } = await exportPayout();
    await importEntries([buildDebit(payout)]);

    expect((await importOpenEntry(buildDebit(payout))).reason).toBe('transfer_mismatch');
  });

  test('credits the full payout for an assigned return from which the bank took a fee', async () => {
    const { seller, payout } = await exportPayout();
    const entry = await importOpenEntry({ ...buildReturn(payout), amountMinor: 700 });

    await runCommand('assign-transfer', entry.id, entry.messageId);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('credits the wallet for a payout that the bank refused', async () => {
    const { seller, payout } = await exportPayout();

    await runCommand('reject-transfer', payout.endToEndId);

    expect(await getBalanceMinor(seller)).toBe(1000);
  });

  test('refuses to reject a settled payout', async () => {
    const { payout } = await exportPayout();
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

describe('deleted accounts', () => {
  async function deleteUser(user) {
    await server.context.database.execute(
      sql`UPDATE users SET deleted_at = now(), email = NULL WHERE id = ${user.id}`
    );
    await server.runScheduledJob('eraseBankDetails');
  }

  async function listStoredDetails({ id }) {
    const rows = await server.context.database.queryRows(sql`
      SELECT holder_name, iban FROM bank_accounts WHERE user_id = ${id}
      UNION SELECT holder_name, masked_number FROM payout_accounts WHERE user_id = ${id}
      UNION SELECT recipient_name, recipient_iban FROM bank_transfers WHERE user_id = ${id}
      UNION SELECT payer_name, payer_iban FROM bank_entries WHERE user_id = ${id}
    `);
    return rows.flatMap(Object.values).filter(Boolean);
  }

  test('still pays out what was requested before the deletion', async () => {
    await deleteUser(await requestPayout());

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1000, iban: 'DE89370400440532013000' },
    ]);
  });

  test('erases the details of a seller once the payout has settled', async () => {
    const { seller, payout } = await exportPayout();
    await deleteUser(seller);
    await importEntries([buildDebit(payout)]);

    await server.runScheduledJob('eraseBankDetails');

    expect(await listStoredDetails(seller)).toEqual([]);
  });

  test('refunds a payment that arrives after the deletion', async () => {
    const { buyer, credit } = await createTransferOrder(server);
    await deleteUser(buyer);

    expect(await importEntries([credit])).toEqual(['refunded']);
  });

  test('erases the details of a buyer', async () => {
    const { buyer, credit } = await createTransferOrder(server);
    await importEntries([credit]);
    expect(await listStoredDetails(buyer)).toContain(TEST_PAYER_IBAN);

    await deleteUser(buyer);

    expect(await listStoredDetails(buyer)).toEqual([]);
  });

  test('keeps a returned payout as owed, since nobody can open its wallet', async () => {
    const { seller, payout } = await exportPayout();
    await deleteUser(seller);

    await importEntries([buildReturn(payout)]);

    expect(await runCommand('list-transfers')).toContain(
      `${convertToUuid(payout.endToEndId)}  payout  €10.00  returned, owed`
    );
  });
});
