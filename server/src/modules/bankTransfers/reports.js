import { formatMoney } from '../../formats/money.js';
import { maskIban, SEPA_CURRENCY } from '../../formats/sepa/identifiers.js';

// Some banks repeat the other party's IBAN in the remittance text.
const IBAN_PATTERN = /\b(?!RF)[A-Z]{2}\d{2}[A-Z0-9]{11,30}\b/g;

const OUTCOME_LABELS = {
  paid: 'Orders paid',
  refunded: 'Late payments to be refunded',
  settled: 'Transfers settled',
  returned: 'Transfers returned',
  duplicate: 'Entries imported before',
  open: 'Entries left for list-entries',
};

export function formatEuros(amountMinor) {
  return formatMoney(amountMinor, SEPA_CURRENCY);
}

function joinValues(values) {
  return values.filter(Boolean).join('  ');
}

/** Returns a heading line, and an indented line for each detail that has a value. */
function formatRecord(headingValues, valuesByLabel) {
  const detailLines = Object.entries(valuesByLabel)
    .filter(([, values]) => values.some(Boolean))
    .map(([label, values]) => `    ${label}: ${joinValues(values)}`);
  return [joinValues(headingValues), ...detailLines]
    .map((line) => line.replace(/\p{Control}/gu, ' '))
    .join('\n');
}

export function formatOutcomes(outcomes) {
  return Object.entries(OUTCOME_LABELS)
    .map(([key, label]) => `${label}: ${outcomes.filter((outcome) => outcome === key).length}`)
    .join('\n');
}

export function formatEntry(entry) {
  const { id, bookingDate, amountMinor, currency, reason, payerIban, reference } = entry;
  return formatRecord([id, bookingDate, formatMoney(amountMinor, currency), reason], {
    Payer: [entry.payerName, payerIban && maskIban(payerIban)],
    Text: [entry.remittanceText?.replace(IBAN_PATTERN, maskIban)],
    'Bank reference': [entry.bankReference],
    Order: [reference, reference && formatEuros(entry.orderAmountMinor)],
    'Transfer or file': [entry.messageId],
    User: [entry.email],
  });
}

export function formatOrder({ reference, orderDate, title, displayName, email }) {
  return formatRecord([reference, orderDate, title], { Buyer: [displayName, email] });
}

export function formatTransfer(transfer) {
  const { id, type, amountMinor, status, isOwed, fileId, recipientIban } = transfer;
  const pendingState = fileId ? 'exported' : 'in the next export';
  const state = isOwed ? `${status}, owed: needs resend-transfer` : pendingState;
  return formatRecord([id, type, formatEuros(amountMinor), state], {
    Recipient: [transfer.recipientName, recipientIban && maskIban(recipientIban), transfer.email],
    'Original credit': [transfer.bookingDate, transfer.bankReference],
    File: [fileId],
  });
}
