import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  paragraphs: string[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async send({ to, subject, paragraphs }) {
      await transport.sendMail({ from: MAIL_FROM, to, subject, text: paragraphs.join('\n\n') });
    },
  };
}
