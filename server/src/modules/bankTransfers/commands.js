import fileCommands from './fileCommands.js';
import {
  assignPayment,
  assignTransfer,
  dismissEntry,
  listCandidateOrders,
  listOpenEntries,
  returnCredit,
} from './openEntries.js';
import { listOpenTransfers, rejectTransfer, resendTransfer } from './outgoingTransfers.js';
import { listRepeatableEntries } from './repeatedEntries.js';
import { formatEntry, formatEuros, formatOrder, formatTransfer } from './reports.js';

function buildListResult(records, formatRecord) {
  return { output: records.map(formatRecord).join('\n') || 'There are none.' };
}

function formatAssignment({ order, surplusMinor }) {
  if (!order) {
    return `Recorded as a partial payment. ${formatEuros(-surplusMinor)} is still missing.`;
  }
  const summary = `Order ${order.id} is ${order.status}.`;
  return surplusMinor > 0
    ? `${summary} The surplus of ${formatEuros(surplusMinor)} goes back to the payer.`
    : summary;
}

export default [
  ...fileCommands,
  {
    name: 'list-entries',
    parameters: [],
    description: 'Lists the statement entries that matched no order or transfer.',
    run: async (context) => buildListResult(await listOpenEntries(context), formatEntry),
  },
  {
    name: 'list-repeats',
    parameters: [],
    description: 'Lists the entries that the bank may have booked twice, by the closing balances.',
    run: async (context) => buildListResult(await listRepeatableEntries(context), formatEntry),
  },
  {
    name: 'find-orders',
    parameters: ['entryId'],
    description: 'Lists the newest unpaid orders that have the amount of a credit.',
    run: async (context, entryId) =>
      buildListResult(await listCandidateOrders(context, { entryId }), formatOrder),
  },
  {
    name: 'assign-payment',
    parameters: ['entryId', 'reference'],
    description: 'Counts a credit towards an order, and sends back any surplus.',
    run: async (context, entryId, reference) => ({
      output: formatAssignment(await assignPayment(context, { entryId, reference })),
    }),
  },
  {
    name: 'return-payment',
    parameters: ['entryId'],
    description: 'Sends a credit back to its payer with the next export.',
    run: async (context, entryId) => ({
      output: formatTransfer(await returnCredit(context, { entryId })),
    }),
  },
  {
    name: 'assign-transfer',
    parameters: ['entryId', 'transferId'],
    description: 'Records an entry as the debit or the return of a transfer, or of a whole file.',
    async run(context, entryId, transferId) {
      const { feeMinor } = await assignTransfer(context, { entryId, transferId });
      return { output: `Assigned, with a bank fee of ${formatEuros(feeMinor)}.` };
    },
  },
  {
    name: 'dismiss-entry',
    parameters: ['entryId'],
    description: 'Removes an entry that needs no action, such as a bank fee, from the list.',
    async run(context, entryId) {
      await dismissEntry(context, { entryId });
      return { output: 'Dismissed.' };
    },
  },
  {
    name: 'list-transfers',
    parameters: [],
    description: 'Lists the outgoing transfers that are not settled yet, or failed and are owed.',
    run: async (context) => buildListResult(await listOpenTransfers(context), formatTransfer),
  },
  {
    name: 'reject-transfer',
    parameters: ['transferId'],
    description: 'Records that the bank refused a transfer. A payout goes back to its wallet.',
    async run(context, transferId) {
      await rejectTransfer(context, { transferId });
      return { output: 'Rejected.' };
    },
  },
  {
    name: 'resend-transfer',
    parameters: ['transferId', 'recipientName', 'iban'],
    description: 'Sends an owed amount to the given account with the next export.',
    run: async (context, transferId, recipientName, iban) => ({
      output: formatTransfer(await resendTransfer(context, { transferId, recipientName, iban })),
    }),
  },
];
