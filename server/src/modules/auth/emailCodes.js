import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { UnavailableError, UnprocessableError } from '../../http/errors.js';
import { consumeIpRateLimit, consumeRateLimit } from '../../http/rateLimits.js';
import { signValue } from '../../http/secrets.js';
import { parseEmailAddress } from '../users/emailAddresses.js';
import * as queries from './queries.js';

const CODE_VALIDITY_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_LIMITS = [
  { name: 'codes_per_15_minutes', maxCount: 5, windowSeconds: 900 },
  { name: 'codes_per_day', maxCount: 20, windowSeconds: 86_400 },
];

function hashCode(settings, { email, code }) {
  return signValue(settings, 'email-code', `${email}\n${code}`);
}

/** Mails a new code, which replaces any earlier one for that address. */
export async function sendEmailCode(context, { email: emailText, ipAddress }) {
  const { database, settings, clock, mailer, logger } = context;
  const email = parseEmailAddress(emailText);
  await consumeIpRateLimit(context, { name: 'codes_per_ip', ipAddress });
  for (const limit of ADDRESS_LIMITS) {
    await consumeRateLimit(context, limit, email);
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await queries.upsertCode(database, {
    email,
    codeHash: hashCode(settings, { email, code }),
    expiresAt: addMinutes(clock.getCurrentTime(), CODE_VALIDITY_MINUTES),
  });
  try {
    // Sent directly: a queued job would store the code in plain text.
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Roomtone code`,
      text:
        `Your Roomtone code is ${code}.\n\n` +
        'It works once, for ten minutes. If you did not ask for it, you can ignore this email.',
    });
  } catch (error) {
    logger.error({ error }, 'Sending an email code failed');
    throw new UnavailableError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Uses up the code and returns the verified address. */
export async function consumeEmailCode({ database, settings, clock }, input) {
  const email = parseEmailAddress(input.email);
  const code = input.code.normalize('NFKC').replace(/[\s-]/g, '');

  // Each attempt is counted by an atomic update before it is compared, so parallel ones count too.
  const attempt = await queries.incrementAttemptCount(database, email);
  if (!attempt || attempt.expiresAt <= clock.getCurrentTime()) {
    throw new UnprocessableError('code_expired', 'email has no unexpired, unused code');
  }
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    const detail = `The code allows ${MAX_ATTEMPT_COUNT} attempts`;
    throw new UnprocessableError('code_attempts_exceeded', detail);
  }
  const codeHash = hashCode(settings, { email, code });
  if (!(await queries.deleteMatchingCode(database, { email, codeHash }))) {
    throw new UnprocessableError('invalid_code', 'code does not match');
  }
  return email;
}

export function deleteExpiredCodes({ database, clock }) {
  return queries.deleteCodesExpiredBefore(database, clock.getCurrentTime());
}
