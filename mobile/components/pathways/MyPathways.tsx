import type { Home } from '@pathlamp/domain/home';
import { type MyPathway, nextStep, type Step } from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { View } from 'react-native';
import { DueBadge } from '@/components/assignments/DueBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { StepColumn, StepRow } from './StepRow';

const STEPS_AT_A_GLANCE = 4;

interface Walk {
  pathway: MyPathway;
  home: Home;
}

const dueOnOf = ({ courseId }: Step, home: Home) => home.assigned.find(({ id }) => id === courseId)?.dueOn;

function MyStep({ step, pathway, home }: Walk & { step: MyPathway['steps'][number] }) {
  const t = useT();
  const { courseId, lessonCount, done } = step;
  const open = home.continueLearning.find((course) => course.courseId === courseId);
  const Stop = useIsWide() ? StepColumn : StepRow;
  const isNext = step === nextStep(pathway);
  const unfinished = isNext ? 'current' : 'ahead';

  function detail() {
    if (open) return t('pathways.percentDone', { percent: open.percent });
    if (lessonCount !== null) return t('courses.lessonCount', { count: lessonCount });
    return t(done ? 'pathways.realLife' : 'pathways.leaderTicks');
  }

  return (
    <Stop
      step={step}
      state={done ? 'done' : unfinished}
      first={step === pathway.steps[0]}
      last={step === pathway.steps.at(-1)}
      detail={dotted(isNext && t('pathways.next'), detail())}
      onPress={courseId ? () => router.navigate(`/course/${courseId}`) : undefined}
    >
      <DueBadge dueOn={dueOnOf(step, home)} />
    </Stop>
  );
}

/** The next step with its neighbours, and any course that has a due date. A finished pathway folds away. */
function stepsAtAGlance({ pathway, home }: Walk) {
  const { steps } = pathway;
  const next = nextStep(pathway);
  if (!next) return [];
  const from = Math.max(0, Math.min(steps.indexOf(next) - 1, steps.length - STEPS_AT_A_GLANCE));
  const near = steps.slice(from, from + STEPS_AT_A_GLANCE);
  return steps.filter((step) => near.includes(step) || dueOnOf(step, home));
}

function PathwayCard({ pathway, home }: Walk) {
  const t = useT();
  const [whole, setWhole] = useState(false);
  const { title, steps, optional, dueOn } = pathway;
  const [done, total] = [steps.filter((step) => step.done).length, steps.length];
  const wide = useIsWide();
  const glance = stepsAtAGlance({ pathway, home });
  return (
    <Card>
      <View className="gap-1 border-b border-line p-4">
        <Text variant="subhead" heading={3}>
          {title}
        </Text>
        {optional && <Text variant="meta">{t('assignments.optional')}</Text>}
        <ProgressBar
          percent={(done / total) * 100}
          done={done === total}
          label={t('courses.progressOf', { title })}
          caption={done === total ? t('pathways.finished') : t('pathways.progress', { done, total })}
        />
        {done < total && <DueBadge dueOn={dueOn} />}
      </View>
      <View className={wide ? 'flex-row flex-wrap' : 'flex-col'}>
        {(whole ? steps : glance).map((step) => (
          <MyStep key={step.id} step={step} pathway={pathway} home={home} />
        ))}
      </View>
      {glance.length < total && (
        <Button
          label={t(whole ? 'pathways.showFewer' : 'pathways.showAll')}
          look="plain"
          compact
          aria-expanded={whole}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Card>
  );
}

/** The learner’s pathways on Home. */
export function MyPathways({ home }: { home: Home }) {
  const t = useT();
  if (home.pathways.length === 0) return null;
  return (
    <Section title={t('pathways.yours', { count: home.pathways.length })} icon={Route}>
      {home.pathways.map((pathway) => (
        <PathwayCard key={pathway.id} pathway={pathway} home={home} />
      ))}
    </Section>
  );
}
