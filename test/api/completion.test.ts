import { randomUUID } from 'node:crypto';
import { percentOf } from '@pathlamp/domain/progress/completion';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const { admin } = church;

async function enrolledIn(lessons) {
  const [course, ruth] = await Promise.all([church.course({ lessons }), church.member()]);
  await ruth.enroll(course);
  return { course, ruth, lessons: course.lessons };
}

const certificatesOf = async (learner) => (await learner.get('/certificates')).items;

test('three lessons read 33, 67 and 100 percent, and pay 10, 10 and 60', async () => {
  const { ruth, lessons } = await enrolledIn(3);
  const steps = [];
  for (const lesson of lessons) steps.push(await ruth.complete(lesson));
  expect(
    steps.map(({ enrollment, pointsAwarded }) => [enrollment.percent, enrollment.status, pointsAwarded]),
  ).toEqual([
    [33, 'active', 10],
    [67, 'active', 10],
    [100, 'completed', 60],
  ]);
});

test('at 199 of 200 the course is still active, with no certificate', async () => {
  const { ruth, lessons } = await enrolledIn(200);
  let saved;
  for (const lesson of lessons.slice(1)) saved = await ruth.complete(lesson);
  expect(saved.enrollment).toMatchObject({ status: 'active', percent: 99, completedAt: null });
  expect(await certificatesOf(ruth)).toEqual([]);
});

test('the database and the app agree on every percent', async () => {
  const rows = await world.sql(
    'SELECT done, total, percent_of(done, total) FROM generate_series(0, 250) total, generate_series(0, total) done',
  );
  expect(rows.filter((row) => row.percent_of !== percentOf(row.done, row.total))).toEqual([]);
});

test('the last completion sent five times at once gives one certificate and one bonus', async () => {
  const { ruth, lessons } = await enrolledIn(2);
  await ruth.complete(lessons[0]);
  const write = { lessonId: lessons[1].id, positionSec: 0, completed: true };
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => ruth.put('/progress', write, { 'Idempotency-Key': randomUUID() })),
  );
  expect(replies.map(({ pointsAwarded }) => pointsAwarded).sort()).toEqual([0, 0, 0, 0, 60]);
  expect(await certificatesOf(ruth)).toHaveLength(1);
  expect(await ruth.get('/me')).toMatchObject({ user: { totalPoints: 70 }, memberships: [{ points: 70 }] });
});

test('a lesson added after completion keeps the status and certificate, and pays only 10', async () => {
  const { ruth, course, lessons } = await enrolledIn(2);
  for (const lesson of lessons) await ruth.complete(lesson);
  const certificates = await certificatesOf(ruth);

  const third = await admin.post(`/courses/${course.id}/lessons`, { title: 'One more' });
  expect(await ruth.get(`/courses/${course.id}`)).toMatchObject({
    enrollment: { status: 'completed', percent: 67 },
    resume: { lessonId: third.id },
  });
  expect((await ruth.complete(third)).enrollment).toMatchObject({ status: 'completed', percent: 100 });
  expect(await certificatesOf(ruth)).toEqual(certificates);
  expect(await ruth.points()).toBe(80);
});

test('with A done and the order changed to C, A, B, Resume opens C and the tick stays on A', async () => {
  const { ruth, course, lessons } = await enrolledIn([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
  const [a, b, c] = lessons;
  await ruth.complete(a);
  await admin.put(`/courses/${course.id}/lesson-order`, { lessonIds: [c.id, a.id, b.id] });

  const detail = await ruth.get(`/courses/${course.id}`);
  expect(detail.lessons.map(({ title, completed }) => [title, completed])).toEqual([
    ['C', false],
    ['A', true],
    ['B', false],
  ]);
  expect(detail.resume.lessonId).toBe(c.id);
  expect((await ruth.get('/home')).continueLearning[0].resume.lessonId).toBe(c.id);
});

test('deleting a lesson keeps its points, and completes whoever has all the rest', async () => {
  const { ruth, course, lessons } = await enrolledIn(2);
  const daniel = await church.member('Daniel');
  await daniel.enroll(course);
  await ruth.complete(lessons[0]);
  await daniel.complete(lessons[1]);
  await admin.delete(`/lessons/${lessons[1].id}`);

  expect(await ruth.get(`/courses/${course.id}`)).toMatchObject({
    lessonCount: 1,
    enrollment: { status: 'completed', percent: 100 },
  });
  expect((await daniel.get(`/courses/${course.id}`)).enrollment).toMatchObject({
    status: 'active',
    percent: 0,
  });
  expect([await ruth.points(), await daniel.points()]).toEqual([60, 10]);
  expect(await certificatesOf(ruth)).toHaveLength(1);
  expect((await admin.send('DELETE', `/lessons/${lessons[0].id}`)).body.error.code).toBe('only_lesson');
});

test('a course with learners is archived, and its certificates keep their name and title', async () => {
  const { ruth, course, lessons } = await enrolledIn(1);
  await ruth.complete(lessons[0]);
  await ruth.patch('/me', { displayName: 'Ruth Okoro' });
  await admin.patch(`/courses/${course.id}`, { title: 'Another title' });
  expect((await admin.delete(`/courses/${course.id}`)).archived).toBe(true);

  expect(await certificatesOf(ruth)).toMatchObject([
    { holderName: 'Ruth Adeyemi', courseTitle: 'Foundations of Faith' },
  ]);
  expect((await ruth.get(`/courses/${course.id}`)).enrollment.status).toBe('completed');
  expect((await (await church.member()).send('GET', `/courses/${course.id}`)).status).toBe(404);
});

test('after any mix of completions, replays, additions and deletions, points equal the awards', async () => {
  const learners = [await church.member(), await church.member(), await world.person()];
  const step = fc.record({
    kind: fc.constantFrom('complete', 'complete', 'complete', 'add', 'delete'),
    who: fc.nat(2),
    which: fc.nat(20),
  });

  async function check(rounds) {
    const course = await church.course({ visibility: 'public' });
    await Promise.all(learners.map((learner) => learner.enroll(course)));
    const known = [...course.lessons];
    const acts = {
      complete: ({ who, which }) => learners[who].complete(known[which % known.length]),
      add: async () => known.push(await admin.post(`/courses/${course.id}/lessons`, { title: 'Added' })),
      delete: async ({ which }) =>
        expect(
          (await admin.send('DELETE', `/lessons/${known[which % known.length].id}`)).status,
        ).toBeLessThan(500),
    };
    // The steps of a round race each other.
    for (const round of rounds) await Promise.all(round.map((each) => acts[each.kind](each)));

    for (const learner of learners) {
      const { lessons, enrollment } = await learner.get(`/courses/${course.id}`);
      const done = lessons.filter(({ completed }) => completed).length;
      const [ledger] = await world.sql(
        `SELECT coalesce(sum(points), 0)::int AS points, count(*) FILTER (WHERE source_id = $2)::int AS bonuses FROM awards WHERE user_id = $1`,
        [learner.id, course.id],
      );
      const { user, memberships } = await learner.get('/me');
      const certificates = (await certificatesOf(learner)).filter(({ courseId }) => courseId === course.id);
      const finished = Number(enrollment.status === 'completed');
      expect(new Set([user.totalPoints, ...memberships.map(({ points }) => points)])).toEqual(
        new Set([ledger.points]),
      );
      expect([certificates.length, ledger.bonuses, enrollment.percent]).toEqual([
        finished,
        finished,
        percentOf(done, lessons.length),
      ]);
      if (done === lessons.length) expect(finished).toBe(1);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(fc.array(step, { maxLength: 6 }), { maxLength: 6 }), check), {
    numRuns: 25,
  });
});
