import pLimit from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';

export interface Database {
  rows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  maybe<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Returns how many rows the statement touched. */
  run(sql: string, values?: unknown[]): Promise<number>;
  /** Inside a transaction, this joins it. The work may be rolled back and run again, so it sends no mail. */
  transaction<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

const SESSION_SETTINGS = [
  'timezone=UTC',
  'datestyle=ISO',
  // JIT compiling costs more than it saves on queries this short.
  'jit=off',
  // The default suits spinning disks, and has small tables read whole where an index is quicker.
  'random_page_cost=1.1',
  // Neither a runaway query nor a frozen server keeps its locks for long.
  'statement_timeout=60s',
  'idle_in_transaction_session_timeout=60s',
];

/** The database could not be reached, or dropped the connection. The same request may well work soon. */
export class DatabaseUnavailable extends Error {}

export class LockTimeout extends DatabaseUnavailable {}

// PostgreSQL reports a timeout that strikes just as the lock is granted as a cancellation.
const LOCK_TIMEOUT = ['55P03', '57014'];

// SQLSTATE classes: connection, resources, operator intervention.
const OUTAGE = /^(08|53|57)/;

function rethrow(error: NodeJS.ErrnoException): never {
  if (LOCK_TIMEOUT.includes(error.code ?? '')) throw new LockTimeout(error.message);
  const aboutTheQuery =
    error instanceof pg.DatabaseError && error.severity !== 'FATAL' && !OUTAGE.test(error.code ?? '');
  throw aboutTheQuery ? error : new DatabaseUnavailable(error.message || error.code);
}

export function openPool(connectionString: string, max: number, log: Logger, settings: string[] = []) {
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    application_name: 'pathlamp',
    options: [...SESSION_SETTINGS, ...settings].map((setting) => `-c ${setting}`).join(' '),
  });
  // Without listeners, a dropped connection would end the process.
  const report = (error: Error) => log.warn({ reason: error.message }, 'A database connection was lost');
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

// Each distinct text is prepared once per connection, so SQL must never embed a value.
const statementNames = new Map<string, string>();

function prepared(text: string, values: unknown[] = []) {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

type Send = (statement: pg.QueryConfig) => Promise<pg.QueryResult>;

/** A connection takes one statement at a time, so those sent side by side wait their turn. */
function inTurns(client: pg.PoolClient): Send {
  const inTurn = pLimit(1);
  return (statement) => inTurn(() => client.query(statement)).catch(rethrow);
}

function queriesBy(send: Send): Omit<Database, 'transaction'> {
  const query = (sql: string, values?: unknown[]) => send(prepared(sql, values));
  const rows = async <Row>(sql: string, values?: unknown[]) => (await query(sql, values)).rows as Row[];
  return {
    rows,
    maybe: async <Row>(sql: string, values?: unknown[]) => (await rows<Row>(sql, values))[0],
    async one<Row>(sql: string, values?: unknown[]) {
      const [row] = await rows<Row>(sql, values);
      if (!row) throw new Error('A query that always gives a row gave none.');
      return row;
    },
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
  };
}

/** Whatever outlives the work is refused, because by then the connection may be another request's. */
function lend<Result>(send: Send, work: (db: Database) => Promise<Result>) {
  let ended = false;
  const db: Database = {
    ...queriesBy((statement) => {
      if (ended) throw new Error('A transaction was used after it had ended.');
      return send(statement);
    }),
    transaction: (inner) => inner(db),
  };
  return work(db).finally(() => (ended = true));
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...queriesBy((statement) => pool.query(statement).catch(rethrow)),
    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const send = inTurns(client);
      let broken = false;
      try {
        await send({ text: 'BEGIN' });
        const result = await lend(send, work);
        // After a failed statement whose error was caught, COMMIT rolls back without complaint.
        const { command } = await send({ text: 'COMMIT' });
        if (command !== 'COMMIT')
          throw new Error('A transaction went on after one of its statements failed.');
        return result;
      } catch (error) {
        await send({ text: 'ROLLBACK' }).catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}
