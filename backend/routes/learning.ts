import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { homeApi } from '@pathlamp/domain/home';
import { progressApi } from '@pathlamp/domain/progress';
import { enroll } from '../services/enrollments';
import { getHome } from '../services/home';
import { saveProgress } from '../services/progress';
import { route } from './route';

export const learningRoutes = [
  route(progressApi.save, saveProgress),
  route(homeApi.get, getHome),
  route(enrollmentsApi.enroll, enroll),
];
