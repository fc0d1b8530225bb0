import { expect, test } from 'vitest';
import { migrate } from '../../backend/platform/migrate';
import { startWorld } from '../support/server';

const world = await startWorld();
const restart = () => migrate(world.environment.DATABASE_URL, world.services.log);
const functions = () =>
  world.sql(`SELECT oid, proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace ORDER BY 2`);
const namesOf = (rows) => rows.map(({ proname }) => proname);

test('definitions that haven’t changed are left alone', async () => {
  const before = await functions();
  await restart();
  expect(await functions()).toEqual(before);
});

test('changed definitions replace the old, and those that are gone are dropped', async () => {
  const names = namesOf(await functions());
  const older = `\nCREATE FUNCTION retired() RETURNS integer LANGUAGE sql RETURN 1;`;
  await world.sql(older);
  await world.sql('UPDATE sql_definitions SET source = source || $1', [older]);
  await world.sql(
    'CREATE OR REPLACE FUNCTION percent_of(completed integer, total integer) RETURNS integer RETURN 7',
  );

  await restart();

  expect(namesOf(await functions())).toEqual(names);
  const [ruth, course] = [await world.person(), await world.course(await world.person())];
  await ruth.enroll(course);
  expect((await ruth.complete(course.lessons[0])).enrollment.percent).toBe(50);
});

test('a failed upgrade leaves the definitions as they were', async () => {
  const before = await functions();
  await world.sql(`DELETE FROM migrations WHERE name = '010_moderation'`);
  await expect(restart()).rejects.toThrow('already exists');
  expect(await functions()).toEqual(before);
});

test('a database that a later release has upgraded is refused', async () => {
  await world.sql(`INSERT INTO migrations (name, run_on) VALUES ('999_later', now())`);
  await expect(restart()).rejects.toThrow('a later release');
});
