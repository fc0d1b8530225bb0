import { homeApi } from '@pathlamp/domain/home';
import { getHome } from '../services/home/home';
import { earlyRoute } from './route';

export const homeRoutes = [earlyRoute(homeApi.get, getHome)];
