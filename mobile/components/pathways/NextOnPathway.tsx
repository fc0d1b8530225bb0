/** Offers the step after a course that has just been finished. */
export function NextOnPathway(_props: { courseId: string }) {
  return null;
}
