import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { BUILT_SERVER } from '../../dev/sandbox';
import { formWith, sampleFile } from '../support/world';
import { bearer, begin, beginUpload, logOf, openSite, worldAt } from '../operations/support';

const PATIENT = { timeout: 20_000 };
const videoOf = async (megabytes) =>
  Buffer.concat([await sampleFile('video-4s.mp4'), Buffer.alloc(megabytes << 20)]);
const halfWritten = ({ sandbox }) => readdir(`${sandbox.environment.MEDIA_DIR}/incoming`);

async function expectLearningWorks(world) {
  const course = await world.course(await world.person(), { lessons: [{ file: 'one-page.pdf' }] });
  const learner = await world.logIn((await world.person()).email);
  await learner.enroll(course);
  expect(await learner.get(`/media/${course.lessons[0].mediaKey}`)).toEqual(await sampleFile('one-page.pdf'));
  expect((await learner.complete(course.lessons[0])).pointsAwarded).toBe(60);
}

test('a full media folder refuses the upload, keeps no part of it, and leaves the rest working', async () => {
  const site = await openSite();
  // A limit on file size makes the system refuse a write half-way, as a full disk does, and needs no root.
  const server = await site.startServer({}, [
    'sh',
    '-c',
    'ulimit -f 512; exec "$@"',
    'sh',
    process.execPath,
    BUILT_SERVER,
  ]);
  const world = worldAt(site, server);

  const reply = await (await world.person()).send('POST', '/media', formWith(await videoOf(2), 'talk.mp4'));

  expect(reply).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
  expect(await halfWritten(site)).toEqual([]);
  expect(await site.db.run('SELECT FROM media')).toBe(0);
  await expectLearningWorks(world);
});

test('a mail server that stays silent, and then one that hangs up, leave the rest working', async () => {
  const site = await openSite();
  const callers = [];
  const smtp = createServer((socket) => callers.push(socket.on('error', () => undefined))).listen(
    0,
    '127.0.0.1',
  );
  await once(smtp, 'listening');
  onTestFinished(() => void smtp.close());
  const server = await site.startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` });
  const world = worldAt(site, server);

  await expectLearningWorks(world);
  await expect.poll(() => callers.length, PATIENT).toBeGreaterThan(0);

  smtp.on('connection', (socket) => socket.resetAndDestroy());
  for (const socket of callers) socket.resetAndDestroy();
  await expect
    .poll(() => logOf(server).some(({ level, msg }) => level >= 40 && /mail/i.test(msg)), PATIENT)
    .toBe(true);
  await expectLearningWorks(world);
});

test('clients that stall mid-transfer hold no database connection, and leave nothing behind when they vanish', async () => {
  const site = await openSite({ users: 500, members: 500, courses: 30 });
  // Long rows make the export larger than a connection's buffers, so that it has to wait for its reader.
  await site.db.run(`UPDATE courses SET title = repeat('𝔸', 100)`);
  const server = await site.startServer();
  const world = worldAt(site, server);
  const author = await world.person();
  const { key } = await author.post('/media', formWith(await videoOf(20), 'talk.mp4'));
  const firstBytes = await videoOf(1);
  const times = (count, start) => Array.from({ length: count }, (_, index) => start(index));

  const uploads = times(15, (index) => beginUpload(server, site.church.members[index], firstBytes));
  const downloads = [
    ...times(15, () => begin(server, 'GET', `/media/${key}`, bearer(author))),
    ...times(4, () => begin(server, 'GET', '/reports/members.csv', bearer(site.church.admin))),
  ];
  for (const { reply } of downloads) expect((await reply).statusCode).toBe(200);
  await expect.poll(() => halfWritten(site), PATIENT).toHaveLength(15);

  await expectLearningWorks(world);
  const busy = `SELECT FROM pg_stat_activity
                WHERE datname = current_database() AND application_name = 'pathlamp' AND state <> 'idle'`;
  await expect.poll(() => site.db.run(busy), PATIENT).toBe(0);

  for (const { outgoing } of [...uploads, ...downloads]) outgoing.socket.resetAndDestroy();
  await expect.poll(() => halfWritten(site), PATIENT).toEqual([]);
  await expectLearningWorks(world);
  expect(logOf(server).filter(({ level }) => level >= 50)).toEqual([]);
});

test('exports that wait on the database leave connections for everyone else', async () => {
  const site = await openSite();
  const world = worldAt(site, await site.startServer());
  const download = () => world.visitor.get('/reports/members.csv', undefined, bearer(site.church.admin));
  const whole = await download();
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const downloads = await site.db.transaction(async (db) => {
    // An export reads this table, and taking a course doesn't.
    await db.run('LOCK course_reach');
    const held = Array.from({ length: 15 }, download);
    await expect.poll(() => site.db.run(waiting), PATIENT).toBeGreaterThan(1);
    await expectLearningWorks(world);
    return held;
  });

  expect(await Promise.all(downloads)).toEqual(Array(15).fill(whole));
});
