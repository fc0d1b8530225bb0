import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A passing word. It shows under an open sheet, so errors there belong in an `ErrorNotice`. */
export function toast(message: string, type: 'success' | 'error' = 'success') {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 7000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}
