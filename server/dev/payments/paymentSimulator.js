import sql from 'sql-template-tag';
import { deriveVerificationCode } from '../../src/modules/bankTransfers/outgoingTransfers.js';
import { importStatement } from '../../src/modules/bankTransfers/statements.js';
import { getOrder } from '../../src/modules/orders/orderState.js';
import { buildOrderCredit, buildStatement } from './statements.js';

function createBankSimulator(context) {
  const { database, settings, paymentProvider } = context;
  return {
    async recordPayment(orderId) {
      const credit = buildOrderCredit(await getOrder(database, orderId));
      await importStatement(context, buildStatement([credit], settings.bankAccount));
      const [payment] = await paymentProvider.listPayments(orderId);
      return payment;
    },
    async listVerifications() {
      const accounts = await database.queryRows(sql`
        SELECT id AS account_ref, recipient_name AS holder_name FROM bank_transfers
        WHERE type = 'verification' ORDER BY created_at DESC
      `);
      return accounts.map((account) => ({
        ...account,
        code: deriveVerificationCode(settings, account.accountRef),
      }));
    },
  };
}

/** Returns `recordPayment(orderId)` and `listVerifications()` for the provider that is in use. */
export function getPaymentSimulator(context) {
  return context.settings.bankAccount ? createBankSimulator(context) : context.paymentProvider;
}
