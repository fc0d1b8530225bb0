import type { Group, Person } from '@pathlamp/domain/groups';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { openMember } from '@/components/tracking/navigation';
import { RowGroup } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { usePutGroupMember, useRemoveGroupMember } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';

export function isLeaderOf({ leaders }: Group, { userId }: Person) {
  return leaders.some((leader) => leader.userId === userId);
}

export function GroupMemberSheet({
  group,
  person,
  onClose,
}: {
  group: Group;
  person: Person;
  onClose: () => void;
}) {
  const t = useT();
  const [put, remove] = [usePutGroupMember(), useRemoveGroupMember()];
  const member = { groupId: group.id, userId: person.userId };
  const busy = put.isPending || remove.isPending;
  function seeProgress() {
    onClose();
    openMember(group.churchId, person.userId);
  }
  return (
    <Sheet open title={person.displayName} onClose={onClose}>
      <RowGroup className="border border-line">
        <ToggleRow
          icon={ShieldCheck}
          title={t('groups.leader')}
          detail={t('groups.leaderHelp')}
          disabled={busy}
          value={put.isPending || put.isSuccess ? put.variables.leads : isLeaderOf(group, person)}
          onChange={(leads) => put.mutate({ ...member, leads })}
        />
        <Row icon={TrendingUp} title={t('groups.seeProgress')} onPress={seeProgress} />
        <Row
          icon={UserMinus}
          tone="danger"
          title={t('groups.removeMember')}
          disabled={busy}
          trailing={remove.isPending ? <Spinner /> : null}
          onPress={() => remove.mutate(member, { onSuccess: onClose })}
        />
      </RowGroup>
      <ErrorNotice error={put.error ?? remove.error} />
    </Sheet>
  );
}
