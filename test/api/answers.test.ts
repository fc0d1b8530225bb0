import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome, tablesMentioning } from '../support/accounts';
import { meetingsAs } from '../support/meetings';
import { answer, ask, open, REFLECTION, startAnswering } from '../support/questions';
import { startWorld } from '../support/server';

const world = await startWorld();

const textsAt = async (reader, path) => (await reader.get(path)).items.map(({ text }) => text);

test('a private answer reaches no leader, export, mail or log', async () => {
  const { church, admin, joel, ruth, course, lesson, about } = await startAnswering(world);
  const write = { lessonId: lesson.id, questionId: lesson.questions[0].id, text: 'In a prison cell' };
  await ruth.put('/answers', write, { 'Idempotency-Key': randomUUID() });
  await answer(ruth, lesson, 'A note from a prison cell', { questionId: null });
  await ruth.get('/me/answers?query=prison');

  const paths = [
    ...['', 'answers', 'tests', 'asks', 'timeline'].map((rest) => about(ruth, rest)),
    ...['answers', 'insight'].map((rest) => `/churches/${church.id}/lessons/${lesson.id}/${rest}`),
    ...['members', 'records'].map((name) => `/reports/${name}.csv?churchId=${church.id}`),
    `/churches/${church.id}/courses/${course.id}/insight`,
    `/lessons/${lesson.id}`,
    '/me/answers',
    '/me/data',
  ];
  for (const leader of [admin, joel]) {
    for (const path of paths) {
      const body = await leader.get(path);
      expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), path).not.toContain('prison');
    }
  }
  expect(JSON.stringify([world.logLines, world.mails])).not.toContain('prison');
  expect(await tablesMentioning(world, 'prison cell')).toEqual(['answers']);
  expect(await outcome(ruth.send('PUT', '/answers', { ...write, questionId: null, shared: true }))).toBe(
    '400 invalid',
  );
});

test('sharing stays as it is when omitted, and can be taken back', async () => {
  const { admin, joel, ruth, daniel, lesson, about } = await startAnswering(world);
  expect(await answer(ruth, lesson, 'At camp', { shared: true })).toMatchObject({
    groupLeaderIds: [joel.id],
  });
  await answer(ruth, lesson, 'At a summer camp');
  for (const leader of [admin, joel])
    expect(await textsAt(leader, about(ruth, 'answers'))).toEqual(['At a summer camp']);
  expect(await outcome(joel.send('GET', about(daniel, 'answers')))).toBe('404 not_found');

  expect(await answer(ruth, lesson, undefined, { shared: false })).toMatchObject({
    text: 'At a summer camp',
  });
  for (const leader of [admin, joel]) expect(await textsAt(leader, about(ruth, 'answers'))).toEqual([]);
});

test('a group’s leader sees only what was shared while they led that person', async () => {
  const { church, admin, joel, ruth, daniel, tuesday, lesson } = await startAnswering(world);
  const ofLesson = `/churches/${church.id}/lessons/${lesson.id}`;
  await answer(ruth, lesson, 'Ruth’s', { shared: true });
  await answer(daniel, lesson, 'Before', { shared: true });
  await admin.put(`/groups/${tuesday.id}/members/${daniel.id}`, { leads: false });
  await answer(daniel, lesson, 'Before, and edited');
  await answer(daniel, lesson, 'After', { shared: true, questionId: lesson.questions[1].id });
  expect(await textsAt(joel, `${ofLesson}/answers`)).toEqual(['After', 'Ruth’s']);
  expect((await joel.get(`${ofLesson}/insight`)).questions).toMatchObject([
    { responses: 1 },
    { responses: 1 },
  ]);
  expect((await admin.get(`${ofLesson}/insight`)).questions).toMatchObject([
    { responses: 2 },
    { responses: 1 },
  ]);

  await admin.delete(`/groups/${tuesday.id}/members/${ruth.id}`);
  expect(await textsAt(joel, `${ofLesson}/answers`)).toEqual(['After']);
});

test('a group’s leader whom the screen didn’t name isn’t shared with', async () => {
  const { joel, ruth, lesson, about } = await startAnswering(world);
  await answer(ruth, lesson, 'At camp', { shared: true, groupLeaderIds: [] });
  expect(await textsAt(joel, about(ruth, 'answers'))).toEqual([]);
});

test('an answer in a marketplace course is shared with neither its author nor the learner’s church', async () => {
  const [{ admin, ruth, about }, hillside] = [await startAnswering(world), await world.church('Hillside')];
  const course = await hillside.course({ visibility: 'public', lessons: [REFLECTION] });
  const [lesson] = course.lessons;
  await ruth.enroll(course);
  await expect(answer(ruth, lesson, 'At camp', { shared: true })).rejects.toThrow('403');
  expect(
    await answer(ruth, lesson, 'At camp', { shared: true, seen: { lessonTitle: 'Your story' } }),
  ).toMatchObject({ shared: false });
  expect(await textsAt(admin, about(ruth, 'answers'))).toEqual([]);
  expect(await textsAt(hillside.admin, `/churches/${hillside.id}/lessons/${lesson.id}/answers`)).toEqual([]);
});

test('two devices’ texts are both kept, once, through lost and late writes', async () => {
  const { ruth, lesson } = await startAnswering(world);
  const phone = { baseVersion: 1, editId: randomUUID() };
  const write = async (text, fields) => (await answer(ruth, lesson, text, fields)).text;
  await write('At camp', { baseVersion: 0 });
  await write('At camp, in 1998', { baseVersion: 1 });

  const both = (own) => `At camp, in 1998\n\n* * *\n\n${own}`;
  expect(await write('Through my gran', { ...phone, editNumber: 1 })).toBe(both('Through my gran'));
  expect(await write('Through my aunt', { ...phone, editNumber: 2 })).toBe(both('Through my aunt'));
  expect(await write('Through my gran', { ...phone, editNumber: 1 })).toBe(both('Through my aunt'));
  expect(await write('Through my aunt', { baseVersion: 1 })).toBe(both('Through my aunt'));
});

test('however two devices take turns, each one’s latest words are in the answer', async () => {
  const { ruth, lesson } = await startAnswering(world);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(1), { minLength: 2, maxLength: 6 }), async (turns) => {
      const { version: baseVersion } = await answer(ruth, lesson, '');
      const devices = [0, 1].map(() => ({ baseVersion, editId: randomUUID() }));
      const latest = ['', ''];
      for (const [index, turn] of turns.entries()) {
        latest[turn] = `Words ${index}.`;
        const { text } = await answer(ruth, lesson, latest[turn], {
          ...devices[turn],
          editNumber: index + 1,
        });
        for (const words of latest.filter(Boolean)) expect(text.split(words)).toHaveLength(2);
      }
    }),
    { numRuns: 15 },
  );
});

test.each([
  ['an answer', {}],
  ['a note', { questionId: null }],
])('a stale edit keeps %s that was deleted and written anew meanwhile', async (_name, place) => {
  const { ruth, lesson } = await startAnswering(world);
  const write = (text, fields = {}) => answer(ruth, lesson, text, { ...place, ...fields });
  const onPhone = await write('At camp', { baseVersion: 0 });
  await ruth.delete(`/me/answers/${onPhone.id}`);
  expect(await tablesMentioning(world, onPhone.id)).toEqual([]);
  await ruth.delete(`/me/answers/${(await write('Hm', { baseVersion: 0 })).id}`);
  await write('Through my gran', { baseVersion: 0 });
  await ruth.delete(`/me/answers/${onPhone.id}`);

  const stale = { baseVersion: onPhone.version, editId: randomUUID(), editNumber: 1 };
  expect((await write('At camp, in 1998', stale)).text).toBe('Through my gran\n\n* * *\n\nAt camp, in 1998');
});

test('a stale switch doesn’t share an answer that was deleted and written anew in private', async () => {
  const { ruth, lesson } = await startAnswering(world);
  const { id, version: baseVersion } = await answer(ruth, lesson, 'At camp');
  await ruth.delete(`/me/answers/${id}`);
  await answer(ruth, lesson, 'A secret');
  expect(await answer(ruth, lesson, undefined, { shared: true, baseVersion })).toMatchObject({
    shared: false,
  });
});

test('an answer is deleted only as it was seen', async () => {
  const { ruth, lesson } = await startAnswering(world);
  const remove = ({ id, version }) => ruth.send('DELETE', `/me/answers/${id}?version=${version}`);
  const [seen, longer] = [
    await answer(ruth, lesson, 'At camp'),
    await answer(ruth, lesson, 'At camp, in 1998'),
  ];
  expect(await outcome(remove(seen))).toBe('409 stale_version');
  expect(await textsAt(ruth, '/me/answers')).toEqual([longer.text]);
  expect([(await remove(longer)).status, (await remove(longer)).status]).toEqual([204, 204]);
  expect(await textsAt(ruth, '/me/answers')).toEqual([]);
});

test('sharing from one device doesn’t share what another wrote in private', async () => {
  const { ruth, lesson } = await startAnswering(world);
  await answer(ruth, lesson, 'At camp');
  await answer(ruth, lesson, 'A secret');
  for (const text of [undefined, 'At summer camp'])
    expect(await answer(ruth, lesson, text, { shared: true, baseVersion: 1 })).toMatchObject({
      shared: false,
    });
});

test('answers keep their wording, and outlast the question, the lesson, the church and the course', async () => {
  const { church, admin, ruth, course, lesson, about } = await startAnswering(world);
  const [first, second] = lesson.questions;
  await answer(ruth, lesson, 'At camp', { shared: true });
  await admin.patch(`/lessons/${lesson.id}`, { questions: [{ ...first, prompt: 'Where were you?' }] });
  await answer(ruth, lesson, 'At camp', { shared: true });
  await expect(answer(ruth, lesson, 'Sam', { questionId: second.id })).rejects.toThrow('Question not found');
  await admin.delete(`/lessons/${lesson.id}`);
  await ruth.delete(`/churches/${church.id}/members/${ruth.id}`);
  await answer(ruth, lesson, 'Sam', {
    questionId: second.id,
    seen: { lessonTitle: lesson.title, prompt: second.prompt },
  });

  await ruth.post('/churches/join', { code: church.inviteCode });
  expect(await textsAt(admin, about(ruth, 'answers'))).toEqual([]);
  await world.sql('DELETE FROM enrollments WHERE course_id = $1', [course.id]);
  await admin.delete(`/courses/${course.id}`);
  const { items } = await ruth.get(`/me/answers?lessonId=${lesson.id}`);
  expect(items.sort((a, b) => a.text.localeCompare(b.text))).toMatchObject([
    { prompt: first.prompt, text: 'At camp', courseTitle: 'Serving', shared: false, lessonOpens: false },
    { prompt: second.prompt, text: 'Sam', lessonTitle: 'Your story' },
  ]);
});

test('My notes are paged in the course’s order, searched, and deleted only by their writer', async () => {
  const many = { questions: Array.from({ length: 30 }, (_, index) => open(`Question ${index}`)) };
  const [author, ruth] = [await world.person(), await world.person()];
  const course = await world.course(author, { lessons: [many, many] });
  await ruth.enroll(course);
  const places = course.lessons.flatMap((lesson) => lesson.questions.map(({ id }) => [lesson, id]));
  for (const [index, [lesson, questionId]] of [...places.entries()].reverse())
    await answer(ruth, lesson, `Oración n${index}.`, { questionId });

  const { items, nextCursor } = await ruth.get('/me/answers');
  const texts = [
    ...items.map(({ text }) => text),
    ...(await textsAt(ruth, `/me/answers?cursor=${nextCursor}`)),
  ];
  expect(texts).toEqual(places.map((_, index) => `Oración n${index}.`));
  expect(await textsAt(ruth, '/me/answers?query=N42 oracion')).toEqual(['Oración n42.']);

  await author.delete(`/me/answers/${items[0].id}`);
  await ruth.delete(`/me/answers/${items[1].id}`);
  expect((await textsAt(ruth, '/me/answers')).slice(0, 2)).toEqual(['Oración n0.', 'Oración n2.']);
});

test('undoing the meeting that enrolled someone loses no answer, no reply and no way to stop sharing', async () => {
  const { church, admin, ruth, daniel, mei, tuesday } = await startAnswering(world);
  const [lesson] = (await church.course({ lessons: [REFLECTION, {}] })).lessons;
  const meetings = meetingsAs(admin, { id: tuesday.id, churchId: church.id });
  const today = world.clock.now().toISOString().slice(0, 10);
  await meetings.change(today, lesson, { add: [ruth.id, daniel.id, mei.id] });
  await answer(ruth, lesson, 'At camp', { shared: true });
  await ask(daniel, lesson);
  await meetings.change(today, lesson, { removeAll: true });

  expect(await answer(ruth, lesson, undefined, { shared: false })).toMatchObject({ shared: false });
  expect((await daniel.get(`/lessons/${lesson.id}/work`)).asks).toHaveLength(1);
  expect([await ruth.points(), await daniel.points()]).toEqual([0, 0]);
  expect((await mei.get(`/courses/${lesson.courseId}`)).enrollment).toBeNull();
  const typedOffline = { seen: { lessonTitle: lesson.title, prompt: lesson.questions[0].prompt } };
  expect(await answer(mei, lesson, 'At home', typedOffline)).toMatchObject({ text: 'At home' });
  await expect(answer(await world.person(), lesson, 'At sea', typedOffline)).rejects.toThrow('404');
});
