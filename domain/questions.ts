import { message } from '@pathlamp/locales/message';
import type { Answer } from './answers';
import type { Ask } from './asks';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, listOf, version } from './fields';
import { churchScope } from './groups';
import { progressApi } from './progress';
import type { MarkedQuestion, Score } from './questions/marking';
import { type ChoiceQuestion, MAX_OPTIONS, MAX_QUESTIONS } from './questions/question';
import * as z from './zod';

export interface Attempt extends Score {
  passMark: number;
  madeAt: string;
  /** Empty for a test that was taken on paper. */
  questions: MarkedQuestion[];
}

export interface TestStanding {
  passed: boolean;
  failures: number;
  /** When the next try is allowed, while that is still to come. */
  retryAt: string | null;
  /** The pass or, failing that, the last attempt. */
  latest: Attempt | null;
}

/** By question, the options ticked and the revision of the question that they were ticked on. */
export type Ticks = Record<string, { revision: number; optionIds: string[] }>;

/** The step after the last question, where a test is handed in and its result is shown. */
export const LAST_STEP = 'end';

/** All that one person has done in one lesson, besides reading it. */
export interface LessonWork {
  /** Where they stopped: a question's id, `LAST_STEP`, or null before the questions. */
  step: string | null;
  ticks: Ticks;
  answers: Answer[];
  test: TestStanding;
  asks: Ask[];
  /** Whether a leader marked them present for it, which counts as playing its recording. */
  attended: boolean;
}

export const NO_WORK: LessonWork = {
  step: null,
  ticks: {},
  answers: [],
  test: { passed: false, failures: 0, retryAt: null, latest: null },
  asks: [],
  attended: false,
};

/** Ticks don't carry over to a question that has been reworded. */
export function tickedIn(ticks: Ticks, question: ChoiceQuestion) {
  const ticked = ticks[question.id];
  return ticked?.revision === question.revision ? ticked.optionIds : [];
}

export interface TestSummary {
  lessonId: string;
  lessonTitle: string;
  courseId: string;
  courseTitle: string;
  total: number;
  passMark: number;
}

/** A member's pass of one test or, failing that, their last attempt. */
export interface TestResult extends TestSummary, Score {
  failures: number;
  madeAt: string;
  onPaper: boolean;
  /** The prompts of the questions that it missed. */
  missed: string[];
}

export interface QuestionInsight {
  id: string;
  kind: 'open' | 'choice';
  prompt: string;
  /** How many shared an answer, or made a choice. */
  responses: number;
  /** How people chose at their first try. Empty while the caller may not know the key. */
  options: { id: string; text: string; right: boolean; chosen: number }[];
}

export interface LessonInsight {
  questions: QuestionInsight[];
  test: { passed: number; notYet: number } | null;
}

const choice = z.object({ questionId: id, optionIds: listOf(id, MAX_OPTIONS) });

const worksheetWrite = progressApi.save.input
  .pick({ lessonId: true, occurredAt: true, sentAt: true })
  .extend({
    step: z.union([id, z.literal(LAST_STEP)]),
    /** Oldest first. For each question, its first choice and its latest. */
    choices: listOf(choice.extend({ revision: version }), 2 * MAX_QUESTIONS),
  });
export type WorksheetWrite = z.output<typeof worksheetWrite>;

export function ticksOf(choices: WorksheetWrite['choices']): Ticks {
  return Object.fromEntries(choices.map(({ questionId, ...ticked }) => [questionId, ticked]));
}

export const questionsApi = {
  work: endpoint({
    method: 'GET',
    path: '/lessons/:lessonId/work',
    access: 'lessonLearner',
    input: z.object({ lessonId: id }),
    reply: replies<LessonWork>(),
  }),
  /** Keeps the learner's place among the questions, and what they have ticked so far. */
  saveWorksheet: endpoint({
    method: 'PUT',
    path: '/lessons/:lessonId/worksheet',
    access: 'lessonLearner',
    input: worksheetWrite,
    reply: replies(),
    repeatable: true,
  }),
  attempt: endpoint({
    method: 'POST',
    path: '/attempts',
    access: 'lessonLearner',
    input: z.object({
      lessonId: id,
      /** The lesson's version, as the learner saw it. */
      version: version.optional(),
      choices: listOf(choice, MAX_QUESTIONS).refine(
        (choices) => new Set(choices.map(({ questionId }) => questionId)).size === choices.length,
        message('questions.errors.answeredTwice'),
      ),
    }),
    reply: replies<Score & { missed: string[]; test: TestStanding }>(),
    status: 201,
  }),
  enterPaperResult: endpoint({
    method: 'POST',
    path: '/attempts/paper',
    access: 'lessonOverseer',
    input: progressApi.save.input.pick({ lessonId: true, utcOffsetMin: true }).extend({
      memberId: id,
      right: z.int().min(0).max(MAX_QUESTIONS),
      /** The test as the leader saw it. */
      total: z.int32().optional(),
      passMark: z.int32().optional(),
    }),
    reply: replies<Score & { completed: boolean }>(),
    status: 201,
  }),
  /** Those of the church's published courses. */
  tests: endpoint({
    method: 'GET',
    path: '/churches/:churchId/tests',
    access: 'overseer',
    input: churchScope.extend({ cursor }),
    reply: replies<Page<TestSummary>>(),
  }),
  memberResults: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId/tests',
    access: 'overseer',
    input: churchScope.extend({ userId: id, cursor }),
    reply: replies<Page<TestResult>>(),
  }),
  insight: endpoint({
    method: 'GET',
    path: '/churches/:churchId/lessons/:lessonId/insight',
    access: 'overseer',
    input: churchScope.extend({ lessonId: id }),
    reply: replies<LessonInsight>(),
  }),
};
