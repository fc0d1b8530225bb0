import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { t } from '@/locales';
import { Confirm } from './Confirm';

/** Asks before its screen closes, while `loss` says what closing it would lose. */
export function LeaveQuestion({ loss }: { loss: string | undefined }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ leave: () => void }>();
  usePreventRemove(loss !== undefined, ({ data }) =>
    setAsked({ leave: () => navigation.dispatch(data.action) }),
  );
  if (asked && !loss) setAsked(undefined);
  if (!asked || !loss) return null;
  return (
    <Confirm
      open
      destructive
      title={t('editor.draft.leaveQuestion')}
      message={loss}
      confirmLabel={t('editor.draft.leave')}
      onConfirm={asked.leave}
      onClose={() => setAsked(undefined)}
    />
  );
}
