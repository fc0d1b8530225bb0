import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="pointer-events-none mx-5 max-w-dialog flex-row items-center gap-2.5 rounded-button border border-glass-strong bg-night px-4 py-3"
    >
      <Icon as={type === 'error' ? CircleAlert : CircleCheck} tone="gold" />
      <Text variant="control" tone="white" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

export function Toasts() {
  return (
    <Toast config={{ success: renderToast, error: renderToast }} topOffset={useSafeAreaInsets().top + 6} />
  );
}
