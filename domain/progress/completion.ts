import type { CourseDetail, CourseLesson } from '../courses';
import type { Enrollment } from '../enrollments';
import { forFile, mergeProgress, type ProgressWrite } from '../progress';

export const LESSON_POINTS = 10;
export const COURSE_POINTS = 50;

/** Rounds half up in whole numbers and stops at 99 while a lesson remains. SQL's `percent_of` is its twin. */
export function percentOf(completed: number, total: number) {
  if (total === 0) return 0;
  if (completed >= total) return 100;
  return Math.min(99, Math.floor((completed * 200 + total) / (total * 2)));
}

export function nextLesson(lessons: CourseLesson[]) {
  return lessons.find((lesson) => !lesson.completed);
}

export function resumeOf(lessons: CourseLesson[], enrollment: Enrollment | null): CourseDetail['resume'] {
  const next = enrollment && nextLesson(lessons);
  return next ? { lessonId: next.id, positionSec: next.positionSec } : null;
}

/** The course as it will stand once the server has these writes, given oldest first. */
export function withWrites(course: CourseDetail, writes: ProgressWrite[]): CourseDetail {
  if (!course.enrollment || writes.length === 0) return course;
  const byId = new Map(course.lessons.map((lesson) => [lesson.id, lesson]));
  let finishedAt: string | null = null;
  for (const write of writes) {
    const lesson = byId.get(write.lessonId);
    if (!lesson) continue;
    const merged = { ...lesson, ...mergeProgress(lesson, forFile(write, lesson.mediaKey)) };
    byId.set(lesson.id, merged);
    if (merged.completed && !lesson.completed) finishedAt = merged.completedAt;
  }
  const lessons = [...byId.values()];
  const completedLessons = lessons.filter((lesson) => lesson.completed).length;
  const finishes = course.enrollment.status === 'active' && completedLessons === lessons.length;
  const enrollment: Enrollment = {
    ...course.enrollment,
    completedLessons,
    percent: percentOf(completedLessons, lessons.length),
    ...(finishes && { status: 'completed', completedAt: finishedAt }),
  };
  return { ...course, lessons, enrollment, resume: resumeOf(lessons, enrollment) };
}

/** What moving from one state of an enrollment to a later one pays. */
export function pointsBetween(before: Enrollment, after: Enrollment) {
  const bonus = before.status === after.status ? 0 : COURSE_POINTS;
  return (after.completedLessons - before.completedLessons) * LESSON_POINTS + bonus;
}
