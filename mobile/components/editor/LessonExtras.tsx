import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { NO_TASKS, taskFields } from '@/components/questions/editor/questionValues';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { LessonValues } from './lessonValues';
import { useFieldsStandBeside } from './WritingLayout';

interface LessonExtrasProps {
  values: LessonValues;
  children: ReactNode;
}

/**
 * Where the fields stand above the text, all but the lesson's file wait behind one row that says what they hold.
 * They unfold by themselves if one of them keeps the lesson from being saved.
 */
export function LessonExtras({ values, children }: LessonExtrasProps) {
  const t = useT();
  const beside = useFieldsStandBeside();
  const [open, setOpen] = useState(false);
  const tasks = { ...NO_TASKS, ...values };
  if (!open && (beside || !taskFields.safeParse(tasks).success)) setOpen(true);
  if (open) return children;

  const { questions, passMark, mustPlay, leaderNotes, handouts = [] } = tasks;
  const held = dotted(
    questions.length > 0 &&
      t(passMark ? 'questions.testCount' : 'questions.count', { count: questions.length }),
    handouts.length > 0 && t('handouts.count', { count: handouts.length }),
    leaderNotes && t('questions.editor.leaderNotesBriefly'),
    mustPlay && t('questions.editor.mustPlay'),
  );
  return (
    <Card>
      <Row
        icon={ListPlus}
        title={t('editor.lesson.extras')}
        detail={held}
        trailing={<Icon as={ChevronDown} tone="quiet" size={18} />}
        onPress={() => setOpen(true)}
      />
    </Card>
  );
}
