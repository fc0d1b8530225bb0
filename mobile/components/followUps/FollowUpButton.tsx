import type { InputOf } from '@pathlamp/domain/endpoint';
import { characterCount } from '@pathlamp/domain/fields';
import { type followUpsApi, MAX_NOTE_LENGTH } from '@pathlamp/domain/followUps';
import type { Member } from '@pathlamp/domain/tracking';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useBatch } from '@/hooks/client/useBatch';
import { useClient } from '@/hooks/client/useServices';
import { useFollowUpForm } from '@/hooks/followUps/useFollowUpForm';
import { useFollowUp } from '@/hooks/followUps/useFollowUps';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { CheckAgainField } from './CheckAgainField';

interface FollowUpButtonProps {
  churchId: string;
  members: Member[];
  /** Its note is then never kept as one member's. */
  isSelection?: boolean;
  onSaved?: () => void;
}

interface FieldsProps {
  members: Member[];
  form: ReturnType<typeof useFollowUpForm>;
  saving: { isPending: boolean; error: unknown };
  onSave: (fields: Omit<InputOf<typeof followUpsApi.createMany>, 'churchId'>) => void;
}

function Fields({ members, form: { control, handleSubmit, setValue, note }, saving, onSave }: FieldsProps) {
  const t = useT();
  const { people, memberIds, names, error } = useBatch(members, saving.error);
  const reminded = people.filter(({ checkAgainOn, due }) => checkAgainOn && due !== 'check-again');
  const day = useWatch({ control, name: 'checkAgainOn' });
  const used = characterCount(note);
  const save = handleSubmit((fields) =>
    onSave({ ...fields, memberIds, cancelCheckAgain: day === null && reminded.length > 0 }),
  );

  return (
    <>
      <Text tone="soft" numberOfLines={2} className="-mt-4">
        {names}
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
      <CheckAgainField
        reminded={reminded}
        value={day}
        onChange={(chosen) => setValue('checkAgainOn', chosen)}
      />
      <SheetActions error={error}>
        <Button
          label={t('common.save')}
          busy={saving.isPending}
          disabled={people.length === 0}
          onPress={() => save()}
        />
      </SheetActions>
    </>
  );
}

/** The form lives outside its sheet, so that neither closing the sheet nor a failed save loses the note. */
export function FollowUpButton({ churchId, members: chosen, isSelection, onSaved }: FollowUpButtonProps) {
  const t = useT();
  const { userId } = useClient();
  const members = chosen.filter((member) => member.userId !== userId);
  const [open, setOpen] = useState(false);
  const followUp = useFollowUp();
  const [subject] = useState(isSelection ? undefined : members[0] && `${churchId}/${members[0].userId}`);
  const form = useFollowUpForm(subject);
  const label =
    members.length > 1 ? t('tracking.selection.mark', { total: members.length }) : t('followUps.mark');
  if (chosen.length > 0 && members.length === 0)
    return (
      <Text variant="meta" className="text-center">
        {t('followUps.notOneself')}
      </Text>
    );

  function onSuccess({ marked }: { marked: number }) {
    setOpen(false);
    form.clear();
    toast(t('followUps.saved', { count: marked }));
    onSaved?.();
  }

  return (
    <>
      <Button label={label} icon={Check} disabled={members.length === 0} onPress={() => setOpen(true)} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Fields
          members={members}
          form={form}
          saving={followUp}
          onSave={(fields) =>
            followUp.mutate(
              { ...fields, churchId, utcOffsetMin: -new Date().getTimezoneOffset() },
              { onSuccess },
            )
          }
        />
      </Sheet>
    </>
  );
}
