import { useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useGroups } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { describeGroup, GroupSearch } from './GroupSearch';

interface GroupFilterProps {
  churchId: string;
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

/** Narrows a leader's screen to one group. It draws nothing in a church without groups. */
export function GroupFilter({ churchId, groupId, onChange }: GroupFilterProps) {
  const t = useT();
  const { data, isFetching } = useGroups(churchId);
  const leadsChurch = useLeadsChurch(churchId);
  const [open, setOpen] = useState(false);
  const groups = data?.items ?? [];
  const chosen = groups.find(({ id }) => id === groupId);

  const gone = useIsFocused() && Boolean(groupId && data && !isFetching && !chosen);
  useEffect(() => {
    if (gone) onChange(undefined);
  }, [gone, onChange]);

  if (groups.length === 0) return null;
  const only = !leadsChurch && groups.length === 1 ? groups[0] : undefined;
  const all = t(leadsChurch ? 'groups.wholeChurch' : 'groups.allMyGroups');
  const name = (chosen ?? only)?.name ?? all;
  const choice = (id: string | undefined) => ({
    chosen: id === groupId,
    onPress() {
      setOpen(false);
      onChange(id);
    },
  });

  return (
    <>
      <Touchable
        aria-label={t('groups.showing', { name })}
        disabled={Boolean(only)}
        className="min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-full border border-line bg-card px-4"
        onPress={() => setOpen(true)}
      >
        <Icon as={Users} tone="gold-ink" size={17} />
        <Text variant="control" numberOfLines={1} className="shrink">
          {name}
        </Text>
        {!only && <Icon as={ChevronDown} tone="quiet" size={16} />}
      </Touchable>
      <Sheet open={open} title={t('groups.filter')} onClose={() => setOpen(false)}>
        <GroupSearch groups={groups}>
          {(shown) => (
            <RowGroup role="radiogroup" aria-label={t('groups.groups')} className="border border-line">
              <ChoiceRow title={all} {...choice(undefined)} />
              {shown.map((group) => (
                <ChoiceRow
                  key={group.id}
                  title={group.name}
                  detail={describeGroup(group)}
                  {...choice(group.id)}
                />
              ))}
            </RowGroup>
          )}
        </GroupSearch>
      </Sheet>
    </>
  );
}
