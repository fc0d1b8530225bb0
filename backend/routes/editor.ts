import { editorApi } from '@pathlamp/domain/editor';
import { duplicateCourse, duplicateLesson, moveCourse } from '../services/editor/copies';
import { getLessonImpact, listEditableCourses } from '../services/editor/editor';
import { route } from './route';

export const editorRoutes = [
  route(editorApi.courses, listEditableCourses),
  route(editorApi.lessonImpact, getLessonImpact),
  route(editorApi.duplicateLesson, duplicateLesson),
  route(editorApi.duplicateCourse, duplicateCourse),
  route(editorApi.moveCourse, moveCourse),
];
