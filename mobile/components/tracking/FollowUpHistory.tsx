import type { FollowUp } from '@pathlamp/domain/followUps';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/me';
import { dotted } from '@/lib/format';
import { t } from '@/locales';
import { Remark } from './Remark';
import { shortDay } from './wording';

function Entry({ followUp, checkAgainOn }: { followUp: FollowUp; checkAgainOn: string | null }) {
  const { leaderName, createdAt, note, resumed } = followUp;
  return (
    <View className="gap-1 p-4">
      <Text variant="meta">
        {dotted(leaderName ?? t('tracking.followUp.formerLeader'), shortDay(createdAt))}
      </Text>
      <Text selectable tone={note ? 'ink' : 'soft'}>
        {note || t('tracking.followUp.noNote')}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        {resumed ? (
          <Remark icon={TrendingUp} tone="done" text={t('tracking.followUp.resumed')} />
        ) : (
          <Remark icon={Hourglass} tone="quiet" text={t('tracking.followUp.notResumed')} />
        )}
        {checkAgainOn ? (
          <Remark
            icon={BellRing}
            tone="gold-ink"
            text={t('tracking.followUp.checkOn', { day: shortDay(checkAgainOn) })}
          />
        ) : null}
      </View>
    </View>
  );
}

export function FollowUpHistory({ member }: { member: MemberDetail }) {
  const own = useMe().user.id === member.userId;
  return (
    <Section title={t('tracking.followUp.title')} icon={NotebookPen}>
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
            {t(own ? 'tracking.followUp.own' : 'tracking.followUp.none')}
          </Text>
        )}
      </RowGroup>
    </Section>
  );
}
