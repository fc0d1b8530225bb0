import { homeApi } from '@pathlamp/domain/home';
import { getHome } from '../services/home/home';
import { route } from './route';

export const homeRoutes = [route(homeApi.get, getHome)];
