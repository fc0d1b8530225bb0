import { getLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';

/** Goes back or, on a screen opened from a link, to the screen that it belongs under. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** The screen named by the link that started the app. */
export function launchPath() {
  return `/${/^(?:https:\/\/[^/]+|pathlamp:)\/+(.*)/.exec(getLinkingURL() ?? '')?.[1] ?? ''}`;
}

export function openLesson(courseId: string, lessonId: string) {
  router.navigate(`/course/${courseId}/lesson/${lessonId}`);
}
