import { randomUUID } from 'node:crypto';
import { usersApi, withChurchPoints } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { coursesApi } from '@pathlamp/domain/courses';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { homeApi, resumePointOf } from '@pathlamp/domain/home';
import { lessonsApi } from '@pathlamp/domain/lessons';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { planAmong } from '@pathlamp/domain/pace/plan';
import { NO_PROGRESS, progressApi } from '@pathlamp/domain/progress';
import { pointsBetween, withWrites } from '@pathlamp/domain/progress/completion';
import { NO_WORK, questionsApi } from '@pathlamp/domain/questions';
import { reportsApi } from '@pathlamp/domain/reports';
import { translate } from '@pathlamp/locales/message';
import { t } from '@/lib/i18n';
import { Refused, Unreachable } from '../../mobile/services/api/errors';
import { aCourse, anEnrollment, aUser } from './records';

const bare = ({ lessons, enrollment, resume, plan, canEdit, ...course }) => course;
const progressOf = (lesson) => Object.fromEntries(Object.keys(NO_PROGRESS).map((key) => [key, lesson[key]]));
const contentOf = ({ plannedOn, ...lesson }) =>
  Object.fromEntries(Object.entries(lesson).filter(([key]) => !(key in NO_PROGRESS)));
const copy = (value) => value && JSON.parse(JSON.stringify(value));

/** The API in memory, for one learner, on the shared schemas and rules. `on` teaches it more routes. */
export function createFakeApi() {
  const state = { user: aUser(), memberships: [], courses: new Map(), certificates: [] };
  const switches = { delayMs: 0, failing: false, refusals: new Map() };
  const handlers = new Map();
  const calls = [];
  const on = (endpoint, handler) => handlers.set(endpoint, handler);
  const courses = () => [...state.courses.values()];

  function courseWhere(matches, thing = 'course') {
    const course = courses().find(matches);
    if (!course) throw new Refused(404, 'not_found', t(`notFound.${thing}`));
    return course;
  }
  const courseWith = (lessonId) =>
    courseWhere(({ lessons }) => lessons.some(({ id }) => id === lessonId), 'lesson');
  const lessonOf = (lessonId) => courseWith(lessonId).lessons.find(({ id }) => id === lessonId);

  function openCourseWith(lessonId) {
    const course = courseWith(lessonId);
    if (course.enrollment || course.canEdit) return course;
    throw new Refused(403, 'forbidden', t('permissions.errors.enrollFirst'));
  }

  function certify({ id, title, churchName, enrollment }) {
    state.certificates.push({
      id: randomUUID(),
      enrollmentId: enrollment.id,
      userId: state.user.id,
      courseId: id,
      courseTitle: title,
      holderName: state.user.displayName,
      churchLogo: null,
      churchName,
      issuedAt: enrollment.completedAt,
      issuedOn: enrollment.completedAt.slice(0, 10),
      newLessons: 0,
      correctedOn: null,
      courseClosed: false,
      serial: '7K2M-9QXR-4TB8-HD3W',
    });
  }

  on(usersApi.me, () => ({ user: state.user, memberships: state.memberships, mayCreateChurch: true }));
  on(usersApi.update, (change) => Object.assign(state.user, change));
  on(coursesApi.get, ({ courseId }) => {
    const course = courseWhere(({ id }) => id === courseId);
    return {
      ...course,
      lessons: course.lessons.map(
        ({ bodyHtml, textLength, handouts, questions, bible, passages, passageLinks, ...outline }) => outline,
      ),
    };
  });
  on(lessonsApi.get, ({ lessonId }) => openCourseWith(lessonId) && contentOf(lessonOf(lessonId)));
  on(questionsApi.work, () => NO_WORK);
  on(groupWeekApi.mine, () => ({ items: [], nextCursor: null }));
  on(certificatesApi.list, () => ({ items: state.certificates, nextCursor: null }));
  on(reportsApi.withoutRows, () => ({ items: [], nextCursor: null }));
  on(marketplaceApi.search, () => ({
    items: courses()
      .filter(({ visibility }) => visibility === 'public')
      .map(bare),
    nextCursor: null,
  }));
  on(enrollmentsApi.enroll, ({ courseId }) => {
    const course = courseWhere(({ id }) => id === courseId);
    if (!course.enrollment) course.learnerCount++;
    return (course.enrollment ??= { ...anEnrollment(courseId), churchId: course.churchId });
  });
  on(homeApi.get, () => ({
    continueLearning: courses()
      .filter(({ enrollment }) => enrollment?.status === 'active')
      .map((course) => ({
        ...course.enrollment,
        course: bare(course),
        resume: resumePointOf(course.lessons),
        plan: planAmong(course.plan, course.lessons),
        dueOn: null,
      })),
    assigned: courses()
      .filter(
        ({ enrollment, visibility, churchId }) =>
          !enrollment && visibility !== 'draft' && state.memberships.some((own) => own.churchId === churchId),
      )
      .map((course) => ({ ...bare(course), dueOn: null, plan: course.plan })),
    optional: [],
    pathways: [],
    notice: null,
    points: state.user.totalPoints,
    certificateCount: state.certificates.length,
  }));
  on(progressApi.save, (write) => {
    const before = openCourseWith(write.lessonId);
    const after = withWrites(before, [write]);
    const pointsAwarded = pointsBetween(before.enrollment, after.enrollment);
    state.courses.set(after.id, after);
    state.user.totalPoints += pointsAwarded;
    state.memberships = withChurchPoints(state, before.enrollment, after.enrollment).memberships;
    if (after.enrollment.status !== before.enrollment.status) certify(after);
    return { enrollment: after.enrollment, pointsAwarded, progress: progressOf(lessonOf(write.lessonId)) };
  });

  return {
    state,
    calls,
    on,
    lessonOf,
    addCourse({ enrolled = false, ...fields } = {}) {
      const course = aCourse(fields);
      if (enrolled) course.enrollment = anEnrollment(course.id);
      state.courses.set(course.id, course);
      return course;
    },
    delay: (ms) => (switches.delayMs = ms),
    fail: (failing = true) => (switches.failing = failing),
    /** Refuses the endpoint's next call. */
    refuse: (endpoint, status, message, code = 'refused') =>
      switches.refusals.set(endpoint, new Refused(status, code, message)),

    async call(endpoint, input, options) {
      if (switches.delayMs) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.failing) throw new Unreachable();
      calls.push({ endpoint, input, ...options });
      const refusal = switches.refusals.get(endpoint);
      if (switches.refusals.delete(endpoint)) throw refusal;
      const parsed = endpoint.input.safeParse(input);
      if (!parsed.success) throw new Refused(400, 'invalid', translate(t, parsed.error.issues[0].message));
      if (!handlers.has(endpoint))
        throw new Refused(404, 'not_found', `No fake for ${endpoint.method} ${endpoint.path}`);
      return copy(await handlers.get(endpoint)(parsed.data));
    },
  };
}
