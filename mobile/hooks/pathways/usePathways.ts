import type { InputOf } from '@pathlamp/domain/endpoint';
import { homeApi } from '@pathlamp/domain/home';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { usePersonToggles } from '@/hooks/client/usePersonToggles';
import { usePages, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';
import { afterEarlier, type DraftSaving } from '../editor/useDrafts';

export const usePathways = (churchId: string, groupId?: string) =>
  useRead(pathwaysApi.list, { churchId, groupId });
export const usePathway = (pathwayId: string, groupId?: string) =>
  useRead(pathwaysApi.get, { pathwayId, groupId });
const saving = (draft: DraftSaving) => ({
  refreshes: readsShowing.pathways,
  draftId: draft.id,
  onSuccess: draft.markSaved,
});

export const useCreatePathway = (draft: DraftSaving) =>
  useWrite(pathwaysApi.create, {
    ...saving(draft),
    amend: ({ id, version }, input, send) => send(pathwaysApi.update, { ...input, pathwayId: id, version }),
  });

export const useUpdatePathway = (draft: DraftSaving) =>
  useWrite(pathwaysApi.update, {
    ...saving(draft),
    amend: (earlier, input, send) => send(pathwaysApi.update, afterEarlier(earlier, input)),
  });

export const useRemovePathway = () =>
  useWrite(pathwaysApi.remove, { refreshes: readsShowing.pathways, refetchType: 'none' });

export function usePathwayPeople(input: InputOf<typeof pathwaysApi.people>, search: string) {
  return usePages(pathwaysApi.people, { ...input, query: useDebounced(search) });
}

export function useStepToggles(pathwayId: string, stepId: string) {
  const { call } = useClient();
  return usePersonToggles(
    pathwaysApi.people,
    [[pathwaysApi.get, { pathwayId }], homeApi.get],
    (userId, done) => call(pathwaysApi.tick, { pathwayId, stepId, userId, done }),
  );
}
