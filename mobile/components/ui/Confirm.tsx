import { View } from 'react-native';
import { t } from '@/locales';
import { Button } from './Button';
import type { SheetProps } from './Dialog';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
}

export function Confirm({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  error,
  ...sheet
}: ConfirmProps) {
  return (
    <Sheet {...sheet}>
      <Text tone="soft">{message}</Text>
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          look={destructive ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} look="plain" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
