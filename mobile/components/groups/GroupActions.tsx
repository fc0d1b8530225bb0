import { type Group, groupFields } from '@pathlamp/domain/groups';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { useRemoveGroup, useRenameGroup } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

export function GroupActions({ group: { id: groupId, name } }: { group: Group }) {
  const t = useT();
  const [rename, remove] = [useRenameGroup(), useRemoveGroup()];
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
      <NameSheet
        open={open === 'rename'}
        title={t('groups.rename')}
        onClose={close}
        rule={groupFields.shape.name}
        label={t('groups.name')}
        initial={name}
        submitLabel={t('common.save')}
        busy={rename.isPending}
        error={rename.error}
        onSubmit={(typed) => rename.mutate({ groupId, name: typed }, { onSuccess: close })}
      />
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
