import { describe, expect, test } from 'vitest';
import { makeGroup } from '../support/groups';
import { startWorld } from '../support/server';
import { addSilentMembers, startCongregation, study, trackingAs } from '../support/tracking';

const world = await startWorld();

describe('in a congregation', async () => {
  const { church, lead, foundations, baptism, daniel, jose, ruth } = await startCongregation(world);

  test('those who most need a call come first', async () => {
    expect(await lead.names()).toEqual([
      'Daniel Okoro',
      'Mei Lin',
      'José Álvarez',
      'Grace Mensah',
      'Ruth Adeyemi',
      'Hannah Kim',
    ]);
  });

  test.each([
    [{ status: 'done' }, ['Hannah Kim']],
    [{ role: 'admin' }, ['Grace Mensah']],
    [{ followUp: 'due' }, ['Daniel Okoro', 'Mei Lin', 'José Álvarez']],
    [{ followUp: 'due', status: 'on-track' }, []],
    [{ courseId: baptism.id }, ['Daniel Okoro', 'Hannah Kim']],
    [{ courseId: foundations.id, status: 'idle' }, ['Daniel Okoro', 'José Álvarez']],
    [{ courseId: foundations.id, stage: 'not-started' }, ['Mei Lin', 'Grace Mensah']],
    [{ courseId: foundations.id, stage: 'active' }, ['Ruth Adeyemi', 'Hannah Kim']],
    [{ courseId: foundations.id, stage: 'completed' }, ['Hannah Kim']],
    [{ courseId: foundations.id, lessonId: foundations.lessons[2].id }, ['Daniel Okoro', 'José Álvarez']],
  ])('filter %# lists and counts the same people', async (filter, names) => {
    expect(await lead.names(filter)).toEqual(names);
    const { onTrack, idle, done } = (await lead.counts(filter)).members;
    expect(onTrack + idle + done).toBe(names.length);
  });

  test.each([
    { status: 'asleep' },
    { cursor: 'nonsense' },
    { stage: 'completed' },
    { lessonId: foundations.lessons[0].id },
  ])('bad filter %# is refused, not ignored', async (filter) => {
    expect((await church.admin.send('GET', lead.at('members', filter))).status).toBe(400);
  });

  test('a member’s detail says where they stopped and what they earned', async () => {
    const [{ serial }] = (await daniel.get('/certificates')).items;
    expect(await lead.member(daniel)).toMatchObject({
      displayName: 'Daniel Okoro',
      role: 'disciple',
      status: 'idle',
      courses: [
        {
          title: 'Foundations of Faith',
          percent: 40,
          status: 'idle',
          lesson: { position: 3, title: 'Learning to pray' },
        },
        {
          title: 'Preparing for Baptism',
          percent: 100,
          status: 'done',
          lesson: null,
          certificate: { serial },
        },
      ],
      followUps: [{ leaderName: 'Grace Mensah', resumed: true }],
    });
  });

  test('course insight places every member once', async () => {
    const { lessons, ...course } = await lead.insight(foundations);
    expect(course).toMatchObject({ notStarted: 2, enrolled: 4, active: 2, completed: 1 });
    expect(lessons.map(({ stalled }) => stalled)).toEqual([0, 0, 2, 0, 0]);
    expect(lessons.map(({ active }) => active)).toEqual([0, 0, 0, 1, 0]);
  });

  test('a group leader gets only their own people, by list, count, search, chart, id and follow-up', async () => {
    await makeGroup(church, 'Tuesday', { leaders: [ruth], members: [jose] });
    const own = trackingAs(ruth, church);
    expect(await own.names()).toEqual(['José Álvarez', 'Ruth Adeyemi']);
    expect(await own.names({ query: 'daniel', order: 'name' })).toEqual([]);
    expect(await own.dashboard()).toMatchObject({
      members: { onTrack: 1, idle: 1, done: 0 },
      followUpsDue: 1,
      courses: [{ enrolled: 2, active: 1, completed: 0 }, { enrolled: 0 }],
    });
    expect(await own.insight(foundations)).toMatchObject({
      notStarted: 0,
      lessons: [{}, {}, { stalled: 1 }, {}, {}],
    });
    expect((await own.weeks()).reduce((sum, { learners }) => sum + learners, 0)).toBe(2);
    await expect(own.member(daniel)).rejects.toThrow('404');
    await expect(own.followUp(daniel)).rejects.toThrow('404');
  });

  test('another church’s leader gets nothing by putting these ids under their own church', async () => {
    const hillside = await world.church('Hillside Fellowship');
    const other = trackingAs(hillside.admin, hillside);
    await expect(other.member(daniel)).rejects.toThrow('404');
    await expect(other.followUp(daniel)).rejects.toThrow('404');
    await expect(other.insight(foundations)).rejects.toThrow('404');
    expect(await other.names({ courseId: foundations.id })).toEqual([]);
  });
});

test('a disciple, a removed leader and another church’s leader get no members, counts, contact details or notes', async () => {
  const { church, lead, foundations, daniel } = await startCongregation(world);
  const removed = await church.member('Sam Reid', 'leader');
  expect((await trackingAs(removed, church).member(daniel)).contact.phone).toBe('+44 7700 900123');
  await church.admin.delete(`/churches/${church.id}/members/${removed.id}`);
  const paths = [
    'dashboard',
    'activity',
    'members',
    'member-counts',
    'member-total',
    `members/${daniel.id}`,
    `courses/${foundations.id}/insight`,
  ];
  for (const outsider of [daniel, removed, (await world.church('Hillside Fellowship')).admin]) {
    for (const path of paths) {
      const { status, body } = await outsider.send('GET', lead.at(path));
      expect([403, 404]).toContain(status);
      expect(Object.keys(body)).toEqual(['error']);
    }
  }
});

test('a learner who skips ahead is at their first incomplete lesson, in today’s order', async () => {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const course = await church.course({ lessons: 4 });
  const [one, two, three, four] = course.lessons;
  const ruth = await church.member();
  await study(ruth, course, 1);
  await ruth.complete(three);
  expect((await lead.member(ruth)).courses[0].lesson).toEqual({ position: 2, title: 'Lesson 2' });
  await study(await church.member('Daniel Okoro'), course, 1);
  expect((await lead.insight(course)).lessons.map(({ active }) => active)).toEqual([0, 2, 0, 0]);
  await church.admin.put(`/courses/${course.id}/lesson-order`, {
    lessonIds: [four, one, two, three].map(({ id }) => id),
  });
  expect((await lead.insight(course)).lessons[0]).toMatchObject({ id: four.id, active: 2 });
});

describe('search', async () => {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  await addSilentMembers(
    world,
    church,
    [
      'José Álvarez',
      'Seán O’Brien',
      'Александр Ёлкин',
      '김민준',
      'Søren Groß-Weiß',
      'Νίκος',
      '100% Sam',
      null,
    ],
    1,
  );

  test.each([
    ['  ALVAREZ   jose ', ['José Álvarez']],
    ['Alvarez, Jose\u0301', ['José Álvarez']],
    ["o'brien", ['Seán O’Brien']],
    ['obrien sean', ['Seán O’Brien']],
    ['елкин АЛЕКС', ['Александр Ёлкин']],
    ['민준', ['김민준']],
    ['soren weiss gross', ['Søren Groß-Weiß']],
    ['ΝΙΚΟΣ', ['Νίκος']],
    ['%', ['100% Sam']],
    ['_', []],
    ['\\', []],
  ])('for %j finds %j', async (query, names) => {
    expect(await lead.names({ query })).toEqual(names);
  });

  test('follows a change of name', async () => {
    await church.admin.patch('/me', { displayName: 'Grace Boateng' });
    expect(await lead.names({ query: 'boateng' })).toEqual(['Grace Boateng']);
    expect(await lead.names({ query: 'mensah' })).toEqual([]);
  });
});

test.each(['need', 'name'])('paging by %s gives everyone once, though they tie', async (order) => {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const ids = [church.admin.id];
  for (const days of [20, 2])
    ids.push(...(await addSilentMembers(world, church, Array(40).fill('Sam Reid'), days)));
  expect((await lead.page({ order })).items).toHaveLength(30);
  expect((await lead.members({ order })).map(({ userId }) => userId).sort()).toEqual(ids.sort());
});
