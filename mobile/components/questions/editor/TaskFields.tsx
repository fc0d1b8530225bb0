import type { Course } from '@pathlamp/domain/courses';
import { isPlayable } from '@pathlamp/domain/media';
import { readingUnlocks } from '@pathlamp/domain/progress/playback';
import { translate } from '@pathlamp/locales/message';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import type { LessonValues } from '@/components/editor/lessonValues';
import { PreviewDialog } from '@/components/editor/PreviewDialog';
import { Remark } from '@/components/tracking/Remark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { DraftForm } from '@/hooks/editor/useDraftForm';
import { useT } from '@/lib/i18n';
import { paragraphsOf } from '@/lib/paragraphs';
import { QuestionsEditor } from './QuestionsEditor';
import { NO_TASKS, taskFields, type TaskValues } from './questionValues';

function unlockedBy({ media, bodyHtml }: LessonValues, mustPlay: boolean) {
  if (!media) return 'text';
  const { mediaType } = media;
  if (mediaType === 'image' || mediaType === 'pdf') return mediaType;
  if (mustPlay) return 'mustPlay';
  const textLength = paragraphsOf(bodyHtml).join('').length;
  return readingUnlocks({ mediaType, textLength, mustPlay }) ? 'playOrRead' : 'play';
}

/** What a lesson asks of its learners and tells their leaders, over the line that says what unlocks it. */
export function TaskFields({ course, draft }: { course: Course; draft: DraftForm<LessonValues> }) {
  const t = useT();
  const { form, values } = draft;
  const [open, setOpen] = useState<'questions' | 'notes'>();
  const tasks: TaskValues = { ...NO_TASKS, ...draft.saved.values, ...values };
  const { questions, passMark, mustPlay, leaderNotes } = tasks;
  const close = () => setOpen(undefined);

  const issues = open === 'questions' ? [] : (taskFields.safeParse(tasks).error?.issues ?? []);
  const notesProblem = issues.find(({ path }) => path[0] === 'leaderNotes')?.message;
  const unfinished = issues.find(({ path }) => path[0] === 'questions')?.path[1];

  function change(changed: Partial<TaskValues>) {
    for (const field of Object.keys(changed) as (keyof TaskValues)[])
      if (changed[field] !== tasks[field]) form.setValue(field, changed[field]);
  }

  return (
    <>
      {values.media && isPlayable(values.media.mediaType) && (
        <Card>
          <ToggleRow
            title={t('questions.editor.mustPlay')}
            detail={t('questions.editor.mustPlayHelp')}
            value={mustPlay}
            onChange={(value) => change({ mustPlay: value })}
          />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(passMark ? 'questions.testCount' : 'questions.editor.open', { count: questions.length })}
          icon={MessageCircleQuestionMark}
          look="secondary"
          compact
          className="grow"
          onPress={() => setOpen('questions')}
        />
        <Button
          label={t('questions.editor.leaderNotesBriefly')}
          icon={leaderNotes ? NotebookPen : Plus}
          look="secondary"
          compact
          className="grow"
          onPress={() => setOpen('notes')}
        />
      </View>
      {unfinished !== undefined && (
        <Notice
          tone="danger"
          message={t('questions.editor.unfinished', { number: Number(unfinished) + 1 })}
        />
      )}
      {notesProblem ? <Notice tone="danger" message={translate(t, notesProblem)} /> : null}
      <Remark
        icon={LockOpen}
        tone="soft"
        text={t(
          `questions.editor.${passMark ? 'unlockedWithTest' : 'unlocked'}.${unlockedBy(values, mustPlay)}`,
        )}
      />
      {open === 'questions' && (
        <QuestionsEditor
          key={draft.revision}
          tasks={tasks}
          onChange={change}
          onClose={close}
          preview={(onClose) => (
            <PreviewDialog
              course={course}
              values={{ ...values, ...tasks }}
              firstStep={questions[0]?.id}
              onClose={onClose}
            />
          )}
        />
      )}
      <Sheet open={open === 'notes'} title={t('questions.editor.leaderNotes')} onClose={close}>
        <TextField
          label={t('questions.editor.notes')}
          hint={t('questions.editor.notesHelp')}
          error={notesProblem && translate(t, notesProblem)}
          multiline
          className="!min-h-44"
          value={leaderNotes}
          onChangeText={(text) => change({ leaderNotes: text })}
        />
        <SheetActions>
          <Button label={t('answers.done')} onPress={close} />
        </SheetActions>
      </Sheet>
    </>
  );
}
