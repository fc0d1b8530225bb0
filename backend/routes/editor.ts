import { editorApi } from '@pathlamp/domain/editor';
import { getLessonImpact, listEditableCourses } from '../services/editor/editor';
import { route } from './route';

export const editorRoutes = [
  route(editorApi.courses, listEditableCourses),
  route(editorApi.lessonImpact, getLessonImpact),
];
