import { expect, test } from 'vitest';
import { findMiscounts } from '../../bench/recount';
import { runStorm } from '../../bench/storm';
import { bearer, openSite, worldAt } from '../operations/support';

async function expectWorking(site, server) {
  const course = { title: 'After the fault', topic: 'other' };
  const { visitor } = worldAt(site, server);
  expect((await visitor.send('POST', '/courses', course, bearer(site.church.admin))).status).toBe(201);
}

test('32 writers on two servers, with repeats, deletions, joining and leaving: no deadlock, and every total is right', async () => {
  const site = await openSite();
  const origins = [(await site.startServer()).origin, (await site.startServer()).origin];
  const certificates = () => site.db.run('SELECT FROM certificates');
  const before = await certificates();

  const { acknowledged, faults } = await runStorm(site, origins, 1200);

  expect(faults).toEqual([]);
  expect(acknowledged.length).toBeGreaterThan(400);
  expect(await certificates()).toBeGreaterThan(before + 20);
  expect(await findMiscounts(site.db, acknowledged)).toEqual([]);

  // Of a lesson that the storm has not deleted.
  await site.db.run(
    `DELETE FROM awards WHERE (user_id, source_id) = (
       SELECT user_id, id FROM unnest($1::uuid[], $2::uuid[]) done (user_id, id) JOIN lessons USING (id) LIMIT 1)`,
    [acknowledged.map(({ userId }) => userId), acknowledged.map(({ lessonId }) => lessonId)],
  );
  expect(await findMiscounts(site.db, acknowledged), 'the recount notices a loss').toEqual(
    expect.arrayContaining(['lost completions: 1', 'lesson awards: 1']),
  );
});

test('a server killed mid-write loses nothing that it acknowledged, and starts again', async () => {
  const site = await openSite();
  const server = await site.startServer();

  const { acknowledged, faults } = await runStorm(site, [server.origin], 500, (replies) => {
    if (replies === 245) server.stop('SIGKILL');
  });

  expect(new Set(faults)).toEqual(new Set([0]));
  expect(acknowledged.length).toBeGreaterThan(80);
  expect(await findMiscounts(site.db, acknowledged)).toEqual([]);
  await expectWorking(site, await site.startServer({ PORT: server.port }));
});

test('a server whose database connections are all dropped loses nothing, and recovers by itself', async () => {
  const site = await openSite();
  const server = await site.startServer();
  const drops = [];
  const dropAll = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = current_database() AND application_name = 'pathlamp'`;

  const { acknowledged, faults } = await runStorm(site, [server.origin], 600, (replies) => {
    if ([100, 200, 300].includes(replies)) drops.push(site.db.run(dropAll));
  });

  expect(Math.max(...(await Promise.all(drops)))).toBeGreaterThan(5);
  expect(faults.filter((status) => status !== 503)).toEqual([]);
  expect(acknowledged.length).toBeGreaterThan(150);
  expect(await findMiscounts(site.db, acknowledged)).toEqual([]);
  await expectWorking(site, server);
});
