import type { Ask } from '@pathlamp/domain/asks';
import type { UserCall } from '../../context';
import { selectUser } from '../../queries/accounts/users';
import { deliverLater } from '../mail/delivery';

// Mailboxes are shared and forwarded, so no letter holds a word of the question or of its reply.
async function tell(call: UserCall, readerId: string, letter: 'asked' | 'replied', path: string) {
  const { db, language, settings, t } = call;
  const { email, emailVerified } = await selectUser(db, readerId);
  if (!email || !emailVerified) return;
  const name = (await selectUser(db, call.userId)).displayName ?? t('common.unnamedLearner');
  deliverLater(call, {
    to: email,
    language,
    subject: t(`asks.letters.${letter}.subject`, { name }),
    paragraphs: [t(`asks.letters.${letter}.body`, { name })],
    link: { label: t(`asks.letters.${letter}.link`), url: settings.PUBLIC_URL + path },
  });
}

export async function tellOfAsk(call: UserCall, churchId: string, leaderIds: string[]) {
  for (const id of leaderIds)
    await tell(call, id, 'asked', `/lead/members/${call.userId}?churchId=${churchId}`);
}

export function tellOfReply(call: UserCall, askerId: string, { courseId, lessonId }: Ask) {
  return tell(call, askerId, 'replied', `/course/${courseId}/lesson/${lessonId}?show=asks`);
}
