import type { Course, CourseDetail } from '@pathlamp/domain/courses';
import { languageName } from '@pathlamp/locales/languages';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChurchMark } from '@/components/churches/ChurchMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useGridColumns } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatLength } from '@/lib/format';
import { t, useLanguage, useT } from '@/lib/i18n';
import { Cover } from './Cover';

export function authorOf({ churchName }: Pick<Course, 'churchName'>) {
  return churchName ?? t('courses.independentAuthor');
}

export function extentOf({
  lessonCount: count,
  lengthSec,
  pace,
  plan,
}: Course & Partial<Pick<CourseDetail, 'plan'>>) {
  const every = plan?.every ?? pace;
  const length = every ? t(`pace.length.${every}`, { count }) : formatLength(lengthSec);
  return dotted(t('courses.lessonCount', { count }), count > 0 && length);
}

function Listing({ course }: { course: Course }) {
  const t = useT();
  const otherLanguage = course.language !== useLanguage() && languageName(course.language);
  const learners = course.learnerCount > 0 && t('courses.learnerCount', { count: course.learnerCount });
  return (
    <>
      {/* A screen reader would read out all that the two lines cut off. */}
      <View aria-hidden className="grow pb-1.5">
        {course.description ? (
          <Text variant="small" tone="soft" numberOfLines={2}>
            {course.description.replace(/\n+/g, ' ')}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon as={course.churchId ? Church : PenLine} tone="gold-ink" size={14} />
        <Text variant="meta" tone="ink" className="shrink">
          {authorOf(course)}
        </Text>
        <ChurchMark church={course} />
      </View>
      <Text variant="meta">{dotted(otherLanguage, extentOf(course), learners)}</Text>
    </>
  );
}

interface CourseCardProps {
  course: Course;
  /** Adds what a stranger to the course wants to know: its description, author and learners. */
  listed?: boolean;
  /** With a row to itself on a wide screen, its cover stands beside its words. */
  alone?: boolean;
  children?: ReactNode;
}

export function CourseCard({ course, listed = false, alone, children }: CourseCardProps) {
  const t = useT();
  const lying = useGridColumns() > 1 && alone;
  return (
    <Touchable className="grow rounded-card" onPress={() => router.navigate(`/course/${course.id}`)}>
      <Card className={clsx('grow', lying ? 'flex-row' : 'flex-col')}>
        <View
          className={clsx('items-start justify-end p-3', lying ? 'min-h-44 w-2/5' : 'aspect-[8/3] w-full')}
        >
          <Cover course={course} size="card" />
          <Badge label={t(`courses.topics.${course.topic}`)} look="scrim" />
        </View>
        <View className={clsx('gap-0.5', lying ? 'flex-1 justify-center p-6' : 'grow p-4')}>
          <Text variant="subhead">{course.title}</Text>
          {listed ? <Listing course={course} /> : <Text variant="meta">{extentOf(course)}</Text>}
          {children}
        </View>
      </Card>
    </Touchable>
  );
}
