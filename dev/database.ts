import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../backend/settings';

/** The PostgreSQL in DATABASE_URL, or else the local one as the current user. */
function clusterUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Debian lets a user in without a password only through the socket.
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${socket ? `?host=${socket}` : ''}`;
}

function urlOf(name: string) {
  const url = new URL(clusterUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function remedyFor(code: string | undefined) {
  const user = userInfo().username;
  if (code === '42501')
    return `Let the role create databases: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  if (code?.startsWith('28'))
    return `Make a role for yourself: sudo -u postgres createuser --createdb "${user}"`;
  return 'Start PostgreSQL: sudo service postgresql start (Linux) or brew services start postgresql (macOS)';
}

async function onCluster<Result>(work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({ connectionString: clusterUrl(), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      [
        `PostgreSQL can't be used: ${message || String(code)}`,
        remedyFor(code),
        'Or name another server: DATABASE_URL=postgres://user:password@host:5432/postgres',
      ].join('\n'),
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string) {
  await onCluster(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (!rowCount)
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  });
  return urlOf(name);
}

export async function dropDatabase(name: string) {
  await onCluster((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}

export async function createScratchDatabase(purpose: string) {
  const name = `pathlamp_${purpose}_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
