import type { Course } from '@pathlamp/domain/courses';
import { filesOf, type LessonWithPassages, type LessonOutline } from '@pathlamp/domain/lessons';
import { pictureKeysIn } from '@pathlamp/domain/lessons/pictures';
import { bookletFile, type PrintedLesson } from '@/documents/booklet';
import { useClient } from '@/hooks/client/useServices';
import type { DescribeFile } from '@/hooks/exports/useExport';
import type { UserClient } from '@/services/client';
import { readKeptPicture } from '@/services/media/pictureReader';

export async function withPictures(client: UserClient, lesson: LessonWithPassages): Promise<PrintedLesson> {
  const { mediaType, mediaKey, bodyHtml } = lesson;
  const pictures: Record<string, string> = {};
  const shown = [mediaType === 'image' && mediaKey, ...pictureKeysIn(bodyHtml)];
  for (const { key, bytes } of filesOf(lesson).filter((file) => shown.includes(file.key))) {
    pictures[key] = await readKeptPicture(client, key, bytes);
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
