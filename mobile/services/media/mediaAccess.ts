import { MEDIA_COOKIE } from '@pathlamp/domain/media';
import { Platform } from 'react-native';
import { bearer } from '@/services/api/httpApi';

export function mediaHeaders(token: string) {
  return Platform.OS === 'web' ? undefined : bearer(token);
}

/** A browser's media elements send no headers, so there a cookie carries the token, to media alone. */
export function setMediaCookie(token: string | undefined) {
  if (Platform.OS !== 'web') return;
  const secure = window.location.protocol === 'https:' ? '; Secure' : '';
  document.cookie = `${MEDIA_COOKIE}=${token ?? '; Max-Age=0'}; Path=/api/media; SameSite=Strict${secure}`;
}
