import { hash } from 'node:crypto';
import { parseStatements } from '../../formats/sepa/camt053.js';
import {
  findCreditorReferences,
  normalizeIdentifier,
  SEPA_CURRENCY,
} from '../../formats/sepa/identifiers.js';
import { UnprocessableError } from '../../http/errors.js';
import { confirmPayment } from '../orders/payments.js';
import { insertEntry } from './entryQueries.js';
import { matchEntry } from './matching.js';
import { upsertBalance } from './queries.js';
import { runWithLedgerLock } from './service.js';

export function buildFingerprint(identity, occurrenceNumber) {
  return hash('sha256', identity + occurrenceNumber);
}

/**
 * Adds `references`, `identity` and `fingerprint` to one statement's entries. Stored fingerprints
 * depend on these fields: changing them would import old transactions again.
 */
function identifyEntries(entries) {
  const countsByIdentity = new Map();
  return entries.map((entry) => {
    // Some banks put what the payer typed as the reference into EndToEndId.
    const references = findCreditorReferences(`${entry.remittanceText} ${entry.endToEndId ?? ''}`);
    // A bank's own reference is optional, and shared by the parts of a collective booking.
    const identity = JSON.stringify([
      entry.bookingDate,
      entry.amountMinor,
      entry.currency,
      entry.payerIban,
      entry.endToEndId,
      references,
      entry.bankReference ?? normalizeIdentifier(entry.remittanceText),
    ]);
    // Equal transactions within one statement are separate payments.
    const occurrenceCount = (countsByIdentity.get(identity) ?? 0) + 1;
    countsByIdentity.set(identity, occurrenceCount);
    const fingerprint = buildFingerprint(identity, occurrenceCount);
    return { ...entry, references, identity, fingerprint };
  });
}

/** Returns the statements of the operator's account, with their entries identified. */
export function selectOwnStatements(statements, { iban }) {
  const ownStatements = statements.filter((statement) => statement.iban === iban);
  if (ownStatements.length === 0) {
    const detail = `The statement is for account=${statements[0].iban}, expected BANK_IBAN=${iban}`;
    throw new UnprocessableError('invalid_statement', detail);
  }
  return ownStatements.map((statement) => ({
    ...statement,
    entries: identifyEntries(statement.entries),
  }));
}

async function recordStatements(transaction, { statements, clock }) {
  const results = [];
  for (const entry of statements.flatMap(({ entries }) => entries)) {
    const newRow = await insertEntry(transaction, entry);
    results.push(
      newRow
        ? await matchEntry(transaction, { entry: { ...entry, id: newRow.id }, clock })
        : { outcome: 'duplicate' }
    );
  }
  for (const balance of statements.flatMap(({ closingBalances }) => closingBalances)) {
    if (balance.currency === SEPA_CURRENCY) {
      await upsertBalance(transaction, balance);
    }
  }
  return results;
}

/**
 * Records a camt.053 file in one transaction, then confirms the orders that it pays.
 *
 * @returns {Promise<('paid' | 'refunded' | 'settled' | 'returned' | 'open' | 'duplicate')[]>}
 *   The outcome of each entry.
 */
export async function importStatement(context, bytes) {
  const { settings, clock } = context;
  const allStatements = parseStatements(bytes);
  const results = await runWithLedgerLock(context, (transaction) => {
    const statements = selectOwnStatements(allStatements, settings.bankAccount);
    return recordStatements(transaction, { statements, clock });
  });
  const outcomes = [];
  for (const { outcome, payment } of results) {
    outcomes.push(payment ? (await confirmPayment(context, payment)).status : outcome);
  }
  return outcomes;
}
