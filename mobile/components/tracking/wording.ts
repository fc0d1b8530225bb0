import type { CourseCounts, Member } from '@pathlamp/domain/tracking';
import { daysSince, dotted, formatCount, shortDay } from '@/lib/format';
import { t } from '@/locales';

export function ago(iso: string) {
  const days = daysSince(iso);
  if (days < 1) return t('tracking.today');
  return days === 1 ? t('tracking.yesterday') : t('tracking.daysAgo', { days: formatCount(days) });
}

/** What a string with a plural needs: the number that picks its form, and the number as it is shown. */
export function counted(count: number) {
  return { count, total: formatCount(count) };
}

/** How long a member has been quiet, and whether anyone has been in touch. */
export function standingOf({ status, lastActivityAt, joinedAt, followedUpAt, due }: Member) {
  const followedUp = followedUpAt && t('tracking.followedUpWhen', { when: ago(followedUpAt) });
  if (!lastActivityAt) {
    const when = status === 'idle' ? ago(joinedAt) : shortDay(joinedAt);
    return dotted(t('tracking.notStarted'), t('tracking.joinedWhen', { when }), followedUp);
  }
  if (status !== 'idle') return dotted(t('tracking.activeWhen', { when: ago(lastActivityAt) }), followedUp);
  const quiet = t('tracking.days', { days: formatCount(daysSince(lastActivityAt)) });
  if (due !== 'not-contacted') return dotted(quiet, followedUp);
  return dotted(
    quiet,
    followedUpAt
      ? t('tracking.notContactedSince', { day: shortDay(followedUpAt) })
      : t('tracking.notContacted'),
  );
}

export function countsOf({ enrolled, active, completed, visibility, archived }: CourseCounts) {
  return dotted(
    visibility === 'draft' && t(archived ? 'tracking.courses.archived' : 'tracking.courses.withdrawn'),
    t('tracking.courses.counts', {
      enrolled: formatCount(enrolled),
      active: formatCount(active),
      completed: formatCount(completed),
    }),
  );
}
