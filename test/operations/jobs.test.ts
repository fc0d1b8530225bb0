import { expect, onTestFinished, test, vi } from 'vitest';
import { runDueJobs, scheduleJobs } from '../../backend/jobs/scheduler';
import { startSourceServer } from '../../dev/sourceServer';
import { DAY, MINUTE, startWorld } from '../support/server';

const world = await startWorld();

test('each job runs at its own pace on the injected clock', async () => {
  const runs = [];
  const jobs = [1, 60].map((everyMinutes) => ({
    name: `every ${everyMinutes}`,
    everyMinutes,
    run: async () => runs.push(everyMinutes),
  }));
  for (const minutes of [0, 0, 1, 58, 1]) {
    world.clock.advance(minutes * MINUTE);
    await runDueJobs(world.services, undefined, jobs);
  }
  expect(runs).toEqual([1, 60, 1, 1, 1, 60]);
});

test('a job that is running isn’t started again, however long it takes', async () => {
  let runs = 0;
  async function run() {
    if (++runs > 1) return;
    world.clock.advance(DAY);
    await runDueJobs(world.services, undefined, jobs);
  }
  const jobs = [{ name: 'slow', everyMinutes: 1, run }];
  await runDueJobs(world.services, undefined, jobs);
  expect(runs).toBe(1);
});

test('soon after a start, words and tallies that nothing uses are gone', async () => {
  const church = await world.church();
  const course = await church.course({ title: 'Habakkuk', description: '', visibility: 'public' });
  await church.admin.patch(`/courses/${course.id}`, { title: 'Haggai' });
  const ruth = await church.member();
  await ruth.enroll(course);
  await world.sql('SELECT tally_scores()');
  await ruth.complete(course.lessons[0]);
  await world.sql('SELECT tally_scores()');
  await ruth.delete('/me');

  const server = await startSourceServer({ ...world.environment, PORT: '0', LOG_LEVEL: 'error' });
  onTestFinished(server.stop);

  await expect
    .poll(() => world.sql('TABLE known_words ORDER BY word'), { timeout: 20_000 })
    .toEqual([{ word: 'chapel' }, { word: 'haggai' }, { word: 'riverside' }]);
  expect(await world.sql('TABLE enrollment_tallies')).toEqual([]);
  expect(await world.sql('SELECT FROM score_tallies WHERE people = 0')).toEqual([]);
});

test('the kept counts are added up every ten seconds, and other jobs are looked at once a minute', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const claims = [];
  const db = { run: async (_sql, [name]) => void claims.push(name) };
  const stop = scheduleJobs({ ...world.services, db });
  await vi.advanceTimersByTimeAsync(120_000);
  await stop();
  const countOf = (job) => claims.filter((name) => name === job).length;
  expect([countOf('compact tallies'), countOf('send due mail')]).toEqual([12, 2]);
});
