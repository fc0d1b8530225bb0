import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { cleanLine } from '@pathlamp/domain/fields';
import type { Database } from '../../platform/database';
import { deleteBible, selectBibles, type StoredBible } from '../../queries/bibles/bibles';
import { readBible, usfmFilesIn } from './bibleFiles';
import { addBible } from './bibles';

const USAGE = `Usage: npm run bibles -- COMMAND

  add FILE --name NAME --language en [--notice TEXT]   Adds a Bible from a zip of USFM
  list                                                 Shows the Bibles that are there
  remove NAME                                          Removes one`;

const MAX_NAME = 80;
const MAX_NOTICE = 500;

type Command = (db: Database) => Promise<string[]>;

const counted = (count: number, thing: string) =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;

function describe({ name, language, books, verseCount, notice }: StoredBible) {
  const size = `${counted(books.length, 'book')}, ${counted(verseCount, 'verse')}`;
  return `${name} (${language}): ${size}${notice ? `\n  ${notice}` : ''}`;
}

/** Takes “spa” and “es-MX” as “es”. */
function languageOf(code: string) {
  const [, language] = /^([a-z]{2,3})(?:[-_]\w+)*$/i.exec(code) ?? [];
  if (!language) throw new Error(`--language takes a code such as en, es or swh, not “${code}”.`);
  return new Intl.Locale(language).language;
}

async function add(
  file: string,
  given: { name: string; language: string; notice?: string },
): Promise<Command> {
  const [name, notice] = [cleanLine(given.name), cleanLine(given.notice ?? '')];
  if (!name || name.length > MAX_NAME) throw new Error(`--name takes 1 to ${MAX_NAME} characters.`);
  if (notice.length > MAX_NOTICE) throw new Error(`--notice takes up to ${MAX_NOTICE} characters.`);
  const details = { name, language: languageOf(given.language), notice: notice || undefined };
  const { books, leftOut } = readBible(usfmFilesIn(await readFile(file)));
  return async (db) => {
    const bible = await addBible(db, details, books, new Date());
    if (!bible)
      throw new Error(`There is already a Bible named “${name}”. Remove it, or choose another name.`);
    const note = leftOut.length > 0 ? [`Left out, as no reference can name them: ${leftOut.join(', ')}`] : [];
    return [`Added ${describe(bible)}`, ...note];
  };
}

const list: Command = async (db) => {
  const bibles = await selectBibles(db);
  return bibles.length > 0 ? bibles.map(describe) : ['There is no Bible yet.'];
};

function remove(name: string): Command {
  return async (db) => {
    if (await deleteBible(db, cleanLine(name))) return [`Removed ${name}`];
    throw new Error([`No Bible is named “${name}”.`, ...(await list(db))].join('\n'));
  };
}

function readWords(args: string[]) {
  const text = { type: 'string' } as const;
  try {
    return parseArgs({ args, allowPositionals: true, options: { name: text, language: text, notice: text } });
  } catch (cause) {
    throw new Error(USAGE, { cause });
  }
}

/** Reads the command and all of its file, so that a fault in either is found before the database is touched. */
export async function readCommand(args: string[], folder: string) {
  const { positionals, values } = readWords(args);
  const [verb, subject, ...extra] = positionals;
  const { name, language, notice } = values;
  if (verb === 'list' && !subject) return list;
  if (verb === 'remove' && subject) return remove([subject, ...extra].join(' '));
  if (verb === 'add' && subject && name && language && extra.length === 0)
    return add(path.resolve(folder, subject), { name, language, notice });
  throw new Error(USAGE);
}
