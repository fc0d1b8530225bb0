import { leads, type Membership } from '@pathlamp/domain/churches';
import type { CourseInsight, MemberFilter } from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { CoverThumb } from '@/components/courses/Cover';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCourseInsight } from '@/hooks/tracking';
import { dotted, formatCount } from '@/lib/format';
import { t } from '@/locales';
import { LeadersOnly } from './LeadersOnly';
import { openMembers } from './navigation';
import { counted, countsOf } from './wording';

const FILLS = { waiting: 'bg-field', stalled: 'bg-gold', moving: 'bg-steady', finished: 'bg-done' };

interface Place {
  title: string;
  parts: [keyof typeof FILLS, number][];
  filter: MemberFilter;
}

const sizeOf = ({ parts }: Place) => parts.reduce((sum, [, count]) => sum + count, 0);

function placesIn({ notStarted, lessons, completed }: CourseInsight): Place[] {
  return [
    {
      title: t('tracking.filters.stages.not-started'),
      parts: [['waiting', notStarted]],
      filter: { stage: 'not-started' },
    },
    ...lessons.map(({ id, position, title, stalled, active }): Place => ({
      title: t('tracking.insight.lesson', { position, title }),
      parts: [
        ['stalled', stalled],
        ['moving', active],
      ],
      filter: { lessonId: id },
    })),
    {
      title: t('tracking.filters.stages.completed'),
      parts: [['finished', completed]],
      filter: { stage: 'completed' },
    },
  ];
}

function Bar({ place, longest, onPress }: { place: Place; longest: number; onPress: () => void }) {
  const parts = place.parts.filter(([, count]) => count > 0);
  if (parts.length === 0) return <Row title={place.title} detail={t('tracking.insight.nobodyHere')} />;
  return (
    <Row title={place.title} onPress={onPress}>
      <View className="my-1 h-3 flex-row gap-0.5">
        {parts.map(([kind, count]) => (
          <View
            key={kind}
            className={clsx('min-w-1.5 shrink rounded-[4px]', FILLS[kind])}
            style={{ width: `${(100 * count) / longest}%` }}
          />
        ))}
      </View>
      <Text variant="meta">
        {dotted(
          ...parts.map(([kind, count]) => t(`tracking.insight.parts.${kind}`, { total: formatCount(count) })),
        )}
      </Text>
    </Row>
  );
}

function Insight({ course, groupId }: { course: CourseInsight; groupId: string | undefined }) {
  const places = placesIn(course);
  const longest = Math.max(...places.map(sizeOf));
  const [worst] = course.lessons.filter(({ stalled }) => stalled > 0).sort((a, b) => b.stalled - a.stalled);
  return (
    <>
      <Card className="flex-row items-center gap-3.5 p-4">
        <CoverThumb course={course} />
        <View className="flex-1 gap-0.5">
          <Text variant="subhead" heading={2}>
            {course.title}
          </Text>
          <Text variant="meta">{countsOf(course)}</Text>
        </View>
      </Card>
      <Section title={t('tracking.insight.stops')} icon={ChartBar}>
        {worst && (
          <Notice
            tone="idle"
            icon={Lightbulb}
            message={t('tracking.insight.worst', { ...worst, ...counted(worst.stalled) })}
          />
        )}
        <RowGroup>
          {places.map((place) => (
            <Bar
              key={place.title}
              place={place}
              longest={longest}
              onPress={() => openMembers({ ...place.filter, courseId: course.id, groupId })}
            />
          ))}
        </RowGroup>
        <Text variant="meta">{t('tracking.insight.help')}</Text>
      </Section>
    </>
  );
}

function Course({ church: { churchId, role } }: { church: Membership }) {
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
    <Screen title={t('tracking.insight.title')} parent="/lead" action={leads(role) && edit}>
      <GroupFilter
        churchId={churchId}
        groupId={groupId}
        onChange={(chosen) => router.setParams({ groupId: chosen })}
      />
      <Loaded query={insight}>{(course) => <Insight course={course} groupId={groupId} />}</Loaded>
    </Screen>
  );
}

export function CourseInsightScreen() {
  return <LeadersOnly orGroupLeaders screen={Course} />;
}
