import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, listOf, paragraphs } from './fields';
import { churchScope, type Person } from './groups';
import * as z from './zod';

const MAX_ASK_LENGTH = 1000;
const MAX_REPLY_LENGTH = 2000;
export const MAX_WAITING_ASKS = 5;
export const MAX_ASKS_A_LESSON = 10;

/** A learner's question for their leaders, with its one reply. */
export interface Ask {
  id: string;
  courseId: string;
  courseTitle: string;
  lessonId: string;
  /** Null if the lesson had been deleted by the time that the question arrived. */
  lessonTitle: string | null;
  text: string;
  askedAt: string;
  /** Whether the learner kept it from their group's leaders. */
  groupLeftOut: boolean;
  /** When a leader replied, or marked it as dealt with. */
  closedAt: string | null;
  /** That leader's name, until they delete their account. */
  closedBy: string | null;
  reply: string | null;
}

/** Who would read what a member shares or asks now. */
export interface MyLeaders {
  /** The first of the church's admins and leaders. */
  churchLeaders: string[];
  churchLeaderCount: number;
  groupLeaders: (Person & { leadsChurch: boolean })[];
}

/** Of the leaders of the writer's groups, only these may read it. Without it, all of them may. */
export const groupLeaderIds = listOf(id, 200).optional();

export const askFields = z.object({ text: paragraphs('question', { min: 1, max: MAX_ASK_LENGTH }) });
export const replyFields = z.object({ reply: paragraphs('reply', { min: 1, max: MAX_REPLY_LENGTH }) });

export const asksApi = {
  myLeaders: endpoint({
    method: 'GET',
    path: '/churches/:churchId/my-leaders',
    access: 'churchMember',
    input: z.object({ churchId: id }),
    reply: replies<MyLeaders>(),
  }),
  /** The sender makes up the id, so that sending it again asks nothing twice. */
  send: endpoint({
    method: 'PUT',
    path: '/asks/:askId',
    access: 'lessonLearner',
    input: askFields.extend({ askId: id, lessonId: id, groupLeaderIds }),
    reply: replies<Ask>(),
    repeatable: true,
  }),
  /** Those that wait come first, and then the newest. */
  ofMember: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId/asks',
    access: 'overseer',
    input: churchScope.extend({ userId: id, cursor }),
    reply: replies<Page<Ask>>(),
  }),
  /** With a null reply, it is marked as dealt with. */
  close: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/asks/:askId/reply',
    access: 'overseer',
    input: z.object({ churchId: id, askId: id, reply: replyFields.shape.reply.nullable() }),
    reply: replies<Ask>(),
    repeatable: true,
  }),
};
