import { endpoint, replies } from './endpoint';
import type { Enrollment } from './enrollments';
import { id, listOf } from './fields';
import { MAX_DURATION_SEC } from './lessons';
import { joinSpans, MAX_SPANS, type Span } from './progress/playback';
import * as z from './zod';

const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

/** Where a learner stopped: the second in a recording, how far down the text, the page of a PDF. */
export interface Place {
  positionSec: number;
  scrollRatio: number;
  page: number;
}

export interface LessonProgress extends Place {
  played: Span[];
  unlocked: boolean;
  completed: boolean;
  completedAt: string | null;
}

export const NO_PROGRESS: LessonProgress = {
  positionSec: 0,
  scrollRatio: 0,
  page: 1,
  played: [],
  unlocked: false,
  completed: false,
  completedAt: null,
};

const second = z.number().min(0).max(MAX_DURATION_SEC).overwrite(Math.floor);
const moment = z.iso.datetime({ offset: true }).nullish();

const progressWrite = z.object({
  lessonId: id,
  /** The file that was open. If it has been replaced since, only the place in the text and a completion count. */
  mediaKey: z
    .string()
    .regex(/^[\w.-]{1,100}$/)
    .optional(),
  // A part of the place that is left out stays as it is.
  positionSec: second.optional(),
  scrollRatio: z.number().min(0).max(1).optional(),
  page: z.int().min(1).max(100_000).optional(),
  played: listOf(z.tuple([second, second]), MAX_SPANS).optional(),
  unlocked: z.boolean().optional(),
  completed: z.boolean(),
  completedAt: moment,
  occurredAt: moment,
  sentAt: moment,
  /** Minutes east of UTC, which give a certificate the learner's own date. */
  utcOffsetMin: z.int().min(-1440).max(1440).optional(),
});
export type ProgressWrite = z.output<typeof progressWrite>;

export interface SavedProgress {
  enrollment: Enrollment;
  pointsAwarded: number;
  /** The lesson's progress after merging, or null if the lesson has been deleted. */
  progress: LessonProgress | null;
}

export const progressApi = {
  save: endpoint({
    method: 'PUT',
    path: '/progress',
    access: 'lessonLearner',
    input: progressWrite,
    reply: replies<SavedProgress>(),
    repeatable: true,
  }),
};

/** What still counts of a write, given the lesson's present file. */
export function forFile(write: ProgressWrite, mediaKey: string | null): ProgressWrite {
  const { positionSec, page, played, unlocked, ...rest } = write;
  return write.mediaKey && write.mediaKey !== mediaKey ? rest : write;
}

/** Merges a write that is newer than the progress. The `save_progress` SQL function is its twin. */
export function mergeProgress(progress: LessonProgress, write: ProgressWrite): LessonProgress {
  const finishedAt = write.completed ? (write.completedAt ?? write.occurredAt) : null;
  const finishedLater =
    finishedAt && (!progress.completedAt || Date.parse(finishedAt) > Date.parse(progress.completedAt));
  return {
    positionSec: write.positionSec ?? progress.positionSec,
    scrollRatio: write.scrollRatio ?? progress.scrollRatio,
    page: write.page ?? progress.page,
    played: joinSpans([...progress.played, ...(write.played ?? [])]),
    unlocked: progress.unlocked || write.completed || write.unlocked === true,
    completed: progress.completed || write.completed,
    completedAt: finishedLater ? finishedAt : progress.completedAt,
  };
}

/** Puts a write's times on the server's clock. None ends in the future, or before 1970. */
export function correctClock(write: Pick<ProgressWrite, 'completedAt' | 'occurredAt' | 'sentAt'>, now: Date) {
  const skew = write.sentAt ? now.getTime() - Date.parse(write.sentAt) : 0;
  const shift = Math.abs(skew) > CLOCK_TOLERANCE_MS ? skew : 0;
  const correct = (time: string | null | undefined) =>
    time ? new Date(Math.max(0, Math.min(Date.parse(time) + shift, now.getTime()))) : now;
  return {
    occurredAt: correct(write.occurredAt ?? write.completedAt),
    completedAt: correct(write.completedAt ?? write.occurredAt),
  };
}
