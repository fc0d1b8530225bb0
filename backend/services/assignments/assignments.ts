import type { Assignment, assignmentsApi, CourseAudience } from '@pathlamp/domain/assignments';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  holdCourses,
  lockAssignments,
  selectPathwayCourseIds,
  selectCourseAssignment,
  selectCoursesWithAudience,
  spreadAssignments,
  updateCourseAssignment,
} from '../../queries/assignments/assignments';
import { selectGroupIds } from '../../queries/churches/churches';
import type { CourseAccess } from '../../queries/permissions/access';
import { found, invalid, notFound } from '../../refusal';
import { refuseUnseenChange } from '../common/unseenChange';

/** The courses whose audience a change may alter: those named, and those that are on the pathway beforehand. */
interface Concerned {
  churchId: string;
  courseIds?: (string | null | undefined)[];
  pathwayId?: string;
}

/** Runs a change that may alter whom the church's courses are for. People can join and leave meanwhile. */
export function withAssignmentsRefreshed<Result>(
  outer: UserCall,
  { churchId, courseIds = [], pathwayId }: Concerned,
  change: (call: UserCall, churchCourseIds: Set<string>) => Promise<Result>,
) {
  return outer.db.transaction(async (db) => {
    await lockAssignments(db, churchId);
    const onPathway = pathwayId ? await selectPathwayCourseIds(db, pathwayId) : [];
    const result = await change({ ...outer, db }, await holdCourses(db, churchId));
    await spreadAssignments(db, churchId, [...onPathway, ...courseIds.flatMap((id) => id ?? [])], outer.now);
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
  return withAssignmentsRefreshed(outer, { churchId, courseIds: [input.courseId] }, async (call) => {
    const wanted = await settleAssignment(call, churchId, input);
    refuseUnseenChange({ replaces: input.replaces, present: await getAssignment(call, input), wanted });
    await updateCourseAssignment(call.db, input.courseId, wanted);
    return getAssignment(call, input);
  });
}

export function listCoursesWithAudience({ db }: UserCall, { churchId }: { churchId: string }) {
  return selectCoursesWithAudience(db, churchId);
}
