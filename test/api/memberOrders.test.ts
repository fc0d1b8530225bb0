import { COURSE_STAGES, MEMBER_STATUSES } from '@pathlamp/domain/tracking';
import { expect, test } from 'vitest';
import { startLargeChurch } from '../support/largeChurch';
import { startWorld } from '../support/server';

const world = await startWorld();

test.each([
  ['few', 40, 1],
  ['most', 4, 2],
])(
  'with %s of its people flagged, a large church is listed by need as a search ranks it',
  async (_, rarity, seed) => {
    const { lead, courseId } = await startLargeChurch(world, 1700, rarity, seed);
    for (const filter of [
      {},
      { withPlaces: true },
      { status: 'idle' },
      { status: 'on-track' },
      { status: 'idle', followUp: 'due' },
      { courseId, followUp: 'due' },
      { courseId, stage: 'not-started', status: 'idle' },
      { followUp: 'due', joined: 'any' },
      { courseId },
      { courseId, status: 'on-track' },
      { courseId, stage: 'completed' },
      { courseId, stage: 'not-started' },
    ]) {
      const listed = await lead.members(filter);
      expect(listed.length).toBeGreaterThan(31);
      // A search for no letters finds everyone, and takes none of the whole church's shortcuts.
      expect(listed).toEqual(await lead.members({ ...filter, query: '-' }));
    }
  },
);

test('in a church of thousands, a course’s list goes on past the people who are tried for one page', async () => {
  const { lead, courseId } = await startLargeChurch(world, 4500, 40, 4);
  const filter = { courseId, status: 'on-track', followUp: 'due' };
  for (const order of ['name', 'followUp']) {
    const listed = await lead.members({ ...filter, order });
    expect(listed.length).toBeGreaterThan(31);
    expect(listed).toEqual(await lead.members({ ...filter, order, query: '-' }));
  }
});

const RANKS = {
  status: ({ status }) => ['idle', 'on-track', 'done', 'not-joined'].indexOf(status),
  activity: ({ lastActivityAt }) => +new Date(lastActivityAt),
  followUp: ({ followedUpAt }) => +new Date(followedUpAt),
};

test('under any filter, a large church is counted, and sorts by each column both ways with ties in order of name', async () => {
  const { lead, courseId } = await startLargeChurch(world, 700, 10, 3);
  const inCourse = [
    {},
    { status: 'idle' },
    { status: 'done' },
    { followUp: 'due' },
    ...COURSE_STAGES.map((stage) => ({ stage })),
  ];
  for (const filter of [
    { joined: 'any' },
    ...MEMBER_STATUSES.map((status) => ({ status })),
    { followUp: 'due' },
    { followUp: 'due', status: 'on-track' },
    ...inCourse.map((more) => ({ courseId, ...more })),
  ]) {
    const byName = await lead.members({ ...filter, query: '-', order: 'name' });
    expect(byName.length).toBeGreaterThan(10);
    expect(await lead.total(filter)).toBe(byName.length);
    expect(await lead.members({ ...filter, order: 'name' })).toEqual(byName);
    expect(await lead.members({ ...filter, order: 'name', descending: true })).toEqual(byName.toReversed());
    for (const [order, rank] of Object.entries(RANKS)) {
      for (const descending of [false, true]) {
        const sorted = byName.toSorted((a, b) => (rank(a) - rank(b)) * (descending ? -1 : 1));
        expect(await lead.members({ ...filter, order, descending })).toEqual(sorted);
      }
    }
  }
});
