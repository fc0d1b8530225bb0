import type { Group, Person } from '@pathlamp/domain/groups';
import type { Member } from '@pathlamp/domain/tracking';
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
import { offerUndo } from '@/hooks/client/offerUndo';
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
  person: Member;
  onClose: () => void;
}) {
  const t = useT();
  const [put, remove] = [usePutGroupMember(), useRemoveGroupMember()];
  const member = { groupId: group.id, userId: person.userId };
  const busy = put.isPending || remove.isPending;
  const leading = put.isPending || put.isSuccess ? put.variables.leads : isLeaderOf(group, person);

  const undoable = (done: 'removedMember' | 'noLongerLeads') => ({
    onSuccess() {
      onClose();
      offerUndo(t(`groups.${done}`, { name: person.displayName }), () =>
        put.mutateAsync({ ...member, leads: leading }),
      );
    },
  });

  function seeProgress() {
    onClose();
    openMember(group.churchId, person.userId);
  }
  return (
    <Sheet open title={person.displayName} onClose={onClose}>
      <RowGroup className="border border-line">
        {person.joined && (
          <ToggleRow
            icon={ShieldCheck}
            title={t('groups.leader')}
            detail={t('groups.leaderHelp')}
            disabled={busy}
            value={leading}
            onChange={(leads) =>
              put.mutate({ ...member, leads }, leads ? undefined : undoable('noLongerLeads'))
            }
          />
        )}
        <Row icon={TrendingUp} title={t('groups.seeProgress')} onPress={seeProgress} />
        <Row
          icon={UserMinus}
          tone="danger"
          title={t('groups.removeMember')}
          disabled={busy}
          trailing={remove.isPending ? <Spinner /> : null}
          onPress={() => remove.mutate(member, undoable('removedMember'))}
        />
      </RowGroup>
      <ErrorNotice error={put.error ?? remove.error} />
    </Sheet>
  );
}
