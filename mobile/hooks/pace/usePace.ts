import { paceApi } from '@pathlamp/domain/pace';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { readsShowing } from '@/services/client/readsShowing';

export const usePace = (courseId: string) => useRead(paceApi.get, { courseId });

export function useSavePace(courseId: string) {
  return useWrite(paceApi.save, { refreshes: [paceApi.get, ...readsShowing.course(courseId)] });
}

export function useMovePlan(courseId: string) {
  return useWrite(paceApi.moveToToday, { refreshes: readsShowing.course(courseId) });
}
