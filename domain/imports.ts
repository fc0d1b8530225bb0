import { message } from '@pathlamp/locales/message';
import { type Course, courseFields } from './courses';
import { endpoint, replies } from './endpoint';
import { id } from './fields';
import { MEGABYTE } from './media';
import * as z from './zod';

export const MAX_DOCUMENT_BYTES = 25 * MEGABYTE;
export const DOCUMENT_TOO_LARGE = message('imports.errors.tooLarge', { max: MAX_DOCUMENT_BYTES / MEGABYTE });

/** The lowest kind of heading that begins a lesson, from the highest down. */
export const SPLITS = ['none', 'title', '1', '2', '3', '4', '5', '6'] as const;
export type Split = (typeof SPLITS)[number];

export interface ImportPreview {
  /** Null if the document doesn't begin with one. */
  title: string | null;
  pictures: number;
  /** Those on other sites, and drawings in formats that phones can't show. */
  picturesLeftOut: number;
  suggested: Split;
  /** The titles of the lessons that each way of splitting makes. */
  splits: { splitAt: Split; titles: string[] }[];
}

/** What a name and size alone show to be wrong with a document. The server goes on to judge its bytes. */
export function problemWithDocument({ name, bytes }: { name: string; bytes: number }) {
  const extension = /\.([a-z][a-z\d]{1,7})$/.exec(name.trim().toLowerCase())?.[1];
  if (extension === 'doc') return message('imports.errors.oldOrLocked');
  if (extension === 'pdf') return message('imports.errors.pdf');
  if (extension && !['docx', 'md', 'markdown'].includes(extension))
    return message('imports.errors.wrongType');
  return bytes > MAX_DOCUMENT_BYTES ? DOCUMENT_TOO_LARGE : undefined;
}

export function titleFromFileName(name: string) {
  return courseFields.shape.title.safeParse(name.replace(/\.\w+$/, '').replace(/_/g, ' ')).data;
}

export const importsApi = {
  preview: endpoint({
    method: 'POST',
    path: '/courses/import/preview',
    access: 'signedIn',
    input: z.object({}),
    reply: replies<ImportPreview>(),
    takesFile: true,
    slow: true,
    repeatable: true,
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses/import',
    access: 'courseCreator',
    input: courseFields
      .pick({ title: true, topic: true, language: true })
      .extend({ churchId: id, splitAt: z.enum(SPLITS) })
      .partial(),
    reply: replies<Course>(),
    status: 201,
    takesFile: true,
    slow: true,
    // Its service honours an idempotency key by itself, once the file has been read.
    repeatable: true,
  }),
};
