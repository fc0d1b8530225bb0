import type { Course, CourseDetail, CourseLesson } from './courses';
import { endpoint, replies } from './endpoint';
import type { Enrollment } from './enrollments';
import { id } from './fields';
import type { ChurchNotice } from './notices';
import type { Plan } from './pace';
import { planAmong } from './pace/plan';
import { type MyPathway, withCourseDone } from './pathways';
import { nextLesson, pointsBetween } from './progress/completion';
import * as z from './zod';

export interface ResumePoint {
  lessonId: string;
  title: string;
  position: number;
  positionSec: number;
  durationSec: number | null;
}

export interface OpenCourse extends Enrollment {
  course: Course;
  resume: ResumePoint | null;
  plan: Plan | null;
  dueOn: string | null;
}

export interface Home {
  continueLearning: OpenCourse[];
  assigned: (Course & { dueOn: string | null; plan: Plan | null })[];
  /** The church's optional courses that they haven't started. */
  optional: Course[];
  pathways: MyPathway[];
  notice: ChurchNotice | null;
  certificateCount: number;
  points: number;
}

export const homeApi = {
  get: endpoint({
    method: 'GET',
    path: '/home',
    access: 'signedIn',
    input: z.object({ churchId: id.optional() }),
    reply: replies<Home>(),
  }),
};

export function resumePointOf(lessons: CourseLesson[]): ResumePoint | null {
  const lesson = nextLesson(lessons);
  if (!lesson) return null;
  const { id: lessonId, title, position, positionSec, durationSec } = lesson;
  return { lessonId, title, position, positionSec, durationSec };
}

/** Home as it stands once a course has been started. */
export function withStarted(home: Home, { enrollment, lessons, ...course }: CourseDetail): Home {
  const listed = home.continueLearning.some((open) => open.courseId === course.id);
  if (listed || enrollment?.status !== 'active') return home;
  const dueOn = home.assigned.find(({ id }) => id === course.id)?.dueOn ?? null;
  return {
    ...home,
    continueLearning: [
      { ...enrollment, course, resume: resumePointOf(lessons), plan: course.plan, dueOn },
      ...home.continueLearning,
    ],
    assigned: home.assigned.filter(({ id }) => id !== course.id),
    optional: home.optional.filter(({ id }) => id !== course.id),
  };
}

/** Home as it stands with a newer state of one of its open courses, which moves to the top. */
export function withCourse(home: Home, { id: courseId, enrollment, lessons, plan }: CourseDetail): Home {
  const shown = home.continueLearning.find((open) => open.courseId === courseId);
  if (!shown || !enrollment || enrollment.completedLessons < shown.completedLessons) return home;
  const others = home.continueLearning.filter((open) => open !== shown);
  const finished = enrollment.status === 'completed';
  return {
    ...home,
    continueLearning: finished
      ? others
      : [
          { ...shown, ...enrollment, resume: resumePointOf(lessons), plan: planAmong(plan, lessons) },
          ...others,
        ],
    pathways: finished ? home.pathways.map((pathway) => withCourseDone(pathway, courseId)) : home.pathways,
    points: home.points + pointsBetween(shown, enrollment),
    certificateCount: home.certificateCount + Number(finished),
  };
}
