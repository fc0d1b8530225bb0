import { useLocalSearchParams } from 'expo-router';
import { InviteCard } from '@/components/churches/InviteCard';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/accounts/useMe';
import { useGroup } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';

export function GroupInviteScreen() {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroup(groupId);
  const { churchName: church = '', churchLogo } = useMembership(group.data?.churchId) ?? {};
  return (
    <Screen title={t('groups.inviteTitle')} parent={`/groups/${groupId}`}>
      <Loaded query={group} skeletonCards={1}>
        {({ name, inviteCode }) => (
          <>
            <InviteCard
              churchName={church}
              logo={churchLogo}
              groupName={name}
              inviteCode={inviteCode}
              source={group}
            />
            <Text variant="small" tone="soft" className="text-center">
              {t('groups.inviteHelp', { church, group: name })}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
