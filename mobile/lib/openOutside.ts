import { isLessonLink } from '@pathlamp/domain/lessons/links';
import { Linking } from 'react-native';

/** Opens an author's link in the browser, the mail app or the dialler. Any other kind is ignored. */
export function openOutside(url: string) {
  if (isLessonLink(url)) Linking.openURL(url).catch(() => undefined);
}
