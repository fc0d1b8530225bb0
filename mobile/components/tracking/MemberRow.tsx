import type { Member, PersonStatus } from '@pathlamp/domain/tracking';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { WaitingAsk } from '@/components/asks/WaitingAsk';
import { CallRemark, useCallHolder } from '@/components/calls/CallRemark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Row } from '@/components/ui/Row';
import { useIsCramped, useRoom } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { Remark } from './Remark';
import { activitySummary } from './wording';

const LOOKS = { 'on-track': 'steady', idle: 'idle', done: 'done', 'not-joined': 'neutral' } as const;

/** Below this, an avatar and a status leave the words between them a few letters to a line. */
const AVATAR_FROM = 350;

export function StatusBadge({ status }: { status: PersonStatus }) {
  const t = useT();
  return <Badge label={t(`tracking.statuses.${status}`)} look={LOOKS[status]} />;
}

type MemberRowProps = { member: Member; gold?: boolean } & Partial<ComponentProps<typeof Row>>;

/** A member and how they stand. Any of a `Row`'s props replaces its part. */
export function MemberRow({ member, gold, ...row }: MemberRowProps) {
  const t = useT();
  const cramped = useIsCramped();
  const roomy = useRoom() >= AVATAR_FROM;
  const showsStatus = !('trailing' in row);
  const badge = <StatusBadge status={member.status} />;
  return (
    <Row
      leading={roomy && <Avatar name={member.displayName} gold={gold} />}
      title={member.displayName}
      detail={activitySummary(member)}
      besideTitle={showsStatus && !cramped && <View className="max-w-[50%]">{badge}</View>}
      trailing={null}
      {...row}
    >
      {showsStatus && cramped && <View className="items-start">{badge}</View>}
      {row.detail === undefined && <WaitingAsk ask={member.ask} />}
      {member.due === 'check-again' && row.detail === undefined && (
        <Remark icon={BellRing} tone="gold-ink" text={t('tracking.timeToCheck')} />
      )}
      {member.due === 'missed-meetings' && (
        <Remark icon={UserX} tone="idle" text={t('groupWeek.missedTwo')} />
      )}
      <CallRemark member={member} />
    </Row>
  );
}

/** A member as one of several who may be ticked. */
export function MemberChoiceRow({
  member,
  ...choice
}: {
  member: Member;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <ChoiceRow
      multiple
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      detail={dotted(activitySummary(member), useCallHolder(member))}
      {...choice}
    />
  );
}
