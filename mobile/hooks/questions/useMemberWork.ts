import { answersApi } from '@pathlamp/domain/answers';
import { asksApi } from '@pathlamp/domain/asks';
import { questionsApi } from '@pathlamp/domain/questions';
import { trackingApi } from '@pathlamp/domain/tracking';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import type { Scope } from '@/hooks/tracking/useTracking';
import { readsShowing } from '@/services/client/readsShowing';

// What leaders read of other people's work. None of it is kept on the device.

export interface MemberKey {
  churchId: string;
  userId: string;
}

export const useMemberAnswers = (member: MemberKey) => usePages(answersApi.ofMember, member);
export const useMemberAsks = (member: MemberKey) => usePages(asksApi.ofMember, member);
export const useMemberResults = (member: MemberKey) => usePages(questionsApi.memberResults, member);

export const useChurchTests = (churchId: string, enabled: boolean) =>
  usePages(questionsApi.tests, { churchId }, { enabled });

export const useLessonInsight = (scope: Scope, lessonId: string) =>
  useRead(questionsApi.insight, { ...scope, lessonId });

export const useQuestionAnswers = (scope: Scope, lessonId: string, questionId: string) =>
  usePages(answersApi.ofLesson, { ...scope, lessonId, questionId });

export const useCloseAsk = () =>
  useWrite(asksApi.close, { refreshes: [asksApi.ofMember, ...readsShowing.statuses] });

export const useEnterPaperResult = () =>
  useWrite(questionsApi.enterPaperResult, {
    refreshes: [
      questionsApi.memberResults,
      questionsApi.insight,
      trackingApi.activity,
      ...readsShowing.statuses,
    ],
  });
