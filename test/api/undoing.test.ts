import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { selectPersonalData } from '../../backend/queries/accounts/personalData';
import { findMiscounts } from '../../bench/recount';
import { finish, startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { addPerson, mergePath } from '../support/people';
import { DAY, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

world.clock.set('2027-03-01T12:00Z');
const { church, admin, foundations, joel, ruth, tuesday } = await startGroups(world);
const [one, two] = foundations.lessons;
const { mark, untick, remove } = meetingsAs(joel, tuesday);
beforeEach(() => void world.clock.set('2027-03-25T12:00Z'));

const alone = (name, work) => test(name, () => world.undone(work));
const serials = async () => (await ruth.get('/certificates')).items.map(({ serial }) => serial);
const checks = async (serial) => (await world.visitor.send('GET', `/certificates/${serial}`)).status === 200;

alone('unticking leaves no trace of the enrollment, the completion, the points or the activity', async () => {
  const seen = async () => [
    await ruth.get('/me/data'),
    await ruth.get('/home'),
    await trackingAs(admin, church).dashboard(),
  ];
  const before = await seen();
  await untick(await mark('2027-03-23', one, ruth), ruth);
  expect(await seen()).toEqual(before);
});

alone('a void certificate fails its check, and comes back with the same serial', async () => {
  const meetings = [await mark('2027-03-16', one, ruth), await mark('2027-03-23', two, ruth)];
  const [serial] = await serials();
  await remove(meetings[1]);
  expect([await serials(), await checks(serial), await ruth.points()]).toEqual([[], false, 10]);
  await remove(meetings[0]);
  await finish(ruth, foundations);
  expect([await serials(), await checks(serial), await ruth.points()]).toEqual([[serial], true, 70]);
});

alone(
  'a place that the learner saved stays, and so does a completion that they made offline earlier',
  async () => {
    const meetings = [await mark('2027-03-16', one, ruth), await mark('2027-03-23', two, ruth)];
    await ruth.stopAt(one, 42);
    await ruth.complete(two, { completedAt: '2027-03-20T09:00:00Z' });
    for (const meeting of meetings) await untick(meeting, ruth);
    expect(await ruth.get(`/courses/${foundations.id}`)).toMatchObject({
      enrollment: { status: 'active', percent: 50 },
      lessons: [{ completed: false, unlocked: false, positionSec: 42 }, { completed: true }],
    });
  },
);

alone('a certificate doesn’t rest on a lesson that was added after it', async () => {
  await finish(ruth, foundations);
  const added = await admin.post(`/courses/${foundations.id}/lessons`, { title: 'One more' });
  await untick(await mark('2027-03-23', added, ruth), ruth);
  expect([(await serials()).length, await ruth.points()]).toEqual([1, 70]);
});

alone('deleting a lesson keeps its meetings, which can still be undone', async () => {
  const meeting = await mark('2027-03-23', one, ruth);
  await admin.delete(`/lessons/${one.id}`);
  expect((await joel.get(`/churches/${church.id}/attendance`)).items).toMatchObject([
    { id: meeting.id, lessonTitle: 'Lesson 1', names: ['Ruth Adeyemi'] },
  ]);
  expect(await ruth.points()).toBe(10);
  await remove(meeting);
  expect(await ruth.get('/home')).toMatchObject({ points: 0, continueLearning: [] });
});

alone('a guest’s markings can be undone after a merge, and every serial comes back', async () => {
  const guest = await addPerson(church, 'Ruthie', { groupIds: [tuesday.id] });
  await mark('2027-03-16', one, guest, ruth);
  const last = await mark('2027-03-23', two, guest, ruth);
  const printed = [
    ...(await serials()),
    (await trackingAs(admin, church).member(guest)).courses.at(-1).certificate.serial,
  ];
  const checked = async () => [await checks(printed[0]), await checks(printed[1])];
  await admin.post(mergePath(church, ruth), { fromId: guest.id });
  await untick(last, ruth);
  expect([await ruth.points(), await checked()]).toEqual([10, [false, false]]);
  await ruth.complete(two);
  expect([await ruth.points(), await checked(), await serials()]).toEqual([70, [true, true], [printed[0]]]);
});

const lesson = fc.nat(2);
const person = fc.nat(1);
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const STEPS = fc.array(
  fc.oneof(
    step('mark', 6, {
      lesson: fc.option(lesson),
      daysAgo: fc.nat(2),
      who: fc.subarray([0, 1], { minLength: 1 }),
    }),
    step('learn', 3, { lesson, person, how: fc.constantFrom('enroll', 'read', 'unlock', 'complete') }),
    step('untick', 3, { meeting: fc.nat(), person }),
    step('remove', 1, { meeting: fc.nat() }),
    step('deleteLesson', 1, { lesson }),
    step('sleep', 1, {}),
  ),
  { minLength: 8, maxLength: 16 },
);

/** What the facts that are left add up to for one person. Everything happens at noon, so a day is a moment. */
function recount({ own, meetings, lessons }, who) {
  const attended = [...meetings.values()].filter(({ present }) => present.has(who));
  const onLessons = attended.filter((meeting) => meeting.lesson);
  const completed = new Set([...own[who].completed, ...onLessons.map((meeting) => meeting.lesson)]);
  const done = lessons.filter((each) => completed.has(each)).map(({ title }) => title);
  const finished = done.length === lessons.length;
  const daysWith = (some) => [...new Set([...own[who].days, ...some.map(({ day }) => day)])].sort();
  const noon = (day) => (day ? `${day}T12:00:00.000Z` : null);
  const [days, studied] = [daysWith(attended), daysWith(onLessons)];
  return {
    points: 10 * completed.size + 50 * finished,
    activeDays: days,
    lastActivityAt: noon(days.at(-1)),
    enrollments: studied.slice(-1).map((day) => [noon(studied[0]), noon(day), finished]),
    done,
    certificates: Number(finished),
  };
}

const held = ({
  churches: [{ points, activeDays, lastActivityAt }],
  enrollments,
  lessonProgress,
  certificates,
}) => ({
  points,
  activeDays,
  lastActivityAt,
  enrollments: enrollments.map((each) => [each.startedAt, each.lastActivityAt, each.completedAt !== null]),
  done: lessonProgress.filter(({ completedAt }) => completedAt).map((each) => each.lesson),
  certificates: certificates.length,
});

test(
  'any sequence of marking, learning, unticking and deleting ends equal to a recount',
  { timeout: 180_000 },
  async () => {
    const course = await church.course({ title: 'Prayer', lessons: 3 });
    const people = [ruth, joel];
    const dayOf = (daysAgo) => new Date(world.clock.now() - daysAgo * DAY).toISOString().slice(0, 10);

    async function play(steps) {
      const facts = {
        lessons: course.lessons,
        meetings: new Map(),
        own: people.map(() => ({ days: [], unlocked: new Set(), completed: new Set() })),
      };
      const { meetings, own } = facts;
      const lessonAt = (index) => facts.lessons[index % facts.lessons.length];
      const meetingAt = (index) => [...meetings.values()][index % meetings.size];
      const actions = {
        async mark({ lesson: index, daysAgo, who }) {
          const meeting = { lesson: index === null ? null : lessonAt(index), day: dayOf(daysAgo) };
          const { id } = await mark(meeting.day, meeting.lesson, ...who.map((each) => people[each]));
          meetings.set(id, {
            ...meeting,
            id,
            present: new Set([...(meetings.get(id)?.present ?? []), ...who]),
          });
        },
        async learn({ lesson: index, person: who, how }) {
          await people[who].enroll(course);
          if (how !== 'enroll' || own[who].days.length === 0) own[who].days.push(dayOf(0));
          if (how === 'enroll') return;
          await people[who].stopAt(lessonAt(index), 5, {
            unlocked: how === 'unlock',
            completed: how === 'complete',
          });
          if (how !== 'read') own[who][how === 'unlock' ? 'unlocked' : 'completed'].add(lessonAt(index));
        },
        async untick({ meeting, person: who }) {
          if (meetingAt(meeting)?.present.delete(who)) await untick(meetingAt(meeting), people[who]);
        },
        async remove({ meeting }) {
          const doomed = meetingAt(meeting);
          if (meetings.delete(doomed?.id)) await remove(doomed);
        },
        async deleteLesson({ lesson: index }) {
          if (facts.lessons.length === 1) return;
          const doomed = lessonAt(index);
          await admin.delete(`/lessons/${doomed.id}`);
          facts.lessons = facts.lessons.filter((each) => each !== doomed);
        },
        sleep: () => world.clock.advance(DAY),
      };
      async function compare() {
        for (const [who, learner] of people.entries())
          expect(held(await selectPersonalData(world.services.db, learner.id))).toEqual(recount(facts, who));
        expect(await findMiscounts(world.services.db, [])).toEqual([]);
      }

      for (const each of steps) {
        await actions[each.kind](each);
        // A completion that a meeting gave is the learner's own once they have unlocked the lesson too.
        for (const meeting of meetings.values())
          for (const who of meeting.present)
            if (own[who].unlocked.has(meeting.lesson)) own[who].completed.add(meeting.lesson);
      }
      await compare();
      while (meetings.size > 0) await actions.remove({ meeting: 0 });
      await compare();
    }

    await fc.assert(
      fc.asyncProperty(STEPS, (steps) => world.undone(() => play(steps))),
      { numRuns: 30, endOnFailure: true },
    );
  },
);
