import { isForEveryone } from './courseStatuses';
import { type Bind, isLong, type MemberScope, mustBeFlagged, type TrackedFilter } from './trackedMembers';

export interface Listing {
  scope: MemberScope;
  filter: TrackedFilter;
  now: Date;
  limit: number;
  descending?: boolean;
  withPlaces?: boolean;
}

/** Whether few of a church are likely to pass a filter. They then have an index of their own. */
const isRare = (filter: TrackedFilter) =>
  Boolean(filter.role) ||
  filter.joined === 'false' ||
  filter.followUp === 'mine' ||
  filter.status === 'not-joined' ||
  (filter.status === 'done' && !filter.courseId) ||
  filter.everActive === false ||
  mustBeFlagged(filter);

/** Whether enough of the church may pass a filter for a page to be found without reading everyone. */
export const isCommon = ({ scope, filter }: Listing) => isLong(scope, filter) && !isRare(filter);

/** How many of a church may be tried for a course's list before it would have been quicker to rank them all. */
export function worthTrying(courseId: string, { stage, status }: TrackedFilter, bind: Bind) {
  if (stage !== 'not-started')
    return `least(2500, (SELECT learner_count / 2 FROM courses WHERE id = ${bind(courseId)}))`;
  // Of those yet to start a course that has long been for everyone, only newcomers are on track.
  return status === 'on-track'
    ? `CASE WHEN ${isForEveryone(bind(courseId), '$2')} THEN 0 ELSE 500 END`
    : '500';
}
