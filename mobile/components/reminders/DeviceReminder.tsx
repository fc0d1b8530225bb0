import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDeviceReminder } from '@/hooks/reminders/useKeepReminder';
import { useSetDeviceReminder } from '@/hooks/reminders/useReminders';
import { useT } from '@/lib/i18n';
import type { DeviceReminders } from '@/services/reminders/deviceReminders';
import { ReminderRows } from './ReminderRows';

export function DeviceReminder({ device }: { device: DeviceReminders }) {
  const t = useT();
  const reminder = useDeviceReminder();
  const { mutateAsync, allowed, data: wasSet } = useSetDeviceReminder(device);
  return (
    <>
      <ReminderRows
        icon={Bell}
        title={t('reminders.own.switch')}
        detail={t('reminders.own.onDevice')}
        reminder={reminder}
        onChange={mutateAsync}
      />
      {allowed === false && (reminder !== null || wasSet === false) && (
        <Notice tone="idle" icon={BellOff} message={t('reminders.own.denied')}>
          <Button
            label={t('reminders.own.openSettings')}
            look="plain"
            compact
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
    </>
  );
}
