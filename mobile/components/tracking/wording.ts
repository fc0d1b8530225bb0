import type { CourseCounts, Member } from '@pathlamp/domain/tracking';
import type { Catalogue } from '@pathlamp/locales/message';
import { differenceInHours } from 'date-fns/differenceInHours';
import { daysSince, dotted, formatCount, shortDay } from '@/lib/format';
import { t } from '@/lib/i18n';

/** After yesterday it counts whole days, as being idle does, so that "14 days" never stands beside "On track". */
function daysAgo(iso: string) {
  const onCalendar = daysSince(iso);
  return onCalendar < 2 ? onCalendar : Math.max(2, Math.floor(differenceInHours(new Date(), iso) / 24));
}

export function happened(what: keyof Catalogue['tracking']['when'], iso: string) {
  const count = daysAgo(iso);
  return count < 1 ? t(`tracking.when.${what}.today`) : t(`tracking.when.${what}.daysAgo`, { count });
}

/** What a string with a plural needs: the number that picks its form, and the number as it is shown. */
export function counted(count: number) {
  return { count, total: formatCount(count) };
}

/** How long a member has been quiet, and whether anyone has been in touch. */
export function activitySummary({ status, lastActivityAt, joinedAt, followedUpAt, due }: Member) {
  const followedUp = followedUpAt && happened('followedUp', followedUpAt);
  if (status === 'not-joined') return dotted(t('tracking.addedOn', { day: shortDay(joinedAt) }), followedUp);
  if (!lastActivityAt) {
    const joined =
      status === 'idle' ? happened('joined', joinedAt) : t('tracking.joinedOn', { day: shortDay(joinedAt) });
    return dotted(t('tracking.notStarted'), joined, followedUp);
  }
  if (status !== 'idle') return dotted(happened('active', lastActivityAt), followedUp);
  const quiet = t('tracking.away', { count: daysAgo(lastActivityAt) });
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
