import type { User } from '@pathlamp/domain/accounts/user';
import { CODE_MINUTES } from '@pathlamp/domain/auth';
import type { Catalogue } from '@pathlamp/locales/message';
import type { Call } from '../../context';
import type { Letter } from '../../platform/mailLayout';
import { translatorFor } from '../../wording';
import { deliverLater } from '../mail/delivery';

type LetterName = keyof Catalogue['accounts']['letters'];

// No letter quotes a name: whoever types someone else's address must not get to write to them.
type Facts = { email?: string; provider?: string };

/** In its reader's language. Someone whose language isn't known asked for it themselves, so the request's will do. */
export function accountLetter(call: Call, reader: User | undefined, name: LetterName, facts?: Facts): Letter {
  const language = reader?.locale ?? call.language;
  const t = translatorFor(language);
  const text = (part: 'subject' | 'body' | 'postscript') =>
    t(`accounts.letters.${name}.${part}`, { ...facts, minutes: CODE_MINUTES, defaultValue: '' });
  return {
    language,
    subject: text('subject'),
    paragraphs: text('body').split('\n'),
    postscript: text('postscript'),
  };
}

/** Tells of a change to an account, unless its address may be a stranger's. */
export function notify(call: Call, user: User, name: LetterName, facts?: Facts) {
  const { email, emailVerified } = user;
  if (email && emailVerified) deliverLater(call, { to: email, ...accountLetter(call, user, name, facts) });
}
