import { zodResolver } from '@hookform/resolvers/zod';
import { BODY_FORMAT, type Handout, type Lesson, lessonFields } from '@pathlamp/domain/lessons';
import * as z from '@pathlamp/domain/zod';
import {
  describeTasks,
  NO_TASKS,
  savedTasks,
  taskFields,
} from '@/components/questions/editor/questionValues';
import type { Saved } from '@/hooks/editor/useDrafts';
import type { Attachment } from '@/hooks/media/useUpload';
import { t } from '@/lib/i18n';
import { lackedBy, paragraphsOf } from '@/lib/paragraphs';
import type { Describe } from './ConflictSheet';

const schema = lessonFields.pick({ title: true, bodyHtml: true }).extend({
  media: z.custom<Attachment | null>(), // A draft from an earlier release has none.
  handouts: z.custom<Handout[]>().optional(),
  ...taskFields.shape,
});

export type LessonValues = z.output<typeof schema>;

export const LESSON_FORM = {
  resolver: zodResolver(schema),
  // Not the pictures in the text, which Undo can bring back.
  mediaKeysOf: ({ media, handouts = [] }: LessonValues) => [media, ...handouts].map((file) => file?.key),
};

export const BLANK_LESSON: Saved<LessonValues> = {
  version: 0,
  values: { title: '', bodyHtml: '', media: null, handouts: [], ...NO_TASKS },
};

export function savedLesson(lesson: Lesson): Saved<LessonValues> {
  const { title, bodyHtml, mediaKey: key, mediaType, mediaBytes: bytes, durationSec, version } = lesson;
  const media =
    key && mediaType !== 'none' ? { key, mediaType, bytes, durationSec, playsEverywhere: true } : null;
  return { version, values: { title, bodyHtml, media, handouts: lesson.handouts, ...savedTasks(lesson) } };
}

export function lessonInput<Values extends Partial<LessonValues>>({ media, ...text }: Values) {
  return { ...text, bodyFormat: BODY_FORMAT, mediaKey: media && media.key };
}

export const describeLesson: Describe<LessonValues> = (values, before) => {
  const { title, bodyHtml, media } = values;
  const [earlier, now] = [paragraphsOf(before.bodyHtml), paragraphsOf(bodyHtml)];
  const [written, deleted] = [lackedBy(earlier, now), lackedBy(now, earlier)];
  const reworded = written.length + deleted.length > 0;
  return {
    title: [t('editor.title'), title],
    bodyHtml: [
      t('editor.text.label'),
      reworded ? written.join('\n') : t('editor.conflict.rearranged'),
      deleted,
    ],
    media: [
      t('editor.media.label'),
      media ? (media.name ?? t(`editor.media.kinds.${media.mediaType}`)) : t('editor.conflict.removed'),
    ],
    handouts: [
      t('handouts.title'),
      values.handouts?.map(({ name }) => name).join('\n') || t('editor.conflict.removed'),
    ],
    ...describeTasks(values, before),
  };
};
