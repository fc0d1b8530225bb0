import { message } from '@pathlamp/locales/message';
import { groupLeaderIds } from './asks';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, line, paragraphs, version } from './fields';
import { churchScope, type Person } from './groups';
import { prompt } from './questions/question';
import * as z from './zod';

export const MAX_ANSWER_LENGTH = 20_000;

interface Written {
  id: string;
  courseId: string;
  courseTitle: string;
  lessonId: string;
  lessonTitle: string;
  /** Null for the person's note on the lesson. */
  questionId: string | null;
  /** The question as it read when the text was last changed. Empty for a note. */
  prompt: string;
  text: string;
  updatedAt: string;
}

/** A written answer or a note, as its writer sees it. */
export interface Answer extends Written {
  shared: boolean;
  /** The group leaders whom it was shared with, besides the church's leaders. */
  groupLeaderIds: string[];
  version: number;
}

export type SharedAnswer = Written & Person;

export const answerText = paragraphs('answer', { max: MAX_ANSWER_LENGTH });

const answerWrite = z
  .object({
    lessonId: id,
    questionId: id.nullable(),
    /** May be left out by a write that only changes the sharing. */
    text: answerText.optional(),
    shared: z.boolean().optional(),
    groupLeaderIds,
    /** The version that the text was begun from, or 0. If another device has written since, both texts are kept. */
    baseVersion: z.int32().min(0).optional(),
    /** Names one sitting at a text box, so that its own earlier writes aren't taken for another device's. */
    editId: id.optional(),
    /** Counts the sitting's writes, so that a late one can't undo a newer one. */
    editNumber: z.int32().min(1).optional(),
    /** The wording on the writer's screen, which lets an answer arrive after its question has changed or gone. */
    seen: z.object({ lessonTitle: line('title', { max: 100 }), prompt: prompt.optional() }).optional(),
  })
  .refine(({ text, shared }) => text !== undefined || shared !== undefined, message('fields.answer.required'))
  .refine(
    ({ questionId, shared }) => questionId !== null || !shared,
    message('answers.errors.noteIsPrivate'),
  );
export type AnswerWrite = z.output<typeof answerWrite>;

export const answersApi = {
  save: endpoint({
    method: 'PUT',
    path: '/answers',
    access: 'answerWriter',
    input: answerWrite,
    reply: replies<Answer>(),
    repeatable: true,
  }),
  /** By course, the latest first, and then in the course's order. */
  mine: endpoint({
    method: 'GET',
    path: '/me/answers',
    access: 'signedIn',
    input: z.object({
      lessonId: id.optional(),
      courseId: id.optional(),
      query: line('search', { max: 100 }).optional(),
      cursor,
    }),
    reply: replies<Page<Answer & { lessonOpens: boolean }>>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me/answers/:answerId',
    access: 'signedIn',
    input: z.object({ answerId: id, version: z.coerce.number().pipe(version).optional() }),
    reply: replies(),
    repeatable: true,
  }),
  ofMember: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId/answers',
    access: 'overseer',
    input: churchScope.extend({ userId: id, cursor }),
    reply: replies<Page<SharedAnswer>>(),
  }),
  ofLesson: endpoint({
    method: 'GET',
    path: '/churches/:churchId/lessons/:lessonId/answers',
    access: 'overseer',
    input: churchScope.extend({ lessonId: id, questionId: id.optional(), cursor }),
    reply: replies<Page<SharedAnswer>>(),
  }),
};
