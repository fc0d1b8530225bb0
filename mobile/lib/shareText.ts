import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { t } from './i18n';
import { toast } from './toast';

export async function copyText(text: string) {
  const copied = await setStringAsync(text);
  toast(t(copied ? 'common.copied' : 'common.unexpected'), copied ? 'success' : 'error');
}

/** Opens the share sheet or, in a browser that has none, copies the message. */
export async function shareText(message: string) {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message);
  await Share.share({ message }).catch((error: Error) =>
    error.name === 'AbortError' ? undefined : copyText(message),
  );
}
