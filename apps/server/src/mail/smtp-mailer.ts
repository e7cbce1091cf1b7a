import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

/** Under the app's 8 s request timeout, so that the user learns of a mail that was not sent. */
const SMTP_TIMEOUT_MS = 5000;

export function createSmtpMailer(
  { smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text }) {
      // As an object, the recipient is one address and is not parsed as a list.
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}
