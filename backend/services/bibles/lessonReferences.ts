import type { PassageLink } from '@pathlamp/domain/bibles/passage';
import { Parser } from 'htmlparser2';
import type { FoundReferences } from '../../queries/bibles/lessonReferences';
import type { Span } from '../../queries/bibles/verses';
import type { ReferenceLanguage } from './books';
import { findReferences, type Reference, textAround } from './references';
import { osisOf } from './spans';

/** Any further ones stay plain text. */
const MAX_REFERENCES = 1000;

export interface LessonWording {
  bodyHtml: string;
  /** The wording of its questions. */
  texts: string[];
  language: string;
  isReadingPlan: boolean;
}

/** How a plan names a reading in its stored text. `ONLY_READINGS` must match it. */
export const READING_SENTENCE: Record<ReferenceLanguage, (label: string) => string> = {
  en: (label) => `Read ${label}.`,
  es: (label) => `Lee ${label}.`,
};
const ONLY_READINGS = /^\s*(?:read|lee|lea|leer)?(?:[\s\p{P}]|and|y)*$/iu;

/** A reference may run through these, as in “<strong>John</strong> 3:16”. */
const STYLES = new Set(['strong', 'em', 's', 'u']);

interface Line {
  text: string;
  /** Each piece of the text: where it starts there, and where it lies in the HTML. */
  pieces: { at: number; from: number; to: number }[];
  /** Where the HTML has the outermost paragraph or heading that holds this line and nothing else. */
  block?: { from: number; to: number };
}

/** The runs of text in a lesson's HTML, without those that the author has linked. */
function linesOf(html: string) {
  const lines: Line[] = [];
  const open: string[] = [];
  let line: Line = { text: '', pieces: [] };
  let blockFrom: number | undefined;

  function endLine(block?: Line['block']) {
    if (line.text) lines.push({ ...line, block });
    line = { text: '', pieces: [] };
    blockFrom = undefined;
  }

  const parser: Parser = new Parser({
    onopentag(tag) {
      if (STYLES.has(tag)) return;
      endLine();
      if (open.push(tag) === 1) blockFrom = parser.startIndex;
    },
    onclosetag(tag) {
      if (STYLES.has(tag)) return;
      open.pop();
      endLine(blockFrom === undefined ? undefined : { from: blockFrom, to: parser.endIndex + 1 });
    },
    ontext(text) {
      if (open.includes('a')) return;
      line.pieces.push({ at: line.text.length, from: parser.startIndex, to: parser.endIndex + 1 });
      line.text += text;
    },
  });
  parser.end(html);
  return lines;
}

/** Where a reference lies in the HTML: in several stretches if tags run through it. */
function stretchesOf({ text, pieces }: Line, reference: Reference) {
  const stretches: { from: number; to: number }[] = [];
  for (const [index, piece] of pieces.entries()) {
    const end = pieces[index + 1]?.at ?? text.length;
    if (end <= reference.from || piece.at >= reference.to) continue;
    const from = piece.from + Math.max(0, reference.from - piece.at);
    const to = piece.to - Math.max(0, end - reference.to);
    const last = stretches.at(-1);
    if (last?.to === from) last.to = to;
    else stretches.push({ from, to });
  }
  return stretches;
}

export function findLessonReferences({ bodyHtml, texts, language, isReadingPlan }: LessonWording) {
  const found: FoundReferences = { body: [], readings: [], questions: [], spans: {} };
  let room = MAX_REFERENCES;

  function referencesIn(text: string) {
    return room > 0 ? findReferences(text, language).filter(({ spans }) => (room -= spans.length) >= 0) : [];
  }

  function keep(spans: Span[]) {
    for (const span of spans) found.spans[osisOf(span)] = span;
    return [...new Set(spans.map(osisOf))];
  }

  for (const line of linesOf(bodyHtml)) {
    const references = referencesIn(line.text);
    if (references.length === 0) continue;
    if (isReadingPlan && line.block && ONLY_READINGS.test(textAround(line.text, references))) {
      found.readings.push({ ...line.block, osis: keep(references.flatMap(({ spans }) => spans)) });
      continue;
    }
    for (const reference of references) {
      const osis = keep(reference.spans);
      found.body.push(...stretchesOf(line, reference).map((stretch) => ({ ...stretch, osis })));
    }
  }
  for (const text of texts) {
    // No reference runs from one line into the next.
    const links = referencesIn(text.replaceAll('\n', '¶')).map(({ from, to, spans }): PassageLink => ({
      from,
      to,
      osis: keep(spans),
    }));
    if (links.length > 0) found.questions.push({ text, links });
  }
  return found;
}
