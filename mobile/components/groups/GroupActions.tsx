import { zodResolver } from '@hookform/resolvers/zod';
import { type Group, groupFields } from '@pathlamp/domain/groups';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useRemoveGroup, useRenameGroup } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

function RenameForm({ groupId, name, onSaved }: { groupId: string; name: string; onSaved: () => void }) {
  const t = useT();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(groupFields), defaultValues: { name } });
  const typed = groupFields.safeParse(useWatch({ control })).data;
  const rename = useRenameGroup();
  const save = handleSubmit((fields) =>
    rename.mutate({ ...fields, groupId, replaces: { name } }, { onSuccess: onSaved }),
  );
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('groups.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      <SharedSheetActions present={name} chosen={typed?.name ?? ''} error={rename.error}>
        <Button label={t('common.save')} busy={rename.isPending} onPress={() => save()} />
      </SharedSheetActions>
    </>
  );
}

export function GroupActions({ group: { id: groupId, name } }: { group: Group }) {
  const t = useT();
  const remove = useRemoveGroup();
  const [open, setOpen] = useState<'rename' | 'remove'>();
  const close = () => setOpen(undefined);
  function leave() {
    close();
    goBack('/groups');
  }
  return (
    <View className="-mr-2.5 flex-row">
      <IconButton icon={Pencil} label={t('groups.rename')} tone="soft" onPress={() => setOpen('rename')} />
      <IconButton icon={Trash} label={t('groups.remove')} tone="soft" onPress={() => setOpen('remove')} />
      <Sheet open={open === 'rename'} title={t('groups.rename')} onClose={close}>
        <RenameForm groupId={groupId} name={name} onSaved={close} />
      </Sheet>
      <Confirm
        open={open === 'remove'}
        title={t('groups.removeTitle', { name })}
        onClose={close}
        message={t('groups.removeHelp')}
        confirmLabel={t('groups.delete')}
        destructive
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ groupId }, { onSuccess: leave })}
      />
    </View>
  );
}
