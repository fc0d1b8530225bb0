import type { Group } from '@pathlamp/domain/groups';
import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { keepPreviousData } from '@tanstack/react-query';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useGroups } from '@/hooks/groups/useGroups';
import { useDebounced } from '@/hooks/ui/useDebounced';

export const useGroupWeek = (groupId: string | undefined) =>
  useRead(groupWeekApi.get, { groupId: groupId ?? '' }, { enabled: Boolean(groupId) });

export const useGroupLesson = (groupId: string, lessonId: string | undefined) =>
  useRead(groupWeekApi.lesson, { groupId, lessonId: lessonId ?? '' }, { enabled: Boolean(lessonId) });

/** The health of the groups on screen. Earlier figures stay while a search changes which those are. */
export function useGroupHealth(churchId: string, groups: Group[]) {
  const groupIds = useDebounced(groups.map(({ id }) => id).join());
  return useRead(groupWeekApi.health, { churchId, groupIds }, { placeholderData: keepPreviousData });
}

export const useSaveMeetingTime = () =>
  useWrite(groupWeekApi.saveTime, { refreshes: [groupWeekApi.get, groupWeekApi.mine] });

/** The groups that the signed-in person leads. */
export function useLedGroups(churchId: string) {
  const { userId } = useClient();
  const query = useGroups(churchId);
  return {
    ...query,
    data: query.data?.items.filter(({ leaders }) => leaders.some((leader) => leader.userId === userId)),
  };
}
