import { expect, test } from 'vitest';
import { startWorld } from '../support/server';

const world = await startWorld();

test('however many wait for a course that is being changed, others are served, and no write is lost', async () => {
  const church = await world.church();
  const course = await church.course();
  const ruth = await church.member();
  await ruth.enroll(course);
  let settled = 0;

  const { writes } = await world.services.db.transaction(async (db) => {
    await db.run('SELECT lock_course($1, true)', [course.id]);
    const writes = Array.from({ length: 30 }, () =>
      ruth.complete(course.lessons[0]).finally(() => settled++),
    );
    await expect
      .poll(
        async () =>
          (
            await world.sql(
              `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
            )
          ).length,
      )
      .toBe(3);
    expect((await church.admin.get('/home')).assigned).toHaveLength(1);
    expect(settled).toBe(0);
    return { writes };
  });

  expect((await Promise.all(writes)).filter(({ pointsAwarded }) => pointsAwarded > 0)).toHaveLength(1);
});
