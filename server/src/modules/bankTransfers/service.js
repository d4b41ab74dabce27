import { UnavailableError } from '../../http/errors.js';
import { eraseDeletedUsersDetails, lockLedger } from './queries.js';

export { selectBankDiscrepancies as listBankDiscrepancies } from './queries.js';

/** Runs `callback(transaction)` while no other operator command changes the bank records. */
export async function runWithLedgerLock({ database, settings }, callback) {
  if (!settings.bankAccount) {
    const detail = 'BANK_ACCOUNT_NAME, BANK_IBAN and BANK_BIC are not set';
    throw new UnavailableError('payments_unavailable', detail);
  }
  return database.runTransaction(async (transaction) => {
    await lockLedger(transaction);
    return callback(transaction);
  });
}

/** Erases the names and IBANs of deleted users to whom no money is pending or owed. */
export function eraseBankDetails({ database }) {
  return eraseDeletedUsersDetails(database);
}
