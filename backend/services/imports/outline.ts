import { courseFields } from '@pathlamp/domain/courses';
import { cleanLine, shortened } from '@pathlamp/domain/fields';
import { type ImportPreview, type Split, SPLITS } from '@pathlamp/domain/imports';
import { lessonFields, MAX_LESSONS, MAX_TITLE_LENGTH, TITLE_STEM_LENGTH } from '@pathlamp/domain/lessons';
import { rankHeadings } from '@pathlamp/domain/lessons/richText';
import type { Language } from '@pathlamp/locales/languages';
import { message, type Translate } from '@pathlamp/locales/message';
import { decodeHTML } from 'entities';
import { invalid } from '../../refusal';
import { translatorFor } from '../../wording';
import { cleanLessonHtml } from '../lessons/lessonHtml';
import { bodiesOf } from './longTexts';
import { type ReadDocument, readDocument } from './readDocument';

/** 0 for a title. What is no heading ranks below all that are. */
const levelOf = (block = '') => Number(/^<h(\d)>/.exec(block)?.[1] ?? Infinity);

const wordsOf = (heading: string) =>
  cleanLine(
    decodeHTML(heading.replace(/<br>/g, ' ').replace(/<sup>\[\d+\]<\/sup>|<s>.*?<\/s>|<[^>]*>/g, '')),
  );

/** A title is plain, so a heading with a link, a footnote or a struck word stays in the text as well. */
const isPlain = (heading: string) => !/<(a |sup>|s>)/.test(heading);

/** An opening heading that outranks all the others is the document's own title. */
function takeTitle([first = '', ...rest]: string[]) {
  const title =
    rest.every((block) => levelOf(block) > levelOf(first)) && levelOf(first) < Infinity
      ? courseFields.shape.title.safeParse(wordsOf(first)).data
      : undefined;
  return { title, blocks: title && isPlain(first) && rest.length > 0 ? rest : [first, ...rest] };
}

/** A heading with nothing under it but a lower one, as “Part 1” over “Week 1”, shares that one's lesson. */
function sectionsOf(blocks: string[], lowestLevel: number) {
  const sections: { headings: string[]; text: string[] }[] = [];
  for (const block of blocks) {
    const last = sections.at(-1);
    const splits = levelOf(block) <= lowestLevel;
    const opens = splits && !(last?.text.length === 0 && levelOf(last.headings.at(-1)) < levelOf(block));
    if (!last || opens) sections.push({ headings: [], text: [] });
    sections.at(-1)?.[splits ? 'headings' : 'text'].push(block);
  }
  return sections;
}

const noteMarksIn = (html: string): string[] =>
  (html.match(/<sup>.*?<\/sup>/g) ?? []).join('').match(/(?<=\[)\d+(?=\])/g) ?? [];

function lessonsOf(document: ReadDocument, splitAt: Split, t: Translate) {
  const { title: documentTitle, blocks } = takeTitle(document.blocks);

  function notesIn(html: string) {
    const noteAt = (mark: string) => document.notes[Number(mark) - 1] ?? [];
    const marks = new Set(noteMarksIn(html));
    // A note may refer to a further one.
    for (const mark of marks) for (const inner of noteMarksIn(noteAt(mark).join(''))) marks.add(inner);
    return [...marks].flatMap(noteAt);
  }

  const sections = sectionsOf(blocks, SPLITS.indexOf(splitAt) - 1);
  return sections.flatMap(({ headings, text }) => {
    const whole = lessonFields.shape.title.safeParse(headings.map(wordsOf).join(' · ')).data;
    const title =
      whole ??
      (shortened(wordsOf(headings.at(-1) ?? ''), MAX_TITLE_LENGTH) ||
        (documentTitle ?? t('imports.opening')));
    const bodies = bodiesOf(whole && headings.every(isPlain) ? text : [...headings, ...text], notesIn);
    return bodies.map((html, index) => ({
      title:
        index === 0
          ? title
          : t('imports.part', { title: shortened(title, TITLE_STEM_LENGTH), number: index + 1 }),
      html,
    }));
  });
}

const tooManyLessons = () => invalid(message('imports.errors.tooManyLessons', { max: MAX_LESSONS }));

function previewOf(document: ReadDocument, t: Translate): ImportPreview {
  const { title = null, blocks } = takeTitle(document.blocks);
  const headings = blocks.map((block) => SPLITS[levelOf(block) + 1]);
  const splits = SPLITS.filter((splitAt) => splitAt === 'none' || headings.includes(splitAt))
    .map((splitAt) => ({ splitAt, titles: lessonsOf(document, splitAt, t).map((lesson) => lesson.title) }))
    .filter(({ titles }) => titles.length <= MAX_LESSONS);
  const recurring = splits.find(({ splitAt }) => headings.indexOf(splitAt) < headings.lastIndexOf(splitAt));
  const suggested = (recurring ?? splits[1] ?? splits[0])?.splitAt;
  if (!suggested) throw tooManyLessons();
  const { pictures, picturesLeftOut } = document;
  return { title, pictures: pictures.length, picturesLeftOut, suggested, splits };
}

interface DocumentTask {
  file: string;
  language: Language;
}

export async function previewDocument({ file, language }: DocumentTask) {
  return previewOf(await readDocument(file), translatorFor(language));
}

export async function splitDocument({ file, language, splitAt }: DocumentTask & { splitAt?: Split }) {
  const t = translatorFor(language);
  const document = await readDocument(file);
  const lessons = lessonsOf(document, splitAt ?? previewOf(document, t).suggested, t);
  if (lessons.length > MAX_LESSONS) throw tooManyLessons();
  return {
    title: takeTitle(document.blocks).title,
    pictures: document.pictures,
    lessons: lessons.map(({ title, html }) => ({ title, ...cleanLessonHtml(rankHeadings(html)) })),
  };
}
