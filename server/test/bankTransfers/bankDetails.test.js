import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_BANK_VARIABLES, TEST_PAYER_IBAN } from '../../dev/payments/statements.js';
import { convertToUuid } from '../../src/formats/sepa/identifiers.js';
import {
  buildDebit,
  buildReturn,
  createAccountHolder,
  createOperator,
  createTransferOrder,
  exportPayout,
  OTHER_ACCOUNT,
  requestPayout,
} from '../support/bankTransfers.js';
import { requestEmailCode } from '../support/emailCodes.js';
import { listItems } from '../support/requests.js';
import { addPayoutAccount } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ variables: TEST_BANK_VARIABLES });
const { importEntries, exportTransfers, runCommand } = createOperator(server);

// Leaves no earlier test's transfer for the next export.
beforeEach(async () => {
  await exportTransfers();
});

describe('payout accounts', () => {
  test('shows only a masked IBAN', async () => {
    const response = await (await server.createUser()).put('/payout-account', OTHER_ACCOUNT);

    expect(response.body.account.maskedNumber).toBe('AT •••• 3201');
    expect(response.text).not.toContain(OTHER_ACCOUNT.accountNumber);
  });

  test('rejects the code of another account', async () => {
    const code = await addPayoutAccount(server, await server.createUser());

    const response = await (
      await createAccountHolder(server)
    ).post('/payout-account/verify', { code });

    expect(response.body.code).toBe('invalid_verification_code');
  });

  test.each([
    ['email_code_required', {}],
    ['code_expired', { emailCode: '123456' }],
    ['invalid_holder_name', { holderName: 'Ελένη' }],
  ])('refuses a change with %s', async (code, overrides) => {
    const user = await createAccountHolder(server);

    const response = await user.put('/payout-account', { ...OTHER_ACCOUNT, ...overrides });

    expect(response.body.code).toBe(code);
  });

  test('keeps the email code valid after a mistyped IBAN', async () => {
    const user = await createAccountHolder(server);
    const account = { ...OTHER_ACCOUNT, emailCode: await requestEmailCode(server, user.email) };
    await user.put('/payout-account', { ...account, accountNumber: 'AT61' }).expect(422);

    expect((await user.put('/payout-account', account)).status).toBe(200);
  });

  test('sends no cent to an account that was replaced before the export', async () => {
    const user = await createAccountHolder(server);
    const emailCode = await requestEmailCode(server, user.email);

    await user.put('/payout-account', { ...OTHER_ACCOUNT, emailCode });

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1, iban: OTHER_ACCOUNT.accountNumber },
    ]);
  });

  test('tells the user when the cent comes back', async () => {
    const user = await createAccountHolder(server);

    await importEntries((await exportTransfers()).map(buildReturn));

    expect((await listItems(user, '/notifications'))[0].linkPath).toBe('/wallet/payout');
  });
});

describe('deleted accounts', () => {
  async function deleteUser(user) {
    // After the event, so that the deletion refunds no ticket.
    server.clock.advanceTime({ days: 31 });
    const code = await requestEmailCode(server, user.email);
    await user.post('/me/deletion', { code }).expect(204);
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
    await deleteUser(await requestPayout(server));

    expect(await exportTransfers()).toMatchObject([
      { amountMinor: 1000, iban: 'DE89370400440532013000' },
    ]);
  });

  test('erases the details of a seller once the payout has settled', async () => {
    const { seller, payout } = await exportPayout(server);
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
    const { seller, payout } = await exportPayout(server);
    await deleteUser(seller);

    await importEntries([buildReturn(payout)]);

    expect(await runCommand('list-transfers')).toContain(
      `${convertToUuid(payout.endToEndId)}  payout  €10.00  returned, owed`
    );
  });
});
