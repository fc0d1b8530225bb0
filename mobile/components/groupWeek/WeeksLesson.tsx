import type { Person } from '@pathlamp/domain/groups';
import type { GroupLesson, GroupWeek } from '@pathlamp/domain/groupWeek';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { View } from 'react-native';
import { LessonResponses } from '@/components/questions/leaders/LessonResponses';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { useGroupLesson } from '@/hooks/groupWeek/useGroupWeek';
import { dotted, formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toldApart } from '@/lib/names';
import { GroupCourseRow } from './GroupCourseRow';
import { placeOfLesson } from './wording';

function Names({ label, tone, people }: { label: string; tone: 'done' | 'idle'; people: Person[] }) {
  if (people.length === 0) return null;
  return (
    <View className="gap-0.5">
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
      <Text variant="small">{formatList(people.map(({ displayName }) => displayName))}</Text>
    </View>
  );
}

function LessonCard({ week, lesson }: { week: GroupWeek; lesson: GroupLesson }) {
  const t = useT();
  const people = toldApart(week.people);
  const done = new Set(lesson.doneIds);
  return (
    <RowGroup>
      <Row
        icon={BookOpen}
        title={lesson.title}
        detail={placeOfLesson(lesson)}
        onPress={() => router.navigate(`/course/${lesson.courseId}`)}
      />
      <UnfoldingRow
        icon={CircleCheck}
        title={t('groupWeek.done')}
        detail={t('groupWeek.doneCount', { done: done.size, total: week.memberCount })}
      >
        <View className="gap-3 px-4 pb-4">
          <Names
            label={t('groupWeek.doneNames')}
            tone="done"
            people={people.filter(({ userId }) => done.has(userId))}
          />
          <Names
            label={t('groupWeek.waitingNames')}
            tone="idle"
            people={people.filter(({ userId }) => !done.has(userId))}
          />
          {people.length < week.memberCount && (
            <Text variant="meta">{t('groupWeek.firstPeople', { count: people.length })}</Text>
          )}
        </View>
      </UnfoldingRow>
      {lesson.questionCount > 0 && (
        <UnfoldingRow icon={MessageSquareText} title={t('groupWeek.answers')}>
          <LessonResponses scope={{ churchId: week.churchId, groupId: week.id }} lessonId={lesson.id} />
        </UnfoldingRow>
      )}
      {lesson.leaderNotes !== '' && (
        <UnfoldingRow icon={NotebookPen} title={t('groupWeek.notes')}>
          <Text selectable className="px-4 pb-4">
            {lesson.leaderNotes}
          </Text>
        </UnfoldingRow>
      )}
    </RowGroup>
  );
}

/** This week's lesson, with ways to those around it for a leader who is preparing. */
export function WeeksLesson({ week }: { week: GroupWeek }) {
  const t = useT();
  const [chosenId, choose] = useState<string | null>();
  const otherId = chosenId && chosenId !== week.lesson?.id ? chosenId : undefined;
  const other = useGroupLesson(week.id, otherId);
  const lesson = otherId ? other.data : week.lesson;
  const { next } = week;

  const steps = week.lesson && (
    <View className="-mr-2.5 flex-row">
      <IconButton
        icon={ChevronLeft}
        label={t('groupWeek.previousLesson')}
        tone="accent"
        disabled={!lesson?.previousId}
        onPress={() => choose(lesson?.previousId)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('groupWeek.nextLesson')}
        tone="accent"
        disabled={!lesson?.nextId}
        onPress={() => choose(lesson?.nextId)}
      />
    </View>
  );

  return (
    <Section
      title={t(otherId ? 'groupWeek.anotherLesson' : 'groupWeek.thisWeek')}
      icon={CalendarDays}
      action={steps}
    >
      {lesson && <LessonCard week={week} lesson={lesson} />}
      {!lesson && otherId && <Pending query={other} skeletonCards={1} />}
      {!lesson && !otherId && (
        <RowGroup>
          <GroupCourseRow week={week} title={t('groupWeek.noCourse')} detail={t('groupWeek.noCourseHelp')} />
        </RowGroup>
      )}
      {otherId && (
        <Button label={t('groupWeek.backToThisWeek')} look="plain" compact onPress={() => choose(null)} />
      )}
      {lesson && next && !otherId && (
        <Button
          label={dotted(t('groupWeek.nextMeeting'), next.title)}
          look="plain"
          compact
          onPress={() => choose(next.id)}
        />
      )}
    </Section>
  );
}
