import { MAX_MARKED_AT_ONCE } from '@pathlamp/domain/followUps';
import type { Member } from '@pathlamp/domain/tracking';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** The members who are ticked, who stay so while the search changes. Undefined until selecting starts. */
export function useSelection() {
  const t = useT();
  const [members, setMembers] = useState<Member[]>();
  const has = ({ userId }: Member) => members?.some((each) => each.userId === userId) ?? false;

  function add(more: Member[]) {
    const all = [...(members ?? []), ...more.filter((member) => !has(member))];
    if (all.length > MAX_MARKED_AT_ONCE)
      toast(t('tracking.selection.full', { total: MAX_MARKED_AT_ONCE }), 'error');
    setMembers(all.slice(0, MAX_MARKED_AT_ONCE));
  }

  return {
    members,
    has,
    add,
    toggle: (member: Member) =>
      has(member) ? setMembers(members?.filter(({ userId }) => userId !== member.userId)) : add([member]),
    clear: () => setMembers([]),
    stop: () => setMembers(undefined),
  };
}

interface SelectionActionsProps {
  selection: ReturnType<typeof useSelection>;
  listed: Member[];
  /** Whether the list goes on past the rows that have loaded. */
  partial: boolean;
}

export function SelectionActions({ selection, listed, partial }: SelectionActionsProps) {
  const t = useT();
  const plain = { look: 'plain', compact: true } as const;
  if (!selection.members) {
    return (
      <Button
        {...plain}
        label={t('tracking.selection.start')}
        icon={ListChecks}
        disabled={listed.length === 0}
        onPress={selection.clear}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-5">
      {listed.every(selection.has) ? (
        <Button {...plain} label={t('tracking.selection.none')} onPress={selection.clear} />
      ) : (
        <Button
          {...plain}
          label={
            partial ? t('tracking.selection.first', { total: listed.length }) : t('tracking.selection.all')
          }
          onPress={() => selection.add(listed)}
        />
      )}
      <Button {...plain} label={t('common.cancel')} onPress={selection.stop} />
    </View>
  );
}
