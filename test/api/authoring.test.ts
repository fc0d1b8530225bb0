import { describe, expect, test } from 'vitest';
import { GOOGLE_DOCS_PASTE, GOOGLE_DOCS_TIDIED, SERMON_WORDS, WORD_PASTE } from '../support/pastes';
import { startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const { admin } = church;
const leader = await church.member('Peter Novak', 'leader');
const [ruth, daniel] = [await church.member(), await church.member('Daniel Okoro')];
const stranger = await world.person('Mei Lin');

const statusOf = async (person, ...request) => (await person.send(...request)).status;
const refusal = (status, message) => ({
  status,
  body: { error: { message: expect.stringContaining(message) } },
});

describe('visibility', () => {
  test('all six changes are allowed, govern who finds the course, and end no enrollment', async () => {
    const course = await church.course();
    const path = `/courses/${course.id}`;
    await ruth.enroll(course);
    for (const visibility of ['public', 'draft', 'public', 'church', 'draft', 'church']) {
      expect(await admin.patch(path, { visibility })).toMatchObject({ visibility });
      expect(await statusOf(daniel, 'GET', path)).toBe(visibility === 'draft' ? 404 : 200);
      expect(await statusOf(stranger, 'GET', path)).toBe(visibility === 'public' ? 200 : 404);
      expect(await statusOf(ruth, 'GET', `/lessons/${course.lessons[0].id}`)).toBe(200);
      if (visibility === 'draft') await expect(daniel.enroll(course)).rejects.toThrow('404');
    }
  });

  test.each(['church', 'public'])('a course without lessons can’t become %s', async (visibility) => {
    const { id } = await church.course({ lessons: 0, visibility: 'draft' });
    expect(await admin.send('PATCH', `/courses/${id}`, { visibility, title: 'Renamed' })).toMatchObject(
      refusal(400, 'at least one lesson'),
    );
    expect(await admin.get(`/courses/${id}`)).toMatchObject({
      visibility: 'draft',
      title: 'Foundations of Faith',
    });
  });

  test('a course of no church can’t be for a church', async () => {
    await expect(world.course(stranger, { visibility: 'church' })).rejects.toThrow('belongs to no church');
  });

  test('the outline and cover are open before enrolling, but bodies and media are not', async () => {
    const coverKey = await admin.upload('image.jpg');
    const course = await church.course({ coverKey, lessons: [{ file: 'image.png' }] });
    const [{ id, mediaKey }] = course.lessons;
    const paths = [
      `/courses/${course.id}`,
      `/media/${coverKey}?size=small`,
      `/lessons/${id}`,
      `/media/${mediaKey}?size=small`,
    ];
    const reach = (person) => Promise.all(paths.map((path) => statusOf(person, 'GET', path)));
    expect(await reach(stranger)).toEqual([404, 404, 404, 404]);
    expect(await reach(ruth)).toEqual([200, 200, 403, 404]);
    expect(JSON.stringify(await ruth.get(paths[0]))).not.toContain('Grace comes first');
    await ruth.enroll(course);
    for (const person of [ruth, leader]) expect(await reach(person)).toEqual([200, 200, 200, 200]);
  });

  test('a course is deleted unless it has learners, and publishing brings an archived one back', async () => {
    const [unused, taken] = [await church.course(), await church.course()];
    await ruth.enroll(taken);
    await admin.delete(`/courses/${unused.id}`);
    expect(await statusOf(admin, 'GET', `/courses/${unused.id}`)).toBe(404);
    expect(await admin.delete(`/courses/${taken.id}`)).toMatchObject({ archived: true, visibility: 'draft' });
    expect(await admin.patch(`/courses/${taken.id}`, { visibility: 'church' })).toMatchObject({
      archived: false,
    });
  });
});

describe('editing together', () => {
  test.each(['courses', 'lessons'])('of two saves of one version in %s, one gets 409', async (kind) => {
    const course = await church.course();
    const { id, version } = kind === 'courses' ? course : course.lessons[0];
    const replies = await Promise.all(
      [admin, leader].map((editor) =>
        editor.send('PATCH', `/${kind}/${id}`, { title: editor.user.displayName, version }),
      ),
    );
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject(refusal(409, 'Someone else saved'));
    expect(await admin.get(`/${kind}/${id}`)).toMatchObject({ title: won.body.title, version: version + 1 });
    expect(await statusOf(admin, 'DELETE', `/${kind}/${id}?version=${version}`)).toBe(409);
  });

  test('editing and reordering keep ids, and an order that misses a lesson is refused', async () => {
    const course = await church.course({ lessons: 3 });
    const [a, b, c] = course.lessons.map(({ id }) => id);
    const reorder = (lessonIds) =>
      statusOf(leader, 'PUT', `/courses/${course.id}/lesson-order`, { lessonIds });
    expect([await reorder([c, a, b]), await reorder([a, b]), await reorder([a, a, b])]).toEqual([
      204, 409, 409,
    ]);
    await admin.patch(`/lessons/${a}`, { title: 'Renamed', version: 1 });
    expect((await admin.get(`/courses/${course.id}`)).lessons).toMatchObject([
      { id: c, position: 1 },
      { id: a, position: 2, title: 'Renamed' },
      { id: b, position: 3 },
    ]);
  });

  test('the impact of deleting a lesson foretells who is certified', async () => {
    const course = await church.course();
    const [first, second] = course.lessons;
    for (const person of [ruth, daniel, leader]) await person.enroll(course);
    await ruth.complete(first);
    await daniel.complete(second);
    expect(await admin.get(`/lessons/${second.id}/impact`)).toEqual({
      learners: 3,
      completedIt: 1,
      wouldFinish: 1,
    });
    await admin.delete(`/lessons/${second.id}`);
    expect((await ruth.get(`/courses/${course.id}`)).enrollment.status).toBe('completed');
    expect(await statusOf(admin, 'GET', `/lessons/${second.id}/impact`)).toBe(404);
  });
});

test('an editor’s list pages through drafts and archived courses, and is searched loosely', async () => {
  const { admin: author, ...hillside } = await world.church('Hillside');
  const archived = await hillside.course({ title: 'Oración y Ayuno' });
  await world.course(author, { title: 'My own', visibility: 'draft' });
  await world.sql(
    `INSERT INTO courses (church_id, title, description, topic, created_at, updated_at)
     SELECT $1, 'Draft ' || n, '', 'other', now(), now() FROM generate_series(1, 60) n`,
    [hillside.id],
  );
  await author.enroll(archived);
  await author.delete(`/courses/${archived.id}`);

  const list = (rest) => author.get(`/editor/courses?churchId=${hillside.id}&${rest}`);
  const first = await list('');
  const ids = [...first.items, ...(await list(`cursor=${first.nextCursor}`)).items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, ids.at(-1)]).toEqual([61, 61, archived.id]);
  expect((await list('query=AYUNO++oracion')).items).toMatchObject([{ id: archived.id }]);
  expect((await author.get('/editor/courses')).items).toMatchObject([{ title: 'My own' }]);
});

describe('text', async () => {
  const course = await church.course();
  await ruth.enroll(course);
  const add = (bodyHtml) => admin.send('POST', `/courses/${course.id}/lessons`, { title: 'Notes', bodyHtml });
  const asLearnerReads = async (sent) => (await ruth.get(`/lessons/${(await add(sent)).body.id}`)).bodyHtml;

  test('a paste from Google Docs keeps its heading, its bullets and only its one bold word', async () => {
    expect(await asLearnerReads(GOOGLE_DOCS_PASTE)).toBe(GOOGLE_DOCS_TIDIED);
  });

  test('300 words inside 80 KB of Word markup are saved', async () => {
    expect(WORD_PASTE.length).toBeGreaterThan(80 * 1024);
    const html = await asLearnerReads(WORD_PASTE);
    expect(html.split(/<[^>]+>| /).filter(Boolean)).toEqual([...SERMON_WORDS, 'Read', 'Pray']);
    expect(html).not.toContain('<strong>');
  });

  test.each([
    '<p>Amen</p><script>alert(1)</script>',
    '<p onclick="alert(1)" style="position:fixed">Amen</p>',
    '<p><a href="javascript:alert(1)">Amen</a></p>',
    '<p><a href=" JaVa&#x09;Script:alert(1)">Amen</a></p>',
    '<p><a href="data:text/html,x">Am</a><a href="//example.org">en</a></p>',
    '<p>Amen<img src="https://example.org/seen.png" onerror="alert(1)"></p>',
    '<iframe src="https://example.org"></iframe><style>p{display:none}</style><p>Amen</p>',
    '<svg onload="alert(1)"><script>alert(1)</script></svg><form action="/"><input><p>Amen\0</p></form>',
  ])('nothing but the words of %s reaches a learner', async (sent) => {
    expect(await asLearnerReads(sent)).toBe('<p>Amen</p>');
  });

  test('all that the editor can write is kept', async () => {
    const html =
      '<h2>A</h2><h3>B</h3><p><a href="https://example.org/?a=1&amp;b=2"><em>C</em></a></p><ol start="2"><li><p>D</p></li></ol><blockquote><p><sup>35</sup>Jesus wept.</p><cite>John 11:35</cite></blockquote>';
    expect(await asLearnerReads(html)).toBe(html);
  });

  test('the limit is 50 × 1,024 bytes of UTF-8, and markup may nest 100 deep', async () => {
    const full = `<p>${'é'.repeat(25_596)}a</p>`;
    expect(Buffer.byteLength(await asLearnerReads(full))).toBe(51_200);
    expect(await add(full.replace('a', 'é'))).toMatchObject(refusal(400, '50 KB'));
    expect(await asLearnerReads(`${'<span>'.repeat(100)}Amen`)).toBe('Amen');
    expect(await add('<b>'.repeat(300_000))).toMatchObject(refusal(400, '100 levels'));
    expect(await add('<p>x'.repeat(200_000))).toMatchObject(refusal(400, '20000 tags'));
  });

  test('titles are trimmed, in any script, and counted in characters', async () => {
    const rename = (title) => admin.send('PATCH', `/courses/${course.id}`, { title });
    expect((await rename('\u00A0 기도의  삶\n')).body.title).toBe('기도의 삶');
    expect((await rename('🙏'.repeat(100))).status).toBe(200);
    expect(await rename('🙏'.repeat(101))).toMatchObject(refusal(400, 'at most 100'));
    expect(await rename(' 🙏🙏 ')).toMatchObject(refusal(400, 'at least 3'));
  });
});
