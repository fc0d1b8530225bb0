import { leads, type Role } from '@pathlamp/domain/churches';
import type { Access } from '@pathlamp/domain/endpoint';
import { message, type Message, type Thing } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  type ChurchAccess,
  type CourseAccess,
  isChurchGroup,
  ownsMedia,
  selectChurchAccess,
  selectCourseAccess,
  selectLedGroup,
  selectLessonAccess,
  selectMediaAccess,
  selectMeetingOwner,
  selectOwnChurchOf,
} from '../../queries/permissions/access';
import { forbidden, found, invalid, notFound, Refusal } from '../../refusal';

export function mayEdit(course: CourseAccess) {
  return course.churchId ? leads(course.role) : course.isAuthor;
}

/** An enrollment outlasts any change of visibility, but not leaving the church of a course that isn't public. */
function isLearner(course: CourseAccess) {
  return course.enrolled && !course.shutOut;
}

function mayRead(course: CourseAccess) {
  return isLearner(course) || mayEdit(course);
}

function mayView(course: CourseAccess) {
  return (
    course.visibility === 'public' ||
    (course.visibility === 'church' && course.role !== null) ||
    mayRead(course)
  );
}

const ENROLL_FIRST = message('permissions.errors.enrollFirst');
const EDITORS_ONLY = message('permissions.errors.editorsOnly');
const LEADERS_ONLY = message('permissions.errors.leadersOnly');
const ADMINS_ONLY = message('permissions.errors.adminsOnly');

/** Someone who may not even see a course is told that it doesn't exist, unless they were taking it. */
function admit(course: CourseAccess | undefined, thing: Thing, allows: typeof mayView, refusal: Message) {
  if (course?.enrolled && course.shutOut)
    throw new Refusal(404, 'not_found', message('permissions.errors.leftChurch'));
  if (!course || !mayView(course)) throw notFound(thing);
  if (!allows(course)) throw forbidden(refusal);
  return course;
}

function onCourse(allows: typeof mayView, refusal = EDITORS_ONLY) {
  return async ({ db, userId }: UserCall, { courseId }: { courseId: string }) =>
    admit(await selectCourseAccess(db, userId, courseId), 'course', allows, refusal);
}

function onLesson(allows: typeof mayView, refusal = EDITORS_ONLY) {
  return async ({ db, userId }: UserCall, { lessonId }: { lessonId: string }) =>
    admit(await selectLessonAccess(db, userId, lessonId), 'lesson', allows, refusal);
}

/** Without a `churchId`, the one church where the caller qualifies is meant. */
function inChurch(allows: (standing: ChurchAccess) => boolean, refusal = LEADERS_ONLY) {
  return async ({ db, userId, churches }: UserCall, { churchId }: { churchId?: string }) => {
    const all = churches ?? (await selectChurchAccess(db, userId));
    const standings = churchId ? all.filter((standing) => standing.churchId === churchId) : all;
    if (standings.length === 0) throw notFound('church');
    const [standing, another] = standings.filter(allows);
    if (!standing) throw forbidden(refusal);
    if (another) throw invalid(message('permissions.errors.whichChurch'));
    return standing;
  };
}

const churchMember = inChurch(() => true);
const churchLeader = inChurch(({ role }) => leads(role));
const churchAdmin = inChurch(({ role }) => role === 'admin', ADMINS_ONLY);
const anyLeader = inChurch(({ role, ledGroupIds }) => leads(role) || ledGroupIds.length > 0);

/** The people whom a caller may track: the whole church when `groupIds` is null, else those groups' members. */
export interface Oversight {
  churchId: string;
  role: Role;
  groupIds: string[] | null;
  viewerId: string;
}

async function overseer(call: UserCall, input: { churchId?: string; groupId?: string }): Promise<Oversight> {
  const { churchId, role, ledGroupIds } = await anyLeader(call, input);
  const caller = { churchId, role, viewerId: call.userId };
  if (!input.groupId) return { ...caller, groupIds: leads(role) ? null : ledGroupIds };
  const allowed = leads(role)
    ? await isChurchGroup(call.db, churchId, input.groupId)
    : ledGroupIds.includes(input.groupId);
  if (!allowed) throw notFound('group');
  return { ...caller, groupIds: [input.groupId] };
}

async function groupManager(call: UserCall, { groupId }: { groupId: string }) {
  return churchLeader(call, found(await selectOwnChurchOf(call.db, call.userId, 'groups', groupId), 'group'));
}

async function churchOfPathway({ db, userId }: UserCall, { pathwayId }: { pathwayId: string }) {
  return found(await selectOwnChurchOf(db, userId, 'pathways', pathwayId), 'pathway');
}

async function lessonOverseer(call: UserCall, input: { lessonId: string }) {
  const { churchId, courseId, role } = await onLesson(mayView)(call, input);
  if (!churchId || !role) throw forbidden(message('attendance.errors.otherChurch'));
  return { ...(await overseer(call, { churchId })), courseId };
}

async function groupOverseer({ db, userId }: UserCall, { groupId }: { groupId: string }) {
  return {
    ...found(await selectLedGroup(db, userId, groupId), 'group'),
    groupIds: [groupId],
    viewerId: userId,
  };
}

async function attendanceMarker(
  call: UserCall,
  { lessonId, groupId }: { lessonId?: string | null; groupId?: string | null },
): Promise<Oversight & { courseId: string | null }> {
  const group = groupId ? await groupOverseer(call, { groupId }) : undefined;
  const lesson = lessonId ? await lessonOverseer(call, { lessonId }) : undefined;
  const oversight = group ?? lesson;
  if (!oversight) throw invalid(message('attendance.errors.lessonOrGroup'));
  if (lesson && lesson.churchId !== oversight.churchId)
    throw forbidden(message('attendance.errors.otherChurch'));
  return { ...oversight, courseId: lesson?.courseId ?? null };
}

async function meetingOverseer(call: UserCall, { meetingId }: { meetingId: string }) {
  const { churchId, groupId } = found(await selectMeetingOwner(call.db, call.userId, meetingId), 'meeting');
  const oversight = await overseer(call, { churchId });
  if (groupId && oversight.groupIds?.includes(groupId) === false) throw notFound('meeting');
  return { ...oversight, groupId };
}

/** A course's editors, with null for `groupIds`, and those who lead a group of its church. */
async function courseOverseer(call: UserCall, input: { courseId: string; groupId?: string | null }) {
  const course = await onCourse(mayView)(call, input);
  if (mayEdit(course) && !input.groupId) return { groupIds: null };
  if (!course.churchId || !course.role) throw forbidden(EDITORS_ONLY);
  const { groupIds } = await overseer(call, {
    churchId: course.churchId,
    groupId: input.groupId ?? undefined,
  });
  return { groupIds };
}

/** What a device held when its owner left the church, or lost the marking that enrolled them, is still theirs to keep. */
function answerWriter(call: UserCall, write: { lessonId: string; seen?: unknown }) {
  return selectLessonAccess(call.db, call.userId, write.lessonId).then((course) =>
    write.seen && course && (course.enrolled || mayView(course))
      ? course
      : admit(course, 'lesson', isLearner, ENROLL_FIRST),
  );
}

async function mediaViewer({ db, userId }: UserCall, { key }: { key: string }) {
  const uses = await selectMediaAccess(db, userId, key);
  const admitted = uses.some((course) => (course.asCover ? mayView(course) : mayRead(course)));
  if (!admitted && !(await ownsMedia(db, userId, key))) throw notFound('file');
}

/**
 * An editor may attach their own uploads, and the files of the same church's courses or, outside a church, of their
 * own. A church's file in any other course would stay theirs after they had left.
 */
export async function mayAttach({ db, userId }: UserCall, key: string, churchId: string | null) {
  if (await ownsMedia(db, userId, key)) return true;
  const uses = await selectMediaAccess(db, userId, key);
  return uses.some((course) => course.churchId === churchId && mayEdit(course));
}

const open = () => Promise.resolve();

const RULES = {
  anyone: open,
  signedIn: open,
  churchMember,
  overseer,
  churchLeader,
  churchAdmin,
  selfOrChurchAdmin: (call: UserCall, input: { churchId: string; userId: string }) =>
    (input.userId === call.userId ? churchMember : churchAdmin)(call, input),
  boardViewer: async (call: UserCall, input: { scope: string; churchId?: string }) =>
    input.scope === 'church' ? churchMember(call, input) : undefined,
  groupManager,
  groupOverseer,
  noticeWriter: async (call: UserCall, input: { churchId: string; groupId?: string }) => {
    await (input.groupId ? overseer : churchLeader)(call, input);
  },
  attendanceMarker,
  meetingOverseer,
  pathwayOverseer: async (call: UserCall, input: { pathwayId: string; groupId?: string }) =>
    overseer(call, { ...input, ...(await churchOfPathway(call, input)) }),
  pathwayEditor: async (call: UserCall, input: { pathwayId: string }) =>
    churchLeader(call, await churchOfPathway(call, input)),
  courseCreator: async (call: UserCall, { churchId }: { churchId?: string | null }) => {
    if (churchId) await churchLeader(call, { churchId });
  },
  courseViewer: onCourse(mayView),
  courseLearner: onCourse(isLearner, ENROLL_FIRST),
  courseEditor: onCourse(mayEdit),
  courseOverseer,
  lessonReader: onLesson(mayRead, ENROLL_FIRST),
  lessonLearner: onLesson(isLearner, ENROLL_FIRST),
  lessonEditor: onLesson(mayEdit),
  lessonOverseer,
  answerWriter,
  mediaViewer,
} satisfies Record<Access, (call: UserCall, input: never) => Promise<unknown>>;

/** The rules for reading that always ask how the caller stands in their churches. */
export const BY_CHURCH = new Set<Access>([
  'churchMember',
  'overseer',
  'churchLeader',
  'churchAdmin',
  'pathwayOverseer',
]);

/** What a rule learned while admitting the caller, handed on so that no service looks it up again. */
export type GrantOf<Who extends Access> = Awaited<ReturnType<(typeof RULES)[Who]>>;

export function authorize(call: UserCall, access: Access, input: unknown): Promise<unknown> {
  return RULES[access](call, input as never);
}
