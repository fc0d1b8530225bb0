import { type Lesson, lessonFields } from '@pathlamp/domain/lessons';
import { isChoice, type QuestionInput, questionList } from '@pathlamp/domain/questions/question';
import { translate } from '@pathlamp/locales/message';
import { randomUUID } from 'expo-crypto';
import type * as z from 'zod';
import type { Describe } from '@/components/editor/ConflictSheet';
import { formatItems, formatPercent } from '@/lib/format';
import { t } from '@/lib/i18n';
import { lackedBy } from '@/lib/paragraphs';

/** They are all optional, since a draft from an earlier release lacks them. */
export const taskFields = lessonFields.pick({
  questions: true,
  passMark: true,
  mustPlay: true,
  leaderNotes: true,
});
export type TaskValues = Required<z.output<typeof taskFields>>;

export const NO_TASKS: TaskValues = { questions: [], passMark: null, mustPlay: false, leaderNotes: '' };

export const blankOption = () => ({ id: randomUUID(), text: '', right: false });

/** With its ids, and its fields in the schema's order, so that an unchanged question compares as unchanged. */
export function editable(question: QuestionInput | Lesson['questions'][number]) {
  const { id = randomUUID(), prompt } = question;
  if (question.kind === 'open') return { id, kind: question.kind, prompt };
  const options = question.options.map((one) => ({
    id: one.id ?? randomUUID(),
    text: one.text,
    right: one.right === true,
  }));
  return { id, kind: question.kind, prompt, options, explanation: question.explanation ?? '' };
}

export type EditedQuestion = ReturnType<typeof editable>;

/** The question as the other kind, with the options that it had `earlier`, if it had any. */
export function asOtherKind({ id, kind, prompt }: EditedQuestion, earlier: EditedQuestion | undefined) {
  const { options = [blankOption(), blankOption()], explanation } = earlier ?? {};
  return editable(
    kind === 'choice' ? { id, kind: 'open', prompt } : { id, kind: 'choice', prompt, options, explanation },
  );
}

export function savedTasks({ questions, passMark, mustPlay, leaderNotes = '' }: Lesson): TaskValues {
  return { questions: questions.map(editable), passMark, mustPlay, leaderNotes };
}

/** What is wrong with a question, by the path of each field. */
export function problemsOf(question: QuestionInput) {
  const issues = questionList.safeParse([question]).error?.issues ?? [];
  return new Map(issues.map(({ path, message }) => [path.slice(1).join('.'), translate(t, message)]));
}

function inOneLine(question: QuestionInput) {
  if (!isChoice(question)) return question.prompt;
  const options = formatItems(question.options.map(({ text, right }) => (right ? `✓ ${text}` : text)));
  return `${question.prompt} (${options}) ${question.explanation ?? ''}`.trim();
}

export const describeTasks: Describe<Partial<TaskValues>> = (
  { questions = [], passMark, mustPlay, leaderNotes },
  before,
) => {
  const [earlier, now] = [(before.questions ?? []).map(inOneLine), questions.map(inOneLine)];
  const [written, deleted] = [lackedBy(earlier, now), lackedBy(now, earlier)];
  const reworded = written.length + deleted.length > 0;
  return {
    questions: [
      t('questions.title'),
      reworded ? written.join('\n') : t('questions.editor.reordered'),
      deleted,
    ],
    passMark: [
      t('questions.editor.passMark'),
      passMark ? formatPercent(passMark) : t('editor.conflict.removed'),
    ],
    mustPlay: [t('questions.editor.mustPlay'), t(mustPlay ? 'questions.editor.on' : 'questions.editor.off')],
    leaderNotes: [t('questions.editor.leaderNotes'), leaderNotes || t('editor.conflict.removed')],
  };
};
