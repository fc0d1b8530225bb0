import { coursesApi } from '@pathlamp/domain/courses';
import { getCourseDetail } from '../services/courses/courseDetail';
import { createCourse, removeCourse, updateCourse } from '../services/courses/courses';
import { earlyRoute, route } from './route';

export const courseRoutes = [
  earlyRoute(coursesApi.get, getCourseDetail),
  route(coursesApi.create, createCourse),
  route(coursesApi.update, updateCourse),
  route(coursesApi.remove, removeCourse),
];
