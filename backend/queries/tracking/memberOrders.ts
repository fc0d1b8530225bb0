import type { PersonStatus } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { isCommon, withSizes } from './listing';
import { followIndex, rankEveryone, type Sorted, type Sorting, STATUSES } from './sortedMembers';
import type { TrackedFilter } from './trackedMembers';

/** A stretch of a sorted list that an index can give in order. With a `level`, all its people have that rank. */
interface Stretch {
  only?: TrackedFilter;
  level?: number;
}

/** The statuses in a course, at each stage. */
const STATUSES_AT = {
  any: ['idle', 'on-track', 'done'],
  'not-started': ['idle', 'on-track'],
  active: ['on-track', 'done'],
  completed: ['done'],
};

function mayHave(status: PersonStatus, filter: TrackedFilter) {
  if (filter.status) return filter.status === status;
  return !filter.courseId || STATUSES_AT[filter.stage ?? 'any'].includes(status);
}

/** In rising order. */
function stretchesOf({ column, filter, descending }: Sorting): Stretch[] {
  if (column === 'status')
    return STATUSES.map((status, rank) => ({ only: { status }, level: descending ? -rank : rank })).filter(
      ({ only }) => mayHave(only.status, filter),
    );
  if (column === 'followUp')
    return [{ only: { followedUp: false }, level: 0 }, { only: { followedUp: true } }];
  if (column === 'name') return [{}];
  if (filter.courseId) return [filter.stage === 'not-started' ? { level: 0 } : {}];
  return [{ only: { everActive: false }, level: 0 }, { only: { everActive: true } }];
}

async function readInOrder(db: Database, sorting: Sorting) {
  const page = isCommon(sorting) ? await followIndex(db, sorting) : undefined;
  return page ?? rankEveryone(db, sorting);
}

async function readStretch(db: Database, whole: Sorting, { only, level }: Stretch): Promise<Sorted[]> {
  const { after } = whole;
  const sorting = { ...whole, filter: { ...whole.filter, ...only } };
  if (level === undefined) return readInOrder(db, sorting);
  if (after && after[0] > level) return [];
  const byName = {
    column: 'name',
    descending: false,
    after: after?.[0] === level ? after : undefined,
  } as const;
  const page = await readInOrder(db, { ...sorting, ...byName });
  return page.map(({ userId, key: [, name] }) => ({ userId, key: [level, name, userId] }));
}

/** A long list is read stretch by stretch until the page is full, so that most of its people are never looked at. */
export async function sortMembers(db: Database, asked: Sorting) {
  const sorting = await withSizes(db, asked);
  const { filter, descending } = sorting;
  const isCommonIn = ({ only }: Stretch) => isCommon({ ...sorting, filter: { ...filter, ...only } });
  const stretches = stretchesOf(sorting);
  if (!stretches.some(isCommonIn)) return rankEveryone(db, sorting);
  if (descending) stretches.reverse();
  const page: Sorted[] = [];
  while (stretches.length > 0 && page.length < sorting.limit) {
    // A stretch of few people is unlikely to fill the page, so it is read beside the next.
    const long = stretches.findIndex(isCommonIn);
    const next = stretches.splice(0, long < 0 ? Infinity : long + 1);
    page.push(...(await Promise.all(next.map((stretch) => readStretch(db, sorting, stretch)))).flat());
  }
  return page;
}
