import type { CourseDetail } from '@pathlamp/domain/courses';

/** Share, copy, report and block, on the page of a public course. */
export function PublicCourseActions(_props: { course: CourseDetail }) {
  return null;
}
