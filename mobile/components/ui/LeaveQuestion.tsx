import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useT } from '@/lib/i18n';
import { Confirm } from './Confirm';

/** Asks before its screen closes, while `loss` says what closing it would lose. */
export function LeaveQuestion({ loss }: { loss: string | undefined }) {
  const t = useT();
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ leave: () => void }>();
  usePreventRemove(loss !== undefined, ({ data }) =>
    setAsked({ leave: () => navigation.dispatch(data.action) }),
  );
  // An upload may end, or a save succeed, while the question is open.
  useEffect(() => {
    if (!loss) asked?.leave();
  }, [asked, loss]);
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
