import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { NEW_LESSON } from '@/hooks/editor/useDrafts';

export function courseListAddress(churchId: string | null | undefined) {
  return churchId ? (`/editor?churchId=${churchId}` as const) : '/editor';
}

/** From one lesson's editor to another's, 'replace' keeps Back leading to the course. */
type Way = 'navigate' | 'replace';

export function editLesson(courseId: string, lessonId: string, way: Way = 'navigate') {
  router[way](`/editor/${courseId}/lesson/${lessonId}`);
}

export function previewLesson({ id, courseId }: { id: string; courseId: string }) {
  router.navigate(`/course/${courseId}/lesson/${id}?preview=1`);
}

/** Each new lesson has a draft of its own. */
export function addLesson(courseId: string, way?: Way) {
  editLesson(courseId, `${NEW_LESSON}-${randomUUID()}`, way);
}
