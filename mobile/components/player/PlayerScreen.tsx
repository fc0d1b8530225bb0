import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LessonRow } from '@/components/courses/LessonRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { ScreenChrome } from '@/components/ui/ScreenChrome';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useMembership } from '@/hooks/accounts/useMe';
import { useCourse } from '@/hooks/courses/useCourses';
import type { Visit } from '@/hooks/progress/useLessonTracker';
import { useFontScale, useIsLow, useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';
import { LessonMenu, useLinkedPart } from './LessonMenu';
import { showLesson } from './LessonSteps';
import { LessonVisit } from './LessonVisit';
import { PlayerBar } from './PlayerBar';
import { StartFromLink } from './StartFromLink';

/** The list opens this many rows above the current lesson. */
const ROWS_BEFORE = 5;

const LIST_WIDTH = 288;

function LessonList({ course, lesson }: Visit) {
  return (
    <View className="max-w-[40%] border-r border-line" style={{ width: LIST_WIDTH * useFontScale() }}>
      <Text variant="subhead" heading={2} numberOfLines={3} className="p-4">
        {course.title}
      </Text>
      <LongList
        data={course.lessons}
        keyExtractor={({ id }) => id}
        initialScrollIndex={lesson.position > ROWS_BEFORE ? lesson.position - ROWS_BEFORE : undefined}
        renderItem={({ item }) => (
          <LessonRow lesson={item} current={item === lesson} onPress={() => showLesson(item)} />
        )}
      />
    </View>
  );
}

function Player(visit: Visit) {
  const linked = useLinkedPart(visit.lesson.id);
  const [menuPage, setMenuPage] = useState(linked.page);
  const { top, left, right } = useSafeAreaInsets();
  const page = usePreferences((preferences) => preferences.readingPage);
  const [wide, low] = [useIsWide(), useIsLow()];
  return (
    <ThemeScope palette={page ?? undefined} className="flex-1">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-card" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
          <ScreenChrome title={visit.lesson.title} />
          <PlayerBar {...visit} onMenu={() => setMenuPage('menu')} />
          <LessonMenu
            key={`${visit.lesson.id}.${visit.lesson.mediaKey}`}
            {...visit}
            page={menuPage}
            onChange={setMenuPage}
          />
          <View className="flex-1 flex-row">
            {wide && !low && <LessonList {...visit} />}
            <LessonVisit
              key={`${visit.lesson.id}.${visit.lesson.mustPlay}`}
              {...visit}
              linkedStep={linked.step}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}

export function PlayerScreen() {
  const t = useT();
  const params = useLocalSearchParams<{
    courseId: string;
    lessonId: string;
    preview?: string;
    start?: string;
  }>();
  const query = useCourse(params.courseId);
  const course = query.data;
  const lesson = course?.lessons.find(({ id }) => id === params.lessonId);
  const preview = Boolean(params.preview && course?.canEdit);
  const ofOwnChurch = useMembership(course?.churchId ?? undefined);
  if (course && lesson && (course.enrollment || preview))
    return <Player course={course} lesson={lesson} preview={preview} />;

  return (
    <Screen title={t('player.lesson')}>
      {/* The copy on the device may just be too old to know the lesson. */}
      <Loaded
        query={{ ...query, data: query.isFetching ? undefined : course }}
        offlineMessage={t('player.notOnDevice')}
      >
        {({ id }) =>
          params.start && lesson && ofOwnChurch ? (
            <StartFromLink courseId={id} />
          ) : (
            <EmptyState icon={BookOpen} title={t(lesson ? 'player.enrollFirst' : 'player.removed')}>
              <Button label={t('player.backToCourse')} onPress={() => router.dismissTo(`/course/${id}`)} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
