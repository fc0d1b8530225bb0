import type { GroupWeek } from '@pathlamp/domain/groupWeek';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { RefusedWrites } from '@/components/offline/SyncStatus';
import { RowGroup } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUnsentAttendance } from '@/hooks/attendance/useAttendance';
import { useGroupWeek } from '@/hooks/groupWeek/useGroupWeek';
import { shortDay } from '@/lib/format';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';
import { GroupCourseRow } from './GroupCourseRow';
import { GroupHeading } from './LedGroups';
import { MeetingGrid } from './MeetingGrid';
import { MeetingTimeRow } from './MeetingTimeRow';
import { WeeksLesson } from './WeeksLesson';
import { describeMeetingTime } from './wording';

function Plan({ week }: { week: GroupWeek }) {
  const t = useT();
  const [latest] = [...week.starts].sort((a, b) => (a.startsOn < b.startsOn ? 1 : -1));
  const params = { churchId: week.churchId, groupId: week.id };
  return (
    <Section title={t('groupWeek.settings')} icon={Settings2}>
      <RowGroup>
        <GroupCourseRow
          week={week}
          title={t('groupWeek.course')}
          detail={
            latest
              ? t('groupWeek.courseFrom', { title: latest.title, day: shortDay(latest.startsOn) })
              : t('groupWeek.courseHelp')
          }
        />
        <MeetingTimeRow week={week} />
        <Row
          icon={Megaphone}
          title={t('groupWeek.notice')}
          onPress={() => router.navigate({ pathname: '/notice', params })}
        >
          <Text variant="meta" numberOfLines={2}>
            {week.notice?.text ?? t('groupWeek.noticeHelp')}
          </Text>
        </Row>
      </RowGroup>
    </Section>
  );
}

function ThisWeek({ week }: { week: GroupWeek }) {
  const t = useT();
  const online = useConnection((connection) => connection.online);
  const unsent = useUnsentAttendance({ churchId: week.churchId, groupId: week.id });
  const meets = describeMeetingTime(week.meets);
  return (
    <>
      <RefusedWrites />
      {!online && unsent.length > 0 && <Notice tone="idle" message={t('attendance.waiting')} />}
      <GroupHeading group={week}>{meets ? <Text variant="meta">{meets}</Text> : null}</GroupHeading>
      <WeeksLesson key={week.id} week={week} />
    </>
  );
}

export function GroupThisWeek({ groupId }: { groupId: string }) {
  return <Loaded query={useGroupWeek(groupId)}>{(week) => <ThisWeek week={week} />}</Loaded>;
}

/** The group's last meetings and its plan. On a phone's Lead tab, those who need a call come before it. */
export function GroupRecord({ groupId }: { groupId: string }) {
  const week = useGroupWeek(groupId).data;
  if (!week) return null;
  return (
    <>
      <MeetingGrid week={week} />
      <Plan week={week} />
    </>
  );
}

export function GroupPage({ groupId }: { groupId: string }) {
  const wide = useIsWide();
  return (
    <Loaded query={useGroupWeek(groupId)}>
      {(week) => (
        <Columns>
          <Column>
            <ThisWeek week={week} />
            {wide && <Plan week={week} />}
          </Column>
          <Column>
            <MeetingGrid week={week} />
            {!wide && <Plan week={week} />}
          </Column>
        </Columns>
      )}
    </Loaded>
  );
}
