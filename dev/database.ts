import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../backend/settings';

/** The PostgreSQL in DATABASE_URL, or else the local one as the current user. */
function clusterUrl() {
  const given = process.env.DATABASE_URL?.trim();
  if (given && !(given.startsWith('postgres') && URL.canParse(given))) {
    throw new SetupError('DATABASE_URL must look like postgres://user:password@host:5432/postgres.');
  }
  if (given) return given;
  // Debian lets a user in without a password only through the socket.
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${socket ? `?host=${socket}` : ''}`;
}

export function databaseUrl(name: string) {
  const url = new URL(clusterUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function remedyFor(code: string | undefined, message: string) {
  const user = decodeURIComponent(new URL(clusterUrl()).username) || userInfo().username;
  if (message.includes('password')) return `Put the password of the role "${user}" in DATABASE_URL.`;
  if (code === '3D000') return 'End DATABASE_URL with a database that exists, such as /postgres.';
  if (code === '42501')
    return `Let the role create databases: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  if (code?.startsWith('28'))
    return `Make a role for yourself: sudo -u postgres createuser --createdb "${user}"`;
  return 'Start PostgreSQL: sudo service postgresql start (Linux) or brew services start postgresql (macOS)';
}

function explain({ message, code }: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `PostgreSQL can't be used: ${message || String(code)}`,
      remedyFor(code, message),
      'Or name another server: DATABASE_URL=postgres://user:password@host:5432/postgres',
    ].join('\n'),
  );
}

async function connect() {
  const client = new pg.Client({ connectionString: clusterUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch(explain);
  return client.on('error', () => undefined);
}

async function onCluster(sql: string, values?: unknown[]) {
  const client = await connect();
  try {
    return await client.query(sql, values).catch(explain);
  } finally {
    await client.end();
  }
}

/** Claims a database for as long as this process lives. False if another process has it. */
export async function claimDatabase(name: string) {
  const client = await connect();
  const { rowCount } = await client.query('SELECT WHERE pg_try_advisory_lock(hashtext($1))', [name]);
  return rowCount === 1;
}

export async function databaseExists(name: string) {
  return (await onCluster('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount === 1;
}

export async function createDatabase(name: string) {
  await onCluster(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function dropDatabase(name: string) {
  await onCluster(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

export async function createScratchDatabase(purpose: string) {
  const name = `pathlamp_${purpose}_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}
