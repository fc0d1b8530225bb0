import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactTallies } from '../../backend/queries/jobs/cleanup';
import { findMiscounts } from '../../bench/recount';
import { assign, forGroups, makeGroup, makePathway, startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { addPerson, mergePath } from '../support/people';
import { DAY, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();
const began = Date.now();

const forAnyHistory = (step, length, check) =>
  fc.assert(fc.asyncProperty(fc.array(fc.record(step), { minLength: length, maxLength: length }), check), {
    numRuns: 4,
    endOnFailure: true,
  });
const daysAgo = (days) => new Date(world.clock.now() - days * DAY).toISOString();
const leave = (church, person) => person.send('DELETE', `/churches/${church.id}/members/${person.id}`);

test('after any history, the weekly chart equals a recount of the days', async () => {
  const acts = 'learn learn learn meet meet unmeet leave join join merge erase move settle'.split(' ');
  await forAnyHistory(
    { act: fc.constantFrom(...acts), who: fc.nat(1), ago: fc.nat(16) },
    22,
    async (steps) => {
      world.clock.set(began);
      const { church, admin, foundations, ruth, daniel, tuesday } = await startGroups(world);
      const [lead, meetings] = [trackingAs(admin, church), meetingsAs(admin, tuesday)];
      const people = [ruth, daniel];
      for (const person of people) await person.enroll(foundations);
      world.clock.advance(17 * DAY);
      const held = [];

      async function expectRecount(weeks, lastDay, groupId = null) {
        const days = await world.sql(
          `SELECT user_id, day::text FROM activity_days JOIN memberships m USING (church_id, user_id)
         WHERE church_id = $1 AND left_at IS NULL
           AND ($2::uuid IS NULL OR user_id IN (SELECT user_id FROM group_members WHERE group_id = $2))`,
          [church.id, groupId],
        );
        const recount = weeks.map(({ startsOn }, index) => {
          const next = weeks[index + 1]?.startsOn;
          const within = days.filter(({ day }) => day >= startsOn && (next ? day < next : day <= lastDay));
          return { startsOn, learners: new Set(within.map((row) => row.user_id)).size };
        });
        expect(weeks).toEqual(recount);
      }

      for (const { act, who, ago } of steps) {
        const [person, day] = [people[who], daysAgo(ago + 1).slice(0, 10)];
        // Someone who has left is refused, which changes nothing.
        const refused = (error) => expect(error.message).toMatch(/\b40[134]\b/);
        await {
          learn: () => person.stopAt(foundations.lessons[0], 5, { occurredAt: daysAgo(ago) }).catch(refused),
          meet: () => meetings.mark(day, null, person).then((meeting) => held.push(meeting), refused),
          unmeet: () => held.length > 0 && meetings.remove(held.pop()).catch(refused),
          leave: () => leave(church, person),
          join: () => person.send('POST', '/churches/join', { code: tuesday.inviteCode }),
          async merge() {
            const record = await addPerson(church, 'A guest');
            await meetings.mark(day, null, record);
            await admin.send('POST', mergePath(church, person), { fromId: record.id });
          },
          async erase() {
            await (await world.logIn(person.email)).delete('/me');
            people[who] = await church.member();
            await people[who].enroll(foundations);
          },
          move: () =>
            admin.patch(`/churches/${church.id}`, { timeZone: who ? 'Pacific/Auckland' : 'America/Denver' }),
          settle: () => compactTallies(world.services.db),
        }[act]();

        const weeks = await lead.weeks();
        const today = new Date(Date.parse(weeks.at(-1).startsOn) + 6 * DAY).toISOString().slice(0, 10);
        await expectRecount(weeks, today);
        await expectRecount(await lead.weeks({ groupId: tuesday.id }), today, tuesday.id);
        const to = daysAgo(1).slice(0, 10);
        await expectRecount((await admin.get(`/reports/church?from=${day}&to=${to}`)).weeks, to);
      }
      expect(await findMiscounts(world.services.db, [])).toEqual([]);
    },
  );
});

test('whatever the order in which lessons are done, moved and deleted, each learner stands at their first unfinished one', async () => {
  const act = fc.constantFrom('complete', 'complete', 'complete', 'complete', 'reorder', 'delete');
  await forAnyHistory({ act, who: fc.nat(2), what: fc.nat(20) }, 14, async (steps) => {
    const church = await world.church();
    const course = await church.course({ lessons: [...'ABCDE'].map((title) => ({ title })) });
    const [lead, { admin }] = [trackingAs(church.admin, church), church];
    const people = await Promise.all([0, 1, 2].map(() => church.member()));
    const enrollments = await Promise.all(people.map((person) => person.enroll(course)));
    const group = await makeGroup(church, 'Tuesday', { members: people });
    const done = enrollments.map(() => new Set());
    const finished = new Set();
    let { lessons } = course;

    for (const { act, who, what } of steps) {
      const lesson = lessons[what % lessons.length];
      const others = lessons.filter((other) => other !== lesson);
      if (act === 'complete') {
        await people[who].complete(lesson);
        done[who].add(lesson);
      } else if (act === 'reorder') {
        lessons = [lesson, ...others];
        await admin.put(`/courses/${course.id}/lesson-order`, { lessonIds: lessons.map(({ id }) => id) });
      } else if (others.length > 0) {
        expect(await admin.get(`/lessons/${lesson.id}/impact`)).toEqual({
          learners: 3,
          completedIt: done.filter((own) => own.has(lesson)).length,
          wouldFinish: done.filter((own) => !finished.has(own) && others.every((other) => own.has(other)))
            .length,
        });
        await admin.delete(`/lessons/${lesson.id}`);
        lessons = others;
      }

      const stops = done.map((own) => lessons.find((each) => !own.has(each)) ?? void finished.add(own));
      const at = (stop) => people.filter((_, index) => stops[index] === stop).map(({ id }) => id);
      expect(await lead.insight(course)).toMatchObject({
        notStarted: 1,
        lessons: lessons.map((stop) => ({ id: stop.id, active: at(stop).length })),
      });
      for (const scope of [{}, { groupId: group.id }]) {
        const listed = await lead.members({ ...scope, courseId: course.id, lessonId: lesson.id });
        expect(listed.map(({ userId }) => userId).sort()).toEqual(at(lesson).sort());
      }
    }
    expect(await findMiscounts(world.services.db, [])).toEqual([]);
  });
});

test('after any edits, a course has been for a group since the last moment at which it wasn’t', async () => {
  const step = {
    act: fc.constantFrom('save', 'save', 'save', 'delete', 'assign', 'follow'),
    which: fc.nat(1),
    audience: fc.constantFrom('groups', 'groups', 'groups', 'everyone', 'optional'),
    courses: fc.subarray([0, 1, 2], { minLength: 1 }),
    groups: fc.subarray([0, 1, 2], { minLength: 1 }),
  };
  await forAnyHistory(step, 16, async (steps) => {
    world.clock.set(began);
    const church = await world.church();
    const [lead, { admin }] = [trackingAs(church.admin, church), church];
    const courses = await Promise.all([0, 1, 2].map(() => church.course()));
    const groups = [];
    for (const name of 'ABC')
      groups.push(await makeGroup(church, name, { members: [await church.member()] }));
    const [pathways, own] = [[], []];
    const everyoneSince = courses.map(() => -Infinity);
    let reach = new Map();

    for (const { act, which, audience, ...picked } of steps) {
      world.clock.advance(DAY);
      const choice =
        audience === 'groups' ? forGroups(...picked.groups.map((index) => groups[index])) : { audience };
      const chosen = picked.courses.map((index) => courses[index]);
      const [pathway, [first]] = [pathways[which], picked.courses];
      if (act === 'save') {
        const change = { ...choice, steps: chosen.map(({ id }) => ({ courseId: id })) };
        pathways[which] = await (pathway
          ? admin.patch(`/pathways/${pathway.id}`, change)
          : makePathway(church, chosen, choice));
      } else if (act === 'delete') {
        if (pathway) await admin.delete(`/pathways/${pathway.id}`);
        pathways[which] = undefined;
      } else {
        own[first] = act === 'assign' ? choice : undefined;
        await assign(church, courses[first], own[first] ?? { audience: 'pathways' });
      }

      const [earlier, now] = [reach, +world.clock.now()];
      reach = new Map();
      for (const [index, course] of courses.entries()) {
        const choices = own[index]
          ? [own[index]]
          : pathways.filter((each) => each?.steps.some(({ id }) => id === course.id));
        const groupIds = new Set(choices.flatMap((each) => each.groupIds ?? []));
        for (const key of [...groupIds].map((id) => `${course.id} ${id}`))
          reach.set(key, earlier.get(key) ?? everyoneSince[index] ?? now);
        const forAll = choices.length === 0 || choices.some((each) => each.audience === 'everyone');
        everyoneSince[index] = forAll ? (everyoneSince[index] ?? now) : undefined;
        expect((await lead.insight(course)).notStarted).toBe(forAll ? 4 : groupIds.size);
      }
      const kept = await world.sql(
        `SELECT course_id || ' ' || group_id AS key, (extract(epoch FROM since) * 1000)::float8 AS since
         FROM course_reach WHERE group_id = ANY($1)`,
        [groups.map(({ id }) => id)],
      );
      expect(kept.map(({ key, since }) => [key, since]).sort()).toEqual([...reach].sort());
    }
  });
});

test('an audience that was changed by SQL takes effect with the call that the manual gives', async () => {
  const { church, admin, foundations, tuesday } = await startGroups(world);
  await world.sql(`UPDATE courses SET audience = 'groups', group_ids = $2 WHERE id = $1`, [
    foundations.id,
    [tuesday.id],
  ]);
  await world.sql('SELECT spread_assignments($1, $2)', [church.id, world.clock.now()]);
  expect(await world.sql('SELECT group_id FROM course_reach WHERE course_id = $1', [foundations.id])).toEqual(
    [{ group_id: tuesday.id }],
  );
  expect((await trackingAs(admin, church).insight(foundations)).notStarted).toBe(
    (await admin.get(`/groups/${tuesday.id}`)).memberCount,
  );
});

test('people join and leave while a pathway is being saved', async () => {
  const { church, foundations, ruth, tuesday } = await startGroups(world);
  const newcomer = await world.person();
  const { saving } = await world.services.db.transaction(async (db) => {
    await db.run('LOCK group_reach IN SHARE MODE');
    const saving = makePathway(church, [foundations], forGroups(tuesday));
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'
                     AND query_start < clock_timestamp() - interval '100 ms'`;
    await expect.poll(() => world.sql(waiting), { timeout: 20_000 }).toHaveLength(1);
    expect((await leave(church, ruth)).status).toBe(204);
    await newcomer.post('/churches/join', { code: tuesday.inviteCode });
    return { saving };
  });
  expect((await saving).groupIds).toEqual([tuesday.id]);
});
