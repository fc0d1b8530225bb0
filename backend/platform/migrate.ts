import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import type { Logger } from 'pino';

const LEDGERS = `
  CREATE TABLE IF NOT EXISTS migrations (id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL);
  CREATE TABLE IF NOT EXISTS sql_definitions (source text NOT NULL)`;

/** The same relative path holds from this file and from the bundle in dist/. */
async function readSqlFiles(folder: 'migrations' | 'sql') {
  const base = new URL(`../${folder}/`, import.meta.url);
  const files = (await readdir(base)).filter((file) => file.endsWith('.sql')).sort();
  return Promise.all(
    files.map(async (file) => ({
      name: path.basename(file, '.sql'),
      sql: await readFile(new URL(file, base), 'utf8'),
    })),
  );
}

/** A trigger goes with its function. */
function dropsFor(definitions: string) {
  return [...definitions.matchAll(/^CREATE (FUNCTION|VIEW) (\w+)/gm)]
    .map(([, kind, name]) => `DROP ${kind} IF EXISTS ${name} CASCADE;`)
    .join('');
}

async function upgrade(client: pg.Client) {
  const migrations = await readSqlFiles('migrations');
  const definitions = (await readSqlFiles('sql')).map(({ sql }) => sql).join('\n');
  const { rows: applied } = await client.query<{ name: string }>('SELECT name FROM migrations');
  const {
    rows: [current],
  } = await client.query<{ source: string }>('SELECT source FROM sql_definitions');

  const unknown = applied.find(({ name }) => !migrations.some((known) => known.name === name));
  if (unknown)
    throw new Error(
      `a later release has upgraded it (${unknown.name}). Run that release, or restore a backup.`,
    );
  const pending = migrations.filter(({ name }) => !applied.some((done) => done.name === name));
  if (pending.length === 0 && current?.source === definitions) return [];

  await client.query(`DELETE FROM sql_definitions; ${dropsFor(current?.source ?? '')}`);
  for (const { name, sql } of pending) {
    await client.query(sql);
    await client.query('INSERT INTO migrations (name, run_on) VALUES ($1, now())', [name]);
  }
  await client.query(`SET LOCAL check_function_bodies = off; ${definitions}`);
  await client.query('INSERT INTO sql_definitions (source) VALUES ($1)', [definitions]);
  return pending.map(({ name }) => name);
}

/** Applies new migrations and changed definitions, in one transaction. Servers that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(hashtext('migrations'), 0); ${LEDGERS}`);
    const migrations = await upgrade(client);
    await client.query('COMMIT');
    if (migrations.length > 0) log.info({ migrations }, 'Applied migrations');
  } finally {
    await client.end();
  }
}
