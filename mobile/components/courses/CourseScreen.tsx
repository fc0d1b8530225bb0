import type { CourseDetail } from '@pathlamp/domain/courses';
import { currentPosition } from '@pathlamp/domain/pace/plan';
import { nextLesson } from '@pathlamp/domain/progress/completion';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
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
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { goBack, openLesson } from '@/lib/navigation';
import { CourseActions } from './CourseActions';
import { CourseHeader, LessonsHeading } from './CourseHeader';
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

/** On a wide screen the lessons stand beside the rest, and elsewhere they follow it. */
function CoursePage({ course, wide }: { course: CourseDetail; wide: boolean }) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { scrolled, onScroll } = useScrollOffset();
  const { enrollment, lessons } = course;
  const next = enrollment && nextLesson(lessons);
  const planned = currentPosition(course.plan, useToday());
  const list = (
    <LongList
      data={lessons}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      onScroll={wide ? undefined : onScroll}
      scrollEventThrottle={16}
      ListHeaderComponent={
        <>
          {!wide && <CourseHeader course={course} />}
          <LessonsHeading course={course} />
        </>
      }
      contentContainerStyle={
        wide ? { paddingTop: top + 20, paddingBottom: bottom + 32 } : { paddingBottom: 32 }
      }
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
  );
  return (
    <View className="flex-1 flex-row bg-page">
      <ScreenChrome title={course.title} darkTop={!wide} />
      <View
        className={clsx(
          'flex-1 border-line',
          wide ? 'max-w-reading border-r bg-card' : 'max-w-full border-r-0 bg-page',
        )}
      >
        <TopBar course={course} scrolled={scrolled} />
        {wide ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            scrollEventThrottle={16}
            style={{ marginLeft: left }}
          >
            <CourseHeader course={course} />
          </ScrollView>
        ) : (
          list
        )}
        <View style={{ marginLeft: wide ? left : 0 }}>
          <CourseActions course={course} />
        </View>
      </View>
      {wide && (
        <View className="flex-1" style={{ marginRight: right }}>
          {list}
        </View>
      )}
    </View>
  );
}

export function CourseScreen() {
  const t = useT();
  const course = useCourse(useLocalSearchParams<{ courseId: string }>().courseId);
  const { data } = course;
  const wide = useIsWide();
  if (data) return <CoursePage key={String(wide)} course={data} wide={wide} />;
  return (
    <Screen title={t('courses.course')}>
      <Pending query={course} />
    </Screen>
  );
}
