import { parseStatements } from '../../formats/sepa/camt053.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { insertEntry, selectEntry, selectRepeatableEntries, updateEntry } from './entryQueries.js';
import { runWithLedgerLock } from './service.js';
import { buildFingerprint, selectOwnStatements } from './statements.js';

// Equal transactions of one day that have no bank reference and are in separate statements are
// imported as one. Only the closing balances show that the bank booked another.

export function listRepeatableEntries({ database }) {
  return selectRepeatableEntries(database);
}

async function getRepeatableEntry(executor, entryId) {
  const entry = (await selectRepeatableEntries(executor)).find(({ id }) => id === entryId);
  if (!entry) {
    const detail = `entryId=${entryId} is not listed by list-repeats: the closing balances show no second booking`;
    throw new ConflictError('entry_not_repeatable', detail);
  }
  return entry;
}

/** Uses the fingerprint that a statement with both bookings gives the second, which it then skips. */
async function insertNextOccurrence(transaction, entry, occurrenceNumber = 2) {
  const fingerprint = buildFingerprint(entry.identity, occurrenceNumber);
  const newRow = await insertEntry(transaction, { ...entry, fingerprint });
  return newRow ?? insertNextOccurrence(transaction, entry, occurrenceNumber + 1);
}

/** Records another booking of an entry, which the statement in `bytes` shows, as an open entry. */
export function addRepeatedEntry(context, { entryId, bytes }) {
  const allStatements = parseStatements(bytes);
  return runWithLedgerLock(context, async (transaction) => {
    const { fingerprint, orderId, userId } = await getRepeatableEntry(transaction, entryId);
    const entry = selectOwnStatements(allStatements, context.settings.bankAccount)
      .flatMap(({ entries }) => entries)
      .find((statementEntry) => statementEntry.fingerprint === fingerprint);
    if (!entry) {
      throw new NotFoundError(`The statement has no transaction equal to entryId=${entryId}`);
    }

    const { id } = await insertNextOccurrence(transaction, entry);
    await updateEntry(transaction, id, { reason: 'repeated', orderId, userId });
    return selectEntry(transaction, id);
  });
}
