import type { Database } from '../../platform/database';
import type { MemberScope } from './memberScope';
import { readSizes, type Sizes } from './sizes';
import { isLong, isRare, type TrackedFilter } from './trackedMembers';

export interface Listing {
  scope: MemberScope;
  filter: TrackedFilter;
  now: Date;
  limit: number;
  descending?: boolean;
  /** Without them, everyone who passes the filter is ranked. */
  sizes?: Sizes;
}

/** About how many have the filter's status and stage, or else how many may have. */
export function expectedCount({ filter: { courseId, stage, status }, sizes }: Listing) {
  if (!sizes) return 0;
  if (!courseId) return status === 'done' ? sizes.done : sizes.members;
  if (stage === 'not-started') {
    // Once a course has been for everyone for long, only newcomers are still on track to start it.
    const mayBeMany = sizes.forEveryone && (!status || (status === 'idle') === sizes.longForEveryone);
    return mayBeMany ? sizes.members - sizes.learners : 0;
  }
  if (status === 'done' || stage === 'completed') return sizes.finished;
  if (status === 'on-track' || stage === 'active') return sizes.active;
  return status === 'idle' ? sizes.learners - sizes.active : sizes.learners;
}

export async function withSizes<Asked extends Listing>(db: Database, asked: Asked): Promise<Asked> {
  const { scope, filter, now } = asked;
  if (!isLong(scope, filter) || isRare(filter)) return asked;
  return {
    ...asked,
    sizes: await readSizes(db, { churchId: scope.churchId, courseId: filter.courseId, now }),
  };
}

/** Whether enough of the church may pass a filter for a page to be found without reading everyone: a few pages, and one in 40. */
export function isCommon(listing: Listing) {
  const { filter, limit, sizes } = listing;
  return !isRare(filter) && expectedCount(listing) >= Math.max(3 * limit, (sizes?.members ?? 0) / 40);
}
