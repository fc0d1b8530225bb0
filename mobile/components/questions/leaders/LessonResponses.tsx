import type { QuestionInsight } from '@pathlamp/domain/questions';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { counted } from '@/components/tracking/wording';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useLessonInsight, useQuestionAnswers } from '@/hooks/questions/useMemberWork';
import type { Scope } from '@/hooks/tracking/useTracking';
import { dotted, formatCount, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

interface LessonProps {
  scope: Scope;
  lessonId: string;
}

function SharedAnswers({ scope, lessonId, question }: LessonProps & { question: QuestionInsight }) {
  const t = useT();
  const answers = useQuestionAnswers(scope, lessonId, question.id);
  return (
    <>
      <Loaded query={answers} skeletonCards={1}>
        {(items) =>
          items.map(({ id, displayName, updatedAt, text, prompt }) => (
            <View key={id} className="gap-1 rounded-input border border-line p-3">
              <Text variant="meta">{dotted(displayName, shortDay(updatedAt))}</Text>
              {prompt !== question.prompt && <Text variant="meta">{t('answers.reworded', { prompt })}</Text>}
              <Text selectable>{text}</Text>
            </View>
          ))
        }
      </Loaded>
      <ShowMore query={answers} />
    </>
  );
}

function Written({ question, ...lesson }: LessonProps & { question: QuestionInsight }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  if (question.responses === 0) return <Text variant="meta">{t('questions.leaders.noneShared')}</Text>;
  return (
    <>
      <Button
        label={
          open
            ? t('questions.leaders.hideShared')
            : t('questions.leaders.readShared', counted(question.responses))
        }
        look="secondary"
        compact
        aria-expanded={open}
        className="self-start"
        onPress={() => setOpen(!open)}
      />
      {open && <SharedAnswers {...lesson} question={question} />}
    </>
  );
}

function Choices({ question: { options, responses } }: { question: QuestionInsight }) {
  const t = useT();
  if (options.length === 0) return <Text variant="meta">{t('questions.leaders.passFirst')}</Text>;
  return (
    <>
      <Text variant="meta">{t('questions.leaders.firstChoices', counted(responses))}</Text>
      {options.map(({ id, text, right, chosen }) => (
        <View key={id}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small">{text}</Text>
            {right && <Remark icon={Check} tone="done" text={t('questions.marks.right')} />}
          </View>
          <ProgressBar
            percent={responses && (chosen / responses) * 100}
            label={text}
            caption={formatCount(chosen)}
            done={right}
          />
        </View>
      ))}
    </>
  );
}

/** For each of a lesson's questions, the answers that were shared or how the choices fell. */
export function LessonResponses(lesson: LessonProps) {
  const t = useT();
  return (
    <Loaded query={useLessonInsight(lesson.scope, lesson.lessonId)} skeletonCards={1}>
      {({ test, questions }) => (
        <View className="gap-5 px-4 pb-4">
          {test && (
            <Text variant="control" className="rounded-input bg-gold-wash p-3">
              {t('questions.leaders.passes', {
                passed: formatCount(test.passed),
                notYet: formatCount(test.notYet),
              })}
            </Text>
          )}
          {questions.map((question) => (
            <View key={question.id} className="gap-2">
              <Text variant="control" heading={3}>
                {question.prompt}
              </Text>
              {question.kind === 'open' ? (
                <Written {...lesson} question={question} />
              ) : (
                <Choices question={question} />
              )}
            </View>
          ))}
        </View>
      )}
    </Loaded>
  );
}
