import { readdir, readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { runDueJobs } from '../../backend/jobs/scheduler';
import { freePort } from '../../dev/network';
import { createSandbox, startBuiltServer } from '../../dev/sandbox';
import { startSourceServer } from '../../dev/sourceServer';
import { sampleFile } from '../support/world';
import { bearer, beginUpload, logOf, openSite, worldAt } from './support';

const PATIENT = { timeout: 20_000 };
const fileAt = (path) => new URL(`../../${path}`, import.meta.url);

async function twoEnvironments() {
  const sandbox = await createSandbox('test');
  onTestFinished(() => sandbox.remove());
  const environments = [sandbox.environment, { ...sandbox.environment, PORT: String(await freePort()) }];
  const worlds = environments.map(({ PORT }) => worldAt({ sandbox }, { origin: `http://127.0.0.1:${PORT}` }));
  return { environments, worlds };
}

test('two servers started at once migrate once, and share sign-ins, media and rate limits', async () => {
  const { environments, worlds } = await twoEnvironments();
  const servers = await Promise.all(environments.map((environment) => startBuiltServer(environment)));
  onTestFinished(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
  expect(servers.flatMap(logOf).filter(({ msg }) => msg === 'Applied migrations')).toHaveLength(1);

  const [first, second] = worlds;
  const ruth = await first.person();
  const key = await ruth.upload('one-page.pdf');
  expect(await second.visitor.get(`/media/${key}`, undefined, bearer(ruth))).toEqual(
    await sampleFile('one-page.pdf'),
  );

  const guesses = [];
  for (let turn = 0; turn < 12; turn++) {
    guesses.push(
      await worlds[turn % 2].visitor.send('POST', '/churches/join', { code: 'AAAAAAAA' }, bearer(ruth)),
    );
  }
  expect(guesses.map(({ status }) => status)).toEqual([...Array(10).fill(404), 429, 429]);
  expect(Number(guesses[11].headers.get('Retry-After'))).toBeGreaterThan(0);

  await second.visitor.post('/auth/logout', undefined, bearer(ruth));
  expect((await ruth.send('GET', '/me')).status).toBe(401);
});

test('scheduled work on two servers at once removes what is unused, and nothing else', async () => {
  const { environments, worlds } = await twoEnvironments();
  const errors = [];
  let now = new Date();
  const parts = { clock: () => now, logOutput: { write: (line) => errors.push(line) } };
  const servers = await Promise.all(
    environments.map((environment) => startSourceServer({ ...environment, LOG_LEVEL: 'error' }, parts)),
  );
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const author = await worlds[0].person();
  const { lessons } = await worlds[0].course(author, { lessons: [{ file: 'one-page.pdf' }] });
  await author.upload('audio-4s.mp3');

  for (const days of [100, 200]) {
    now = new Date(Date.now() + days * 86_400_000);
    await Promise.all(servers.map(({ services }) => runDueJobs(services)));
  }

  expect(errors).toEqual([]);
  expect((await readdir(environments[0].MEDIA_DIR)).sort()).toEqual([lessons[0].mediaKey, 'incoming']);
});

test('on SIGTERM it takes no new connection, finishes the upload under way, and ends', async () => {
  const site = await openSite();
  const server = await site.startServer();
  const upload = beginUpload(server, site.church.admin, await sampleFile('video-4s.mp4'));
  await expect.poll(() => readdir(`${site.sandbox.environment.MEDIA_DIR}/incoming`), PATIENT).toHaveLength(1);

  const stopped = server.stop('SIGTERM');
  await expect.poll(server.output, PATIENT).toContain('Finishing the requests under way');
  await expect(fetch(`${server.origin}/api/health`)).rejects.toThrow();
  upload.finish();

  const { key } = JSON.parse(await text(await upload.reply));
  await stopped;
  expect(await site.db.rows('SELECT key FROM media')).toEqual([{ key }]);
  expect(logOf(server).at(-1)).toMatchObject({ msg: 'Answered', route: '/media', status: 201 });
});

test('a setting that is missing or unusable stops it with a line that names the setting', async () => {
  const site = await openSite();
  const { port } = await site.startServer();
  const absent = site.sandbox.environment.DATABASE_URL.replace(/pathlamp_\w+/, '$&_absent');
  const cases = [{ SECRET_KEY: '' }, { DATABASE_URL: absent }, { PORT: port }];
  for (const settings of cases) {
    const [name] = Object.keys(settings);
    await expect(site.startServer(settings)).rejects.toThrow(
      new RegExp(`^The server stopped:\\n.*${name}.*\\n$`),
    );
  }
});

test('the built server imports nothing that pruning dev dependencies would remove', async () => {
  const { packages } = JSON.parse(await readFile(fileAt('package-lock.json'), 'utf8'));
  const bundle = await readFile(fileAt('backend/dist/main.js'), 'utf8');
  const imported = [
    ...bundle.matchAll(/(?:^import .*|^\} from |\bimport\()"(?!node:)((?:@[\w-]+\/)?[\w-]+)/gm),
  ].map(([, name]) => name);
  const kept = (name) => {
    const entry = packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    return entry && !entry.dev;
  };
  expect(imported).toContain('express');
  expect(imported.filter((name) => !kept(name))).toEqual([]);
});
