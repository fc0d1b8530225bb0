import type { User } from '@pathlamp/domain/accounts/user';
import { CODE_MINUTES } from '@pathlamp/domain/auth';
import type { Catalogue } from '@pathlamp/locales/message';
import type { Call } from '../../context';
import type { Letter } from '../../platform/mailLayout';
import { deliverLater } from '../mail/delivery';

type LetterName = keyof Catalogue['accounts']['letters'];

// No letter quotes a name: whoever types someone else's address must not get to write to them.
type Facts = { email?: string; provider?: string };

export function accountLetter({ language, t }: Call, name: LetterName, facts?: Facts): Letter {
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
export function notify(call: Call, { email, emailVerified }: User, name: LetterName, facts?: Facts) {
  if (email && emailVerified) deliverLater(call, { to: email, ...accountLetter(call, name, facts) });
}
