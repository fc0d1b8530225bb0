export interface BibleCredit {
  id: string;
  name: string;
  language: string;
  /** What its publisher asks to have shown with each passage. */
  notice: string | null;
}

/** Where something begins in a verse's text. `line` and `indent` are poetry, and `stanza` is a gap in it. */
export interface Break {
  at: number;
  kind: 'paragraph' | 'line' | 'indent' | 'stanza' | 'title' | 'heading';
  /** The words of a Psalm's title or a heading, which are no part of the verse. */
  text?: string;
}

export interface Verse {
  chapter: number;
  verse: number;
  /** Where the Bible joins several verses into one. */
  lastVerse?: number;
  text: string;
  breaks?: Break[];
}

/** A run of verses in one book. */
export interface Passage {
  osis: string;
  /** As a person writes it, in the Bible's language. */
  label: string;
  verses: Verse[];
  /** The parts of it that the Bible lacks, as labels. */
  missing: string[];
  /** The OSIS of what was left off to keep the reply small. */
  rest: string | null;
  /** The OSIS of its whole chapters, unless it is whole already. */
  chapters: string | null;
}

/** A stretch of text that names passages. */
export interface PassageLink {
  from: number;
  to: number;
  osis: string[];
}

export interface PassageLinks {
  /** By position in `bodyHtml`. */
  body: PassageLink[];
  /** In a reading plan, the paragraphs of `bodyHtml` in whose place passages are shown in full. */
  readings: PassageLink[];
  /** Each prompt, option and explanation that has links. */
  questions: { text: string; links: PassageLink[] }[];
}

/** What comes with a lesson, in its reader's Bible. */
export interface Scripture {
  bible: BibleCredit | null;
  passages: Passage[];
  passageLinks: PassageLinks;
}

export const NO_SCRIPTURE: Scripture = {
  bible: null,
  passages: [],
  passageLinks: { body: [], readings: [], questions: [] },
};
