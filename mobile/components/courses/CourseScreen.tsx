import type { CourseDetail } from '@pathlamp/domain/courses';
import { currentPosition } from '@pathlamp/domain/pace/plan';
import { nextLesson } from '@pathlamp/domain/progress/completion';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CourseBookletButton } from '@/components/booklets/BookletControls';
import { RowSlice } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { ScreenChrome } from '@/components/ui/ScreenChrome';
import { MOTION, TOPIC_GRADIENTS } from '@/constants/theme';
import { useCourse } from '@/hooks/courses/useCourses';
import { useScrollOffset } from '@/hooks/ui/useScrollOffset';
import { useToday } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';
import { goBack, openLesson } from '@/lib/navigation';
import { CourseActions } from './CourseActions';
import { CourseHeader } from './CourseHeader';
import { LessonRow } from './LessonRow';

/** Floats over the cover, and turns solid as the lessons scroll under it. */
function TopBar({ course, scrolled }: { course: CourseDetail; scrolled: Animated.Value }) {
  const t = useT();
  const { top, left, right } = useSafeAreaInsets();
  const opacity = scrolled.interpolate({
    inputRange: MOTION.fold,
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity, backgroundColor: TOPIC_GRADIENTS[course.topic][0] }]}
      />
      <View className="flex-row gap-2 px-4 py-2">
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          look="scrim"
          className="mr-auto"
          onPress={goBack}
        />
        {(course.enrollment || course.canEdit) && course.lessons.length > 0 && (
          <CourseBookletButton course={course} />
        )}
        {course.canEdit && (
          <IconButton
            icon={Pencil}
            label={t('courses.edit')}
            look="scrim"
            onPress={() => router.navigate(`/editor/${course.id}`)}
          />
        )}
      </View>
    </View>
  );
}

function CoursePage({ course }: { course: CourseDetail }) {
  const { scrolled, onScroll } = useScrollOffset();
  const { enrollment, lessons } = course;
  const next = enrollment && nextLesson(lessons);
  const planned = currentPosition(course.plan, useToday());
  return (
    <View className="flex-1 bg-page">
      <ScreenChrome title={course.title} darkTop />
      <TopBar course={course} scrolled={scrolled} />
      <LongList
        data={lessons}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        onScroll={onScroll}
        scrollEventThrottle={16}
        ListHeaderComponent={<CourseHeader course={course} />}
        contentContainerStyle={{ paddingBottom: 32 }}
        renderItem={({ item: lesson, index }) => (
          <View className="w-full max-w-reading self-center px-5">
            <RowSlice index={index} count={lessons.length}>
              <LessonRow
                lesson={lesson}
                current={lesson === next}
                plannedForThis={lesson.position === planned ? course.plan?.every : undefined}
                isNew={enrollment?.status === 'completed' && !lesson.completed}
                onPress={enrollment ? () => openLesson(course.id, lesson.id) : undefined}
              />
            </RowSlice>
          </View>
        )}
      />
      <CourseActions course={course} />
    </View>
  );
}

export function CourseScreen() {
  const t = useT();
  const course = useCourse(useLocalSearchParams<{ courseId: string }>().courseId);
  if (course.data) return <CoursePage course={course.data} />;
  return (
    <Screen title={t('courses.course')}>
      <Pending query={course} />
    </Screen>
  );
}
