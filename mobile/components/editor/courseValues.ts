import { zodResolver } from '@hookform/resolvers/zod';
import { type Course, courseFields } from '@pathlamp/domain/courses';
import { DEFAULT_LANGUAGE, languageName } from '@pathlamp/locales/languages';
import type * as z from 'zod';
import type { Saved } from '@/hooks/editor/useDrafts';
import { t } from '@/lib/i18n';
import { lackedBy } from '@/lib/paragraphs';
import type { Describe } from './ConflictSheet';

export type CourseValues = z.output<typeof courseFields>;

export const COURSE_FORM = {
  resolver: zodResolver(courseFields),
  mediaKeysOf: ({ coverKey }: CourseValues) => [coverKey],
};

export const BLANK_COURSE: Saved<CourseValues> = {
  version: 0,
  values: {
    title: '',
    description: '',
    topic: 'foundations',
    coverKey: null,
    visibility: 'draft',
    allowsCopies: false,
  },
};

export function savedCourse(course: Course): Saved<CourseValues> {
  const { title, description, topic, language, coverKey, visibility, allowsCopies, version } = course;
  return { version, values: { title, description, topic, language, coverKey, visibility, allowsCopies } };
}

export const describeCourse: Describe<CourseValues> = (values, before) => ({
  title: [t('editor.title'), values.title],
  description: [
    t('editor.course.description'),
    values.description,
    lackedBy(values.description.split('\n'), before.description.split('\n')),
  ],
  topic: [t('editor.course.topic'), t(`courses.topics.${values.topic}`)],
  language: [t('bibles.courseLanguage'), languageName(values.language ?? DEFAULT_LANGUAGE)],
  coverKey: [
    t('editor.cover.label'),
    t(values.coverKey ? 'editor.conflict.newPicture' : 'editor.conflict.removed'),
  ],
  visibility: [t('editor.parts.visibility'), t(`editor.visibility.${values.visibility}`)],
  allowsCopies: [
    t('editor.visibility.copies'),
    t(values.allowsCopies ? 'editor.conflict.on' : 'editor.conflict.off'),
  ],
});
