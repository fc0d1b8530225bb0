import { tickedIn } from '@pathlamp/domain/questions';
import { isRight } from '@pathlamp/domain/questions/marking';
import type { ChoiceQuestion } from '@pathlamp/domain/questions/question';
import { markStanding } from '@pathlamp/domain/questions/standing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { OptionPassages } from '@/components/bibles/LinkedText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Worksheet } from '@/hooks/questions/useWorksheet';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useT } from '@/lib/i18n';
import { useReducedMotion } from '@/stores/motion';
import { OptionCard } from './OptionCard';
import { QuestionStep, type StepPlace } from './QuestionStep';
import { QuestionText } from './QuestionText';

function Feedback({ right, explanation }: { right: boolean; explanation: string | undefined }) {
  const t = useT();
  const verdict = t(right ? 'questions.wasRight' : 'questions.wasWrong');
  useAnnouncement(verdict);
  return (
    <View role="status" className="gap-2 rounded-card bg-gold-wash p-4">
      <View className="flex-row items-center gap-2">
        <Icon as={right ? CircleCheck : Lightbulb} tone={right ? 'done' : 'gold-ink'} />
        <Text variant="strong" className="shrink">
          {verdict}
        </Text>
      </View>
      {explanation ? <QuestionText text={explanation} /> : null}
    </View>
  );
}

interface OptionsProps {
  question: ChoiceQuestion;
  chosenIds: string[];
  showsKey: boolean;
  /** Without it, the choice can't be changed. */
  onChoose?: (optionIds: string[]) => void;
}

function Options({ question: { prompt, options, several }, chosenIds, showsKey, onChoose }: OptionsProps) {
  const t = useT();
  const toggled = (id: string) =>
    chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id];
  return (
    <>
      {several && (
        <Text variant="small" tone="soft" className="-mb-1 -mt-3">
          {t('questions.chooseSeveral')}
        </Text>
      )}
      <View role={several ? 'group' : 'radiogroup'} aria-label={prompt} className="gap-3">
        {options.map(({ id, text, right }) => (
          <OptionCard
            key={id}
            text={text}
            several={several}
            chosen={chosenIds.includes(id)}
            right={showsKey ? right : undefined}
            disabled={!onChoose}
            onPress={() => onChoose?.(several ? toggled(id) : [id])}
          />
        ))}
      </View>
      <OptionPassages options={options} />
    </>
  );
}

interface ChoiceStepProps {
  question: ChoiceQuestion;
  place: StepPlace;
  sheet: Worksheet;
}

/** One option is answered by the tap itself. Several are ticked first, and then checked. */
export function PracticeStep({ question, place, sheet }: ChoiceStepProps) {
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const still = useReducedMotion();
  const [tried, setTried] = useState<{ optionIds: string[]; checked: boolean }>();
  const chosenIds = tried?.optionIds ?? tickedIn(sheet.ticks, question);
  const checked = tried?.checked ?? chosenIds.length > 0;

  function choose(optionIds: string[], check = !question.several) {
    setTried({ optionIds, checked: check });
    if (check) sheet.tick(question, optionIds);
  }

  const check = { label: t('questions.check'), onPress: () => choose(chosenIds, true) };
  return (
    <QuestionStep
      question={question}
      place={place}
      scroller={scroller}
      action={!checked && chosenIds.length > 0 ? check : undefined}
    >
      <Options question={question} chosenIds={chosenIds} showsKey={checked} onChoose={choose} />
      {checked && (
        <View onLayout={() => tried && scroller.current?.scrollToEnd({ animated: !still })}>
          <Feedback right={isRight(question, chosenIds)} explanation={question.explanation} />
        </View>
      )}
    </QuestionStep>
  );
}

export function TestStep({ question, place, sheet }: ChoiceStepProps) {
  const t = useT();
  const { passed } = sheet.test;
  const marked = markStanding(question, sheet);
  // Held here too, since a second tap can come before the first has been stored.
  const [tapped, setTapped] = useState<string[]>();
  const chosenIds = passed ? (marked?.chosenIds ?? []) : (tapped ?? tickedIn(sheet.ticks, question));

  function choose(optionIds: string[]) {
    setTapped(optionIds);
    sheet.tick(question, optionIds);
  }

  return (
    <QuestionStep question={question} place={place}>
      <Options
        question={question}
        chosenIds={chosenIds}
        showsKey={passed}
        onChoose={passed || sheet.awaitsMarking ? undefined : choose}
      />
      {marked && passed && <Feedback right={!marked.missed} explanation={question.explanation} />}
      {marked?.missed && !passed && <Notice tone="idle" message={t('questions.missedLastTime')} />}
    </QuestionStep>
  );
}
