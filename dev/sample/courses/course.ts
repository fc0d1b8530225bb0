import type { Topic, Visibility } from '@pathlamp/domain/courses';
import type { QuestionInput } from '@pathlamp/domain/questions/question';

interface SampleLesson {
  questions?: QuestionInput[];
  passMark?: number;
  title: string;
  bodyHtml: string;
  /** Each handout's name and file. */
  handouts?: Record<string, string>;
  /** In dev/sample/media, as are the pictures that the text names. */
  file?: string;
  durationSec?: number;
}

export interface SampleCourse {
  title: string;
  description: string;
  topic: Topic;
  language?: string;
  visibility: Visibility;
  cover?: string;
  lessons: SampleLesson[];
}

/** Every quotation is from the World English Bible, which is in the public domain. */
export function verse(reference: string, text: string) {
  return `<blockquote><p>${text}</p><cite>${reference}, World English Bible</cite></blockquote>`;
}
