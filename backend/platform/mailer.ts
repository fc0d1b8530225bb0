import { setMaxListeners } from 'node:events';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import PQueue from 'p-queue';
import { operatorOf } from '../operator';
import type { Settings } from '../settings';
import { translatorFor } from '../wording';
import { asHtml, asText, type Letter, LOGO_ID } from './mailLayout';

export interface Mail extends Letter {
  to: string;
}

export interface Mailer {
  /** Tries once. Mail of a higher priority goes first. */
  send(mail: Mail, priority?: number): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  check(): Promise<void>;
  /** Fires when the server stops. */
  closed: AbortSignal;
  close(): Promise<void>;
}

// Less than the app waits for a reply, so that a silent mail server is reported as what it is.
export const SILENCE_MS = 10_000;
// Small mail hosts allow three, and `check` takes one of its own.
const CONNECTIONS = 2;

/** Not the error's message, in which a mail server may quote the mail. */
export function describeMailFailure(error: unknown) {
  const {
    code,
    command,
    responseCode = 0,
    response = '',
    handedOver = false,
  } = error as {
    code?: string;
    command?: string;
    responseCode?: number;
    response?: string;
    handedOver?: boolean;
  };
  return {
    reason: code,
    command,
    responseCode,
    temporary: responseCode < 500 && command !== 'API',
    // The mail server fell silent after it had been given the text.
    mayHaveArrived: handedOver && !responseCode,
    // 5.1.7 and 5.1.8 are about the sender.
    badAddress: command !== 'MAIL FROM' && /^5\d\d[ -]#?5\.1\.(?![78]\b)\d/.test(response),
  };
}

/** The header fields of RFC 8058, with which a mail program unsubscribes its reader in one click. */
const unsubscribeHeaders = (url: string) => ({
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

interface Watched {
  onStream: (text: Readable) => Readable;
}

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: CONNECTIONS,
    maxRequeues: 0,
    dnsTimeout: SILENCE_MS,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
  transport.use('stream', ({ message, data }, done) => {
    message.processFunc((data as Watched).onStream);
    done();
  });
  const operator = operatorOf(settings);
  const queue = new PQueue({ concurrency: CONNECTIONS });
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let checking: Promise<unknown> | undefined;

  async function sendNow({ to, ...letter }: Mail) {
    stopping.signal.throwIfAborted();
    const signature = translatorFor(letter.language)('mail.signature', operator);
    let stream: Readable | undefined;
    const message = {
      from: settings.MAIL_FROM,
      replyTo: operator.email,
      to,
      subject: letter.subject,
      text: asText(letter, signature),
      html: asHtml(letter, signature),
      attachments: letter.logo && [{ filename: 'logo.png', content: letter.logo.png, cid: LOGO_ID }],
      headers: {
        'Auto-Submitted': 'auto-generated',
        ...(letter.unsubscribe && unsubscribeHeaders(letter.unsubscribe.oneClickUrl)),
      },
      onStream: (text: Readable) => (stream = text),
    };
    await transport.sendMail(message).catch((error: Error) => {
      throw Object.assign(error, { handedOver: stream?.readableDidRead });
    });
  }

  return {
    send: (mail, priority = 0) => queue.add(() => sendNow(mail), { priority }),
    async check() {
      await (checking ??= transport.verify().finally(() => (checking = undefined)));
    },
    closed: stopping.signal,
    async close() {
      await Promise.race([queue.onIdle(), setTimeout(SILENCE_MS, undefined, { ref: false })]);
      stopping.abort();
      transport.close();
    },
  };
}
