import { UnprocessableError } from '../../http/errors.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** Returns the address in the form that is stored: without outer spaces, in lower case. */
export function parseEmailAddress(text) {
  const email = text.trim().normalize('NFC').toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new UnprocessableError('invalid_email', 'email is not of the form name@host.tld');
  }
  return email;
}
