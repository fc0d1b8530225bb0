import { readingPlansApi } from '@pathlamp/domain/readingPlans';
import { createPlan, listBooks, previewPlan } from '../services/readingPlans/readingPlans';
import { route } from './route';

export const readingPlanRoutes = [
  route(readingPlansApi.books, listBooks),
  route(readingPlansApi.preview, previewPlan),
  route(readingPlansApi.create, createPlan),
];
