import { characterCount } from '@pathlamp/domain/fields';
import { MAX_NOTE_LENGTH } from '@pathlamp/domain/followUps';
import type { Member } from '@pathlamp/domain/tracking';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useFollowUpForm } from '@/hooks/followUps/useFollowUpForm';
import { useFollowUp } from '@/hooks/followUps/useFollowUps';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { CheckAgainField } from './CheckAgainField';

interface FollowUpButtonProps {
  churchId: string;
  members: Member[];
  onSaved?: () => void;
}

/** The form lives outside its sheet, so that neither closing the sheet nor a failed save loses the note. */
export function FollowUpButton({ churchId, members, onSaved }: FollowUpButtonProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const followUp = useFollowUp();
  // A selection starts with nobody, so its note is never kept as one member's.
  const [subject] = useState(members[0] && `${churchId}/${members[0].userId}`);
  const { control, handleSubmit, clear, note } = useFollowUpForm(subject);
  const used = characterCount(note);
  const label =
    members.length > 1 ? t('tracking.selection.mark', { total: members.length }) : t('followUps.mark');

  function onSuccess({ marked }: { marked: number }) {
    setOpen(false);
    clear();
    toast(t('followUps.saved', { count: marked }));
    onSaved?.();
  }

  const save = handleSubmit((fields) => {
    const memberIds = members.map(({ userId }) => userId);
    followUp.mutate(
      { ...fields, churchId, memberIds, utcOffsetMin: -new Date().getTimezoneOffset() },
      { onSuccess },
    );
  });

  return (
    <>
      <Button label={label} icon={Check} disabled={members.length === 0} onPress={() => setOpen(true)} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Text tone="soft" numberOfLines={2} className="-mt-4">
          {formatList(members.map(({ displayName }) => displayName))}
        </Text>
        <View className="gap-1.5">
          <FormField control={control} name="note" label={t('followUps.note')} multiline />
          <View className="flex-row gap-4">
            <Text variant="meta" className="flex-1">
              {t('followUps.privacy')}
            </Text>
            <Text variant="meta" tone={used > MAX_NOTE_LENGTH ? 'danger' : 'quiet'}>
              {t('followUps.length', { used, max: MAX_NOTE_LENGTH })}
            </Text>
          </View>
        </View>
        <Controller
          control={control}
          name="checkAgainOn"
          render={({ field }) => <CheckAgainField value={field.value} onChange={field.onChange} />}
        />
        <SheetActions error={followUp.error}>
          <Button label={t('common.save')} busy={followUp.isPending} onPress={() => save()} />
        </SheetActions>
      </Sheet>
    </>
  );
}
