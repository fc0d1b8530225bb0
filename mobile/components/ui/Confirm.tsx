import { View } from 'react-native';
import { useT } from '@/lib/i18n';
import { Button } from './Button';
import type { SheetProps } from './Dialog';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { TapGuard } from './TapGuard';
import { Text } from './Text';

interface AnswersProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
  error?: unknown;
}

/** The end of a question, for one that is asked within another sheet. */
export function Answers({ confirmLabel, onConfirm, onClose, destructive, error, ...state }: AnswersProps) {
  const t = useT();
  return (
    <>
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          {...state}
          label={confirmLabel}
          look={destructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} look="plain" onPress={onClose} />
        <TapGuard />
      </View>
    </>
  );
}

type ConfirmProps = AnswersProps & Omit<SheetProps, 'children'> & { message: string };

export function Confirm({ open, title, message, ...answers }: ConfirmProps) {
  return (
    <Sheet open={open} title={title} onClose={answers.onClose}>
      <Text tone="soft">{message}</Text>
      <Answers {...answers} />
    </Sheet>
  );
}
