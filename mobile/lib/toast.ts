import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

const SHOWN_MS = { success: 3000, error: 7000, withAction: 10_000 };

/** A passing word. It shows under an open sheet, so errors there belong in an `ErrorNotice`. */
export function toast(message: string, type: 'success' | 'error' = 'success', action?: ToastAction) {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: SHOWN_MS[action ? 'withAction' : type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}
