import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/lib/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction } | undefined>) {
  const action = props?.action;
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className={clsx(
        'mx-5 max-w-dialog flex-row items-center gap-2.5 rounded-button border border-glass-strong bg-night pl-4',
        action ? 'pointer-events-auto py-1.5 pr-1.5' : 'pointer-events-none py-3 pr-4',
      )}
    >
      <Icon as={type === 'error' ? CircleAlert : CircleCheck} tone="gold" />
      <Text variant="control" tone="white" className="shrink">
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          look="glass"
          compact
          onPress={() => {
            hide();
            return action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function Toasts() {
  return (
    <Toast config={{ success: renderToast, error: renderToast }} topOffset={useSafeAreaInsets().top + 6} />
  );
}
