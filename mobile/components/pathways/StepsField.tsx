import type { Course } from '@pathlamp/domain/courses';
import { MAX_STEPS, type Pathway, stepKey, stepTitle } from '@pathlamp/domain/pathways';
import { message } from '@pathlamp/locales/message';
import { randomUUID } from 'expo-crypto';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useT } from '@/lib/i18n';
import { CoursePicker } from './CoursePicker';
import { describeStep, StepRow } from './StepRow';

type Steps = Pathway['steps'];

interface StepsProps {
  steps: Steps;
  onChange: (steps: Steps) => void;
}

function StepTools({
  steps,
  onChange,
  step,
  onRename,
}: StepsProps & { step: Steps[number]; onRename: () => void }) {
  const t = useT();
  const index = steps.indexOf(step);
  const others = steps.filter((other) => other !== step);
  const moveTo = (place: number) => ({
    disabled: place < 0 || place >= steps.length,
    onPress: () => onChange([...others.slice(0, place), step, ...others.slice(place)]),
  });
  return (
    <View className="flex-row justify-around bg-gold-wash pb-1 pl-12">
      {index < others.length && <View className="absolute bottom-0 left-[33px] top-0 w-0.5 bg-line" />}
      <IconButton icon={ArrowUp} label={t('pathways.moveUp')} {...moveTo(index - 1)} />
      <IconButton icon={ArrowDown} label={t('pathways.moveDown')} {...moveTo(index + 1)} />
      {!step.courseId && <IconButton icon={Pencil} label={t('pathways.renameStep')} onPress={onRename} />}
      <IconButton
        icon={Trash}
        label={t('pathways.removeStep')}
        tone="danger"
        onPress={() => onChange(others)}
      />
    </View>
  );
}

/** A pathway's steps, to add to and arrange. */
export function StepsField({ churchId, steps, onChange }: StepsProps & { churchId: string }) {
  const t = useT();
  const [selectedId, setSelectedId] = useState<string>();
  const [sheet, setSheet] = useState<'course' | 'realLife' | 'rename'>();
  const renamed = sheet === 'rename' ? steps.find(({ id }) => id === selectedId) : undefined;
  const close = () => setSheet(undefined);

  function addCourse({ id, title, lessonCount, visibility }: Course) {
    onChange([...steps, { id, courseId: id, title, lessonCount, published: visibility !== 'draft' }]);
    close();
  }
  function name(title: string) {
    if (renamed) onChange(steps.map((step) => (step === renamed ? { ...step, title } : step)));
    else
      onChange([...steps, { id: randomUUID(), courseId: null, title, lessonCount: null, published: true }]);
    close();
  }
  const isFree = (title: string) =>
    !steps.some((step) => step !== renamed && !step.courseId && stepKey(step.title) === stepKey(title));
  const adding = {
    look: 'secondary',
    compact: true,
    className: 'grow',
    disabled: steps.length >= MAX_STEPS,
  } as const;

  return (
    <>
      {steps.length > 0 && (
        <Card>
          {steps.map((step, index) => {
            const selected = step.id === selectedId;
            return (
              <View key={step.id}>
                <StepRow
                  step={step}
                  state={selected ? 'current' : 'ahead'}
                  first={index === 0}
                  last={index === steps.length - 1}
                  detail={describeStep(step)}
                  aria-expanded={selected}
                  trailing={<Icon as={Ellipsis} tone="quiet" />}
                  onPress={() => setSelectedId(selected ? undefined : step.id)}
                />
                {selected && (
                  <StepTools
                    steps={steps}
                    onChange={onChange}
                    step={step}
                    onRename={() => setSheet('rename')}
                  />
                )}
              </View>
            );
          })}
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...adding}
          label={t('pathways.addCourse')}
          icon={BookOpen}
          onPress={() => setSheet('course')}
        />
        <Button
          {...adding}
          label={t('pathways.addRealLife')}
          icon={Flag}
          onPress={() => setSheet('realLife')}
        />
      </View>
      <Sheet open={sheet === 'course'} title={t('pathways.addCourse')} onClose={close}>
        <CoursePicker
          churchId={churchId}
          takenIds={steps.map(({ courseId }) => courseId)}
          onPick={addCourse}
        />
      </Sheet>
      <NameSheet
        open={sheet === 'realLife' || sheet === 'rename'}
        title={t('pathways.realLife')}
        onClose={close}
        rule={stepTitle.refine(isFree, message('pathways.errors.stepTaken'))}
        label={t('pathways.stepName')}
        placeholder={t('pathways.stepPlaceholder')}
        hint={t(renamed ? 'pathways.renameHint' : 'pathways.stepHint')}
        initial={renamed?.title}
        submitLabel={t(renamed ? 'groups.done' : 'pathways.addStep')}
        onSubmit={name}
      />
    </>
  );
}
