import type { Course } from '@pathlamp/domain/courses';

/** Whom a church’s course is assigned to, in the course editor. */
export function CourseAudience(_props: { course: Course }) {
  return null;
}
