import type { Membership } from '@pathlamp/domain/churches';
import type { Person } from '@pathlamp/domain/groups';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { MemberChoiceRow } from '@/components/tracking/MemberRow';
import { PeopleSearch } from '@/components/tracking/PeopleSearch';
import { PickRow } from '@/components/tracking/PickRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLessonChoice } from '@/hooks/attendance/useAttendance';
import { useGroupMembers } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { MarkPresentButton } from './MarkPresentButton';
import { RecentMeetings } from './RecentMeetings';

function LessonChoice({
  courses,
  course,
  lessons,
  lesson,
  choose,
  awaited,
}: ReturnType<typeof useLessonChoice>) {
  const t = useT();
  if (courses?.length === 0)
    return (
      <EmptyState icon={BookOpen} title={t('attendance.noCourses')} message={t('attendance.noCoursesHelp')} />
    );
  if (!courses || !course || !lesson) return <Pending query={awaited} skeletonCards={1} />;
  return (
    <RowGroup>
      <PickRow
        icon={BookOpen}
        label={t('attendance.course')}
        options={courses}
        chosen={course}
        onChange={(courseId) => choose({ courseId })}
      />
      <PickRow
        icon={FileText}
        label={t('attendance.lesson')}
        detail={t('home.lessonOf', { position: lesson.position, total: lessons.length })}
        options={lessons}
        chosen={lesson}
        onChange={(lessonId) => choose({ courseId: course.id, lessonId })}
      />
    </RowGroup>
  );
}

function Attendance({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const [search, setSearch] = useState('');
  const [present, setPresent] = useState<Person[]>([]);
  const choice = useLessonChoice({ churchId, groupId }, present.length > 0);
  const roll = useGroupMembers(churchId, groupId, search);

  const isPresent = ({ userId }: Person) => present.some((person) => person.userId === userId);
  const toggle = (person: Person) =>
    setPresent(
      isPresent(person) ? present.filter(({ userId }) => userId !== person.userId) : [...present, person],
    );
  function showGroup(id: string | undefined) {
    router.setParams({ groupId: id });
    setPresent([]);
  }
  // "All" is offered only once the whole list has been read.
  const absent = roll.hasNextPage ? [] : (roll.data ?? []).filter((person) => !isPresent(person));
  const shortcut =
    absent.length > 0
      ? { label: t('attendance.selectAll'), onPress: () => setPresent([...present, ...absent]) }
      : present.length > 0 && { label: t('attendance.selectNone'), onPress: () => setPresent([]) };

  return (
    <Screen
      title={t('attendance.title')}
      parent="/lead"
      scrolls={!choice.course}
      action={<RecentMeetings meetings={choice.meetings} />}
      footer={choice.lesson && <MarkPresentButton lesson={choice.lesson} present={present} />}
    >
      {choice.course ? (
        <PeopleSearch
          query={roll}
          search={search}
          onSearch={setSearch}
          empty={{ title: t('groups.noMembers'), message: t('groups.noMembersHelp') }}
          row={(member) => (
            <MemberChoiceRow member={member} chosen={isPresent(member)} onPress={() => toggle(member)} />
          )}
        >
          <GroupFilter churchId={churchId} groupId={groupId} onChange={showGroup} />
          <LessonChoice {...choice} />
          <View className="mt-2">
            <Section
              title={t('attendance.whoWasThere')}
              icon={Users}
              action={shortcut && <Button {...shortcut} look="plain" compact />}
            />
          </View>
        </PeopleSearch>
      ) : (
        <LessonChoice {...choice} />
      )}
    </Screen>
  );
}

export function AttendanceScreen() {
  return <LeadersOnly orGroupLeaders screen={Attendance} />;
}
