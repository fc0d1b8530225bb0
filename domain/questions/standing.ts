import { type LessonWork, tickedIn } from '../questions';
import type { MarkedQuestion } from './marking';
import { type ChoiceQuestion, isChoice, type Question } from './question';

type Work = Pick<LessonWork, 'ticks' | 'test'>;

/** Once a test is passed, its questions are shown as they read in that attempt, with their key. */
export function questionsToShow(questions: Question[], { test }: Work): Question[] {
  const passed = test.passed ? (test.latest?.questions ?? []) : [];
  if (passed.length === 0) return questions;
  const kept = questions.flatMap((question): Question[] =>
    isChoice(question) ? passed.filter(({ id }) => id === question.id) : [question],
  );
  return [...kept, ...passed.filter(({ id }) => !kept.some((question) => question.id === id))];
}

/** How the last attempt marked a question, unless its wording or the learner's ticks have changed since. */
export function markStanding(question: ChoiceQuestion, { ticks, test }: Work): MarkedQuestion | undefined {
  const marked = test.latest?.questions.find(
    ({ id, revision }) => id === question.id && revision === question.revision,
  );
  if (!marked || test.passed) return marked;
  const ticked = tickedIn(ticks, question);
  const same =
    ticked.length === marked.chosenIds.length && ticked.every((id) => marked.chosenIds.includes(id));
  return same ? marked : undefined;
}

/** What keeps a test from being handed in: a question with no answer, or just the answers that failed last time. */
export function leftToDo(
  { questions, passMark }: { questions: Question[]; passMark: number | null },
  work: Work,
) {
  const asked = questions.filter(isChoice);
  const unanswered = asked.filter((question) => tickedIn(work.ticks, question).length === 0);
  const marks = asked.map((question) => markStanding(question, work));
  const { latest } = work.test;
  const unchanged = latest?.passMark === passMark && latest.total === asked.length && marks.every(Boolean);
  return { unanswered, toRethink: unchanged ? marks.find((mark) => mark?.missed) : undefined };
}
