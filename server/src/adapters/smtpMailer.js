import nodemailer from 'nodemailer';

// Below the app's 10-second request timeout, so that a sign-in request gets its 503.
const SMTP_TIMEOUT_MS = 8000;

/**
 * @typedef {object} Mailer
 * @property {(mail: Mail) => Promise<void>} sendMail Rejects unless the SMTP server accepted it.
 *
 * @typedef {object} Mail
 * @property {string} to
 * @property {string} subject
 * @property {string} text
 * @property {{ method: string, content: string }} [icalEvent]
 * @property {{ filename: string, content: string, encoding: string }[]} [attachments]
 */

/** @returns {Mailer} */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: mailFrom,
        to: { address: to },
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
}
