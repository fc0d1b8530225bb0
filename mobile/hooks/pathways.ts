import type { InputOf } from '@pathlamp/domain/endpoint';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { useDebounced } from './debounce';
import { useRearrange } from './rearrange';
import { usePages, useRead } from './requests';
import { useAccount } from './services';
import { useTicks } from './ticks';

export const usePathways = (churchId: string, groupId?: string) =>
  useRead(pathwaysApi.list, { churchId, groupId });
export const usePathway = (pathwayId: string, groupId?: string) =>
  useRead(pathwaysApi.get, { pathwayId, groupId });
export const useCreatePathway = (onSaved: () => void) => useRearrange(pathwaysApi.create, { onSaved });
export const useUpdatePathway = (onSaved: () => void) => useRearrange(pathwaysApi.update, { onSaved });
export const useRemovePathway = () => useRearrange(pathwaysApi.remove, { deletes: true });

export function usePathwayPeople(input: InputOf<typeof pathwaysApi.people>, search: string) {
  return usePages(pathwaysApi.people, { ...input, query: useDebounced(search) });
}

export function useStepTicks(pathwayId: string, stepId: string) {
  const { call } = useAccount();
  return useTicks(pathwaysApi.people, (userId, done) =>
    call(pathwaysApi.tick, { pathwayId, stepId, userId, done }),
  );
}
