import { LAST_STEP } from '@pathlamp/domain/questions';
import type { OpenQuestion } from '@pathlamp/domain/questions/question';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AnswerBox, AnswerMark } from '@/components/answers/AnswerBox';
import { ScriptureScope } from '@/components/bibles/ScriptureScope';
import { PrintedLesson } from '@/components/booklets/PrintedLesson';
import { RefusedWrites } from '@/components/offline/SyncStatus';
import { QuestionsView } from '@/components/questions/QuestionsView';
import { TRIAL_ANSWERS } from '@/components/questions/trialAnswers';
import { useTestAction } from '@/components/questions/useTestAction';
import { ErrorState } from '@/components/ui/Loaded';
import { Spinner } from '@/components/ui/Spinner';
import { useLessonText } from '@/hooks/player/useLessonContent';
import { useLessonTracker, type Visit } from '@/hooks/progress/useLessonTracker';
import { useTrialWorksheet, useWorksheet } from '@/hooks/questions/useWorksheet';
import { useT } from '@/lib/i18n';
import { LessonLanguage } from './lessonLanguage';
import { LessonView } from './LessonView';
import { PlayerFooter } from './PlayerFooter';

function MissingText({ text }: { text: ReturnType<typeof useLessonText> }) {
  const t = useT();
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      {text.isFetching ? (
        <Spinner large />
      ) : (
        <ErrorState
          error={text.error}
          offlineMessage={t('player.notOnDevice')}
          onRetry={() => text.refetch()}
        />
      )}
    </ScrollView>
  );
}

/** Reading may have unlocked a recording before it had to be played, and doing it together unlocks any lesson. */
function useTracker(visit: Visit, attended: boolean) {
  const lesson = useMemo(() => {
    const { mustPlay, completed, unlocked } = visit.lesson;
    return {
      ...visit.lesson,
      unlocked: unlocked && (completed || !mustPlay),
      granted: attended || completed,
    };
  }, [visit.lesson, attended]);
  return useLessonTracker({ ...visit, lesson });
}

/** One visit to a lesson: its reading, and after that its questions. */
export function LessonVisit({ linkedStep, ...visit }: Visit & { linkedStep: string | undefined }) {
  const t = useT();
  const { course, lesson, preview } = visit;
  const [own, trial] = [useWorksheet(lesson, !preview && lesson.questionCount > 0), useTrialWorksheet()];
  const sheet = preview ? trial : own;
  const text = useLessonText(lesson, own.test.passed);
  const tracker = useTracker(visit, sheet.attended);
  const unlocked = useStore(tracker.state, (state) => state.unlocked);

  // An unfinished lesson opens where they stopped. The device's copy says where until the server has.
  const [chosen, choose] = useState(linkedStep ?? (lesson.completed ? null : undefined));
  const step = chosen === undefined ? sheet.step : chosen;
  if (chosen === undefined && own.isCurrent) choose(step);
  function open(next: string | null) {
    choose(next);
    tracker.flush();
    if (next) sheet.moveTo(next);
  }

  const test = useTestAction(text.data, sheet, open);
  const first = text.data?.questions[0];
  const answers = {
    answerBox: (question: OpenQuestion) => (
      <AnswerBox {...{ lesson, question }} churchId={course.enrollment?.churchId} />
    ),
    answerMark: (question: OpenQuestion) => <AnswerMark {...{ lesson, question }} />,
  };

  function wayToQuestions() {
    if (!first) return {};
    const begun = sheet.test.latest ? LAST_STEP : first.id;
    const label = t(sheet.step ? 'questions.backTo' : test ? 'questions.takeTest' : 'questions.goTo');
    const action = { label, onPress: () => open(sheet.step ?? begun) };
    if (test && !lesson.completed && !preview)
      return { first: { hint: t('questions.passToComplete'), action: { ...action, disabled: !unlocked } } };
    return unlocked || preview ? { offer: action } : {};
  }

  return (
    <View className="flex-1">
      {text.data && <PrintedLesson courseTitle={course.title} lesson={text.data} />}
      <ScriptureScope of={text.data}>
        {text.data && first && step ? (
          <LessonLanguage value={course.language}>
            <RefusedWrites lessonId={lesson.id} />
            <QuestionsView
              {...(preview ? TRIAL_ANSWERS : answers)}
              lesson={text.data}
              sheet={sheet}
              step={step}
              onOpen={open}
              footer={<PlayerFooter {...visit} tracker={tracker} first={test} />}
            />
          </LessonLanguage>
        ) : (
          <>
            <View className="flex-1">
              {text.data ? (
                <LessonView course={course} lesson={text.data} tracker={tracker} />
              ) : (
                <MissingText text={text} />
              )}
            </View>
            <RefusedWrites lessonId={lesson.id} />
            <PlayerFooter {...visit} tracker={tracker} {...wayToQuestions()} />
          </>
        )}
      </ScriptureScope>
    </View>
  );
}
