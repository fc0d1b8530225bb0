import type { Question } from '@pathlamp/domain/questions/question';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Footer } from '@/components/ui/Screen';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { LookBackButton } from './LookBackButton';
import { QuestionText } from './QuestionText';

/** A longer prompt is set smaller. */
const SHORT_PROMPT = 140;

/** Where a question stands among the others, and the ways on from it. */
export interface StepPlace {
  number: number;
  total: number;
  onPrevious: () => void;
  onNext: () => void;
  onSummary: () => void;
  onLookBack: () => void;
}

interface QuestionStepProps {
  question: Question;
  place: StepPlace;
  /** Stands in for the way to the next question. */
  action?: ButtonProps;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

/** One question on a page of its own. */
export function QuestionStep({ question, place, action, scroller, children }: QuestionStepProps) {
  const t = useT();
  const { number, total } = place;
  const counter = t('questions.counter', { number, total });
  const main = action ?? {
    label: t(number < total ? 'questions.next' : 'questions.finish'),
    onPress: place.onNext,
  };
  // With large text, the main button needs this one's room in the footer.
  const cramped = useIsCramped();
  const toSummary = (
    <IconButton
      icon={ListChecks}
      label={t('questions.all')}
      look={cramped ? 'plain' : 'outline'}
      onPress={place.onSummary}
    />
  );
  useAnnouncement(`${counter}. ${question.prompt}`);
  return (
    <>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-reading gap-5 self-center px-5 pb-6 pt-2">
          <View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="label" tone="gold-ink">
                {counter}
              </Text>
              <LookBackButton onPress={place.onLookBack} />
              {cramped && toSummary}
            </View>
            {total > 1 && <ProgressBar percent={(number / total) * 100} label={counter} />}
          </View>
          <QuestionText
            text={question.prompt}
            variant={question.prompt.length > SHORT_PROMPT ? 'subhead' : 'heading'}
            heading={2}
          />
          {children}
        </View>
      </ScrollView>
      <Footer>
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={ChevronLeft}
            label={t('questions.previous')}
            look="outline"
            onPress={place.onPrevious}
          />
          <Button {...main} className="shrink grow" />
          {!cramped && toSummary}
          <TapGuard key={main.label} />
        </View>
      </Footer>
    </>
  );
}
