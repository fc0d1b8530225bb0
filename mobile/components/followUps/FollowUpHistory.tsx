import { type FollowUp, mayDelete } from '@pathlamp/domain/followUps';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe, useMembership } from '@/hooks/accounts/useMe';
import { useDeleteFollowUp } from '@/hooks/followUps/useFollowUps';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

function Delete({ followUp: { id, churchId, memberId } }: { followUp: FollowUp }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const erase = useDeleteFollowUp();
  const close = () => setAsking(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('followUps.delete')}
        tone="quiet"
        className="absolute right-1 top-1"
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        onClose={close}
        title={t('followUps.deleteQuestion')}
        message={t('followUps.deleteHelp')}
        confirmLabel={t('followUps.deleteConfirm')}
        destructive
        busy={erase.isPending}
        error={erase.error}
        onConfirm={() => erase.mutate({ churchId, userId: memberId, followUpId: id }, { onSuccess: close })}
      />
    </>
  );
}

function Entry({ followUp, checkAgainOn }: { followUp: FollowUp; checkAgainOn: string | null }) {
  const t = useT();
  const church = useMembership(followUp.churchId);
  const { leaderName, createdAt, note, resumed } = followUp;
  return (
    <View className="gap-1 p-4">
      <Text variant="meta" className="pr-8">
        {dotted(leaderName ?? t('followUps.formerLeader'), shortDay(createdAt))}
      </Text>
      <Text selectable tone={note ? 'ink' : 'soft'}>
        {note || t('followUps.noNote')}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        {resumed ? (
          <Remark icon={TrendingUp} tone="done" text={t('followUps.resumed')} />
        ) : (
          <Remark icon={Hourglass} tone="quiet" text={t('followUps.notResumed')} />
        )}
        {checkAgainOn ? (
          <Remark
            icon={BellRing}
            tone="gold-ink"
            text={t('followUps.checkOn', { day: shortDay(checkAgainOn) })}
          />
        ) : null}
      </View>
      {church && mayDelete(followUp, church) && <Delete followUp={followUp} />}
    </View>
  );
}

export function FollowUpHistory({ member }: { member: MemberDetail }) {
  const t = useT();
  const own = useMe().user.id === member.userId;
  return (
    <Section title={t('followUps.title')} icon={NotebookPen}>
      <RowGroup>
        {member.followUps.map((followUp, index) => (
          // Only the latest follow-up's day is still in force.
          <Entry
            key={followUp.id}
            followUp={followUp}
            checkAgainOn={index === 0 ? member.checkAgainOn : null}
          />
        ))}
        {member.followUps.length === 0 && (
          <Text variant="small" tone="soft" className="p-4">
            {t(own ? 'followUps.own' : 'followUps.none')}
          </Text>
        )}
      </RowGroup>
    </Section>
  );
}
