import { message } from '@pathlamp/locales/message';
import type { Scripture } from './bibles/passage';
import { endpoint, replies } from './endpoint';
import { id, line, listOf, paragraphs, version } from './fields';
import { mediaKey, type MediaKind, type MediaType } from './media';
import { passMark, type Question, questionList } from './questions/question';
import * as z from './zod';

export const MAX_BODY_BYTES = 50 * 1024;
export const MAX_LESSONS = 1000;
export const MAX_DURATION_SEC = 24 * 60 * 60;

export const MAX_TITLE_LENGTH = 100;
/** Leaves room in a title for an ending such as “(part 2)”. */
export const TITLE_STEM_LENGTH = 80;
export const MAX_HANDOUTS = 5;
/** What an editor sends to say that it keeps tables and pictures. */
export const BODY_FORMAT = 2;

export interface Handout {
  key: string;
  name: string;
  mediaType: MediaKind;
  bytes: number;
  durationSec: number | null;
}

export interface LessonOutline {
  id: string;
  courseId: string;
  /** Counts from 1. */
  position: number;
  title: string;
  mediaKey: string | null;
  mediaType: MediaType;
  mediaBytes: number;
  durationSec: number | null;
  /** Its handouts, and the pictures in its text. */
  extraFiles: { key: string; bytes: number }[];
  /** Time to play or, failing that, to read. */
  lengthSec: number;
  questionCount: number;
  /** The percent that passes its test. Without one, its multiple-choice questions are practice. */
  passMark: number | null;
  /** Whether only playing its recording, or watching it together, unlocks it. */
  mustPlay: boolean;
  version: number;
  /** Tells apart two texts of one version, which restoring a backup can bring about. */
  stamp: number;
}

export interface Lesson extends LessonOutline {
  bodyHtml: string;
  /** Characters of the body without its markup. */
  textLength: number;
  handouts: Handout[];
  questions: Question[];
  /** Only its editors are sent this. */
  leaderNotes?: string;
}

export type LessonWithPassages = Lesson & Scripture;

/** All the files that a lesson needs. */
export function filesOf({ mediaKey, mediaBytes, extraFiles }: LessonOutline) {
  return mediaKey ? [{ key: mediaKey, bytes: mediaBytes }, ...extraFiles] : extraFiles;
}

export const lessonFields = z.object({
  title: line('title', { min: 1, max: MAX_TITLE_LENGTH }),
  bodyHtml: z.string(message('lessons.errors.bodyNotText')),
  bodyFormat: z.int().min(1).optional(),
  mediaKey: mediaKey.nullable(),
  handouts: listOf(
    z.object({ key: mediaKey, name: line('title', { min: 1, max: MAX_TITLE_LENGTH }) }),
    MAX_HANDOUTS,
    {
      tooMany: message('lessons.errors.tooManyHandouts', { max: MAX_HANDOUTS }),
    },
  ).optional(),
  durationSec: z
    .number()
    .min(0)
    .max(MAX_DURATION_SEC, message('lessons.errors.tooLongRecording'))
    .overwrite(Math.round)
    .nullable(),
  questions: questionList.optional(),
  passMark: passMark.nullish(),
  mustPlay: z.boolean().optional(),
  leaderNotes: paragraphs('leaderNotes', { max: 5000 }).optional(),
});

const oneLesson = z.object({ lessonId: id });

export const lessonsApi = {
  create: endpoint({
    method: 'POST',
    path: '/courses/:courseId/lessons',
    access: 'courseEditor',
    input: lessonFields
      .partial({ bodyHtml: true, mediaKey: true, durationSec: true })
      .extend({ courseId: id }),
    reply: replies<LessonWithPassages>(),
    status: 201,
  }),
  reorder: endpoint({
    method: 'PUT',
    path: '/courses/:courseId/lesson-order',
    access: 'courseEditor',
    input: z.object({
      courseId: id,
      lessonIds: listOf(id, MAX_LESSONS),
      /** The order as last seen. */
      replaces: listOf(id, MAX_LESSONS).optional(),
    }),
    reply: replies(),
  }),
  get: endpoint({
    method: 'GET',
    path: '/lessons/:lessonId',
    access: 'lessonReader',
    input: oneLesson,
    reply: replies<LessonWithPassages>(),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/lessons/:lessonId',
    access: 'lessonEditor',
    input: lessonFields.partial().extend({ lessonId: id, version: version.optional() }),
    reply: replies<LessonWithPassages>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/lessons/:lessonId',
    access: 'lessonEditor',
    input: oneLesson.extend({ version: z.coerce.number().pipe(version).optional() }),
    reply: replies<Lesson>(),
  }),
};
