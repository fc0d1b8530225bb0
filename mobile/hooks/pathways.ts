import type { InputOf } from '@pathlamp/domain/endpoint';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { useDebounced } from './debounce';
import { useRearrange } from './groups';
import { usePages, useRead } from './requests';
import { useAccount } from './services';
import { useTicks } from './ticks';

export const usePathways = (churchId: string, groupId?: string) =>
  useRead(pathwaysApi.list, { churchId, groupId });
export const usePathway = (pathwayId: string, groupId?: string) =>
  useRead(pathwaysApi.get, { pathwayId, groupId });
export const useCreatePathway = () => useRearrange(pathwaysApi.create);
export const useUpdatePathway = () => useRearrange(pathwaysApi.update);
export const useRemovePathway = () => useRearrange(pathwaysApi.remove);

export function usePathwayPeople(input: InputOf<typeof pathwaysApi.people>, search: string) {
  return usePages(pathwaysApi.people, { ...input, query: useDebounced(search) });
}

export function useStepTicks(pathwayId: string, stepId: string) {
  const { call } = useAccount();
  return useTicks(pathwaysApi.people, (userId, done) =>
    call(pathwaysApi.tick, { pathwayId, stepId, userId, done }),
  );
}
