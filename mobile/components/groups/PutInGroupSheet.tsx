import type { Group, Person } from '@pathlamp/domain/groups';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useAddGroupMembers } from '@/hooks/groups/useGroups';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { GroupChoice } from './GroupChoice';

interface PutInGroupSheetProps {
  groups: Group[];
  members: Person[];
  onClose: () => void;
  onDone: () => void;
}

export function PutInGroupSheet({ groups, members, onClose, onDone }: PutInGroupSheetProps) {
  const t = useT();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const group = groups.find(({ id }) => chosenIds.includes(id));
  const add = useAddGroupMembers();

  function save({ id: groupId, name }: Group) {
    function onSuccess({ missing }: { missing: string[] }) {
      onDone();
      const names = members.flatMap(({ userId, displayName }) =>
        missing.includes(userId) ? displayName : [],
      );
      if (names.length > 0) toast(t('people.group.missing', { names: formatList(names) }), 'error');
      else toast(t('people.group.done', { count: members.length, name }));
    }
    add.mutate({ groupId, userIds: members.map(({ userId }) => userId) }, { onSuccess });
  }

  return (
    <Sheet open title={t('people.group.choose')} onClose={onClose}>
      <GroupChoice groups={groups} chosenIds={chosenIds} onChange={setChosenIds} />
      <SheetActions error={add.error}>
        <Button
          label={t('people.group.confirm', { count: members.length })}
          disabled={!group}
          busy={add.isPending}
          onPress={() => group && save(group)}
        />
      </SheetActions>
    </Sheet>
  );
}
