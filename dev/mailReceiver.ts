import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

/** A real SMTP server on loopback that hands each mail to its caller instead of delivering it. */
export async function startMailReceiver(
  onMail: (mail: ReceivedMail) => void,
  options: SMTPServerOptions = {},
) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        onMail({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
  });
  // A server that is killed mid-send resets its connection.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
