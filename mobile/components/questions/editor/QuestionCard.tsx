import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { QuestionNumber } from '../QuestionNumber';
import { type EditedQuestion, problemsOf } from './questionValues';

interface FoldedQuestionProps {
  question: EditedQuestion;
  number: number;
  /** Whether it is the one that is open beside the list. Undefined where questions unfold in place. */
  beside?: boolean;
  onOpen: (id: string) => void;
}

/** Memoised, so that typing in one question doesn't draw the other 29 again. */
export const FoldedQuestion = memo(function FoldedQuestion({
  question,
  number,
  beside,
  onOpen,
}: FoldedQuestionProps) {
  const t = useT();
  const [problem] = problemsOf(question).values();
  return (
    <Card>
      <Row
        leading={<QuestionNumber number={number} />}
        title={question.prompt.trim() || t('questions.editor.numbered', { number })}
        detail={t(`questions.editor.kinds.${question.kind}`)}
        trailing={beside === undefined ? <Icon as={ChevronDown} tone="quiet" size={18} /> : undefined}
        highlighted={beside}
        aria-expanded={beside === true}
        onPress={() => onOpen(question.id)}
      >
        {problem && !beside ? <Remark icon={CircleAlert} tone="danger" text={problem} /> : null}
      </Row>
    </Card>
  );
});

interface UnfoldedQuestionProps {
  number: number;
  total: number;
  onMove: (by: number) => void;
  onRemove: () => void;
  onFold?: () => void;
  children: ReactNode;
}

export function UnfoldedQuestion({
  number,
  total,
  onMove,
  onRemove,
  onFold,
  children,
}: UnfoldedQuestionProps) {
  const t = useT();
  return (
    <Card className="border-2 border-gold">
      <View className="flex-row flex-wrap items-center justify-end py-1.5 pl-4 pr-1.5">
        <Text variant="label" tone="gold-ink" heading={2} className="grow pt-2 min-[360px]:pt-0">
          {t('questions.editor.numbered', { number })}
        </Text>
        <View className="flex-row">
          <IconButton
            icon={ArrowUp}
            label={t('questions.editor.moveUp')}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('questions.editor.moveDown')}
            disabled={number === total}
            onPress={() => onMove(1)}
          />
          <IconButton icon={Trash} label={t('questions.editor.remove')} tone="danger" onPress={onRemove} />
          {onFold && (
            <IconButton icon={ChevronUp} label={t('questions.editor.fold')} tone="quiet" onPress={onFold} />
          )}
          <TapGuard />
        </View>
      </View>
      {children}
    </Card>
  );
}
