import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { startSmtpInbox } from '../support/smtp-inbox';

const MAIL_FROM = 'Takeout Finder <no-reply@example.com>';
const MAIL = { to: 'aki@example.com', subject: '確認コード', text: 'コード: 123456\n' };

async function setUpInbox() {
  const { smtpUrl, mails, close } = await startSmtpInbox();
  onTestFinished(close);
  return { mails, mailer: createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }) };
}

it('delivers Japanese text unchanged', async () => {
  const { mailer, mails } = await setUpInbox();

  await mailer.sendMail(MAIL);

  expect(mails).toMatchObject([{ recipients: [MAIL.to], subject: MAIL.subject, text: MAIL.text }]);
});

it('rejects when the mail server never sends its greeting', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(silentServer.address() as AddressInfo).port}`;
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }, 50);

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
