import type { Course } from '@pathlamp/domain/courses';
import { filesOf, type Lesson, type LessonOutline } from '@pathlamp/domain/lessons';
import { pictureKeysIn } from '@pathlamp/domain/lessons/pictures';
import { fromByteArray } from 'base64-js';
import { bookletFile, type PrintedLesson } from '@/documents/booklet';
import { useClient } from '@/hooks/client/useServices';
import type { DescribeFile } from '@/hooks/exports/useExport';
import type { UserClient } from '@/services/client';

export async function withPictures({ library }: UserClient, lesson: Lesson): Promise<PrintedLesson> {
  const { mediaType, mediaKey, bodyHtml } = lesson;
  const pictures: Record<string, string> = {};
  const shown = [mediaType === 'image' && mediaKey, ...pictureKeysIn(bodyHtml)];
  for (const { key, bytes } of filesOf(lesson).filter((file) => shown.includes(file.key))) {
    await library.media.open({ name: key, bytes });
    const content = fromByteArray(await library.files.readRange(key, 0, bytes));
    pictures[key] = `data:image/${key.endsWith('.png') ? 'png' : 'jpeg'};base64,${content}`;
  }
  return { ...lesson, pictures };
}

/** Makes a booklet of some of a course's lessons, from the device's copies where it has them. */
export function useBooklet(course: Course, prose: string) {
  const client = useClient();
  return (outlines: LessonOutline[]): DescribeFile =>
    async (stationery) => {
      const lessons = [];
      for (const outline of outlines)
        lessons.push(await withPictures(client, await client.library.texts.read(outline)));
      return bookletFile(course, lessons, prose, stationery);
    };
}
