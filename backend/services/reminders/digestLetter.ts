import type { LedChurch } from '@pathlamp/domain/reminders/reader';
import type { Services } from '../../context';
import type { Letter, LinkList } from '../../platform/mailLayout';
import { DIGEST_SECTIONS, selectDigest } from '../../queries/reminders/digest';
import type { Pen } from './pen';

/** Monday's mail to a leader. It holds names and course titles alone, and is nothing when there is nobody to name. */
export async function digestLetter(
  { db, clock, settings: { PUBLIC_URL } }: Services,
  { t }: Pen,
  { userId, church, since }: { userId: string; church: LedChurch; since: Date },
): Promise<Letter | undefined> {
  const lines = await selectDigest(db, userId, church, since, clock());
  const leadUrl = (path: string) => `${PUBLIC_URL}/lead${path}?churchId=${church.churchId}`;
  const lists = DIGEST_SECTIONS.flatMap((section): LinkList[] => {
    const people = lines.filter((line) => line.section === section);
    if (!people[0]) return [];
    const count = people[0].total - people.length;
    const items = people.map((person) => ({
      label: person.name,
      detail:
        person.courses?.join(t('formats.listSeparator')) ??
        (person.caller ? t('calls.with', { name: person.caller }) : undefined),
      url: leadUrl(`/members/${person.userId}`),
    }));
    const rest = count > 0 ? [{ label: t('reminderLetters.more', { count }), url: leadUrl('') }] : [];
    return [{ title: t(`reminderLetters.digest.${section}`), items: [...items, ...rest] }];
  });
  if (lists.length === 0) return undefined;
  return {
    subject: t('reminderLetters.digest.subject', { church: church.churchName }),
    paragraphs: [t('reminderLetters.digest.body')],
    lists,
  };
}
