import type { Course } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, line } from './fields';
import type { Lesson } from './lessons';
import * as z from './zod';

/** What deleting a lesson would do to its course's learners. */
export interface LessonImpact {
  learners: number;
  /** Those who have completed this lesson. */
  completedIt: number;
  /** Those who lack only this lesson, and so would be certified at once. */
  wouldFinish: number;
}

export const editorApi = {
  /** A church's courses or, without a church, the caller's own. Drafts and archived ones are included. */
  courses: endpoint({
    method: 'GET',
    path: '/editor/courses',
    access: 'courseCreator',
    input: z.object({
      churchId: id.optional(),
      /** Only copies of this course. */
      copyOf: id.optional(),
      query: line('search', { max: 100 }).optional(),
      cursor,
    }),
    reply: replies<Page<Course>>(),
  }),
  lessonImpact: endpoint({
    method: 'GET',
    path: '/lessons/:lessonId/impact',
    access: 'lessonEditor',
    input: z.object({ lessonId: id }),
    reply: replies<LessonImpact>(),
  }),
  duplicateLesson: endpoint({
    method: 'POST',
    path: '/lessons/:lessonId/duplicate',
    access: 'lessonEditor',
    input: z.object({ lessonId: id }),
    reply: replies<Lesson>(),
    status: 201,
  }),
  duplicateCourse: endpoint({
    method: 'POST',
    path: '/courses/:courseId/duplicate',
    access: 'courseEditor',
    input: z.object({ courseId: id }),
    reply: replies<Course>(),
    status: 201,
  }),
  /** Gives a course of one's own to a church that one leads. */
  moveCourse: endpoint({
    method: 'POST',
    path: '/courses/:courseId/move',
    access: 'courseEditor',
    input: z.object({ courseId: id, churchId: id }),
    reply: replies<Course>(),
  }),
};
