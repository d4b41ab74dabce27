import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { buildOrderCredit, buildStatement } from '../../dev/payments/statements.js';
import { parseDecimalAmount } from '../../src/formats/money.js';
import { listOpenEntries } from '../../src/modules/bankTransfers/openEntries.js';
import { importStatement } from '../../src/modules/bankTransfers/statements.js';
import { createTransferFile } from '../../src/modules/bankTransfers/transferFiles.js';
import { runOperatorCommand } from './commands.js';
import { addPayoutAccount, addVerifiedPayoutAccount, createLaunch, createOrder } from './sales.js';

export const OTHER_ACCOUNT = { holderName: 'Ada Lind', accountNumber: 'AT611904300234573201' };

const parser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'CdtTrfTxInf' });

/** Reads a pain.001 file as a bank would. */
export function readTransfers(xml) {
  const { PmtInfId, CdtTrfTxInf } = parser.parse(xml).Document.CstmrCdtTrfInitn.PmtInf;
  return CdtTrfTxInf.map(({ PmtId, Amt, Cdtr, CdtrAcct, RmtInf }) => ({
    batchId: PmtInfId,
    endToEndId: PmtId.EndToEndId,
    amountMinor: parseDecimalAmount(Amt.InstdAmt, 'EUR'),
    name: Cdtr.Nm,
    iban: CdtrAcct.Id.IBAN,
    text: RmtInf.Ustrd,
  }));
}

export function buildDebit({ endToEndId, amountMinor }) {
  return { endToEndId, amountMinor: -amountMinor };
}

export function buildReturn({ endToEndId, amountMinor }) {
  return { endToEndId, amountMinor, isReturn: true };
}

export function createXmlPath(server) {
  return path.join(server.context.settings.storageDirectory, `${crypto.randomUUID()}.xml`);
}

/** Returns the operator's actions on a server from setUpTestServer. */
export function createOperator(server) {
  const operator = {
    importEntries: (entries, options) =>
      importStatement(server.context, buildStatement(entries, options)),

    /** Imports an entry that matches nothing, and returns it as it is listed. */
    async importOpenEntry(entry) {
      const bankReference = crypto.randomUUID();
      await operator.importEntries([{ ...entry, bankReference }]);
      const openEntries = await listOpenEntries(server.context);
      return openEntries.find((openEntry) => openEntry.bankReference === bankReference);
    },

    async exportTransfers() {
      const file = await createTransferFile(server.context);
      return file ? readTransfers(file.xml) : [];
    },

    runCommand: async (...values) => (await runOperatorCommand(server, ...values)).output,
  };
  return operator;
}

/** As createLaunch, with the buyer's pending `order`, its `reference` and the `credit` that pays it. */
export async function createTransferOrder(server, overrides) {
  const launch = await createLaunch(server, overrides);
  const order = await createOrder(launch.buyer, launch.product);
  const { reference } = order.checkout.bankTransfer;
  return { ...launch, order, reference, credit: buildOrderCredit(order) };
}

export async function createAccountHolder(server) {
  const user = await server.createUser();
  await addPayoutAccount(server, user);
  return user;
}

/** Returns a seller whose payout of 10.00 is the only unsent transfer. */
export async function requestPayout(server) {
  const { importEntries, exportTransfers } = createOperator(server);
  const { seller, credit } = await createTransferOrder(server);
  await importEntries([credit]);
  await addVerifiedPayoutAccount(server, seller);
  await importEntries((await exportTransfers()).map(buildDebit));
  await seller.post('/payouts', { amountMinor: 1000 }).expect(201);
  return seller;
}

export async function exportPayout(server) {
  const seller = await requestPayout(server);
  const [payout] = await createOperator(server).exportTransfers();
  return { seller, payout };
}
