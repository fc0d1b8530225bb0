import type { OpenCourse } from '@pathlamp/domain/home';
import { startingSecond } from '@pathlamp/domain/progress/playback';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { DueBadge } from '@/components/assignments/DueBadge';
import { Cover, CoverThumb } from '@/components/courses/Cover';
import { LengthenedNotice } from '@/components/offline/SyncStatus';
import { PlanBadge } from '@/components/pace/PlanBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useIsCramped, useIsWide } from '@/hooks/ui/useTheme';
import { dotted, formatClock, formatPercent } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { openLesson } from '@/lib/navigation';

interface OpenProps {
  open: OpenCourse;
}

const nextLessonOf = ({ course, resume }: OpenCourse) =>
  resume &&
  dotted(t('home.lessonOf', { position: resume.position, total: course.lessonCount }), resume.title);

function ToCourse({ open: { course }, ...touchable }: OpenProps & Omit<TouchableProps, 'onPress'>) {
  return (
    <Touchable
      {...touchable}
      feedback="dim"
      aria-label={course.title}
      onPress={() => router.navigate(`/course/${course.id}`)}
    />
  );
}

function Progress({ open: { course, percent } }: OpenProps) {
  const t = useT();
  return (
    <ProgressBar
      percent={percent}
      label={t('courses.progressOf', { title: course.title })}
      caption={formatPercent(percent)}
    />
  );
}

function Resume({ open: { course, resume }, quiet }: OpenProps & { quiet?: boolean }) {
  const t = useT();
  if (!resume) return null;
  const second = startingSecond(resume.positionSec, resume.durationSec);
  return (
    <Button
      label={second > 0 ? t('home.resumeAt', { time: formatClock(second) }) : t('courses.resume')}
      icon={Play}
      look={quiet ? 'secondary' : 'primary'}
      compact={quiet}
      className="max-w-full"
      onPress={() => openLesson(course.id, resume.lessonId)}
    />
  );
}

export function LeadingCourseCard({ open }: OpenProps) {
  const [wide, cramped] = [useIsWide(), useIsCramped()];
  return (
    <Card className={wide ? 'flex-row' : 'flex-col'}>
      <View className={clsx('justify-end p-4', wide && 'w-2/5', cramped ? 'min-h-0' : 'min-h-28')}>
        <Cover course={open.course} size="card" />
        <PlanBadge plan={open.plan} />
      </View>
      <View className={clsx('gap-3', wide ? 'flex-1 p-6' : 'p-4')}>
        <ToCourse open={open} className="min-h-11 gap-1">
          <Text variant={cramped ? 'subhead' : 'heading'}>{open.course.title}</Text>
          <Text variant={cramped ? 'small' : 'body'} tone="soft" numberOfLines={cramped ? 2 : 3}>
            {nextLessonOf(open)}
          </Text>
          <DueBadge dueOn={open.dueOn} />
        </ToCourse>
        <Progress open={open} />
        <LengthenedNotice enrollment={open} />
        <Resume open={open} />
      </View>
    </Card>
  );
}

export function OpenCourseCard({ open }: OpenProps) {
  return (
    <Card className="grow justify-between gap-2 p-4 pb-3">
      <ToCourse open={open} className="min-h-11 flex-row items-center gap-3">
        <CoverThumb course={open.course} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{open.course.title}</Text>
          <Text variant="meta" numberOfLines={2}>
            {nextLessonOf(open)}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <PlanBadge plan={open.plan} />
            <DueBadge dueOn={open.dueOn} />
          </View>
        </View>
      </ToCourse>
      <LengthenedNotice enrollment={open} />
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View className="min-w-[7rem] flex-1">
          <Progress open={open} />
        </View>
        <Resume open={open} quiet />
      </View>
    </Card>
  );
}
