import { expect, test } from 'vitest';
import { startLargeChurch } from '../support/largeChurch';
import { startWorld } from '../support/server';

const world = await startWorld();

const MEMBERS = 1500;

/** So many that PostgreSQL expects one enrollment for any church and course. */
async function addTinyChurches(count) {
  await world.sql(
    `WITH tiny AS MATERIALIZED (SELECT n, gen_random_uuid() AS id FROM generate_series(1, $1) n),
          people AS (INSERT INTO users (id, display_name, created_at) SELECT id, 'Ann', now() FROM tiny),
          church AS (INSERT INTO churches (id, name, invite_code, created_at)
                     SELECT id, 'Chapel', 'T' || lpad(n::text, 7, '0'), now() FROM tiny),
          course AS (INSERT INTO courses (id, church_id, title, description, topic, created_at, updated_at)
                     SELECT id, id, 'Basics', '', 'foundations', now(), now() FROM tiny)
     SELECT FROM tiny`,
    [count],
  );
  await world.sql(`
    INSERT INTO memberships (church_id, user_id, role, joined_at) SELECT id, id, 'admin', now() FROM churches WHERE name = 'Chapel';
    INSERT INTO enrollments (user_id, course_id, church_id, started_at, last_activity_at)
    SELECT id, id, id, now(), now() FROM churches WHERE name = 'Chapel';
    ANALYZE`);
}

/** How many enrollments and memberships a request reads, once its statements' plans no longer go by their values. */
function rowsReadBy(request) {
  return world.undone(async () => {
    const { db } = world.services;
    const count = () =>
      db.one(`SELECT sum(seq_tup_read + idx_tup_fetch)::int AS read FROM pg_stat_xact_user_tables
              WHERE relname IN ('enrollments', 'memberships')`);
    await db.run('SET LOCAL plan_cache_mode = force_generic_plan');
    const before = await count();
    await request();
    return (await count()).read - before.read;
  });
}

test('among many tiny churches, no list of a large church’s course reads the course again for each member', async () => {
  const { lead, courseId } = await startLargeChurch(world, MEMBERS, 20, 5);
  await addTinyChurches(100);
  const filters = [{}, { status: 'idle' }, { followUp: 'due' }, { query: 'ann' }];
  for (const stage of ['', 'not-started', 'active', 'completed']) {
    for (const more of filters) {
      const filter = { courseId, stage, ...more };
      const lists = ['need', 'name', 'status', 'activity', 'followUp'].map(
        (order) => () => lead.page({ ...filter, order, withPlaces: true }),
      );
      for (const request of [...lists, () => lead.total(filter), () => lead.counts(filter)]) {
        const read = await rowsReadBy(request);
        expect(read, JSON.stringify(filter)).toBeGreaterThan(0);
        expect(read, JSON.stringify(filter)).toBeLessThan(10 * MEMBERS);
      }
    }
  }
});
