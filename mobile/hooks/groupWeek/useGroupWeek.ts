import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useGroups } from '@/hooks/groups/useGroups';

export const useGroupWeek = (groupId: string | undefined) =>
  useRead(groupWeekApi.get, { groupId: groupId ?? '' }, { enabled: Boolean(groupId) });

export const useGroupLesson = (groupId: string, lessonId: string | undefined) =>
  useRead(groupWeekApi.lesson, { groupId, lessonId: lessonId ?? '' }, { enabled: Boolean(lessonId) });

export const useGroupHealth = (churchId: string) => useRead(groupWeekApi.health, { churchId });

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
