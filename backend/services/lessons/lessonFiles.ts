import type { Handout } from '@pathlamp/domain/lessons';
import { pictureKeysIn } from '@pathlamp/domain/lessons/pictures';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { LessonContent } from '../../queries/lessons/lessons';
import { attachMedia } from '../media/media';

/** Attaches the handouts, and the pictures in the text, that a lesson doesn't have yet. */
export async function attachExtraFiles(
  call: UserCall,
  churchId: string | null,
  lesson: Pick<LessonContent, 'bodyHtml' | 'handouts' | 'extraFiles'>,
  wanted: Pick<Handout, 'key' | 'name'>[] = lesson.handouts,
) {
  const sizes = new Map<string, number>();
  for (const key of pictureKeysIn(lesson.bodyHtml)) {
    const { bytes } =
      lesson.extraFiles.find((file) => file.key === key) ??
      (await attachMedia(call, key, churchId, message('lessons.errors.pictureGone')));
    sizes.set(key, bytes);
  }
  const handouts = new Map<string, Handout>();
  for (const { key, name } of wanted) {
    const file =
      lesson.handouts.find((handout) => handout.key === key) ??
      (await attachMedia(call, key, churchId, message('lessons.errors.handoutGone', { name })));
    handouts.set(key, { ...file, name });
    sizes.set(key, file.bytes);
  }
  return { handouts: [...handouts.values()], extraFiles: [...sizes].map(([key, bytes]) => ({ key, bytes })) };
}
