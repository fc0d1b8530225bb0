import { questionsFromList } from '@pathlamp/domain/questions/pastedList';
import { MAX_QUESTIONS, type QuestionInput } from '@pathlamp/domain/questions/question';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';

interface PasteQuestionsProps {
  /** How many more questions the lesson can take. */
  room: number;
  onAdd: (questions: QuestionInput[]) => void;
}

export function PasteQuestions({ room, onAdd }: PasteQuestionsProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const found = useMemo(() => questionsFromList(text), [text]);
  const count = found.length;

  function add() {
    onAdd(found);
    setText('');
    setOpen(false);
  }

  return (
    <>
      <Button
        label={t('questions.editor.paste')}
        icon={ClipboardPaste}
        look="outline"
        className="grow"
        disabled={room === 0}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('questions.editor.paste')} onClose={() => setOpen(false)}>
        <TextField
          label={t('questions.editor.list')}
          hint={t('questions.editor.listHelp')}
          placeholder={t('questions.editor.listExample')}
          error={
            count > room
              ? t('questions.editor.listTooLong', { found: count, room, max: MAX_QUESTIONS })
              : undefined
          }
          multiline
          className="!min-h-44"
          value={text}
          onChangeText={setText}
        />
        <SheetActions>
          <Button
            label={t('questions.editor.addFound', { count })}
            disabled={count === 0 || count > room}
            onPress={add}
          />
        </SheetActions>
      </Sheet>
    </>
  );
}
