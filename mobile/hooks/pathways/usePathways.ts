import type { InputOf } from '@pathlamp/domain/endpoint';
import { homeApi } from '@pathlamp/domain/home';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { usePersonToggles } from '@/hooks/client/usePersonToggles';
import { usePages, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';

export const usePathways = (churchId: string, groupId?: string) =>
  useRead(pathwaysApi.list, { churchId, groupId });
export const usePathway = (pathwayId: string, groupId?: string) =>
  useRead(pathwaysApi.get, { pathwayId, groupId });
export const useCreatePathway = (onSaved: () => void) =>
  useWrite(pathwaysApi.create, { refreshes: readsShowing.pathways, onSuccess: () => onSaved() });
export const useUpdatePathway = (onSaved: () => void) =>
  useWrite(pathwaysApi.update, { refreshes: readsShowing.pathways, onSuccess: () => onSaved() });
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
