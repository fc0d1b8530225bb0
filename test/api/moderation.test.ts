import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { runDueJobs } from '../../backend/jobs/scheduler';
import { readCommand, runCommand } from '../../backend/services/moderation/operatorCommands';
import { emptyMarketplace, titlesFound } from '../support/catalogue';
import { addLogo, aDisc } from '../support/logos';
import { answer, attemptAt, TEST } from '../support/questions';
import { MINUTE, startWorld } from '../support/server';

const OPERATOR = 'steward@pathlamp.example';
const world = await startWorld({ OPERATOR_EMAIL: OPERATOR });
const hillside = await world.church('Hillside Fellowship');
const riverside = await world.church();

const publish = (title, fields = {}) =>
  hillside.course({ title, visibility: 'public', lessons: 1, ...fields });
const report = (person, course, note = '') =>
  person.post(`/courses/${course.id}/reports`, { reason: 'spam', note });
const mailsAbout = (words) =>
  world.mails.filter(({ recipients, subject }) => recipients.includes(OPERATOR) && subject.includes(words));

async function moderate(...words) {
  return (await runCommand({ ...world.services, now: world.clock.now() }, readCommand(words))).join('\n');
}

beforeEach(async () => {
  await emptyMarketplace(world);
  await world.sql('DELETE FROM content_reports');
});

test('the operator finds a church’s logo by its name, and removes that one alone when sure', async () => {
  const [{ key }, kept] = [await addLogo(hillside, await aDisc()), await addLogo(riverside, await aDisc())];
  const logoOf = async ({ admin }) => (await admin.get('/me')).memberships[0].churchLogo;
  expect((await moderate('logos')).split('\n')).toHaveLength(2);
  expect(await moderate('logos', 'HILLSIDE', 'fellow')).toMatch(
    new RegExp(`^${hillside.id}  “Hillside Fellowship”.*$`),
  );
  expect(await moderate('remove-logo', hillside.id)).toContain('Nothing has changed');
  expect(await logoOf(hillside)).toMatchObject({ key });

  expect(await moderate('remove-logo', hillside.id, '--yes')).toContain('Hillside Fellowship');
  expect([await logoOf(hillside), (await logoOf(riverside)).key]).toEqual([null, kept.key]);
  await expect(world.visitor.get(`/logos/${key}`)).rejects.toThrow('404');
  await expect(moderate('remove-logo', hillside.id, '--yes')).rejects.toThrow('No church');
});

describe('a report', () => {
  test('of a course is stored once, mailed to the operator, and listed until it is dismissed', async () => {
    const course = await publish('Miracle <b>coins</b>');
    const ruth = await world.person();
    await Promise.all([1, 2].map(() => report(ruth, course, 'It asks for\nmoney.')));

    await expect.poll(() => mailsAbout('Miracle'), { timeout: 10_000 }).toHaveLength(1);
    const [{ text, html }] = mailsAbout('Miracle');
    expect(text).toContain('It asks for money.');
    expect(text).toContain(`take-down ${course.id}`);
    expect(text).not.toContain(ruth.email);
    expect(html).not.toContain('<b>coins');

    const [[, number], ...others] = (await moderate('reports')).matchAll(
      /^Report (\d+): the course “Miracle/gm,
    );
    expect(others).toEqual([]);
    await moderate('dismiss', number);
    expect(await moderate('reports')).toBe('No report is open.');
    await expect(moderate('dismiss', number)).rejects.toThrow('Open report not found');
  });

  test('outlasts a dead mail server, and is mailed once when it returns', async () => {
    const course = await publish('Quiet scam');
    const send = vi.spyOn(world.services.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    await report(riverside.admin, course);
    await expect.poll(() => world.logLines.join(), { timeout: 10_000 }).toContain('could not be mailed');
    send.mockRestore();
    expect(await moderate('reports')).toContain('Quiet scam');

    for (let hour = 0; hour < 2; hour++) {
      world.clock.advance(60 * MINUTE);
      await runDueJobs(world.services);
      expect(mailsAbout('Quiet scam')).toHaveLength(1);
    }
  });

  test('needs a reason and a short note, and one account can’t flood the operator', async () => {
    const course = await publish('Flooded');
    const ruth = await world.person();
    await expect(ruth.post(`/courses/${course.id}/reports`, {})).rejects.toThrow('Choose what is wrong');
    await expect(report(ruth, course, 'a'.repeat(501))).rejects.toThrow('at most 500');
    for (let count = 0; count < 20; count++) await report(ruth, course);
    await expect(report(ruth, course, 'Again')).rejects.toThrow('429');
  });

  test('of a name leads to that account, which the operator can hide from the global board', async () => {
    const [, rude] = [await riverside.member('Rude Name'), await riverside.member('Rude Name')];
    await rude.patch('/me', { showsNameGlobally: true });
    const { me } = await rude.get('/leaderboard?scope=global');
    await hillside.admin.post('/leaderboard/reports', { ...me, scope: 'global', reason: 'abusive' });
    expect(await moderate('reports')).toContain(`hide ${rude.id}`);

    await moderate('hide', rude.id);
    const board = await rude.get('/leaderboard?scope=global');
    expect(board.me).toBeNull();
    expect(board.items.filter(({ name }) => name === 'Rude Name')).toHaveLength(1);
    expect((await rude.get('/leaderboard?scope=church')).me.name).toBe('Rude Name');
    expect(await moderate('reports')).toBe('No report is open.');

    await moderate('unhide', rude.id);
    expect((await rude.get('/leaderboard?scope=global')).me).toEqual(me);
  });
});

describe('a block', () => {
  test('hides a church’s or an independent author’s courses from that person alone, until it is undone', async () => {
    const [ruth, author] = [await world.person(), await world.person('Secret Author')];
    const started = await publish('Hope one');
    await publish('Hope two');
    const independent = await world.course(author, { title: 'Hope alone' });
    await ruth.enroll(started);

    for (const courseId of [started.id, started.id]) await ruth.post('/blocks', { courseId });
    for (const query of ['', 'hope', 'hpoe']) expect(await titlesFound(ruth, query)).toEqual(['Hope alone']);
    await ruth.post('/blocks', { courseId: independent.id });
    await author.delete(`/blocks/${author.id}`);
    expect(await titlesFound(ruth)).toEqual([]);
    expect(await titlesFound(author)).toHaveLength(3);
    expect((await ruth.get('/home')).continueLearning).toHaveLength(1);
    expect((await ruth.get('/blocks')).items).toEqual([
      { publisherId: author.id, churchName: null, courseTitle: 'Hope alone' },
      { publisherId: hillside.id, churchName: 'Hillside Fellowship', courseTitle: 'Hope one' },
    ]);

    await ruth.delete(`/blocks/${hillside.id}`);
    expect(await titlesFound(ruth)).toEqual(['Hope one', 'Hope two']);
  });

  test('is refused for oneself and one’s own church', async () => {
    for (const course of [await publish('Ours'), await world.course(hillside.admin)]) {
      await expect(hillside.admin.post('/blocks', { courseId: course.id })).rejects.toThrow(
        'can’t block yourself',
      );
    }
  });
});

describe('a takedown', () => {
  async function copied(source) {
    await hillside.admin.patch(`/courses/${source.id}`, { allowsCopies: true });
    const { id } = await riverside.admin.post(`/churches/${riverside.id}/copies`, { courseId: source.id });
    await riverside.admin.patch(`/courses/${id}`, { visibility: 'church' });
    return riverside.admin.get(`/courses/${id}`);
  }

  test('erases attempts, leaves answers as private, and names what is left in the course’s language', async () => {
    const source = await publish('Sermones robados', { lessons: [TEST] });
    await hillside.admin.patch(`/courses/${source.id}`, { language: 'es' });
    const [copy, ines] = [await copied(source), await riverside.member()];
    const lesson = await riverside.admin.get(`/lessons/${copy.lessons[0].id}`);
    await ines.enroll(copy);
    await answer(ines, lesson, 'Por gratitud', { shared: true });
    await ines.post('/attempts', attemptAt(lesson));
    await ines.complete(lesson);
    await moderate('take-down', source.id, '--yes');

    expect(await world.sql('SELECT FROM attempts WHERE user_id = $1', [ines.id])).toEqual([]);
    expect((await ines.get('/me/answers')).items).toMatchObject([{ text: 'Por gratitud', shared: false }]);
    expect(await ines.get(`/courses/${copy.id}`)).toMatchObject({ title: 'Curso retirado' });
  });

  test('removes a course with its media and copies, and leaves points and certificates', async () => {
    const coverKey = await hillside.admin.upload('image.png');
    const source = await publish('Stolen sermons', { coverKey, lessons: [{ file: 'video-4s.mp4' }, {}] });
    const copy = await copied(source);
    const [finisher, starter] = [await riverside.member(), await riverside.member()];
    for (const learner of [finisher, starter]) await learner.enroll(copy);
    for (const lesson of copy.lessons) await finisher.complete(lesson);
    await starter.complete(copy.lessons[0]);
    await starter.enroll(source);
    await report(starter, source);

    expect(await moderate('take-down', source.id)).toContain(
      'Copy: “Stolen sermons” of Riverside Chapel (learners: 2)',
    );
    expect(await titlesFound(starter), 'nothing goes without --yes').toEqual(['Stolen sermons']);
    await moderate('take-down', source.id, '--yes');

    expect(await titlesFound(starter)).toEqual([]);
    const keys = [coverKey, source.lessons[0].mediaKey];
    const gone = [
      `/courses/${source.id}`,
      `/lessons/${copy.lessons[1].id}`,
      ...keys.map((key) => `/media/${key}`),
    ];
    for (const person of [hillside.admin, riverside.admin, finisher]) {
      for (const path of gone) expect((await person.send('GET', path)).status, path).toBe(404);
    }
    const onDisk = (await readdir(world.environment.MEDIA_DIR)).join();
    for (const key of keys) expect(onDisk).not.toContain(key);

    expect(await finisher.get(`/courses/${copy.id}`)).toMatchObject({
      title: 'Removed course',
      archived: true,
      lessons: [],
      learnerCount: 1,
    });
    expect((await finisher.get('/certificates')).items).toHaveLength(1);
    expect((await finisher.complete(copy.lessons[0])).pointsAwarded).toBe(0);
    expect(await starter.get('/home')).toMatchObject({ continueLearning: [], assigned: [], points: 10 });
    expect(await world.sql('SELECT open_courses FROM memberships WHERE user_id = $1', [starter.id])).toEqual([
      { open_courses: 0 },
    ]);
    expect(await moderate('reports')).toBe('No report is open.');
  });

  test('reaches the copies of a deleted source, and names a file that another course still uses', async () => {
    const coverKey = await hillside.admin.upload('image.png');
    const source = await publish('Withdrawn', { coverKey });
    const innocent = await publish('Innocent', { coverKey });
    const copy = await copied(source);
    await hillside.admin.delete(`/courses/${source.id}`);

    expect(await moderate('take-down', source.id, '--yes')).toContain(
      `${coverKey} stays, since other courses use it: ${innocent.id}`,
    );
    expect((await riverside.admin.send('GET', `/courses/${copy.id}`)).status).toBe(404);
    expect((await riverside.admin.send('GET', `/media/${coverKey}`)).status).toBe(200);
  });
});

test('the built command runs on the server’s settings, and explains a mistake', async () => {
  const run = (...words) =>
    promisify(execFile)(process.execPath, ['backend/dist/moderate.js', ...words], { env: world.environment });
  await report(riverside.admin, await publish('Seen from a terminal'));
  expect((await run('reports')).stdout).toContain('Seen from a terminal');
  await expect(run('take-down', 'everything')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
  await expect(run('take-down', hillside.id, '--yes')).rejects.toMatchObject({
    stderr: 'Course not found\n',
  });
});
