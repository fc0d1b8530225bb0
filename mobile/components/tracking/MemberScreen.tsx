import type { Membership } from '@pathlamp/domain/churches';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberAsks } from '@/components/asks/MemberAsks';
import { CallRow } from '@/components/calls/CallRow';
import { FollowUpButton } from '@/components/followUps/FollowUpButton';
import { RecordActions } from '@/components/people/RecordActions';
import { MemberWork } from '@/components/questions/leaders/MemberWork';
import { MemberReportButton } from '@/components/reports/MemberReportButton';
import { MemberPlaces } from '@/components/story/MemberPlaces';
import { MemberTimeline } from '@/components/story/MemberTimeline';
import { Column, Columns } from '@/components/ui/Columns';
import { Loaded } from '@/components/ui/Loaded';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { LeadersOnly } from './LeadersOnly';
import { MemberCard } from './MemberCard';
import { MemberProgress } from './MemberProgress';

function Sections({
  churchId,
  member,
  action,
  onErased,
  columns,
}: {
  churchId: string;
  member: MemberDetail;
  action?: ReactNode;
  onErased?: () => void;
  /** On a screen of their own, their story can stand beside the rest. */
  columns?: boolean;
}) {
  const standing = (
    <>
      <View className="gap-3">
        <MemberCard member={member} />
        {action}
        <CallRow churchId={churchId} member={member} />
      </View>
      <MemberAsks churchId={churchId} userId={member.userId} />
      <RecordActions churchId={churchId} member={member} onErased={onErased} />
      <MemberProgress churchId={churchId} member={member} />
    </>
  );
  const story = (
    <>
      <MemberPlaces churchId={churchId} userId={member.userId} />
      <MemberWork churchId={churchId} member={member} />
      <MemberTimeline churchId={churchId} member={member} />
      <MemberReportButton churchId={churchId} userId={member.userId} />
    </>
  );
  if (!columns)
    return (
      <>
        {standing}
        {story}
      </>
    );
  return (
    <Columns>
      <Column>{standing}</Column>
      <Column>{story}</Column>
    </Columns>
  );
}

/** A member's detail beside a list. */
export function MemberPane({ churchId, userId }: { churchId: string; userId: string }) {
  return (
    <Loaded query={useMember(churchId, userId)}>
      {(member) => (
        <Sections
          churchId={churchId}
          member={member}
          action={<FollowUpButton churchId={churchId} members={[member]} />}
        />
      )}
    </Loaded>
  );
}

function Member({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useMember(churchId, userId);
  return (
    <Screen
      title={t('tracking.member.title')}
      parent="/lead"
      broad
      footer={query.data && <FollowUpButton key={userId} churchId={churchId} members={[query.data]} />}
    >
      {query.data && <OutdatedNotice offlineMessage={t('tracking.offline')} />}
      <Loaded query={query}>
        {(member) => (
          <Sections
            key={member.userId}
            columns
            churchId={churchId}
            member={member}
            onErased={() => goBack('/lead')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function MemberScreen() {
  return <LeadersOnly orGroupLeaders screen={Member} />;
}
