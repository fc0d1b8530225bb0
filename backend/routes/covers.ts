import { coversApi } from '@pathlamp/domain/covers';
import { takeCover } from '../services/covers/covers';
import { route } from './route';

export const coverRoutes = [route(coversApi.take, takeCover)];
