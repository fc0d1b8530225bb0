import { COURSE_POINTS } from '@pathlamp/domain/progress/completion';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { CertificateButton } from '@/components/certificates/CertificateButton';
import { NextOnPathway } from '@/components/pathways/NextOnPathway';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { LampMark } from '@/components/ui/LampMark';
import { NightScreen } from '@/components/ui/NightScreen';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useMe } from '@/hooks/accounts/useMe';
import { useCourse } from '@/hooks/courses/useCourses';
import { dotted, formatPercent } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { CoverThumb } from './Cover';

const GLOW_RINGS = [208, 168, 128];

function GlowingLamp() {
  return (
    <View className="h-52 items-center justify-center">
      {GLOW_RINGS.map((size) => (
        <View
          key={size}
          className="absolute rounded-full bg-gold"
          style={{ width: size, height: size, opacity: 0.09 }}
        />
      ))}
      <View className="h-24 w-24 items-center justify-center rounded-full bg-gold">
        <LampMark size={60} tone="night" />
      </View>
    </View>
  );
}

export function CelebrationScreen() {
  const t = useT();
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const course = useCourse(courseId).data;
  const name = useMe().user.displayName ?? '';
  if (course?.enrollment?.status !== 'completed') return <Redirect href={`/course/${courseId}`} />;

  const { percent } = course.enrollment;
  return (
    <NightScreen title={t('courses.finished')}>
      <ThemeScope palette="dark" className="gap-6">
        <Entrance>
          <GlowingLamp />
        </Entrance>
        <Entrance index={2}>
          <View className="items-center gap-1">
            <Text variant="label" tone="gold" className="text-center">
              {t('courses.finished')}
            </Text>
            <Text variant="title" tone="white" heading={1} className="text-center">
              {t('courses.wellDone', { name })}
            </Text>
          </View>
        </Entrance>
        <Entrance index={4}>
          <View className="flex-row items-center gap-3 rounded-card border border-glass-strong bg-glass p-4">
            <CoverThumb course={course} />
            <View className="flex-1 gap-0.5">
              <Text variant="subhead">{course.title}</Text>
              <Text variant="meta" tone="mist">
                {dotted(
                  t('courses.lessonCount', { count: course.lessonCount }),
                  t('courses.bonus', { points: COURSE_POINTS }),
                )}
              </Text>
              <ProgressBar
                percent={percent}
                label={t('courses.progressOf', { title: course.title })}
                caption={formatPercent(percent)}
              />
            </View>
          </View>
        </Entrance>
        <CertificateButton courseId={courseId} look="gold" />
        <NextOnPathway courseId={courseId} />
        <Button
          label={t('common.goHome')}
          look="glass"
          className="-mt-3"
          onPress={() => router.dismissTo('/')}
        />
      </ThemeScope>
    </NightScreen>
  );
}
