import type { Ask } from '@pathlamp/domain/asks';
import { DEFAULT_LANGUAGE } from '@pathlamp/locales/languages';
import type { UserCall } from '../../context';
import { selectUser } from '../../queries/accounts/users';
import { translatorFor } from '../../wording';
import { deliverLater } from '../mail/delivery';

// Mailboxes are shared and forwarded, so no letter holds a word of the question or of its reply.
async function tell(call: UserCall, readerId: string, letter: 'asked' | 'replied', path: string) {
  const { db, settings } = call;
  const { email, emailVerified, locale } = await selectUser(db, readerId);
  if (!email || !emailVerified) return false;
  const language = locale ?? DEFAULT_LANGUAGE;
  const t = translatorFor(language);
  const name = (await selectUser(db, call.userId)).displayName ?? t('common.unnamedLearner');
  deliverLater(call, {
    to: email,
    language,
    subject: t(`asks.letters.${letter}.subject`, { name }),
    paragraphs: [t(`asks.letters.${letter}.body`, { name })],
    link: { label: t(`asks.letters.${letter}.link`), url: settings.PUBLIC_URL + path },
  });
  return true;
}

/** Says whether any of them could be mailed. */
export async function tellOfAsk(call: UserCall, churchId: string, leaderIds: string[]) {
  const path = `/lead/members/${call.userId}?churchId=${churchId}`;
  const mailed = [];
  for (const id of leaderIds) mailed.push(await tell(call, id, 'asked', path));
  return mailed.includes(true);
}

export function tellOfReply(call: UserCall, askerId: string, { courseId, lessonId }: Ask) {
  return tell(call, askerId, 'replied', `/course/${courseId}/lesson/${lessonId}?show=asks`);
}
