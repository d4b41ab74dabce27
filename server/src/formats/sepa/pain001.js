import XMLBuilder from 'fast-xml-builder';
import { formatDecimalAmount, sumAmounts } from '../money.js';
import { convertToMessageId, MAX_PARTY_NAME_LENGTH, SEPA_CURRENCY } from './identifiers.js';

// Characters that Unicode normalization does not reduce to the SEPA character set.
const TRANSLITERATIONS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  '&': '+',
  '’': "'",
};

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

function transliterateCharacter(character) {
  return (
    TRANSLITERATIONS[character] ?? TRANSLITERATIONS[character.toLowerCase()]?.toUpperCase() ?? ' '
  );
}

/** Banks may reject a whole file for one character outside the SEPA set. */
function formatPartyName(name) {
  const latinName = (name ?? '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^A-Za-z0-9/?:().,'+-]/gu, transliterateCharacter)
    .replace(/ +/g, ' ');
  return latinName.trim().slice(0, MAX_PARTY_NAME_LENGTH) || 'NOTPROVIDED';
}

function buildTransaction({ id, amountMinor, recipientName, recipientIban, remittanceText }) {
  const amount = formatDecimalAmount(amountMinor, SEPA_CURRENCY);
  return {
    PmtId: { EndToEndId: convertToMessageId(id) },
    Amt: { InstdAmt: { '@_Ccy': SEPA_CURRENCY, '#text': amount } },
    Cdtr: { Nm: formatPartyName(recipientName) },
    CdtrAcct: { Id: { IBAN: recipientIban } },
    RmtInf: { Ustrd: remittanceText },
  };
}

/** Returns a pain.001.001.09 message that pays `transfers` from `bankAccount`. */
export function buildTransferFile({ id, createdAt, transfers }, bankAccount) {
  const debtor = { Nm: formatPartyName(bankAccount.accountName) };
  const totals = {
    NbOfTxs: transfers.length,
    CtrlSum: formatDecimalAmount(sumAmounts(transfers), SEPA_CURRENCY),
  };
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: convertToMessageId(id),
          CreDtTm: createdAt.toISOString(),
          ...totals,
          InitgPty: debtor,
        },
        PmtInf: {
          PmtInfId: convertToMessageId(id),
          PmtMtd: 'TRF',
          BtchBookg: false,
          ...totals,
          PmtTpInf: { SvcLvl: { Cd: 'SEPA' } },
          ReqdExctnDt: { Dt: createdAt.toISOString().slice(0, 10) },
          Dbtr: debtor,
          DbtrAcct: { Id: { IBAN: bankAccount.iban } },
          DbtrAgt: { FinInstnId: { BICFI: bankAccount.bic } },
          ChrgBr: 'SLEV',
          CdtTrfTxInf: transfers.map(buildTransaction),
        },
      },
    },
  });
}
