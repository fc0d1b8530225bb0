import { nextStep, withCourseDone } from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCourse } from '@/hooks/courses/useCourses';
import { useHome } from '@/hooks/home/useHome';
import { useT } from '@/lib/i18n';

/** Offers the step after a course that has just been finished. */
export function NextOnPathway({ courseId }: { courseId: string }) {
  const t = useT();
  const home = useHome(useCourse(courseId).data?.enrollment?.churchId ?? undefined).data;
  const pathways = (home?.pathways ?? [])
    .filter(({ steps }) => steps.some((step) => step.courseId === courseId))
    .map((pathway) => withCourseDone(pathway, courseId));
  const pathway = pathways.find(nextStep) ?? pathways[0];
  if (!pathway) return null;

  const next = nextStep(pathway);
  return (
    <View className="gap-1 self-stretch rounded-card border border-glass-strong bg-glass p-4">
      <Text variant="label" tone="gold">
        {next ? t('pathways.nextOn', { title: pathway.title }) : pathway.title}
      </Text>
      <Text variant="subhead" tone="white">
        {next?.title ?? t('pathways.walked')}
      </Text>
      {next?.courseId === null && (
        <Text variant="small" tone="mist">
          {t('pathways.askLeader')}
        </Text>
      )}
      {next?.courseId ? (
        <Button
          label={t('pathways.goOn')}
          icon={ArrowRight}
          look="glass"
          className="mt-2"
          onPress={() => router.replace(`/course/${next.id}`)}
        />
      ) : null}
    </View>
  );
}
