import { homeApi } from '@pathlamp/domain/home';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { storyApi } from '@pathlamp/domain/story';
import { usePersonToggles } from '@/hooks/client/usePersonToggles';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { readsShowing } from '@/services/client/readsShowing';

export const useTimeline = (churchId: string, userId: string) =>
  usePages(storyApi.timeline, { churchId, userId });

export const usePlaces = (churchId: string, userId: string) => useRead(storyApi.places, { churchId, userId });

export const useAssignToMember = () => useWrite(storyApi.assign, { refreshes: readsShowing.assignments });

/** One member's real-life steps, as checkboxes. */
export function useMemberStepToggles(pathwayId: string, userId: string) {
  const { call } = useClient();
  return usePersonToggles(pathwaysApi.people, [...readsShowing.statuses, homeApi.get], (stepId, done) =>
    call(pathwaysApi.tick, { pathwayId, stepId, userId, done }),
  );
}
