import type { Break, Verse } from '@pathlamp/domain/bibles/passage';
import { type MarkerRole, roleOf } from './usfmMarkers';

export class UsfmError extends Error {
  readonly line: number;

  constructor(source: string, at: number, reason: string) {
    super(reason);
    this.line = source.slice(0, at).split(/\r\n?|\n/).length;
  }
}

export const bookCodeOf = (source: string) => /^\s*\\id\s+(\w{3})\b/.exec(source)?.[1]?.toUpperCase();

/** A marker that gives the text its structure, with all the plain words up to the next such marker. */
interface Piece {
  role: Exclude<MarkerRole, 'note' | 'gap' | 'style'>;
  text: string;
  at: number;
}

const MARKER = /\\\+?([a-zA-Z][a-zA-Z0-9]*(?:-[se\d])?)?(\*)?([^\\]*)/g;
const UNSPACED_SCRIPT =
  /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

/** Whether a note was all that stood between two words. */
function wouldJoin(before: string, after: string) {
  return (
    /[\p{L}\p{M},.;:!?”]$/u.test(before.slice(-2)) &&
    /^[\p{L}“¿¡]/u.test(after) &&
    !UNSPACED_SCRIPT.test(after)
  );
}

/** Takes out notes, styles and the attributes of words. */
function piecesOf(source: string) {
  const pieces: Piece[] = [];
  let note: { marker: string; at: number } | undefined;
  let afterNote = false;

  function write(words: string) {
    const piece = pieces.at(-1);
    if (!piece || !words) return;
    piece.text += afterNote && wouldJoin(piece.text, words) ? ` ${words}` : words;
    afterNote = false;
  }

  for (const { 0: whole, 1: marker = '', 2: closes, 3: following = '', index: at } of source.matchAll(
    MARKER,
  )) {
    const role = closes ? 'style' : roleOf(marker);
    if (note) {
      if (role === 'verse' || role === 'chapter') break;
      if (closes ? marker !== note.marker : marker !== 'esbe') continue;
      [note, afterNote] = [undefined, true];
    } else if (role === 'note') {
      note = { marker, at };
      continue;
    } else if (!role) throw new UsfmError(source, at, `\\${marker} isn’t a marker that USFM allows here.`);
    else if (role === 'gap') write(' ');
    else if (role !== 'style') pieces.push({ role, text: '', at });

    // The space after an opening marker is part of it, so “dad\add nos\add*” is one word.
    const words = closes ? following : following.replace(/^(\r\n|\s)/, '');
    const hasAttributes = words.includes('|') && /^\\\+?[\w-]*\*/.test(source.slice(at + whole.length));
    write(hasAttributes ? words.slice(0, words.indexOf('|')) : words);
  }
  if (note) throw new UsfmError(source, note.at, `\\${note.marker} is never closed.`);
  return pieces;
}

function tidy(text: string) {
  return text
    .replaceAll('//', ' ')
    .replace(/[ \t\r\n]+/g, ' ')
    .replace(/ (?=[,.](?: |$))/g, '')
    .replaceAll('~', '\u00A0')
    .trim();
}

/** “4”, “4-6” for joined verses, or “4b” for a part of one. Right-to-left Bibles put a mark before the dash. */
const VERSE_NUMBER = /^(\d{1,3})([a-z])?(?:\p{Cf}?[-–,](\d{1,3})[a-z]?)?\p{Cf}?(?:\s+|$)/u;
const HIGHEST_NUMBER = 500;

/** Collects a book's verses from its pieces. Each method gives the reason if it can't take one. */
function createBook() {
  const byNumber = new Map<string, Verse>();
  let chapter = 0;
  let current: Verse | undefined;
  let waiting: Omit<Break, 'at'>[] = [];

  function place(verse: Verse, breaks: typeof waiting) {
    for (const each of breaks) (verse.breaks ??= []).push({ at: verse.text.length, ...each });
    waiting = waiting.filter((each) => !breaks.includes(each));
  }

  function write(text: string) {
    if (!text) return;
    if (!current) return void waiting.push({ kind: 'title', text });
    if (current.text) current.text += ' ';
    place(current, waiting);
    current.text += text;
  }

  /** A title after a chapter's last verse, as in Habakkuk 3, closes that chapter. */
  function endChapter() {
    if (current?.text)
      place(
        current,
        waiting.filter(({ kind }) => kind === 'title'),
      );
    current = undefined;
  }

  return {
    startChapter(text: string) {
      endChapter();
      chapter = /^\d+$/.test(text) ? Number(text) : 0;
      return chapter < 1 || chapter > HIGHEST_NUMBER
        ? '\\c must be followed by a chapter’s number alone.'
        : undefined;
    },
    startVerse(text: string) {
      if (!chapter) return 'A verse comes before the first chapter.';
      const [number = '', from, part, to = from] = VERSE_NUMBER.exec(text) ?? [];
      const [verse, last] = [Number(from), Number(to)];
      if (!(verse <= last && last <= HIGHEST_NUMBER)) return '\\v must be followed by a verse’s number.';
      const begun = part && byNumber.get(`${chapter}:${verse}`);
      // Some Bibles number a Psalm's title as verse 0.
      current = begun || (verse > 0 ? { chapter, verse, text: '' } : undefined);
      for (let each = verse; current && each <= last; each++) {
        const name = `${chapter}:${each}`;
        if ((byNumber.get(name) ?? current) !== current) return `Verse ${name} is there twice.`;
        byNumber.set(name, current);
        if (each > current.verse) current.lastVerse = each;
      }
      write(text.slice(number.length));
      return undefined;
    },
    startBlock(kind: Break['kind'], text: string) {
      if (!chapter) return;
      if (kind === 'title' || kind === 'heading') return void (text && waiting.push({ kind, text }));
      if (waiting.at(-1)?.kind !== kind) waiting.push({ kind });
      write(text);
    },
    /** A verse that holds only a footnote is one that this Bible lacks. */
    finish() {
      endChapter();
      const verses = [...new Set(byNumber.values())].filter(({ text }) => text);
      return verses.sort((a, b) => a.chapter - b.chapter || a.verse - b.verse);
    },
  };
}

/** Reads one book. It keeps paragraphs, poetry, titles and headings, and throws a `UsfmError` at the first fault. */
export function readUsfm(source: string) {
  const garbled = source.search(/\uFFFD|(?!\s)\p{Cc}/u);
  if (garbled >= 0) throw new UsfmError(source, garbled, 'This isn’t UTF-8 text. Save the file as UTF-8.');

  const book = createBook();
  let name: string | undefined;
  for (const { role, at, ...piece } of piecesOf(source)) {
    const text = tidy(piece.text);
    let fault: string | undefined;
    if (role === 'chapter') fault = book.startChapter(text);
    else if (role === 'verse') fault = book.startVerse(text);
    else if (role === 'name') name = text || name;
    else if (role !== 'aside') book.startBlock(role, text);
    if (fault) throw new UsfmError(source, at, fault);
  }
  return { name, verses: book.finish() };
}
