import { COURSE_STAGES, type MemberFilter } from '@pathlamp/domain/tracking';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chips';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useCourseInsight, useDashboard } from '@/hooks/tracking/useTracking';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

export interface FilterProps {
  churchId: string;
  filter: MemberFilter;
  onChange: (change: MemberFilter) => void;
}

const STAGES = ['enrolled', ...COURSE_STAGES] as const;

export function CourseFilter({ churchId, filter, onChange }: FilterProps) {
  const t = useT();
  const { groupId, courseId, stage, lessonId } = filter;
  const [open, setOpen] = useState(false);
  const dashboard = useDashboard({ churchId, groupId });
  const insight = useCourseInsight({ churchId, groupId }, lessonId && courseId);
  const lesson = insight.data?.lessons.find(({ id }) => id === lessonId);
  const label = dotted(
    lesson && t('tracking.filters.atLesson', { position: lesson.position }),
    stage && t(`tracking.filters.stages.${stage}`),
    dashboard.data?.courses.find(({ id }) => id === courseId)?.title ?? t('tracking.filters.course'),
  );
  const choose = (id: string | undefined, place?: MemberFilter['stage']) =>
    onChange({ courseId: id, stage: place, lessonId: undefined });

  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        label={label}
        chosen={Boolean(courseId)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('tracking.filters.course')} onClose={() => setOpen(false)}>
        <Loaded query={dashboard}>
          {({ courses }) => (
            <View role="radiogroup" aria-label={t('tracking.filters.course')} className="gap-2">
              <ChoiceCard
                title={t('tracking.filters.anyCourse')}
                chosen={!courseId}
                onPress={() => choose(undefined)}
              />
              {courses.map(({ id, title }) => (
                <ChoiceCard key={id} title={title} chosen={id === courseId} onPress={() => choose(id)}>
                  <Chips<(typeof STAGES)[number] | undefined>
                    label={t('tracking.filters.stage')}
                    options={STAGES.map((value) => ({ value, label: t(`tracking.filters.stages.${value}`) }))}
                    value={lessonId ? undefined : (stage ?? 'enrolled')}
                    onChange={(value) => choose(id, value === 'enrolled' ? undefined : value)}
                  />
                </ChoiceCard>
              ))}
            </View>
          )}
        </Loaded>
        <SheetActions>
          <Button label={t('tracking.filters.apply')} onPress={() => setOpen(false)} />
        </SheetActions>
      </Sheet>
    </>
  );
}
