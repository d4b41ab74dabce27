import { SEPA_CURRENCY } from './identifiers.js';

// Service tag, version, character set (1 is UTF-8) and identification code.
const HEADER_LINES = ['BCD', '002', '1', 'SCT'];
const PURPOSE_CODE = '';

/**
 * Returns the text of an EPC069-12 QR code, from which a banking app fills in a transfer.
 *
 * @param {string} transfer.amount A decimal, such as "10.50".
 */
export function buildEpcQrCodeText({ accountName, iban, bic, amount, reference }) {
  const lines = [bic, accountName, iban, SEPA_CURRENCY + amount, PURPOSE_CODE, reference];
  return [...HEADER_LINES, ...lines].join('\n');
}
