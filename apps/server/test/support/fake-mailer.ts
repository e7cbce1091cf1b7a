import { CODE_LENGTH } from '@takeout/domain/account/sign-in';
import type { Mail } from '../../src/mail/mailer';

export function extractCode(mailText: string) {
  const code = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(mailText)?.[0];
  if (!code) throw new Error(`The mail contains no code: ${mailText}`);
  return code;
}

/** Records the mails that it would send. */
export function createFakeMailer() {
  const mailer = {
    sentMails: [] as Mail[],
    isAvailable: true,

    async sendMail(mail: Mail) {
      if (!mailer.isAvailable) throw new Error('The fake mailer is unavailable');
      mailer.sentMails.push(mail);
    },

    getLastCode(email: string) {
      const mail = mailer.sentMails.findLast(({ to }) => to === email);
      if (!mail) throw new Error(`No mail was sent to ${email}`);
      return extractCode(mail.text);
    },
  };
  return mailer;
}
