import { Refusal } from './refusal';
import { previewDocument, splitDocument } from './services/imports/outline';
import { cleanLessonHtml } from './services/lessons/lessonHtml';
import { identifyMedia } from './services/media/identifyMedia';
import { planRoster } from './services/roster/plan';

/** Work that would hold up other requests if it ran on the server's own thread. */
const TASKS = { identifyMedia, previewDocument, splitDocument, cleanLessonHtml, planRoster };

export type Tasks = typeof TASKS;

export default async function runTask({ task, input }: { task: keyof Tasks; input: never }) {
  try {
    return { result: await Promise.resolve(TASKS[task](input)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class on the way to another thread.
    return { refusal: [error.status, error.code, error.reason, error.details] as const };
  }
}
