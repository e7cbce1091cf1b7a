import { allowPreviewOrigin } from '@takeout/server/dev/preview-cors';
import { createSmtpMailer } from '@takeout/server/src/mail/smtp-mailer';
import { extractCode } from '@takeout/server/test/support/fake-mailer';
import { startSmtpInbox } from '@takeout/server/test/support/smtp-inbox';
import { createTestServer, type TestServer } from '@takeout/server/test/support/test-server';

export interface ApiServer extends TestServer {
  apiUrl: string;
  /** The code in the latest mail that SMTP delivered to `email`. Throws when there is none. */
  readSignInCode(email: string): string;
}

/** The real server on a throwaway database and a real SMTP receiver, with its clock stopped. */
export async function startApiServer(): Promise<ApiServer> {
  const inbox = await startSmtpInbox();
  const testServer = await createTestServer({
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'sign-in@takeout.example' }),
  });
  allowPreviewOrigin(testServer.server);

  return {
    ...testServer,
    apiUrl: await testServer.listen(),
    readSignInCode(email) {
      const mail = inbox.mails.findLast(({ recipients }) => recipients.includes(email));
      if (!mail) throw new Error(`No mail has been delivered to ${email}`);
      return extractCode(mail.text ?? '');
    },
    async close() {
      await testServer.close();
      await inbox.close();
    },
  };
}
