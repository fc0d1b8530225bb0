import { useState } from 'react';
import { useT } from '@/lib/i18n';
import { Button } from './Button';
import type { SheetProps } from './Dialog';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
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
    <SheetActions error={error}>
      <Button {...state} label={confirmLabel} look={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={t('common.cancel')} look="plain" onPress={onClose} />
      <TapGuard />
    </SheetActions>
  );
}

type ConfirmProps = AnswersProps & Omit<SheetProps, 'children'> & { message: string };

function OpenConfirm(props: ConfirmProps) {
  const [{ title, message, confirmLabel, onConfirm }] = useState(props);
  const { onClose, destructive, disabled, busy, error } = props;
  return (
    <Sheet open title={title} onClose={onClose}>
      <Text tone="soft">{message}</Text>
      <Answers {...{ confirmLabel, onConfirm, onClose, destructive, disabled, busy, error }} />
    </Sheet>
  );
}

/** The question and what confirming does are fixed on opening, so that a refetch can't change what is agreed to. */
export function Confirm(props: ConfirmProps) {
  return props.open ? <OpenConfirm {...props} /> : null;
}
