import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assign, forGroups, makeGroup } from '../support/groups';
import { DAY, MINUTE, startWorld } from '../support/server';
import { study, trackingAs } from '../support/tracking';

const world = await startWorld();

async function start() {
  world.clock.advance(0);
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const statusOf = async (person) => (await lead.member(person)).status;
  return { church, lead, statusOf, course: await church.course(), ruth: await church.member() };
}

test('exactly 14 days is idle, and a minute less is not', async () => {
  const { lead, statusOf, course, ruth } = await start();
  await study(ruth, course, 1);
  world.clock.advance(14 * DAY - MINUTE);
  expect(await statusOf(ruth)).toBe('on-track');
  expect(await lead.dashboard()).toMatchObject({
    members: { onTrack: 2, idle: 0, done: 0 },
    courses: [{ enrolled: 1, active: 1, completed: 0 }],
  });
  world.clock.advance(MINUTE);
  expect(await statusOf(ruth)).toBe('idle');
  expect(await lead.dashboard()).toMatchObject({
    members: { onTrack: 0, idle: 2, done: 0 },
    courses: [{ enrolled: 1, active: 0, completed: 0 }],
  });
});

test('someone who joined 15 days ago and never enrolled is under the idle filter', async () => {
  const { lead, ruth } = await start();
  world.clock.advance(15 * DAY);
  const [first] = await lead.members({ status: 'idle' });
  expect(first).toMatchObject({
    userId: ruth.id,
    status: 'idle',
    lastActivityAt: null,
    due: 'not-contacted',
  });
});

test('someone who finished everything a month ago is done, until a new course has waited 14 days', async () => {
  const { church, statusOf, course, ruth } = await start();
  await study(ruth, course);
  world.clock.advance(30 * DAY);
  expect(await statusOf(ruth)).toBe('done');
  await church.course({ title: 'Faith at Home' });
  world.clock.advance(14 * DAY - MINUTE);
  expect(await statusOf(ruth)).toBe('done');
  world.clock.advance(MINUTE);
  expect(await statusOf(ruth)).toBe('idle');
});

test('what a member studies elsewhere neither shows nor counts', async () => {
  const { lead, course, ruth } = await start();
  const hillside = await world.church('Hillside Fellowship');
  await ruth.post('/churches/join', { code: hillside.inviteCode });
  world.clock.advance(15 * DAY);
  await study(ruth, await hillside.course({ title: 'Grief and hope' }));
  await study(ruth, await world.course(hillside.admin, { title: 'Doubt' }), 1);
  expect(await lead.member(ruth)).toMatchObject({
    status: 'idle',
    lastActivityAt: null,
    courses: [{ courseId: course.id, percent: 0, lesson: null, certificate: null }],
  });
  expect((await lead.weeks()).filter(({ learners }) => learners > 0)).toEqual([]);
});

test('the dashboard lists published courses, and withdrawn ones only while they have learners', async () => {
  const { church, lead, course, ruth } = await start();
  await church.course({ title: 'Unfinished', visibility: 'draft' });
  await church
    .course({ title: 'Open to all', visibility: 'public' })
    .then(async (open) => study(await world.person(), open));
  await study(ruth, course);
  await church.admin.delete(`/courses/${course.id}`);
  expect((await lead.dashboard()).courses).toMatchObject([
    { title: 'Open to all', enrolled: 0, active: 0, completed: 0 },
    { id: course.id, archived: true, enrolled: 1, active: 1, completed: 1 },
  ]);
});

test('the weekly chart counts each current member once a week, on the day they learned', async () => {
  const { church, lead, course, ruth } = await start();
  const [mei, sam] = [await church.member('Mei'), await church.member('Sam')];
  for (const person of [ruth, mei, sam]) await person.enroll(course);
  const offline = new Date(world.clock.advance(7 * DAY)).toISOString();
  world.clock.advance(6 * DAY);
  await ruth.stopAt(course.lessons[0], 5);
  world.clock.advance(DAY);
  await ruth.stopAt(course.lessons[0], 9);
  await mei.complete(course.lessons[0], { completedAt: offline });
  await sam.delete(`/churches/${church.id}/members/${sam.id}`);
  const weeks = await lead.weeks();
  expect(weeks.map(({ learners }) => learners)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1, 1]);
  expect(weeks.at(-1).startsOn).toBe(new Date(world.clock.now() - 6 * DAY).toISOString().slice(0, 10));
});

test('counts stay right when many learners write at once', async () => {
  const { church, lead, course } = await start();
  const people = await Promise.all(Array.from({ length: 12 }, () => church.member()));
  await Promise.all(people.map((person) => person.enroll(course)));
  world.clock.advance(20 * DAY);
  // Two of them leave in the middle of their course, which then closes to them.
  await Promise.allSettled([
    ...people.slice(0, 8).map((person) => study(person, course)),
    ...people.slice(6, 9).map((person) => person.delete(`/churches/${church.id}/members/${person.id}`)),
  ]);
  await world.sql('DELETE FROM users WHERE id = $1', [people[0].id]);
  expect((await lead.dashboard()).courses).toMatchObject([{ enrolled: 8, active: 5, completed: 5 }]);
});

const ASSIGNMENTS = `(
  SELECT m.church_id, m.user_id, c.id AS course_id, greatest(m.joined_at, c.published_at, since) AS assigned_at
  FROM memberships m JOIN courses c USING (church_id), coalesce(c.for_everyone_since, (
    SELECT min(greatest(r.since, gm.joined_at)) FROM group_members gm JOIN course_reach r USING (group_id)
    WHERE gm.user_id = m.user_id AND r.course_id = c.id)) since
  WHERE m.left_at IS NULL AND c.visibility <> 'draft' AND since IS NOT NULL) assignments`;

/** The rules as the guide words them, from the enrollments and assignments themselves. */
async function recount(church) {
  const old = (moment) => world.clock.now() - moment >= 14 * DAY;
  const [members, enrollments, assignments] = await Promise.all(
    ['memberships', 'enrollments', ASSIGNMENTS].map((table) =>
      world.sql(`SELECT * FROM ${table} WHERE church_id = $1`, [church.id]),
    ),
  );
  function statusOf({ user_id, joined_at }) {
    const taken = enrollments.filter((row) => row.user_id === user_id);
    const neglects = assignments.some(
      (row) =>
        row.user_id === user_id &&
        old(row.assigned_at) &&
        !taken.some(({ course_id }) => course_id === row.course_id),
    );
    if (taken.length > 0 && taken.every((row) => row.completed_at) && !neglects) return 'done';
    return old(taken.length > 0 ? Math.max(...taken.map((row) => row.last_activity_at)) : joined_at)
      ? 'idle'
      : 'on-track';
  }
  function countsOf({ id }) {
    const rows = enrollments.filter(({ course_id }) => course_id === id);
    return {
      enrolled: rows.length,
      active: rows.filter((row) => !old(row.last_activity_at)).length,
      completed: rows.filter((row) => row.completed_at).length,
    };
  }
  const having = (status) =>
    members
      .filter((row) => !row.left_at && statusOf(row) === status)
      .map((row) => row.user_id)
      .sort();
  return { having, countsOf };
}

test('after any history, statuses and counts equal a recount', async () => {
  const step = fc.record({
    act: fc.constantFrom(
      'finish',
      'finish',
      'finish',
      'begin',
      'leave',
      'join',
      'joinGroup',
      'optional',
      'groups',
      'groups',
      'everyone',
    ),
    who: fc.nat(2),
    what: fc.nat(1),
    hours: fc.constantFrom(0, 0, 0, 1, 23, 7 * 24, 14 * 24),
  });
  const began = Date.now();
  const check = async (steps) => {
    world.clock.set(began);
    const { church, lead, course, ruth } = await start();
    const courses = [course, await church.course({ visibility: 'public' })];
    const people = [ruth, await church.member(), await church.member()];
    const group = await makeGroup(church, 'Tuesday', { members: [ruth] });
    for (const { act, who, what, hours } of steps) {
      const [person, chosen] = [people[who], courses[what]];
      const learn = async (lessons) =>
        (await person.send('GET', `/courses/${chosen.id}`)).status === 200 && study(person, chosen, lessons);
      await {
        finish: () => learn(2),
        begin: () => learn(1),
        leave: () => person.send('DELETE', `/churches/${church.id}/members/${person.id}`),
        join: () => person.post('/churches/join', { code: church.inviteCode }),
        joinGroup: () => person.post('/churches/join', { code: group.inviteCode }),
        groups: () => assign(church, chosen, forGroups(group)),
        optional: () => assign(church, chosen, { audience: act }),
        everyone: () => assign(church, chosen, { audience: act }),
      }[act]();
      world.clock.advance(hours * 60 * MINUTE);
      await world.sql(`UPDATE sessions SET expires_at = '2999-01-01'`);

      const { having, countsOf } = await recount(church);
      const [dashboard, everyone] = await Promise.all([lead.dashboard(), lead.members()]);
      const ids = (rows) => rows.map(({ userId }) => userId).sort();
      expect(dashboard.courses).toMatchObject(dashboard.courses.map(countsOf));
      for (const [status, total] of Object.entries({ 'on-track': 'onTrack', idle: 'idle', done: 'done' })) {
        expect(ids(await lead.members({ status }))).toEqual(having(status));
        expect(ids(everyone.filter((row) => row.status === status))).toEqual(having(status));
        expect(dashboard.members[total]).toBe(having(status).length);
      }
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), check), { numRuns: 7 });
});
