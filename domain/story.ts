import { endpoint, type Page, replies } from './endpoint';
import { cursor, id } from './fields';
import type { FollowUp } from './followUps';
import type { MyPathway } from './pathways';
import * as z from './zod';

type Happening =
  | { kind: 'joined' }
  | { kind: 'joinedGroup' | 'started' | 'finished'; title: string }
  /** Its title is the lesson's, if it had one. */
  | { kind: 'attended'; title: string | null; groupName: string | null; heldOn: string }
  | { kind: 'asked'; title: string; text: string }
  | { kind: 'step'; title: string; markedBy: string | null }
  | { kind: 'followedUp'; followUp: FollowUp };

export type StoryEvent = Happening & { id: string; at: string };

/** Where a member belongs in their church. */
export interface MemberPlaces {
  /** Those of their groups that the caller oversees. */
  groups: { id: string; name: string; leads: boolean }[];
  pathways: MyPathway[];
  /** The courses that were assigned to this one person. */
  assignedCourseIds: string[];
}

const oneMember = z.object({ churchId: id, userId: id });

export const storyApi = {
  /** Newest first. */
  timeline: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId/timeline',
    access: 'overseer',
    input: oneMember.extend({ cursor }),
    reply: replies<Page<StoryEvent>>(),
  }),
  places: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId/places',
    access: 'overseer',
    input: oneMember,
    reply: replies<MemberPlaces>(),
  }),
  assign: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/members/:userId/assignments/:courseId',
    access: 'overseer',
    input: oneMember.extend({ courseId: id, assigned: z.boolean() }),
    reply: replies(),
    repeatable: true,
  }),
};
