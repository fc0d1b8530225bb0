import type { CourseDetail } from '@pathlamp/domain/courses';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import Church from 'lucide-react-native/icons/church';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChurchMark, NamesakeNotice } from '@/components/churches/ChurchMark';
import { PublicCourseActions } from '@/components/marketplace/PublicCourseActions';
import { CourseDownload } from '@/components/offline/CourseDownload';
import { LengthenedNotice } from '@/components/offline/SyncStatus';
import { PlanCard } from '@/components/pace/PlanCard';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FIXED_COLORS } from '@/constants/theme';
import { useIsLow, useIsWide } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { authorOf, extentOf } from './CourseCard';
import { Cover } from './Cover';

const { scrim } = FIXED_COLORS;

function Banner({ course }: { course: CourseDetail }) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const [wide, low] = [useIsWide(), useIsLow()];
  return (
    <View
      className={clsx('justify-end', wide && !low ? 'min-h-96' : 'min-h-62')}
      style={{ paddingTop: top + 64 }}
    >
      <Cover course={course} size="hero" />
      <View className="pt-10">
        {/* Keeps white text readable on any photo, and on a drawing's sails and pages. */}
        <LinearGradient
          colors={['transparent', scrim]}
          locations={[0, 0.45]}
          style={StyleSheet.absoluteFill}
        />
        <View className="w-full max-w-reading gap-2 self-center px-5 pb-5">
          <View className="flex-row flex-wrap gap-2">
            <Badge label={t(`courses.topics.${course.topic}`)} look="gold" />
            {course.visibility === 'public' && <ChurchMark church={course} />}
            {course.canEdit && course.visibility === 'draft' && (
              <Badge label={t(course.archived ? 'courses.archived' : 'courses.draft')} look="scrim" />
            )}
          </View>
          <Text variant="hero" tone="white" heading={1}>
            {course.title}
          </Text>
          <View className="flex-row items-center gap-2">
            <Icon as={Church} tone="white" size={16} />
            <Text variant="small" tone="white" className="shrink">
              {dotted(authorOf(course), extentOf(course))}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

export function CourseHeader({ course }: { course: CourseDetail }) {
  const t = useT();
  const { enrollment, copiedFrom, title, lessons } = course;
  return (
    <>
      <Banner course={course} />
      <View className="w-full max-w-reading gap-4 self-center px-5 pb-3 pt-5">
        <NamesakeNotice church={course} />
        {enrollment && <LengthenedNotice enrollment={enrollment} />}
        {course.description ? <Text tone="soft">{course.description}</Text> : null}
        {copiedFrom && (
          <Text variant="meta">
            {copiedFrom.author
              ? t('courses.credit', { title: copiedFrom.title, author: copiedFrom.author })
              : t('courses.creditIndependent', { title: copiedFrom.title })}
          </Text>
        )}
        {enrollment && (
          <ProgressBar
            percent={enrollment.percent}
            done={enrollment.status === 'completed'}
            label={t('courses.progressOf', { title })}
            caption={t('courses.progress', {
              completed: enrollment.completedLessons,
              total: lessons.length,
              percent: enrollment.percent,
            })}
          />
        )}
        <PlanCard course={course} />
        {course.visibility === 'public' && <PublicCourseActions course={course} />}
      </View>
    </>
  );
}

export function LessonsHeading({ course }: { course: CourseDetail }) {
  const t = useT();
  return (
    <View className="w-full max-w-reading self-center px-5 pb-3 pt-1">
      <Section
        title={t('courses.lessons')}
        icon={ListChecks}
        action={course.enrollment && <CourseDownload course={course} />}
      >
        {course.lessons.length === 0 && <Text tone="soft">{t('courses.noLessons')}</Text>}
      </Section>
    </View>
  );
}
