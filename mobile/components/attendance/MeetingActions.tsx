import { personName } from '@pathlamp/domain/people';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { Text } from '@/components/ui/Text';
import type { OpenMeeting } from '@/hooks/attendance/useAttendance';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

const SENDING = {
  saved: { icon: CircleCheck, tone: 'done' },
  sending: { icon: CloudUpload, tone: 'quiet' },
  kept: { icon: CloudUpload, tone: 'idle' },
  refused: { icon: CircleAlert, tone: 'danger' },
} as const;

export function AddGuestButton({ meeting, inGroup }: { meeting: OpenMeeting; inGroup: boolean }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  function add(name: string) {
    setOpen(false);
    void meeting.change({ guestNames: [name] });
  }
  return (
    <>
      <Button
        label={t('attendance.guest.add')}
        icon={UserPlus}
        look="secondary"
        compact
        className="grow"
        onPress={() => setOpen(true)}
      />
      <NameSheet
        open={open}
        title={t('attendance.guest.add')}
        onClose={() => setOpen(false)}
        rule={personName}
        label={t('attendance.guest.name')}
        hint={t(inGroup ? 'attendance.guest.inGroup' : 'attendance.guest.inChurch')}
        autoCapitalize="words"
        submitLabel={t('attendance.guest.mark')}
        onSubmit={add}
      />
    </>
  );
}

/** How many are ticked and whether the server has them, with the ways out. */
export function MeetingFooter({ meeting: { present, sending, change } }: { meeting: OpenMeeting }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  function erase() {
    setAsking(false);
    return change({ removeAll: true });
  }
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View role="status" className="min-w-[7rem] flex-1">
        <Text variant="strong">{t('attendance.present', { count: present.length })}</Text>
        {sending === 'saved' && present.length === 0 ? (
          <Text variant="tag" tone="quiet">
            {t('attendance.tapHelp')}
          </Text>
        ) : (
          <Remark {...SENDING[sending]} text={t(`attendance.sending.${sending}`)} />
        )}
      </View>
      {present.length > 0 && (
        <IconButton icon={Trash} label={t('attendance.remove')} tone="soft" onPress={() => setAsking(true)} />
      )}
      <Button label={t('groups.done')} className="min-w-24" onPress={() => goBack('/lead')} />
      <Confirm
        open={asking}
        title={t('attendance.removeTitle')}
        message={t('attendance.removeHelp')}
        confirmLabel={t('groups.delete')}
        destructive
        onConfirm={erase}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
