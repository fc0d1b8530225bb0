import type { Assignment, assignmentsApi, CourseAudience } from '@pathlamp/domain/assignments';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  holdCourses,
  selectCourseAssignment,
  selectCoursesWithAudience,
  spreadAssignments,
  updateCourseAssignment,
} from '../../queries/assignments/assignments';
import { selectGroupIds } from '../../queries/churches/churches';
import type { CourseAccess } from '../../queries/permissions/access';
import { found, invalid, notFound } from '../../refusal';
import { refuseUnseenChange } from '../common/unseenChange';
import { withChurchLock } from '../groups/groups';

/** Runs a change that may alter whom the church's courses are for. */
export function withAssignmentsRefreshed<Result>(
  outer: UserCall,
  churchId: string,
  change: (call: UserCall, courseIds: Set<string>) => Promise<Result>,
) {
  return withChurchLock(outer, churchId, async (call) => {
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
  if (groupIds.length === 0) throw invalid(message('assignments.errors.noGroups'));
  const known = new Set((await selectGroupIds(db, churchId)).map(({ id }) => id));
  if (!groupIds.every((id) => known.has(id))) throw notFound('group');
  return { audience, groupIds: [...new Set(groupIds)], dueOn };
}

export async function getAssignment({ db }: UserCall, { courseId }: { courseId: string }) {
  return found(await selectCourseAssignment(db, courseId), 'course');
}

export function saveAssignment(
  outer: UserCall,
  input: ParsedInputOf<typeof assignmentsApi.save>,
  { churchId }: CourseAccess,
) {
  if (!churchId) throw invalid(message('assignments.errors.noChurch'));
  return withAssignmentsRefreshed(outer, churchId, async (call) => {
    const wanted = await settleAssignment(call, churchId, input);
    refuseUnseenChange({ replaces: input.replaces, present: await getAssignment(call, input), wanted });
    await updateCourseAssignment(call.db, input.courseId, wanted);
    return getAssignment(call, input);
  });
}

export function listCoursesWithAudience({ db }: UserCall, { churchId }: { churchId: string }) {
  return selectCoursesWithAudience(db, churchId);
}
