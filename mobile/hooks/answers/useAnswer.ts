import { answerText, type AnswerWrite } from '@pathlamp/domain/answers';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/hooks/client/useServices';
import { useLessonWork } from '@/hooks/questions/useLessonWork';
import { answerSubject, type UnsentAnswer } from '@/services/answers/answerWrites';
import { createSitting } from '@/services/answers/sitting';
import { isRefused } from '@/services/sync/writes';
import { useWritesNamed } from '../sync/useQueuedWrites';

const NO_ANSWER = { text: '', prompt: '', shared: false, groupLeaderIds: [], version: 0 };

/** What is being answered. Without a question, it is the note on the lesson. */
export interface AnswerPlace {
  lesson: { id: string; title: string };
  question?: { id: string; prompt: string };
}

/** One answer or note, which saves as it is typed and follows what the person's other devices write. */
export function useAnswer({ lesson, question }: AnswerPlace) {
  const { queue, sync, writeKinds } = useClient();
  const about = { lessonId: lesson.id, questionId: question?.id ?? null };
  const queued = useWritesNamed({ kind: writeKinds.answer.name, subject: answerSubject(about) });
  const unsent = queued.map(({ payload }) => payload as UnsentAnswer);
  const saved =
    useLessonWork(lesson.id).data?.answers.find(({ questionId }) => questionId === about.questionId) ??
    NO_ANSWER;
  const answer = writeKinds.answer.overlay(saved, unsent);

  const [sitting] = useState(() =>
    createSitting((write) => queue.add(writeKinds.answer, { lessonTitle: lesson.title, write }), sync.run),
  );
  const typed = useStore(sitting.state);
  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void sitting.flush());
    return () => {
      appState.remove();
      void sitting.flush();
    };
  }, [sitting]);

  const sent = typed.stored && queued.length === 0;
  // The server tidies spaces, which mustn't move under the cursor.
  const tidied = sent && typed.text !== undefined ? answerText.safeParse(typed.text).data : undefined;
  const overtaken = sent && tidied !== saved.text;

  function change(fields: Pick<AnswerWrite, 'text' | 'shared' | 'groupLeaderIds'>) {
    if (overtaken) sitting.begin({ baseVersion: saved.version });
    else if (!sitting.hasBegun()) sitting.begin(unsent.at(-1)?.write ?? {});
    sitting.change({ ...about, seen: { lessonTitle: lesson.title, prompt: question?.prompt }, ...fields });
  }

  function status() {
    if (typed.failed || queued.some(isRefused)) return 'failed';
    if (!sent) return 'unsent';
    if (overtaken && tidied && saved.text.includes(tidied)) return 'joined';
    return saved.text ? 'saved' : 'blank';
  }

  return {
    ...answer,
    text: (overtaken ? undefined : typed.text) ?? answer.text,
    /** The question as it read when this was written, if it has been reworded since. */
    earlierPrompt:
      sent && saved.text && question && saved.prompt !== question.prompt ? saved.prompt : undefined,
    status: status(),
    // Words typed into a private box stay private, even if another device has shared the answer meanwhile.
    type: (text: string) => change({ text, ...(!answer.shared && { shared: false }) }),
    share: (groupLeaderIds: string[]) => change({ shared: true, groupLeaderIds }),
    unshare: () => change({ shared: false }),
    flush: sitting.flush,
  } as const;
}
