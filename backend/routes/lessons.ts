import { lessonsApi } from '@pathlamp/domain/lessons';
import {
  addLesson,
  readLesson,
  removeLesson,
  reorderLessons,
  updateLesson,
} from '../services/lessons/lessons';
import { route } from './route';

export const lessonRoutes = [
  route(lessonsApi.get, readLesson),
  route(lessonsApi.create, addLesson),
  route(lessonsApi.reorder, reorderLessons),
  route(lessonsApi.update, updateLesson),
  route(lessonsApi.remove, removeLesson),
];
