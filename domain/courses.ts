import { message } from '@pathlamp/locales/message';
import { endpoint, replies } from './endpoint';
import type { Enrollment } from './enrollments';
import { id, line, paragraphs, version } from './fields';
import type { LessonOutline } from './lessons';
import { mediaKey } from './media';
import type { Pace, Plan } from './pace';
import type { LessonProgress } from './progress';
import * as z from './zod';

export const TOPICS = ['foundations', 'baptism', 'leadership', 'theology', 'family', 'other'] as const;
export type Topic = (typeof TOPICS)[number];
export const topic = z.enum(TOPICS, message('courses.errors.topic', { topics: TOPICS.join(', ') }));

export const languageCode = z.string().regex(/^[a-z]{2,3}$/, message('bibles.errors.language'));

export const VISIBILITIES = ['draft', 'church', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface Course {
  id: string;
  churchId: string | null;
  churchName: string | null;
  authorId: string | null;
  title: string;
  description: string;
  topic: Topic;
  /** It picks the Bible for those who haven't chosen one. */
  language: string;
  /** Whether its lessons show their readings in full. */
  isReadingPlan: boolean;
  coverKey: string | null;
  visibility: Visibility;
  /** Whether other churches may copy it while it is public. */
  allowsCopies: boolean;
  /** On a copy, the course and author that it came from. */
  copiedFrom: { title: string; author: string | null } | null;
  archived: boolean;
  lessonCount: number;
  lengthSec: number;
  /** A lesson a day or a week. */
  pace: Pace | null;
  learnerCount: number;
  version: number;
  publishedAt: string | null;
  updatedAt: string;
}

export type CourseLesson = LessonOutline &
  LessonProgress & {
    plannedOn: string | null;
    /** The Bible that its passages come in, if there is one. */
    bibleId?: string;
  };

export interface CourseDetail extends Course {
  lessons: CourseLesson[];
  enrollment: Enrollment | null;
  resume: { lessonId: string; positionSec: number } | null;
  plan: Plan | null;
  canEdit: boolean;
}

export const ONLY_LESSON_MESSAGE = message('lessons.errors.onlyLesson');

export function needsItsOnlyLesson({ lessonCount, visibility, learnerCount }: Course) {
  return lessonCount === 1 && (visibility !== 'draft' || learnerCount > 0);
}

export const courseFields = z.object({
  title: line('title', { min: 3, max: 100 }),
  description: paragraphs('description', { max: 2000 }),
  topic,
  language: languageCode.optional(),
  coverKey: mediaKey.nullable(),
  visibility: z.enum(VISIBILITIES, message('courses.errors.visibility')),
  allowsCopies: z.boolean(),
});

const oneCourse = z.object({ courseId: id });

export const coursesApi = {
  create: endpoint({
    method: 'POST',
    path: '/courses',
    access: 'courseCreator',
    input: courseFields
      .omit({ visibility: true, allowsCopies: true })
      .partial({ description: true, coverKey: true })
      .extend({ churchId: id.nullish() }),
    reply: replies<Course>(),
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/courses/:courseId',
    access: 'courseViewer',
    input: oneCourse,
    reply: replies<CourseDetail>(),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/courses/:courseId',
    access: 'courseEditor',
    input: courseFields.partial().extend({ courseId: id, version: version.optional() }),
    reply: replies<Course>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/courses/:courseId',
    access: 'courseEditor',
    input: oneCourse.extend({
      version: z.coerce.number().pipe(version).optional(),
      /** As last seen. Unlike the version, it also follows the lessons. */
      updatedAt: z.iso.datetime().optional(),
    }),
    reply: replies<Course>(),
  }),
};
