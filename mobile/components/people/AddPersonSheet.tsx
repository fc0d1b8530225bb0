import type { Person } from '@pathlamp/domain/groups';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { GroupChoice } from '@/components/groups/GroupChoice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useGroups } from '@/hooks/groups/useGroups';
import { useAddPerson, useNamesake } from '@/hooks/people/usePeople';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { PersonFields, usePersonForm } from './PersonFields';

interface AddPersonSheetProps {
  churchId: string;
  /** The group that is ticked at first. */
  groupId?: string;
  onClose: () => void;
}

/** Adds someone with no account: for a group's leader, a guest by name alone. */
export function AddPersonSheet({ churchId, groupId, onClose }: AddPersonSheetProps) {
  const t = useT();
  const leadsChurch = useLeadsChurch(churchId);
  const groups = useGroups(churchId).data?.items ?? [];
  const [groupIds, setGroupIds] = useState(groupId ? [groupId] : []);
  const form = usePersonForm();
  const namesake = useNamesake(churchId, useWatch({ control: form.control, name: 'displayName' }));
  const add = useAddPerson();

  function onSuccess(_reply: unknown, { displayName: name }: Pick<Person, 'displayName'>) {
    onClose();
    toast(t('people.added', { name }));
  }
  const save = form.handleSubmit((fields) => add.mutate({ ...fields, churchId, groupIds }, { onSuccess }));

  return (
    <Sheet open title={t(leadsChurch ? 'people.addOne' : 'people.addGuest')} onClose={onClose}>
      <PersonFields form={form} nameOnly={!leadsChurch} onSubmit={save} />
      {namesake && <Notice tone="idle" message={t('people.namesake', { name: namesake.displayName })} />}
      {groups.length > (leadsChurch ? 0 : 1) && (
        <View className="gap-2">
          <Text variant="control">{t('groups.groups')}</Text>
          <GroupChoice multiple groups={groups} chosenIds={groupIds} onChange={setGroupIds} />
        </View>
      )}
      <SheetActions error={add.error}>
        <Button label={t('people.add')} busy={add.isPending} onPress={() => save()} />
      </SheetActions>
    </Sheet>
  );
}
