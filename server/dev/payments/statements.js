import { randomUUID } from 'node:crypto';
import XMLBuilder from 'fast-xml-builder';
import { formatDecimalAmount } from '../../src/formats/money.js';
import { convertToMessageId } from '../../src/formats/sepa/identifiers.js';

export const TEST_BANK_VARIABLES = {
  BANK_ACCOUNT_NAME: 'Roomtone Test GmbH',
  BANK_IBAN: 'DE36 0000 0000 0000 0000 00',
  BANK_BIC: 'TESTDEB0XXX',
};
export const TEST_PAYER_IBAN = 'NL91ABNA0417164300';

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

function buildAmount({ amountMinor, currency = 'EUR' }) {
  return {
    Amt: { '@_Ccy': currency, '#text': formatDecimalAmount(Math.abs(amountMinor), currency) },
    CdtDbtInd: amountMinor < 0 ? 'DBIT' : 'CRDT',
  };
}

function buildEntry({
  status = 'BOOK',
  bookingDate = new Date().toISOString().slice(0, 10),
  bankReference = convertToMessageId(randomUUID()),
  payerName = 'Test Payer',
  payerIban = TEST_PAYER_IBAN,
  ...entry
}) {
  return {
    ...buildAmount(entry),
    RvslInd: entry.isReturn,
    Sts: { Cd: status },
    BookgDt: { Dt: bookingDate },
    AcctSvcrRef: bankReference,
    BkTxCd: '',
    NtryDtls: {
      TxDtls: {
        Refs: { PmtInfId: entry.batchId, EndToEndId: entry.endToEndId ?? 'NOTPROVIDED' },
        RltdPties: { Dbtr: { Pty: { Nm: payerName } }, DbtrAcct: { Id: { IBAN: payerIban } } },
        RmtInf: { Ustrd: entry.remittanceText },
      },
    },
  };
}

/** Returns the bytes of a camt.053 statement. An entry needs only `amountMinor`. */
export function buildStatement(entries, { iban = TEST_BANK_VARIABLES.BANK_IBAN, balance } = {}) {
  const statement = {
    Id: 'test',
    Acct: { Id: { IBAN: iban.replaceAll(' ', '') } },
    Bal: balance && {
      Tp: { CdOrPrtry: { Cd: 'CLBD' } },
      ...buildAmount(balance),
      Dt: { Dt: balance.date },
    },
    Ntry: entries.map(buildEntry),
  };
  const header = { MsgId: 'test', CreDtTm: new Date().toISOString() };
  const xml = builder.build({
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:camt.053.001.08',
      BkToCstmrStmt: { GrpHdr: header, Stmt: statement },
    },
  });
  return Buffer.from(xml);
}

/** Returns the statement entry that pays `order` exactly. */
export function buildOrderCredit({ amountMinor, checkout }) {
  return { amountMinor, remittanceText: checkout.bankTransfer.reference };
}
