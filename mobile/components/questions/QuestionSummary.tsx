import { tickedIn } from '@pathlamp/domain/questions';
import { isRight } from '@pathlamp/domain/questions/marking';
import type { ChoiceQuestion, OpenQuestion, Question } from '@pathlamp/domain/questions/question';
import { markStanding } from '@pathlamp/domain/questions/standing';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Asked, Worksheet } from '@/hooks/questions/useWorksheet';
import { useT } from '@/lib/i18n';
import { LookBackButton } from './LookBackButton';
import { QuestionNumber } from './QuestionNumber';
import { TestCard } from './TestCard';

const MARKS = {
  unanswered: { icon: CircleDashed, tone: 'quiet' },
  answered: { icon: CircleDot, tone: 'accent' },
  right: { icon: Check, tone: 'done' },
  missed: { icon: X, tone: 'danger' },
} as const;

function markOf(question: ChoiceQuestion, { passMark }: Asked, sheet: Worksheet) {
  const marked = passMark === null ? undefined : markStanding(question, sheet);
  if (marked) return marked.missed ? 'missed' : 'right';
  const ticked = tickedIn(sheet.ticks, question);
  if (ticked.length === 0) return 'unanswered';
  if (passMark !== null) return 'answered';
  return isRight(question, ticked) ? 'right' : 'missed';
}

interface QuestionSummaryProps {
  lesson: Asked;
  questions: Question[];
  sheet: Worksheet;
  answerMark: (question: OpenQuestion) => ReactNode;
  onOpen: (step: string | null) => void;
}

/** Every question with how it stands, under the test's result if there is one. */
export function QuestionSummary({ lesson, questions, sheet, answerMark, onOpen }: QuestionSummaryProps) {
  const t = useT();

  function choiceMark(question: ChoiceQuestion) {
    const mark = markOf(question, lesson, sheet);
    return <Remark {...MARKS[mark]} text={t(`questions.marks.${mark}`)} />;
  }

  return (
    <ScrollView>
      <View className="w-full max-w-reading gap-4 self-center px-5 pb-6 pt-2">
        <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" tone="gold-ink" heading={2}>
            {t('questions.summary')}
          </Text>
          <LookBackButton onPress={() => onOpen(null)} />
        </View>
        {lesson.passMark !== null && <TestCard lesson={lesson} sheet={sheet} />}
        <RowGroup className="border border-line">
          {questions.map((question, index) => (
            <Row
              key={question.id}
              leading={<QuestionNumber number={index + 1} />}
              title={question.prompt}
              onPress={() => onOpen(question.id)}
            >
              {question.kind === 'open' ? answerMark(question) : choiceMark(question)}
            </Row>
          ))}
        </RowGroup>
      </View>
    </ScrollView>
  );
}
