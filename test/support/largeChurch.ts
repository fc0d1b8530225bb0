import fc from 'fast-check';
import { assign, forGroups, startGroups } from './groups';
import { DAY } from './server';
import { addSilentMembers, trackingAs } from './tracking';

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
export async function startLargeChurch(world, size, rarity, seed) {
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
