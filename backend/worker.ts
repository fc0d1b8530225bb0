import { Refusal } from './refusal';

/** Work that would hold up other requests if it ran on the server's own thread. Each is loaded on first use. */
const TASKS = {
  cleanLessonHtml: async () => (await import('./services/lessons/lessonHtml')).cleanLessonHtml,
  findLessonReferences: async () => (await import('./services/bibles/lessonReferences')).findLessonReferences,
  identifyMedia: async () => (await import('./services/media/identifyMedia')).identifyMedia,
  planRoster: async () => (await import('./services/roster/plan')).planRoster,
  previewDocument: async () => (await import('./services/imports/outline')).previewDocument,
  readReadingList: async () => (await import('./services/readingPlans/readingList')).readReadingList,
  splitDocument: async () => (await import('./services/imports/outline')).splitDocument,
};

export type Tasks = { [Name in keyof typeof TASKS]: Awaited<ReturnType<(typeof TASKS)[Name]>> };

export default async function runTask({ task, input }: { task: keyof Tasks; input: never }) {
  try {
    return { result: await Promise.resolve((await TASKS[task]())(input)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class on the way to another thread.
    return { refusal: [error.status, error.code, error.reason, error.details] as const };
  }
}
