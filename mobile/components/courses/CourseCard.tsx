import type { Course } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatLength } from '@/lib/format';
import { t } from '@/locales';
import { Cover } from './Cover';

export function authorOf(course: Course) {
  return course.churchName ?? t('courses.independentAuthor');
}

export function extentOf({ lessonCount, lengthSec }: Course) {
  return dotted(t('courses.lessonCount', { count: lessonCount }), lessonCount > 0 && formatLength(lengthSec));
}

/** A `listed` card also names the author and counts the learners. */
export function CourseCard({ course, listed = false }: { course: Course; listed?: boolean }) {
  const learners =
    listed && course.learnerCount > 0 && t('courses.learnerCount', { count: course.learnerCount });
  return (
    <Touchable className="grow rounded-card" onPress={() => router.navigate(`/course/${course.id}`)}>
      <Card className="grow">
        <View className="h-33 items-start justify-end p-3">
          <Cover course={course} size="card" />
          <Badge label={t(`courses.topics.${course.topic}`)} look="scrim" />
        </View>
        <View className="gap-0.5 p-4">
          <Text variant="subhead">{course.title}</Text>
          {listed && (
            <Text variant="meta" tone="soft">
              {authorOf(course)}
            </Text>
          )}
          <Text variant="meta">{dotted(extentOf(course), learners)}</Text>
        </View>
      </Card>
    </Touchable>
  );
}
