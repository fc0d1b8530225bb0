import type { GroupDetail } from '@pathlamp/domain/groups';
import { InviteCard } from '@/components/churches/InviteCard';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/accounts/useMe';
import { useGroup } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';

export function GroupInvite({ group: { id, churchId, name, inviteCode } }: { group: GroupDetail }) {
  const t = useT();
  const source = useGroup(id);
  const { churchName: church = '', churchLogo } = useMembership(churchId) ?? {};
  return (
    <>
      <InviteCard
        churchName={church}
        logo={churchLogo}
        groupName={name}
        inviteCode={inviteCode}
        source={source}
      />
      <Text variant="meta">{t('groups.inviteHelp', { church, group: name })}</Text>
    </>
  );
}
