import { COURSE_STAGES, MEMBER_STATUSES } from '@pathlamp/domain/tracking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assign, forGroups, startGroups } from '../support/groups';
import { DAY, startWorld } from '../support/server';
import { addSilentMembers, trackingAs } from '../support/tracking';

const world = await startWorld();

// Whole and half days, so that many are level, and some are on the very edge of going quiet.
const daysAgo = fc.nat(80).map((halves) => halves / 2);
const oneIn = (count, value) =>
  fc.oneof({ weight: count - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: value });
const standings = (rarity) =>
  fc.record({
    name: fc.constantFrom('Ann', 'Dan', 'Sam', 'Zara'),
    joined: daysAgo.map((days) => days * 3),
    active: fc.option(daysAgo, { freq: 4 }),
    unjoined: oneIn(8, fc.constant(true)),
    followed: oneIn(3, daysAgo),
    check: oneIn(
      rarity,
      daysAgo.map((days) => days - 10),
    ),
    missing: oneIn(rarity, daysAgo),
    handed: oneIn(rarity, fc.constant(true)),
    asked: oneIn(rarity, fc.array(daysAgo, { minLength: 1, maxLength: 2 })),
    studied: oneIn(2, daysAgo),
    finished: fc.boolean(),
    grouped: fc.boolean(),
  });

/** A church with pages of every kind of member. */
async function startLargeChurch(size, rarity, seed) {
  const { church, admin, tuesday, foundations, baptism } = await startGroups(world);
  // So of those who have finished the first course, the group's people have one more to take, and the rest are done.
  await assign(church, baptism, forGroups(tuesday));
  world.clock.advance(30 * DAY);
  const people = fc.sample(standings(rarity), { numRuns: size, seed, unbiased: true });
  const ids = await addSilentMembers(
    world,
    church,
    people.map(({ name }) => name),
    0,
  );
  const everyone = JSON.stringify(people.map((person, index) => ({ ...person, id: ids[index] })));
  const ago = (days) => `moment - ${days} * interval '1 day'`;
  const write = (sql) =>
    world.sql(
      `WITH p AS (
         SELECT *, $2::uuid AS church, $3::uuid AS admin, $4::uuid AS tuesday, $5::uuid AS course, $6::uuid AS lesson,
                $7::timestamptz AS moment
         FROM json_to_recordset($1) p (id uuid, joined float8, active float8, unjoined boolean, followed float8, "check" float8,
                                       missing float8, handed boolean, asked float8[], studied float8, finished boolean, grouped boolean)) ${sql}`,
      [
        everyone,
        church.id,
        admin.id,
        tuesday.id,
        foundations.id,
        foundations.lessons[0].id,
        world.clock.now(),
      ],
    );
  await write(`UPDATE memberships
    SET joined_at = ${ago('joined')}, last_activity_at = ${ago('active')}, has_account = unjoined IS NULL,
        followed_up_at = ${ago('followed')}, check_again_at = ${ago('"check"')}, check_again_on = ${ago('"check"')}
    FROM p WHERE user_id = p.id`);
  await write(`INSERT INTO group_members (group_id, user_id, joined_at, missing_since)
    SELECT tuesday, id, ${ago('joined')}, ${ago('missing')} FROM p WHERE grouped OR missing IS NOT NULL`);
  await write(`INSERT INTO handed_calls (church_id, user_id, leader_id, handed_by, handed_at)
    SELECT church, id, admin, admin, moment FROM p WHERE handed`);
  await write(`INSERT INTO asks (id, church_id, user_id, course_id, lesson_id, course_title, text, group_left_out, asked_at)
    SELECT gen_random_uuid(), church, id, course, lesson, 'Foundations', 'Why?', false, ${ago('days')}
    FROM p, unnest(asked) days WHERE unjoined IS NULL`);
  await write(`INSERT INTO enrollments (user_id, course_id, church_id, started_at, last_activity_at, completed_at)
    SELECT id, course, church, ${ago('studied')}, ${ago('studied')}, CASE WHEN finished THEN ${ago('studied')} END
    FROM p WHERE studied IS NOT NULL AND active IS NOT NULL`);
  await world.sql('ANALYZE');
  return { lead: trackingAs(admin, church), courseId: foundations.id };
}

test.each([
  ['few', 40, 1],
  ['most', 4, 2],
])(
  'with %s of its people flagged, a large church is listed by need as a search ranks it',
  async (_, rarity, seed) => {
    const { lead, courseId } = await startLargeChurch(1700, rarity, seed);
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
  const { lead, courseId } = await startLargeChurch(4500, 40, 4);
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
  const { lead, courseId } = await startLargeChurch(700, 10, 3);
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
