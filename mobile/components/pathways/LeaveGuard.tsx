import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { t } from '@/locales';

/** Asks before a screen with unsaved changes closes. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      open
      title={t('groups.pathway.discardTitle')}
      message={t('groups.pathway.discardHelp')}
      confirmLabel={t('groups.pathway.discard')}
      destructive
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
