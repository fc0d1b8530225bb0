import { shiftDay } from '@pathlamp/domain/timeZones/days';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { assign, finish, startGroups } from '../support/groups';
import { DAY, startWorld } from '../support/server';
import { study, trackingAs } from '../support/tracking';

const world = await startWorld();
beforeEach(() => void world.clock.set('2027-03-01T12:00Z'));

const setPace = (person, course, pace) => person.put(`/courses/${course.id}/pace`, pace);
const detailOf = (person, course) => person.get(`/courses/${course.id}`);
const daysOf = async (person, course) =>
  (await detailOf(person, course)).lessons.map(({ plannedOn }) => plannedOn?.slice(5) ?? null);
const planOf = async (person, course) =>
  Object.fromEntries(
    (await detailOf(person, course)).lessons.map((l) => [l.title.slice(7), l.plannedOn.slice(5)]),
  );
const reorder = (admin, course, lessons) =>
  admin.put(`/courses/${course.id}/lesson-order`, { lessonIds: lessons.map(({ id }) => id) });

test('a plan runs from each person’s start on their own clock, survives their travels, and locks nothing', async () => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: 3 }), await church.member()];
  await setPace(church.admin, course, { every: 'day' });
  expect(await daysOf(ruth, course)).toEqual([null, null, null]);

  await ruth.patch('/me', { timeZone: 'Pacific/Auckland' });
  await ruth.enroll(course);
  expect(await daysOf(ruth, course)).toEqual(['03-02', '03-03', '03-04']);
  await ruth.patch('/me', { timeZone: 'America/New_York' });
  await ruth.complete(course.lessons[1]);
  expect(await daysOf(ruth, course)).toEqual(['03-02', '03-03', '03-04']);
  expect((await ruth.get('/home')).continueLearning[0]).toMatchObject({
    course: { pace: 'day' },
    resume: { position: 1 },
    plan: {
      own: true,
      left: [
        { position: 1, plannedOn: '2027-03-02', count: 1 },
        { position: 3, plannedOn: '2027-03-04', count: 1 },
      ],
    },
  });

  await setPace(church.admin, course, { every: null });
  expect(await detailOf(ruth, course)).toMatchObject({ pace: null, plan: null });
});

test('a group’s leader sets a start for their own group, and for nobody else', async () => {
  const { admin, foundations, joel, ruth, daniel, tuesday, friday } = await startGroups(world);
  await setPace(admin, foundations, { every: 'week', startsOn: '2027-03-07' });
  await setPace(admin, foundations, { every: 'week', startsOn: '2027-03-12', groupId: friday.id });
  const own = { every: 'week', startsOn: '2027-03-09', groupId: tuesday.id };
  await setPace(joel, foundations, own);
  expect(await Promise.all([ruth, daniel, admin].map((each) => daysOf(each, foundations)))).toEqual([
    ['03-09', '03-16'],
    ['03-12', '03-19'],
    ['03-07', '03-14'],
  ]);
  const path = `/courses/${foundations.id}/pace`;
  expect((await joel.get(path)).groups).toEqual([{ ...own, name: 'Tuesday evening' }]);
  expect(await outcome(joel.send('PUT', path, { ...own, groupId: friday.id }))).toBe('404 not_found');
  expect(await outcome(joel.send('PUT', path, { every: null }))).toBe('403 forbidden');
  const elsewhere = (await startGroups(world)).tuesday;
  expect(await outcome(admin.send('PUT', path, { ...own, groupId: elsewhere.id }))).toBe('404 not_found');

  await setPace(joel, foundations, { every: null, groupId: tuesday.id });
  expect(await daysOf(ruth, foundations)).toEqual(['03-07', '03-14']);
  expect(await setPace(admin, foundations, { every: null })).toEqual({
    every: null,
    startsOn: null,
    groups: [],
  });
});

test('a stranger goes from their own start, and a copy keeps the pace without the date', async () => {
  const [church, other] = [await world.church(), await world.church('Hillside')];
  const course = await church.course({ visibility: 'public' });
  await church.admin.patch(`/courses/${course.id}`, { allowsCopies: true });
  await setPace(church.admin, course, { every: 'week', startsOn: '2027-01-03' });
  await other.admin.enroll(course);
  expect(await daysOf(other.admin, course)).toEqual(['03-01', '03-08']);
  const copy = await other.admin.post(`/churches/${other.id}/copies`, { courseId: course.id });
  expect(await other.admin.get(`/courses/${copy.id}/pace`)).toEqual({
    every: 'week',
    startsOn: null,
    groups: [],
  });
});

test('someone behind on their own plan moves it to today, once however often they ask', async () => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: 3 }), await church.member()];
  await setPace(church.admin, course, { every: 'week' });
  await study(ruth, course, 1);
  const move = () => outcome(ruth.send('POST', `/courses/${course.id}/pace/today`));
  await move();
  expect((await daysOf(ruth, course)).slice(1)).toEqual(['03-08', '03-15']);
  world.clock.advance(30 * DAY);
  await Promise.all([move(), move()]);
  expect((await daysOf(ruth, course)).slice(1)).toEqual(['03-31', '04-07']);

  await setPace(church.admin, course, { every: 'week', startsOn: '2027-03-01' });
  expect(await move()).toBe('409 not_own_plan');
});

test('the 14 days against an unstarted course begin no earlier than its start', async () => {
  const { church, admin, foundations, baptism, joel, ruth, mei, tuesday } = await startGroups(world);
  await assign(church, foundations, { audience: 'optional' });
  await Promise.all([finish(ruth, foundations), finish(mei, foundations)]);
  await setPace(admin, baptism, { every: 'week', startsOn: '2027-04-10' });
  await setPace(admin, baptism, { every: 'week', startsOn: '2027-04-01', groupId: tuesday.id });
  async function statusesOn(moment) {
    world.clock.set(moment);
    const members = await Promise.all([joel, ruth, mei].map(trackingAs(admin, church).member));
    return members.map(({ status, courses }) => `${status}, ${courses[0].status}`);
  }
  expect(await statusesOn('2027-04-14T23:59Z')).toEqual([
    'on-track, on-track',
    'done, on-track',
    'done, on-track',
  ]);
  expect(await statusesOn('2027-04-15T00:00Z')).toEqual(['idle, idle', 'idle, idle', 'done, on-track']);
  expect(await statusesOn('2027-04-24T00:00Z')).toEqual(['idle, idle', 'idle, idle', 'idle, idle']);
});

describe.each([
  ['their own start', undefined],
  ['a date', '2027-03-01'],
])('on a plan from %s', (_name, startsOn) => {
  test('changing the lessons re-plans only what is left', async () => {
    const { admin, ...church } = await world.church();
    const [course, ruth] = [await church.course({ lessons: 5 }), await church.member()];
    const [first, second, third, fourth, fifth] = course.lessons;
    await setPace(admin, course, { every: 'week', startsOn });
    await study(ruth, course, 2);
    world.clock.advance(14 * DAY);

    await admin.delete(`/lessons/${first.id}`);
    expect(await planOf(ruth, course)).toEqual({ 2: '03-08', 3: '03-15', 4: '03-22', 5: '03-29' });
    await admin.delete(`/lessons/${fourth.id}`);
    const sixth = await admin.post(`/courses/${course.id}/lessons`, { title: 'Lesson 6' });
    expect(await planOf(ruth, course)).toEqual({ 2: '03-08', 3: '03-15', 5: '03-22', 6: '03-29' });
    await reorder(admin, course, [sixth, second, third, fifth]);
    expect(await planOf(ruth, course)).toEqual({ 2: '03-08', 6: '03-15', 3: '03-22', 5: '03-29' });
  });

  test('no change moves a completed lesson, or gives two lessons one day', async () => {
    const { admin, ...church } = await world.church();
    const ruth = await church.member();
    const step = fc.tuple(
      fc.constantFrom('complete', 'complete', 'wait', 'add', 'delete', 'move'),
      fc.nat(),
      fc.nat(),
    );
    const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 14 }), async (steps) => {
      world.clock.set('2027-03-01T12:00Z');
      const course = await church.course({ lessons: 5 });
      await setPace(admin, course, { every: 'day', startsOn });
      await ruth.enroll(course);
      let { lessons } = await detailOf(ruth, course);
      for (const [action, from, to] of steps) {
        const chosen = lessons[from % lessons.length];
        const others = lessons.filter((lesson) => lesson !== chosen);
        if (action === 'complete') await ruth.complete(chosen);
        if (action === 'wait') world.clock.advance(DAY);
        if (action === 'add') await admin.post(`/courses/${course.id}/lessons`, { title: 'New' });
        if (action === 'delete' && others.length > 0) await admin.delete(`/lessons/${chosen.id}`);
        if (action === 'move') await reorder(admin, course, others.toSpliced(to % lessons.length, 0, chosen));

        const before = new Map(lessons.map(({ id, plannedOn }) => [id, plannedOn]));
        ({ lessons } = await detailOf(ruth, course));
        for (const { id, completed, plannedOn } of lessons)
          if (completed) expect(plannedOn).toBe(before.get(id));
        const days = lessons.map(({ plannedOn }) => plannedOn);
        const left = days.filter((_day, index) => !lessons[index].completed);
        expect(left).toEqual(left.toSorted());
        expect(new Set(days).size).toBe(days.length);
        expect(days.every((day) => day >= '2027-03-01' && day < shiftDay('2027-03-01', 20))).toBe(true);
      }
    });
    await fc.assert(property, { numRuns: 8 });
  });
});
