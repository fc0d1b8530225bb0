import { type Database, LockTimeout } from './database';

export const BRIEF_WAITS = ['lock_timeout=10ms'];

/**
 * Work that finds a lock held for more than a moment is rolled back, and run again on connections that are kept for
 * waiting. However many wait for one slow change, the requests that it doesn't concern find a connection.
 */
export function withWaitingRoom(brief: Database, patient: Database): Database {
  const attempt = <Result>(work: (db: Database) => Promise<Result>) =>
    work(brief).catch((error: Error) =>
      error instanceof LockTimeout ? work(patient) : Promise.reject(error),
    );
  return {
    rows: (sql, values) => attempt((db) => db.rows(sql, values)),
    maybe: (sql, values) => attempt((db) => db.maybe(sql, values)),
    one: (sql, values) => attempt((db) => db.one(sql, values)),
    run: (sql, values) => attempt((db) => db.run(sql, values)),
    transaction: (work) => attempt((db) => db.transaction(work)),
  };
}
