import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../backend/jobs/scheduler';
import { titlesFound } from '../support/catalogue';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();
const hillside = await world.church('Hillside Fellowship');
const riverside = await world.church();
const statusOf = async (person, path) => (await person.send('GET', path)).status;

test('Acceptance check 7: Marketplace', async () => {
  const course = await hillside.course({ title: 'The Story of the Bible' });
  const ruth = await riverside.member();
  expect(await titlesFound(ruth, 'story')).toEqual([]);

  await hillside.admin.patch(`/courses/${course.id}`, { visibility: 'public' });
  const { items } = await ruth.get('/courses?query=story&topic=');
  expect(items).toMatchObject([
    { id: course.id, churchName: 'Hillside Fellowship', lessonCount: 2, lengthSec: 120 },
  ]);

  await ruth.enroll(course);
  for (const lesson of course.lessons) await ruth.complete(lesson);
  expect((await ruth.get('/leaderboard?scope=global')).me).toMatchObject({ rank: 1, points: 70 });
  for (const member of [ruth, hillside.admin]) {
    const board = await member.get('/leaderboard?scope=church');
    expect(board.items.filter(({ points }) => points > 0)).toEqual([]);
  }
  expect((await ruth.get('/courses?query=story')).items[0].learnerCount).toBe(1);
});

test.each(['draft', 'church'])(
  'a %s course never reaches an outsider, by search, link or id',
  async (visibility) => {
    const course = await hillside.course({ title: 'Elders in confidence', visibility: 'public' });
    await hillside.admin.patch(`/courses/${course.id}`, { visibility, allowsCopies: true });
    const outsider = riverside.admin;

    for (const query of ['', 'elders', 'eldres', 'confid', 'scripture']) {
      for (const person of [outsider, hillside.admin])
        expect(await titlesFound(person, query)).not.toContain(course.title);
    }
    expect(await statusOf(outsider, `/courses/${course.id}`)).toBe(404);
    expect(await statusOf(outsider, `/lessons/${course.lessons[0].id}`)).toBe(404);
    for (const path of [
      '/enrollments',
      '/blocks',
      `/courses/${course.id}/reports`,
      `/churches/${riverside.id}/copies`,
    ]) {
      const reply = await outsider.send('POST', path, { courseId: course.id, reason: 'spam' });
      expect([reply.status, reply.body.error.message], path).toEqual([404, 'Course not found']);
    }
  },
);

test('a public course set to draft leaves the marketplace, and its learners go on with their media', async () => {
  const lessons = [{ file: 'one-page.pdf' }];
  const course = await hillside.course({ title: 'Sabbath', visibility: 'public', lessons });
  const ruth = await world.person();
  await ruth.enroll(course);
  expect(await titlesFound(ruth, 'sabbath')).toEqual(['Sabbath']);

  await hillside.admin.patch(`/courses/${course.id}`, { visibility: 'draft' });
  expect(await titlesFound(ruth, 'sabbath')).toEqual([]);
  expect(await statusOf(ruth, `/media/${course.lessons[0].mediaKey}`)).toBe(200);
  expect((await ruth.complete(course.lessons[0])).pointsAwarded).toBe(60);
});

test('a renamed course is found by its new words only', async () => {
  const course = await hillside.course({ title: 'Generosity', visibility: 'public' });
  await hillside.admin.patch(`/courses/${course.id}`, { title: 'Stewardship' });
  expect(await titlesFound(riverside.admin, 'stewradship')).toEqual(['Stewardship']);
  expect(await titlesFound(riverside.admin, 'generosity')).toEqual([]);
});

describe('Copy to my church', () => {
  const leader = riverside.admin;
  const copyOf = (source, headers = {}) =>
    leader.post(`/churches/${riverside.id}/copies`, { courseId: source.id }, headers);

  async function offer(fields = {}) {
    const course = await hillside.course({ visibility: 'public', ...fields });
    await hillside.admin.patch(`/courses/${course.id}`, { allowsCopies: true });
    return course;
  }

  async function lessonsOf(editor, course) {
    const { lessons } = await editor.get(`/courses/${course.id}`);
    return Promise.all(lessons.map(({ id }) => editor.get(`/lessons/${id}`)));
  }

  test('makes a draft with the same lessons in the same order, credit and no learners', async () => {
    const source = await offer({
      lessons: [{}, { file: 'audio-4s.mp3', durationSec: 4 }, { bodyHtml: '<p>Amen.</p>' }],
    });
    const lessonIds = source.lessons.map(({ id }) => id).reverse();
    await hillside.admin.put(`/courses/${source.id}/lesson-order`, { lessonIds });
    await (await world.person()).enroll(source);

    const copy = await copyOf(source);
    expect(copy).toMatchObject({
      title: source.title,
      description: source.description,
      churchId: riverside.id,
      authorId: leader.id,
      visibility: 'draft',
      allowsCopies: false,
      lessonCount: 3,
      lengthSec: source.lengthSec,
      learnerCount: 0,
      copiedFrom: { title: source.title, author: 'Hillside Fellowship' },
    });
    const content = ({ id, courseId, version, ...rest }) => rest;
    expect((await lessonsOf(leader, copy)).map(content)).toEqual(
      (await lessonsOf(hillside.admin, source)).map(content),
    );
  });

  test('lets the church track its people, but can’t be made public', async () => {
    const copy = await copyOf(await offer());
    await expect(leader.patch(`/courses/${copy.id}`, { visibility: 'public' })).rejects.toThrow(
      'can’t be made public',
    );
    await leader.patch(`/courses/${copy.id}`, { visibility: 'church' });

    const daniel = await riverside.member('Daniel Okoro');
    await daniel.enroll(copy);
    await daniel.complete((await lessonsOf(leader, copy))[0]);
    expect((await daniel.get('/leaderboard?scope=church')).me.points).toBe(10);
    const { courses } = await leader.get(`/churches/${riverside.id}/dashboard`);
    expect(courses.find(({ id }) => id === copy.id)).toMatchObject({ enrolled: 1, active: 1 });
  });

  test('needs the author’s yes, and a retry makes no second copy', async () => {
    await expect(copyOf(await hillside.course({ visibility: 'public' }))).rejects.toThrow('403');
    const source = await offer();
    const [first, second] = await Promise.all([1, 2].map(() => copyOf(source, { 'Idempotency-Key': 'tap' })));
    expect(second.id).toBe(first.id);
  });

  test('keeps its media when the source is deleted and unused files are swept', async () => {
    const coverKey = await hillside.admin.upload('image.png');
    const source = await offer({ coverKey, lessons: [{ file: 'video-4s.mp4' }] });
    const copy = await copyOf(source);
    await leader.patch(`/courses/${copy.id}`, { visibility: 'church' });
    const ruth = await riverside.member();
    await ruth.enroll(copy);

    await hillside.admin.delete(`/courses/${source.id}`);
    await runDueJobs(world.services);
    world.clock.advance(31 * DAY);
    await runDueJobs(world.services);
    const later = await world.logIn(ruth.email);
    for (const key of [coverKey, source.lessons[0].mediaKey])
      expect(await statusOf(later, `/media/${key}`)).toBe(200);
  });
});
