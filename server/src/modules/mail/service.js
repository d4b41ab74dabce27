import { addJob } from '../../database/jobs.js';
import { findEmailAddress } from '../users/service.js';

/**
 * Sends a mail to a user after the executor's transaction commits, retrying while SMTP is down.
 *
 * @param {{ userId: string } & Omit<import('../../adapters/smtpMailer.js').Mail, 'to'>} mail
 */
export function queueMail(executor, mail) {
  return addJob(executor, 'sendQueuedMail', mail);
}

export async function sendQueuedMail({ database, mailer }, { userId, ...content }) {
  const to = await findEmailAddress(database, userId);
  // The account may have been deleted since the mail was queued.
  if (to) {
    await mailer.sendMail({ to, ...content });
  }
}

/** Returns an HTTP link for a mail that opens the app at `linkPath`. */
export function buildAppLink({ publicUrl }, linkPath) {
  return `${publicUrl}/web/open${linkPath}`;
}
