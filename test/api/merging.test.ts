import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CARRIED_OVER } from '../../backend/queries/people/merging';
import { findMiscounts } from '../../bench/recount';
import { outcome, tablesMentioning } from '../support/accounts';
import { finish, makePathway, startGroups, tickPath } from '../support/groups';
import { addPerson, mergePath } from '../support/people';
import { TEST } from '../support/questions';
import { startWorld } from '../support/server';
import { addSilentMembers, study, trackingAs } from '../support/tracking';

const world = await startWorld();

const mark = ({ admin }, lesson, ...people) =>
  admin.post('/attendance', { lessonId: lesson.id, memberIds: people.map(({ id }) => id) });
const merge = (church, record, member) => church.admin.post(mergePath(church, member), { fromId: record.id });

// The tables that a merge may leave alone. Any other that refers to a person belongs in CARRIED_OVER.
const ONLY_ABOUT_ACCOUNTS = `
  answer_readers answers ask_readers asks blocks churches content_reports courses email_confirmations idempotency_keys
  identities mail_changes mail_looks mail_settings mail_stamps media meetings sessions upload_reservations worksheets`;
const ENDS_WITH_THE_RECORD = 'invitations';
const FOLLOWS_ITS_PARENT = 'merged_certificates';

test('a merge knows every table that refers to a person', async () => {
  const tables = await world.sql(
    'SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = ANY ($1::regclass[])',
    [['users', ...Object.keys(CARRIED_OVER)]],
  );
  const leftAlone = [ONLY_ABOUT_ACCOUNTS, ENDS_WITH_THE_RECORD, FOLLOWS_ITS_PARENT].join(' ').match(/\w+/g);
  expect(tables.map(({ name }) => name).sort()).toEqual([...Object.keys(CARRIED_OVER), ...leftAlone].sort());
});

test('groups, attendance, ticks, notes, tests and progress carry over, and the record’s contact doesn’t', async () => {
  const { church, admin, mei, foundations, tuesday } = await startGroups(world);
  const lead = trackingAs(admin, church);
  const safety = await church.course({ title: 'Safety', lessons: [TEST] });
  const pathway = await makePathway(church, ['Baptised']);
  const record = await addPerson(church, 'May Lin', { email: 'may@example.org', groupIds: [tuesday.id] });
  await study(mei, foundations, 1);
  await mark(church, foundations.lessons[1], record);
  await admin.post('/attempts/paper', { lessonId: safety.lessons[0].id, memberId: record.id, right: 2 });
  await admin.put(tickPath(pathway, 'Baptised', record), { done: true });
  await lead.followUp(record, { note: 'Needs a lift' });
  const { serial } = (await lead.member(record)).courses.find(({ title }) => title === 'Safety').certificate;

  await merge(church, record, mei);
  await merge(church, record, mei);

  expect(await lead.member(mei)).toMatchObject({ contact: null, followedUpAt: expect.any(String) });
  expect(await world.sql('SELECT note FROM follow_ups WHERE member_id = $1', [mei.id])).toEqual([
    { note: 'Needs a lift' },
  ]);
  const data = await mei.get('/me/data');
  expect(data).toMatchObject({
    groups: [{ name: 'Tuesday evening', leads: false }],
    attendance: [{ lesson: 'Lesson 2' }],
    stepsReached: [{ title: 'Baptised' }],
    churches: [{ points: 130 }],
  });
  expect(data.certificates.map(({ holderName }) => holderName).sort()).toEqual(['May Lin', 'Mei Lin']);
  expect(data.certificates.map((each) => each.serial)).toContain(serial);
  expect(await world.sql('SELECT passed FROM attempts WHERE user_id = $1', [mei.id])).toEqual([
    { passed: true },
  ]);
  expect(await tablesMentioning(world, record.id, 'may@example.org')).toEqual(['merged_people']);
  expect(await findMiscounts(world.services.db, [])).toEqual([]);
});

test('a course that both finished pays once and leaves one certificate, and every printed serial still checks', async () => {
  const { church, admin, mei, foundations } = await startGroups(world);
  const records = [await addPerson(church, 'May'), await addPerson(church, 'May Lin')];
  await finish(mei, foundations);
  for (const lesson of foundations.lessons) await mark(church, lesson, ...records);
  const printed = [];
  for (const record of records) {
    const { courses } = await trackingAs(admin, church).member(record);
    printed.push(await world.visitor.get(`/certificates/${courses.at(-1).certificate.serial}`));
  }

  await merge(church, records[0], records[1]);
  await merge(church, records[1], mei);
  expect(await mei.points()).toBe(70);
  expect((await mei.get('/certificates')).items).toMatchObject([{ holderName: 'Mei Lin' }]);
  for (const face of printed) expect(await world.visitor.get(`/certificates/${face.serial}`)).toEqual(face);

  await mei.delete('/me');
  expect(await tablesMentioning(world, ...printed.map(({ serial }) => serial))).toEqual([]);
});

test('only a record of the same church can be merged, and only into someone who is in it', async () => {
  const { church, admin, mei, ruth } = await startGroups(world);
  const [record, foreign] = [await addPerson(church), await addPerson(await world.church())];
  const attempt = (from, into) => outcome(admin.send('POST', mergePath(church, into), { fromId: from.id }));
  expect(await attempt(ruth, mei)).toBe('404 not_found');
  expect(await attempt(foreign, mei)).toBe('404 not_found');
  expect(await attempt(record, await world.person())).toBe('404 not_found');
  expect(await attempt(record, record)).toBe('400 invalid');
});

test('a follow-up or a tick for a record that was merged meanwhile reaches its member', async () => {
  const { church, admin, mei } = await startGroups(world);
  const [record, pathway] = [await addPerson(church), await makePathway(church, ['Baptised'])];
  await merge(church, record, mei);
  expect(await trackingAs(admin, church).followUp(record)).toMatchObject({ memberId: mei.id });
  await admin.put(tickPath(pathway, 'Baptised', record), { done: true });
  expect((await mei.get('/me/data')).stepsReached).toHaveLength(1);
});

test('merging while attendance is being marked loses and doubles nothing', { timeout: 120_000 }, async () => {
  const church = await world.church();
  const courses = [await church.course(), await church.course({ lessons: 3 })];
  const lessons = courses.flatMap((course) => course.lessons);
  const marking = fc.record({
    lesson: fc.nat(lessons.length - 1),
    who: fc.subarray(['record', 'member'], { minLength: 1 }),
  });
  const markings = fc.array(marking, { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(markings, markings, fc.nat(6), async (before, during, mergeAt) => {
      const [id] = await addSilentMembers(world, church, ['Edna'], 0);
      const people = { record: await addPerson(church), member: { id } };
      const send = ({ lesson, who }) => mark(church, lessons[lesson], ...who.map((name) => people[name]));
      for (const each of before) await send(each);
      const racing = during.map((each) => () => send(each));
      racing.splice(mergeAt, 0, () => merge(church, people.record, people.member));
      await Promise.all(racing.map((start) => start()));

      const attended = [...new Set([...before, ...during].map(({ lesson }) => lessons[lesson].id))].sort();
      const finished = courses.filter((course) =>
        course.lessons.every((lesson) => attended.includes(lesson.id)),
      );
      const [held] = await world.sql(
        `SELECT total_points AS points, (SELECT count(*)::int FROM certificates WHERE user_id = $1) AS certificates,
                ARRAY(SELECT DISTINCT lesson_id FROM attended WHERE user_id = $1 ORDER BY 1) AS attended
         FROM users WHERE id = $1`,
        [id],
      );
      expect(held).toEqual({
        points: 10 * attended.length + 50 * finished.length,
        certificates: finished.length,
        attended,
      });
      expect(await findMiscounts(world.services.db, [])).toEqual([]);
    }),
    { numRuns: 20 },
  );
});
