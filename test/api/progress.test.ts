import { randomUUID } from 'node:crypto';
import { mergeProgress, NO_PROGRESS } from '@pathlamp/domain/progress';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { DAY, MINUTE, startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const course = await church.course({ lessons: 3 });
const [lesson] = course.lessons;
const ago = (ms) => new Date(world.clock.now().getTime() - ms).toISOString();
let ruth;

beforeEach(async () => {
  ruth = await church.member();
  await ruth.enroll(course);
  world.clock.advance(10 * DAY);
});

test('the place follows the later write, so a rewind works and a stale device loses', async () => {
  await ruth.stopAt(lesson, 90, { occurredAt: ago(3 * MINUTE) });
  await ruth.stopAt(lesson, 20, { occurredAt: ago(MINUTE), scrollRatio: 0.5, page: 4 });
  const { progress } = await ruth.stopAt(lesson, 70, {
    occurredAt: ago(2 * MINUTE),
    page: 9,
    played: [[60, 70]],
  });
  expect(progress).toMatchObject({ positionSec: 20, scrollRatio: 0.5, page: 4, played: [[60, 70]] });
});

test('completed never goes back, and the later completedAt wins without changing points or certificate', async () => {
  for (const each of course.lessons) await ruth.complete(each, { completedAt: ago(3 * DAY) });
  await ruth.complete(lesson, { completedAt: ago(DAY) });
  await ruth.complete(lesson, { completedAt: ago(2 * DAY) });
  expect((await ruth.stopAt(lesson, 5)).progress).toMatchObject({ completed: true, completedAt: ago(DAY) });
  expect((await ruth.get('/certificates')).items).toMatchObject([{ issuedAt: ago(3 * DAY) }]);
  expect(await ruth.points()).toBe(80);
});

test.each([
  ['a year fast', -365 * DAY, DAY],
  ['twenty years slow', 7300 * DAY, DAY],
  ['two minutes slow, which is let be', 2 * MINUTE, DAY + 2 * MINUTE],
])('a write from a clock that is %s is dated on the server’s clock', async (_name, slowBy, age) => {
  const { progress, enrollment } = await ruth.complete(lesson, {
    completedAt: ago(slowBy + DAY),
    sentAt: ago(slowBy),
  });
  expect([progress.completedAt, enrollment.lastActivityAt]).toEqual([ago(age), ago(age)]);
});

test('no time is stored in the future', async () => {
  const { progress, enrollment } = await ruth.complete(lesson, { completedAt: ago(-DAY) });
  expect([progress.completedAt, enrollment.lastActivityAt]).toEqual([ago(0), ago(0)]);
});

test('last activity moves with progress alone, to when it happened, and each day of it is recorded', async () => {
  await ruth.stopAt(lesson, 1, { occurredAt: ago(2 * DAY) });
  await ruth.stopAt(lesson, 1, { occurredAt: ago(5 * DAY) });
  await world.logIn(ruth.email);
  await church.admin.patch(`/lessons/${lesson.id}`, { title: 'Edited' });
  expect((await ruth.enroll(course)).lastActivityAt).toBe(ago(2 * DAY));

  const days = await world.sql(
    'SELECT day::text FROM activity_days WHERE user_id = $1 ORDER BY day OFFSET 1',
    [ruth.id],
  );
  expect(days.map(({ day }) => day)).toEqual([ago(5 * DAY), ago(2 * DAY)].map((time) => time.slice(0, 10)));
});

test('a write for a deleted lesson succeeds and does nothing, while one for no lesson is refused', async () => {
  const gone = await church.admin.post(`/courses/${course.id}/lessons`, { title: 'Gone' });
  await church.admin.delete(`/lessons/${gone.id}`);
  expect(await ruth.complete(gone)).toEqual({
    enrollment: await ruth.enroll(course),
    pointsAwarded: 0,
    progress: null,
  });
  await expect(ruth.complete({ id: randomUUID() })).rejects.toThrow('404 Lesson not found');
});

test('a bad write names its field and changes nothing', async () => {
  await expect(ruth.complete(lesson, { positionSec: -1 })).rejects.toThrow('400 “positionSec” is not valid.');
  await expect(ruth.complete(lesson, { completedAt: 'yesterday' })).rejects.toThrow(
    '400 “completedAt” is not valid.',
  );
  expect(await ruth.points()).toBe(0);
});

test('in whatever order writes arrive, the server ends where the app’s merge of them in time order does', async () => {
  const write = fc.record({
    positionSec: fc.nat(100),
    scrollRatio: fc.constantFrom(0, 0.25, 1),
    page: fc.integer({ min: 1, max: 9 }),
    played: fc.array(fc.tuple(fc.nat(100), fc.nat(100)), { maxLength: 3 }),
    unlocked: fc.boolean(),
    completed: fc.boolean(),
    arrival: fc.nat(),
  });
  const scratch = await church.course();
  await ruth.enroll(scratch);

  async function check(drafts) {
    const { id: lessonId } = await church.admin.post(`/courses/${scratch.id}/lessons`, { title: 'Scratch' });
    const writes = drafts.map((draft, index) => ({
      ...draft,
      lessonId,
      occurredAt: ago(DAY - index * MINUTE),
    }));
    let saved;
    for (const each of writes.toSorted((a, b) => a.arrival - b.arrival))
      saved = await ruth.put('/progress', each);
    expect(saved.progress).toEqual(writes.reduce(mergeProgress, NO_PROGRESS));
  }

  await fc.assert(fc.asyncProperty(fc.array(write, { minLength: 1, maxLength: 5 }), check), { numRuns: 30 });
});
