import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startGroups } from '../support/groups';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();

function mark(leader, lesson, people, extra = {}) {
  return leader.send('POST', '/attendance', {
    lessonId: lesson.id,
    memberIds: people.map(({ id }) => id),
    ...extra,
  });
}

test('a member marked present who also finishes that lesson offline gets 10 points, once', async () => {
  const { admin, foundations, ruth, mei } = await startGroups(world);
  const [lesson] = foundations.lessons;
  const offline = { completedAt: new Date().toISOString() };
  await Promise.all([ruth.enroll(foundations), mei.enroll(foundations)]);

  await mei.complete(lesson, offline);
  await mark(admin, lesson, [ruth, mei, ruth]);
  expect((await ruth.complete(lesson, offline)).pointsAwarded).toBe(0);
  await mark(admin, lesson, [ruth, mei]);

  for (const person of [ruth, mei])
    expect(await person.get('/me')).toMatchObject({
      user: { totalPoints: 10 },
      memberships: [{ points: 10 }],
    });
});

test('marking enrolls, counts as activity, certifies on the local date, and records who marked it', async () => {
  const { church, admin, foundations, joel, ruth } = await startGroups(world);
  const day = new Date(Date.now() + 20 * DAY).toISOString().slice(0, 10);
  const evening = new Date(`${day}T20:30:00-08:00`).toISOString();
  const standing = (person) => admin.get(`/churches/${church.id}/members/${person.id}`);
  world.clock.set(evening);
  expect((await standing(ruth)).status).toBe('idle');

  await mark(joel, foundations.lessons[0], [ruth], { utcOffsetMin: -480 });
  expect(await standing(ruth)).toMatchObject({ status: 'on-track', lastActivityAt: evening });
  expect((await standing(joel)).lastActivityAt).toBeNull();
  expect((await admin.get(`/churches/${church.id}/attendance`)).items).toMatchObject([
    { lessonTitle: 'Lesson 1', markedBy: 'Joel Haddad', markedAt: evening, names: ['Ruth Adeyemi'] },
  ]);

  await ruth.stopAt(foundations.lessons[1], 42);
  await mark(joel, foundations.lessons[1], [ruth], { utcOffsetMin: -480 });
  expect(await ruth.get(`/courses/${foundations.id}`)).toMatchObject({
    learnerCount: 1,
    enrollment: { percent: 100, churchId: church.id },
    lessons: [{ completed: true }, { completed: true, positionSec: 42 }],
  });
  expect((await ruth.get('/certificates')).items).toMatchObject([{ issuedOn: day }]);
  expect(await ruth.points()).toBe(70);
});

test('a marking that is refused for anyone marks nobody', async () => {
  const { church, admin, foundations, baptism, joel, ruth, daniel, mei } = await startGroups(world);
  const [lesson, deleted] = foundations.lessons;
  const elsewhere = await (await world.church('Hillside Fellowship')).course({ visibility: 'public' });
  await mei.delete(`/churches/${church.id}/members/${mei.id}`);
  await admin.delete(`/lessons/${deleted.id}`);
  await admin.patch(`/courses/${baptism.id}`, { visibility: 'draft' });

  const replies = await Promise.all([
    mark(joel, lesson, [ruth, daniel]),
    mark(admin, lesson, [ruth, mei]),
    mark(admin, deleted, [ruth]),
    mark(admin, elsewhere.lessons[0], [ruth]),
    mark(admin, baptism.lessons[0], [ruth]),
    mark(admin, lesson, []),
    mark(
      admin,
      lesson,
      Array.from({ length: 201 }, () => ({ id: randomUUID() })),
    ),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 403, 409, 400, 400]);
  expect(await ruth.get('/home')).toMatchObject({ points: 0, continueLearning: [] });
});

test('markings that cross each other and the members’ own writes pay everyone once', async () => {
  const { church, admin, foundations, baptism, joel, ruth, daniel, mei } = await startGroups(world);
  const people = [admin, joel, ruth, daniel, mei];
  const courses = [foundations, baptism, await church.course({ title: 'Prayer' })];
  const together = async (lesson, present) => expect((await mark(admin, lesson, present)).status).toBe(200);
  await Promise.all(
    courses.flatMap((course) => [
      together(course.lessons[0], people),
      ...people.map((person) => person.enroll(course).then(() => person.complete(course.lessons[0]))),
      together(course.lessons[1], people.toReversed()),
    ]),
  );
  for (const person of people)
    expect(await person.get('/me')).toMatchObject({
      user: { totalPoints: 210 },
      memberships: [{ points: 210 }],
    });
  expect(await admin.get(`/churches/${church.id}/dashboard`)).toMatchObject({
    members: { done: 5 },
    courses: Array(3).fill({ enrolled: 5, completed: 5 }),
  });
});
