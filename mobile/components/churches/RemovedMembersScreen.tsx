import type { Membership, RemovedMember } from '@pathlamp/domain/churches';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { PeopleList } from '@/components/tracking/PeopleList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useLetBackIn, useRemovedMembers } from '@/hooks/churches/useChurches';
import { shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';

function Removed({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  const removed = useRemovedMembers(churchId);
  const letBackIn = useLetBackIn();

  const row = ({ userId, displayName: name, removedAt }: RemovedMember) => (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={t('churches.removed.on', { day: shortDay(removedAt) })}
      trailing={
        <Button
          label={t('churches.removed.letBackIn')}
          aria-label={t('churches.removed.letNameBackIn', { name })}
          look="secondary"
          compact
          className="max-w-[45%]"
          busy={letBackIn.isPending && letBackIn.variables.userId === userId}
          onPress={() =>
            letBackIn.mutateAsync({ churchId, userId }).then(
              () => toast(t('churches.removed.done', { name })),
              (error) => toast(messageOf(error), 'error'),
            )
          }
        />
      }
    />
  );

  return (
    <Screen title={t('churches.removed.title')} parent="/lead/settings" scrolls={false}>
      <View className="w-full max-w-reading flex-1 self-center">
        <PeopleList
          query={removed}
          row={row}
          empty={
            <EmptyState
              icon={UserCheck}
              title={t('churches.removed.none')}
              message={t('churches.removed.noneHelp')}
            />
          }
        />
      </View>
    </Screen>
  );
}

export function RemovedMembersScreen() {
  return <LeadersOnly screen={Removed} />;
}
