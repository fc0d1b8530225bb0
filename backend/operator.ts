import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from './settings';

/** Who runs this server and where to write to them: the sender of its mail, unless the settings say otherwise. */
export function operatorOf({ OPERATOR_NAME, OPERATOR_EMAIL, MAIL_FROM }: Settings) {
  const [sender] = addressparser(MAIL_FROM, { flatten: true });
  const email = OPERATOR_EMAIL ?? sender?.address ?? MAIL_FROM;
  return { name: OPERATOR_NAME ?? (sender?.name || email), email };
}
