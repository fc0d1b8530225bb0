import { zodResolver } from '@hookform/resolvers/zod';
import { type Lesson, lessonFields } from '@pathlamp/domain/lessons';
import * as z from 'zod';
import type { Saved } from '@/hooks/editor/useDrafts';
import type { Attachment } from '@/hooks/media/useUpload';
import { t } from '@/lib/i18n';
import type { Describe } from './ConflictSheet';

const schema = lessonFields
  .pick({ title: true, bodyHtml: true })
  .extend({ media: z.custom<Attachment | null>() });

export type LessonValues = z.output<typeof schema>;

export const LESSON_FORM = {
  resolver: zodResolver(schema),
  mediaKeyOf: ({ media }: LessonValues) => media?.key,
};

export const BLANK_LESSON: Saved<LessonValues> = {
  version: 0,
  values: { title: '', bodyHtml: '', media: null },
};

export function savedLesson(lesson: Lesson): Saved<LessonValues> {
  const { title, bodyHtml, mediaKey: key, mediaType, mediaBytes: bytes, durationSec, version } = lesson;
  const media =
    key && mediaType !== 'none' ? { key, mediaType, bytes, durationSec, playsEverywhere: true } : null;
  return { version, values: { title, bodyHtml, media } };
}

export function lessonInput<Values extends Partial<LessonValues>>({ media, ...text }: Values) {
  return { ...text, mediaKey: media && media.key };
}

const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': ' ' };

/** Enough for the plain markup that the editor and the server write. */
function paragraphsOf(html: string) {
  return html
    .split(/<\/(?:p|h2|h3|li|cite|blockquote)>|<br ?\/?>/)
    .map((part) => part.replace(/<[^>]*>|&\w+;/g, (markup) => ENTITIES[markup] ?? '').trim())
    .filter(Boolean);
}

export const describeLesson: Describe<LessonValues> = ({ title, bodyHtml, media }, before) => {
  const earlier = new Set(paragraphsOf(before.bodyHtml));
  const written = paragraphsOf(bodyHtml).filter((paragraph) => !earlier.has(paragraph));
  return {
    title: [t('editor.title'), title],
    bodyHtml: [t('editor.text.label'), written.join('\n') || t('editor.conflict.trimmed')],
    media: [
      t('editor.media.label'),
      media ? (media.name ?? t(`editor.media.kinds.${media.mediaType}`)) : t('editor.conflict.removed'),
    ],
  };
};
