import { isSEPACountry, isValidIBAN } from 'ibantools';
import { UnprocessableError } from '../../http/errors.js';

export const SEPA_CURRENCY = 'EUR';
export const MAX_PARTY_NAME_LENGTH = 70;
export const REFERENCE_DIGIT_COUNT = 12;

const REFERENCE_PATTERN = new RegExp(`RF\\d{2}\\d{${REFERENCE_DIGIT_COUNT}}`, 'g');

/** Returns the electronic form of an IBAN, a BIC or a reference: capitals and digits only. */
export function normalizeIdentifier(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Returns the printed form of an IBAN or a reference, in groups of four. */
export function formatIdentifier(identifier) {
  return identifier.match(/.{1,4}/g).join(' ');
}

export function isSepaIban(iban) {
  return isValidIBAN(iban) && isSEPACountry(iban.slice(0, 2));
}

export function parseIban(text) {
  const iban = normalizeIdentifier(text).replace(/^IBAN/, '');
  if (!isSepaIban(iban)) {
    const detail = 'The account number is not a valid IBAN of a SEPA country';
    throw new UnprocessableError('invalid_account_number', detail);
  }
  return iban;
}

export function maskIban(iban) {
  return `${iban.slice(0, 2)} •••• ${iban.slice(-4)}`;
}

/** Returns the ISO 11649 creditor reference for a string of digits. */
export function buildCreditorReference(digits) {
  // MOD 97-10 over the digits followed by "RF00", where R is 27 and F is 15.
  const checkNumber = 98n - (BigInt(`${digits}271500`) % 97n);
  return `RF${String(checkNumber).padStart(2, '0')}${digits}`;
}

/** Finds references in free text. Their fixed length separates them from any digits that follow. */
export function findCreditorReferences(text) {
  return [...new Set(normalizeIdentifier(text).match(REFERENCE_PATTERN))];
}

/** An ISO 20022 identifier holds 35 characters, so a UUID is sent without its hyphens. */
export function convertToMessageId(uuid) {
  return uuid.replaceAll('-', '');
}

/** Returns undefined for an identifier that is not a UUID. */
export function convertToUuid(messageId = '') {
  const hexDigits = convertToMessageId(messageId).toLowerCase();
  return /^[0-9a-f]{32}$/.test(hexDigits)
    ? hexDigits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
    : undefined;
}
