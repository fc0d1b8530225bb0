import { attendanceApi } from '@pathlamp/domain/attendance';
import { leads, type Membership } from '@pathlamp/domain/churches';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { RefusedWrites } from '@/components/offline/SyncStatus';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { RowGroup } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded, Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { type OpenMeeting, useMeeting, useMeetingToday } from '@/hooks/attendance/useAttendance';
import { useLedGroups } from '@/hooks/groupWeek/useGroupWeek';
import { type Scope, usePublishedCourses } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import { MeetingFooter } from './MeetingActions';
import { DayRow, LessonRow, titleOf } from './OccasionRows';
import { PastMeetings } from './PastMeetings';
import { Roll } from './Roll';

function LessonNeeded({ churchId }: Scope) {
  const t = useT();
  const what = usePublishedCourses(churchId).data?.length === 0 ? 'noCourses' : 'chooseLesson';
  return <EmptyState icon={BookOpen} title={t(`attendance.${what}`)} message={t(`attendance.${what}Help`)} />;
}

/** It draws nothing unless the day has ticks under another lesson than the open one. */
function LessonsOfTheDay({ meeting: { data, lesson, openLesson } }: { meeting: OpenMeeting }) {
  const t = useT();
  const lessons = new Map(
    [...(data?.meetings ?? []), { lesson }].map((each) => [each.lesson?.id, each.lesson]),
  );
  if (lessons.size < 2) return null;
  return (
    <Chips
      label={t('attendance.lesson.ofTheDay')}
      options={[...lessons].map(([value, each]) => ({ value, label: titleOf(each) }))}
      value={lesson?.id}
      onChange={(id) => openLesson(lessons.get(id) ?? null)}
    />
  );
}

function Register({ scope, heldOn, today }: { scope: Scope; heldOn: string; today: string }) {
  const t = useT();
  const meeting = useMeeting(scope, heldOn);
  const { lesson } = meeting;
  const hasTicks = meeting.present.length > 0;
  const ready = Boolean(meeting.data && (lesson ?? scope.groupId));

  async function showDay(day: string, moving: boolean) {
    if (!moving || (await meeting.moveTo({ heldOn: day }))) router.setParams({ groupId: scope.groupId, day });
  }

  const occasion = (
    <>
      <RefusedWrites />
      <GroupFilter
        churchId={scope.churchId}
        groupId={scope.groupId}
        onChange={(groupId) => router.setParams({ groupId, day: heldOn })}
      />
      <RowGroup>
        <DayRow value={heldOn} today={today} hasTicks={hasTicks} onChange={showDay} />
        {meeting.data && (
          <LessonRow
            scope={scope}
            value={lesson}
            hasTicks={hasTicks}
            onChange={(other, moving) =>
              moving ? meeting.moveTo({ lesson: other }) : meeting.openLesson(other)
            }
          />
        )}
      </RowGroup>
      <LessonsOfTheDay meeting={meeting} />
      {lesson && 'isTest' in lesson && lesson.isTest && <Notice message={t('attendance.lesson.isTest')} />}
    </>
  );

  return (
    <Screen
      title={t('attendance.title')}
      parent="/lead"
      scrolls={!ready}
      broad={ready}
      action={<PastMeetings scope={scope} />}
      footer={ready && <MeetingFooter meeting={meeting} />}
    >
      {ready ? (
        <Roll scope={scope} meeting={meeting}>
          {occasion}
        </Roll>
      ) : (
        <>
          {occasion}
          <Loaded query={meeting}>{() => <LessonNeeded {...scope} />}</Loaded>
        </>
      )}
    </Screen>
  );
}

function Attendance({ church }: { church: Membership }) {
  const t = useT();
  const { churchId, role } = church;
  const params = useLocalSearchParams<{ groupId?: string; day?: string }>();
  const today = useMeetingToday(church);
  // A meeting that runs past midnight stays on the day that it began.
  const [openedOn] = useState(today);
  const day = attendanceApi.sheet.input.shape.heldOn.safeParse(params.day).data;
  const led = useLedGroups(churchId);

  const ownGroupMeant = !params.groupId && !day && !leads(role);
  if (ownGroupMeant && !led.data)
    return (
      <Screen title={t('attendance.title')} parent="/lead">
        <Pending query={led} />
      </Screen>
    );
  const groupId = ownGroupMeant ? led.data?.[0]?.id : params.groupId;
  return <Register key={groupId} scope={{ churchId, groupId }} heldOn={day ?? openedOn} today={today} />;
}

export function AttendanceScreen() {
  return <LeadersOnly orGroupLeaders screen={Attendance} />;
}
