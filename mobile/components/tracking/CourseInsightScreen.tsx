import { leads, type Membership } from '@pathlamp/domain/churches';
import type { CourseInsight, MemberFilter } from '@pathlamp/domain/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { CoverThumb } from '@/components/courses/Cover';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { PaceSection } from '@/components/pace/PaceSection';
import { CourseResponses } from '@/components/questions/leaders/CourseResponses';
import { RowGroup } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type Scope, useCourseInsight } from '@/hooks/tracking/useTracking';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { LeadersOnly } from './LeadersOnly';
import { LessonChart } from './LessonChart';
import { openMembers } from './navigation';
import { counted, countsOf } from './wording';

function Insight({ course, scope, canEdit }: { course: CourseInsight; scope: Scope; canEdit: boolean }) {
  const t = useT();
  const wide = useIsWide();
  const open = (filter: MemberFilter) => openMembers({ ...filter, ...scope, courseId: course.id });
  const [worst] = course.lessons.filter(({ stalled }) => stalled > 0).sort((a, b) => b.stalled - a.stalled);
  const summary = (
    <RowGroup>
      <Row leading={<CoverThumb course={course} />} title={course.title} detail={countsOf(course)} />
      <Row
        icon={CircleDashed}
        title={t('tracking.filters.stages.not-started')}
        detail={t('tracking.people', counted(course.notStarted))}
        onPress={() => open({ stage: 'not-started' })}
      />
      <Row
        icon={CircleCheck}
        title={t('tracking.filters.stages.completed')}
        detail={t('tracking.people', counted(course.completed))}
        onPress={() => open({ stage: 'completed' })}
      />
    </RowGroup>
  );
  const stops = (
    <Section title={t('tracking.insight.stops')} icon={ChartBar}>
      {worst && (
        <Notice
          tone="idle"
          icon={Lightbulb}
          message={t('tracking.insight.worst', { ...worst, ...counted(worst.stalled) })}
        />
      )}
      <LessonChart lessons={course.lessons} onOpen={(lessonId) => open({ lessonId })} />
      <Text variant="meta">{t('tracking.insight.help')}</Text>
    </Section>
  );
  return (
    <Columns>
      <Column>
        {summary}
        {!wide && stops}
        <CourseResponses scope={scope} lessons={course.lessons} />
        {(course.visibility !== 'draft' || canEdit) && (
          <PaceSection courseId={course.id} churchId={scope.churchId} canEdit={canEdit} />
        )}
      </Column>
      {wide && <Column>{stops}</Column>}
    </Columns>
  );
}

function Course({ church: { churchId, role } }: { church: Membership }) {
  const t = useT();
  const { courseId, groupId } = useLocalSearchParams<{ courseId: string; groupId?: string }>();
  const insight = useCourseInsight({ churchId, groupId }, courseId);
  const edit = (
    <IconButton
      icon={Pencil}
      label={t('tracking.insight.edit')}
      onPress={() => router.navigate(`/editor/${courseId}`)}
    />
  );
  return (
    <Screen title={t('tracking.insight.title')} parent="/lead" broad action={leads(role) && edit}>
      <GroupFilter
        churchId={churchId}
        groupId={groupId}
        onChange={(chosen) => router.setParams({ groupId: chosen })}
      />
      {insight.data && <OutdatedNotice />}
      <Loaded query={insight}>
        {(course) => <Insight course={course} scope={{ churchId, groupId }} canEdit={leads(role)} />}
      </Loaded>
    </Screen>
  );
}

export function CourseInsightScreen() {
  return <LeadersOnly orGroupLeaders screen={Course} />;
}
