import { describe, expect, test } from 'vitest';
import { readDevSettings } from '../../dev/devSettings.js';
import { buildStatement, TEST_BANK_VARIABLES } from '../../dev/payments/statements.js';
import { parseStatements } from '../../src/formats/sepa/camt053.js';
import {
  buildCreditorReference,
  findCreditorReferences,
  parseIban,
} from '../../src/formats/sepa/identifiers.js';
import { buildTransferFile } from '../../src/formats/sepa/pain001.js';
import { readTransfers } from '../support/bankTransfers.js';

function parseEntries(xml) {
  return parseStatements(Buffer.from(xml))[0].entries;
}

/** Returns a version 02 statement with one credit. */
function buildCreditXml({ amount = '30.00', status = 'BOOK', details = '' }) {
  return `<Document><BkToCstmrStmt><Stmt><Ntry>
    <Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd><Sts>${status}</Sts>
    <BookgDt><DtTm>2031-03-01T23:30:00-02:00</DtTm></BookgDt><NtryDtls>${details}</NtryDtls>
  </Ntry></Stmt></BkToCstmrStmt></Document>`;
}

function buildPartXml(amount) {
  return `<TxDtls><AmtDtls><TxAmt><Amt Ccy="EUR">${amount}</Amt></TxAmt></AmtDtls></TxDtls>`;
}

describe('identifiers', () => {
  test('computes the check digits of a creditor reference', () => {
    expect(buildCreditorReference('539007547034')).toBe('RF18539007547034');
  });

  test.each([
    'rf18539007547034',
    'RF18 5390 0754 7034',
    'RF18-5390-0754-7034',
    'Für Surf rf18 5390\u00a00754 7034 2 tickets',
    'RF18539007547034 / RF18 5390 0754 7034',
  ])('finds the reference in %j', (text) => {
    expect(findCreditorReferences(text)).toEqual(['RF18539007547034']);
  });

  test('reads an IBAN that was pasted with its label', () => {
    expect(parseIban('IBAN: de89 3704 0044 0532 0130 00 ')).toBe('DE89370400440532013000');
  });

  test.each(['DE89370400440532013001', 'BR1800360305000010009795493C1'])(
    'rejects the mistyped or non-SEPA IBAN %s',
    (iban) => {
      expect(() => parseIban(iban)).toThrow('not a valid IBAN of a SEPA country');
    }
  );
});

describe('camt.053', () => {
  test.each([
    ['19.99', 1999],
    ['8.2', 820],
    ['12', 1200],
    ['1.15000', 115],
  ])('reads the amount %s', (amount, amountMinor) => {
    expect(parseEntries(buildCreditXml({ amount }))).toMatchObject([{ amountMinor }]);
  });

  test.each(['10,50', '1.005', '-3.00', '1e3', ''])('rejects the amount %j', (amount) => {
    expect(() => parseEntries(buildCreditXml({ amount }))).toThrow('is not an amount');
  });

  test('keeps the booking date that the bank wrote', () => {
    expect(parseEntries(buildCreditXml({}))[0].bookingDate).toBe('2031-03-01');
  });

  test('skips a pending entry', () => {
    expect(parseEntries(buildCreditXml({ status: 'PDNG' }))).toEqual([]);
  });

  test('splits a collective booking', () => {
    const details = buildPartXml('10.00') + buildPartXml('20.00');

    const entries = parseEntries(buildCreditXml({ details }));

    expect(entries).toMatchObject([{ amountMinor: 1000 }, { amountMinor: 2000 }]);
  });

  test('keeps a collective booking whole when its parts do not add up', () => {
    const details = buildPartXml('10.00') + buildPartXml('25.00');

    expect(parseEntries(buildCreditXml({ details }))).toMatchObject([{ amountMinor: 3000 }]);
  });

  test.each([
    '<Strd><CdtrRefInf><Ref>RF18539007547034</Ref></CdtrRefInf></Strd>',
    '<Ustrd>Tickets RF185390</Ustrd><Ustrd>07547034</Ustrd>',
  ])('reads the reference from %s', (remittance) => {
    const details = `<TxDtls><RmtInf>${remittance}</RmtInf></TxDtls>`;

    const [{ remittanceText }] = parseEntries(buildCreditXml({ details }));

    expect(findCreditorReferences(remittanceText)).toEqual(['RF18539007547034']);
  });

  test('decodes character references in a name', () => {
    const debtor = '<Dbtr><Nm>J&#252;rgen &amp; S&#xF6;hne</Nm></Dbtr>';
    const details = `<TxDtls><RltdPties>${debtor}</RltdPties></TxDtls>`;

    expect(parseEntries(buildCreditXml({ details }))[0].payerName).toBe('Jürgen & Söhne');
  });

  test.each([
    ['a byte order mark and CRLF', (xml) => `\ufeff${xml.replaceAll('\n', '\r\n')}`],
    ['namespace prefixes', (xml) => xml.replace(/<(\/?)/g, '<$1camt:')],
  ])('reads a file with %s like the plain one', (_name, convertXml) => {
    const xml = buildStatement([{ amountMinor: 1000 }]).toString();

    expect(parseEntries(convertXml(xml))).toEqual(parseEntries(xml));
  });

  test.each([
    ['a truncated file', buildCreditXml({}).slice(0, -20), 'not well-formed XML'],
    ['a CSV export', 'Date;Amount\n2031-03-01;10,00', 'not well-formed XML'],
    ['an intraday report', '<Document><BkToCstmrAcctRpt/></Document>', 'not camt.053'],
  ])('rejects %s', (_name, xml, message) => {
    expect(() => parseEntries(xml)).toThrow(message);
  });
});

describe('pain.001', () => {
  function buildXml(transfers) {
    const defaults = { id: crypto.randomUUID(), amountMinor: 1, remittanceText: 'Payout' };
    const file = {
      id: crypto.randomUUID(),
      createdAt: new Date(),
      transfers: transfers.map((transfer) => ({ ...defaults, ...transfer })),
    };
    return buildTransferFile(file, readDevSettings(TEST_BANK_VARIABLES).bankAccount);
  }

  test('states the sum of its transfers', () => {
    expect(buildXml([{ amountMinor: 10 }, { amountMinor: 20 }])).toContain('<CtrlSum>0.30<');
  });

  test.each([
    ['Łucja Groß-Sørensen', 'Lucja Gross-Sorensen'],
    ['Zoë & <Band>', 'Zoe + Band'],
    ['A'.repeat(80), 'A'.repeat(70)],
  ])('writes the name %s in the SEPA character set', (recipientName, expectedName) => {
    expect(readTransfers(buildXml([{ recipientName }]))[0].name).toBe(expectedName);
  });
});

describe('settings', () => {
  test('names the bank variables that are missing', () => {
    expect(() => readDevSettings({ BANK_IBAN: TEST_BANK_VARIABLES.BANK_IBAN })).toThrow(
      /BANK_ACCOUNT_NAME is missing.*\n.*BANK_BIC is missing/
    );
  });

  test.each(Object.keys(TEST_BANK_VARIABLES))('rejects an invalid %s', (name) => {
    const variables = { ...TEST_BANK_VARIABLES, [name]: 'X'.repeat(71) };

    expect(() => readDevSettings(variables)).toThrow(`${name} is invalid`);
  });
});
