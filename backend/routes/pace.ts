import { paceApi } from '@pathlamp/domain/pace';
import { getPace, moveToToday, savePace } from '../services/pace/pace';
import { route } from './route';

export const paceRoutes = [
  route(paceApi.get, getPace),
  route(paceApi.save, savePace),
  route(paceApi.moveToToday, moveToToday),
];
