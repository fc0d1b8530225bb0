import { assignmentsApi } from '@pathlamp/domain/assignments';
import { getAssignment, listCoursesWithAudience, saveAssignment } from '../services/assignments/assignments';
import { route } from './route';

export const assignmentRoutes = [
  route(assignmentsApi.chosen, listCoursesWithAudience),
  route(assignmentsApi.get, getAssignment),
  route(assignmentsApi.save, saveAssignment),
];
