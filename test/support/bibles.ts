import { strToU8, zipSync } from 'fflate';
import { pino } from 'pino';
import { createDatabase, openPool } from '../../backend/platform/database';
import { readBible } from '../../backend/services/bibles/bibleFiles';
import { addBible } from '../../backend/services/bibles/bibles';
import { addSampleBible } from '../../dev/bible';

export const JUAN = String.raw`\id JHN
\h Juan
\c 3
\p
\v 16 Porque de tal manera amó Dios al mundo.
\v 17-18 No envió Dios á su Hijo para condenar.
\v 20 Aborrece la luz.`;

async function withDatabase(world, work) {
  const pool = openPool(world.environment.DATABASE_URL, 1, pino({ level: 'silent' }));
  return work(createDatabase(pool)).finally(() => pool.end());
}

export const usfmFiles = (...books) => books.map((text, index) => ({ name: `${index + 1}.usfm`, text }));

export const zipOf = (files) =>
  zipSync(
    Object.fromEntries(
      files.map(({ name, text }) => [name, typeof text === 'string' ? strToU8(text) : text]),
    ),
  );

export const addWholeBible = (world) => withDatabase(world, addSampleBible);

/** A few verses in Spanish, unless told otherwise. */
export function addSmallBible(world, { files = usfmFiles(JUAN), ...details } = {}) {
  const bible = { name: 'Reina-Valera 1909', language: 'es', ...details };
  return withDatabase(world, (db) => addBible(db, bible, readBible(files).books, new Date()));
}

/** For browser tests, whose server is shared with others that expect no Bible. */
export function withBibles(test) {
  test.beforeAll(({ world }) => addWholeBible(world).then(() => addSmallBible(world)));
  test.afterAll(({ world }) => world.sql('DELETE FROM bibles'));
}
