import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { enroll } from '../services/enrollments/enrollments';
import { route } from './route';

export const enrollmentRoutes = [route(enrollmentsApi.enroll, enroll)];
