import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox, startBuiltServer } from '../../dev/sandbox';
import { startLearner } from '../support/learner';
import { bearer, openSite, worldAt } from './support';

const manual = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');

/** Runs the first shell block under a heading of the operator's page. */
function follow(heading, cwd, environment) {
  const [, commands] = /```sh\n(.*?)```/s.exec(manual.split(`\n## ${heading}\n`)[1]);
  return promisify(execFile)('sh', ['-ec', commands], { cwd, env: { ...process.env, ...environment } });
}

test('a backup made and restored as the docs say brings back courses, media, progress and certificates', async () => {
  const site = await openSite();
  const original = await site.startServer();
  const { ruth, church, foundations } = await startLearner(worldAt(site, original));
  const reads = [
    ...[
      '/me',
      '/home',
      '/certificates',
      `/courses/${foundations.id}`,
      '/courses?query=growing',
      '/leaderboard?scope=global',
    ],
    ...foundations.lessons.map(({ id, mediaKey }) => (mediaKey ? `/media/${mediaKey}` : `/lessons/${id}`)),
  ];
  const readAll = ({ visitor }) =>
    Promise.all(reads.map((path) => visitor.get(path, undefined, bearer(ruth))));
  const before = await readAll(worldAt(site, original));
  expect(before[2].items).toHaveLength(1);

  const folder = await mkdtemp(`${tmpdir()}/pathlamp-backup-`);
  const sandbox = await createSandbox('restore');
  onTestFinished(() => Promise.all([sandbox.remove(), rm(folder, { recursive: true })]));
  await follow('Backup', folder, site.sandbox.environment);
  await original.stop();
  await rm(site.sandbox.environment.MEDIA_DIR, { recursive: true });

  await follow('Restore', folder, sandbox.environment);
  const restored = await startBuiltServer({
    ...sandbox.environment,
    SECRET_KEY: site.sandbox.environment.SECRET_KEY,
  });
  onTestFinished(() => restored.stop('SIGKILL'));
  const world = worldAt({ sandbox }, { origin: sandbox.environment.PUBLIC_URL });
  expect(await readAll(world)).toEqual(before);

  const returned = await world.logIn(ruth.email);
  for (const lesson of foundations.lessons) await returned.complete(lesson);
  expect((await returned.get('/certificates')).items).toHaveLength(2);
  expect(await (await world.person()).post('/churches/join', { code: church.inviteCode })).toMatchObject({
    role: 'disciple',
  });
});
