import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/lib/i18n';
import { Overlay, type SheetProps } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Covers the screen, under a bar with Close, its title and perhaps one icon button. */
export function FullScreenDialog({
  title,
  action,
  onClose,
  children,
}: Omit<SheetProps, 'open'> & { action?: ReactNode }) {
  const t = useT();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <Overlay open title={title} onClose={onClose}>
      <View
        className="flex-1 bg-card"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
      >
        <View className="min-h-14 flex-row items-center border-b border-line px-2.5">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Text variant="control" numberOfLines={2} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11">{action}</View>
        </View>
        {children}
      </View>
    </Overlay>
  );
}
