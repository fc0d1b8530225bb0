import QRCode from 'qrcode';
import type { ReceivedMail } from './mailReceiver';
import { INVITE_CODE, PASSWORD, TEST_LOGINS } from './sample/people';

function print(margin: string, lines: string[]) {
  console.log(`\n${lines.join('\n').replace(/^/gm, margin)}\n`);
}

export function printMail({ recipients, subject, text = '' }: ReceivedMail) {
  print('  │ ', [`Mail to ${recipients.join(', ')}: ${subject}`, '', text.trim()]);
}

export async function printWelcome(address: string, phoneAddress: string | undefined) {
  const phone = phoneAddress
    ? [
        `On a phone, scan this with Expo Go or a development build (${phoneAddress}):`,
        await QRCode.toString(phoneAddress, { type: 'terminal', small: true }),
      ]
    : ['To try it on a phone: npm run dev -- --lan'];
  print('  ', [
    `Pathlamp is ready at ${address}`,
    '',
    `Sign in with the password ${PASSWORD} as:`,
    ...TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(22)}${about}`),
    `Or create an account, and join Riverside Chapel with the code ${INVITE_CODE}.`,
    '',
    ...phone,
    'Mail appears here. Ctrl-C stops everything.',
  ]);
}
