import type { Course } from '@pathlamp/domain/courses';
import { css, html } from '@pathlamp/domain/html';
import type { Lesson, LessonWithPassages } from '@pathlamp/domain/lessons';
import { PICTURE_OPENING } from '@pathlamp/domain/lessons/pictures';
import { neededToPass } from '@pathlamp/domain/questions/marking';
import { isChoice, type Question } from '@pathlamp/domain/questions/question';
import { PALETTES } from '@/constants/theme';
import { dotted, formatList } from '@/lib/format';
import { t } from '@/lib/i18n';
import { withMarkers } from '@/lib/proseMarkup';
import { flowHeader, flowingFile, flowStyles } from './flowing';
import type { Stationery } from './paper';
import { withScripture } from './readings';

const WRITING_LINES = 5;

const { field, line, 'gold-wash': goldWash, 'gold-ink': goldInk } = PALETTES.light;

/** A lesson with its pictures as data addresses, by key. */
export type PrintedLesson = LessonWithPassages & { pictures: Record<string, string> };

const styles = css`
  .flow.prose img {
    display: block;
    width: auto;
    max-width: 100%;
    height: auto;
    max-height: 400pt;
    margin: 0 auto 10pt;
    break-inside: avoid;
  }
  .flow.prose ol > li {
    margin-inline-start: 2.6em;
  }
  .flow.prose table {
    margin-bottom: 10pt;
    width: 100%;
    table-layout: fixed;
  }
  .flow.prose :is(td, th) {
    min-width: 0;
    overflow-wrap: anywhere;
  }
  .flow tr,
  .question {
    break-inside: avoid;
  }
  .flow .aside {
    padding: 8pt 12pt;
    border-radius: 8pt;
    background: ${goldWash};
  }
  .flow h2.eyebrow {
    margin: 22pt 0 8pt;
  }
  .question {
    position: relative;
    padding-block: 4pt 12pt;
    padding-inline-start: 24pt;
  }
  .flow .question p {
    margin: 0 0 4pt;
  }
  .flow .number {
    position: absolute;
    inset-inline-start: 0;
    color: ${goldInk};
  }
  .writing {
    height: 24pt;
    border-bottom: 0.5pt solid ${field};
  }
  .flow .option {
    position: relative;
    padding-inline-start: 20pt;
  }
  .box {
    position: absolute;
    top: 2.5pt;
    inset-inline-start: 0;
    width: 11pt;
    height: 11pt;
    border: 0.75pt solid ${field};
    border-radius: 50%;
  }
  .box.several {
    border-radius: 2pt;
  }
  .flow.cover header {
    padding-top: 40pt;
  }
  .flow.cover h1 {
    font-size: 32pt;
  }
  .flow .entry {
    position: relative;
    margin: 0;
    padding-block: 5pt;
    padding-inline-start: 30pt;
    border-bottom: 0.5pt solid ${line};
  }
`;

/** `prose` is how a lesson's text looks on screen. */
export const bookletStyles = (prose: string) => [{ markup: prose }, flowStyles, styles];

/** Never with its key, whoever prints it. */
function questionOnPaper(question: Question, index: number) {
  const several = isChoice(question) && question.several;
  const room = isChoice(question)
    ? question.options.map(
        ({ text }) => html`<p class="option"><span class="box ${several && 'several'}"></span>${text}</p>`,
      )
    : Array.from({ length: WRITING_LINES }, () => html`<div class="writing"></div>`);
  return html`<div class="question" dir="auto">
    <strong class="number">${index + 1}</strong>
    <p><strong class="typed">${question.prompt}</strong></p>
    ${several && html`<p class="soft">${t('questions.chooseSeveral')}</p>`} ${room}
  </div>`;
}

function questionsOnPaper({ questions, passMark }: Lesson) {
  if (questions.length === 0) return undefined;
  const total = questions.filter(isChoice).length;
  const title = passMark
    ? t('booklets.test', { total, needed: neededToPass(passMark, total) })
    : t('questions.title');
  return html`<h2 class="eyebrow">${title}</h2>
    ${questions.map(questionOnPaper)}`;
}

export function lessonOnPaper(courseTitle: string, lesson: PrintedLesson) {
  const { position, title, mediaKey, mediaType, handouts, pictures } = lesson;
  const body = withMarkers(withScripture(lesson)).replace(
    PICTURE_OPENING,
    (_opening, key: string) => `<img src="${pictures[key] ?? ''}"`,
  );
  const picture = mediaKey && pictures[mediaKey];
  const inApp = [
    mediaType !== 'none' && !picture && t(`booklets.inApp.${mediaType}`),
    handouts.length > 0 && t('booklets.handouts', { names: formatList(handouts.map(({ name }) => name)) }),
  ].filter(Boolean);
  return html`<section class="flow prose">
    ${flowHeader(dotted(courseTitle, t('booklets.lesson', { position })), title)}
    ${picture && html`<img src="${picture}" alt="" />`}
    ${inApp.length > 0 && html`<p class="aside soft">${inApp.join(' ')}</p>`} ${{ markup: body }}
    ${questionsOnPaper(lesson)}
  </section>`;
}

function cover({ title, churchName, description, copiedFrom }: Course, lessons: Lesson[]) {
  const credit =
    copiedFrom &&
    t(copiedFrom.author ? 'courses.credit' : 'courses.creditIndependent', {
      title: copiedFrom.title,
      author: copiedFrom.author ?? '',
    });
  return html`<section class="flow prose cover">
    ${flowHeader(churchName ?? t('common.appName'), title)}
    <p dir="auto" class="typed">${description}</p>
    ${credit && html`<p class="soft">${credit}</p>`}
    <h2 class="eyebrow">${t('booklets.name')}</h2>
    <div class="writing"></div>
    <h2 class="eyebrow">${t('courses.lessons')}</h2>
    ${lessons.map((lesson) => html`<p class="entry"><strong class="number">${lesson.position}</strong>${lesson.title}</p>`)}
  </section>`;
}

/** One lesson, or several under a cover. */
export function bookletFile(course: Course, lessons: PrintedLesson[], prose: string, { paper }: Stationery) {
  const [first, last] = [lessons[0], lessons.at(-1)];
  const pages = lessons.map((lesson) => lessonOnPaper(course.title, lesson));
  const parts = { size: paper, styles: bookletStyles(prose) };
  if (!first || !last || first === last)
    return flowingFile([course.title, first?.title], { ...parts, sections: pages });
  const range = t('booklets.range', { first: first?.position, last: last?.position });
  return flowingFile([course.title, lessons.length < course.lessonCount ? range : t('booklets.booklet')], {
    ...parts,
    sections: [cover(course, lessons), ...pages],
  });
}
