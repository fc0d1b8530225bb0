import { router } from 'expo-router';

export function courseListAddress(churchId: string | null | undefined) {
  return churchId ? (`/editor?churchId=${churchId}` as const) : '/editor';
}

export function editLesson(courseId: string, lessonId: string) {
  router.navigate(`/editor/${courseId}/lesson/${lessonId}`);
}

export function previewLesson({ id, courseId }: { id: string; courseId: string }) {
  router.navigate(`/course/${courseId}/lesson/${id}?preview=1`);
}
