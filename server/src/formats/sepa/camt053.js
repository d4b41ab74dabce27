import { ENTITY_ACTION, EntityDecoder } from '@nodable/entities';
import { isMatch } from 'date-fns/isMatch';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { UnprocessableError } from '../../http/errors.js';
import { parseDecimalAmount, sumAmounts } from '../money.js';
import { decodeText } from '../textFiles.js';
import { normalizeIdentifier } from './identifiers.js';

/**
 * One booked transaction. A text that the bank left out is undefined.
 *
 * @typedef {object} StatementEntry
 * @property {string} bookingDate YYYY-MM-DD.
 * @property {number} amountMinor Negative for a debit.
 * @property {string} currency
 * @property {boolean} isReturn It returns or reverses an earlier transaction.
 * @property {string} remittanceText
 * @property {string} [bankReference]
 * @property {string} [endToEndId]
 * @property {string} [batchId] The PmtInfId of the file that ordered it.
 * @property {string} [payerName]
 * @property {string} [payerIban]
 */

const LIST_ELEMENTS = ['Stmt', 'Bal', 'Ntry', 'NtryDtls', 'TxDtls', 'Ustrd', 'Strd', 'AddtlRmtInf'];
const PLACEHOLDERS = ['', 'NOTPROVIDED', 'NONREF'];

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  // Decodes numeric character references, such as &#252;, and no entity that the file declares.
  entityDecoder: new EntityDecoder({ onInputEntity: () => ENTITY_ACTION.BLOCK }),
  isArray: (name) => LIST_ELEMENTS.includes(name),
});

function createStatementError(detail) {
  return new UnprocessableError('invalid_statement', detail);
}

/** The parser alone accepts a truncated file. */
function assertWellFormed(xml) {
  try {
    SyntaxValidator.validate(xml);
  } catch ({ line, message }) {
    throw createStatementError(`The file is not well-formed XML at line=${line}: ${message}`);
  }
}

function readText(element) {
  // Payers write some of this text, and it is printed on the operator's terminal.
  const text = (element?.['#text'] ?? '').replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ').trim();
  return PLACEHOLDERS.includes(text) ? undefined : text.normalize('NFC');
}

function readCode(element, { name, codes }) {
  const code = readText(element);
  if (!codes.includes(code)) {
    throw createStatementError(`${name}=${code} is not one of ${codes.join(', ')}`);
  }
  return code;
}

function readDate(element, name) {
  const text = readText(element?.Dt ?? element?.DtTm);
  const date = text?.match(/^\d{4}-\d\d-\d\d/)?.[0];
  if (!date || !isMatch(date, 'yyyy-MM-dd')) {
    throw createStatementError(`${name}=${text} is not a date in the form YYYY-MM-DD`);
  }
  return date;
}

function readMoney(amountElement, directionElement) {
  const currency = amountElement?.['@_Ccy'];
  const text = readText(amountElement);
  const amountMinor = /^[A-Z]{3}$/.test(currency) ? parseDecimalAmount(text, currency) : undefined;
  if (amountMinor === undefined) {
    throw createStatementError(`Amt=${text} with Ccy=${currency} is not an amount such as 10.50`);
  }
  const direction = readCode(directionElement, { name: 'CdtDbtInd', codes: ['CRDT', 'DBIT'] });
  return { amountMinor: direction === 'CRDT' ? amountMinor : -amountMinor, currency };
}

function readAccountNumber(account) {
  const text = readText(account?.Id?.IBAN ?? account?.Id?.Othr?.Id);
  return text && normalizeIdentifier(text);
}

function readRemittanceText({ RmtInf, AddtlTxInf }) {
  const structuredElements = (RmtInf?.Strd ?? []).flatMap(({ CdtrRefInf, AddtlRmtInf = [] }) => [
    CdtrRefInf?.Ref,
    ...AddtlRmtInf,
  ]);
  const elements = [...structuredElements, ...(RmtInf?.Ustrd ?? []), AddtlTxInf];
  return elements.map(readText).filter(Boolean).join(' ');
}

/** @returns {StatementEntry} */
function readTransaction(entry, { details = {}, money }) {
  const { Refs, RltdPties, RtrInf } = details;
  const { Dbtr, DbtrAcct } = (money.amountMinor > 0 && RltdPties) || {};
  return {
    ...money,
    bookingDate: readDate(entry.BookgDt ?? entry.ValDt, 'BookgDt'),
    isReturn: Boolean(RtrInf) || ['true', '1'].includes(readText(entry.RvslInd)),
    remittanceText: readRemittanceText(details) || (readText(entry.AddtlNtryInf) ?? ''),
    bankReference: readText(entry.AcctSvcrRef) ?? readText(Refs?.AcctSvcrRef),
    endToEndId: readText(Refs?.EndToEndId),
    batchId: readText(Refs?.PmtInfId ?? entry.NtryDtls?.[0].Btch?.PmtInfId),
    // Newer versions wrap the party in Pty.
    payerName: readText((Dbtr?.Pty ?? Dbtr)?.Nm),
    payerIban: readAccountNumber(DbtrAcct),
  };
}

/** Returns the parts of a collective booking, or undefined unless they add up to `total`. */
function splitBooking(entry, { allDetails, total }) {
  const amountElements = allDetails.map(
    ({ Amt, AmtDtls }) => Amt ?? AmtDtls?.TxAmt?.Amt ?? AmtDtls?.InstdAmt?.Amt
  );
  if (amountElements.some((element) => element?.['@_Ccy'] !== total.currency)) {
    return undefined;
  }
  const parts = allDetails.map((details, index) => ({
    details,
    money: readMoney(amountElements[index], details.CdtDbtInd ?? entry.CdtDbtInd),
  }));
  return sumAmounts(parts.map((part) => part.money)) === total.amountMinor ? parts : undefined;
}

function readEntry(entry) {
  const total = readMoney(entry.Amt, entry.CdtDbtInd);
  const allDetails = (entry.NtryDtls ?? []).flatMap(({ TxDtls = [] }) => TxDtls);
  if (allDetails.length <= 1) {
    return [readTransaction(entry, { details: allDetails[0], money: total })];
  }
  const parts = splitBooking(entry, { allDetails, total }) ?? [{ money: total }];
  return parts.map((part) => readTransaction(entry, part));
}

function isBooked({ Sts }) {
  const codes = ['BOOK', 'PDNG', 'INFO', 'FUTR'];
  return readCode(Sts?.Cd ?? Sts, { name: 'Sts', codes }) === 'BOOK';
}

function readStatement({ Acct, Bal = [], Ntry = [] }) {
  return {
    iban: readAccountNumber(Acct),
    // A SubTp marks the balance at the end of one page of a longer statement.
    closingBalances: Bal.filter(
      ({ Tp }) => readText(Tp?.CdOrPrtry?.Cd) === 'CLBD' && !Tp.SubTp
    ).map(({ Amt, CdtDbtInd, Dt }) => ({
      ...readMoney(Amt, CdtDbtInd),
      date: readDate(Dt, 'Bal/Dt'),
    })),
    entries: Ntry.filter(isBooked)
      .flatMap(readEntry)
      .filter((entry) => entry.amountMinor !== 0),
  };
}

/**
 * Reads the statements of a camt.053 file, version 02 or later.
 *
 * @returns {{ iban?: string, closingBalances: object[], entries: StatementEntry[] }[]}
 */
export function parseStatements(bytes) {
  const xml = decodeText(bytes).trim();
  assertWellFormed(xml);
  const statements = parser.parse(xml).Document?.BkToCstmrStmt?.Stmt;
  if (!statements) {
    throw createStatementError('The file is not camt.053: it has no Document/BkToCstmrStmt/Stmt');
  }
  return statements.map(readStatement);
}
