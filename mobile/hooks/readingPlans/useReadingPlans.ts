import { type PlanSource, planSource, readingPlansApi } from '@pathlamp/domain/readingPlans';
import { translate } from '@pathlamp/locales/message';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { t } from '@/lib/i18n';
import { isRefusal, messageOf } from '@/services/api/errors';
import { readsShowing } from '@/services/client/readsShowing';

export const usePlanBooks = (language: string) => useRead(readingPlansApi.books, { language });

export const useCreatePlan = () => useWrite(readingPlansApi.create, { refreshes: readsShowing.courseLists });

/** The days that these choices would make, or what is wrong with them. Neither is ever about earlier choices. */
export function usePlanPreview(source: PlanSource | undefined) {
  const text = JSON.stringify(source);
  const settled = useDebounced(text, 300) === text;
  const issue = source && planSource.safeParse(source).error?.issues[0];
  const { data, error } = useRead(readingPlansApi.preview, source ?? {}, {
    enabled: settled && source !== undefined && !issue,
  });
  const refusal = isRefusal(error, 400) ? messageOf(error) : undefined;
  return { days: data?.days, fault: issue ? translate(t, issue.message) : refusal };
}
