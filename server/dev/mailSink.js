import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port that keeps every mail in memory. */
export async function startMailSink() {
  const mails = [];

  async function storeMail(stream, { envelope }) {
    const { subject, text, attachments } = await simpleParser(stream);
    mails.unshift({
      to: envelope.rcptTo[0].address,
      subject,
      text,
      attachments: attachments.map(({ filename, contentType }) => ({ filename, contentType })),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, connection, callback) =>
      storeMail(stream, connection).then(() => callback(), callback),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    /** Newest first. */
    listMails: (to) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
