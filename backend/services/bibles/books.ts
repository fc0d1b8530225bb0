import type { Book } from '@pathlamp/domain/readingPlans';

/** The languages in which references are found. These names are what a plan stores, so each must be found again. */
export const REFERENCE_LANGUAGES = ['en', 'es'] as const;
export type ReferenceLanguage = (typeof REFERENCE_LANGUAGES)[number];

export const referenceLanguage = (language: string | undefined) =>
  REFERENCE_LANGUAGES.find((known) => known === language) ?? 'en';

const PARTS: Record<Book['part'], [osis: string, usfm: string, en: string, es: string][]> = {
  old: [
    ['Gen', 'GEN', 'Genesis', 'Génesis'],
    ['Exod', 'EXO', 'Exodus', 'Éxodo'],
    ['Lev', 'LEV', 'Leviticus', 'Levítico'],
    ['Num', 'NUM', 'Numbers', 'Números'],
    ['Deut', 'DEU', 'Deuteronomy', 'Deuteronomio'],
    ['Josh', 'JOS', 'Joshua', 'Josué'],
    ['Judg', 'JDG', 'Judges', 'Jueces'],
    ['Ruth', 'RUT', 'Ruth', 'Rut'],
    ['1Sam', '1SA', '1 Samuel', '1 Samuel'],
    ['2Sam', '2SA', '2 Samuel', '2 Samuel'],
    ['1Kgs', '1KI', '1 Kings', '1 Reyes'],
    ['2Kgs', '2KI', '2 Kings', '2 Reyes'],
    ['1Chr', '1CH', '1 Chronicles', '1 Crónicas'],
    ['2Chr', '2CH', '2 Chronicles', '2 Crónicas'],
    ['Ezra', 'EZR', 'Ezra', 'Esdras'],
    ['Neh', 'NEH', 'Nehemiah', 'Nehemías'],
    ['Esth', 'EST', 'Esther', 'Ester'],
    ['Job', 'JOB', 'Job', 'Job'],
    ['Ps', 'PSA', 'Psalms', 'Salmos'],
    ['Prov', 'PRO', 'Proverbs', 'Proverbios'],
    ['Eccl', 'ECC', 'Ecclesiastes', 'Eclesiastés'],
    ['Song', 'SNG', 'Song of Songs', 'Cantares'],
    ['Isa', 'ISA', 'Isaiah', 'Isaías'],
    ['Jer', 'JER', 'Jeremiah', 'Jeremías'],
    ['Lam', 'LAM', 'Lamentations', 'Lamentaciones'],
    ['Ezek', 'EZK', 'Ezekiel', 'Ezequiel'],
    ['Dan', 'DAN', 'Daniel', 'Daniel'],
    ['Hos', 'HOS', 'Hosea', 'Oseas'],
    ['Joel', 'JOL', 'Joel', 'Joel'],
    ['Amos', 'AMO', 'Amos', 'Amós'],
    ['Obad', 'OBA', 'Obadiah', 'Abdías'],
    ['Jonah', 'JON', 'Jonah', 'Jonás'],
    ['Mic', 'MIC', 'Micah', 'Miqueas'],
    ['Nah', 'NAM', 'Nahum', 'Nahúm'],
    ['Hab', 'HAB', 'Habakkuk', 'Habacuc'],
    ['Zeph', 'ZEP', 'Zephaniah', 'Sofonías'],
    ['Hag', 'HAG', 'Haggai', 'Hageo'],
    ['Zech', 'ZEC', 'Zechariah', 'Zacarías'],
    ['Mal', 'MAL', 'Malachi', 'Malaquías'],
  ],
  new: [
    ['Matt', 'MAT', 'Matthew', 'Mateo'],
    ['Mark', 'MRK', 'Mark', 'Marcos'],
    ['Luke', 'LUK', 'Luke', 'Lucas'],
    ['John', 'JHN', 'John', 'Juan'],
    ['Acts', 'ACT', 'Acts', 'Hechos'],
    ['Rom', 'ROM', 'Romans', 'Romanos'],
    ['1Cor', '1CO', '1 Corinthians', '1 Corintios'],
    ['2Cor', '2CO', '2 Corinthians', '2 Corintios'],
    ['Gal', 'GAL', 'Galatians', 'Gálatas'],
    ['Eph', 'EPH', 'Ephesians', 'Efesios'],
    ['Phil', 'PHP', 'Philippians', 'Filipenses'],
    ['Col', 'COL', 'Colossians', 'Colosenses'],
    ['1Thess', '1TH', '1 Thessalonians', '1 Tesalonicenses'],
    ['2Thess', '2TH', '2 Thessalonians', '2 Tesalonicenses'],
    ['1Tim', '1TI', '1 Timothy', '1 Timoteo'],
    ['2Tim', '2TI', '2 Timothy', '2 Timoteo'],
    ['Titus', 'TIT', 'Titus', 'Tito'],
    ['Phlm', 'PHM', 'Philemon', 'Filemón'],
    ['Heb', 'HEB', 'Hebrews', 'Hebreos'],
    ['Jas', 'JAS', 'James', 'Santiago'],
    ['1Pet', '1PE', '1 Peter', '1 Pedro'],
    ['2Pet', '2PE', '2 Peter', '2 Pedro'],
    ['1John', '1JN', '1 John', '1 Juan'],
    ['2John', '2JN', '2 John', '2 Juan'],
    ['3John', '3JN', '3 John', '3 Juan'],
    ['Jude', 'JUD', 'Jude', 'Judas'],
    ['Rev', 'REV', 'Revelation', 'Apocalipsis'],
  ],
  extra: [
    ['Tob', 'TOB', 'Tobit', 'Tobías'],
    ['Jdt', 'JDT', 'Judith', 'Judit'],
    ['GkEsth', 'ESG', 'Greek Esther', 'Ester griego'],
    ['Wis', 'WIS', 'Wisdom', 'Sabiduría'],
    ['Sir', 'SIR', 'Sirach', 'Eclesiástico'],
    ['Bar', 'BAR', 'Baruch', 'Baruc'],
    ['EpJer', 'LJE', 'Letter of Jeremiah', 'Carta de Jeremías'],
    ['PrAzar', 'S3Y', 'Prayer of Azariah', 'Oración de Azarías'],
    ['Sus', 'SUS', 'Susanna', 'Susana'],
    ['Bel', 'BEL', 'Bel and the Dragon', 'Bel y el Dragón'],
    ['1Macc', '1MA', '1 Maccabees', '1 Macabeos'],
    ['2Macc', '2MA', '2 Maccabees', '2 Macabeos'],
    ['3Macc', '3MA', '3 Maccabees', '3 Macabeos'],
    ['4Macc', '4MA', '4 Maccabees', '4 Macabeos'],
    ['1Esd', '1ES', '1 Esdras', '1 Esdras'],
    ['2Esd', '2ES', '2 Esdras', '2 Esdras'],
    ['PrMan', 'MAN', 'Prayer of Manasseh', 'Oración de Manasés'],
    ['Ps151', 'PS2', 'Psalm 151', 'Salmo 151'],
  ],
};

export const BOOKS = Object.entries(PARTS).flatMap(([part, books]) =>
  books.map(([osis, usfm, en, es]) => ({ osis, usfm, part: part as Book['part'], names: { en, es } })),
);

const NAMES = new Map(BOOKS.map(({ osis, names }) => [osis, names]));
const ONE_PSALM = { en: 'Psalm', es: 'Salmo' };

/** Whose names to call the books by: a Bible's, or just a language's. */
export interface Naming {
  language: string;
  bookNames?: Record<string, string>;
}

export function bookName(book: string, { language, bookNames }: Naming, { oneChapter = false } = {}) {
  const names = book === 'Ps' && oneChapter ? ONE_PSALM : NAMES.get(book);
  return bookNames?.[book] ?? names?.[referenceLanguage(language)] ?? book;
}
