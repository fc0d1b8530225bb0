import { message } from '@pathlamp/locales/message';
import { type Course, courseFields, languageCode } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { id, listOf } from './fields';
import { MAX_LESSONS } from './lessons';
import * as z from './zod';

export interface Book {
  osis: string;
  name: string;
  part: 'old' | 'new' | 'extra';
}

export interface PlanDay {
  title: string;
  /** Null without a Bible to measure it in. */
  lengthSec: number | null;
}

const MAX_BOOKS = 100;
const MAX_LIST_LENGTH = 100_000;
const badDays = message('readingPlans.errors.days', { max: MAX_LESSONS });

/** Either `books` with `days`, or `list`, which has a day's readings on each line. */
export const planSource = z.object({
  language: languageCode.default('en'),
  books: listOf(z.string().max(20), MAX_BOOKS).optional(),
  days: z.int(badDays).min(1, badDays).max(MAX_LESSONS, badDays).optional(),
  list: z
    .string()
    .max(MAX_LIST_LENGTH, message('readingPlans.errors.listTooLong', { max: MAX_LESSONS }))
    .optional(),
});
export type PlanSource = z.output<typeof planSource>;

export const readingPlansApi = {
  /** Those of the Bible that a plan in this language is measured in. */
  books: endpoint({
    method: 'GET',
    path: '/reading-plans/books',
    access: 'signedIn',
    input: planSource.pick({ language: true }),
    reply: replies<Page<Book>>(),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/reading-plans/preview',
    access: 'signedIn',
    input: planSource,
    reply: replies<{ days: PlanDay[] }>(),
    repeatable: true,
  }),
  create: endpoint({
    method: 'POST',
    path: '/reading-plans',
    access: 'courseCreator',
    input: planSource.extend({ title: courseFields.shape.title, churchId: id.nullish() }),
    reply: replies<Course>(),
    status: 201,
  }),
};
