import { withWrites } from '@pathlamp/domain/progress/completion';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finish } from '../support/groups';
import { MINUTE, startWorld } from '../support/server';

const world = await startWorld();

const church = await world.church();
const { admin } = church;
const ruth = await church.member();

test('in whatever order they arrive, the latest place in a recording and the latest in its notes both hold', async () => {
  const course = await church.course({ lessons: 10 });
  await ruth.enroll(course);
  const moves = [
    { positionSec: 40 },
    { scrollRatio: 0.2 },
    { positionSec: 123 },
    { scrollRatio: 0.5 },
    {},
  ].map((move, index) => ({
    ...move,
    completed: false,
    occurredAt: new Date(Date.now() - (10 - index) * MINUTE).toISOString(),
  }));

  for (const [index, order] of fc.sample(fc.shuffledSubarray(moves, { minLength: 5 }), 10).entries())
    for (const move of order) await ruth.put('/progress', { ...move, lessonId: course.lessons[index].id });
  expect((await ruth.get(`/courses/${course.id}`)).lessons).toMatchObject(
    Array(10).fill({ positionSec: 123, scrollRatio: 0.5 }),
  );
});

test('a replaced recording starts afresh, also after a late write about the old one, and a completion stays', async () => {
  const course = await church.course({ lessons: [{ file: 'audio-4s.mp3' }] });
  const [lesson] = course.lessons;
  const mei = await church.member('Mei');
  const heard = {
    lessonId: lesson.id,
    mediaKey: lesson.mediaKey,
    positionSec: 3,
    played: [[0, 4]],
    unlocked: true,
    scrollRatio: 0.5,
  };
  const read = (person) => person.get(`/courses/${course.id}`);
  for (const person of [ruth, mei]) {
    await person.enroll(course);
    await person.put('/progress', { ...heard, completed: person === mei });
  }
  await admin.patch(`/lessons/${lesson.id}`, { title: 'Retitled' });
  expect((await read(ruth)).lessons[0].positionSec).toBe(3);

  await admin.patch(`/lessons/${lesson.id}`, { mediaKey: await admin.upload('audio-4s.m4a') });
  const afresh = { positionSec: 0, played: [], unlocked: false, scrollRatio: 0.5 };
  const late = { ...heard, completed: false };
  expect(withWrites(await read(ruth), [late]).lessons[0]).toMatchObject(afresh);
  expect((await ruth.put('/progress', late)).progress).toMatchObject(afresh);
  expect((await read(mei)).lessons[0]).toMatchObject({ ...afresh, unlocked: true, completed: true });
});

test('an edit that repeats a version, as after a restore, has another stamp', async () => {
  const [{ id }] = (await church.course({ lessons: 1 })).lessons;
  const undone = await admin.patch(`/lessons/${id}`, { title: 'Undone' });
  await world.sql('UPDATE lessons SET version = 1 WHERE id = $1', [id]);
  const again = await admin.patch(`/lessons/${id}`, { title: 'Again' });
  expect(again.version).toBe(undone.version);
  expect(again.stamp).not.toBe(undone.stamp);
});

test('someone who has been removed is told why their progress is refused, and which finished courses have closed', async () => {
  const [closed, open] = [
    await church.course({ title: 'Ours' }),
    await church.course({ title: 'Public', visibility: 'public' }),
  ];
  const daniel = await church.member('Daniel');
  await finish(daniel, closed, open);
  await admin.delete(`/churches/${church.id}/members/${daniel.id}`);

  await expect(daniel.complete(closed.lessons[0])).rejects.toThrow(
    '404 You’re no longer a member of this course’s church.',
  );
  await expect((await world.person()).complete(closed.lessons[0])).rejects.toThrow('404 Lesson not found');
  const { items } = await daniel.get('/certificates');
  expect(items.filter(({ courseClosed }) => courseClosed).map(({ courseTitle }) => courseTitle)).toEqual([
    'Ours',
  ]);
});
