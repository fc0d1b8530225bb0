import type { Verse } from '@pathlamp/domain/bibles/passage';
import { MEGABYTE } from '@pathlamp/domain/media';
import { bookCodeOf, readUsfm, UsfmError } from '../../formats/usfm';
import { unpackWithin } from '../../formats/zip';
import { BOOKS } from './books';
import { hasOneChapter } from './spans';

/** A Bible with a tag on every word is about a third of this. */
const MAX_UNPACKED_MB = 300;

/** Catholic and Orthodox Bibles may have these books only in their longer, Greek form. */
const GREEK_FORMS: Record<string, string> = { EST: 'ESG', DAN: 'DAG' };

export interface BibleBook {
  osis: string;
  /** What the Bible itself calls it. */
  name: string | undefined;
  verses: Verse[];
}

interface UsfmFile {
  name: string;
  text: string;
}

/** A Mac adds a hidden twin of each file to a zip. */
const isUsfm = (name: string) => /(^|\/)[^./][^/]*\.(usfm|sfm|ptx)$/i.test(name);

function unzipped(zip: Uint8Array) {
  try {
    return unpackWithin(zip, MAX_UNPACKED_MB * MEGABYTE, isUsfm);
  } catch (cause) {
    throw new Error('This isn’t a zip file, or it was cut short. Download the Bible’s USFM zip again.', {
      cause,
    });
  }
}

export function usfmFilesIn(zip: Uint8Array): UsfmFile[] {
  const files = unzipped(zip);
  if (!files)
    throw new Error(`This zip unpacks to over ${MAX_UNPACKED_MB} MB, which is too much for a Bible.`);
  return [...files].map(([name, bytes]) => ({ name, text: new TextDecoder().decode(bytes) }));
}

function byBookCode(files: UsfmFile[]) {
  const byCode = new Map<string, UsfmFile>();
  for (const file of files) {
    const code = bookCodeOf(file.text);
    if (!code)
      throw new Error(`${file.name}, line 1: A book must be UTF-8, and start with \\id and its code.`);
    const twin = byCode.get(code);
    if (twin) throw new Error(`${file.name}, line 1: ${code} is also in ${twin.name}.`);
    byCode.set(code, file);
  }
  return byCode;
}

function readBook({ osis, usfm, names }: (typeof BOOKS)[number], file: UsfmFile): BibleBook {
  try {
    const { name, verses } = readUsfm(file.text);
    // The Letter of Jeremiah is often numbered as Baruch's sixth chapter.
    const renumber = hasOneChapter(osis) && verses[0]?.chapter === verses.at(-1)?.chapter;
    return { osis, name, verses: renumber ? verses.map((verse) => ({ ...verse, chapter: 1 })) : verses };
  } catch (cause) {
    if (!(cause instanceof UsfmError)) throw cause;
    throw new Error(`${names.en} (${usfm}), line ${cause.line} of ${file.name}: ${cause.message}`, { cause });
  }
}

/** Reads a Bible's books, and names the files that hold none, such as a preface or a glossary. */
export function readBible(files: UsfmFile[]) {
  const byCode = byBookCode(files);
  const unused = new Set(files);
  const books = BOOKS.flatMap((known) => {
    const file = byCode.get(known.usfm) ?? byCode.get(GREEK_FORMS[known.usfm] ?? '');
    const book = file && readBook(known, file);
    if (!file || !book?.verses.length) return [];
    unused.delete(file);
    return book;
  });
  if (books.length === 0)
    throw new Error(
      'This zip holds no book of the Bible as a .usfm or .sfm file. Download the USFM edition.',
    );
  return { books, leftOut: [...unused].map(({ name }) => name) };
}
