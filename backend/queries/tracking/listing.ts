import { idleCutoff } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { isForEveryone } from './courseStatuses';
import { CUTOFF_DAY, type MemberScope } from './memberScope';
import { isLong, mustBeFlagged, type TrackedFilter } from './trackedMembers';

/** Rough figures of a church, and of the list's course. They change only how a page is looked for. */
interface Sizes {
  members: number;
  done: number;
  learners: number;
  active: number;
  finished: number;
  forEveryone: boolean;
  longForEveryone: boolean;
}

export interface Listing {
  scope: MemberScope;
  filter: TrackedFilter;
  now: Date;
  limit: number;
  descending?: boolean;
  withPlaces?: boolean;
  sizes?: Sizes;
}

export function selectSizes(db: Database, { scope, filter, now }: Listing) {
  const course = '(SELECT $3::uuid)';
  // Ids are random, so those below this one are a sample of one member in 128.
  return db.one<Sizes>(
    `SELECT *, ${isForEveryone(course)} AS "forEveryone", ${isForEveryone(course, '$2')} AS "longForEveryone"
     FROM (SELECT 128 * count(*) AS members, 128 * count(*) FILTER (WHERE may_be_done) AS done
           FROM member_statuses($1, $2, $2, NULL) WHERE user_id < '02000000-0000-0000-0000-000000000000') church,
          (SELECT coalesce(sum(enrolled), 0) AS learners, coalesce(sum(completed), 0) AS finished,
                  coalesce(sum(enrolled) FILTER (WHERE active_on >= ${CUTOFF_DAY}), 0) AS active
           FROM enrollment_tallies WHERE course_id = ${course}) course`,
    [scope.churchId, idleCutoff(now), filter.courseId],
  );
}

/** About how many have the filter's status and stage, where the sizes tell. */
export function expectedCount({ filter: { courseId, stage, status }, sizes }: Listing) {
  if (!sizes) return Infinity;
  if (!courseId) return status === 'done' ? sizes.done : Infinity;
  if (stage === 'not-started') {
    // Once a course has been for everyone for long, only newcomers are still on track to start it.
    const mayBeMany = sizes.forEveryone && (!status || (status === 'idle') === sizes.longForEveryone);
    return mayBeMany ? sizes.members - sizes.learners : 0;
  }
  if (status === 'done' || stage === 'completed') return sizes.finished;
  if (status === 'on-track' || stage === 'active') return sizes.active;
  return status === 'idle' ? sizes.learners - sizes.active : sizes.learners;
}

/** Those who pass these are few, and an index finds them, so it is quick to rank them all. */
const isRare = (filter: TrackedFilter) =>
  Boolean(filter.role) ||
  filter.joined === 'false' ||
  filter.followUp === 'mine' ||
  filter.status === 'not-joined' ||
  filter.everActive === false ||
  mustBeFlagged(filter);

/** Whether enough of the church may pass a filter for a page to be found without reading everyone: a few pages, and one in 40. */
export function isCommon(listing: Listing) {
  const { scope, filter, limit, sizes } = listing;
  const enough = Math.max(3 * limit, (sizes?.members ?? 0) / 40);
  return isLong(scope, filter) && !isRare(filter) && expectedCount(listing) >= enough;
}
