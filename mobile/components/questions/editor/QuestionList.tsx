import { isChoice, MAX_QUESTIONS } from '@pathlamp/domain/questions/question';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { PassMarkField } from './PassMarkField';
import { PasteQuestions } from './PasteQuestions';
import { FoldedQuestion, UnfoldedQuestion } from './QuestionCard';
import { QuestionFields } from './QuestionFields';
import { editable, type EditedQuestion, type TaskValues } from './questionValues';

export interface QuestionListProps {
  tasks: TaskValues;
  onChange: (change: Partial<TaskValues>) => void;
}

function placed(question: EditedQuestion, index: number, among: EditedQuestion[]) {
  const others = among.filter((other) => other !== question);
  return [...others.slice(0, index), question, ...others.slice(index)];
}

/** A lesson's questions, of which one at a time is unfolded for editing. */
export function QuestionList({ tasks, onChange }: QuestionListProps) {
  const t = useT();
  // The form copies its values on every change, so the list keeps its own to tell which question changed.
  const [questions, setQuestions] = useState(() => tasks.questions.map(editable));
  // It comes back if the last multiple-choice question does.
  const [passMark, setPassMark] = useState(tasks.passMark);
  const [openId, setOpenId] = useState<string>();
  const [newId, setNewId] = useState<string>();
  const [removed, setRemoved] = useState<{ question: EditedQuestion; index: number }>();
  if (newId && newId !== openId) setNewId(undefined);
  const room = MAX_QUESTIONS - questions.length;
  const choices = questions.filter(isChoice).length;

  function change(next: EditedQuestion[]) {
    setQuestions(next);
    onChange({ questions: next, passMark: next.some(isChoice) ? passMark : null });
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
      onFold={() => setOpenId(undefined)}
      onRemove={() => {
        change(questions.filter((other) => other !== question));
        setRemoved({ question, index });
      }}
    >
      <QuestionFields
        question={question}
        showsProblems={question.id !== newId}
        onChange={(changed) => change(questions.map((other) => (other === question ? changed : other)))}
      />
    </UnfoldedQuestion>
  );

  return (
    <View className="w-full max-w-reading gap-3 self-center px-5 pb-6 pt-2">
      {questions.map((question, index) => (
        <Fragment key={question.id}>
          {undoAt(index)}
          {question.id === openId ? (
            unfolded(question, index)
          ) : (
            <FoldedQuestion question={question} number={index + 1} onOpen={setOpenId} />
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
}
