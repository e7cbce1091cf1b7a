export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
}
