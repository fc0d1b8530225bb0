import { progressApi } from '@pathlamp/domain/progress';
import { saveProgress } from '../services/progress/progress';
import { route } from './route';

export const progressRoutes = [route(progressApi.save, saveProgress)];
