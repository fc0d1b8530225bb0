import { randomUUID } from 'node:crypto';
import { joinSpans, secondsToUnlock } from '@pathlamp/domain/progress/playback';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { meetingsAs } from '../support/meetings';
import { answer, attemptAt, choice, open, startAnswering, TEST } from '../support/questions';
import { MINUTE, startWorld } from '../support/server';

const world = await startWorld();

const KEY = /"right":(true|false)|Nobody is ever alone/;
const completing = (learner, { id }, fields = {}) =>
  outcome(learner.send('PUT', '/progress', { lessonId: id, positionSec: 0, completed: true, ...fields }));
const isComplete = async (learner, { courseId }) =>
  (await learner.get(`/courses/${courseId}`)).lessons[0].completed;

test('bad questions are refused by their cause, and what a save omits stays', async () => {
  const { admin, lesson } = await startAnswering(world, { ...TEST, leaderNotes: 'Go first.' });
  const path = `/lessons/${lesson.id}`;
  for (const [change, cause] of [
    [{ questions: Array(31).fill(open('Why?')) }, 'at most 30 questions'],
    [{ questions: [open(' ')] }, 'Write the question'],
    [{ questions: [choice('Who?', ['*Luke'])] }, 'at least two options'],
    [{ questions: [choice('Who?', ['Luke', 'Paul'])] }, 'Tick at least one'],
    [{ questions: [lesson.questions[0], lesson.questions[0]] }, 'an id of its own'],
    [{ questions: [open('Why?')], passMark: 50 }, 'needs at least one multiple-choice'],
    [{ passMark: 101 }, 'from 1 to 100'],
  ])
    await expect(admin.patch(path, change)).rejects.toThrow(cause);

  const { questions, passMark, leaderNotes } = lesson;
  expect(questions.map(({ several }) => several)).toEqual([undefined, false, true]);
  expect(await admin.patch(path, { title: 'Safety' })).toMatchObject({ questions, passMark, leaderNotes });
  expect(await admin.patch(path, { questions: [], mustPlay: true })).toMatchObject({
    passMark: null,
    mustPlay: false,
    questionCount: 0,
  });
});

test('no reply to a learner holds the key until they pass, or ever the notes for leaders', async () => {
  const { church, joel, ruth, course, lesson, about } = await startAnswering(world, {
    ...TEST,
    leaderNotes: 'Go first.',
  });
  await ruth.post('/attempts', attemptAt(lesson));
  const failed = await joel.post('/attempts', attemptAt(lesson, 1));
  expect(failed).toMatchObject({ right: 1, total: 2, passed: false, missed: [lesson.questions[1].id] });

  const withKey = [
    `/lessons/${lesson.id}`,
    `/lessons/${lesson.id}/work`,
    `/churches/${church.id}/lessons/${lesson.id}/insight`,
  ];
  const read = (paths) => Promise.all(paths.map(async (path) => JSON.stringify(await joel.get(path))));
  for (const reply of [
    JSON.stringify(failed),
    ...(await read([...withKey, `/courses/${course.id}`, '/me/data', about(ruth, 'tests')])),
  ])
    expect(reply).not.toMatch(KEY);

  expect(await joel.post('/attempts', attemptAt(lesson))).toMatchObject({ right: 2, passed: true });
  for (const reply of await read(withKey)) {
    expect(reply).toMatch(KEY);
    expect(reply).not.toContain('Go first');
  }
});

test('a lesson with a test is completed only after a pass, by any route, and the test pays nothing', async () => {
  const { admin, ruth, daniel, lesson } = await startAnswering(world, TEST);
  expect(await completing(ruth, lesson, { unlocked: true })).toBe('409 not_passed');
  await daniel.post('/attempts', attemptAt(lesson));
  expect(await daniel.points()).toBe(0);
  await admin.post('/attendance', { lessonId: lesson.id, memberIds: [ruth.id, daniel.id] });
  expect([await isComplete(ruth, lesson), await isComplete(daniel, lesson)]).toEqual([false, true]);
  expect(await ruth.get(`/lessons/${lesson.id}/work`)).toMatchObject({ attended: true });

  await ruth.post('/attempts', attemptAt(lesson));
  expect(await completing(ruth, lesson)).toBe('200');
  expect(await ruth.points()).toBe(10);
});

test('adding a test takes no completion away, and practice is no pass', async () => {
  const { admin, ruth, daniel, lesson } = await startAnswering(world, { ...TEST, passMark: null });
  expect(JSON.stringify(await ruth.get(`/lessons/${lesson.id}`))).toMatch(KEY);
  await ruth.complete(lesson);
  await daniel.post('/attempts', attemptAt(lesson));
  await admin.patch(`/lessons/${lesson.id}`, { passMark: 50 });
  expect([await completing(ruth, lesson), await completing(daniel, lesson)]).toEqual([
    '200',
    '409 not_passed',
  ]);
  expect(await isComplete(ruth, lesson)).toBe(true);
});

test('after three failures the next try waits an hour, and leaders see how many there were', async () => {
  const { joel, ruth, lesson, about } = await startAnswering(world, TEST);
  const keyed = { 'Idempotency-Key': randomUUID() };
  world.clock.advance(0);
  for (const headers of [keyed, keyed]) await ruth.post('/attempts', attemptAt(lesson, 1), headers);
  const atOnce = [1, 2, 3, 4].map(() => outcome(ruth.send('POST', '/attempts', attemptAt(lesson, 1))));
  expect((await Promise.all(atOnce)).sort()).toEqual([
    '201',
    '201',
    '429 too_many_tries',
    '429 too_many_tries',
  ]);
  expect((await joel.get(about(ruth, 'tests'))).items).toMatchObject([
    { passed: false, failures: 3, missed: ['How many adults stay in the room?'] },
  ]);

  world.clock.advance(59 * MINUTE);
  await expect(ruth.post('/attempts', attemptAt(lesson))).rejects.toThrow('429');
  world.clock.advance(MINUTE);
  expect((await ruth.get(`/lessons/${lesson.id}/work`)).test.retryAt).toBeNull();
  await ruth.post('/attempts', attemptAt(lesson));
  await ruth.post('/attempts', attemptAt(lesson, 2));
  expect((await joel.get(about(ruth, 'tests'))).items).toMatchObject([
    { passed: true, right: 2, failures: 3 },
  ]);
});

test('nobody is marked against wording that they didn’t see, and an attempt keeps its own', async () => {
  const { admin, ruth, daniel, lesson } = await startAnswering(world, TEST);
  const [why, adults, whom] = lesson.questions;
  const edit = (questions) => admin.patch(`/lessons/${lesson.id}`, { questions });
  await edit([{ ...why, prompt: 'Why serve?' }, whom, { ...adults, explanation: 'Always two.' }]);
  expect(await daniel.post('/attempts', attemptAt(lesson))).toMatchObject({ passed: true });

  const edited = await edit([{ ...adults, prompt: 'How many adults may leave the room?' }, whom]);
  expect(await outcome(ruth.send('POST', '/attempts', attemptAt(lesson, 1)))).toBe('409 questions_changed');
  expect((await ruth.post('/attempts', attemptAt(edited))).test).toMatchObject({ passed: true, failures: 0 });
  const { latest } = (await daniel.get(`/lessons/${lesson.id}/work`)).test;
  expect(latest).toMatchObject({ right: 2, questions: [{ prompt: whom.prompt }, { prompt: adults.prompt }] });
});

test('a place among the questions follows the latest device, and insight counts first choices', async () => {
  const { church, admin, ruth, daniel, friday, lesson } = await startAnswering(world, {
    ...TEST,
    passMark: null,
  });
  const [, adults] = lesson.questions;
  const tick = (index) => ({ questionId: adults.id, revision: 1, optionIds: [adults.options[index].id] });
  const save = (learner, fields) => learner.put(`/lessons/${lesson.id}/worksheet`, fields);
  await save(ruth, { step: 'end', choices: [tick(0), tick(1)] });
  await save(ruth, { step: adults.id, choices: [tick(0)], occurredAt: '2020-01-01T00:00:00Z' });
  await save(daniel, { step: adults.id, choices: [tick(1)] });
  expect(await ruth.get(`/lessons/${lesson.id}/work`)).toMatchObject({
    step: 'end',
    ticks: { [adults.id]: { optionIds: tick(1).optionIds } },
  });

  async function tally(query = '') {
    const { questions } = await admin.get(`/churches/${church.id}/lessons/${lesson.id}/insight${query}`);
    return questions.find(({ id }) => id === adults.id).options.map(({ chosen }) => chosen);
  }
  expect([await tally(), await tally(`?groupId=${friday.id}`)]).toEqual([
    [1, 1],
    [0, 1],
  ]);
  await admin.patch(`/lessons/${lesson.id}`, { questions: [{ ...adults, prompt: 'How many may leave?' }] });
  expect(await tally()).toEqual([0, 0]);
  const hillside = await world.church('Hillside');
  expect(
    await outcome(hillside.admin.send('GET', `/churches/${hillside.id}/lessons/${lesson.id}/insight`)),
  ).toBe('404 not_found');
});

test('insight leaves out those who have left the church, and learners from outside it', async () => {
  const { church, admin, ruth, daniel, course, lesson } = await startAnswering(world, TEST);
  await admin.patch(`/courses/${course.id}`, { visibility: 'public' });
  const outsider = await world.person();
  await outsider.enroll(course);
  for (const learner of [ruth, daniel, outsider]) await learner.post('/attempts', attemptAt(lesson));
  await daniel.delete(`/churches/${church.id}/members/${daniel.id}`);

  const insight = await admin.get(`/churches/${church.id}/lessons/${lesson.id}/insight`);
  expect(insight.test).toEqual({ passed: 1, notYet: 0 });
  expect(insight.questions.map(({ responses }) => responses)).toEqual([0, 1, 1]);
});

test('a recording that must be played needs 90% of its seconds, or to be watched together', async () => {
  const recording = { ...TEST, file: 'video-100s.mp4', durationSec: 100, mustPlay: true };
  const { admin, ruth, daniel, lesson } = await startAnswering(world, recording);
  await admin.post('/attendance', { lessonId: lesson.id, memberIds: [daniel.id] });
  for (const learner of [ruth, daniel]) await learner.post('/attempts', attemptAt(lesson));
  expect(
    await completing(ruth, lesson, {
      unlocked: true,
      played: [
        [0, 89],
        [100, 500],
      ],
    }),
  ).toBe('409 not_played');
  expect(await completing(ruth, lesson, { played: [[89, 90]] })).toBe('200');
  expect(await completing(daniel, lesson)).toBe('200');
});

test('SQL and TypeScript agree on the seconds left to play', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(60), fc.nat(60))), fc.nat(50), async (played, duration) => {
      const spans = `{${joinSpans(played).map(([from, to]) => `[${from},${to})`)}}`;
      const [{ left }] = await world.sql('SELECT seconds_to_unlock($1, $2) AS left', [spans, duration]);
      expect(left).toBe(secondsToUnlock(played, duration));
    }),
  );
});

test('a copy of a course has its questions, and none of its answers or passes', async () => {
  const { admin, ruth, course, lesson } = await startAnswering(world, TEST);
  await answer(ruth, lesson, 'To give back', { shared: true });
  await ruth.post('/attempts', attemptAt(lesson));
  await admin.patch(`/courses/${course.id}`, { visibility: 'public', allowsCopies: true });
  const hillside = await world.church('Hillside');
  const copy = await hillside.admin.post(`/churches/${hillside.id}/copies`, { courseId: course.id });
  await hillside.admin.patch(`/courses/${copy.id}`, { visibility: 'church' });
  await ruth.post('/churches/join', { code: hillside.inviteCode });
  await ruth.enroll(copy);

  const [{ id }] = (await ruth.get(`/courses/${copy.id}`)).lessons;
  expect(await hillside.admin.get(`/lessons/${id}`)).toMatchObject({
    questions: lesson.questions,
    passMark: 100,
    questionCount: 3,
  });
  expect(await ruth.get(`/lessons/${id}/work`)).toMatchObject({ answers: [], test: { passed: false } });
  expect((await hillside.admin.get(`/churches/${hillside.id}/members/${ruth.id}/answers`)).items).toEqual([]);
  expect((await hillside.admin.get(`/churches/${hillside.id}/members/${ruth.id}/tests`)).items).toEqual([]);
});

test('a paper result is only for someone with no account, completes the lesson on a pass, and follows a merge', async () => {
  const { church, admin, joel, mei, course, lesson, about } = await startAnswering(world, TEST);
  const { userId: id } = await admin.post(`/churches/${church.id}/people`, { displayName: 'Edna Pruitt' });
  const enter = (fields, leader = admin) =>
    leader.send('POST', '/attempts/paper', { lessonId: lesson.id, memberId: id, right: 2, ...fields });
  expect(await outcome(enter({ memberId: mei.id }))).toBe('409 has_account');
  expect(await outcome(enter({}, joel))).toBe('404 not_found');
  expect(await outcome(enter({ right: 3 }))).toBe('400 invalid');
  expect(await outcome(enter({ total: 5 }))).toBe('409 questions_changed');
  expect((await enter({ right: 1 })).body).toMatchObject({ passed: false, completed: false });
  expect((await enter({})).body).toMatchObject({ passed: true, completed: true });
  expect(await outcome(enter({}))).toBe('409 already_passed');

  await admin.post(about(mei, 'merge'), { fromId: id });
  expect((await admin.get(about(mei, 'tests'))).items).toMatchObject([
    { passed: true, onPaper: true, failures: 1 },
  ]);
  expect((await mei.get(`/courses/${course.id}`)).enrollment.percent).toBe(50);
});

test('no tick, move or merge of attendance completes a test, and a pass doesn’t carry to a duplicate', async () => {
  const { church, admin, ruth, mei, tuesday, course, lesson, about } = await startAnswering(world, TEST);
  const meetings = meetingsAs(admin, { id: tuesday.id, churchId: church.id });
  const [plain, heldOn] = [course.lessons[1], world.clock.now().toISOString().slice(0, 10)];
  const { guests } = await meetings.change(heldOn, plain, { add: [ruth.id], guestNames: ['Edna Pruitt'] });
  await meetings.change(heldOn, lesson, { movedFrom: { heldOn, lessonId: plain.id } });
  await admin.post(about(mei, 'merge'), { fromId: guests[0].userId });
  for (const learner of [ruth, mei]) {
    expect(await learner.get(`/lessons/${lesson.id}/work`)).toMatchObject({ attended: true });
    expect([await isComplete(learner, lesson), await learner.points()]).toEqual([false, 0]);
    expect(await completing(learner, lesson)).toBe('409 not_passed');
  }

  await ruth.post('/attempts', attemptAt(lesson));
  const duplicate = await admin.post(`/lessons/${lesson.id}/duplicate`, {});
  expect(JSON.stringify(await ruth.get(`/lessons/${duplicate.id}`))).not.toMatch(KEY);
  expect(await completing(ruth, duplicate)).toBe('409 not_passed');
});
