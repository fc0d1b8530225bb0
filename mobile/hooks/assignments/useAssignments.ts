import { assignmentsApi } from '@pathlamp/domain/assignments';
import { useRead } from '@/hooks/client/useRequests';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';

export const useAssignment = (courseId: string) => useRead(assignmentsApi.get, { courseId });
export const useSaveAssignment = () => useWrite(assignmentsApi.save, { refreshes: readsShowing.assignments });

export const useCoursesWithAudience = (churchId: string) =>
  useRead(assignmentsApi.chosen, { churchId }, { staleTime: 0 });
