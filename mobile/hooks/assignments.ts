import { assignmentsApi } from '@pathlamp/domain/assignments';
import { useRearrange } from './rearrange';
import { useRead } from './requests';

export const useAssignment = (courseId: string) => useRead(assignmentsApi.get, { courseId });
export const useSaveAssignment = () => useRearrange(assignmentsApi.save);
