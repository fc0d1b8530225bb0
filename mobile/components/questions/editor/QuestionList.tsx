import { isChoice, MAX_QUESTIONS } from '@pathlamp/domain/questions/question';
import { clsx } from 'clsx';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { PassMarkField } from './PassMarkField';
import { PasteQuestions } from './PasteQuestions';
import { FoldedQuestion, UnfoldedQuestion } from './QuestionCard';
import { QuestionFields } from './QuestionFields';
import { asOtherKind, editable, type EditedQuestion, type TaskValues } from './questionValues';

export interface QuestionListProps {
  tasks: TaskValues;
  onChange: (change: Partial<TaskValues>) => void;
}

function placed(question: EditedQuestion, index: number, among: EditedQuestion[]) {
  const others = among.filter((other) => other !== question);
  return [...others.slice(0, index), question, ...others.slice(index)];
}

/** A lesson's questions, of which one at a time is unfolded for editing: in its place, or at a desk beside the list. */
export function QuestionList({ tasks, onChange }: QuestionListProps) {
  const t = useT();
  const wide = useIsWide();
  // The form copies its values on every change, so the list keeps its own to tell which question changed.
  const [questions, setQuestions] = useState(() => tasks.questions.map(editable));
  // It comes back if the last multiple-choice question does.
  const [passMark, setPassMark] = useState(tasks.passMark);
  const [openId, setOpenId] = useState<string>();
  const [newId, setNewId] = useState<string>();
  const [removed, setRemoved] = useState<{ question: EditedQuestion; index: number }>();
  // Trying the other kind loses no options.
  const [setAside, putAside] = useState<Record<string, EditedQuestion>>({});
  if (newId && newId !== openId) setNewId(undefined);
  const open = questions.find(({ id }) => id === openId);
  // The column beside the list is never empty: it takes the first question, or the one after a removed one.
  const nextUp = questions[removed?.index ?? 0] ?? questions.at(-1);
  if (wide && !open && nextUp) setOpenId(nextUp.id);
  const room = MAX_QUESTIONS - questions.length;
  const choices = questions.filter(isChoice).length;

  function change(next: EditedQuestion[]) {
    setQuestions(next);
    onChange({ questions: next, passMark: next.some(isChoice) ? passMark : null });
  }

  const replace = (changed: EditedQuestion) =>
    change(questions.map((other) => (other.id === changed.id ? changed : other)));

  function changeKind(question: EditedQuestion, kind: EditedQuestion['kind']) {
    if (kind === question.kind) return;
    putAside({ ...setAside, [question.id]: question });
    replace(asOtherKind(question, setAside[question.id]));
  }

  function changePassMark(next: number | null) {
    setPassMark(next);
    onChange({ passMark: next });
  }

  function add() {
    const question = editable({ kind: 'open', prompt: '' });
    change([...questions, question]);
    setOpenId(question.id);
    setNewId(question.id);
  }

  const undoAt = (index: number) =>
    removed?.index === index &&
    room > 0 && (
      <Notice message={t('questions.editor.removed')}>
        <Button
          label={t('common.undo')}
          look="plain"
          compact
          onPress={() => {
            change(placed(removed.question, index, questions));
            setRemoved(undefined);
          }}
        />
      </Notice>
    );

  const unfolded = (question: EditedQuestion, index: number) => (
    <UnfoldedQuestion
      number={index + 1}
      total={questions.length}
      onMove={(by) => change(placed(question, index + by, questions))}
      onFold={wide ? undefined : () => setOpenId(undefined)}
      onRemove={() => {
        change(questions.filter((other) => other !== question));
        setRemoved({ question, index });
      }}
    >
      <QuestionFields
        question={question}
        showsProblems={question.id !== newId}
        onChange={replace}
        onChangeKind={(kind) => changeKind(question, kind)}
      />
    </UnfoldedQuestion>
  );

  const list = (
    <View className={clsx('w-full max-w-reading gap-3 self-center px-5 pb-6', wide ? 'pt-5' : 'pt-2')}>
      {questions.map((question, index) => (
        <Fragment key={question.id}>
          {undoAt(index)}
          {question === open && !wide ? (
            unfolded(question, index)
          ) : (
            <FoldedQuestion
              question={question}
              number={index + 1}
              beside={wide ? question === open : undefined}
              onOpen={setOpenId}
            />
          )}
        </Fragment>
      ))}
      {undoAt(questions.length)}
      {questions.length === 0 && (
        <EmptyState
          icon={MessageCircleQuestionMark}
          title={t('questions.editor.none')}
          message={t('questions.editor.noneHelp')}
        />
      )}
      <View className="mb-3 flex-row flex-wrap gap-3">
        <Button
          label={t('questions.editor.add')}
          icon={Plus}
          look="secondary"
          className="grow"
          disabled={room === 0}
          onPress={add}
        />
        <PasteQuestions room={room} onAdd={(pasted) => change([...questions, ...pasted.map(editable)])} />
        {room === 0 && <Text variant="meta">{t('questions.errors.tooMany', { max: MAX_QUESTIONS })}</Text>}
      </View>
      {choices > 0 && <PassMarkField passMark={passMark} total={choices} onChange={changePassMark} />}
    </View>
  );

  return (
    <View className="w-full max-w-page flex-1 flex-row self-center">
      <View className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled">{list}</ScrollView>
      </View>
      {wide && open && (
        <View className="-ml-2.5 flex-1">
          <ScrollView key={open.id} keyboardShouldPersistTaps="handled">
            <View className="pb-6 pl-2.5 pr-5 pt-5">{unfolded(open, questions.indexOf(open))}</View>
          </ScrollView>
        </View>
      )}
    </View>
  );
}
