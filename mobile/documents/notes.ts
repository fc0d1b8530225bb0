import type { Answer } from '@pathlamp/domain/answers';
import { css, html } from '@pathlamp/domain/html';
import { dotted, formatDay, isoDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { flowHeader, flowingFile, flowStyles } from './flowing';
import type { Stationery } from './paper';

const styles = css`
  .flow h2.eyebrow {
    margin-top: 22pt;
  }
  h3 {
    margin: 10pt 0 3pt;
    font-size: 11pt;
  }
  p {
    margin: 0 0 3pt;
  }
`;

function entry(answer: Answer, index: number, all: Answer[]) {
  const opensLesson = all[index - 1]?.lessonId !== answer.lessonId;
  return html`${opensLesson && html`<h2 dir="auto" class="eyebrow">${answer.lessonTitle}</h2>`}
    <h3 dir="auto" class="typed">${answer.prompt || t('answers.myNote')}</h3>
    <p dir="auto" class="typed">${answer.text}</p>
    <p class="soft">${formatDay(answer.updatedAt)}</p>`;
}

/** A person's notes and answers, with each course starting a page. */
export function notesFile(answers: Answer[], writer: string | null, { paper }: Stationery) {
  const titles = [...new Map(answers.map(({ courseId, courseTitle }) => [courseId, courseTitle]))];
  const sections = titles.map(
    ([id, title]) =>
      html`<section class="flow">
        ${flowHeader(dotted(t('answers.notes.title'), writer), title)}
        ${answers.filter(({ courseId }) => courseId === id).map(entry)}
      </section>`,
  );
  const name = [t('answers.notes.title'), titles.length === 1 ? titles[0]?.[1] : null, isoDay(new Date())];
  return flowingFile(name, { size: paper, styles: [flowStyles, styles], sections });
}
