import { message } from '@pathlamp/locales/message';
import { endpoint, replies } from './endpoint';
import { id, listOf } from './fields';
import { type Group, MAX_GROUPS } from './groups';
import * as z from './zod';

export const AUDIENCES = ['everyone', 'groups', 'optional'] as const;
/** Until a leader chooses, a course follows its pathways or, with none, is for everyone. */
const COURSE_AUDIENCES = ['pathways', ...AUDIENCES] as const;
export type CourseAudience = (typeof COURSE_AUDIENCES)[number];

export interface Assignment<Audience = (typeof AUDIENCES)[number]> {
  audience: Audience;
  groupIds: string[];
  /** A calendar day, as YYYY-MM-DD. */
  dueOn: string | null;
}

export interface CourseAssignment extends Assignment<CourseAudience> {
  pathways: { title: string; dueOn: string | null }[];
}

/** A choice that has waited in a draft, less the groups that were deleted meanwhile. */
export function amongGroups<Audience>(assignment: Assignment<Audience>, groups: Group[] | undefined) {
  const exists = (groupId: string) => groups?.some((group) => group.id === groupId) ?? true;
  return { ...assignment, groupIds: assignment.groupIds.filter(exists) };
}

const AUDIENCE_HINT = message('assignments.errors.audience');
const DUE_HINT = message('assignments.errors.dueOn');

export const assignmentFields = z.object({
  audience: z.enum(AUDIENCES, AUDIENCE_HINT),
  groupIds: listOf(id, MAX_GROUPS).optional(),
  dueOn: z.iso.date(DUE_HINT).startsWith('20', DUE_HINT).nullish(),
});

const courseFields = assignmentFields.extend({ audience: z.enum(COURSE_AUDIENCES, AUDIENCE_HINT) });

export const assignmentsApi = {
  /** The church's courses that have an audience of their own, which no pathway changes. */
  chosen: endpoint({
    method: 'GET',
    path: '/churches/:churchId/assignments',
    access: 'churchLeader',
    input: z.object({ churchId: id }),
    reply: replies<{ courseIds: string[] }>(),
  }),
  get: endpoint({
    method: 'GET',
    path: '/courses/:courseId/assignment',
    access: 'courseEditor',
    input: z.object({ courseId: id }),
    reply: replies<CourseAssignment>(),
  }),
  save: endpoint({
    method: 'PUT',
    path: '/courses/:courseId/assignment',
    access: 'courseEditor',
    input: courseFields.extend({ courseId: id, replaces: courseFields.optional() }),
    reply: replies<CourseAssignment>(),
    repeatable: true,
  }),
};
