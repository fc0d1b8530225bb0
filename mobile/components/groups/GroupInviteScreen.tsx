import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useGroup } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { GroupInvite } from './GroupInvite';

export function GroupInviteScreen() {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <Screen title={t('groups.inviteTitle')} parent={`/groups/${groupId}`}>
      <Loaded query={useGroup(groupId)} skeletonCards={1}>
        {(group) => <GroupInvite group={group} />}
      </Loaded>
    </Screen>
  );
}
