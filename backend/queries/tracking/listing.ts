import { isForEveryone } from './courseStatuses';
import {
  type Bind,
  isLong,
  type MemberScope,
  mustBeFlagged,
  ofLearners,
  type TrackedFilter,
} from './trackedMembers';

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

/** About one in ten may pass. Looking for them one by one beats ranking everyone only in a large church. */
const isPartOfCourse = (filter: TrackedFilter) =>
  ofLearners(filter) && Boolean(filter.status ?? filter.stage === 'completed');

/** Whether enough of the church may pass a filter for a page to be found without reading everyone. */
export const isCommon = ({ scope, filter }: Listing) =>
  isLong(scope, filter) && !isRare(filter) && (scope.isLarge === true || !isPartOfCourse(filter));

/** How many people may be tested one by one before it would have been quicker to rank everyone. At least 1. */
export function worthTrying({ courseId, stage, status }: TrackedFilter, bind: Bind) {
  if (!courseId) return '2000';
  if (stage !== 'not-started')
    return `least(2000, 1 + (SELECT learner_count / 2 FROM courses WHERE id = ${bind(courseId)}))`;
  // Of those yet to start a course that has long been for everyone, only newcomers are on track.
  return status === 'on-track'
    ? `CASE WHEN ${isForEveryone(bind(courseId), '$2')} THEN 1 ELSE 500 END`
    : '500';
}
