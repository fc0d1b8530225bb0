import { createTransport } from 'nodemailer';
import { operatorOf } from '../operator';
import type { Settings } from '../settings';
import { asHtml, asText, type Letter } from './mailLayout';

interface Mail extends Letter {
  to: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Less than the app waits for a reply, so that a silent mail server is reported as what it is.
const SILENCE_MS = 10_000;

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SILENCE_MS,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
  const operator = operatorOf(settings);
  const signature = `Sent by ${operator.name}. Questions? Write to ${operator.email}.`;
  return {
    async send({ to, ...letter }) {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        replyTo: operator.email,
        to,
        subject: letter.subject,
        text: asText(letter, signature),
        html: asHtml(letter, signature),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
