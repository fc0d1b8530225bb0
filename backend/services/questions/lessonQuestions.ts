import { randomUUID } from 'node:crypto';
import type { Lesson } from '@pathlamp/domain/lessons';
import { isPlayable } from '@pathlamp/domain/media';
import {
  isChoice,
  type QuestionInput,
  reviseQuestions,
  withoutKey,
} from '@pathlamp/domain/questions/question';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { CourseAccess } from '../../queries/permissions/access';
import { hasPassed } from '../../queries/questions/attempts';
import { invalid } from '../../refusal';
import { mayEdit } from '../permissions/permissions';

type Tasks = Pick<Lesson, 'questions' | 'passMark' | 'mustPlay' | 'leaderNotes'>;

export type TasksChange = Partial<Omit<Tasks, 'questions'> & { questions: QuestionInput[] }>;

export const NO_TASKS: Tasks = { questions: [], passMark: null, mustPlay: false, leaderNotes: '' };

/** What a lesson asks of its learners after a change. A rule goes with the last thing that it could apply to. */
export function changeTasks(lesson: Tasks & Pick<Lesson, 'mediaType'>, change: TasksChange): Tasks {
  const { passMark = lesson.passMark, mustPlay = lesson.mustPlay, leaderNotes = lesson.leaderNotes } = change;
  const questions = change.questions
    ? reviseQuestions(lesson.questions, change.questions, randomUUID)
    : lesson.questions;
  const markable = questions.some(isChoice);
  if (change.passMark && !markable) throw invalid(message('questions.errors.nothingToMark'));
  return {
    questions,
    passMark: markable ? passMark : null,
    mustPlay: mustPlay && isPlayable(lesson.mediaType),
    leaderNotes,
  };
}

/** For someone who can't edit the lesson. */
export async function mayKnowKey({ db, userId }: UserCall, lessonId: string, passMark: number | null) {
  return passMark === null || hasPassed(db, userId, lessonId);
}

/** Takes out of a lesson what the caller may not know: the notes for leaders, and the key of a test. */
export async function asReadBy<Whole extends Tasks & { id: string }>(
  call: UserCall,
  course: CourseAccess,
  whole: Whole,
): Promise<Whole> {
  if (mayEdit(course)) return whole;
  const questions = (await mayKnowKey(call, whole.id, whole.passMark))
    ? whole.questions
    : whole.questions.map((question) => (isChoice(question) ? withoutKey(question) : question));
  return { ...whole, questions, leaderNotes: undefined };
}
