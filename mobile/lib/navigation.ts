import { type Href, router } from 'expo-router';

/** Goes back or, on a screen opened from a link, to the screen that it belongs under. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function openLesson(courseId: string, lessonId: string) {
  router.navigate(`/course/${courseId}/lesson/${lessonId}`);
}
