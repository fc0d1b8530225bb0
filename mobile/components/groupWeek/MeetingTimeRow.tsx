import { zodResolver } from '@hookform/resolvers/zod';
import { type GroupWeek, meetingTime } from '@pathlamp/domain/groupWeek';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { TimePicker } from '@/components/ui/TimePicker';
import { useSaveMeetingTime } from '@/hooks/groupWeek/useGroupWeek';
import { weekdayName } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { describeMeetingTime, WEEKDAYS } from './wording';

const USUAL_TIME = '19:30';

function MeetingTimeForm({
  week: { id: groupId, meets },
  onClose,
}: {
  week: GroupWeek;
  onClose: () => void;
}) {
  const t = useT();
  const save = useSaveMeetingTime();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(meetingTime),
    defaultValues: meets,
  });
  const [weekday, note] = useWatch({ control, name: ['weekday', 'note'] });
  const [time, setTime] = useState(meets.time ?? USUAL_TIME);
  const chosen = { weekday, note, time: weekday && time ? time : null };

  function onSuccess() {
    onClose();
    toast(t('groupWeek.meets.saved'));
  }
  const submit = handleSubmit((fields) =>
    save.mutate({ ...fields, groupId, time: chosen.time, replaces: meets }, { onSuccess }),
  );

  return (
    <>
      <Chips<number | null>
        label={t('groupWeek.meets.weekday')}
        options={[
          ...WEEKDAYS.map((_name, index) => ({ value: index + 1, label: weekdayName(index + 1) })),
          { value: null, label: t('groupWeek.meets.noDay') },
        ]}
        value={weekday}
        onChange={(chosen) => setValue('weekday', chosen)}
      />
      {weekday !== null && (
        <View className="gap-2">
          <Text variant="control">{t('groupWeek.meets.time')}</Text>
          <TimePicker label={t('groupWeek.meets.time')} value={time} onChange={setTime} />
        </View>
      )}
      <FormField
        control={control}
        name="note"
        label={t('groupWeek.meets.note')}
        placeholder={t('groupWeek.meets.notePlaceholder')}
      />
      <SharedSheetActions
        present={describeMeetingTime(meets) || t('groupWeek.meets.noDay')}
        chosen={describeMeetingTime(chosen)}
        error={save.error}
      >
        <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
      </SharedSheetActions>
    </>
  );
}

export function MeetingTimeRow({ week }: { week: GroupWeek }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row
        icon={Clock}
        title={t('groupWeek.meets.title')}
        detail={describeMeetingTime(week.meets) || t('groupWeek.meets.help')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('groupWeek.meets.title')} onClose={close}>
        <MeetingTimeForm week={week} onClose={close} />
      </Sheet>
    </>
  );
}
