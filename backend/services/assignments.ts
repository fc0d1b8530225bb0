import type { Assignment, assignmentsApi, CourseAudience } from '@pathlamp/domain/assignments';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../context';
import {
  holdCourses,
  selectCourseAssignment,
  spreadAssignments,
  updateCourseAssignment,
} from '../queries/assignments';
import { selectGroupIds } from '../queries/churches';
import type { CourseStanding } from '../queries/standings';
import { found, invalid, notFound } from '../refusal';
import { arrangingChurch } from './groups';

/** Runs a change that may alter whom the church's courses are for. */
export function reassigning<Result>(
  outer: UserCall,
  churchId: string,
  change: (call: UserCall, courseIds: Set<string>) => Promise<Result>,
) {
  return arrangingChurch(outer, churchId, async (call) => {
    const result = await change(call, await holdCourses(call.db, churchId));
    await spreadAssignments(call.db, churchId, call.now);
    return result;
  });
}

/** Checks a leader's choice, and drops the parts that its audience has no use for. */
export async function settleAssignment<Audience extends CourseAudience>(
  { db }: UserCall,
  churchId: string,
  { audience, groupIds = [], dueOn = null }: Partial<Assignment<Audience>> & { audience: Audience },
): Promise<Assignment<Audience>> {
  if (audience !== 'groups') return { audience, groupIds: [], dueOn: audience === 'optional' ? null : dueOn };
  if (groupIds.length === 0) throw invalid('Choose at least one group.');
  const known = new Set((await selectGroupIds(db, churchId)).map(({ id }) => id));
  if (!groupIds.every((id) => known.has(id))) throw notFound('Group');
  return { audience, groupIds: [...new Set(groupIds)], dueOn };
}

export async function getAssignment({ db }: UserCall, { courseId }: { courseId: string }) {
  return found(await selectCourseAssignment(db, courseId), 'Course');
}

export function saveAssignment(
  outer: UserCall,
  input: ParsedInputOf<typeof assignmentsApi.save>,
  { churchId }: CourseStanding,
) {
  if (!churchId) throw invalid('Only a church’s courses can be assigned.');
  return reassigning(outer, churchId, async (call) => {
    await updateCourseAssignment(call.db, input.courseId, await settleAssignment(call, churchId, input));
    return getAssignment(call, input);
  });
}
